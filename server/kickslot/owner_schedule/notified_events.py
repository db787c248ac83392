from sqlalchemy.dialects.postgresql import insert

from kickslot.bookings.models import Booking
from kickslot.core.runtime import Transaction
from kickslot.owner_schedule.models import NotifiedBookingEvent


def claim_event(transaction: Transaction, booking: Booking, event_key: str) -> bool:
    """Return True only the first time that it is called for `booking` and `event_key`."""
    statement = (
        insert(NotifiedBookingEvent)
        .values(booking_id=booking.id, event_key=event_key)
        .on_conflict_do_nothing()
        .returning(NotifiedBookingEvent.event_key)
    )
    return transaction.session.scalar(statement) is not None
