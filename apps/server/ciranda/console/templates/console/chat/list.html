{% extends "console/layout.html" %}

{% block title %}Chat{% endblock %}

{% block content %}
  {{ console.filter_chips("queue", [("waiting", "Aguardando"), ("answered", "Respondidas"), ("resolved", "Resolvidas")], queue) }}

  <div class="stack" id="threads" data-live-region>
    {% if page.items %}
      {% set time_header = "Espera" if queue == "waiting" else "Última mensagem" %}
      {% call ui.table(["Cliente", "Conversa", time_header], numeric=[time_header]) %}
        {% for thread in page.items %}
          <tr>
            <td>{{ console.person(thread.user.name, thread.user.status|label, url_for(".show_thread", thread_id=thread.id)) }}</td>
            <td class="preview">
              <strong>{{ thread.subject|label }}</strong>
              <p class="caption">{{ thread.last_message_text|truncate(160) }}</p>
            </td>
            <td class="numeric">
              {% if thread.waiting_since %}
                {{ ui.badge(thread.waiting_since|elapsed, "warning") }}
              {% else %}
                <span class="muted">{{ thread.last_message_at|datetime }}</span>
              {% endif %}
            </td>
          </tr>
        {% endfor %}
      {% endcall %}
    {% elif queue == "waiting" %}
      {{ ui.empty_state("message-circle", "Ninguém esperando", "Mensagens novas aparecem aqui sozinhas, da espera mais longa para a mais curta.") }}
    {% elif queue == "answered" %}
      {{ ui.empty_state("message-circle", "Nenhuma conversa respondida", "Depois da sua resposta, a conversa fica aqui até o cliente voltar ou você resolver.") }}
    {% else %}
      {{ ui.empty_state("circle-check", "Nenhuma conversa resolvida", "Se o cliente escrever de novo em uma conversa resolvida, ela volta para a fila.") }}
    {% endif %}
    {{ console.pagination(page) }}
  </div>
{% endblock %}
