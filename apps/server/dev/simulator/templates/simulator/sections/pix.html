{% import "web/macros.html" as ui %}
{% import "simulator/macros.html" as sim %}

{% call sim.section("Pay a Pix", "Another bank's customer pays a code or a key, or else the reusable QR of the user with this phone.", "qr-code") %}
  {% call sim.form("/pix/pay", "Pay") %}
    {{ sim.field("code", "Copy-paste code or key", required=false) }}
    {{ sim.field("phone", "User's phone", "(11) 98765-4321", required=false) }}
    {{ sim.field("amountCents", "Amount, unless the code has one", "25", type="money", required=false) }}
    {{ sim.field("payerName", "Payer", placeholder="A random name", required=false) }}
    {{ sim.field("message", "Message", required=false) }}
  {% endcall %}
{% endcall %}

{% call sim.section("Salary", "An employer pays into the salary account.", "landmark") %}
  {% call sim.form("/pix/salary", "Deposit") %}
    {{ sim.field("phone", "User's phone", "(11) 98765-4321") }}
    {{ sim.field("amountCents", "Amount", "2450", type="money") }}
  {% endcall %}
{% endcall %}

{% call sim.section("Outgoing Pix", "Every valid key exists, except an email that starts with “unknown”.", "send") %}
  {% call sim.form("/pix/external-charges", "Create another bank's charge") %}
    {{ sim.field("amountCents", "Amount", "59.90", type="money") }}
    {{ sim.field("description", "Description", required=false) }}
  {% endcall %}
  {% call sim.form("/pix/refunds", "Refund as the recipient") %}
    {{ sim.field("endToEndId", "Pix id on the receipt") }}
    {{ sim.field("amountCents", "Amount to refund", "10", type="money") }}
  {% endcall %}
  {% call sim.live("pix-deferral") %}
    <dl class="details">{{ ui.detail("Transfers and refunds", "Stay pending" if is_deferred else "Settle at once") }}</dl>
  {% endcall %}
  {% call sim.form("/pix/deferral", "Apply") %}
    {{ sim.select("isDeferred", "New transfers and refunds", {"false": "Settle at once", "true": "Stay pending"}) }}
  {% endcall %}
  {% call sim.form("/pix/decisions", "Decide") %}
    {{ sim.select("status", "Pending transfers and refunds", {"completed": "Complete them", "rejected": "Reject them"}) }}
  {% endcall %}
{% endcall %}
