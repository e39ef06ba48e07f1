from string import Formatter

import pytest

from ciranda.errors import CodedError
from ciranda.translations import Language, format_money, load_messages


def list_error_classes(base_class=CodedError):
    return [base_class, *(found for subclass in base_class.__subclasses__() for found in list_error_classes(subclass))]


def list_placeholders_by_key(language):
    return {
        key: {name for _text, name, _format, _conversion in Formatter().parse(template) if name}
        for key, template in load_messages(language).items()
    }


def test_every_error_code_has_a_message():
    expected_keys = {f"errors.{error_class.code}" for error_class in list_error_classes()}

    assert expected_keys - load_messages(Language.PORTUGUESE).keys() == set()


def test_both_languages_have_the_same_messages_and_placeholders():
    assert list_placeholders_by_key(Language.ENGLISH) == list_placeholders_by_key(Language.PORTUGUESE)


@pytest.mark.parametrize(
    ("amount_cents", "expected_text"),
    [(5, "R$\u00a00,05"), (123_456_789, "R$\u00a01.234.567,89"), (-1_050, "-R$\u00a010,50")],
)
def test_money_uses_brazilian_separators(amount_cents, expected_text):
    assert format_money(amount_cents) == expected_text
