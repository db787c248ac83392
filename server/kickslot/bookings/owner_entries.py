"""Bookings that the owner enters: no fee and no deposit. The caller holds the field's lock."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from kickslot.bookings.holds import generate_reference
from kickslot.bookings.models import SECURED_STATUSES, Booking, BookingSource
from kickslot.bookings.occupancy import is_blocked, list_overlapping_bookings
from kickslot.bookings.transitions import confirm_booking
from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Field
from kickslot.venues.pricing import compute_total_price
from kickslot.venues.slots import SLOT_DURATION, Slot, find_slots


class SlotConflict(StrEnum):
    FIELD_INACTIVE = "field_inactive"
    CLOSED = "slot_closed"
    ENDED = "slot_ended"
    BLOCKED = "slot_blocked"
    BOOKED = "slot_booked"
    HELD = "slot_held"


CONFLICT_MESSAGES = {
    SlotConflict.FIELD_INACTIVE: "This field is deactivated. Activate it first.",
    SlotConflict.CLOSED: "The field isn't open then. Pick another time.",
    SlotConflict.ENDED: "That slot has ended. Pick a later one.",
    SlotConflict.BLOCKED: "That slot is blocked. Unblock it, or pick another time.",
    SlotConflict.BOOKED: "That slot is already booked. Pick another time.",
    SlotConflict.HELD: "A player is holding that slot. Pick another time.",
}


def find_field_slots(field: Field, start: datetime, end: datetime) -> list[Slot]:
    return find_slots(field.complex.opening_hours, field.complex.time_zone, start, end)


def find_conflict(
    transaction: Transaction,
    field: Field,
    start: datetime,
    end: datetime,
    ignored_booking_id: UUID | None = None,
) -> SlotConflict | None:
    """Return why the owner cannot book the period. The field does not have to be listed."""
    if not field.is_active:
        return SlotConflict.FIELD_INACTIVE
    if not find_field_slots(field, start, end):
        return SlotConflict.CLOSED
    if start + SLOT_DURATION <= transaction.now:
        return SlotConflict.ENDED
    if is_blocked(transaction, field.id, start, end):
        return SlotConflict.BLOCKED
    statuses = {
        booking.status
        for booking in list_overlapping_bookings(transaction, field.id, start, end)
        if booking.id != ignored_booking_id
    }
    if statuses.intersection(SECURED_STATUSES):
        return SlotConflict.BOOKED
    return SlotConflict.HELD if statuses else None


def require_no_conflict(conflict: SlotConflict | None) -> None:
    if conflict:
        raise ConflictError(conflict.value, CONFLICT_MESSAGES[conflict])


def create_owner_booking(
    transaction: Transaction,
    field: Field,
    start: datetime,
    end: datetime,
    source: BookingSource,
    agreed_price: int | None = None,
) -> Booking:
    """Confirm a booking with no booker, at `agreed_price` or else the field's current price."""
    require_no_conflict(find_conflict(transaction, field, start, end))
    if agreed_price is None:
        slots = find_field_slots(field, start, end)
        base_price = field.base_price * len(slots)
        price = compute_total_price(field.base_price, field.price_rules, slots).price
    else:
        base_price = price = agreed_price
    booking = Booking(
        id=uuid4(),
        created_at=transaction.now,
        reference=generate_reference(),
        field=field,
        source=source,
        start=start,
        end=end,
        currency=field.complex.currency,
        base_price=base_price,
        price=price,
        fee=0,
        total=price,
        deposit_pct=0,
        deposit_due=0,
        payments=[],
    )
    transaction.session.add(booking)
    confirm_booking(transaction, booking)
    return booking
