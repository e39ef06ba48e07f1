"""Card data that is fetched from the issuer after the PIN, passed to the app, and never stored or logged."""

from uuid import UUID

from ciranda.context import get_partners
from ciranda.errors import NotFoundError
from ciranda.modules.cards.errors import CardStatusError
from ciranda.modules.cards.lookup import get_owned_card
from ciranda.modules.cards.models import Card, CardKind, CardStatus
from ciranda.modules.users.models import User
from ciranda.modules.users.pin import verify_pin
from ciranda.modules.users.service import require_approved
from ciranda.partners.card_issuer import CardCredentials, ChipPin


def reveal_credentials(user: User, card_id: UUID, pin: str) -> CardCredentials:
    reference = authorize_reveal(user, get_owned_card(user.id, card_id), pin)
    return get_partners().card_issuer.fetch_credentials(reference)


def reveal_chip_pin(user: User, card_id: UUID, pin: str) -> ChipPin:
    card = get_owned_card(user.id, card_id)
    if card.kind is not CardKind.PHYSICAL:
        raise NotFoundError(f"card_id={card.id} is virtual and has no chip")
    return get_partners().card_issuer.fetch_chip_pin(authorize_reveal(user, card, pin))


def authorize_reveal(user: User, card: Card, pin: str) -> str:
    """Return the issuer's reference. The PIN check commits, so no transaction is open during the issuer's call."""
    require_approved(user)
    if card.issuer_reference is None or card.status not in (CardStatus.ACTIVE, CardStatus.FROZEN):
        raise CardStatusError(card)
    verify_pin(user.id, pin)
    return card.issuer_reference
