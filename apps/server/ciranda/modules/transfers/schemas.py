from pydantic import Field

from ciranda.api.schemas import Note
from ciranda.modules.payments.schemas import PaymentRequest


class P2pTransferRequest(PaymentRequest):
    phone: str = Field(max_length=40)
    note: Note | None = None
