from ciranda.errors import CodedError, NotFoundError


class RecipientNotFoundError(NotFoundError):
    code = "recipient_not_found"


class SelfTransferError(CodedError):
    code = "self_transfer"
