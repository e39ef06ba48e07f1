{% extends "console/layout.html" %}

{% block title %}Clientes{% endblock %}

{% block content %}
  {{ console.search("Nome, celular ou CPF", search_text, post_url=url_for(".search_users")) }}

  {% if page.items %}
    {% call ui.table(["Nome", "Celular", "Situação", "Cliente desde"], numeric=["Cliente desde"]) %}
      {% for user in page.items %}
        <tr>
          <td>{{ console.person(user.name, user.cpf|masked_cpf, url_for(".show_user", user_id=user.id)) }}</td>
          <td class="nowrap">{{ user.phone|phone }}</td>
          <td>{{ console.status_badge(user.status) }}</td>
          <td class="numeric muted">{{ user.created_at|date }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% elif search_text %}
    {% call ui.empty_state("search", "Ninguém encontrado", "Confira a grafia ou busque por outro dado.") %}
      <a class="button button-secondary" href="{{ url_for('.list_users') }}">Limpar busca</a>
    {% endcall %}
  {% else %}
    {{ ui.empty_state("users", "Nenhum cliente ainda", "Quem se cadastra no app aparece aqui.") }}
  {% endif %}

  {% if request.method == "GET" %}
    {{ console.pagination(page) }}
  {% elif page.next_cursor %}
    {{ ui.notice("Há mais resultados. Digite o número completo para encontrar a pessoa.") }}
  {% endif %}
{% endblock %}
