{% extends "web/public_page.html" %}
{% import "web/macros.html" as ui %}

{% block language %}{{ language }}{% endblock %}
{% block title %}{{ translate("support_page.title") }}{% endblock %}

{% block content %}
  {% call ui.empty_state("heart-handshake", translate("support_page.title"), translate("support_page.text")) %}
    <a class="button button-large" href="{{ app_link }}">{{ translate("support_page.open_app") }}</a>
  {% endcall %}
{% endblock %}
