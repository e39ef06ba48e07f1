"""Lists the partner's payments, because a callback can be lost and never comes for a payment without a txid."""

import logging
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from ciranda.context import get_current_time, get_partners
from ciranda.database import db
from ciranda.modules.pix.models import ReceivedPayment, ReconciliationCheckpoint, RegisteredKey
from ciranda.modules.pix.receiving import record_received_pix
from ciranda.partners.pix.contract import ReceivedPix

logger = logging.getLogger(__name__)

CHECKPOINT_ID = 1


def reconcile_payments(overlap: timedelta) -> None:
    """Record every payment settled since `overlap` before the checkpoint. The overlap catches those listed late."""
    end_time = get_current_time()
    checkpoint_time = db.session.scalar(select(ReconciliationCheckpoint.listed_until))
    # Nothing can have been paid before the first key existed.
    start_time = checkpoint_time or db.session.scalar(select(func.min(RegisteredKey.created_at))) or end_time
    db.session.commit()

    pages = get_partners().pix.list_received_pix(min(start_time, end_time) - overlap, end_time)
    failure_count = sum(record_new_payments(page) for page in pages)
    if failure_count == 0:
        statement = insert(ReconciliationCheckpoint).values(id=CHECKPOINT_ID, listed_until=end_time)
        db.session.execute(statement.on_conflict_do_update(index_elements=["id"], set_={"listed_until": end_time}))
        db.session.commit()


def record_new_payments(page: list[ReceivedPix]) -> int:
    """Return how many could not be recorded. One failure must not delay the payments after it."""
    listed_ids = [pix.end_to_end_id for pix in page]
    known_ids = set(
        db.session.scalars(select(ReceivedPayment.end_to_end_id).where(ReceivedPayment.end_to_end_id.in_(listed_ids)))
    )
    db.session.commit()

    failure_count = 0
    for pix in (pix for pix in page if pix.end_to_end_id not in known_ids):
        try:
            record_received_pix(pix)
        except Exception:
            db.session.rollback()
            logger.exception("Recording failed for end_to_end_id=%s", pix.end_to_end_id)
            failure_count += 1
    return failure_count
