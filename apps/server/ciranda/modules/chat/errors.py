from ciranda.errors import CodedError, ConflictError, RateLimitError


class TooManyOpenThreadsError(ConflictError):
    code = "chat_too_many_open_threads"


class MessageRateLimitError(RateLimitError):
    code = "chat_message_rate_limited"


class InvalidAttachmentError(CodedError):
    code = "chat_invalid_attachment"


class ThreadAlreadyResolvedError(ConflictError):
    code = "chat_thread_already_resolved"


class ThreadHasNewMessagesError(ConflictError):
    code = "chat_thread_has_new_messages"
