"""The signed-in operator's cookie session."""

from datetime import timedelta

from flask import session
from flask_login import LoginManager, current_user, login_user
from sqlalchemy import select

from ciranda.console.models import Operator
from ciranda.context import get_current_time
from ciranda.database import db

SESSION_LIFETIME = timedelta(hours=12)

login_manager = LoginManager()


def start_session(operator: Operator) -> None:
    session.clear()
    session["expires_at"] = (get_current_time() + SESSION_LIFETIME).timestamp()
    login_user(operator)


def load_operator(session_token: str) -> Operator | None:
    if get_current_time().timestamp() >= session.get("expires_at", 0):
        return None
    return db.session.scalar(select(Operator).where(Operator.session_token == session_token, Operator.is_active))


def get_current_operator() -> Operator:
    operator: Operator = current_user._get_current_object()
    return operator
