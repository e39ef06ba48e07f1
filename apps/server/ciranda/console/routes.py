"""Sign-in, sign-out and the routes that belong to no section."""

from http import HTTPStatus

from flask import Blueprint, abort, current_app, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user
from wtforms import EmailField, PasswordField, StringField
from wtforms.validators import DataRequired, Length, Regexp

from ciranda.console.audit import record_audit_entry
from ciranda.console.blueprints import authorize_operator, csrf
from ciranda.console.error_handlers import register_error_handlers, resolve_console_url
from ciranda.console.forms import ConsoleForm
from ciranda.console.models import AuditAction, OperatorRole
from ciranda.console.navigation import count_waiting_items, list_navigation_items
from ciranda.console.operators import MAXIMUM_PASSWORD_LENGTH, end_sessions
from ciranda.console.sessions import get_current_operator, start_session
from ciranda.console.sign_in import authenticate_operator
from ciranda.database import db
from ciranda.errors import RateLimitError, UnauthenticatedError

PUBLIC_ENDPOINTS = ("console.sign_in", "console.static")

blueprint = Blueprint("console", __name__, url_prefix="/console", static_folder="static", template_folder="templates")
register_error_handlers(blueprint)


@blueprint.before_request
def guard_request() -> ResponseReturnValue | None:
    csrf.protect()
    return None if request.endpoint in PUBLIC_ENDPOINTS else authorize_operator(OperatorRole.AGENT)


class SignInForm(ConsoleForm):
    email = EmailField("E-mail", [DataRequired(), Length(max=254)])
    password = PasswordField("Senha", [DataRequired(), Length(max=MAXIMUM_PASSWORD_LENGTH)])
    totp_code = StringField(
        "Código do autenticador",
        [DataRequired(), Regexp(r"^[0-9]{6}$", message="O código tem 6 números.")],
        filters=[lambda text: text and "".join(text.split())],
    )


@blueprint.route("/sign-in", methods=["GET", "POST"])
def sign_in() -> ResponseReturnValue:
    next_url = resolve_console_url(request.args.get("next"))
    if current_user.is_authenticated:
        return redirect(next_url)

    form = SignInForm()
    if not form.validate_on_submit():
        return render_template("console/sign_in.html", form=form)

    ip_address = request.remote_addr or "unknown"
    try:
        operator = authenticate_operator(form.data["email"], form.data["password"], form.data["totp_code"], ip_address)
    except UnauthenticatedError:
        return refuse_sign_in(form, "E-mail, senha ou código incorretos.", HTTPStatus.UNAUTHORIZED)
    except RateLimitError:
        return refuse_sign_in(form, "Muitas tentativas. Tente de novo em 15 minutos.", HTTPStatus.TOO_MANY_REQUESTS)

    start_session(operator)
    record_audit_entry(AuditAction.OPERATOR_SIGNED_IN, operator.id, f"Endereço IP {ip_address}")
    db.session.commit()
    return redirect(next_url)


def refuse_sign_in(form: SignInForm, message: str, status_code: int) -> ResponseReturnValue:
    db.session.rollback()
    flash(message, "danger")
    form.totp_code.data = ""
    return render_template("console/sign_in.html", form=form), status_code


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_sessions(get_current_operator())
    db.session.commit()
    session.clear()
    return redirect(url_for(".sign_in"))


@blueprint.get("/")
def show_home() -> ResponseReturnValue:
    _group, first_item = list_navigation_items(get_current_operator())[0]
    return redirect(url_for(first_item.endpoint))


@blueprint.get("/waiting-counts")
def get_waiting_counts() -> ResponseReturnValue:
    return count_waiting_items(get_current_operator())


@blueprint.get("/<path:_unknown_path>")
def handle_unknown_page(_unknown_path: str) -> ResponseReturnValue:
    """Answer with the console's error page instead of the API's JSON error."""
    if not current_app.url_map.bind_to_environ(request.environ).test(method="POST"):
        abort(HTTPStatus.NOT_FOUND)
    # A form with errors is rendered at its POST-only action. A GET of that URL leads to the page that has the form.
    return redirect(request.path.rpartition("/")[0])
