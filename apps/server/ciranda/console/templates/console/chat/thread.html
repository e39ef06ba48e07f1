{% extends "console/layout.html" %}
{% set back_url = url_for(".list_threads") %}

{% block head %}
  {{ super() }}
  <link rel="stylesheet" href="{{ url_for('console.static', filename='chat.css') }}">
{% endblock %}

{% block title %}{{ thread.subject|label }}{% endblock %}

{% block status %}<span id="thread-status" data-live-region>{{ console.status_badge(thread.status) }}</span>{% endblock %}

{% block actions %}
  <div id="thread-actions" data-live-region>
    {% if thread.status == "open" %}
      {% call console.form(url_for(".resolve_thread", thread_id=thread.id)) %}
        <input type="hidden" name="seen_sequence_number" value="{{ thread.last_sequence_number }}">
        <button class="button button-secondary">{{ ui.icon("check") }}Resolver</button>
      {% endcall %}
    {% endif %}
  </div>
{% endblock %}

{% block content %}
  <div class="split">
    <section class="card conversation" aria-label="Conversa">
      <div class="message-scroller" tabindex="0">
        <div class="messages" id="messages" role="log" data-live-region>{% include "console/chat/messages.html" %}</div>
      </div>
      {% call console.form(url_for(".show_thread", thread_id=thread.id), class="composer") %}
        {{ form.client_message_id() }}
        {{ console.field(form.text, rows=2, autofocus=true, placeholder="Escreva para " ~ thread.user.first_name, data_submit_shortcut=true) }}
        <button class="button" title="Ctrl+Enter">{{ ui.icon("send") }}Enviar</button>
      {% endcall %}
    </section>

    <div class="stack" id="thread-context" data-live-region>{% include "console/chat/context.html" %}</div>
  </div>
{% endblock %}
