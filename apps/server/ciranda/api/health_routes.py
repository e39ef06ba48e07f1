"""Probes for the process manager and the load balancer."""

from flask import Blueprint
from sqlalchemy import select

from ciranda.api.authentication import allow_anonymous
from ciranda.api.endpoint import endpoint
from ciranda.database import db

blueprint = Blueprint("health", __name__, url_prefix="/health")


@blueprint.get("/live")
@endpoint(authenticate=allow_anonymous)
def check_liveness() -> None:
    """Answer while the process serves requests."""


@blueprint.get("/ready")
@endpoint(authenticate=allow_anonymous)
def check_readiness() -> None:
    """Answer 503 while PostgreSQL is unreachable. Redis is not checked, because payments work without it."""
    db.session.execute(select(1))
