"""Builds the responses that combine a request with its requester's record and the viewer's part in it."""

from collections.abc import Sequence
from uuid import UUID

from ciranda.context import get_settings
from ciranda.modules.peer_support.marketplace import filter_contact_ids
from ciranda.modules.peer_support.models import SupportRequest, SupportShare
from ciranda.modules.peer_support.rates import load_repayment_records
from ciranda.modules.peer_support.repayment import calculate_payoff_cents
from ciranda.modules.peer_support.requests import is_accepting_shares
from ciranda.modules.peer_support.returns import cap_target_rate, project_schedule
from ciranda.modules.peer_support.savings import get_savings_rate
from ciranda.modules.peer_support.schedule import calculate_annual_rate
from ciranda.modules.peer_support.schemas import (
    SupportInstallmentResponse,
    SupportRepaymentResponse,
    SupportRequestDetailResponse,
    SupportRequesterResponse,
    SupportRequestResponse,
    SupportShareResponse,
)
from ciranda.modules.peer_support.share_rules import calculate_maximum_share_cents, sum_own_shares


def build_request_responses(viewer_id: UUID, requests: Sequence[SupportRequest]) -> list[SupportRequestResponse]:
    requester_ids = {request.requester_id for request in requests}
    records = load_repayment_records(requester_ids)
    contact_ids = filter_contact_ids(viewer_id, requester_ids)
    savings_rate = get_savings_rate()
    return [
        SupportRequestResponse(
            id=request.id,
            requester=SupportRequesterResponse(
                first_name=request.requester.first_name,
                state=request.requester.address["state"],
                repaid_count=records[request.requester_id].repaid_count,
                late_count=records[request.requester_id].late_count,
                is_contact=request.requester_id in contact_ids,
            ),
            purpose=request.purpose,
            amount_cents=request.amount_cents,
            funded_cents=request.funded_cents,
            installment_count=request.installment_count,
            monthly_rate=request.monthly_rate,
            target_monthly_rate=cap_target_rate(request.monthly_rate, savings_rate),
            status=request.status,
            created_at=request.created_at,
            expires_at=request.expires_at,
        )
        for request in requests
    ]


def build_request_detail(viewer_id: UUID, request: SupportRequest) -> SupportRequestDetailResponse:
    is_requester = request.requester_id == viewer_id
    can_fund = not is_requester and is_accepting_shares(request)
    return SupportRequestDetailResponse(
        request=build_request_responses(viewer_id, [request])[0],
        link=f"{get_settings().public_url}/s/{request.id}",
        supporter_count=len(request.supporter_ids),
        own_share_cents=sum_own_shares(request, viewer_id),
        maximum_share_cents=calculate_maximum_share_cents(request, viewer_id) if can_fund else 0,
        repayment=build_repayment_response(request) if is_requester else None,
    )


def build_repayment_response(request: SupportRequest) -> SupportRepaymentResponse:
    return SupportRepaymentResponse(
        schedule=[SupportInstallmentResponse.model_validate(installment) for installment in project_schedule(request)],
        annual_rate=calculate_annual_rate(request.monthly_rate),
        payoff_cents=calculate_payoff_cents(request),
        allows_salary_debit=request.allows_salary_debit,
    )


def build_share_responses(viewer_id: UUID, shares: Sequence[SupportShare]) -> list[SupportShareResponse]:
    request_responses = build_request_responses(viewer_id, [share.request for share in shares])
    return [
        SupportShareResponse(
            id=share.id,
            request=request_response,
            amount_cents=share.amount_cents,
            returned_cents=share.returned_cents,
            created_at=share.created_at,
        )
        for share, request_response in zip(shares, request_responses, strict=True)
    ]
