{% import "web/macros.html" as ui %}
{% import "simulator/macros.html" as sim %}

{% call sim.section("Clock", "The server's business time. Advancing it also runs the periodic tasks.", "clock") %}
  {% call sim.live("clock") %}
    <div class="cluster">
      <h2>{{ current_time|datetime }}</h2>
      {{ ui.badge(offset ~ " ahead", "warning") if offset else ui.badge("Real time", "success") }}
    </div>
  {% endcall %}
  {% call sim.form("/clock", "Advance") %}
    {{ sim.field("days", "Days", type="number", required=false) }}
    {{ sim.field("hours", "Hours", type="number", required=false) }}
    {{ sim.field("minutes", "Minutes", 31, type="number", required=false) }}
  {% endcall %}
  <div class="cluster">
    <div>{{ sim.form("/tasks", "Run periodic tasks") }}</div>
    <div>{{ sim.form("/clock/reset", "Back to real time") }}</div>
  </div>
{% endcall %}
