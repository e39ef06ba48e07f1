"""A user's Pix keys. A change is stored first and reaches the partner after the commit."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select, update

from ciranda.context import get_current_time
from ciranda.database import db, lock_rows, run_after_commit
from ciranda.errors import NotFoundError
from ciranda.formats.br_code import build_static_br_code
from ciranda.formats.pix_key import PixKeyType, parse_pix_key
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.pix.charge_cancellation import cancel_open_charges
from ciranda.modules.pix.errors import (
    KeyAlreadyAddedError,
    KeyInUseError,
    KeyLimitError,
    KeyRejectedError,
    KeyValueMissingError,
)
from ciranda.modules.pix.identifiers import STATIC_TXID_LENGTH, generate_alphanumeric_id
from ciranda.modules.pix.key_synchronization import synchronize_key
from ciranda.modules.pix.models import PixKeyStatus, RegisteredKey
from ciranda.modules.users.models import User
from ciranda.modules.users.service import lock_user, require_approved

MAXIMUM_KEY_COUNT = 5
CURRENT_STATUSES = (PixKeyStatus.REGISTERING, PixKeyStatus.ACTIVE)


def list_keys(user_id: UUID) -> list[RegisteredKey]:
    """Return the user's current keys, oldest first."""
    statement = select(RegisteredKey).where(
        RegisteredKey.user_id == user_id, RegisteredKey.status.in_(CURRENT_STATUSES)
    )
    return list(db.session.scalars(statement.order_by(RegisteredKey.id).execution_options(populate_existing=True)))


def choose_default_key(keys: list[RegisteredKey]) -> RegisteredKey | None:
    """Return the active key that the user chose, or else the oldest active one."""
    active_keys = [key for key in keys if key.status is PixKeyStatus.ACTIVE]
    return max(active_keys, key=lambda key: key.is_chosen_as_default, default=None)


def get_key(user_id: UUID, key_id: UUID) -> RegisteredKey:
    key = db.session.get(RegisteredKey, key_id, populate_existing=True)
    if key is None or key.user_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no key_id={key_id}")
    return key


def find_key_owner(value: str) -> User | None:
    """Return the user whose active key has the canonical `value`."""
    is_active_key = (RegisteredKey.value == value) & (RegisteredKey.status == PixKeyStatus.ACTIVE)
    return db.session.scalar(select(User).join(RegisteredKey).where(is_active_key))


def find_owner_id_at(value: str, instant: datetime) -> UUID | None:
    """Return who held the key at `instant`. A phone number can pass from one user to another."""
    statement = select(RegisteredKey.user_id).where(
        RegisteredKey.value == value,
        RegisteredKey.status != PixKeyStatus.REJECTED,
        or_(RegisteredKey.deleted_at.is_(None), RegisteredKey.deleted_at > instant),
    )
    return db.session.scalar(statement.order_by(RegisteredKey.id).limit(1))


def find_own_value(user: User, key_type: PixKeyType) -> str | None:
    """Return the verified value that `user` may register as a key of `key_type`."""
    own_values = {
        PixKeyType.CPF: user.cpf,
        PixKeyType.PHONE: user.phone if user.is_phone_attached else None,
        PixKeyType.EMAIL: user.email and user.email.lower(),
    }
    return own_values.get(key_type)


def add_key(user: User, key_type: PixKeyType) -> RegisteredKey:
    """`user` must be locked, which guards the limit."""
    require_approved(user)
    keys = list_keys(user.id)
    value = find_own_value(user, key_type)
    if key_type is not PixKeyType.EVP:
        if value is None:
            raise KeyValueMissingError(key_type)
        if key_type is PixKeyType.EMAIL:
            # The key directory accepts fewer addresses than mail does.
            value = parse_pix_key(value).value
        if any(key.type is key_type for key in keys):
            raise KeyAlreadyAddedError(key_type)
    if len(keys) >= MAXIMUM_KEY_COUNT:
        raise KeyLimitError(MAXIMUM_KEY_COUNT)

    key = RegisteredKey(user_id=user.id, type=key_type, value=value, txid=generate_alphanumeric_id(STATIC_TXID_LENGTH))
    db.session.add(key)
    db.session.flush()
    publish_refetch(user.id, Topic.PIX)
    run_after_commit(lambda: synchronize_key(key.id, is_user_waiting=True))
    return key


def require_not_rejected(key: RegisteredKey) -> None:
    if key.status is PixKeyStatus.REJECTED:
        error_class = KeyInUseError if key.rejection_reason == "key_in_use" else KeyRejectedError
        raise error_class(key.id, key.rejection_reason)


def set_default_key(user_id: UUID, key_id: UUID) -> None:
    require_approved(lock_user(user_id))
    if get_key(user_id, key_id).status is not PixKeyStatus.ACTIVE:
        raise NotFoundError(f"key_id={key_id} is not active")
    statement = update(RegisteredKey).where(RegisteredKey.user_id == user_id)
    db.session.execute(statement.values(is_chosen_as_default=RegisteredKey.id == key_id))
    publish_refetch(user_id, Topic.PIX)


def delete_key(user_id: UUID, key_id: UUID) -> None:
    """Delete the key and cancel the charges that are payable to it. Deleting it again changes nothing."""
    lock_user(user_id)
    key = db.session.scalars(lock_rows(select(RegisteredKey).filter_by(id=get_key(user_id, key_id).id))).one()
    if key.status not in CURRENT_STATUSES:
        return
    key.status = PixKeyStatus.DELETING
    key.deleted_at = get_current_time()
    cancel_open_charges(user_id, key_id=key.id)
    publish_refetch(user_id, Topic.PIX)
    run_after_commit(lambda: synchronize_key(key_id))


def remove_keys(user_id: UUID, key_type: PixKeyType | None = None) -> None:
    """Delete the user's keys of `key_type`, whose value is no longer theirs, or all of their keys."""
    for key in list_keys(user_id):
        if key_type in (None, key.type):
            delete_key(user_id, key.id)


def build_reusable_code(user: User, key_value: str, txid: str, description: str | None = None) -> str:
    return build_static_br_code(
        key=key_value, merchant_name=user.name, merchant_city=user.address["city"], txid=txid, description=description
    )
