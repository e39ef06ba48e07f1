{% import "simulator/macros.html" as sim %}

{% call sim.section("Card issuer", "Reload the page to list new cards and purchases.", "credit-card") %}
  {% call sim.form("/cards/purchases", "Authorise a purchase") %}
    {{ sim.select("cardId", "Card", card_labels) }}
    {{ sim.field("merchantName", "Merchant", "Loja Central") }}
    {{ sim.field("amountCents", "Amount", "120", type="money") }}
    {{ sim.field("dollarAmount", "Amount in US$, if abroad", placeholder="9.99", required=false) }}
  {% endcall %}
  {% call sim.form("/cards/purchase-events", "Send the event") %}
    {{ sim.select("purchaseId", "Purchase", purchase_labels) }}
    {{ sim.select("event", "Event", {"settlements": "Settle", "reversals": "Reverse", "refunds": "Refund"}) }}
    {{ sim.field("amountCents", "Another amount", type="money", required=false) }}
  {% endcall %}
  {% call sim.form("/cards/shipments", "Ship the card") %}
    {{ sim.select("cardId", "Physical card", physical_card_labels) }}
  {% endcall %}
{% endcall %}
