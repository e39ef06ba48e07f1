from uuid import uuid4

from flask import current_app

from tests.support.client import build_headers
from tests.support.users import PIN

EXTERNAL_KEY = "helena@example.com"
BANK_ACCOUNT = {
    "ispb": "90000003",
    "branch": "123-4",
    "number": "45.678-x",
    "type": "checking",
    "taxId": "529.982.247-25",
}


def build_p2p_body(recipient, amount_cents, pin=PIN):
    return {"phone": recipient.phone, "amountCents": amount_cents, "pin": pin}


def post_p2p(sender, recipient, amount_cents):
    body = build_p2p_body(recipient, amount_cents)
    return current_app.test_client().post("/p2p", json=body, headers=build_headers(sender))


def post_lookup(sender, **body):
    return current_app.test_client().post("/recipients/lookup", json=body, headers=build_headers(sender))


def build_lookup_payment(sender, amount_cents, **lookup_body):
    return {"recipientId": post_lookup(sender, **lookup_body).json["id"], "amountCents": amount_cents, "pin": PIN}


def post_pix(sender, amount_cents, text=EXTERNAL_KEY):
    body = build_lookup_payment(sender, amount_cents, text=text)
    return current_app.test_client().post("/pix/transfers", json=body, headers=build_headers(sender))


def post_sync(owner, entries, sync_id=None, is_last_batch=True):
    """`entries` are `(name, phone)` pairs."""
    body = {
        "syncId": sync_id or uuid4(),
        "entries": [{"name": name, "phone": phone} for name, phone in entries],
        "isLastBatch": is_last_batch,
    }
    return current_app.test_client().post("/contacts/sync", json=body, headers=build_headers(owner))


def list_contacts(owner, **query):
    return current_app.test_client().get("/contacts", query_string=query, headers=build_headers(owner)).json["items"]


def create_contact(owner, user, name="Jô"):
    post_sync(owner, [(name, user.phone)], is_last_batch=False)
    return list_contacts(owner, search=name)[0]["id"]
