from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.context import get_current_time
from ciranda.database import Entity
from ciranda.modules.users.models import User


class DeviceSession(Entity):
    """A signed-in device. Its id is the subject of its access and refresh tokens."""

    __tablename__ = "device_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
