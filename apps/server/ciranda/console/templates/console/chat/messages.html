{% if page.next_cursor %}
  <a class="chip" href="{{ build_current_url(cursor=page.next_cursor) }}">Mensagens anteriores</a>
{% endif %}
{% for message in page.items|reverse %}
  {% if loop.changed(message.created_at|date) %}<p class="caption text-center">{{ message.created_at|date }}</p>{% endif %}
  <div class="message message-{{ message.sender }}">
    <p class="multiline">{{ message.text }}</p>
    <span class="caption">{{ message.agent_name or thread.user.first_name }} · {{ message.created_at|time }}</span>
  </div>
{% endfor %}
{% if request.args.cursor %}
  <a class="chip" href="{{ build_current_url(cursor=none) }}">Mensagens mais recentes</a>
{% endif %}
