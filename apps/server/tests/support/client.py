from uuid import uuid4

from flask import has_app_context
from flask.testing import FlaskClient

from ciranda.database import db
from ciranda.modules.auth.device_sessions import create_device_session, issue_access_token


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, and lets the test see what the request committed."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def build_headers(user, idempotency_key=None):
    """Sign `user` in on a new device. Pass the same headers again to repeat a request with the same key."""
    device_session = create_device_session(user.id, "Test phone")
    db.session.commit()
    return build_bearer_header(issue_access_token(device_session)) | {
        "Idempotency-Key": idempotency_key or str(uuid4())
    }
