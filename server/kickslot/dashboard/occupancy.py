"""The share of a month's slots that were booked, in total and by weekday and hour."""

from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from kickslot.bookings.models import SECURED_STATUSES, Booking
from kickslot.core.runtime import Transaction
from kickslot.dashboard.months import add_months
from kickslot.dashboard.schemas import OccupancyResponse, OccupancyRow
from kickslot.venues.models import Block, Complex, Field
from kickslot.venues.slots import ONE_DAY, Slot, get_local_date, list_day_slots

WEEKDAYS = range(1, 8)
# A weekday, and the hours since its midnight: Friday night's 01:00 is (5, 25).
Cell = tuple[int, int]


def compute_percentage(booked_slot_count: int, slot_count: int) -> int | None:
    return round(100 * booked_slot_count / slot_count) if slot_count else None


def list_month_slots(complex_: Complex, month: date, now: datetime) -> list[tuple[Cell, Slot]]:
    """The current month ends with today, since later days are still filling."""
    end_day = min(add_months(month, 1), get_local_date(now, complex_.time_zone) + ONE_DAY)
    days = [month + index * ONE_DAY for index in range((end_day - month).days)]
    return [
        ((day.isoweekday(), slot.hour + (0 if slot.weekday == day.isoweekday() else 24)), slot)
        for day in days
        for slot in list_day_slots(complex_.opening_hours, complex_.time_zone, day)
    ]


def find_covered_slots(
    transaction: Transaction,
    model: type[Booking] | type[Block],
    fields: Sequence[Field],
    slots: Sequence[Slot],
    *conditions: ColumnElement[bool],
) -> set[tuple[UUID, datetime]]:
    """Return the field id and start of each of the ordered `slots` that a `model` row overlaps."""
    if not slots:
        return set()
    periods = transaction.session.execute(
        select(model.field_id, model.start, model.end).where(
            model.field_id.in_([field.id for field in fields]),
            model.end > slots[0].start,
            model.start < slots[-1].end,
            *conditions,
        )
    )
    covered_slots: set[tuple[UUID, datetime]] = set()
    for field_id, start, end in periods:
        start_index = bisect_right(slots, start, key=lambda slot: slot.end)
        end_index = bisect_left(slots, end, key=lambda slot: slot.start)
        covered_slots.update((field_id, slot.start) for slot in slots[start_index:end_index])
    return covered_slots


def compute_occupancy(
    transaction: Transaction, complex_: Complex, fields: Sequence[Field], month: date
) -> OccupancyResponse:
    """An unbooked slot counts only if its field existed, is active, and was not blocked."""
    month_slots = list_month_slots(complex_, month, transaction.now)
    slots = [slot for _, slot in month_slots]
    booked_slots = find_covered_slots(
        transaction, Booking, fields, slots, Booking.status.in_(SECURED_STATUSES)
    )
    blocked_slots = find_covered_slots(transaction, Block, fields, slots)
    booked_counts: Counter[Cell] = Counter()
    slot_counts: Counter[Cell] = Counter()
    for field in fields:
        for cell, slot in month_slots:
            is_booked = (field.id, slot.start) in booked_slots
            is_on_sale = (
                field.is_active
                and slot.start >= field.created_at
                and (field.id, slot.start) not in blocked_slots
            )
            booked_counts[cell] += is_booked
            slot_counts[cell] += is_booked or is_on_sale
    hours = sorted({hour for (_, hour), _ in month_slots})
    return OccupancyResponse(
        booked_slot_count=booked_counts.total(),
        slot_count=slot_counts.total(),
        percentage=compute_percentage(booked_counts.total(), slot_counts.total()),
        hours=[hour % 24 for hour in hours],
        rows=[
            OccupancyRow(
                weekday=weekday,
                percentages=[
                    compute_percentage(booked_counts[weekday, hour], slot_counts[weekday, hour])
                    for hour in hours
                ],
            )
            for weekday in WEEKDAYS
        ],
    )
