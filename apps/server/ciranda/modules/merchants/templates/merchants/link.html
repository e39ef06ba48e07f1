{% extends "web/public_page.html" %}
{% import "web/macros.html" as ui %}

{% block language %}{{ language }}{% endblock %}

{% block title -%}
  {{ translate("merchant_page.error_title") if error else translate("merchant_page.title", values={"merchant_name": merchant.name}) }}
{%- endblock %}

{% block content %}
  {% if error %}
    {{ ui.empty_state("store", translate("merchant_page.error_title"), translate("errors." ~ error.code, values=error.details)) }}
  {% else %}
    <section class="card stack">
      <div class="stack stack-centered">
        {{ ui.badge(translate("merchant_page.accredited"), "primary") }}
        <h1 class="multiline">{{ merchant.name }}</h1>
        {% if link.amount_cents %}<p class="amount">{{ link.amount_cents|money }}</p>{% endif %}
        <span class="qr-code">
          <img src="{{ web_link|qr_code }}" width="184" height="184" alt="{{ translate('merchant_page.qr_label', values={'merchant_name': merchant.name}) }}">
        </span>
      </div>
      <dl class="details">
        {{ ui.detail(translate("merchant_page.code"), merchant.formatted_code) }}
        {{ ui.detail("CNPJ", merchant.formatted_cnpj) }}
        {% if link.order_reference %}{{ ui.detail(translate("merchant_page.order"), link.order_reference) }}{% endif %}
      </dl>
      <a class="button button-large" href="{{ app_link }}">{{ translate("merchant_page.open_app") }}</a>
    </section>
    <p class="caption text-center">{{ translate("merchant_page.instructions") }}</p>
  {% endif %}
{% endblock %}
