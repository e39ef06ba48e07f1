"""Authentication of Socket.IO connections."""

from flask_socketio import join_room

from ciranda.api.authentication import authenticate_token
from ciranda.errors import UnauthenticatedError
from ciranda.live_events import get_user_room


def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        device_session = authenticate_token(token, "access")
    except UnauthenticatedError:
        return False
    join_room(get_user_room(device_session.user_id))
    return True
