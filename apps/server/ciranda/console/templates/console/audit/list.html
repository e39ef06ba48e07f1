{% extends "console/layout.html" %}

{% block title %}Auditoria{% endblock %}

{% block content %}
  <form class="cluster filters">
    <label class="field">
      <span>Ação</span>
      <select name="action">
        <option value="">Todas</option>
        {% for action in actions %}
          <option value="{{ action }}" {% if action == selected_action %}selected{% endif %}>{{ action|label }}</option>
        {% endfor %}
      </select>
    </label>
    <label class="field">
      <span>Operador</span>
      <select name="operator">
        <option value="">Todos</option>
        {% for operator in operators %}
          <option value="{{ operator.id }}" {% if operator.id == selected_operator_id %}selected{% endif %}>{{ operator.name }}</option>
        {% endfor %}
      </select>
    </label>
    <button class="button button-secondary">Filtrar</button>
  </form>

  {% if page.items %}
    {% call ui.table(["Quando", "Operador", "Ação", "Detalhes"]) %}
      {% for entry in page.items %}
        <tr>
          <td class="muted nowrap">{{ entry.created_at|datetime }}</td>
          <td><strong>{{ entry.operator.name if entry.operator else "Linha de comando" }}</strong></td>
          <td>{{ console.status_badge(entry.action) }}</td>
          <td class="multiline">{{ entry.summary }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty_state("scroll-text", "Nenhum registro", "Decisões e consultas a documentos aparecem aqui e não podem ser alteradas.") }}
  {% endif %}
  {{ console.pagination(page) }}
{% endblock %}
