from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.schemas import PinRequest
from ciranda.formats.pix_key import PixKey, PixKeyType, format_pix_key
from ciranda.modules.payments.service import create_resource_once
from ciranda.modules.pix import keys
from ciranda.modules.pix.models import PixKeyStatus, RegisteredKey
from ciranda.modules.pix.schemas import AddPixKeyRequest, PixKeyList, PixKeyOption, PixKeyResponse
from ciranda.modules.users.models import User
from ciranda.modules.users.pin import verify_pin
from ciranda.modules.users.service import require_approved

blueprint = Blueprint("pix_keys", __name__, url_prefix="/pix/keys")

OWN_KEY_TYPES = (PixKeyType.CPF, PixKeyType.PHONE, PixKeyType.EMAIL, PixKeyType.EVP)


@blueprint.get("")
@endpoint()
def list_pix_keys() -> PixKeyList:
    return build_key_list(get_current_user())


@blueprint.post("")
@endpoint(is_idempotent=True)
def add_pix_key(json: AddPixKeyRequest) -> PixKeyList:
    user = get_current_user()
    key_id = create_resource_once(get_idempotent_request(), lambda user: keys.add_key(user, PixKeyType(json.type)).id)
    keys.require_not_rejected(keys.get_key(user.id, key_id))
    return build_key_list(user)


@blueprint.post("/<uuid:key_id>/default")
@endpoint()
def set_default_pix_key(key_id: UUID) -> PixKeyList:
    user = get_current_user()
    keys.set_default_key(user.id, key_id)
    return build_key_list(user)


@blueprint.post("/<uuid:key_id>/delete")
@endpoint()
def delete_pix_key(key_id: UUID, json: PinRequest) -> PixKeyList:
    user = get_current_user()
    require_approved(user)
    verify_pin(user.id, json.pin)
    keys.delete_key(user.id, key_id)
    return build_key_list(user)


def build_key_list(user: User) -> PixKeyList:
    current_keys = keys.list_keys(user.id)
    default_key = keys.choose_default_key(current_keys)
    used_types = {key.type for key in current_keys} - {PixKeyType.EVP}
    return PixKeyList(
        items=[build_key_response(user, key, is_default=key is default_key) for key in current_keys],
        options=[build_key_option(user, key_type) for key_type in OWN_KEY_TYPES if key_type not in used_types],
        maximum_count=keys.MAXIMUM_KEY_COUNT,
    )


def build_key_response(user: User, key: RegisteredKey, *, is_default: bool) -> PixKeyResponse:
    is_active = key.status is PixKeyStatus.ACTIVE
    return PixKeyResponse(
        id=key.id,
        type=key.type,
        value=key.value,
        display_value=format_optional_key(key.type, key.value),
        br_code=keys.build_reusable_code(user, key.value, key.txid) if is_active and key.value else None,
        is_active=is_active,
        is_default=is_default,
    )


def build_key_option(user: User, key_type: PixKeyType) -> PixKeyOption:
    display_value = format_optional_key(key_type, keys.find_own_value(user, key_type))
    return PixKeyOption(type=key_type.value, display_value=display_value)


def format_optional_key(key_type: PixKeyType, value: str | None) -> str | None:
    return None if value is None else format_pix_key(PixKey(key_type, value))
