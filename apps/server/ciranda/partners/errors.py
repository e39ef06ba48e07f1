"""How a call to a partner fails."""


class PartnerError(Exception):
    pass


class PartnerUnavailableError(PartnerError):
    """The outcome is unknown: the partner may or may not have acted."""


class PartnerRejectedError(PartnerError):
    """The partner definitely did not act. `reason` is its machine-readable code."""

    def __init__(self, reason: str) -> None:
        super().__init__(f"partner rejected the request with reason={reason}")
        self.reason = reason
