{% extends "console/layout.html" %}
{% set back_url = url_for(".show_merchant", merchant_id=merchant.id) %}

{% block title %}Cartaz de {{ merchant.name }}{% endblock %}

{% block head %}
  {{ super() }}
  <link rel="stylesheet" href="{{ url_for('console.static', filename='poster.css') }}">
{% endblock %}

{% block actions %}<button class="button" data-print>{{ ui.icon("printer") }}Imprimir</button>{% endblock %}

{% block content %}
  {% if not merchant.is_accredited %}{{ ui.notice("Este QR Code só funciona com a loja credenciada.", "warning") }}{% endif %}
  <div class="split poster-layout">
    <article class="poster">
      <header>
        {{ ui.brand() }}
        <p class="poster-headline">Pague aqui<br>com a Ciranda</p>
      </header>
      <img class="poster-qr-code" src="{{ link|qr_code }}" alt="QR Code para pagar {{ merchant.name }}">
      <div class="poster-merchant">
        <h2>{{ merchant.name }}</h2>
        {% if amount_cents %}<p class="poster-amount">{{ amount_cents|money }}</p>{% endif %}
        <p>CNPJ {{ merchant.formatted_cnpj }}{% if order_reference %} · Pedido {{ order_reference }}{% endif %}</p>
      </div>
      {# A typed code carries neither the amount nor the order. #}
      <footer>
        {% if amount_cents or order_reference %}
          No app, toque em Pagar e aponte a câmera.
        {% else %}
          No app, toque em Pagar e aponte a câmera, ou digite <strong>{{ merchant.formatted_code }}</strong>
        {% endif %}
      </footer>
    </article>

    <form class="card stack poster-options">
      <h2>Opções</h2>
      {{ console.field(form.amount, placeholder="O cliente digita") }}
      {{ console.field(form.order, autocomplete="off") }}
      <button class="button button-secondary">Atualizar cartaz</button>
      <hr>
      <label class="field"><span>Link do QR Code</span><input value="{{ link }}" readonly></label>
    </form>
  </div>
{% endblock %}
