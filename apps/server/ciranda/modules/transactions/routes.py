from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.language import get_request_language
from ciranda.modules.payments.service import create_resource_once
from ciranda.modules.transactions import export, mailing, receipts, service, summary
from ciranda.modules.transactions.schemas import (
    ReceiptResponse,
    StatementExportResponse,
    StatementQuery,
    StatementSummaryResponse,
    TransactionListQuery,
    TransactionPage,
)
from ciranda.modules.users.models import User

blueprint = Blueprint("transactions", __name__)


@blueprint.get("/transactions")
@endpoint()
def list_transactions(query: TransactionListQuery) -> TransactionPage:
    """List the user's statement, newest first."""
    page = service.list_transactions(get_current_user().id, query.statement_filter, query.page_request)
    return TransactionPage.model_validate(page)


@blueprint.get("/transactions/summary")
@endpoint()
def summarize_statement(query: StatementQuery) -> StatementSummaryResponse:
    """Total the money in and out by day or month. The period is the last 30 days by default."""
    result = summary.summarize_statement(get_current_user().id, query.statement_filter)
    return StatementSummaryResponse.model_validate(result)


@blueprint.get("/transactions/export")
@endpoint()
def export_statement(query: StatementQuery) -> StatementExportResponse:
    """Export a period as CSV. The period is the last 30 days by default."""
    result = export.export_statement(get_current_user().id, query.statement_filter, get_request_language())
    return StatementExportResponse.model_validate(result)


@blueprint.post("/transactions/export/email")
@endpoint(is_idempotent=True)
def email_statement(json: StatementQuery) -> None:
    """Send the export to the user's verified email address."""

    def queue_statement(user: User) -> UUID:
        mailing.email_statement(user, json.statement_filter)
        return user.id

    create_resource_once(get_idempotent_request(), queue_statement)


@blueprint.get("/transactions/<uuid:transaction_id>/receipt")
@endpoint()
def get_receipt(transaction_id: UUID) -> ReceiptResponse:
    """Return a transaction with its parties and its verification code."""
    return ReceiptResponse.model_validate(receipts.get_receipt(get_current_user().id, transaction_id))
