{% import "web/macros.html" as ui %}
{% set status_badges = {"pending": ("Processando", "warning"), "completed": ("Enviado", "success"), "failed": ("Recusado", "danger")} %}

{% if page.items %}
  {% call ui.table(["Quando", "Chave Pix", "Situação", "Valor"], numeric=["Valor"]) %}
    {% for payout in page.items %}
      <tr>
        <td class="nowrap">{{ payout.created_at|datetime }}</td>
        <td class="muted multiline">{{ payout.pix_key }}</td>
        <td>{{ ui.badge(*status_badges[payout.partner_payment.status]) }}</td>
        <td class="numeric"><strong>{{ payout.amount_cents|money }}</strong></td>
      </tr>
    {% endfor %}
  {% endcall %}
{% else %}
  {{ ui.empty_state("banknote", "Nenhum repasse", "O saldo da loja segue por Pix uma vez por dia.") }}
{% endif %}
