import csv
from io import StringIO

import pytest

from ciranda.modules.transactions import export
from tests.support.client import build_headers
from tests.support.statements import create_credit, create_debit, create_failed_debit
from tests.support.users import create_approved_user


def get_export(client, user, **query):
    return client.get("/transactions/export", query_string=query, headers=build_headers(user)).json


def list_exported_rows(client, user, **query):
    content = get_export(client, user, **query)["content"].removeprefix("\ufeff")
    return list(csv.DictReader(StringIO(content, newline=""), delimiter=";"))


def test_export_has_byte_order_mark_and_semicolons(client):
    assert get_export(client, create_approved_user())["content"].startswith("\ufeffData;Hora;Conta;")


def test_file_name_states_period(client):
    statement = get_export(client, create_approved_user(), startDate="2027-01-01")

    assert statement["fileName"] == "extrato-ciranda-2027-01-01-a-2027-01-11.csv"


def test_row_uses_brazilian_date_and_decimal_comma(client):
    user = create_approved_user(balance_cents=200_000)
    create_debit(user, 123_405)

    [row] = list_exported_rows(client, user, direction="out")

    assert (row["Data"], row["Hora"], row["Valor (R$)"]) == ("11/01/2027", "12:00:00", "-1234,05")


@pytest.mark.parametrize("note", ["=1+1", "+55 11", "-10 de desconto", "@casa", "\t=1+1"])
def test_note_that_looks_like_formula_stays_text(client, note):
    user = create_approved_user()
    create_credit(user, note=note)

    assert list_exported_rows(client, user)[0]["Descrição"] == f"'{note}"


def test_note_with_separators_stays_in_one_cell(client):
    user = create_approved_user()
    create_credit(user, note='pão; "leite"\ncafé')

    assert list_exported_rows(client, user)[0]["Descrição"] == 'pão; "leite"\ncafé'


def test_failed_transaction_is_left_out(client):
    user = create_approved_user(balance_cents=1_000)
    create_failed_debit(user)

    assert [row["Tipo"] for row in list_exported_rows(client, user)] == ["Pix recebido"]


def test_export_above_row_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr(export, "MAXIMUM_ROW_COUNT", 1)
    user = create_approved_user(balance_cents=1_000)
    create_credit(user)

    assert get_export(client, user)["code"] == "statement_export_too_large"
