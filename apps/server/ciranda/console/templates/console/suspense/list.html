{% extends "console/layout.html" %}

{% block title %}Conta transitória{% endblock %}

{% block content %}
  {{ console.stat("Saldo", balance_cents|money, "Dinheiro que chegou para contas já encerradas e ainda pertence aos titulares.") }}

  {% if page.items %}
    {% call ui.table(["Origem", "Identificador", "Quando", "Valor"], numeric=["Valor"]) %}
      {% for transfer in page.items %}
        <tr>
          <td><strong>{{ source_names[transfer.source_account_id] }}</strong></td>
          <td class="caption"><code>{{ transfer.id }}</code></td>
          <td class="muted nowrap">{{ transfer.created_at|datetime }}</td>
          <td class="numeric"><strong>{{ transfer.amount_cents|money }}</strong></td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty_state("landmark", "Nenhum valor parado", "Um crédito para uma conta encerrada aparece aqui.") }}
  {% endif %}
  {{ console.pagination(page) }}
{% endblock %}
