"""Outgoing mail, sent over SMTP by Flask-Mail."""

import smtplib
import ssl
from contextlib import ExitStack
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from flask import Flask
from flask_mail import Connection, Mail, Message
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError

FIRST_PERMANENT_FAILURE_CODE = 500


@dataclass(frozen=True)
class MailAttachment:
    filename: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str
    attachment: MailAttachment | None = None


class Mailer(Protocol):
    def send_mail(self, message_id: UUID, message: MailMessage) -> None:
        """`message_id` becomes the Message-ID, by which mail clients drop a repeated delivery."""


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="MAIL_", hide_input_in_errors=True)

    server: str
    port: int = 587
    username: str
    password: SecretStr
    sender: str
    timeout_seconds: float = 10


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout, and its STARTTLS accepts any certificate."""

    def __init__(self, mail: Mail, settings: MailSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self._settings.server, self._settings.port, timeout=self._settings.timeout_seconds)
        with ExitStack() as cleanup:
            cleanup.callback(host.close)
            host.starttls(context=ssl.create_default_context())
            host.login(self._settings.username, self._settings.password.get_secret_value())
            cleanup.pop_all()
        return host


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings
        # Flask-Mail reads its state from an application, and partners are built before the real one.
        self._app = Flask(__name__)
        self._mail = Mail(self._app)

    def send_mail(self, message_id: UUID, message: MailMessage) -> None:
        try:
            with self._app.app_context(), VerifiedConnection(self._mail, self._settings) as connection:
                connection.send(self._build_message(message_id, message))
        except smtplib.SMTPRecipientsRefused as error:
            if all(code >= FIRST_PERMANENT_FAILURE_CODE for code, _reply in error.recipients.values()):
                raise PartnerRejectedError("recipient_refused") from None
            raise PartnerUnavailableError(f"host={self._settings.server} deferred the recipient") from None
        except OSError as error:
            raise PartnerUnavailableError(f"host={self._settings.server} failed with {type(error).__name__}") from None

    def _build_message(self, message_id: UUID, message: MailMessage) -> Message:
        flask_message = Message(
            message.subject, [message.recipient], message.body, sender=("Ciranda", self._settings.sender)
        )
        flask_message.msgId = f"<{message_id}@{self._settings.sender.rpartition('@')[2]}>"
        if (attachment := message.attachment) is not None:
            flask_message.attach(attachment.filename, attachment.content_type, attachment.content)
        return flask_message
