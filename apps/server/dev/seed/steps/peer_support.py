"""Support requests in every status. Pedro has repaid two on time, so his rate is 0%."""

from ciranda.modules.peer_support.funding import fund_request
from ciranda.modules.peer_support.models import SupportRequest
from ciranda.modules.peer_support.quotes import build_quote
from ciranda.modules.peer_support.repayment import calculate_payoff_cents, pay_off_request
from ciranda.modules.peer_support.requests import create_request, find_running_request
from ciranda.modules.peer_support.tasks import collect_installments
from dev.seed.people import ANA, CARLA, DIEGO, JOAO, LUANA, MARINA, PEDRO, ROSA, Person
from dev.seed.timeline import Timeline


def get_request(requester: Person) -> SupportRequest:
    request = find_running_request(requester.get_user().id)
    if request is None:
        raise LookupError(f"name={requester.name} has no running request")
    return request


def open_request(requester: Person, purpose: str, installment_count: int, amount_cents: int) -> None:
    user = requester.get_user()
    create_request(
        user,
        amount_cents=amount_cents,
        installment_count=installment_count,
        purpose=purpose,
        accepted_monthly_rate=build_quote(user.id, amount_cents, installment_count).monthly_rate,
        allows_salary_debit=False,
    )


def create_share(supporter: Person, requester: Person, amount_cents: int) -> None:
    fund_request(supporter.get_user(), request_id=get_request(requester).id, amount_cents=amount_cents)


def pay_off(requester: Person) -> None:
    request = get_request(requester)
    pay_off_request(requester.get_user(), request_id=request.id, amount_cents=calculate_payoff_cents(request))


def schedule_request(
    timeline: Timeline, days_ago: int, requester: Person, terms: tuple[str, int, int], shares: dict[Person, int]
) -> None:
    """`terms` is the purpose, the installment count and the amount. The shares arrive on the next day."""
    timeline.add(days_ago, "10:20", open_request, requester, *terms)
    for index, (supporter, amount_cents) in enumerate(shares.items()):
        timeline.add(days_ago - 1, f"{9 + 3 * index:02}:15", create_share, supporter, requester, amount_cents)


def schedule_events(timeline: Timeline) -> None:
    equal_shares = {JOAO: 10_000, CARLA: 10_000, ANA: 10_000, MARINA: 10_000}
    schedule_request(timeline, 88, PEDRO, ("Ferramentas de marcenaria", 2, 40_000), equal_shares)
    timeline.add(66, "18:00", pay_off, PEDRO)
    schedule_request(timeline, 60, PEDRO, ("Madeira para encomendas", 1, 40_000), equal_shares)
    schedule_request(timeline, 80, DIEGO, ("Curso de mecânica", 2, 40_000), equal_shares)

    sewing_shares = {MARINA: 30_000, JOAO: 45_000, ANA: 45_000, PEDRO: 30_000}
    schedule_request(timeline, 72, CARLA, ("Máquina de costura", 12, 150_000), sewing_shares)
    oven_shares = {MARINA: 20_000, CARLA: 20_000, PEDRO: 24_000, JOAO: 16_000}
    schedule_request(timeline, 41, ANA, ("Forno para os bolos", 10, 80_000), oven_shares)

    freezer_shares = {JOAO: 36_000, ANA: 30_000, CARLA: 18_000}
    schedule_request(timeline, 9, ROSA, ("Freezer para a banca", 12, 120_000), freezer_shares)
    schedule_request(timeline, 4, DIEGO, ("Conserto da moto", 6, 90_000), {MARINA: 10_000, PEDRO: 21_500})
    schedule_request(timeline, 2, LUANA, ("Material escolar", 5, 45_000), {ANA: 12_000, JOAO: 10_500})

    for days_ago in range(60, 0, -1):
        timeline.add(days_ago, "06:00", collect_installments.run)
