"""Factories of Pix keys, charges and payments. Each one commits."""

from ciranda.database import db
from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.pix import charges, keys
from ciranda.modules.pix.onboarding import open_pix_services
from ciranda.modules.pix.receiving import confirm_announced_payment
from dev.fakes.pix.network import find_reusable_code, settle_pix
from tests.support.users import create_approved_user, list_transactions


def create_pix_user(balance_cents=0, **overrides):
    """Create an approved user with a random key and a salary account."""
    user = create_approved_user(balance_cents, **overrides)
    open_pix_services(user)
    db.session.commit()
    return user


def create_key(user, key_type=PixKeyType.EVP):
    key = keys.add_key(user, key_type)
    db.session.commit()
    return key


def get_default_key(user):
    return keys.choose_default_key(keys.list_keys(user.id))


def create_charge(user, amount_cents=None, description=None):
    charge = charges.store_charge(user, charges.prepare_charge(user, charges.ChargeTerms(amount_cents, description)))
    db.session.commit()
    return charge


def receive_pix(user, amount_cents, payer_name="João Pereira"):
    """Pay the user's reusable code from another bank, and return the statement row."""
    pix = settle_pix(find_reusable_code(user), amount_cents, payer_name=payer_name)
    confirm_announced_payment(pix.end_to_end_id)
    return list_transactions(user)[-1]
