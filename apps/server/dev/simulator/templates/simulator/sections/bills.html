{% import "simulator/macros.html" as sim %}

{% call sim.section("Bills", "Each button issues a new bill and shows its line, to paste in the app.", "receipt") %}
  {{ sim.form("/bills/issue", "School fee, due in 5 days", {"amountCents": 48000, "daysUntilDue": 5}) }}
  {{ sim.form("/bills/issue", "Overdue, with charges", {"payeeName": "Condomínio Ipê Amarelo", "amountCents": 35000, "daysUntilDue": -12}) }}
  {{ sim.form("/bills/issue", "Electricity (48 digits)", {"kind": "utility", "payeeName": "Companhia de Luz Aurora", "amountCents": 13244}) }}
  {{ sim.form("/bills/issue", "Card statement, no amount", {"payeeName": "Cartão Lojas Sabiá"}) }}
  {% call sim.form("/bills/issue", "Issue") %}
    {{ sim.field("payeeName", "Payee", "Escola Girassol") }}
    {{ sim.field("amountCents", "Amount", "50", type="money", required=false) }}
    {{ sim.field("daysUntilDue", "Days until due", "5", type="number", required=false) }}
  {% endcall %}
{% endcall %}
