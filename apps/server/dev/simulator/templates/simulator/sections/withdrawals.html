{% import "web/macros.html" as ui %}
{% import "simulator/macros.html" as sim %}

{% call sim.section("Cash point", "Pay out the code that the app shows. The CPF is that of the phone's user.", "banknote") %}
  {% call sim.form("/withdrawals/confirm", "Pay out") %}
    {{ sim.field("phone", "Phone", "(11) 98765-4321") }}
    {{ sim.field("code", "Code", placeholder="000000") }}
    {{ sim.field("amountCents", "Amount", "40", type="money") }}
    {{ sim.field("cashPointId", "Cash point id", cash_point_id) }}
    {{ sim.field("cashPointName", "Cash point name", cash_point_name) }}
  {% endcall %}
  {% call sim.live("withdrawals") %}
    <dl class="details">
      {% for reference, withdrawal in recent_withdrawals %}
        {{ ui.detail(reference, withdrawal.amount_cents|money ~ " at " ~ withdrawal.cash_point_name) }}
      {% endfor %}
      {% for dispute in open_disputes %}
        {{ ui.detail("Open dispute at " ~ dispute.withdrawal_code.cash_point_name, dispute.id) }}
      {% endfor %}
    </dl>
  {% endcall %}
  {% call sim.form("/withdrawals/reverse", "Reverse") %}
    {{ sim.field("reference", "Reference") }}
    {{ sim.field("amountCents", "Amount", type="money", placeholder="All", required=false) }}
  {% endcall %}
  {% call sim.form("/withdrawals/reject-dispute", "Reject dispute") %}
    {{ sim.field("disputeId", "Dispute id") }}
  {% endcall %}
{% endcall %}
