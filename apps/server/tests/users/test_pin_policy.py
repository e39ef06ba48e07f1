from datetime import date

import pytest

from ciranda.modules.users.errors import WeakPinError
from ciranda.modules.users.pin_policy import validate_new_pin

BIRTH_DATE = date(1988, 3, 24)


@pytest.mark.parametrize(
    "pin",
    [
        pytest.param("777777", id="one digit"),
        pytest.param("191919", id="repeated pair"),
        pytest.param("508508", id="repeated triple"),
        pytest.param("234567", id="ascending"),
        pytest.param("789012", id="ascending through zero"),
        pytest.param("654321", id="descending"),
        pytest.param("240388", id="day month year"),
        pytest.param("880324", id="year month day"),
        pytest.param("031988", id="month and full year"),
    ],
)
def test_guessable_pin_is_refused(pin):
    with pytest.raises(WeakPinError):
        validate_new_pin(pin, BIRTH_DATE)


@pytest.mark.parametrize("pin", ["271828", "123457", "240389", "007310"])
def test_other_pin_is_accepted(pin):
    assert validate_new_pin(pin, BIRTH_DATE) is None
