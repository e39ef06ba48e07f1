"""Builds the blueprint of a console section, so that no page can omit the guards."""

from flask import Blueprint, abort, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user
from flask_wtf.csrf import CSRFProtect

from ciranda.console.error_handlers import register_error_handlers
from ciranda.console.models import OperatorRole
from ciranda.console.sessions import get_current_operator

csrf = CSRFProtect()


def create_console_blueprint(name: str, role: OperatorRole = OperatorRole.ADMINISTRATOR) -> Blueprint:
    """Return the blueprint `console_<name>` at `/console/<name>`. Its routes require `role` and a CSRF token."""
    blueprint = Blueprint(f"console_{name}", __name__, url_prefix=f"/console/{name.replace('_', '-')}")
    blueprint.before_request(lambda: authorize_operator(role))
    blueprint.before_request(csrf.protect)
    register_error_handlers(blueprint)
    return blueprint


def authorize_operator(role: OperatorRole) -> ResponseReturnValue | None:
    if not current_user.is_authenticated:
        return redirect(url_for("console.sign_in", next=request.path if request.method == "GET" else None))
    if not get_current_operator().has_role(role):
        abort(403)
    return None
