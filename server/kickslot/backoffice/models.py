from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.core.database import Entity


class AuditTarget(StrEnum):
    """What an entry's `target_id` refers to."""

    USER = "user"
    COMPLEX = "complex"
    TEAM = "team"
    REGION = "region"
    BOOKING = "booking"
    TOURNAMENT = "tournament"
    MATCH = "match"
    REPORT = "report"
    MESSAGE = "message"
    CAMPAIGN = "campaign"
    IMAGE = "image"


class AuditEntry(Entity):
    """One admin action. It has no foreign key, name, email or typed text, so no deletion
    elsewhere changes it or leaves an identity in it.
    """

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    # NULL for a server command.
    admin_id: Mapped[UUID | None]
    # Fixed wording, with amounts, scores and chosen options.
    summary: Mapped[str]
    target_kind: Mapped[AuditTarget]
    target_id: Mapped[UUID] = mapped_column(index=True)
    # The team that a tournament action concerns, or the user who received a team.
    related_id: Mapped[UUID | None]

    admin: Mapped[User | None] = relationship(
        primaryjoin="foreign(AuditEntry.admin_id) == User.id", lazy="joined", viewonly=True
    )
