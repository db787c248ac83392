"""One day of a complex, with its fields side by side."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from kickslot.availability.grid import GRID_SPAN
from kickslot.availability.occupied_slots import OCCUPIED_PERIODS_COLUMN, OccupancyMap
from kickslot.bookings.events import SlotStatus
from kickslot.bookings.models import Booking
from kickslot.bookings.occupancy import build_active_condition
from kickslot.core.runtime import Transaction
from kickslot.front_desk.customers import CUSTOMER_NAME, IS_WEEKLY
from kickslot.owner_schedule.schemas import (
    ScheduleBooking,
    ScheduleCell,
    ScheduleDay,
    ScheduleField,
    ScheduleResponse,
    ScheduleRow,
)
from kickslot.venues.models import Block, Complex, Field
from kickslot.venues.pricing import compute_slot_price
from kickslot.venues.slots import (
    GRID_DAY_COUNT,
    ONE_DAY,
    SLOT_DURATION,
    Slot,
    get_local_date,
    list_day_slots,
    list_period_slots,
)


class Occupant(NamedTuple):
    status: SlotStatus
    booking: ScheduleBooking | None = None
    block_reason: str | None = None


# By field id and the start of the slot.
Occupants = dict[tuple[UUID, datetime], Occupant]


def list_open_slots(complex_: Complex, day: date) -> tuple[Slot, ...]:
    return list_day_slots(complex_.opening_hours, complex_.time_zone, day)


def get_business_date(complex_: Complex, now: datetime) -> date:
    """Return today, or yesterday while its opening period still runs past midnight."""
    today = get_local_date(now, complex_.time_zone)
    previous_slots = list_open_slots(complex_, today - ONE_DAY)
    return today - ONE_DAY if previous_slots and now < previous_slots[-1].end else today


def list_candidate_slots(complex_: Complex, day: date) -> list[Slot]:
    """Include the closed hours, which keep their bookings after opening hours are shortened."""
    slots = {*list_period_slots(complex_.time_zone, day, 0, 24), *list_open_slots(complex_, day)}
    return sorted(slots.difference(list_open_slots(complex_, day - ONE_DAY)))


def load_occupants(
    transaction: Transaction, fields: Sequence[Field], slots: Sequence[Slot]
) -> Occupants:
    field_ids = [field.id for field in fields]
    start, end = slots[0].start, slots[-1].end
    blocks = transaction.session.scalars(
        select(Block).where(Block.field_id.in_(field_ids), Block.end > start, Block.start < end)
    )
    periods: list[tuple[Block | Booking, Occupant]] = [
        (block, Occupant(SlotStatus.BLOCKED, block_reason=block.reason)) for block in blocks
    ]
    booking_rows = transaction.session.execute(
        select(Booking, CUSTOMER_NAME, IS_WEEKLY)
        .options(selectinload(Booking.payments))
        .where(Booking.field_id.in_(field_ids), Booking.end > start, Booking.start < end)
        .where(build_active_condition(transaction.now))
    )
    for booking, customer_name, is_weekly in booking_rows:
        if booking.hold_expires_at:
            periods.append((booking, Occupant(SlotStatus.HELD)))
            continue
        summary = ScheduleBooking(
            id=booking.id,
            source=booking.source,
            customer_name=customer_name,
            is_weekly=is_weekly,
            balance=booking.balance,
        )
        periods.append((booking, Occupant(SlotStatus.BOOKED, summary)))
    return {
        (period.field_id, slot.start): occupant
        for period, occupant in periods
        for slot in slots
        if period.start < slot.end and slot.start < period.end
    }


def build_cell(field: Field, slot: Slot, is_open_hour: bool, occupants: Occupants) -> ScheduleCell:
    occupant = occupants.get((field.id, slot.start), Occupant(SlotStatus.FREE))
    price = compute_slot_price(field.base_price, field.price_rules, slot.weekday, slot.hour)
    return ScheduleCell(
        field_id=field.id,
        status=occupant.status,
        is_open=is_open_hour and field.is_active,
        price=price.price,
        block_reason=occupant.block_reason,
        booking=occupant.booking,
    )


def build_days(transaction: Transaction, complex_: Complex, first_day: date) -> list[ScheduleDay]:
    """Count the free slots that have not ended, over the active fields."""
    range_start = list_period_slots(complex_.time_zone, first_day, 0, 24)[0].start
    parameters = {
        "now": transaction.now,
        "range_start": range_start - SLOT_DURATION,
        "range_end": range_start + GRID_SPAN,
    }
    statement = (
        select(OCCUPIED_PERIODS_COLUMN)
        .select_from(Field)
        .where(Field.complex_id == complex_.id, Field.is_active)
    )
    occupancy_maps = [
        OccupancyMap(periods) for periods in transaction.session.scalars(statement, parameters)
    ]
    days = []
    for offset in range(GRID_DAY_COUNT):
        day = first_day + offset * ONE_DAY
        slots = list_open_slots(complex_, day)
        free_slot_count = sum(
            slot.end > transaction.now and occupancy.is_free(slot)
            for occupancy in occupancy_maps
            for slot in slots
        )
        days.append(ScheduleDay(date=day, free_slot_count=free_slot_count if slots else None))
    return days


def build_schedule(
    transaction: Transaction, complex_: Complex, day: date | None
) -> ScheduleResponse:
    """A deactivated field and a closed hour are listed only if they have a booking."""
    today = get_business_date(complex_, transaction.now)
    day = day or today
    all_fields = transaction.session.scalars(
        select(Field).where(Field.complex_id == complex_.id).order_by(Field.created_at, Field.name)
    ).all()
    slots = list_candidate_slots(complex_, day)
    open_slots = set(list_open_slots(complex_, day))
    occupants = load_occupants(transaction, all_fields, slots)
    booked_keys = [key for key, item in occupants.items() if item.status != SlotStatus.BLOCKED]
    booked_field_ids = {field_id for field_id, _ in booked_keys}
    booked_starts = {start for _, start in booked_keys}
    fields = [field for field in all_fields if field.is_active or field.id in booked_field_ids]
    # The days come in fixed pages counted from today, so choosing a listed day does not shift them.
    first_day = day - (day - today).days % GRID_DAY_COUNT * ONE_DAY
    return ScheduleResponse(
        date=day,
        today=today,
        currency=complex_.currency,
        days=build_days(transaction, complex_, first_day),
        fields=[ScheduleField.model_validate(field) for field in fields],
        rows=[
            ScheduleRow(
                start=slot.local_start,
                end=slot.local_end,
                has_ended=slot.end <= transaction.now,
                cells=[build_cell(field, slot, slot in open_slots, occupants) for field in fields],
            )
            for slot in slots
            if slot in open_slots or slot.start in booked_starts
        ],
    )
