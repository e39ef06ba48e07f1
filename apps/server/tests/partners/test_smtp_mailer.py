"""Runs the real adapter against an SMTP server on the loopback interface."""

import email
import socket
import ssl
from uuid import UUID

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from ciranda.partners.mail import MailAttachment, MailMessage, MailSettings, SmtpMailer

HOST = "127.0.0.1"
MESSAGE_ID = UUID(int=7)
STATEMENT = MailMessage("marina@example.com", "Extrato", "Olá", MailAttachment("extrato.csv", "text/csv", b"1;2"))


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 (aiosmtpd's hook name)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content))
        return "250 OK"


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def trusted_authority(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield


@pytest.fixture
def smtp_server(certificate_authority):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(tls_context)
    with socket.create_server((HOST, 0)) as unused_socket:
        port = unused_socket.getsockname()[1]
    server = Controller(
        Inbox(), HOST, port, tls_context=tls_context, authenticator=lambda *_arguments: AuthResult(success=True)
    )
    server.start()
    yield server
    server.stop()


def send_statement(port, timeout_seconds=10):
    settings = MailSettings(
        server=HOST, port=port, username="u", password="p", sender="oi@ciranda.example", timeout_seconds=timeout_seconds
    )
    SmtpMailer(settings).send_mail(MESSAGE_ID, STATEMENT)


@pytest.mark.usefixtures("trusted_authority")
def test_mail_arrives_with_its_id_and_attachment(smtp_server):
    send_statement(smtp_server.port)

    [message] = smtp_server.handler.messages
    attachment = message.get_payload()[1]
    assert message["Message-ID"] == f"<{MESSAGE_ID}@ciranda.example>"
    assert (attachment.get_filename(), attachment.get_payload(decode=True)) == ("extrato.csv", b"1;2")


def test_untrusted_certificate_is_refused(smtp_server):
    with pytest.raises(PartnerUnavailableError, match="SSLCertVerificationError"):
        send_statement(smtp_server.port)


def test_unresponsive_server_times_out():
    with socket.create_server((HOST, 0)) as unresponsive_socket, pytest.raises(PartnerUnavailableError):
        send_statement(unresponsive_socket.getsockname()[1], timeout_seconds=0.05)


@pytest.mark.usefixtures("trusted_authority")
@pytest.mark.parametrize(
    ("reply", "expected_error"), [("550 No such user", PartnerRejectedError), ("450 Later", PartnerUnavailableError)]
)
def test_only_a_permanent_refusal_is_a_rejection(smtp_server, reply, expected_error):
    smtp_server.handler.recipient_reply = reply

    with pytest.raises(expected_error):
        send_statement(smtp_server.port)
