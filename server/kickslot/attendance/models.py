from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Base


class MatchInviteLink(Base):
    """Deleting the row revokes the link."""

    __tablename__ = "match_invite_links"

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True
    )
    code: Mapped[str] = mapped_column(unique=True)


class ReminderKind(StrEnum):
    REPLY = "reply"
    KICK_OFF = "kick_off"


class MatchReminder(Base):
    """A reminder that was sent. `start` is in the key, so a moved match gets new reminders."""

    __tablename__ = "match_reminders"

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[ReminderKind] = mapped_column(primary_key=True)
    start: Mapped[datetime] = mapped_column("start_at", primary_key=True)
