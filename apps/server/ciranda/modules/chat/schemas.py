from datetime import datetime
from uuid import UUID

from pydantic import Field

from ciranda.api.schemas import PageResponse, RequestModel, ResponseModel
from ciranda.modules.chat.models import MAXIMUM_MESSAGE_LENGTH, ChatSender, ChatSubject, ChatThreadStatus


class SendChatMessageRequest(RequestModel):
    thread_id: UUID = Field(description="An existing thread, or a new id chosen by the client.")
    client_message_id: UUID = Field(description="Sending the same id again returns the stored message.")
    text: str = Field(min_length=1, max_length=MAXIMUM_MESSAGE_LENGTH)
    subject: ChatSubject = Field(default=ChatSubject.OTHER, description="Ignored when the thread exists.")
    transaction_id: UUID | None = Field(default=None, description="Ignored when the thread exists.")


class MarkChatThreadReadRequest(RequestModel):
    sequence_number: int = Field(strict=True, ge=1, lt=2**31)


class ChatMessageResponse(ResponseModel):
    id: UUID
    thread_id: UUID
    client_message_id: UUID
    sequence_number: int
    sender: ChatSender
    agent_name: str | None
    text: str
    created_at: datetime


class ChatMessagePage(PageResponse[ChatMessageResponse]):
    pass


class ChatThreadResponse(ResponseModel):
    id: UUID
    subject: ChatSubject
    status: ChatThreadStatus
    transaction_id: UUID | None
    unread_count: int
    last_sequence_number: int
    last_message_at: datetime
    last_message_sender: ChatSender
    last_message_text: str


class ChatThreadPage(PageResponse[ChatThreadResponse]):
    pass


class SendChatMessageResponse(ResponseModel):
    message: ChatMessageResponse
    thread: ChatThreadResponse


class ChatUnreadResponse(ResponseModel):
    unread_count: int
