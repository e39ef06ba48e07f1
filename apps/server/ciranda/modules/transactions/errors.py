from ciranda.errors import CodedError


class InvalidPeriodError(CodedError):
    code = "invalid_statement_period"


class ExportTooLargeError(CodedError):
    code = "statement_export_too_large"


class EmailMissingError(CodedError):
    code = "statement_email_missing"
