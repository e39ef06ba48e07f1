"""Support threads that are waiting, answered and resolved."""

from uuid import UUID, uuid4

from sqlalchemy import select

from ciranda.database import db
from ciranda.ledger.models import Transaction, TransactionType
from ciranda.modules.chat import agent_service, service
from ciranda.modules.chat.models import ChatSubject
from ciranda.modules.chat.threads import get_thread
from dev.operators import AGENT
from dev.seed.people import BLOCKED_PERSON, CARLA, MARINA, PENDING_PERSON, Person
from dev.seed.timeline import Timeline


def schedule_events(timeline: Timeline) -> None:
    schedule_resolved_thread(timeline)
    schedule_answered_thread(timeline)
    schedule_waiting_threads(timeline)


def schedule_resolved_thread(timeline: Timeline) -> None:
    thread_id = uuid4()
    question = "Oi! O cartão virtual funciona em site de fora do Brasil?"
    answer = "Oi, Marina! Funciona em qualquer loja que aceite Mastercard. O valor aparece em reais, já com o IOF."
    timeline.add(24, "10:12", send_message, MARINA, thread_id, question, ChatSubject.CARD)
    timeline.add(24, "10:16", send_reply, thread_id, answer)
    timeline.add(24, "10:20", read_thread, thread_id)
    timeline.add(24, "10:21", send_message, MARINA, thread_id, "Perfeito, obrigada!")
    timeline.add(24, "10:25", resolve_thread, thread_id)


def schedule_answered_thread(timeline: Timeline) -> None:
    thread_id = uuid4()
    question = "Uma cliente me mostrou um comprovante de Pix, mas o valor não caiu. Como sei se é verdadeiro?"
    first_answer = "Oi, Marina! Vale o que está no seu extrato: um Pix de verdade aparece lá em segundos."
    second_answer = "Pix agendado só cai na data marcada, e quem paga pode cancelar antes. Entregue só depois que cair."
    timeline.add(1, "18:40", send_message, MARINA, thread_id, question, ChatSubject.PIX)
    timeline.add(1, "18:44", send_reply, thread_id, first_answer)
    timeline.add(1, "18:50", read_thread, thread_id)
    timeline.add_recent(42, send_message, MARINA, thread_id, "Olhei de novo e está escrito “agendado”.")
    timeline.add_recent(36, send_reply, thread_id, second_answer)


def schedule_waiting_threads(timeline: Timeline) -> None:
    blocked_text = "Minha conta foi bloqueada e preciso pagar o aluguel. O que eu faço?"
    pending_text = "Enviei meus documentos hoje. Quanto tempo leva a análise?"
    timeline.add_recent(74, report_missing_cash, CARLA, uuid4())
    timeline.add_recent(31, send_message, BLOCKED_PERSON, uuid4(), blocked_text, ChatSubject.BLOCKED_ACCOUNT)
    timeline.add_recent(8, send_message, PENDING_PERSON, uuid4(), pending_text, ChatSubject.REGISTRATION)


def send_message(person: Person, thread_id: UUID, text: str, subject: ChatSubject = ChatSubject.OTHER) -> None:
    service.send_message(person.get_user().id, service.UserMessage(thread_id, uuid4(), text, subject))


def report_missing_cash(person: Person, thread_id: UUID) -> None:
    user_id = person.get_user().id
    statement = select(Transaction.id).filter_by(owner_id=user_id, type=TransactionType.WITHDRAWAL)
    transaction_id = db.session.scalar(statement.order_by(Transaction.created_at.desc()))
    text = "Tentei sacar ontem, o caixa travou e não saiu nenhuma nota. O valor foi descontado da minha conta."
    message = service.UserMessage(thread_id, uuid4(), text, ChatSubject.CASH_NOT_DISPENSED, transaction_id)
    service.send_message(user_id, message)


def send_reply(thread_id: UUID, text: str) -> None:
    agent_service.send_reply(get_thread(thread_id), uuid4(), AGENT.name.split()[0], text)


def read_thread(thread_id: UUID) -> None:
    thread = get_thread(thread_id)
    service.mark_thread_read(thread.user_id, thread.id, thread.last_sequence_number)


def resolve_thread(thread_id: UUID) -> None:
    thread = get_thread(thread_id)
    agent_service.resolve_thread(thread, thread.last_sequence_number)
