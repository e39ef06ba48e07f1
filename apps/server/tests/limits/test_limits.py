import pytest

from ciranda.modules.limits.tasks import apply_due_increases
from dev.fakes.base import Fault
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.transfers import build_p2p_body, post_p2p, post_pix
from tests.support.users import PIN, WRONG_PIN, create_approved_user, list_notification_kinds

# Every test starts at noon in São Paulo.


@pytest.fixture
def sender():
    return create_approved_user(balance_cents=2_000_000)


@pytest.fixture
def recipient():
    return create_approved_user()


def patch_limit(client, user, limit_cents, **extra_fields):
    body = {"period": "day", "limitCents": limit_cents, **extra_fields}
    return client.patch("/limits", json=body, headers=build_headers(user))


def get_day_limit(client, user):
    return client.get("/limits", headers=build_headers(user)).json["items"][0]


def test_default_limits_show_their_use(client, sender, recipient):
    post_p2p(sender, recipient, 3_000)

    limits = client.get("/limits", headers=build_headers(sender)).json["items"]

    assert [(limit["period"], limit["limitCents"], limit["usedCents"], limit["isActive"]) for limit in limits] == [
        ("day", 500_000, 3_000, True),
        ("night", 100_000, 0, False),
    ]


def test_whole_daily_limit_can_be_sent(sender, recipient):
    assert post_p2p(sender, recipient, 500_000).status_code == 200


def test_refusal_has_the_remaining_amount_and_the_reset_time(sender, recipient):
    post_p2p(sender, recipient, 450_000)

    refusal = post_pix(sender, 50_001).json

    assert refusal["code"] == "day_limit_exceeded"
    assert refusal["details"] == {"remainingCents": 50_000, "resetsAt": "2027-01-12T00:00:00-03:00"}


def test_daily_limit_resets_the_next_day(clock, sender, recipient):
    post_p2p(sender, recipient, 500_000)
    clock.advance(hours=12)

    assert post_p2p(sender, recipient, 100).status_code == 200


@pytest.mark.parametrize(
    ("minutes_after_noon", "expected_status_code"),
    [
        pytest.param(479, 200, id="19:59"),
        pytest.param(480, 422, id="20:00"),
        pytest.param(1079, 422, id="05:59"),
        pytest.param(1080, 200, id="06:00"),
    ],
)
def test_night_limit_applies_from_20_to_6(clock, sender, recipient, minutes_after_noon, expected_status_code):
    clock.advance(minutes=minutes_after_noon)

    assert post_p2p(sender, recipient, 100_001).status_code == expected_status_code


def test_night_limit_is_one_total_across_midnight(clock, sender, recipient):
    clock.advance(hours=11)
    post_p2p(sender, recipient, 70_000)
    clock.advance(hours=2)

    refusal = post_p2p(sender, recipient, 40_000).json

    assert refusal["message"] == (
        "Restam R$\u00a0300,00 do seu limite noturno. Ele vale até as 06:00 (horário de Brasília)."
    )


@pytest.mark.parametrize(("fault", "expected_used_cents"), [(Fault.REJECT, 0), (Fault.NONE, 3_000)])
def test_pix_counts_unless_it_fails(client, partners, sender, fault, expected_used_cents):
    partners.pix.set_fault(fault)

    post_pix(sender, 3_000)

    assert get_day_limit(client, sender)["usedCents"] == expected_used_cents


def test_pending_pix_counts(client, partners, sender):
    partners.pix.set_settlement_deferred(True)

    post_pix(sender, 3_000)

    assert get_day_limit(client, sender)["usedCents"] == 3_000


def test_received_money_does_not_count(client, sender, recipient):
    post_p2p(sender, recipient, 3_000)

    assert get_day_limit(client, recipient)["usedCents"] == 0


def test_parallel_transfers_never_exceed_the_limit(sender, recipient):
    requests = [("/p2p", build_p2p_body(recipient, 200_000), build_headers(sender)) for _ in range(6)]

    responses = post_in_parallel(requests)

    assert [response.status_code for response in responses].count(200) == 2


def test_decrease_is_immediate_and_needs_no_pin(client, sender, recipient):
    patch_limit(client, sender, 0)

    assert post_p2p(sender, recipient, 1).json["code"] == "day_limit_exceeded"


@pytest.mark.parametrize(
    ("fields", "expected_code"), [({}, "limit_increase_needs_pin"), ({"pin": WRONG_PIN}, "wrong_pin")]
)
def test_increase_needs_the_pin(client, sender, fields, expected_code):
    assert patch_limit(client, sender, 800_000, **fields).json["code"] == expected_code


@pytest.mark.parametrize(("elapsed_minutes", "expected_status_code"), [(1439, 422), (1440, 200)])
def test_increase_takes_effect_after_24_hours(client, clock, sender, recipient, elapsed_minutes, expected_status_code):
    patch_limit(client, sender, 800_000, pin=PIN)
    clock.advance(minutes=elapsed_minutes)

    assert post_p2p(sender, recipient, 800_000).status_code == expected_status_code


def test_setting_the_current_value_cancels_a_pending_increase(client, clock, sender):
    patch_limit(client, sender, 800_000, pin=PIN)

    patch_limit(client, sender, 500_000)
    clock.advance(hours=24)

    assert get_day_limit(client, sender)["limitCents"] == 500_000


def test_user_is_notified_once_when_the_increase_applies(client, clock, sender):
    patch_limit(client, sender, 800_000, pin=PIN)
    clock.advance(hours=24)

    apply_due_increases.delay()
    apply_due_increases.delay()

    assert list_notification_kinds(sender) == ["limit_increase_requested", "day_limit_increased"]


def test_limit_above_the_maximum_is_refused(client, sender):
    assert patch_limit(client, sender, 5_000_001, pin=PIN).json["code"] == "limit_too_high"
