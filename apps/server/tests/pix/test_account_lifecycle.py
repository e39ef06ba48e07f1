import pytest

from ciranda.database import db
from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.pix import keys
from ciranda.modules.pix.errors import EmailIsPixKeyError
from ciranda.modules.pix.models import ChargeStatus
from ciranda.modules.pix.salary import get_salary_account
from ciranda.use_cases.approve_user import approve_registration
from ciranda.use_cases.block_user import block_user
from ciranda.use_cases.change_email import change_email
from ciranda.use_cases.close_account import close_account
from ciranda.use_cases.recover_account import approve_recovery
from tests.support.pix import create_charge, create_key, create_pix_user, get_default_key
from tests.support.registration import create_recovery, create_registration
from tests.support.users import PIN


def list_key_types(user):
    return [key.type for key in keys.list_keys(user.id)]


def recover_account(user, phone):
    approve_recovery(create_recovery(phone, user.cpf).id)
    db.session.commit()


def test_approval_registers_random_key():
    user = approve_registration(create_registration().id)
    db.session.commit()

    assert get_default_key(user).type is PixKeyType.EVP


def test_approval_opens_salary_account():
    user = approve_registration(create_registration().id)
    db.session.commit()

    assert get_salary_account(user.id).branch == "0001"


def test_recovery_with_new_phone_removes_phone_key(partners):
    user = create_pix_user()
    former_phone = create_key(user, PixKeyType.PHONE).value

    recover_account(user, "+5581996123040")

    assert list_key_types(user) == ["evp"]
    assert partners.pix.directory.find(former_phone) is None


def test_recovery_with_same_phone_keeps_phone_key():
    user = create_pix_user()
    create_key(user, PixKeyType.PHONE)

    recover_account(user, user.phone)

    assert list_key_types(user) == ["evp", "phone"]


@pytest.mark.parametrize("new_email", ["rosa.oliveira@example.com", None], ids=["change", "removal"])
def test_email_stays_while_it_is_a_key(new_email):
    user = create_pix_user(email="rosa@example.com")
    create_key(user, PixKeyType.EMAIL)

    with pytest.raises(EmailIsPixKeyError):
        change_email(user.id, new_email)


def test_blocking_cancels_open_charges():
    user = create_pix_user()
    charge = create_charge(user, 1_000)

    block_user(user.id, "Suspeita de fraude")

    db.session.refresh(charge)
    assert charge.status is ChargeStatus.CANCELLED


def test_closing_removes_every_key(partners):
    user = create_pix_user()
    create_key(user, PixKeyType.CPF)

    close_account(user.id, PIN)
    db.session.commit()

    assert (list_key_types(user), partners.pix.directory.list_all()) == ([], [])
