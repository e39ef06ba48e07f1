from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token

from ciranda.database import db
from ciranda.modules.auth.models import DeviceSession


def create_device_session(user_id: UUID, device_name: str) -> DeviceSession:
    device_session = DeviceSession(user_id=user_id, name=device_name)
    db.session.add(device_session)
    db.session.flush()
    return device_session


def find_active_device_session(device_session_id: UUID) -> DeviceSession | None:
    device_session = db.session.get(DeviceSession, device_session_id)
    return device_session if device_session is not None and device_session.revoked_at is None else None


def issue_access_token(device_session: DeviceSession) -> str:
    token: str = create_access_token(str(device_session.id))
    return token


def issue_refresh_token(device_session: DeviceSession) -> str:
    token: str = create_refresh_token(str(device_session.id))
    return token
