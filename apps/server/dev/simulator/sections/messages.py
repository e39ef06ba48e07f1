from typing import Any

from ciranda.formats.mobile_number import parse_mobile_number
from dev.fakes.registry import get_fake_partners
from dev.simulator.actions import SimulatorError, SimulatorRequest, action

MAXIMUM_LISTED_COUNT = 20


class SmsRequest(SimulatorRequest):
    phone: str


class MailRequest(SimulatorRequest):
    email: str


def load_context() -> dict[str, Any]:
    partners = get_fake_partners()
    return {
        "sms_messages": partners.sms.list_messages()[::-1][:MAXIMUM_LISTED_COUNT],
        "mail_messages": partners.mail.list_messages()[::-1][:MAXIMUM_LISTED_COUNT],
    }


@action("/sms", method="GET")
def list_sms_messages(body: SmsRequest) -> dict[str, Any]:
    return {"items": get_fake_partners().sms.list_messages(parse_mobile_number(body.phone))}


@action("/sms-code", method="GET")
def get_sms_code(body: SmsRequest) -> dict[str, Any]:
    return build_code_reply(get_fake_partners().sms.find_latest_code(parse_mobile_number(body.phone)), body.phone)


@action("/mail", method="GET")
def list_mail_messages(body: MailRequest) -> dict[str, Any]:
    return {"items": get_fake_partners().mail.list_messages(body.email)}


@action("/mail-code", method="GET")
def get_mail_code(body: MailRequest) -> dict[str, Any]:
    return build_code_reply(get_fake_partners().mail.find_latest_code(body.email), body.email)


def build_code_reply(code: str | None, recipient: str) -> dict[str, Any]:
    if code is None:
        raise SimulatorError(f"No code has been sent to {recipient}.")
    return {"code": code}
