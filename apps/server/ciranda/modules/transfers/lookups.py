"""Finds out who is behind a contact, phone, Pix key, BR Code or bank account.

A name comes from our users or from the partner, never from a BR Code, which anyone can write. Each function
ends its database transaction before it calls the partner.
"""

from uuid import UUID

from ciranda.context import get_partners
from ciranda.database import db
from ciranda.formats.br_code import BrCode, is_br_code, parse_br_code
from ciranda.formats.pix_key import AmbiguousPixKeyError, PixKey, PixKeyType, parse_pix_key
from ciranda.modules.contacts.service import get_contact
from ciranda.modules.pix import internal_payments
from ciranda.modules.pix.charge_cancellation import require_open
from ciranda.modules.pix.charges import find_charge_by_code
from ciranda.modules.pix.keys import find_key_owner
from ciranda.modules.pix.models import PixCharge
from ciranda.modules.pix.parties import build_party
from ciranda.modules.transfers.errors import BankAccountNotFoundError, ChargeUnavailableError, PixKeyNotFoundError
from ciranda.modules.transfers.models import Recipient, RecipientKind
from ciranda.modules.transfers.recipients import (
    build_recipient,
    build_user_recipient,
    get_recipient,
    require_payable_user,
)
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.service import find_user_by_phone, get_user
from ciranda.partners.errors import PartnerRejectedError
from ciranda.partners.pix.contract import BankAccount, DynamicCharge, Party


def store_recipient(recipient: Recipient) -> Recipient:
    db.session.add(recipient)
    db.session.flush()
    return recipient


def look_up_contact(sender: User, contact_id: UUID) -> Recipient:
    return look_up_user(sender, get_user(get_contact(sender.id, contact_id).contact_user_id))


def look_up_user(sender: User, user: User) -> Recipient:
    return store_recipient(build_user_recipient(sender, require_payable_user(sender, user)))


def repeat_lookup(sender: User, recipient_id: UUID) -> Recipient:
    """Repeat a recent recipient's lookup, without the amount and txid of the code that was paid."""
    previous_lookup = get_recipient(sender.id, recipient_id)
    if previous_lookup.key is not None:
        return look_up_key(sender, previous_lookup.key)
    if previous_lookup.user_id is not None:
        return look_up_user(sender, get_user(previous_lookup.user_id))
    return look_up_bank_account(sender, BankAccount.model_validate(previous_lookup.bank_account))


def look_up_text(sender: User, text: str, key_type: PixKeyType | None = None) -> Recipient:
    """`key_type` is the user's answer when eleven digits are both a CPF and a mobile number."""
    if is_br_code(text):
        return look_up_br_code(sender, parse_br_code(text))

    key = choose_key(text, key_type)
    user = find_user_by_phone(key.value) if key.type is PixKeyType.PHONE else None
    # The sender's own number is still tried as a key: it may be registered at another bank.
    if user is not None and user.status is UserStatus.APPROVED and user.id != sender.id:
        return look_up_user(sender, user)
    return look_up_key(sender, key.value)


def choose_key(text: str, key_type: PixKeyType | None) -> PixKey:
    try:
        return parse_pix_key(text)
    except AmbiguousPixKeyError as error:
        for candidate in error.candidates:
            if candidate.type is key_type:
                return candidate
        raise


def look_up_br_code(sender: User, code: BrCode) -> Recipient:
    # The partner sees a charge that was paid inside Ciranda as cancelled, so only our row has the true status.
    if charge := find_charge_by_code(code):
        require_open(charge)
        return apply_terms(look_up_key(sender, charge.key.value or ""), charge)
    if code.url is None:
        return apply_terms(look_up_key(sender, code.key or ""), code)
    # Only a dynamic code's location is trusted: its text may state another amount or txid.
    hosted_charge = resolve_dynamic_code(code.url)
    return apply_terms(look_up_key(sender, hosted_charge.key, hosted_charge.recipient), hosted_charge)


def apply_terms(recipient: Recipient, terms: PixCharge | BrCode | DynamicCharge) -> Recipient:
    recipient.txid = terms.txid
    recipient.amount_cents = terms.amount_cents
    recipient.description = terms.description
    return recipient


def resolve_dynamic_code(url: str) -> DynamicCharge:
    db.session.commit()
    try:
        return get_partners().pix.resolve_dynamic_code(url)
    except PartnerRejectedError as error:
        raise ChargeUnavailableError(error.reason) from error


def look_up_key(sender: User, key: str, known_holder: Party | None = None) -> Recipient:
    if find_key_owner(key) is None:
        recipient = build_recipient(sender.id, RecipientKind.PIX_KEY, known_holder or get_key_holder(key))
    else:
        owner = internal_payments.get_recipient(sender, key)
        recipient = build_recipient(sender.id, RecipientKind.PIX_KEY, build_party(owner))
        recipient.user_id = owner.id
    recipient.key = key
    return store_recipient(recipient)


def get_key_holder(key: str) -> Party:
    db.session.commit()
    holder = get_partners().pix.find_key_holder(key)
    if holder is None:
        raise PixKeyNotFoundError("key is not in the key directory")
    return holder


def look_up_bank_account(sender: User, bank_account: BankAccount) -> Recipient:
    db.session.commit()
    holder = get_partners().pix.find_account_holder(bank_account)
    if holder is None:
        raise BankAccountNotFoundError(f"ispb={bank_account.ispb} has no such account for this tax_id")
    recipient = build_recipient(sender.id, RecipientKind.BANK_ACCOUNT, holder)
    recipient.bank_account = bank_account.model_dump(mode="json")
    return store_recipient(recipient)
