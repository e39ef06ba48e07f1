from sqlalchemy import select

from ciranda import background
from ciranda.database import db
from ciranda.modules.users.models import User
from tests.support.users import create_approved_user


def test_process_each_visits_every_row_across_batches(monkeypatch):
    monkeypatch.setattr(background, "BATCH_SIZE", 2)
    expected_ids = [create_approved_user().id for _ in range(5)]
    visited_ids = []

    background.process_each(select(User.id), visited_ids.append)

    assert visited_ids == expected_ids


def test_process_each_rolls_back_only_the_row_that_fails():
    failing_user, other_user = create_approved_user(name="Old name"), create_approved_user(name="Old name")

    def rename_user(user_id):
        db.session.get(User, user_id).name = "New name"
        if user_id == failing_user.id:
            raise RuntimeError("simulated failure")

    background.process_each(select(User.id), rename_user)

    assert (failing_user.name, other_user.name) == ("Old name", "New name")
