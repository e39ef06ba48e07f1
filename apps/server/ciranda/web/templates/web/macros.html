{# `name` is the id of a symbol in static/icons.svg. #}
{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('web.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro mark() -%}
  <svg class="mark" viewBox="0 0 48 48" aria-hidden="true">
    {% for angle in range(90, 361, 45) %}<circle cx="24" cy="6" r="5" transform="rotate({{ angle }} 24 24)"/>{% endfor %}
    <circle class="mark-accent" cx="24" cy="6" r="6.4" transform="rotate(45 24 24)"/>
  </svg>
{%- endmacro %}

{% macro brand() -%}
  <span class="brand">{{ mark() }}ciranda</span>
{%- endmacro %}

{% macro avatar(name) -%}
  <span class="avatar" aria-hidden="true">{{ name|initials }}</span>
{%- endmacro %}

{# `tone` is neutral, primary, success, warning or danger. #}
{% macro badge(text, tone="neutral") -%}
  <span class="badge tone-{{ tone }}">{{ text }}</span>
{%- endmacro %}

{% macro notice(text, tone="neutral") -%}
  <div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon({"success": "circle-check", "warning": "triangle-alert", "danger": "circle-alert"}.get(tone, "info")) }}
    <p>{{ text }}</p>
  </div>
{%- endmacro %}

{# One row of a <dl class="details">. #}
{% macro detail(label, value) -%}
  <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
{%- endmacro %}

{# The body of a call block, when there is one, is the action. #}
{% macro empty_state(icon_name, title, text) -%}
  <div class="empty-state">
    <div class="empty-state-art">{{ mark() }}{{ icon(icon_name) }}</div>
    <h2>{{ title }}</h2>
    <p>{{ text }}</p>
    {% if caller %}{{ caller() }}{% endif %}
  </div>
{%- endmacro %}

{# The body of the call block is the rows. Headers listed in `numeric` align right, like <td class="numeric">. #}
{% macro table(headers, numeric=[]) -%}
  <div class="card table-card">
    <table class="table">
      <thead>
        <tr>
          {% for header in headers %}<th scope="col" {% if header in numeric %}class="numeric"{% endif %}>{{ header }}</th>{% endfor %}
        </tr>
      </thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{%- endmacro %}
