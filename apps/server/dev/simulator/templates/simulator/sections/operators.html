{% import "web/macros.html" as ui %}
{% import "simulator/macros.html" as sim %}

{% call sim.section("Console logins", "The simulator is the operators' authenticator app.", "key-round") %}
  <dl class="details">
    {% for login in logins %}{{ ui.detail(login.role|capitalize, login.email) }}{% endfor %}
    {{ ui.detail("Password", password) }}
  </dl>
  {% call sim.form("/operators", "Show code") %}
    {{ sim.select("role", "Operator", logins|map(attribute="role")|list) }}
  {% endcall %}
{% endcall %}
