{% extends "console/layout.html" %}

{% block title %}Compras a descoberto{% endblock %}

{% block content %}
  {% if page.items %}
    {{ console.stat("Total em aberto", total_cents|money, "Diminui com um estorno da loja ou quando o cliente paga pelo app.") }}
    {% call ui.table(["Cliente", "Loja", "Quando", "Compra", "Em aberto"], numeric=["Compra", "Em aberto"]) %}
      {% for purchase in page.items %}
        {% set owner = purchase.card.owner %}
        <tr>
          <td>{{ console.person(owner.name, "Cartão final " ~ purchase.card.last4, url_for("console_users.show_user", user_id=owner.id)) }}</td>
          <td>{{ purchase.merchant_name }}<br><span class="caption">{{ purchase.issuer_purchase_id }}</span></td>
          <td class="muted nowrap">{{ purchase.created_at|datetime }}</td>
          <td class="numeric">{{ purchase.amount_cents|money }}</td>
          <td class="numeric"><strong>{{ purchase.shortfall_cents|money }}</strong></td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty_state("credit-card", "Nada em aberto", "Compras no cartão que fecham acima do saldo do cliente aparecem aqui.") }}
  {% endif %}
  {{ console.pagination(page) }}
{% endblock %}
