import pytest

from ciranda.api.partner_signature import require_signature
from ciranda.errors import UnauthenticatedError
from dev.fakes.partner_calls import build_signature_headers

PATH = "/partners/example"
BODY = b'{"amountCents":100}'


def is_accepted(app, headers, path=PATH, body=BODY):
    with app.test_request_context(path, method="POST", data=body, headers=headers):
        try:
            require_signature("card_issuer")()
        except UnauthenticatedError:
            return False
    return True


def test_signed_request_is_accepted(app):
    assert is_accepted(app, build_signature_headers("card_issuer", PATH, BODY))


@pytest.mark.parametrize(
    "change", [{"path": "/partners/other"}, {"body": b'{"amountCents":999}'}], ids=["path", "body"]
)
def test_changed_request_is_refused(app, change):
    assert not is_accepted(app, build_signature_headers("card_issuer", PATH, BODY), **change)


def test_signature_of_another_partner_is_refused(app):
    assert not is_accepted(app, build_signature_headers("cash_network", PATH, BODY))


def test_signature_older_than_five_minutes_is_refused(app, clock):
    headers = build_signature_headers("card_issuer", PATH, BODY)
    clock.advance(seconds=301)

    assert not is_accepted(app, headers)
