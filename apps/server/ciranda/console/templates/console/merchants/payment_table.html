{% import "web/macros.html" as ui %}
{% import "console/macros.html" as console %}

{% if page.items %}
  {% call ui.table(["Cliente", "Pedido", "Valor"], numeric=["Valor"]) %}
    {% for payment in page.items %}
      <tr>
        <td>{{ console.person(payment.payer.name, payment.created_at|datetime, url_for(".show_payment", payment_id=payment.id)) }}</td>
        <td class="muted multiline">{{ payment.order_reference or "–" }}</td>
        <td class="numeric">
          {% if payment.refunded_cents %}{{ ui.badge("Estorno parcial" if payment.refundable_cents else "Estornado", "warning") }}{% endif %}
          <strong>{{ payment.amount_cents|money }}</strong>
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
{% else %}
  {{ ui.empty_state("receipt", "Nenhum pagamento", "Imprima o cartaz para a loja começar a receber.") }}
{% endif %}
