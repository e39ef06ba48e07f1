"""What a merchant's link shows in a browser, and the files that let a phone open it in the app instead."""

from functools import partial
from typing import Any

from flask import Blueprint, abort, render_template, request
from flask.typing import ResponseReturnValue

from ciranda.api.language import get_request_language
from ciranda.api.rate_limits import limiter
from ciranda.context import get_settings
from ciranda.errors import CodedError
from ciranda.formats.merchant_code import build_app_link, parse_link_parts
from ciranda.modules.merchants.service import build_payment_link, get_merchant_by_code, require_accredited
from ciranda.translations import translate_message

APPLICATION_ID = "br.com.ciranda.app"

blueprint = Blueprint("merchant_links", __name__, template_folder="templates")


@blueprint.get("/m/<string(maxlength=32):code>", strict_slashes=False)
@limiter.limit("60/minute")
def show_merchant_page(code: str) -> ResponseReturnValue:
    language = get_request_language()
    render_page = partial(
        render_template,
        "merchants/link.html",
        language=language,
        translate=partial(translate_message, language=language),
    )
    try:
        link = parse_link_parts(code, request.args.get("amount"), request.args.get("order"))
        merchant = get_merchant_by_code(link.code)
        require_accredited(merchant)
    except CodedError as error:
        return render_page(error=error), error.status_code

    web_link = build_payment_link(merchant, link.amount_cents, link.order_reference)
    return render_page(merchant=merchant, link=link, web_link=web_link, app_link=build_app_link(link))


@blueprint.get("/.well-known/apple-app-site-association")
def get_apple_association() -> dict[str, Any]:
    team_id = get_settings().apple_team_id or abort(404)
    return {"applinks": {"details": [{"appIDs": [f"{team_id}.{APPLICATION_ID}"], "components": [{"/": "/m/*"}]}]}}


@blueprint.get("/.well-known/assetlinks.json")
def get_android_association() -> list[dict[str, Any]]:
    fingerprint = get_settings().android_certificate_fingerprint or abort(404)
    target = {"namespace": "android_app", "package_name": APPLICATION_ID, "sha256_cert_fingerprints": [fingerprint]}
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
