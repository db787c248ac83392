from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, Uuid, and_
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.core.database import Entity
from kickslot.venues.pricing import PriceRule
from kickslot.venues.slots import OpeningPeriod


class Surface(StrEnum):
    ARTIFICIAL = "artificial"
    NATURAL = "natural"


class Amenity(StrEnum):
    FLOODLIGHTS = "floodlights"
    SHOWERS = "showers"
    CHANGING_ROOMS = "changing_rooms"
    PARKING = "parking"
    BAR = "bar"
    EQUIPMENT = "equipment"
    STEP_FREE = "step_free"


class Complex(Entity):
    __tablename__ = "complexes"
    __table_args__ = (
        CheckConstraint("deposit_pct BETWEEN 10 AND 100", name="deposit_pct"),
        Index(None, "lat", "lng"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    region_id: Mapped[UUID] = mapped_column(ForeignKey("regions.id"), index=True)
    name: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    currency: Mapped[str]
    amenities: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # At most one period per weekday. A weekday without one is closed.
    opening_hours: Mapped[list[OpeningPeriod]] = mapped_column(JSONB)
    deposit_pct: Mapped[int]
    payout_account_id: Mapped[str | None]
    payout_verified_at: Mapped[datetime | None]
    payout_rejected_at: Mapped[datetime | None]
    # When the owner last opened the processor's page, and when its verdict is next polled.
    payout_requested_at: Mapped[datetime | None]
    payout_check_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # Optional steps of the set-up checklist that the owner chose to leave out.
    skipped_steps: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    published_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]


class Field(Entity):
    __tablename__ = "fields"
    __table_args__ = (
        CheckConstraint("format IN (5, 7)", name="format"),
        CheckConstraint("base_price > 0", name="base_price"),
    )

    complex_id: Mapped[UUID] = mapped_column(ForeignKey("complexes.id"), index=True)
    name: Mapped[str]
    surface: Mapped[Surface]
    format: Mapped[int]
    base_price: Mapped[int]
    # The first matching rule applies.
    price_rules: Mapped[list[PriceRule]] = mapped_column(JSONB, default=list)
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    is_active: Mapped[bool] = mapped_column(default=True)
    rating_count: Mapped[int] = mapped_column(default=0)
    rating_total: Mapped[int] = mapped_column(default=0)

    complex: Mapped[Complex] = relationship(lazy="joined", innerjoin=True)


class Block(Entity):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("end_at > start_at", name="period"),
        Index(None, "field_id", "end_at"),
    )

    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id"))
    start: Mapped[datetime] = mapped_column("start_at")
    end: Mapped[datetime] = mapped_column("end_at")
    # Visible to the owner only.
    reason: Mapped[str]


# Whether players can find and book a field. The statement must join `Complex`.
IS_FIELD_LISTED = and_(
    Field.is_active,
    Complex.published_at.is_not(None),
    Complex.payout_verified_at.is_not(None),
    Complex.suspended_at.is_(None),
)
