{% extends "console/layout.html" %}
{% import "console/review_macros.html" as reviews %}

{% block title %}Cadastros{% endblock %}

{% block content %}
  {{ reviews.status_chips(status) }}

  <div class="stack" id="registrations" data-live-region>
    {% if page.items %}
      {% set time_header = "Espera" if status == "pending" else "Decidido em" %}
      {% call ui.table(["Nome", "Celular", "Cidade", time_header], numeric=[time_header]) %}
        {% for review in page.items %}
          <tr>
            <td>{{ console.person(review.name, review.cpf|masked_cpf, url_for(".show_registration", review_id=review.id)) }}</td>
            <td class="nowrap">
              {{ review.phone|phone }}
              {% if status == "pending" and not review.user.is_phone_attached %}{{ ui.badge("Número reciclado", "primary") }}{% endif %}
            </td>
            <td>{{ review.address.city }}, {{ review.address.state }}</td>
            {{ reviews.time_cell(review) }}
          </tr>
        {% endfor %}
      {% endcall %}
    {% elif status == "pending" %}
      {{ ui.empty_state("id-card", "Nenhum cadastro na fila", "Cadastros novos aparecem aqui, do mais antigo para o mais recente.") }}
    {% else %}
      {{ ui.empty_state("id-card", "Nenhum cadastro nesta lista", "Os cadastros decididos ficam guardados aqui, com as fotos e o motivo.") }}
    {% endif %}
    {{ console.pagination(page) }}
  </div>
{% endblock %}
