{% extends "console/layout.html" %}
{% import "console/review_macros.html" as reviews %}
{% set back_url = url_for(".list_recoveries") %}

{% block title %}Recuperação de {{ review.user.name if review.user else review.phone|phone }}{% endblock %}

{% block status %}{{ console.status_badge(review.status) }}{% endblock %}

{% block content %}
  {% set user = review.user %}
  <div class="split">
    <div class="stack">
      {{ reviews.photos("Fotos do pedido", review, ".get_photo") }}
      {% if registration %}{{ reviews.photos("Fotos do cadastro", registration, "console_registrations.get_photo") }}{% endif %}
    </div>

    <div class="stack">
      <section class="card stack stack-tight">
        <h2>Pedido</h2>
        <dl class="details">
          {{ ui.detail("CPF", review.cpf|cpf) }}
          {{ ui.detail("Celular do pedido", review.phone|phone) }}
          {% if user %}
            {{ ui.detail("Celular da conta", user.phone|phone) }}
            {{ ui.detail("Conta", console.user_link(user)) }}
            {{ ui.detail("Nascimento", user.birth_date|date) }}
            {{ ui.detail("Situação", console.status_badge(user.status)) }}
          {% endif %}
        </dl>
        {% if user and review.status == "pending" %}
          <p class="caption">Aprovar define a nova senha e o celular do pedido, desconecta todos os aparelhos e avisa os contatos antigos.</p>
        {% endif %}
      </section>

      {{ reviews.decision(
        review, form, phone_conflict, decision_entry,
        reason_hint="Fica só no console. A pessoa não vê.",
        obstacle=(not user or user.status == "closed") and "Não há conta aberta com este CPF. Recuse o pedido.",
      ) }}
    </div>
  </div>
{% endblock %}
