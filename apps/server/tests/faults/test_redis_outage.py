import signal

import pytest

from dev.fakes.pix.network import build_callback_body, find_reusable_code, settle_pix
from dev.periodic_tasks import run_periodic_tasks
from tests.conftest import START_TIME
from tests.support.client import build_headers
from tests.support.pix import create_pix_user
from tests.support.processes import build_environment, run_gunicorn, run_redis
from tests.support.transfers import EXTERNAL_KEY, build_lookup_payment
from tests.support.users import create_approved_user, get_main_account


@pytest.fixture(scope="module", params=[signal.SIGKILL, signal.SIGSTOP], ids=["stopped", "stalled"])
def server(request, settings):
    """A server whose Redis has failed since it started."""
    with run_redis() as (redis_process, redis_url):
        environment = build_environment(settings, REDIS_URL=redis_url, CURRENT_TIME=START_TIME.isoformat())
        with run_gunicorn("tests.faults.entry:create_instrumented_app()", environment) as http_client:
            redis_process.send_signal(request.param)
            yield http_client


def test_signed_in_user_can_pay(server, partners):
    payer = create_approved_user(balance_cents=10_000)
    body = build_lookup_payment(payer, 3_000, text=EXTERNAL_KEY)

    response = server.post("/pix/transfers", json=body, headers=build_headers(payer))

    assert response.json()["status"] == "completed"
    assert (get_main_account(payer).balance_cents, len(partners.pix.orders.list_all())) == (7_000, 1)


def test_received_pix_is_credited_once(server):
    user = create_pix_user()
    pix = settle_pix(find_reusable_code(user), 4_800)

    server.post("/partners/pix/callback/pix", json=build_callback_body([pix])).raise_for_status()
    run_periodic_tasks()

    assert get_main_account(user).balance_cents == 4_800


def test_sign_in_code_is_delivered_afterwards(server, partners, clock):
    server.post("/auth/code", json={"phone": "+5511987654321"}).raise_for_status()
    clock.advance(minutes=1)

    run_periodic_tasks()

    assert len(partners.sms.list_messages("+5511987654321")) == 1


def test_rate_limited_page_still_answers(server):
    assert server.get("/m/AAAAAA").status_code < 500
