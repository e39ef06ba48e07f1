{% extends "web/base.html" %}
{% import "web/macros.html" as ui %}

{% block language %}en{% endblock %}
{% block title %}Simulator{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('simulator.static', filename='simulator.css') }}">
  <script type="module" src="{{ url_for('simulator.static', filename='simulator.js') }}"></script>
{% endblock %}

{% block body %}
  <header class="simulator-header">
    <div class="cluster cluster-spread">
      <div class="cluster">{{ ui.brand() }}<h1 class="badge tone-warning">Simulator</h1></div>
      <a class="button button-secondary" href="/console" target="_blank">{{ ui.icon("external-link") }}Console</a>
    </div>
    <nav class="cluster" aria-label="Sections">
      {% for name in sections %}<a class="badge" href="#{{ name }}">{{ name|replace("_", " ")|capitalize }}</a>{% endfor %}
    </nav>
  </header>
  <main class="simulator-sections">
    {% for name, content in sections.items() %}<div id="{{ name }}">{{ content }}</div>{% endfor %}
  </main>
{% endblock %}
