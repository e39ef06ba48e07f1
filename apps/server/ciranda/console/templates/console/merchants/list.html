{% extends "console/layout.html" %}

{% block title %}Lojas{% endblock %}

{% block actions %}
  <a class="button" href="{{ url_for('.create_merchant') }}">{{ ui.icon("plus") }}Nova loja</a>
{% endblock %}

{% block content %}
  {{ console.search("Nome, cidade, código ou CNPJ", search_text) }}
  {{ console.filter_chips("status", [(none, "Todas"), ("pending", "A credenciar"), ("accredited", "Credenciadas"), ("suspended", "Suspensas")], status) }}

  {% if page.items %}
    {% call ui.table(["Loja", "Código", "Categoria", "Cidade", "Situação"]) %}
      {% for merchant in page.items %}
        <tr>
          <td>{{ console.person(merchant.name, merchant.formatted_cnpj, url_for(".show_merchant", merchant_id=merchant.id)) }}</td>
          <td class="nowrap"><code>{{ merchant.formatted_code }}</code></td>
          <td>{{ merchant.category|label }}</td>
          <td class="muted nowrap">{{ merchant.city }},&nbsp;{{ merchant.state }}</td>
          <td>{{ console.status_badge(merchant.status) }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% elif search_text or status %}
    {{ ui.empty_state("search", "Nenhuma loja encontrada", "Tente outra busca ou outro filtro.") }}
  {% else %}
    {{ ui.empty_state("store", "Nenhuma loja ainda", "Cadastre uma loja e credencie para que ela apareça no app.") }}
  {% endif %}
  {{ console.pagination(page) }}
{% endblock %}
