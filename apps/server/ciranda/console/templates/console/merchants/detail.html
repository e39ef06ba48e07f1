{% extends "console/layout.html" %}
{% set back_url = url_for(".list_merchants") %}

{% block title %}{{ merchant.name }}{% endblock %}
{% block status %}{{ console.status_badge(merchant.status) }}{% endblock %}

{% block actions %}
  <a class="button button-secondary" href="{{ url_for('.show_poster', merchant_id=merchant.id) }}">{{ ui.icon("qr-code") }}Cartaz</a>
  <a class="button button-secondary" href="{{ url_for('.edit_merchant', merchant_id=merchant.id) }}">{{ ui.icon("pencil") }}Editar</a>
{% endblock %}

{% block content %}
  {% if merchant.suspension_reason %}{{ ui.notice("Suspensa: " ~ merchant.suspension_reason, "danger") }}{% endif %}
  <div class="split">
    <div class="stack">
      <div class="grid">
        {{ console.stat("Saldo a repassar", balance_cents|money, "Será descontado das próximas vendas" if balance_cents < 0 else "Vendas menos estornos e repasses") }}
        {{ console.stat("Próximo repasse", merchant.next_payout_at|datetime, "Por Pix, se houver saldo") }}
      </div>
      {{ console.filter_chips("tab", [(none, "Pagamentos"), ("payouts", "Repasses")], "payouts" if is_payout_tab else none) }}
      {% include "console/merchants/payout_table.html" if is_payout_tab else "console/merchants/payment_table.html" %}
      {{ console.pagination(page) }}
    </div>

    <div class="stack">
      <section class="card">
        <dl class="details">
          {{ ui.detail("Código", merchant.formatted_code) }}
          {{ ui.detail("CNPJ", merchant.formatted_cnpj) }}
          {{ ui.detail("Categoria", merchant.category|label) }}
          {{ ui.detail("Endereço", merchant.address) }}
          {{ ui.detail("Cidade", merchant.city ~ ", " ~ merchant.state) }}
          {{ ui.detail("Chave Pix", merchant.formatted_pix_key) }}
        </dl>
      </section>
      {% if merchant.is_accredited %}
        {% call console.form(url_for(".suspend_merchant", merchant_id=merchant.id), class="card stack") %}
          {{ console.field(suspension_form.reason) }}
          <button class="button button-danger">{{ ui.icon("ban") }}Suspender loja</button>
        {% endcall %}
      {% else %}
        {% call console.form(url_for(".accredit_merchant", merchant_id=merchant.id), class="card stack") %}
          <p class="muted">Credenciada, a loja aparece no app e recebe pagamentos.</p>
          <button class="button">{{ ui.icon("badge-check") }}Credenciar loja</button>
        {% endcall %}
      {% endif %}
    </div>
  </div>
{% endblock %}
