from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.core.database import Entity
from kickslot.payments.models import Payment
from kickslot.teams.models import Team
from kickslot.venues.models import Field


class BookingStatus(StrEnum):
    HELD = "held"
    PENDING_PAYMENT = "pending_payment"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class BookingSource(StrEnum):
    CHECKOUT = "checkout"
    CHALLENGE = "challenge"
    # The owner enters these two, with no fee and no deposit.
    FRONT_DESK = "front_desk"
    FIXTURE = "fixture"


class ReleaseReason(StrEnum):
    HOLD_EXPIRED = "hold_expired"
    CHECKOUT_LEFT = "checkout_left"
    PAYMENT_REJECTED = "payment_rejected"
    # Another booking's payment was approved first.
    SLOT_TAKEN = "slot_taken"
    CANCELLED_BY_PLAYER = "cancelled_by_player"
    CANCELLED_BY_OWNER = "cancelled_by_owner"
    REFUNDED_AT_PROCESSOR = "refunded_at_processor"


UNCONFIRMED_STATUSES = (BookingStatus.HELD, BookingStatus.PENDING_PAYMENT)
SECURED_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.COMPLETED)
# A late approval can still confirm a booking that was released for one of these reasons.
EXPIRY_REASONS = (
    ReleaseReason.HOLD_EXPIRED,
    ReleaseReason.CHECKOUT_LEFT,
    ReleaseReason.PAYMENT_REJECTED,
    ReleaseReason.SLOT_TAKEN,
)


class Booking(Entity):
    """Change a booking or its payments only under its field's lock; see `bookings.locking`."""

    __tablename__ = "bookings"
    __table_args__ = (
        ExcludeConstraint(
            ("field_id", "="),
            (func.tstzrange(column("start_at"), column("end_at")), "&&"),
            where=text("status <> 'cancelled'"),
            name="ex_bookings_overlap",
        ),
        CheckConstraint("end_at > start_at", name="period"),
        CheckConstraint("total = price + fee AND deposit_due BETWEEN 0 AND total", name="amounts"),
        CheckConstraint(
            "(hold_expires_at IS NOT NULL) = (status IN ('held', 'pending_payment'))", name="hold"
        ),
        Index(None, "field_id", "end_at"),
        Index(None, "booker_id", "start_at"),
        Index(None, "hold_expires_at", postgresql_where=text("hold_expires_at IS NOT NULL")),
        Index("ix_bookings_confirmed", "end_at", postgresql_where=text("status = 'confirmed'")),
        Index(
            None,
            "field_id",
            "released_at",
            postgresql_where=text("released_at IS NOT NULL AND confirmed_at IS NOT NULL"),
        ),
    )

    reference: Mapped[str] = mapped_column(unique=True)
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id"))
    booker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The accepting captain of a confirmed challenge, who also lists and cancels the booking.
    co_booker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"))
    # The accepting team of a confirmed challenge.
    co_team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"))
    source: Mapped[BookingSource]
    status: Mapped[BookingStatus]
    start: Mapped[datetime] = mapped_column("start_at")
    end: Mapped[datetime] = mapped_column("end_at")
    currency: Mapped[str]
    # The price before price rules, summed over the slots.
    base_price: Mapped[int]
    price: Mapped[int]
    fee: Mapped[int]
    total: Mapped[int]
    deposit_pct: Mapped[int]
    deposit_due: Mapped[int]
    hold_expires_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    # A booking that the owner moved is fully refundable until it starts.
    moved_at: Mapped[datetime | None]
    released_at: Mapped[datetime | None]
    release_reason: Mapped[ReleaseReason | None]

    field: Mapped[Field] = relationship()
    team: Mapped[Team | None] = relationship(foreign_keys=[team_id])
    co_team: Mapped[Team | None] = relationship(foreign_keys=[co_team_id])
    payments: Mapped[list[Payment]] = relationship(order_by=Payment.created_at)

    @property
    def paid_amount(self) -> int:
        return sum(payment.net_amount for payment in self.payments)

    @property
    def online_paid_amount(self) -> int:
        return sum(payment.net_amount for payment in self.payments if payment.is_online)

    @property
    def venue_paid_amount(self) -> int:
        return sum(payment.net_amount for payment in self.payments if not payment.is_online)

    @property
    def balance(self) -> int:
        return max(0, self.total - self.paid_amount)

    @property
    def time_zone(self) -> str:
        return self.field.complex.time_zone
