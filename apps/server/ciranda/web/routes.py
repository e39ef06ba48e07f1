"""Serves the shared assets, registers the filters and sets the security headers of HTML responses."""

from flask import Blueprint, Response

from ciranda.web.filters import FILTERS

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; "
    "form-action 'self'; frame-ancestors 'none'"
)

blueprint = Blueprint("web", __name__, static_folder="static", static_url_path="/assets", template_folder="templates")

for filter_name, format_value in FILTERS.items():
    blueprint.add_app_template_filter(format_value, filter_name)


@blueprint.after_app_request
def add_page_headers(response: Response) -> Response:
    if response.mimetype == "text/html":
        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        response.headers["Referrer-Policy"] = "same-origin"
    return response
