{% extends "console/layout.html" %}
{% set back_url = url_for(".list_users") %}

{% block title %}{{ user.name }}{% endblock %}

{% block status %}{{ console.status_badge(user.status) }}{% endblock %}

{% block actions %}
  {% if registration %}
    <a class="button button-secondary" href="{{ url_for('console_registrations.show_registration', review_id=registration.id) }}">{{ ui.icon("id-card") }}Ver cadastro</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if user.block_reason %}{{ ui.notice("Motivo do bloqueio: " ~ user.block_reason, "warning") }}{% endif %}
  <div class="split">
    <section class="stack" aria-label="Extrato">{% include "console/users/statement.html" %}</section>

    <div class="stack">
      <section class="card stack stack-tight">
        <h2>Contas</h2>
        <dl class="details">
          {% for account in accounts %}
            {% set balance %}
              {{ account.balance_cents|money }}
              {% if account.held_cents %}<p class="caption">{{ account.held_cents|money }} reservados</p>{% endif %}
            {% endset %}
            {{ ui.detail(account.name or account.kind|label, balance) }}
          {% else %}
            {{ ui.detail("Contas abertas", "Nenhuma") }}
          {% endfor %}
        </dl>
      </section>

      <section class="card stack stack-tight">
        <h2>Dados</h2>
        <dl class="details">
          {{ ui.detail("CPF", user.cpf|cpf) }}
          {{ ui.detail("Celular" if user.is_phone_attached else "Celular desvinculado", user.phone|phone) }}
          {{ ui.detail("E-mail", user.email or "Não informado") }}
          {{ ui.detail("Nascimento", user.birth_date|date) }}
          {{ ui.detail("Endereço", console.address(user.address)) }}
          {{ ui.detail("Cliente desde", user.created_at|date) }}
        </dl>
      </section>

      {% if user.status == "approved" %}
        {% call console.form(url_for(".block_user", user_id=user.id), class="card stack") %}
          <div class="stack stack-tight">
            <h2>Bloquear conta</h2>
            <p class="caption">Nada mais sai da conta: saques, cobranças e pedidos de apoio abertos são cancelados e o cartão é recusado. Extrato e chat continuam.</p>
          </div>
          {{ console.field(form.reason, placeholder="A pessoa lê este texto no app.") }}
          <button class="button button-danger">{{ ui.icon("lock") }}Bloquear</button>
        {% endcall %}
      {% elif user.status == "blocked" %}
        {% call console.form(url_for(".unblock_user", user_id=user.id), class="card stack") %}
          <h2>Desbloquear conta</h2>
          {{ console.field(form.reason, placeholder="Fica só na auditoria.") }}
          <button class="button">{{ ui.icon("lock-open") }}Desbloquear</button>
        {% endcall %}
      {% endif %}
    </div>
  </div>
{% endblock %}
