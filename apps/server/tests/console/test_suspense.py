from ciranda.database import db
from tests.support.console import get_page_text, sign_in_operator
from tests.support.users import create_approved_user, credit_account, get_main_account


def test_credit_to_closed_account_is_listed_and_counted(clock):
    account = get_main_account(create_approved_user(cpf="11144477735"))
    account.closed_at = clock.get_current_time()
    db.session.commit()
    credit = credit_account(account, 2_550)
    console = sign_in_operator()

    text = get_page_text(console.get("/console/suspense"))

    assert "Saldo R$ 25,50" in text
    assert f"Marina Alves ***.444.777-** Pix {credit.transfer_id}" in text
    assert console.get("/console/waiting-counts").json["console_suspense.list_credits"] == 1
