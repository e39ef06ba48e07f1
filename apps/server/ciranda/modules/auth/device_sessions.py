from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import bindparam, select, update

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.auth.models import DeviceSession

MAXIMUM_DEVICE_COUNT = 10

# Built once, because every request runs it.
SELECT_ACTIVE_SESSION = select(DeviceSession).where(
    DeviceSession.id == bindparam("device_session_id"), DeviceSession.revoked_at.is_(None)
)


def create_device_session(user_id: UUID, device_name: str) -> DeviceSession:
    device_session = DeviceSession(user_id=user_id, name=device_name)
    db.session.add(device_session)
    db.session.flush()
    return device_session


def find_active_device_session(device_session_id: UUID) -> DeviceSession | None:
    return db.session.scalar(SELECT_ACTIVE_SESSION, {"device_session_id": device_session_id})


def list_active_device_sessions(user_id: UUID) -> list[DeviceSession]:
    statement = select(DeviceSession).where(DeviceSession.user_id == user_id, DeviceSession.revoked_at.is_(None))
    return list(db.session.scalars(statement.order_by(DeviceSession.last_seen_at.desc(), DeviceSession.id.desc())))


def revoke_device_session(user_id: UUID, device_session_id: UUID) -> None:
    device_session = db.session.get(DeviceSession, device_session_id)
    if device_session is None or device_session.user_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no device_session_id={device_session_id}")
    revoke_device_sessions(user_id, [device_session])


def revoke_all_device_sessions(user_id: UUID) -> None:
    revoke_device_sessions(user_id, list_active_device_sessions(user_id))


def revoke_excess_device_sessions(user_id: UUID) -> None:
    """Sign out the least recently used devices beyond `MAXIMUM_DEVICE_COUNT`."""
    revoke_device_sessions(user_id, list_active_device_sessions(user_id)[MAXIMUM_DEVICE_COUNT:])


def revoke_device_sessions(user_id: UUID, device_sessions: list[DeviceSession]) -> None:
    db.session.execute(
        update(DeviceSession)
        .where(DeviceSession.id.in_([session.id for session in device_sessions]), DeviceSession.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
    )
    # A revoked device that is open refetches, gets a 401 and signs out.
    publish_refetch(user_id, Topic.ME)


def issue_access_token(device_session: DeviceSession) -> str:
    token: str = create_access_token(str(device_session.id))
    return token


def issue_refresh_token(device_session: DeviceSession) -> str:
    token: str = create_refresh_token(str(device_session.id))
    return token
