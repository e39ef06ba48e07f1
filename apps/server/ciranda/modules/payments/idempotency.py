"""Runs an operation at most once for each `(user, Idempotency-Key)`."""

from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from ciranda.database import Base, db
from ciranda.errors import CodedError, ConflictError, RateLimitError
from ciranda.modules.payments.models import IdempotencyRecord
from ciranda.modules.users.errors import PinLockedError
from ciranda.modules.users.models import User

# These say nothing about the request itself, so the same key may succeed later.
TRANSIENT_ERRORS = (PinLockedError, RateLimitError)

SELECT_RECORD = select(IdempotencyRecord).filter_by(user_id=bindparam("user_id"), key=bindparam("key"))

# Statements on the table rather than the model, because no request needs the record as an object.
records = Base.metadata.tables[IdempotencyRecord.__tablename__]
INSERT_RECORD = insert(records).on_conflict_do_nothing().returning(records.c.key)
UPDATE_RECORD = update(records).where(
    records.c.user_id == bindparam("owner_id"), records.c.key == bindparam("record_key")
)


@dataclass(frozen=True)
class IdempotentRequest:
    user: User
    key: str
    request_hash: str


@dataclass(frozen=True)
class Outcome:
    """What an operation created."""

    # The statement row whose receipt the app shows.
    transaction_id: UUID | None = None
    resource_id: UUID | None = None
    # Set by `start_partner_payment`.
    partner_transfer_id: UUID | None = None


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"

    def __init__(self, key: str) -> None:
        super().__init__(f"key={key} was used for a different request")


class StoredRefusalError(CodedError):
    """Repeats the refusal that a key's first request met."""

    def __init__(self, refusal: dict[str, Any]) -> None:
        super().__init__(f"replayed refusal code={refusal['code']}", **refusal["details"])
        self.code = refusal["code"]
        self.status_code = HTTPStatus(refusal["status_code"])


def find_record(user_id: UUID, key: str) -> IdempotencyRecord | None:
    return db.session.scalar(SELECT_RECORD, {"user_id": user_id, "key": key})


def find_outcome(request: IdempotentRequest) -> Outcome | None:
    """Return the outcome of a known key, or raise its stored refusal."""
    record = find_record(request.user.id, request.key)
    return None if record is None else replay_record(request, record)


def run_once(request: IdempotentRequest, operation: Callable[[], Outcome]) -> Outcome:
    """Run `operation` and commit it together with the key. A parallel request with that key waits, then replays it."""
    if not insert_record(request):
        return replay_committed_record(request)

    try:
        outcome = operation()
    except TRANSIENT_ERRORS:
        raise
    except CodedError as error:
        db.session.rollback()
        if not insert_record(request, refusal=serialize_refusal(error)):
            return replay_committed_record(request)
        db.session.commit()
        raise

    db.session.execute(UPDATE_RECORD, {"owner_id": request.user.id, "record_key": request.key, **vars(outcome)})
    db.session.commit()
    return outcome


def insert_record(request: IdempotentRequest, refusal: dict[str, Any] | None = None) -> bool:
    """Return False when the key already exists."""
    values = {"user_id": request.user.id, "key": request.key, "request_hash": request.request_hash, "refusal": refusal}
    return db.session.scalar(INSERT_RECORD, values) is not None


def serialize_refusal(error: CodedError) -> dict[str, Any]:
    return {"code": error.code, "status_code": error.status_code, "details": to_jsonable_python(error.details)}


def replay_committed_record(request: IdempotentRequest) -> Outcome:
    return replay_record(request, db.session.get_one(IdempotencyRecord, (request.user.id, request.key)))


def replay_record(request: IdempotentRequest, record: IdempotencyRecord) -> Outcome:
    if record.request_hash != request.request_hash:
        raise IdempotencyKeyReusedError(request.key)
    if record.refusal is not None:
        raise StoredRefusalError(record.refusal)
    return read_outcome(record)


def read_outcome(record: IdempotencyRecord) -> Outcome:
    return Outcome(record.transaction_id, record.resource_id, record.partner_transfer_id)
