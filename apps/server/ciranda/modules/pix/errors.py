from datetime import datetime
from uuid import UUID

from ciranda.errors import CodedError, ConflictError
from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.pix.models import ChargeStatus


class KeyLimitError(CodedError):
    code = "pix_key_limit_reached"

    def __init__(self, maximum_key_count: int) -> None:
        super().__init__(f"user already has maximum_key_count={maximum_key_count}", maximum_key_count=maximum_key_count)


class KeyAlreadyAddedError(ConflictError):
    code = "pix_key_already_added"

    def __init__(self, key_type: PixKeyType) -> None:
        super().__init__(f"user already has a key of key_type={key_type}")


class KeyValueMissingError(CodedError):
    code = "pix_key_value_missing"

    def __init__(self, key_type: PixKeyType) -> None:
        super().__init__(f"user has no verified value for key_type={key_type}")


class KeyRejectedError(ConflictError):
    code = "pix_key_rejected"

    def __init__(self, key_id: UUID, reason: str | None) -> None:
        super().__init__(f"partner rejected key_id={key_id} with reason={reason}")


class KeyInUseError(KeyRejectedError):
    code = "pix_key_in_use"


class NoActiveKeyError(ConflictError):
    code = "pix_key_required"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} has no active key")


class ChargeNotOpenError(ConflictError):
    def __init__(self, charge_id: UUID, status: ChargeStatus) -> None:
        super().__init__(f"charge_id={charge_id} has status={status}")
        self.code = f"pix_charge_{status}"


class ChargeAmountError(CodedError):
    code = "pix_charge_amount_mismatch"

    def __init__(self, amount_cents: int, charge_cents: int) -> None:
        super().__init__(f"amount_cents={amount_cents} is not charge_cents={charge_cents}", charge_cents=charge_cents)


class RecipientUnavailableError(CodedError):
    code = "pix_recipient_unavailable"


class OwnKeyError(CodedError):
    code = "pix_own_key"


class RefundPeriodEndedError(CodedError):
    code = "pix_refund_period_ended"

    def __init__(self, refund_deadline: datetime) -> None:
        super().__init__(f"refund_deadline={refund_deadline.isoformat()} has passed", refund_deadline=refund_deadline)


class EmailIsPixKeyError(ConflictError):
    code = "email_is_pix_key"
