"""The support chat: the queue of threads and one conversation."""

from enum import StrEnum
from uuid import UUID, uuid4

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from sqlalchemy.orm import joinedload
from wtforms import HiddenField, TextAreaField, validators

from ciranda.console.audit import find_latest_audit_entry, record_audit_entry
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.forms import ConsoleForm
from ciranda.console.labels import get_label
from ciranda.console.models import AuditAction, OperatorRole
from ciranda.console.pagination import paginate
from ciranda.console.sessions import get_current_operator
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.modules.chat import agent_service
from ciranda.modules.chat.models import MAXIMUM_MESSAGE_LENGTH, ChatMessage, ChatThread, ChatThreadStatus
from ciranda.modules.chat.threads import get_thread, select_messages
from ciranda.modules.withdrawals import disputes
from ciranda.pagination import Page
from ciranda.translations import format_money

blueprint = create_console_blueprint("chat", OperatorRole.AGENT)


class ThreadQueue(StrEnum):
    WAITING = "waiting"
    ANSWERED = "answered"
    RESOLVED = "resolved"


class ReplyForm(ConsoleForm):
    client_message_id = HiddenField(validators=[validators.UUID()], default=lambda: str(uuid4()))
    text = TextAreaField(
        "Resposta", [validators.DataRequired("Escreva a resposta."), validators.Length(max=MAXIMUM_MESSAGE_LENGTH)]
    )


@blueprint.get("")
def list_threads() -> str:
    queue = request.args.get("queue", ThreadQueue.WAITING, type=ThreadQueue)
    return render_template("console/chat/list.html", queue=queue, page=fetch_threads(queue))


def fetch_threads(queue: ThreadQueue) -> Page[ChatThread]:
    if queue is ThreadQueue.WAITING:
        statement = agent_service.select_waiting_threads().options(joinedload(ChatThread.user))
        return paginate(statement, [ChatThread.waiting_since, ChatThread.id], is_descending=False)

    status = ChatThreadStatus.RESOLVED if queue is ThreadQueue.RESOLVED else ChatThreadStatus.OPEN
    statement = select(ChatThread).where(ChatThread.status == status, ChatThread.waiting_since.is_(None))
    return paginate(statement.options(joinedload(ChatThread.user)), [ChatThread.last_message_at, ChatThread.id])


@blueprint.route("/<uuid:thread_id>", methods=["GET", "POST"])
def show_thread(thread_id: UUID) -> ResponseReturnValue:
    thread = get_thread(thread_id)
    form = ReplyForm()
    if form.validate_on_submit():
        agent_name = get_current_operator().first_name
        agent_service.send_reply(thread, UUID(form.data["client_message_id"]), agent_name, form.data["text"])
        db.session.commit()
        return redirect(url_for(".show_thread", thread_id=thread.id))

    return render_template(
        "console/chat/thread.html",
        thread=thread,
        form=form,
        dispute=disputes.find_dispute(thread.transaction_id) if thread.transaction_id else None,
        page=paginate(select_messages(thread.id), [ChatMessage.sequence_number]),
    )


@blueprint.post("/<uuid:thread_id>/resolve")
def resolve_thread(thread_id: UUID) -> ResponseReturnValue:
    thread = get_thread(thread_id)
    agent_service.resolve_thread(thread, request.form.get("seen_sequence_number", 0, type=int))
    record_audit_entry(AuditAction.CHAT_THREAD_RESOLVED, thread.id, f"{thread.user.name}: {get_label(thread.subject)}")
    db.session.commit()
    flash(f"Conversa com {thread.user.name} resolvida.", "success")
    return redirect(url_for(".list_threads"))


@blueprint.post("/<uuid:thread_id>/dispute")
def open_cash_dispute(thread_id: UUID) -> ResponseReturnValue:
    thread = get_thread(thread_id)
    if thread.transaction is None:
        raise NotFoundError(f"thread_id={thread.id} has no attached transaction")

    # `open_dispute` locks the withdrawal and returns an existing dispute, so of two agents only the first is audited.
    dispute = disputes.open_dispute(thread.transaction.id)
    if find_latest_audit_entry(dispute.id, AuditAction.CASH_DISPUTE_OPENED) is None:
        summary = f"{thread.user.name}: saque de {format_money(thread.transaction.amount_cents)}"
        record_audit_entry(AuditAction.CASH_DISPUTE_OPENED, dispute.id, summary)
        flash("Contestação aberta. O cliente acompanha pelo comprovante.", "success")
    else:
        flash("Outra pessoa da equipe já contestou este saque.", "warning")
    db.session.commit()
    return redirect(url_for(".show_thread", thread_id=thread.id))
