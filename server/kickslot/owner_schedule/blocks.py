"""Blocking and unblocking slots."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import select

from kickslot.bookings.events import SlotStatus, publish_slot_update
from kickslot.bookings.locking import lock_fields
from kickslot.bookings.models import SECURED_STATUSES
from kickslot.bookings.occupancy import build_overlap_condition, list_overlapping_bookings
from kickslot.bookings.owner_changes import cancel_as_owner
from kickslot.bookings.owner_entries import find_field_slots
from kickslot.core.clock import format_local_time
from kickslot.core.errors import ConflictError, InvalidRequestError
from kickslot.core.runtime import Transaction
from kickslot.front_desk.access import get_complex_fields
from kickslot.front_desk.schemas import ReservationSlot
from kickslot.realtime.service import publish_change
from kickslot.venues.models import Block, Complex, Field
from kickslot.venues.slots import SLOT_DURATION


class FieldPeriod(NamedTuple):
    field: Field
    start: datetime
    end: datetime


def add_block(transaction: Transaction, period: FieldPeriod, reason: str) -> None:
    field, start, end = period
    transaction.session.add(
        Block(created_at=transaction.now, field_id=field.id, start=start, end=end, reason=reason)
    )


def subtract_from_blocks(transaction: Transaction, period: FieldPeriod) -> bool:
    """Keep the parts of the blocks outside `period`. Return whether any overlapped it."""
    field, start, end = period
    statement = select(Block).where(build_overlap_condition(Block, field.id, start, end))
    blocks = transaction.session.scalars(statement).all()
    for block in blocks:
        if block.start < start:
            add_block(transaction, FieldPeriod(field, block.start, start), block.reason)
        if end < block.end:
            add_block(transaction, FieldPeriod(field, end, block.end), block.reason)
        transaction.session.delete(block)
    return bool(blocks)


def close_period(transaction: Transaction, period: FieldPeriod, reason: str) -> None:
    """Cancel whatever is booked or held in `period`, and block it. The caller holds the lock."""
    field, start, end = period
    for booking in list_overlapping_bookings(transaction, field.id, start, end):
        cancel_as_owner(transaction, booking)
    subtract_from_blocks(transaction, period)
    add_block(transaction, period, reason)
    publish_slot_update(transaction, field, start, end, SlotStatus.BLOCKED)


def lock_selected_slots(
    transaction: Transaction, complex_: Complex, slots: Sequence[ReservationSlot]
) -> list[FieldPeriod]:
    """Return the selection with consecutive slots merged."""
    fields = get_complex_fields(transaction, complex_.id, {slot.field_id for slot in slots})
    lock_fields(transaction, fields)
    periods: list[FieldPeriod] = []
    for field_id, start in sorted({(slot.field_id, slot.start) for slot in slots}):
        field, end = fields[field_id], start + SLOT_DURATION
        if not find_field_slots(field, start, end):
            raise InvalidRequestError("invalid_slot", "The field isn't open then.")
        if end <= transaction.now:
            raise InvalidRequestError("slot_ended", "A slot that has ended can't be changed.")
        if periods and (periods[-1].field, periods[-1].end) == (field, start):
            start = periods.pop().start
        periods.append(FieldPeriod(field, start, end))
    return periods


def require_no_confirmed_booking(transaction: Transaction, period: FieldPeriod) -> None:
    field, start, end = period
    for booking in list_overlapping_bookings(transaction, field.id, start, end):
        if booking.status in SECURED_STATUSES:
            start_text = format_local_time(booking.start, booking.time_zone)
            raise ConflictError(
                "slot_booked",
                f"{field.name} is booked on {start_text}. Cancel or move that booking first.",
            )


def block_slots(
    transaction: Transaction, complex_: Complex, slots: Sequence[ReservationSlot], reason: str
) -> None:
    """Blocks all of `slots` or none. A slot that is already blocked takes the new `reason`."""
    for period in lock_selected_slots(transaction, complex_, slots):
        require_no_confirmed_booking(transaction, period)
        close_period(transaction, period, reason)
    publish_change(transaction, [complex_.owner_id], "bookings")


def unblock_slots(
    transaction: Transaction, complex_: Complex, slots: Sequence[ReservationSlot]
) -> None:
    """Slots that are not blocked are left as they are."""
    for field, start, end in lock_selected_slots(transaction, complex_, slots):
        for slot in find_field_slots(field, start, end):
            if subtract_from_blocks(transaction, FieldPeriod(field, slot.start, slot.end)):
                publish_slot_update(transaction, field, slot.start, slot.end, SlotStatus.FREE)
    publish_change(transaction, [complex_.owner_id], "bookings")
