"""Finds unoccupied slots for demo steps."""

from datetime import timedelta

from kickslot.bookings.occupancy import is_blocked, list_overlapping_bookings
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Field
from kickslot.venues.slots import Slot, get_local_date, list_day_slots


def list_slots(transaction: Transaction, field: Field, day_offset: int) -> tuple[Slot, ...]:
    """Return the slots of the day that is `day_offset` days from today."""
    time_zone = field.complex.time_zone
    day = get_local_date(transaction.now, time_zone) + timedelta(days=day_offset)
    return list_day_slots(field.complex.opening_hours, time_zone, day)


def find_free_slot(transaction: Transaction, field: Field, day_offset: int, hour: int) -> Slot:
    """Return the day's free slot that is nearest to `hour`."""
    slots = sorted(
        list_slots(transaction, field, day_offset), key=lambda slot: abs(slot.hour - hour)
    )
    return next(
        slot
        for slot in slots
        if not list_overlapping_bookings(transaction, field.id, slot.start, slot.end)
        and not is_blocked(transaction, field.id, slot.start, slot.end)
    )
