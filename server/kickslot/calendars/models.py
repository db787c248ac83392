from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Base, Entity


class CalendarSubscription(Entity):
    """A user's private feed. Its URL holds the signed `id`, so deleting the row revokes it."""

    __tablename__ = "calendar_subscriptions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)


class CalendarRevision(Base):
    """The version of a match's event that was last served to any calendar."""

    __tablename__ = "calendar_revisions"

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int]
    content_hash: Mapped[str]
    revised_at: Mapped[datetime]
    # A postponed fixture has no time of its own, so its cancelled event keeps these.
    start: Mapped[datetime] = mapped_column("start_at")
    end: Mapped[datetime] = mapped_column("end_at")
