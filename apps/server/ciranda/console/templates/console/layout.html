{% extends "web/base.html" %}
{% import "web/macros.html" as ui %}
{% import "console/macros.html" as console %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('console.static', filename='console.css') }}">
  <script type="module" src="{{ url_for('console.static', filename='console.js') }}"></script>
{% endblock %}

{% block body %}
  <div class="console">
    <aside class="sidebar">
      <div class="sidebar-content">
        <a class="sidebar-brand" href="{{ url_for('console.show_home') }}">{{ ui.brand() }}{{ ui.badge("Console") }}</a>
        {% include "console/navigation.html" %}
        <div class="operator">
          {{ console.person(current_user.name, current_user.role|label) }}
          <form method="post" action="{{ url_for('console.sign_out') }}">
            {{ console.csrf_input() }}
            <button class="button button-icon" aria-label="Sair" title="Sair">{{ ui.icon("log-out") }}</button>
          </form>
        </div>
      </div>
    </aside>

    <main class="page">
      <header class="page-header">
        {% if back_url %}
          <a class="button button-icon" href="{{ back_url }}" aria-label="Voltar">{{ ui.icon("chevron-left") }}</a>
        {% endif %}
        <h1>{{ self.title() }}</h1>
        {% block status %}{% endblock %}
        <div class="cluster page-actions">{% block actions %}{% endblock %}</div>
      </header>
      {{ console.flashed_messages() }}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
