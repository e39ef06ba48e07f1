{# Shared by the registration and recovery pages, whose blueprints have the same endpoint names. #}
{% import "web/macros.html" as ui %}
{% import "console/macros.html" as console %}

{% macro status_chips(selected) -%}
  {{ console.filter_chips("status", [("pending", "Aguardando"), ("approved", "Aprovados"), ("rejected", "Recusados")], selected) }}
{%- endmacro %}

{% macro time_cell(review) -%}
  <td class="numeric">
    {% if review.decided_at %}
      <span class="muted">{{ review.decided_at|datetime }}</span>
    {% else %}
      {{ ui.badge(review.created_at|elapsed, "warning") }}
    {% endif %}
  </td>
{%- endmacro %}

{% macro photos(title, review, endpoint) -%}
  <section class="card stack">
    <div class="cluster cluster-spread">
      <h2>{{ title }}</h2>
      <span class="caption">{{ review.created_at|datetime }}</span>
    </div>
    <div class="grid">
      {% for name, image_id in [("Documento", review.document_photo_id), ("Selfie", review.selfie_id)] %}
        {% set url = url_for(endpoint, review_id=review.id, image_id=image_id) %}
        <figure class="photo">
          <a href="{{ url }}" target="_blank" title="Abrir em tamanho real"><img src="{{ url }}" alt="{{ name }}"></a>
          <figcaption class="caption">{{ name }}</figcaption>
        </figure>
      {% endfor %}
    </div>
  </section>
{%- endmacro %}

{% macro detachment_fields(conflict) -%}
  {% set holder = conflict.holder %}
  <div class="stack stack-tight">
    {{ ui.notice("Este celular está ligado a outra conta. Pode ser um número reciclado pela operadora.", "warning") }}
    <dl class="details">
      {{ ui.detail("Conta atual", console.user_link(holder)) }}
      {{ ui.detail("Cliente desde", holder.created_at|date) }}
      {{ ui.detail("Último acesso", conflict.last_seen_at|elapsed if conflict.last_seen_at else "Sem registro") }}
    </dl>
    <label class="checkbox">
      <input type="checkbox" name="detach_user_id" value="{{ holder.id }}" required>
      Desvincular o número de {{ holder.first_name }}
    </label>
  </div>
{%- endmacro %}

{# `obstacle` is the reason why the review cannot be approved, if there is one. #}
{% macro decision(review, form, phone_conflict, decision_entry, reason_hint, obstacle=none) -%}
  <section class="card stack">
    <h2>Decisão</h2>
    {% if review.status == "pending" %}
      {% if obstacle %}
        {{ ui.notice(obstacle, "danger") }}
      {% else %}
        {% call console.form(url_for(".approve_review", review_id=review.id)) %}
          {% if phone_conflict %}{{ detachment_fields(phone_conflict) }}{% endif %}
          <button class="button">{{ ui.icon("check") }}Aprovar</button>
        {% endcall %}
        <hr>
      {% endif %}
      {% call console.form(url_for(".reject_review", review_id=review.id)) %}
        {{ console.field(form.reason, placeholder=reason_hint) }}
        <button class="button button-danger">{{ ui.icon("x") }}Recusar</button>
      {% endcall %}
    {% else %}
      <dl class="details">
        {{ ui.detail("Resultado", console.status_badge(review.status)) }}
        {% if decision_entry %}{{ ui.detail("Por", decision_entry.operator.name) }}{% endif %}
        {% if review.decided_at %}{{ ui.detail("Quando", review.decided_at|datetime) }}{% endif %}
        {% if review.reject_reason %}{{ ui.detail("Motivo", review.reject_reason) }}{% endif %}
      </dl>
    {% endif %}
  </section>
{%- endmacro %}
