import pytest

from tests.support.console import sign_in_operator


@pytest.fixture
def console():
    """The session of a signed-in administrator."""
    return sign_in_operator()
