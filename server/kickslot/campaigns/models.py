from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Base, Entity


class CampaignStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    PAUSED = "paused"
    ENDED = "ended"


class CampaignTargetKind(StrEnum):
    FIELD = "field"
    TOURNAMENT = "tournament"


class BannerEventKind(StrEnum):
    IMPRESSION = "impression"
    TAP = "tap"


class Campaign(Entity):
    __tablename__ = "campaigns"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="period"),
        Index(None, "owner_id", "created_at"),
        Index(None, "end_date", postgresql_where=text("status = 'active'")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    image_id: Mapped[UUID] = mapped_column(ForeignKey("images.id"))
    headline: Mapped[str]
    target_kind: Mapped[CampaignTargetKind]
    # No foreign key: the table depends on `target_kind`.
    target_id: Mapped[UUID]
    region_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # Both dates are inclusive, and local to each region.
    start_date: Mapped[date]
    end_date: Mapped[date]
    status: Mapped[CampaignStatus]
    # Set by a moderator. The owner cannot clear it.
    hidden_at: Mapped[datetime | None]


class CampaignDailyCount(Base):
    __tablename__ = "campaign_daily_counts"

    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date] = mapped_column(primary_key=True)
    kind: Mapped[BannerEventKind] = mapped_column(primary_key=True)
    event_count: Mapped[int]


class BannerEvent(Base):
    """Its primary key limits a user to one event of each kind a day. Old rows are deleted."""

    __tablename__ = "banner_events"

    day: Mapped[date] = mapped_column(primary_key=True)
    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    kind: Mapped[BannerEventKind] = mapped_column(primary_key=True)
