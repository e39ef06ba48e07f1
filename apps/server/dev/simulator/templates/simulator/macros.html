{% import "web/macros.html" as ui %}

{% macro section(title, description="", icon="settings") -%}
  <section class="card stack">
    <header class="section-header">
      <span class="avatar">{{ ui.icon(icon) }}</span>
      <div><h2>{{ title }}</h2><p class="caption">{{ description }}</p></div>
    </header>
    {{ caller() }}
  </section>
{%- endmacro %}

{# Posts its fields as JSON to the action at `path`, and shows the reply's message. `hidden` holds fixed fields. #}
{% macro form(path, submit_label, hidden={}) -%}
  <form class="action" action="/simulator{{ path }}">
    {% for name, value in hidden.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    {% if caller %}{{ caller() }}{% endif %}
    <button class="button button-secondary">{{ submit_label }}</button>
    <output class="notice multiline" hidden></output>
  </form>
{%- endmacro %}

{# An empty field is not sent. Type "money" is typed in reais and sent in centavos. #}
{% macro field(name, label, value="", type="text", placeholder="", required=true) -%}
  <label class="field">
    <span>{{ label }}{{ " (R$)" if type == "money" }}</span>
    <input name="{{ name }}" value="{{ value }}" placeholder="{{ placeholder }}" {{ "required" if required }}
      {% if type == "money" %}type="number" min="0" step="0.01" data-money{% else %}type="{{ type }}"{% endif %}>
  </label>
{%- endmacro %}

{# `options` is a list of values, or a mapping of values to labels. #}
{% macro select(name, label, options) -%}
  <label class="field">
    <span>{{ label }}</span>
    <select name="{{ name }}">
      {% for value in options %}<option value="{{ value }}">{{ options[value] if options is mapping else value }}</option>{% endfor %}
    </select>
  </label>
{%- endmacro %}

{% macro checkbox(name, label) -%}
  <label class="checkbox"><input type="checkbox" name="{{ name }}" value="true">{{ label }}</label>
{%- endmacro %}

{# Content that the page reloads every few seconds and after each action. `name` is unique on the page. #}
{% macro live(name) -%}
  <div class="stack" data-live="{{ name }}">{{ caller() }}</div>
{%- endmacro %}
