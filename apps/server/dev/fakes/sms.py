"""An SMS gateway that logs and stores its messages."""

import logging
import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from ciranda.clock import Clock
from dev.fakes.base import FakePartner
from dev.fakes.store import FakeStore

logger = logging.getLogger(__name__)

CODE_PATTERN = re.compile(r"\b[0-9]{6}\b")


@dataclass(frozen=True)
class SentSms:
    phone: str
    text: str
    sent_at: datetime


class FakeSmsGateway(FakePartner):
    def __init__(self, store: FakeStore, clock: Clock) -> None:
        super().__init__(store, clock)
        self._messages = store.get_collection("sms_messages", SentSms)

    def send_sms(self, message_id: UUID, phone: str, text: str) -> None:
        with self.simulate_call():
            self._messages.put_if_absent(message_id, SentSms(phone, text, self.clock.get_current_time()))
            logger.warning("SMS to %s: %s", phone, text)

    def list_messages(self, phone: str | None = None) -> list[SentSms]:
        """Return the messages, oldest first."""
        return [message for message in self._messages.list_all() if phone in (None, message.phone)]

    def find_latest_code(self, phone: str) -> str | None:
        codes = [code for message in self.list_messages(phone) for code in CODE_PATTERN.findall(message.text)]
        return codes[-1] if codes else None
