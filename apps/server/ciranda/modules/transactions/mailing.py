"""Sends a statement to the user's verified email address."""

from datetime import timedelta

from ciranda.errors import RateLimitError
from ciranda.modules.notifications.alerts import send_mail
from ciranda.modules.outbox.service import count_recent_messages
from ciranda.modules.transactions.errors import EmailMissingError
from ciranda.modules.transactions.export import export_statement
from ciranda.modules.transactions.filters import StatementFilter
from ciranda.modules.users.models import User
from ciranda.partners.mail import MailAttachment

MAIL_KIND = "statement"
MAXIMUM_MAILS_PER_HOUR = 5


def email_statement(user: User, statement_filter: StatementFilter) -> None:
    if user.email is None:
        raise EmailMissingError(f"user_id={user.id} has no verified email")
    if count_recent_messages(MAIL_KIND, user.email, timedelta(hours=1)) >= MAXIMUM_MAILS_PER_HOUR:
        raise RateLimitError(f"user_id={user.id} reached maximum_mails_per_hour={MAXIMUM_MAILS_PER_HOUR}")

    statement = export_statement(user.id, statement_filter, user.language)
    send_mail(
        user,
        user.email,
        MAIL_KIND,
        attachment=MailAttachment(statement.file_name, "text/csv", statement.content.encode()),
        start_date=statement.start_date,
        end_date=statement.end_date,
    )
