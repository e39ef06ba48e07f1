from uuid import UUID

from ciranda.errors import CodedError, ConflictError, NotFoundError, RateLimitError
from ciranda.modules.transfers.models import MoneyRequestStatus


class RecipientNotFoundError(NotFoundError):
    code = "recipient_not_found"


class PixKeyNotFoundError(NotFoundError):
    code = "pix_key_not_found"


class BankAccountNotFoundError(NotFoundError):
    code = "bank_account_not_found"


class InvalidBankAccountError(CodedError):
    code = "invalid_bank_account"

    def __init__(self, field: str) -> None:
        super().__init__(f"field={field} is not in the format of a Brazilian bank account", field=field)


class SelfTransferError(CodedError):
    code = "self_transfer"


class RecipientExpiredError(ConflictError):
    code = "recipient_expired"

    def __init__(self, recipient_id: UUID) -> None:
        super().__init__(f"recipient_id={recipient_id} is stale or already paid")


class ChargeUnavailableError(ConflictError):
    def __init__(self, reason: str) -> None:
        super().__init__(f"the partner refused the dynamic code with reason={reason}")
        codes_by_reason = {
            "charge_paid": "pix_charge_paid",
            "charge_expired": "pix_charge_expired",
            "charge_removed": "pix_charge_cancelled",
        }
        self.code = codes_by_reason.get(reason, "pix_charge_not_found")


class MoneyRequestNotOpenError(ConflictError):
    def __init__(self, money_request_id: UUID, status: MoneyRequestStatus) -> None:
        super().__init__(f"money_request_id={money_request_id} has status={status}")
        self.code = f"money_request_{status}"


class MoneyRequestTooHighError(CodedError):
    code = "money_request_too_high"

    def __init__(self, amount_cents: int, maximum_cents: int) -> None:
        super().__init__(
            f"amount_cents={amount_cents} exceeds maximum_cents={maximum_cents}", maximum_cents=maximum_cents
        )


class TooManyMoneyRequestsError(RateLimitError):
    code = "too_many_money_requests"

    def __init__(self, payer_id: UUID, maximum_count: int) -> None:
        super().__init__(f"payer_id={payer_id} has maximum_count={maximum_count} unpaid requests from this user today")
