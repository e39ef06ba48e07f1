"""Users: search, accounts and statement, block and unblock."""

import re
from uuid import UUID

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import ColumnElement, select

from ciranda.console.audit import record_audit_entry
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.forms import ConsoleForm, ReasonField
from ciranda.console.models import AuditAction
from ciranda.console.pagination import get_page_request, get_search_text, paginate
from ciranda.database import db, match_folded_text
from ciranda.errors import NotFoundError
from ciranda.modules.accounts.service import list_accounts
from ciranda.modules.registration.service import find_latest_registration
from ciranda.modules.transactions.filters import StatementFilter
from ciranda.modules.transactions.service import list_transactions
from ciranda.modules.users.models import User
from ciranda.use_cases import block_user as blocking

blueprint = create_console_blueprint("users")


class StatusChangeForm(ConsoleForm):
    reason = ReasonField()


def get_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user_id={user_id} does not exist")
    return user


@blueprint.get("")
def list_users() -> str:
    search_text = get_search_text()
    conditions = [match_folded_text(User.folded_name, word) for word in search_text.split()]
    page = paginate(select(User).where(*conditions), [User.created_at, User.id])
    return render_template("console/users/list.html", page=page, search_text=search_text)


@blueprint.post("/search")
def search_users() -> ResponseReturnValue:
    """A CPF or a phone number stays in the request's body, and so out of access logs and the browser's history."""
    search_text = get_search_text()
    digits = re.sub(r"[^0-9]", "", search_text)
    if not digits:
        return redirect(url_for(".list_users", q=search_text or None))

    page = paginate(select(User).where(match_digits(digits)), [User.created_at, User.id])
    if len(page.items) == 1:
        return redirect(url_for(".show_user", user_id=page.items[0].id))
    return render_template("console/users/list.html", page=page, search_text=search_text)


def match_digits(digits: str) -> ColumnElement[bool]:
    # A leading zero is the trunk prefix in a phone number, and a digit like any other in a CPF.
    return User.cpf.contains(digits) | User.phone.contains(digits.removeprefix("0") or digits)


@blueprint.get("/<uuid:user_id>")
def show_user(user_id: UUID) -> str:
    return render_user(get_user(user_id), StatusChangeForm())


def render_user(user: User, form: StatusChangeForm) -> str:
    record_audit_entry(AuditAction.USER_VIEWED, user.id, user.name)
    db.session.commit()
    account_id = request.args.get("account", type=UUID)
    return render_template(
        "console/users/detail.html",
        user=user,
        form=form,
        accounts=list_accounts(user.id),
        selected_account_id=account_id,
        page=list_transactions(user.id, StatementFilter(account_id=account_id), get_page_request()),
        registration=find_latest_registration(user.id),
    )


@blueprint.post("/<uuid:user_id>/block")
def block_user(user_id: UUID) -> ResponseReturnValue:
    user = get_user(user_id)
    form = StatusChangeForm()
    if not form.validate():
        return render_user(user, form)

    # The use case commits the status before its clean-up, and the entry must be in that commit.
    record_audit_entry(AuditAction.USER_BLOCKED, user.id, f"{user.name}: {form.data['reason']}")
    blocking.block_user(user.id, form.data["reason"])
    db.session.commit()
    flash(f"Conta de {user.name} bloqueada.", "success")
    return redirect(url_for(".show_user", user_id=user.id))


@blueprint.post("/<uuid:user_id>/unblock")
def unblock_user(user_id: UUID) -> ResponseReturnValue:
    user = get_user(user_id)
    form = StatusChangeForm()
    if not form.validate():
        return render_user(user, form)

    blocking.unblock_user(user.id)
    record_audit_entry(AuditAction.USER_UNBLOCKED, user.id, f"{user.name}: {form.data['reason']}")
    db.session.commit()
    flash(f"Conta de {user.name} desbloqueada.", "success")
    return redirect(url_for(".show_user", user_id=user.id))
