{% set user = thread.user %}
{% set transaction = thread.transaction %}

<section class="card stack" aria-label="Cliente">
  {{ console.person(user.name, "Cliente desde " ~ user.created_at|date) }}
  <dl class="details">
    {{ ui.detail("Situação", console.status_badge(user.status)) }}
    {% if user.status == "blocked" %}{{ ui.detail("Motivo", user.block_reason) }}{% endif %}
    {% if user.status == "rejected" %}{{ ui.detail("Motivo", user.reject_reason) }}{% endif %}
    {{ ui.detail("Celular", user.phone|phone) }}
    {{ ui.detail("CPF", user.cpf|masked_cpf) }}
  </dl>
  {% if current_user.role == "administrator" %}{{ console.user_link(user, "Ver contas e extrato") }}{% endif %}
</section>

{% if transaction %}
  <section class="card stack" aria-label="Movimentação anexada">
    <div class="stack stack-tight">
      <h2 class="caption">{{ transaction.type|label }}</h2>
      <span class="stat-value">{{ transaction.amount_cents|money }}</span>
    </div>
    <dl class="details">
      {{ ui.detail("Situação", console.status_badge(transaction.status)) }}
      {{ ui.detail("De" if transaction.direction == "in" else "Para", transaction.counterparty) }}
      {{ ui.detail("Quando", transaction.created_at|datetime) }}
      {% if transaction.note %}{{ ui.detail("Descrição", transaction.note) }}{% endif %}
      {{ ui.detail("Comprovante", transaction.receipt_code|receipt_code) }}
      {% if transaction.external_ref %}{{ ui.detail("Referência", transaction.external_ref) }}{% endif %}
      {% if dispute %}{{ ui.detail("Contestação", console.status_badge(dispute.status)) }}{% endif %}
    </dl>
    {% if transaction.type == "withdrawal" and transaction.status == "completed" and not dispute %}
      {% call console.form(url_for(".open_cash_dispute", thread_id=thread.id)) %}
        <button class="button button-secondary">{{ ui.icon("scale") }}Contestar saque</button>
      {% endcall %}
    {% endif %}
  </section>
{% endif %}
