{% import "web/macros.html" as ui %}
{% import "simulator/macros.html" as sim %}

{% call sim.section("Partner faults", "A fault applies to every call until it is cleared.", "ban") %}
  {% call sim.live("faults") %}
    <dl class="details">
      {% for name, fault in faults.items() %}
        {{ ui.detail(name, ui.badge(fault_labels[fault], "success" if fault == "none" else "danger")) }}
      {% endfor %}
    </dl>
  {% endcall %}
  {% call sim.form("/faults", "Apply") %}
    {{ sim.select("partner", "Partner", faults|list) }}
    {{ sim.select("fault", "Behaviour", fault_labels) }}
  {% endcall %}
  {{ sim.form("/faults/reset", "Clear all faults") }}
{% endcall %}
