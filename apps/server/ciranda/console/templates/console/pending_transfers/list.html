{% extends "console/layout.html" %}

{% block title %}Pendências{% endblock %}

{% block content %}
  {% if rows %}
    <p class="caption">Pagamentos sem resposta do parceiro há mais de uma hora. O valor fica reservado, e o envio é repetido a cada 10 minutos.</p>
    {% call ui.table(["De", "Para", "Espera", "Valor"], numeric=["Espera", "Valor"]) %}
      {% for row in rows %}
        <tr>
          <td>
            {{ console.person(
              row.payer.name if row.payer else "Ciranda",
              row.transaction.type|label if row.transaction else "Repasse a loja",
              url_for(".show_payment", transfer_id=row.payment.transfer_id),
            ) }}
          </td>
          <td>
            {{ row.transaction.counterparty if row.transaction else "Loja credenciada" }}
            {% if row.transaction and row.transaction.counterparty_institution %}
              <p class="caption">{{ row.transaction.counterparty_institution }}</p>
            {% endif %}
          </td>
          <td class="numeric">{{ ui.badge(row.payment.created_at|elapsed, "warning") }}</td>
          <td class="numeric nowrap">{{ row.amount_cents|money }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty_state("hourglass", "Nenhuma pendência", "Um pagamento aparece aqui depois de uma hora sem resposta do parceiro.") }}
  {% endif %}
  {{ console.pagination(page) }}
{% endblock %}
