from ciranda.database import db
from ciranda.modules.notifications.alerts import send_notification_by_sms
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.outbox.models import MessageStatus, OutboxMessage
from ciranda.modules.outbox.service import queue_mail, queue_sms
from ciranda.modules.outbox.tasks import delete_old_messages, deliver_due_messages
from ciranda.partners.mail import MailAttachment, MailMessage
from ciranda.translations import Language
from dev.fakes.base import Fault
from tests.support.registration import NEW_PHONE
from tests.support.users import create_approved_user


def commit_sms():
    queue_sms("greeting", NEW_PHONE, "Olá")
    db.session.commit()


def find_message():
    return db.session.scalar(db.select(OutboxMessage).execution_options(populate_existing=True))


def send_alert(user, kind="pin_changed"):
    send_notification_by_sms(notify_user(user.id, kind, SubjectType.PROFILE))
    db.session.commit()


def test_rolled_back_message_is_never_sent(partners):
    queue_sms("greeting", NEW_PHONE, "Olá")
    db.session.rollback()

    deliver_due_messages.delay()

    assert partners.sms.list_messages() == []


def test_mail_carries_its_attachment(partners):
    queue_mail("statement", MailMessage("a@example.com", "Extrato", "", MailAttachment("a.csv", "text/csv", b"1;2")))
    db.session.commit()

    [mail] = partners.mail.list_messages()
    assert (mail.attachment_filename, mail.attachment_text) == ("a.csv", "1;2")


def test_sent_message_keeps_no_content():
    commit_sms()

    assert (find_message().status, find_message().body) == (MessageStatus.SENT, "")


def test_message_is_sent_again_after_a_timeout(partners, clock):
    partners.sms.set_fault(Fault.TIMEOUT)
    commit_sms()
    partners.sms.set_fault(Fault.NONE)
    clock.advance(minutes=1)

    deliver_due_messages.delay()

    assert [sms.text for sms in partners.sms.list_messages()] == ["Olá"]


def test_retry_waits_for_its_delay(partners):
    partners.sms.set_fault(Fault.TIMEOUT)
    commit_sms()

    deliver_due_messages.delay()

    assert find_message().attempt_count == 1


def test_message_fails_after_ten_attempts(partners, clock):
    partners.sms.set_fault(Fault.TIMEOUT)
    commit_sms()

    for _ in range(12):
        clock.advance(hours=12)
        deliver_due_messages.delay()

    assert (find_message().status, find_message().attempt_count) == (MessageStatus.FAILED, 10)


def test_rejected_message_is_not_retried(partners):
    partners.sms.set_fault(Fault.REJECT)

    commit_sms()

    assert find_message().status is MessageStatus.FAILED


def test_messages_are_deleted_after_thirty_days(clock):
    commit_sms()
    clock.advance(days=31)

    delete_old_messages.delay()

    assert find_message() is None


def test_urgent_sms_is_limited_to_three_of_a_kind_in_a_day(partners):
    user = create_approved_user()

    for _ in range(5):
        send_alert(user)

    assert len(partners.sms.list_messages(user.phone)) == 3


def test_limit_of_one_kind_does_not_suppress_another(partners):
    user = create_approved_user()
    for _ in range(3):
        send_alert(user)

    send_alert(user, "account_unblocked")

    assert "Conta desbloqueada" in partners.sms.list_messages(user.phone)[-1].text


def test_urgent_sms_uses_the_stored_language(partners):
    send_alert(create_approved_user(language=Language.ENGLISH))

    assert partners.sms.list_messages()[0].text.startswith("Ciranda: PIN changed.")


def test_detached_number_gets_no_sms(partners):
    send_alert(create_approved_user(is_phone_attached=False))

    assert partners.sms.list_messages() == []
