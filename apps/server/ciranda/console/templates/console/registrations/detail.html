{% extends "console/layout.html" %}
{% import "console/review_macros.html" as reviews %}
{% set back_url = url_for(".list_registrations") %}

{% block title %}Cadastro de {{ review.name }}{% endblock %}

{% block status %}{{ console.status_badge(review.status) }}{% endblock %}

{% block content %}
  <div class="split">
    <div class="stack">
      {{ reviews.photos("Fotos enviadas", review, ".get_photo") }}
      <section class="card stack stack-tight">
        <h2>Dados informados</h2>
        <dl class="details">
          {{ ui.detail("Nome", console.user_link(review.user, review.name)) }}
          {{ ui.detail("CPF", review.cpf|cpf) }}
          {% if cpf_holder %}{{ ui.detail("Conta com este CPF", console.user_link(cpf_holder)) }}{% endif %}
          {{ ui.detail("Nascimento", review.birth_date|date) }}
          {{ ui.detail("Celular", review.phone|phone) }}
          {{ ui.detail("Endereço", console.address(review.address)) }}
        </dl>
      </section>
    </div>

    {{ reviews.decision(
      review, form, phone_conflict, decision_entry,
      reason_hint="A pessoa lê este texto no app e pode enviar de novo.",
      obstacle=cpf_holder and "Este CPF já tem uma conta aprovada. Recuse e indique a recuperação de conta.",
    ) }}
  </div>
{% endblock %}
