{% import "web/macros.html" as ui %}

{% macro csrf_input() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{# A flash category is a tone of ui.notice. A background refresh leaves the messages for the next page load. #}
{% macro flashed_messages() -%}
  {% if "X-Background-Refresh" not in request.headers %}
    {% for tone, message in get_flashed_messages(with_categories=true) %}{{ ui.notice(message, tone) }}{% endfor %}
  {% endif %}
{%- endmacro %}

{# A POST form with its CSRF token. The body of the call block is the fields and buttons. #}
{% macro form(action, class="stack") -%}
  <form method="post" action="{{ action }}" class="{{ class }}">{{ csrf_input() }}{{ caller() }}</form>
{%- endmacro %}

{# A WTForms field with its label, description and first error. Keyword arguments become input attributes. #}
{% macro field(form_field) -%}
  {% set help_id = form_field.id ~ "-help" if form_field.errors or form_field.description else false %}
  {% set attributes = dict(kwargs, aria_describedby=help_id, aria_invalid="true" if form_field.errors else false) %}
  <div class="{{ 'stack stack-tight' if form_field.type == 'BooleanField' else 'field' }}">
    {% if form_field.type == "BooleanField" %}
      <label class="checkbox">{{ form_field(**attributes) }}{{ form_field.label.text }}</label>
    {% else %}
      {{ form_field.label }}{{ form_field(**attributes) }}
    {% endif %}
    {% if form_field.errors %}
      <p class="field-error" id="{{ help_id }}" role="alert">{{ form_field.errors[0] }}</p>
    {% elif form_field.description %}
      <p class="caption" id="{{ help_id }}">{{ form_field.description }}</p>
    {% endif %}
  </div>
{%- endmacro %}

{# With `url`, the name links to it and makes its whole table row clickable. #}
{% macro person(name, caption=none, url=none) -%}
  <div class="person">
    {{ ui.avatar(name) }}
    <div>
      {% if url %}<a class="row-link" href="{{ url }}">{{ name }}</a>{% else %}<strong>{{ name }}</strong>{% endif %}
      {% if caption %}<span class="caption">{{ caption }}</span>{% endif %}
    </div>
  </div>
{%- endmacro %}

{% macro user_link(user, text=none) -%}
  <a href="{{ url_for('console_users.show_user', user_id=user.id) }}">{{ text or user.name }}</a>
{%- endmacro %}

{% macro address(value) -%}
  {{ [value.street, value.number, value.complement]|select|join(", ") }}
  <p class="caption">{{ value.neighborhood }} · {{ value.city }}, {{ value.state }}</p>
  <p class="caption">CEP {{ value.postal_code[:5] }}-{{ value.postal_code[5:] }}</p>
{%- endmacro %}

{# `status` is an enum member listed in console/labels.py. #}
{% macro status_badge(status) -%}
  {{ ui.badge(status|label, status|tone) }}
{%- endmacro %}

{% macro stat(label, value, caption=none) -%}
  <div class="card stack stack-tight">
    <span class="caption">{{ label }}</span>
    <span class="stat-value">{{ value }}</span>
    {% if caption %}<span class="caption">{{ caption }}</span>{% endif %}
  </div>
{%- endmacro %}

{# Links that set the query parameter `name`. `options` is a list of (value, text). #}
{% macro filter_chips(name, options, selected) -%}
  <nav class="cluster" aria-label="Filtro">
    {% for value, text in options %}
      <a class="chip" href="{{ build_current_url(cursor=none, **{name: value}) }}" {% if value == selected %}aria-current="true"{% endif %}>{{ text }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}

{# Submits the parameter `q`: in the query string, or in the body of a POST to `post_url`. #}
{% macro search(placeholder, value, post_url=none) -%}
  <form class="search" role="search" {% if post_url %}method="post" action="{{ post_url }}"{% endif %}>
    {% if post_url %}{{ csrf_input() }}{% endif %}
    <label>
      {{ ui.icon("search") }}
      <input type="search" name="q" value="{{ value }}" maxlength="100" placeholder="{{ placeholder }}" aria-label="{{ placeholder }}">
    </label>
    <button class="button button-secondary">Buscar</button>
  </form>
{%- endmacro %}

{% macro pagination(page) -%}
  {% if request.args.cursor or page.next_cursor %}
    <nav class="cluster pagination" aria-label="Páginas">
      {% if request.args.cursor %}
        <a class="button button-secondary" href="{{ build_current_url(cursor=none) }}">Primeira página</a>
      {% endif %}
      {% if page.next_cursor %}
        <a class="button button-secondary" rel="next" href="{{ build_current_url(cursor=page.next_cursor) }}">Próxima{{ ui.icon("chevron-right") }}</a>
      {% endif %}
    </nav>
  {% endif %}
{%- endmacro %}
