{% extends "console/layout.html" %}
{% set back_url = url_for(".show_merchant", merchant_id=payment.merchant_id) %}

{% block title %}Pagamento a {{ payment.merchant.name }}{% endblock %}

{% block content %}
  <div class="split">
    <div class="stack">
      <section class="card stack">
        <p class="amount">{{ payment.amount_cents|money }}</p>
        <dl class="details">
          {{ ui.detail("Cliente", payment.payer.name) }}
          {{ ui.detail("Quando", payment.created_at|datetime) }}
          {% if payment.order_reference %}{{ ui.detail("Pedido", payment.order_reference) }}{% endif %}
          {{ ui.detail("Estornado", payment.refunded_cents|money) }}
          {{ ui.detail("Pode ser estornado", payment.refundable_cents|money) }}
        </dl>
      </section>
      {% if payment.refunds %}
        {% call ui.table(["Estorno", "Motivo", "Valor"], numeric=["Valor"]) %}
          {% for refund in payment.refunds %}
            <tr>
              <td class="nowrap">{{ refund.created_at|datetime }}</td>
              <td class="multiline">{{ refund.reason }}</td>
              <td class="numeric"><strong>{{ refund.amount_cents|money }}</strong></td>
            </tr>
          {% endfor %}
        {% endcall %}
      {% endif %}
    </div>

    {% if payment.refundable_cents %}
      {% call console.form(request.path, class="card stack") %}
        <h2>Estornar</h2>
        {{ form.refunded_cents }}
        {{ console.field(form.amount) }}
        {{ console.field(form.reason) }}
        <button class="button button-danger">{{ ui.icon("undo-2") }}Fazer estorno</button>
        <p class="caption">O valor volta na hora para o cliente e sai do próximo repasse da loja.</p>
      {% endcall %}
    {% else %}
      {{ ui.notice("Este pagamento foi estornado por inteiro.") }}
    {% endif %}
  </div>
{% endblock %}
