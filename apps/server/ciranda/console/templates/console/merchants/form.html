{% extends "console/layout.html" %}
{% set back_url = url_for(".show_merchant", merchant_id=merchant.id) if merchant else url_for(".list_merchants") %}

{% block title %}{{ "Editar loja" if merchant else "Nova loja" }}{% endblock %}

{% block content %}
  <div class="split">
    {% call console.form(request.path, class="card stack") %}
      {{ console.field(form.name, autofocus=not merchant) }}
      <div class="grid">{{ console.field(form.cnpj) }}{{ console.field(form.category) }}</div>
      {{ console.field(form.address) }}
      <div class="grid">{{ console.field(form.city) }}{{ console.field(form.state) }}</div>
      {{ console.field(form.pix_key, autocomplete="off") }}
      <div class="cluster">
        <button class="button">{{ "Salvar" if merchant else "Criar loja" }}</button>
        <a class="button button-secondary" href="{{ back_url }}">Cancelar</a>
      </div>
    {% endcall %}
  </div>
{% endblock %}
