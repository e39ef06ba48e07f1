{% extends "web/public_page.html" %}
{% import "web/macros.html" as ui %}

{% set tones = {"completed": "success", "pending": "warning", "partly_refunded": "warning", "internal": "warning", "peer_support": "neutral", "form": "neutral"} %}

{% block language %}{{ language }}{% endblock %}
{% block title %}{{ translate("verification.form.title") }}{% endblock %}

{% block content %}
  <section class="card stack">
    <h1>{{ translate("verification." ~ outcome ~ ".title") }}</h1>
    {{ ui.notice(translate("verification." ~ outcome ~ ".text"), tones.get(outcome, "danger")) }}
    {% if receipt %}
      <p class="amount">{{ receipt.amount_cents|money }}</p>
      <dl class="details">
        {{ ui.detail(translate("verification.time"), receipt.created_at|datetime) }}
        {% if receipt.payer_name %}{{ ui.detail(translate("verification.payer"), receipt.payer_name) }}{% endif %}
        {% if receipt.payee_name %}{{ ui.detail(translate("verification.payee"), receipt.payee_name) }}{% endif %}
        {{ ui.detail(translate("verification.code"), receipt.code) }}
      </dl>
    {% else %}
      <form class="stack" action="{{ url_for('receipt_verification.verify_receipt') }}">
        <div class="field">
          <label for="code">{{ translate("verification.code") }}</label>
          <input id="code" name="code" maxlength="{{ maximum_code_length }}" placeholder="0000-0000-0000"
                 autocapitalize="characters" autocomplete="off" required>
        </div>
        <button class="button button-large">{{ translate("verification.submit") }}</button>
      </form>
    {% endif %}
  </section>
{% endblock %}
