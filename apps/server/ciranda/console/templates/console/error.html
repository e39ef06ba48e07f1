{% extends "web/public_page.html" %}
{% import "web/macros.html" as ui %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
  {% call ui.empty_state(icon, title, text) %}
    <a class="button" href="{{ url_for('console.show_home') }}">Voltar ao console</a>
  {% endcall %}
{% endblock %}
