from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.schemas import PageQuery
from ciranda.modules.chat import service
from ciranda.modules.chat.schemas import (
    ChatMessagePage,
    ChatThreadPage,
    ChatThreadResponse,
    ChatUnreadResponse,
    MarkChatThreadReadRequest,
    SendChatMessageRequest,
    SendChatMessageResponse,
)

blueprint = Blueprint("chat", __name__, url_prefix="/chat")


@blueprint.post("")
@endpoint()
def send_chat_message(json: SendChatMessageRequest) -> SendChatMessageResponse:
    user_message = service.UserMessage(
        json.thread_id, json.client_message_id, json.text, json.subject, json.transaction_id
    )
    message = service.send_message(get_current_user().id, user_message)
    return SendChatMessageResponse.model_validate({"message": message, "thread": message.thread})


@blueprint.get("/unread")
@endpoint()
def count_unread_chat_messages() -> ChatUnreadResponse:
    return ChatUnreadResponse(unread_count=service.count_unread_messages(get_current_user().id))


@blueprint.get("/threads")
@endpoint()
def list_chat_threads(query: PageQuery) -> ChatThreadPage:
    """Most recent message first."""
    return ChatThreadPage.model_validate(service.list_threads(get_current_user().id, query.page_request))


@blueprint.get("/threads/<uuid:thread_id>")
@endpoint()
def get_chat_thread(thread_id: UUID) -> ChatThreadResponse:
    return ChatThreadResponse.model_validate(service.get_owned_thread(get_current_user().id, thread_id))


@blueprint.get("/threads/<uuid:thread_id>/messages")
@endpoint()
def list_chat_messages(thread_id: UUID, query: PageQuery) -> ChatMessagePage:
    """Newest first."""
    return ChatMessagePage.model_validate(service.list_messages(get_current_user().id, thread_id, query.page_request))


@blueprint.post("/threads/<uuid:thread_id>/read")
@endpoint()
def mark_chat_thread_read(thread_id: UUID, json: MarkChatThreadReadRequest) -> None:
    service.mark_thread_read(get_current_user().id, thread_id, json.sequence_number)
