"""Finds unoccupied slots for demo steps."""

from collections.abc import Callable, Iterator
from datetime import timedelta
from random import Random

from sqlalchemy import select, union_all

from kickslot.bookings.models import Booking
from kickslot.bookings.occupancy import is_blocked, list_overlapping_bookings
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Block, Field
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


def sample_free_slots(
    transaction: Transaction,
    field: Field,
    day_offsets: range,
    compute_probability: Callable[[int, Slot], float],
    random: Random,
) -> Iterator[Slot]:
    """Yield each unoccupied slot with the probability for its day offset."""
    occupied_periods = transaction.session.execute(
        union_all(
            select(Booking.start, Booking.end).where(Booking.field_id == field.id),
            select(Block.start, Block.end).where(Block.field_id == field.id),
        )
    ).all()
    for day_offset in day_offsets:
        for slot in list_slots(transaction, field, day_offset):
            is_sampled = random.random() < compute_probability(day_offset, slot)
            if is_sampled and not any(
                start < slot.end and slot.start < end for start, end in occupied_periods
            ):
                yield slot
