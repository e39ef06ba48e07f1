import traceback

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.users import create_approved_user


def test_constraint_error_does_not_repeat_the_rows_values():
    cpf = create_approved_user().cpf

    with pytest.raises(IntegrityError, match="ix_users_cpf") as error_info:
        create_approved_user(cpf=cpf)

    assert cpf not in "".join(traceback.format_exception(error_info.value))
