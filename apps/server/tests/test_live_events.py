from unittest.mock import Mock, call
from uuid import uuid4

from ciranda.database import db
from ciranda.live_events import Topic, get_user_room, publish_refetch, socketio


def test_commit_sends_one_event_for_each_user(monkeypatch):
    monkeypatch.setattr(socketio, "emit", emit := Mock())
    first_user_id, second_user_id = uuid4(), uuid4()
    publish_refetch(first_user_id, Topic.CARDS, Topic.ACCOUNTS)
    publish_refetch(second_user_id, Topic.CHAT)
    publish_refetch(first_user_id, Topic.ACCOUNTS, Topic.ME)

    db.session.commit()

    assert emit.call_args_list == [
        call("refetch", {"topics": ["accounts", "cards", "me"]}, to=get_user_room(first_user_id)),
        call("refetch", {"topics": ["chat"]}, to=get_user_room(second_user_id)),
    ]
