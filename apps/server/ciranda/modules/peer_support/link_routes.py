"""The public page behind a request's shared link. It shows nothing of the request, and only opens the app."""

from functools import partial
from uuid import UUID

from flask import Blueprint, render_template

from ciranda.api.language import get_request_language
from ciranda.translations import translate_message

blueprint = Blueprint("support_link", __name__, template_folder="templates")


@blueprint.get("/s/<uuid:request_id>")
def show_request_link(request_id: UUID) -> str:
    language = get_request_language()
    return render_template(
        "peer_support/link.html",
        language=language,
        translate=partial(translate_message, language=language),
        app_link=f"ciranda://support/requests/{request_id}",
    )
