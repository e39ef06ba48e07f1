import re
from html import unescape
from uuid import uuid4

import pytest

from ciranda.console.models import AuditAction, OperatorRole
from ciranda.modules.chat.models import ChatThreadStatus
from tests.support.chat import add_agent_reply, add_user_message, create_thread, resolve_thread
from tests.support.client import build_headers
from tests.support.console import get_page_text, list_audit_entries, sign_in_operator
from tests.support.database import capture_statements
from tests.support.users import create_approved_user, create_pending_user, list_transactions


@pytest.fixture
def agent():
    return sign_in_operator(OperatorRole.AGENT, name="Caio Nunes")


def test_queue_lists_longest_wait_first(agent, clock):
    first_thread = create_thread(create_approved_user(name="Rosa Oliveira"))
    clock.advance(minutes=10)
    create_thread(create_approved_user(name="Diego Ramos"))
    clock.advance(minutes=5)
    add_user_message(first_thread)

    text = get_page_text(agent.get("/console/chat"))

    assert re.search("Rosa Oliveira.*há 15 min.*Diego Ramos.*há 5 min", text)


@pytest.mark.parametrize("queue", ["waiting", "answered", "resolved"])
def test_queue_lists_only_its_threads(agent, queue):
    user = create_approved_user()
    create_thread(user, "text-waiting")
    add_agent_reply(create_thread(user), "text-answered")
    resolve_thread(create_thread(user, "text-resolved"))

    text = get_page_text(agent.get(f"/console/chat?queue={queue}"))

    assert re.findall(r"text-(\w+)", text) == [queue]


def test_queue_is_paginated(agent):
    for index in range(26):
        create_thread(create_approved_user(), f"text-{index}")

    next_url = unescape(re.search(r'rel="next" href="(.+?)"', agent.get("/console/chat").text)[1])

    assert len(re.findall(r"text-\d+", get_page_text(agent.get(next_url)))) == 1


def test_queue_statement_count_does_not_grow_with_threads(agent):
    create_thread(create_approved_user())
    with capture_statements() as statements_for_one:
        agent.get("/console/chat")
    for _ in range(3):
        create_thread(create_approved_user())

    with capture_statements() as statements_for_four:
        agent.get("/console/chat")

    assert len(statements_for_four) == len(statements_for_one)


def test_waiting_count_excludes_answered_threads(agent):
    create_thread(create_approved_user())
    add_agent_reply(create_thread(create_approved_user()))

    assert agent.get("/console/waiting-counts").json == {"console_chat.list_threads": 1}


def test_thread_shows_user_status_and_attached_transaction(agent):
    user = create_approved_user(balance_cents=4_800)
    thread = create_thread(user, transaction_id=list_transactions(user)[0].id)

    text = get_page_text(agent.get(f"/console/chat/{thread.id}"))

    assert "Situação Aprovado" in text
    assert "Pix recebido R$ 48,00" in text


def test_thread_masks_cpf(agent):
    thread = create_thread(create_pending_user(cpf="11144477735"))

    assert "CPF ***.444.777-**" in get_page_text(agent.get(f"/console/chat/{thread.id}"))


def test_user_text_is_escaped(agent):
    thread = create_thread(create_approved_user(), "<b>urgente</b>")

    assert "&lt;b&gt;urgente&lt;/b&gt;" in agent.get(f"/console/chat/{thread.id}").text


def test_reply_reaches_user_with_agent_first_name(agent, client, live_events):
    thread = create_thread(create_approved_user())

    agent.post(f"/console/chat/{thread.id}", client_message_id=uuid4(), text="Já estou vendo.")

    reply = client.get(f"/chat/threads/{thread.id}/messages", headers=build_headers(thread.user)).json["items"][0]
    assert (reply["sender"], reply["agentName"], reply["text"]) == ("agent", "Caio", "Já estou vendo.")
    assert "chat" in live_events.get_topics(thread.user)


def test_resubmitted_reply_is_stored_once(agent):
    thread = create_thread(create_approved_user())
    fields = {"client_message_id": uuid4(), "text": "Já estou vendo."}

    agent.post(f"/console/chat/{thread.id}", **fields)
    agent.post(f"/console/chat/{thread.id}", **fields)

    assert thread.last_sequence_number == 2


def test_blank_reply_is_refused(agent):
    thread = create_thread(create_approved_user())

    response = agent.post(f"/console/chat/{thread.id}", client_message_id=uuid4(), text="  ")

    assert "Escreva a resposta." in get_page_text(response)


def test_resolve_closes_thread(agent):
    thread = create_thread(create_approved_user())

    agent.post(f"/console/chat/{thread.id}/resolve", seen_sequence_number=1)

    assert thread.status is ChatThreadStatus.RESOLVED


def test_resolve_is_audited(agent):
    thread = create_thread(create_approved_user())

    agent.post(f"/console/chat/{thread.id}/resolve", seen_sequence_number=1)

    assert [entry.subject_id for entry in list_audit_entries(AuditAction.CHAT_THREAD_RESOLVED)] == [thread.id]


def test_second_resolution_shows_a_conflict_message(agent):
    thread = create_thread(create_approved_user())
    resolve_thread(thread)

    response = agent.post(f"/console/chat/{thread.id}/resolve", seen_sequence_number=1)

    assert "Outra pessoa da equipe já resolveu" in get_page_text(response)


def test_resolve_is_refused_after_unseen_message(agent):
    thread = create_thread(create_approved_user())
    add_user_message(thread)

    response = agent.post(f"/console/chat/{thread.id}/resolve", seen_sequence_number=1)

    assert "Chegou uma mensagem nova" in get_page_text(response)
    assert thread.status is ChatThreadStatus.OPEN
