"""A mail server that stores its messages."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from ciranda.clock import Clock
from ciranda.partners.mail import MailMessage
from dev.fakes.base import FakePartner
from dev.fakes.sms import CODE_PATTERN
from dev.fakes.store import FakeStore


@dataclass(frozen=True)
class SentMail:
    recipient: str
    subject: str
    body: str
    attachment_filename: str | None
    attachment_text: str | None
    sent_at: datetime


class FakeMailer(FakePartner):
    def __init__(self, store: FakeStore, clock: Clock) -> None:
        super().__init__(store, clock)
        self._messages = store.get_collection("mail_messages", SentMail)

    def send_mail(self, message_id: UUID, message: MailMessage) -> None:
        attachment = message.attachment
        sent_mail = SentMail(
            recipient=message.recipient,
            subject=message.subject,
            body=message.body,
            attachment_filename=attachment.filename if attachment else None,
            attachment_text=attachment.content.decode(errors="replace") if attachment else None,
            sent_at=self.clock.get_current_time(),
        )
        with self.simulate_call():
            self._messages.put_if_absent(message_id, sent_mail)

    def list_messages(self, recipient: str | None = None) -> list[SentMail]:
        """Return the messages, oldest first."""
        return [message for message in self._messages.list_all() if recipient in (None, message.recipient)]

    def find_latest_code(self, recipient: str) -> str | None:
        codes = [code for message in self.list_messages(recipient) for code in CODE_PATTERN.findall(message.body)]
        return codes[-1] if codes else None
