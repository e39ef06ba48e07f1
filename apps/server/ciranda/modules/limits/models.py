from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from ciranda.database import Entity
from ciranda.modules.limits.periods import LimitPeriod


class TransferLimit(Entity):
    """A limit that the user chose. Without a row, the default from the settings applies."""

    __tablename__ = "transfer_limits"
    __table_args__ = (
        UniqueConstraint("user_id", "period"),
        Index(None, "pending_effective_at", postgresql_where=text("pending_effective_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    period: Mapped[LimitPeriod]
    limit_cents: Mapped[int]
    # An increase that is waiting for its delay.
    pending_limit_cents: Mapped[int | None]
    pending_effective_at: Mapped[datetime | None]

    def find_due_increase_cents(self, instant: datetime) -> int | None:
        is_due = self.pending_effective_at is not None and self.pending_effective_at <= instant
        return self.pending_limit_cents if is_due else None
