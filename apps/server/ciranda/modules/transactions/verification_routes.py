"""The public page on which a seller checks that a receipt is genuine."""

from functools import partial
from http import HTTPStatus

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import TooManyRequests

from ciranda.api.language import get_request_language
from ciranda.api.rate_limits import limiter
from ciranda.modules.transactions.receipts import PublicReceipt, find_public_receipt
from ciranda.translations import translate_message

MAXIMUM_CODE_LENGTH = 40

blueprint = Blueprint("receipt_verification", __name__, template_folder="templates")


@blueprint.get("/r")
@blueprint.get("/r/<code>")
@limiter.limit("20 per minute; 200 per hour")
def verify_receipt(code: str = "") -> ResponseReturnValue:
    code = (code or request.args.get("code", ""))[:MAXIMUM_CODE_LENGTH]
    if not code:
        return render_page("form")
    receipt = find_public_receipt(code)
    if receipt is None:
        return render_page("not_found"), HTTPStatus.NOT_FOUND
    return render_page(receipt.outcome, receipt)


@blueprint.errorhandler(HTTPStatus.TOO_MANY_REQUESTS)
def handle_rate_limit(_error: TooManyRequests) -> ResponseReturnValue:
    return render_page("rate_limited"), HTTPStatus.TOO_MANY_REQUESTS


def render_page(outcome: str, receipt: PublicReceipt | None = None) -> str:
    language = get_request_language()
    return render_template(
        "transactions/verification.html",
        outcome=outcome,
        receipt=receipt,
        language=language,
        translate=partial(translate_message, language=language),
        maximum_code_length=MAXIMUM_CODE_LENGTH,
    )
