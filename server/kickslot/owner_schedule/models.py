from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Base


class NotifiedBookingEvent(Base):
    """Makes a redelivered outbox message notify only once."""

    __tablename__ = "notified_booking_events"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    event_key: Mapped[str] = mapped_column(primary_key=True)
