{% extends "console/layout.html" %}

{% block title %}Conta transitória{% endblock %}

{% block content %}
  {{ console.stat("Saldo", balance_cents|money, "Dinheiro que chegou para contas já encerradas e ainda pertence aos titulares.") }}

  {% if page.items %}
    {% call ui.table(["Titular", "Origem", "Quando", "Valor"], numeric=["Valor"]) %}
      {% for transfer in page.items %}
        {% set holder = owners.get(transfer.closed_account_id) %}
        {% set sender = owners.get(transfer.source_account_id) %}
        <tr>
          <td>
            {% if holder %}
              {{ console.person(holder.name, holder.cpf|masked_cpf, url_for("console_users.show_user", user_id=holder.id)) }}
            {% else %}
              <span class="muted">Sem titular</span>
            {% endif %}
          </td>
          <td>
            {{ sender.name if sender else system_account_names.get(transfer.source_account_id, "Loja ou apoio") }}
            <p class="caption"><code>{{ transfer.id }}</code></p>
          </td>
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
