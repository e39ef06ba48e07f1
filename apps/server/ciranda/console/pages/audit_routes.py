"""The audit log, newest first."""

from uuid import UUID

from flask import render_template, request
from sqlalchemy import select

from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.models import AuditAction, AuditEntry, Operator
from ciranda.console.pagination import paginate
from ciranda.database import db

blueprint = create_console_blueprint("audit")


@blueprint.get("")
def list_entries() -> str:
    action = request.args.get("action", type=AuditAction)
    operator_id = request.args.get("operator", type=UUID)

    statement = select(AuditEntry)
    if action is not None:
        statement = statement.where(AuditEntry.action == action)
    if operator_id is not None:
        statement = statement.where(AuditEntry.operator_id == operator_id)

    return render_template(
        "console/audit/list.html",
        page=paginate(statement, [AuditEntry.created_at, AuditEntry.id]),
        actions=list(AuditAction),
        operators=db.session.scalars(select(Operator).order_by(Operator.name)).all(),
        selected_action=action,
        selected_operator_id=operator_id,
    )
