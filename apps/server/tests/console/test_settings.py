from decimal import Decimal

import pytest

from ciranda.console.models import AuditAction
from ciranda.modules.peer_support.savings import get_savings_rate
from tests.support.console import get_page_text, list_audit_entries, sign_in_operator


@pytest.mark.parametrize("percent", ["0,67", "0.67", " 0,67 % "])
def test_administrator_sets_the_savings_yield(percent):
    sign_in_operator().post("/console/settings", percent=percent)

    assert get_savings_rate() == Decimal("0.0067")


@pytest.mark.parametrize("percent", ["", "0", "6,17", "NaN"])
def test_implausible_savings_yield_is_refused(percent):
    response = sign_in_operator().post("/console/settings", percent=percent)

    assert "Informe o rendimento mensal" in get_page_text(response)


def test_change_of_the_savings_yield_is_audited():
    sign_in_operator().post("/console/settings", percent="0,67")

    [entry] = list_audit_entries(AuditAction.SAVINGS_YIELD_CHANGED)
    assert entry.summary == "De 0,5% para 0,67% ao mês."
