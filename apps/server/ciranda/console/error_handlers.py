"""Renders errors as console pages. A refused form submission returns to its page with the reason."""

from http import HTTPStatus
from urllib.parse import urlsplit

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException

from ciranda.database import db
from ciranda.errors import CodedError, NotFoundError
from ciranda.partners.errors import PartnerError
from ciranda.translations import Language, translate_message

# Icon, title and text of each error page.
ERROR_PAGES: dict[int, tuple[str, str, str]] = {
    HTTPStatus.FORBIDDEN: ("lock", "Sem acesso a esta página", "Ela é reservada a administradores."),
    HTTPStatus.NOT_FOUND: ("search", "Página não encontrada", "Confira o endereço ou volte ao console."),
    HTTPStatus.INTERNAL_SERVER_ERROR: ("triangle-alert", "Algo deu errado", "Tente de novo em alguns instantes."),
}
INVALID_REQUEST_PAGE = ("circle-alert", "Não foi possível continuar", "Volte, recarregue a página e tente de novo.")
EXPIRED_FORM_PAGE = ("clock", "O formulário expirou", "Nada foi alterado. Volte, recarregue a página e envie de novo.")


def register_error_handlers(blueprint: Blueprint) -> None:
    blueprint.register_error_handler(CodedError, handle_coded_error)
    blueprint.register_error_handler(PartnerError, handle_partner_error)
    blueprint.register_error_handler(HTTPException, handle_http_error)


def render_error_page(status_code: int, content: tuple[str, str, str] | None = None) -> ResponseReturnValue:
    icon, title, text = content or ERROR_PAGES.get(status_code, INVALID_REQUEST_PAGE)
    return render_template("console/error.html", icon=icon, title=title, text=text), status_code


def resolve_console_url(url: str | None) -> str:
    """Return the path and query of `url` if it is a console page, or else the console's home."""
    home_url = url_for("console.show_home")
    try:
        parts = urlsplit(url or "")
    except ValueError:
        return home_url
    return parts._replace(scheme="", netloc="").geturl() if parts.path.startswith(home_url) else home_url


def redirect_back(error_message: str) -> ResponseReturnValue:
    db.session.rollback()
    flash(error_message, "danger")
    return redirect(resolve_console_url(request.referrer))


def handle_coded_error(error: CodedError) -> ResponseReturnValue:
    if request.method != "POST" or isinstance(error, NotFoundError):
        return render_error_page(error.status_code)
    return redirect_back(translate_message(f"errors.{error.code}", Language.PORTUGUESE, error.details))


def handle_partner_error(_error: PartnerError) -> ResponseReturnValue:
    if request.method != "POST":
        return render_error_page(HTTPStatus.SERVICE_UNAVAILABLE)
    return redirect_back("O parceiro não confirmou a operação. Tente de novo em alguns instantes.")


def handle_http_error(error: HTTPException) -> ResponseReturnValue:
    content = EXPIRED_FORM_PAGE if isinstance(error, CSRFError) else None
    return render_error_page(error.code or HTTPStatus.INTERNAL_SERVER_ERROR, content)
