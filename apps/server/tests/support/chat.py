"""Factories of chat threads and messages. Each one commits."""

from uuid import uuid4

from ciranda.database import db
from ciranda.modules.chat import agent_service, service


def create_thread(user, text="Preciso de ajuda", **fields):
    message = service.send_message(user.id, service.UserMessage(uuid4(), uuid4(), text, **fields))
    db.session.commit()
    return message.thread


def add_user_message(thread, text="Mais um detalhe"):
    service.send_message(thread.user_id, service.UserMessage(thread.id, uuid4(), text))
    db.session.commit()


def add_agent_reply(thread, text="Como posso ajudar?"):
    agent_service.send_reply(thread, uuid4(), "Caio", text)
    db.session.commit()


def resolve_thread(thread):
    agent_service.resolve_thread(thread, thread.last_sequence_number)
    db.session.commit()
