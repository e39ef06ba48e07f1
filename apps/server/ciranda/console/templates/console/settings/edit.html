{% extends "console/layout.html" %}

{% block title %}Configurações{% endblock %}

{% block content %}
  <div class="split">
    <div class="grid">
      {{ console.stat("Rendimento da poupança", monthly_yield ~ " ao mês", annual_yield ~ " ao ano") }}
      {{ console.stat("Maior retorno exibido no Apoio", maximum_target ~ " ao mês", "No máximo 4 vezes a poupança") }}
    </div>
    <section class="card stack">
      <h2>Atualizar a poupança</h2>
      <p class="caption">O app compara o retorno dos apoios com este rendimento. As parcelas já contratadas não mudam.</p>
      {% call console.form(url_for(".edit_settings")) %}
        {{ console.field(form.percent, inputmode="decimal", autocomplete="off", placeholder="0,67") }}
        <button class="button">Salvar</button>
      {% endcall %}
    </section>
  </div>
{% endblock %}
