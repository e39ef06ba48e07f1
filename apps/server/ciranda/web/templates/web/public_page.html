{% extends "web/base.html" %}
{% import "web/macros.html" as ui %}

{% block body %}
  <main class="public-page">
    {{ ui.brand() }}
    {% block content %}{% endblock %}
  </main>
{% endblock %}
