"""Offers a booking's field and local time again, or the nearest free periods."""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from kickslot.availability.grid import GRID_SPAN
from kickslot.availability.occupied_slots import OCCUPIED_PERIODS_COLUMN, OccupancyMap
from kickslot.availability.schemas import RebookingOffer, RebookingOption
from kickslot.bookings.models import Booking
from kickslot.bookings.schemas import MAX_SLOT_COUNT
from kickslot.core.clock import convert_to_local
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Field
from kickslot.venues.pricing import compute_total_price
from kickslot.venues.service import LISTED_FIELDS_STATEMENT
from kickslot.venues.slots import SLOT_DURATION, Slot, iterate_grid_days

ONE_WEEK = timedelta(weeks=1)
MAX_ALTERNATIVE_COUNT = 3


class FreePeriod(NamedTuple):
    field: Field
    slots: Sequence[Slot]


def get_next_occurrence(start: datetime, time_zone: str, now: datetime) -> datetime:
    """Return the first later week's local weekday and time of `start` that is after `now`.

    The result is in `time_zone`, where adding weeks keeps the wall time. It can be a skipped hour.
    """
    occurrence = start.astimezone(ZoneInfo(time_zone)) + ONE_WEEK
    while occurrence.astimezone(UTC) <= now:
        occurrence += ONE_WEEK
    return occurrence


def iterate_free_periods(
    field: Field, occupancy: OccupancyMap, slot_count: int, now: datetime
) -> Iterator[FreePeriod]:
    grid_days = iterate_grid_days(field.complex.opening_hours, field.complex.time_zone, now)
    free_slots = [slot for _, slots in grid_days for slot in slots if occupancy.is_free(slot)]
    for index in range(len(free_slots) - slot_count + 1):
        slots = free_slots[index : index + slot_count]
        if slots[-1].end - slots[0].start == slot_count * SLOT_DURATION:
            yield FreePeriod(field, slots)


def list_free_periods(transaction: Transaction, booking: Booking) -> list[FreePeriod]:
    """Return one period per start, among the complex's fields of the booking's format.

    The booking's own field takes precedence.
    """
    now = transaction.now
    slot_count = min((booking.end - booking.start) // SLOT_DURATION, MAX_SLOT_COUNT)
    is_own_field = Field.id == booking.field_id
    statement = (
        LISTED_FIELDS_STATEMENT.add_columns(OCCUPIED_PERIODS_COLUMN)
        .where(Field.complex_id == booking.field.complex_id)
        .where(Field.format == booking.field.format)
        .order_by(is_own_field.desc(), Field.name, Field.id)
    )
    parameters = {"now": now, "range_start": now, "range_end": now + GRID_SPAN}
    periods_by_start: dict[datetime, FreePeriod] = {}
    for field, occupied_periods in transaction.session.execute(statement, parameters):
        for period in iterate_free_periods(field, OccupancyMap(occupied_periods), slot_count, now):
            periods_by_start.setdefault(period.slots[0].start, period)
    return list(periods_by_start.values())


def build_option(period: FreePeriod) -> RebookingOption:
    field, slots = period
    price, fee = compute_total_price(field.base_price, field.price_rules, slots)
    return RebookingOption(
        field_id=field.id,
        field_name=field.name,
        start=convert_to_local(slots[0].start, field.complex.time_zone),
        end=convert_to_local(slots[-1].end, field.complex.time_zone),
        total=price + fee,
        currency=field.complex.currency,
    )


def build_offer(transaction: Transaction, booking: Booking) -> RebookingOffer:
    target = get_next_occurrence(booking.start, booking.time_zone, transaction.now)
    periods = sorted(
        list_free_periods(transaction, booking),
        key=lambda period: (abs(period.slots[0].start - target), period.slots[0].start),
    )
    options = [build_option(period) for period in periods[:MAX_ALTERNATIVE_COUNT]]
    exact_options = [
        option
        for option in options
        if option.field_id == booking.field_id
        and option.start.replace(tzinfo=None) == target.replace(tzinfo=None)
    ]
    return RebookingOffer(
        target_start=target,
        is_target_free=bool(exact_options),
        options=exact_options[:1] or options,
    )
