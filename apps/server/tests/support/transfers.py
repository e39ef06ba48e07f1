from tests.support.users import PIN


def build_p2p_body(recipient, amount_cents, pin=PIN):
    return {"phone": recipient.phone, "amountCents": amount_cents, "pin": pin}
