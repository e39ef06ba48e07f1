from uuid import UUID

from ciranda.errors import CodedError, ConflictError
from ciranda.modules.cards.models import Card


class CardCountLimitError(ConflictError):
    code = "card_count_limit_reached"

    def __init__(self, maximum_count: int) -> None:
        super().__init__(f"user already has maximum_count={maximum_count} cards", maximum_count=maximum_count)


class PhysicalCardExistsError(ConflictError):
    code = "physical_card_exists"

    def __init__(self, account_id: UUID) -> None:
        super().__init__(f"account_id={account_id} already has a physical card")


class CardStatusError(ConflictError):
    code = "card_status_changed"

    def __init__(self, card: Card) -> None:
        super().__init__(f"operation is not allowed on card_id={card.id} with status={card.status}")


class CardOrderRejectedError(CodedError):
    code = "card_order_rejected"

    def __init__(self, card_id: UUID) -> None:
        super().__init__(f"issuer rejected the order of card_id={card_id}")


class WrongLastDigitsError(CodedError):
    code = "wrong_last_digits"

    def __init__(self, card_id: UUID) -> None:
        super().__init__(f"last4 does not match card_id={card_id}", field="last4")


class ShortfallChangedError(ConflictError):
    code = "card_shortfall_changed"

    def __init__(self, amount_cents: int, shortfall_cents: int) -> None:
        super().__init__(f"amount_cents={amount_cents} exceeds shortfall_cents={shortfall_cents}")
