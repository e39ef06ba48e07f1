{% import "web/macros.html" as ui %}
{% set waiting_counts = count_waiting_items(current_user) %}

<nav class="navigation" aria-label="Seções" data-counts-url="{{ url_for('console.get_waiting_counts') }}">
  {% for group, item in list_navigation_items(current_user) %}
    {% if loop.changed(group) %}<h2>{{ group }}</h2>{% endif %}
    <a href="{{ url_for(item.endpoint) }}" {% if item.blueprint_name == request.blueprint %}aria-current="page"{% endif %}>
      {{ ui.icon(item.icon) }}{{ item.label }}
      {% if item.endpoint in waiting_counts %}
        {% set count = waiting_counts[item.endpoint] %}
        <span class="count" data-count-of="{{ item.endpoint }}" {% if not count %}hidden{% endif %}>
          <span>{{ count }}</span><span class="visually-hidden"> aguardando</span>
        </span>
      {% endif %}
    </a>
  {% endfor %}
</nav>
