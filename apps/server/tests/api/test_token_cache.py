from datetime import timedelta

import time_machine

from ciranda.database import db
from ciranda.modules.auth.device_sessions import revoke_all_device_sessions
from tests.support.client import build_headers
from tests.support.users import create_approved_user


def test_token_that_was_already_used_expires(client):
    headers = build_headers(create_approved_user())
    client.get("/me", headers=headers)

    with time_machine.travel(timedelta(minutes=16)):
        response = client.get("/me", headers=headers)

    assert response.status_code == 401


def test_token_that_was_already_used_can_be_revoked(client):
    user = create_approved_user()
    headers = build_headers(user)
    client.get("/me", headers=headers)

    revoke_all_device_sessions(user.id)
    db.session.commit()

    assert client.get("/me", headers=headers).status_code == 401
