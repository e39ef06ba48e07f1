{% if accounts|length > 1 %}
  {% set options = namespace(items=[(none, "Todas as contas")]) %}
  {% for account in accounts %}{% set options.items = options.items + [(account.id, account.name or account.kind|label)] %}{% endfor %}
  {{ console.filter_chips("account", options.items, selected_account_id) }}
{% endif %}

{% if page.items %}
  {% call ui.table(["Movimentação", "Quando", "Valor"], numeric=["Valor"]) %}
    {% for transaction in page.items %}
      {% set is_credit = transaction.direction == "in" %}
      <tr>
        <td>
          <strong>{{ transaction.counterparty or transaction.type|label }}</strong>
          <p class="caption">{{ transaction.type|label }}{% if transaction.note %} · {{ transaction.note }}{% endif %}</p>
        </td>
        <td class="muted nowrap">{{ transaction.created_at|datetime }}</td>
        <td class="numeric">
          <strong {% if is_credit %}class="text-success"{% endif %}>{{ (transaction.amount_cents * (1 if is_credit else -1))|signed_money }}</strong>
          {% if transaction.status != "completed" %}<p>{{ console.status_badge(transaction.status) }}</p>{% endif %}
        </td>
      </tr>
    {% endfor %}
  {% endcall %}
{% else %}
  {{ ui.empty_state("receipt", "Nenhuma movimentação", "O extrato aparece aqui assim que entrar ou sair dinheiro.") }}
{% endif %}
{{ console.pagination(page) }}
