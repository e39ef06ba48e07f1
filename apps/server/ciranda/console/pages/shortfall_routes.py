"""Card purchases that settled above the user's balance and are still unpaid, oldest first."""

from flask import render_template
from sqlalchemy.orm import contains_eager

from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.pagination import paginate
from ciranda.modules.cards.models import Card, CardPurchase
from ciranda.modules.cards.shortfalls import select_shortfalls, sum_shortfalls

blueprint = create_console_blueprint("shortfalls")


@blueprint.get("")
def list_shortfalls() -> str:
    statement = select_shortfalls().options(contains_eager(CardPurchase.card).joinedload(Card.owner))
    return render_template(
        "console/shortfalls/list.html",
        page=paginate(statement, [CardPurchase.created_at, CardPurchase.id], is_descending=False),
        total_cents=sum_shortfalls(),
    )
