{% extends "console/layout.html" %}
{% set back_url = url_for(".list_payments") %}
{% set is_pending = row.payment.status == "pending" %}

{% block title %}{{ row.transaction.type|label if row.transaction else "Repasse a loja" }} de {{ row.amount_cents|money }}{% endblock %}

{% block status %}{{ console.status_badge(row.payment.status) }}{% endblock %}

{% block actions %}
  {% if is_pending %}
    {% call console.form(url_for(".query_partner", transfer_id=row.payment.transfer_id), "cluster") %}
      <button class="button button-secondary">{{ ui.icon("refresh-cw") }}Consultar o parceiro</button>
    {% endcall %}
  {% endif %}
{% endblock %}

{% block content %}
  <div class="split">
    <section class="card stack stack-tight">
      <h2>Pagamento</h2>
      <dl class="details">
        {% if row.transaction %}
          {{ ui.detail("De", console.user_link(row.payer)) }}
          {{ ui.detail("Para", row.transaction.counterparty) }}
          {% if row.transaction.counterparty_tax_id %}{{ ui.detail("CPF ou CNPJ", row.transaction.counterparty_tax_id) }}{% endif %}
          {% if row.transaction.counterparty_institution %}{{ ui.detail("Instituição", row.transaction.counterparty_institution) }}{% endif %}
        {% endif %}
        {{ ui.detail("Valor", row.amount_cents|money) }}
        {{ ui.detail("Enviado em", row.payment.created_at|datetime) }}
        {% if is_pending %}{{ ui.detail("Próxima tentativa", row.payment.next_attempt_at|datetime) }}{% endif %}
        {{ ui.detail("Referência no parceiro", row.payment.transfer_id) }}
      </dl>
    </section>

    <section class="card stack">
      {% if is_pending %}
        <h2>Registrar resposta escrita</h2>
        {{ ui.notice("Use só com a confirmação do parceiro em mãos. O registro não pode ser desfeito.", "warning") }}
        {% call console.form(url_for(".show_payment", transfer_id=row.payment.transfer_id)) %}
          {{ console.field(form.status) }}
          {{ console.field(form.external_ref, autocomplete="off") }}
          {{ console.field(form.evidence) }}
          <button class="button">Registrar resposta</button>
        {% endcall %}
      {% else %}
        <h2>Resolvido em {{ row.payment.transfer.resolved_at|datetime }}</h2>
        <p>{{ decision_entry.summary if decision_entry else "O próprio parceiro respondeu." }}</p>
      {% endif %}
    </section>
  </div>
{% endblock %}
