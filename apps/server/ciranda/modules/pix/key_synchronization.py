"""Brings the partner's key directory in line with a stored key."""

import logging
from uuid import UUID

from sqlalchemy import select

from ciranda.context import get_partners, get_settings
from ciranda.database import db, lock_rows
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.pix.models import PixKeyStatus, RegisteredKey
from ciranda.modules.pix.parties import build_holder
from ciranda.modules.users.service import get_user
from ciranda.partners.errors import PartnerError, PartnerRejectedError
from ciranda.partners.pix.contract import KeyRegistration

logger = logging.getLogger(__name__)

CALLBACK_PATH = "/partners/pix/callback"


def synchronize_key(key_id: UUID, *, is_user_waiting: bool = False) -> None:
    """Register or delete the key at the partner. It commits. Without an answer, a periodic task tries again."""
    key = db.session.get_one(RegisteredKey, key_id, populate_existing=True)
    try:
        if key.status is PixKeyStatus.REGISTERING:
            register_key(key, is_user_waiting)
        if key.status is PixKeyStatus.DELETING:
            deregister_key(key)
    except PartnerError as error:
        logger.warning("key_id=%s stays in status=%s: %s", key_id, key.status, error)


def register_key(key: RegisteredKey, is_user_waiting: bool) -> None:
    registration = KeyRegistration(type=key.type, value=key.value, holder=build_holder(get_user(key.user_id)))
    db.session.commit()
    provider = get_partners().pix
    try:
        value = provider.register_key(key.id, registration)
    except PartnerRejectedError as error:
        record_rejection(lock_key(key.id), error.reason, is_user_waiting)
    else:
        provider.register_callback(value, get_settings().public_url + CALLBACK_PATH)
        record_registration(lock_key(key.id), value)
    publish_refetch(key.user_id, Topic.PIX)
    db.session.commit()


def deregister_key(key: RegisteredKey) -> None:
    db.session.commit()
    get_partners().pix.delete_key(key.id)
    lock_key(key.id).status = PixKeyStatus.DELETED
    db.session.commit()


def record_registration(key: RegisteredKey, value: str) -> None:
    key.value = value
    # A deletion that ran during the call may have reached the partner first, so it is sent again.
    key.status = PixKeyStatus.ACTIVE if key.deleted_at is None else PixKeyStatus.DELETING


def record_rejection(key: RegisteredKey, reason: str, is_user_waiting: bool) -> None:
    if key.status is not PixKeyStatus.REGISTERING:
        return
    key.status = PixKeyStatus.REJECTED
    key.rejection_reason = reason
    if not is_user_waiting:
        notify_user(key.user_id, "pix_key_rejected", SubjectType.PROFILE)


def lock_key(key_id: UUID) -> RegisteredKey:
    return db.session.scalars(lock_rows(select(RegisteredKey).filter_by(id=key_id))).one()
