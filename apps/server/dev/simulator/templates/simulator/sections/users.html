{% import "web/macros.html" as ui %}
{% import "simulator/macros.html" as sim %}

{% call sim.section("Test logins", "Every PIN is " ~ pin ~ ". The SMS code appears under Messages.", "users") %}
  {% call sim.live("users") %}
    <dl class="details">
      {% for user in users %}
        <div>
          <dt>{{ user.name }}</dt>
          <dd>
            {% if user.status != "approved" %}{{ ui.badge(user.status|replace("_review", ""), "warning") }}{% endif %}
            <code class="nowrap">{{ user.phone|phone }}</code>
          </dd>
        </div>
      {% endfor %}
    </dl>
  {% endcall %}
  {% call sim.form("/users", "Create user") %}
    {{ sim.field("name", "Name", "Beatriz Campos") }}
    {{ sim.select("status", "Status", {"approved": "Approved", "pending_review": "Pending review"}) }}
    {{ sim.field("balanceCents", "Balance", type="money", required=false) }}
  {% endcall %}
  {% call sim.form("/users/approvals", "Approve registration") %}
    {{ sim.field("phone", "Phone", type="tel", placeholder="(11) 98765-0011") }}
  {% endcall %}
{% endcall %}
