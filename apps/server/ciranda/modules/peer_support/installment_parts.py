"""Stores what each share receives from each installment."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, insert, select

from ciranda.database import db
from ciranda.modules.peer_support.apportionment import split_installments
from ciranda.modules.peer_support.models import Installment, InstallmentPart, SupportRequest


def assign_installment_parts(request: SupportRequest) -> None:
    """Divide the unpaid installments among the shares, replacing any earlier division."""
    installments, shares = request.unpaid_installments, request.shares
    splits = split_installments(
        [installment.amount_cents for installment in installments],
        [share.amount_cents for share in shares],
        [share.returned_cents for share in shares],
    )
    rows = [
        {"installment_id": installment.id, "share_id": share.id, "amount_cents": part_cents}
        for installment, parts in zip(installments, splits, strict=True)
        for share, part_cents in zip(shares, parts, strict=True)
    ]
    installment_ids = [installment.id for installment in installments]
    db.session.execute(delete(InstallmentPart).where(InstallmentPart.installment_id.in_(installment_ids)))
    db.session.execute(insert(InstallmentPart), rows)


def sum_parts_by_share(installments: Sequence[Installment]) -> dict[UUID, int]:
    statement = (
        select(InstallmentPart.share_id, func.sum(InstallmentPart.amount_cents))
        .where(InstallmentPart.installment_id.in_([installment.id for installment in installments]))
        .group_by(InstallmentPart.share_id)
    )
    return {share_id: int(total_cents) for share_id, total_cents in db.session.execute(statement)}
