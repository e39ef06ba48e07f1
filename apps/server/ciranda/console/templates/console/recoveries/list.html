{% extends "console/layout.html" %}
{% import "console/review_macros.html" as reviews %}

{% block title %}Recuperações{% endblock %}

{% block content %}
  {{ reviews.status_chips(status) }}

  <div class="stack" id="recoveries" data-live-region>
    {% if page.items %}
      {% set time_header = "Espera" if status == "pending" else "Decidido em" %}
      {% call ui.table(["Conta", "Celular do pedido", time_header], numeric=[time_header]) %}
        {% for review in page.items %}
          <tr>
            <td>{{ console.person(review.user.name if review.user else "Sem conta", review.cpf|masked_cpf, url_for(".show_recovery", review_id=review.id)) }}</td>
            <td class="nowrap">
              {{ review.phone|phone }}
              {% if status == "pending" and review.user and review.user.phone != review.phone %}{{ ui.badge("Número novo", "primary") }}{% endif %}
            </td>
            {{ reviews.time_cell(review) }}
          </tr>
        {% endfor %}
      {% endcall %}
    {% elif status == "pending" %}
      {{ ui.empty_state("key-round", "Nenhum pedido na fila", "Quem esqueceu a senha ou trocou de número aparece aqui.") }}
    {% else %}
      {{ ui.empty_state("key-round", "Nenhum pedido nesta lista", "Os pedidos decididos ficam guardados aqui, com as fotos e o motivo.") }}
    {% endif %}
    {{ console.pagination(page) }}
  </div>
{% endblock %}
