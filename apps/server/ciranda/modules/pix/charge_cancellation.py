"""Cancels charges, and removes at the partner those that must no longer be paid."""

import logging
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, and_, or_, select, update

from ciranda.background import enqueue_after_commit
from ciranda.context import get_current_time, get_partners
from ciranda.database import db, lock_rows
from ciranda.errors import NotFoundError
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.pix.errors import ChargeNotOpenError
from ciranda.modules.pix.models import ChargeStatus, PixCharge
from ciranda.partners.errors import PartnerError

logger = logging.getLogger(__name__)


def match_open_charges() -> ColumnElement[bool]:
    return and_(
        PixCharge.paid_at.is_(None),
        PixCharge.cancelled_at.is_(None),
        or_(PixCharge.expires_at.is_(None), PixCharge.expires_at > get_current_time()),
    )


def require_open(charge: PixCharge) -> None:
    if charge.status is not ChargeStatus.OPEN:
        raise ChargeNotOpenError(charge.id, charge.status)


def cancel_charge(user_id: UUID, charge_id: UUID) -> PixCharge:
    charge = db.session.scalar(lock_rows(select(PixCharge).filter_by(id=charge_id, user_id=user_id)))
    if charge is None:
        raise NotFoundError(f"user_id={user_id} has no charge_id={charge_id}")
    if charge.status is ChargeStatus.CANCELLED:
        return charge
    require_open(charge)

    charge.cancelled_at = get_current_time()
    schedule_removal(charge)
    publish_refetch(user_id, Topic.PIX)
    return charge


def cancel_open_charges(user_id: UUID, *, key_id: UUID | None = None) -> None:
    """Cancel the user's open charges, or those of one key. The periodic task removes them at the partner."""
    statement = update(PixCharge).where(PixCharge.user_id == user_id, match_open_charges())
    if key_id is not None:
        statement = statement.where(PixCharge.key_id == key_id)
    db.session.execute(
        statement.values(cancelled_at=get_current_time(), is_removal_due=PixCharge.amount_cents.is_not(None))
    )
    publish_refetch(user_id, Topic.PIX)


def schedule_removal(charge: PixCharge) -> None:
    """The partner hosts only charges with an amount. A worker calls it, so that no confirmation waits for it."""
    if charge.amount_cents is not None:
        charge.is_removal_due = True
        enqueue_after_commit(remove_charge_task, charge.id)


def remove_charge_at_partner(charge_id: UUID) -> None:
    """It commits. Without an answer, a periodic task tries again."""
    charge = db.session.get_one(PixCharge, charge_id)
    db.session.commit()
    try:
        get_partners().pix.remove_charge(charge.txid)
    except PartnerError as error:
        logger.warning("charge_id=%s is still payable at the partner: %s", charge_id, error)
        return
    charge.is_removal_due = False
    db.session.commit()


remove_charge_task = shared_task(remove_charge_at_partner)
