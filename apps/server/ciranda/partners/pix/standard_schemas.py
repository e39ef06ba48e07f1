"""The bodies of the Central Bank's Pix API that Ciranda uses. Aliases are the standard's field names."""

from decimal import Decimal
from typing import Annotated, Literal

from pydantic import AliasChoices, AliasPath, AwareDatetime, Field, StringConstraints

from ciranda.partners.http import PartnerModel
from ciranda.partners.pix.contract import PixOutcome, PixStatus, ReceivedPix

Amount = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,10}\.[0-9]{2}$")]

REFUND_STATUSES = {
    "EM_PROCESSAMENTO": PixStatus.PENDING,
    "DEVOLVIDO": PixStatus.COMPLETED,
    "NAO_REALIZADO": PixStatus.REJECTED,
}


class ChargeCalendar(PartnerModel):
    expiry_seconds: int = Field(alias="expiracao")


class ChargeAmount(PartnerModel):
    original: Amount


class ChargeBody(PartnerModel):
    calendar: ChargeCalendar = Field(alias="calendario")
    amount: ChargeAmount = Field(alias="valor")
    key: str = Field(alias="chave")
    description: str | None = Field(alias="solicitacaoPagador")


class ChargeRemovalBody(PartnerModel):
    status: str = "REMOVIDA_PELO_USUARIO_RECEBEDOR"


class ChargeReply(PartnerModel):
    location: str = Field(validation_alias=AliasChoices("location", AliasPath("loc", "location")))


class PixReply(PartnerModel):
    end_to_end_id: str
    amount: Amount = Field(alias="valor")
    settled_at: AwareDatetime = Field(alias="horario")
    key: str | None = Field(default=None, alias="chave")
    txid: str | None = None
    message: str | None = Field(default=None, alias="infoPagador")

    def convert_to_received_pix(self) -> ReceivedPix:
        amount_cents = int(Decimal(self.amount) * 100)
        return ReceivedPix(self.end_to_end_id, amount_cents, self.settled_at, self.key, self.txid, self.message)


class Pagination(PartnerModel):
    page_count: int = Field(alias="quantidadeDePaginas")


class ListParameters(PartnerModel):
    pagination: Pagination = Field(alias="paginacao")


class PixListReply(PartnerModel):
    parameters: ListParameters = Field(alias="parametros")
    pix: list[PixReply] = Field(default_factory=list)


class RefundBody(PartnerModel):
    amount: Amount = Field(alias="valor")


class RefundReply(PartnerModel):
    return_id: str = Field(alias="rtrId")
    status: Literal["EM_PROCESSAMENTO", "DEVOLVIDO", "NAO_REALIZADO"]

    def convert_to_outcome(self) -> PixOutcome:
        status = REFUND_STATUSES[self.status]
        reason = "refund_failed" if status is PixStatus.REJECTED else None
        return PixOutcome(status=status, end_to_end_id=self.return_id, reason=reason)


class WebhookBody(PartnerModel):
    webhook_url: str
