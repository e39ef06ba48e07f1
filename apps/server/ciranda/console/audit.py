"""The append-only record of what operators decide and which documents they view."""

from uuid import UUID

from sqlalchemy import select

from ciranda.console.models import AuditAction, AuditEntry
from ciranda.console.sessions import get_current_operator
from ciranda.database import db


def record_audit_entry(action: AuditAction, subject_id: UUID | None, summary: str) -> None:
    """Add an entry by the signed-in operator to the current transaction, so that it commits with the decision.

    `summary` is shown in the audit log, in Portuguese. It names the subject and any reason, and never holds a CPF.
    """
    db.session.add(
        AuditEntry(operator_id=get_current_operator().id, action=action, subject_id=subject_id, summary=summary)
    )


def find_latest_audit_entry(subject_id: UUID, *actions: AuditAction) -> AuditEntry | None:
    return db.session.scalar(
        select(AuditEntry)
        .where(AuditEntry.subject_id == subject_id, AuditEntry.action.in_(actions))
        .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
        .limit(1)
    )
