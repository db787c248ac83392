from datetime import datetime
from enum import StrEnum
from uuid import UUID

from kickslot.bookings.models import SECURED_STATUSES, UNCONFIRMED_STATUSES, Booking
from kickslot.core.clock import convert_to_local
from kickslot.core.runtime import Transaction
from kickslot.realtime.service import publish_change, publish_event
from kickslot.venues.models import Field

# Outbox topics for the layers above. The payload is `booking_id`. A handler reads the booking's
# current state, which can have changed again since.
BOOKING_CONFIRMED_TOPIC = "booking_confirmed"
BOOKING_MOVED_TOPIC = "booking_moved"
BOOKING_RELEASED_TOPIC = "booking_released"


class SlotStatus(StrEnum):
    FREE = "free"
    HELD = "held"
    BOOKED = "booked"
    BLOCKED = "blocked"


def get_field_channel(field_id: UUID) -> str:
    return f"field:{field_id}"


def publish_slot_update(
    transaction: Transaction, field: Field, start: datetime, end: datetime, status: SlotStatus
) -> None:
    time_zone = field.complex.time_zone
    data = {
        "fieldId": field.id,
        "start": convert_to_local(start, time_zone).isoformat(),
        "end": convert_to_local(end, time_zone).isoformat(),
        "status": status,
    }
    publish_event(transaction, [get_field_channel(field.id)], "slot.updated", data)


def publish_booking_change(transaction: Transaction, booking: Booking) -> None:
    """Tell the booker, the payers and the owner to refetch their bookings."""
    user_ids = [booking.booker_id, booking.field.complex.owner_id]
    publish_change(
        transaction, user_ids + [payment.payer_id for payment in booking.payments], "bookings"
    )


def publish_status_change(transaction: Transaction, booking: Booking) -> None:
    if booking.status in SECURED_STATUSES:
        slot_status = SlotStatus.BOOKED
    elif booking.status in UNCONFIRMED_STATUSES:
        slot_status = SlotStatus.HELD
    else:
        slot_status = SlotStatus.FREE
    publish_slot_update(transaction, booking.field, booking.start, booking.end, slot_status)
    publish_booking_change(transaction, booking)
