{% import "simulator/macros.html" as sim %}

{% call sim.section("Merchants", "In the preview, Ctrl-V on the Pay screen scans the link. In a browser it shows its QR code.", "store") %}
  {% call sim.form("/merchants/links", "Build QR link") %}
    {{ sim.select("code", "Merchant", merchant_names) }}
    {{ sim.field("amountCents", "Amount", type="money", required=false) }}
    {{ sim.field("orderReference", "Order", required=false) }}
  {% endcall %}
  {% call sim.form("/merchants/suspensions", "Suspend") %}
    {{ sim.select("code", "Merchant", merchant_names) }}
  {% endcall %}
  {% call sim.form("/merchants", "Create merchant") %}
    {{ sim.field("name", "Name", "Quitanda da Esquina") }}
  {% endcall %}
{% endcall %}
