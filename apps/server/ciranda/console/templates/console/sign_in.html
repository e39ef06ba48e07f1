{% extends "web/public_page.html" %}
{% import "web/macros.html" as ui %}
{% import "console/macros.html" as console %}

{% block title %}Entrar no console{% endblock %}

{% block content %}
  <section class="card stack">
    <h1>{{ self.title() }}</h1>
    {{ console.flashed_messages() }}
    {% call console.form(request.full_path) %}
      {{ console.field(form.email, autocomplete="username", autofocus=not form.email.data) }}
      {{ console.field(form.password, autocomplete="current-password", autofocus=true if form.email.data else false) }}
      {{ console.field(form.totp_code, autocomplete="one-time-code", inputmode="numeric") }}
      <button class="button button-large">Entrar</button>
    {% endcall %}
  </section>
  <p class="caption text-center">Acesso restrito à equipe da Ciranda. Toda ação fica registrada.</p>
{% endblock %}
