from datetime import datetime
from uuid import UUID

from ciranda.errors import CodedError, ConflictError, NotFoundError
from ciranda.modules.merchants.models import Merchant


class UnknownMerchantError(NotFoundError):
    code = "merchant_not_found"

    def __init__(self, merchant_code: str) -> None:
        super().__init__(f"no merchant has code={merchant_code}")


class MerchantNotAccreditedError(CodedError):
    code = "merchant_not_accredited"

    def __init__(self, merchant: Merchant) -> None:
        super().__init__(f"merchant_id={merchant.id} has status={merchant.status}", merchant_name=merchant.name)


class MerchantSuspendedError(MerchantNotAccreditedError):
    code = "merchant_suspended"


class OrderAlreadyPaidError(ConflictError):
    code = "order_already_paid"

    def __init__(self, order_reference: str, own_transaction_id: UUID | None) -> None:
        super().__init__(
            f"order_reference={order_reference} is already paid",
            order_reference=order_reference,
            transaction_id=own_transaction_id,
        )


class RepeatedPaymentError(ConflictError):
    code = "merchant_payment_repeated"

    def __init__(self, amount_cents: int, paid_at: datetime) -> None:
        super().__init__(
            f"amount_cents={amount_cents} was paid to this merchant at paid_at={paid_at.isoformat()}",
            amount_cents=amount_cents,
            paid_at=paid_at,
        )


class FavoriteLimitError(CodedError):
    code = "favorite_merchant_limit_reached"

    def __init__(self, maximum_count: int) -> None:
        super().__init__(f"user already has maximum_count={maximum_count} favorites", maximum_count=maximum_count)


class CnpjInUseError(ConflictError):
    code = "merchant_cnpj_in_use"

    def __init__(self, merchant: Merchant) -> None:
        super().__init__(f"cnpj belongs to merchant_id={merchant.id}", merchant_name=merchant.name)


class MerchantStatusUnchangedError(ConflictError):
    code = "merchant_status_unchanged"

    def __init__(self, merchant: Merchant) -> None:
        super().__init__(f"merchant_id={merchant.id} already has status={merchant.status}")


class StaleRefundError(ConflictError):
    code = "merchant_refund_stale"

    def __init__(self, refunded_cents: int, expected_refunded_cents: int) -> None:
        super().__init__(f"refunded_cents={refunded_cents} is not expected_refunded_cents={expected_refunded_cents}")
