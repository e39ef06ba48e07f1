"""The console's sections, in the order shown, with the number of cases that wait in each."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any

from sqlalchemy import Select, func, select

from ciranda.console.models import Operator, OperatorRole
from ciranda.console.reviews import select_reviews
from ciranda.console.suspense import select_suspense_credits
from ciranda.database import db
from ciranda.modules.cards.shortfalls import select_shortfalls
from ciranda.modules.chat.agent_service import select_waiting_threads
from ciranda.modules.merchants.service import select_pending_merchants
from ciranda.modules.payments.overdue_payments import select_overdue_payments
from ciranda.modules.registration.models import RecoveryRequest, Registration


@dataclass(frozen=True)
class NavigationItem:
    label: str
    icon: str
    endpoint: str
    # Selects one row per case that waits for an operator.
    select_waiting: Callable[[], Select[Any]] | None = None
    role: OperatorRole = OperatorRole.ADMINISTRATOR

    @property
    def blueprint_name(self) -> str:
        return self.endpoint.partition(".")[0]


NAVIGATION: dict[str, list[NavigationItem]] = {
    "Atendimento": [
        NavigationItem(
            "Cadastros", "id-card", "console_registrations.list_registrations", partial(select_reviews, Registration)
        ),
        NavigationItem(
            "Recuperações", "key-round", "console_recoveries.list_recoveries", partial(select_reviews, RecoveryRequest)
        ),
        NavigationItem(
            "Chat", "message-circle", "console_chat.list_threads", select_waiting_threads, OperatorRole.AGENT
        ),
        NavigationItem("Clientes", "users", "console_users.list_users"),
    ],
    "Operações": [
        NavigationItem("Pendências", "hourglass", "console_pending_transfers.list_payments", select_overdue_payments),
        NavigationItem("A descoberto", "credit-card", "console_shortfalls.list_shortfalls", select_shortfalls),
        NavigationItem("Conta transitória", "landmark", "console_suspense.list_credits", select_suspense_credits),
        NavigationItem("Lojas", "store", "console_merchants.list_merchants", select_pending_merchants),
    ],
    "Administração": [
        NavigationItem("Configurações", "settings", "console_settings.edit_settings"),
        NavigationItem("Auditoria", "scroll-text", "console_audit.list_entries"),
    ],
}


def list_navigation_items(operator: Operator) -> list[tuple[str, NavigationItem]]:
    """Return the items that `operator` may open, each with the title of its group."""
    return [(group, item) for group, items in NAVIGATION.items() for item in items if operator.has_role(item.role)]


def count_waiting_items(operator: Operator) -> dict[str, int]:
    """Return the waiting counts by endpoint, read in one statement."""
    counts = {
        item.endpoint: select(func.count()).select_from(item.select_waiting().subquery()).scalar_subquery()
        for _group, item in list_navigation_items(operator)
        if item.select_waiting is not None
    }
    return dict(zip(counts, db.session.execute(select(*counts.values())).one(), strict=True)) if counts else {}
