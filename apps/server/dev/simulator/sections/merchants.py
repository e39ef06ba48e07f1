from typing import Any

from pydantic import Field
from sqlalchemy import select

from ciranda.database import db
from ciranda.formats.merchant_code import ORDER_REFERENCE_PATTERN
from ciranda.modules.merchants import service
from ciranda.modules.merchants.models import Merchant, MerchantCategory
from dev.merchants import register_merchant
from dev.simulator.actions import SimulatorRequest, action

MAXIMUM_LISTED_COUNT = 100


class CreateMerchantRequest(SimulatorRequest):
    name: str = Field(min_length=1, max_length=60)
    category: MerchantCategory = MerchantCategory.RESTAURANT


class MerchantRequest(SimulatorRequest):
    code: str


class LinkRequest(MerchantRequest):
    amount_cents: int | None = Field(default=None, ge=1)
    order_reference: str | None = Field(default=None, pattern=ORDER_REFERENCE_PATTERN)


def load_context() -> dict[str, Any]:
    merchants = db.session.scalars(select(Merchant).order_by(Merchant.id).limit(MAXIMUM_LISTED_COUNT))
    return {"merchant_names": {merchant.code: f"{merchant.name} ({merchant.formatted_code})" for merchant in merchants}}


@action("/merchants")
def create_merchant(body: CreateMerchantRequest) -> dict[str, Any]:
    merchant = service.accredit_merchant(register_merchant(body.name, body.category).id)
    return {
        "message": f"{merchant.name} has the code {merchant.formatted_code}.",
        "id": merchant.id,
        "code": merchant.code,
        "link": service.build_payment_link(merchant),
    }


@action("/merchants/links")
def build_link(body: LinkRequest) -> dict[str, Any]:
    merchant = service.get_merchant_by_code(body.code)
    return {"message": service.build_payment_link(merchant, body.amount_cents, body.order_reference)}


@action("/merchants/suspensions")
def suspend_merchant(body: MerchantRequest) -> dict[str, Any]:
    merchant = service.suspend_merchant(service.get_merchant_by_code(body.code).id, "Suspensa pelo simulador.")
    return {"message": f"{merchant.name} is suspended."}
