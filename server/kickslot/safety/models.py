from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Entity


class UserBlock(Entity):
    __tablename__ = "user_blocks"
    __table_args__ = (
        UniqueConstraint("blocker_id", "blocked_id"),
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
    )

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class ReportTargetKind(StrEnum):
    MESSAGE = "message"
    PLAYER = "player"
    TEAM = "team"
    BANNER = "banner"


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    HATE = "hate"
    INAPPROPRIATE = "inappropriate"
    SPAM = "spam"
    IMPERSONATION = "impersonation"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class Report(Entity):
    """A user's complaint, for the admins. It refers to its target and copies none of its text."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(status = 'open') = (decided_at IS NULL)", name="decision"),
        Index(None, "status", "created_at"),
        Index(
            "ix_reports_open_target",
            "target_id",
            "target_kind",
            "reporter_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_kind: Mapped[ReportTargetKind]
    # No foreign key: the id of a chat message, user, team or campaign, by `target_kind`.
    target_id: Mapped[UUID]
    # The message's sender, the player, the team's captain or the campaign's owner.
    reported_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    decided_at: Mapped[datetime | None]
