from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, ForeignKey, Table, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.bookings.models import Booking
from kickslot.core.database import Base, Entity
from kickslot.venues.models import Complex


class InvitationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


reservation_bookings = Table(
    "reservation_bookings",
    Base.metadata,
    Column("booking_id", ForeignKey("bookings.id"), primary_key=True),
    Column("reservation_id", ForeignKey("reservations.id"), nullable=False, index=True),
)


class Reservation(Entity):
    """One front-desk entry: a customer with their bookings, which may be a weekly series."""

    __tablename__ = "reservations"
    __table_args__ = (UniqueConstraint("complex_id", "idempotency_key"),)

    complex_id: Mapped[UUID] = mapped_column(ForeignKey("complexes.id"))
    idempotency_key: Mapped[str | None]
    customer_name: Mapped[str]
    customer_phone: Mapped[str] = mapped_column(default="")
    is_weekly: Mapped[bool] = mapped_column(default=False)
    # The invitee becomes the booker of the unfinished bookings by accepting.
    invitee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    invitation_status: Mapped[InvitationStatus | None]

    complex: Mapped[Complex] = relationship()
    invitee: Mapped[User | None] = relationship()
    bookings: Mapped[list[Booking]] = relationship(
        secondary=reservation_bookings, order_by=[Booking.start, Booking.id]
    )
