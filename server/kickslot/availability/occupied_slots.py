"""Loads what occupies a field as one column, so that any number of fields needs one statement."""

from collections.abc import Sequence
from operator import itemgetter
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    bindparam,
    case,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import array

from kickslot.bookings.events import SlotStatus
from kickslot.bookings.models import Booking
from kickslot.bookings.occupancy import Time, build_active_condition, build_overlap_condition
from kickslot.venues.models import Block, Field
from kickslot.venues.slots import Slot

# Slots start on a quarter of an hour in every time zone.
STEP_SECONDS = 900
# In order of precedence, lowest first.
STATUSES = (SlotStatus.FREE, SlotStatus.HELD, SlotStatus.BOOKED, SlotStatus.BLOCKED)

# [start step, end step, index in STATUSES]; a step is STEP_SECONDS since the Unix epoch.
OccupiedPeriod = Sequence[int]


def build_period_array(
    start: Time, end: Time, status_index: object
) -> ColumnElement[Sequence[int]]:
    start_step = func.floor(func.date_part("epoch", start) / STEP_SECONDS)
    end_step = func.ceil(func.date_part("epoch", end) / STEP_SECONDS)
    elements: list[Any] = [
        cast(value, BigInteger) for value in (start_step, end_step, status_index)
    ]
    return array(elements)


def build_occupied_periods_column() -> ColumnElement[Sequence[OccupiedPeriod]]:
    """The statement selects from `Field`, and binds `now`, `range_start` and `range_end`."""
    now, range_start, range_end = (
        bindparam(name, type_=DateTime(timezone=True))
        for name in ("now", "range_start", "range_end")
    )
    booking_status_index = case(
        (Booking.hold_expires_at.is_(None), STATUSES.index(SlotStatus.BOOKED)),
        else_=STATUSES.index(SlotStatus.HELD),
    )
    booked_periods = select(
        build_period_array(Booking.start, Booking.end, booking_status_index)
    ).where(
        build_overlap_condition(Booking, Field.id, range_start, range_end),
        build_active_condition(now),
    )
    blocked_periods = select(
        build_period_array(
            func.greatest(Block.start, range_start),
            func.least(Block.end, range_end),
            STATUSES.index(SlotStatus.BLOCKED),
        )
    ).where(build_overlap_condition(Block, Field.id, range_start, range_end))
    periods = union_all(booked_periods.correlate(Field), blocked_periods.correlate(Field))
    return func.array(periods.scalar_subquery())


OCCUPIED_PERIODS_COLUMN = build_occupied_periods_column()


class OccupancyMap:
    def __init__(self, periods: Sequence[OccupiedPeriod]) -> None:
        # A slot is occupied if a period covers its start or starts within its four steps.
        self.status_index_by_step = {
            step: status_index
            for start_step, end_step, status_index in sorted(periods, key=itemgetter(2))
            for step in range(start_step - 3, end_step)
        }

    def get_status(self, slot: Slot) -> SlotStatus:
        return STATUSES[self.status_index_by_step.get(slot.start_timestamp // STEP_SECONDS, 0)]

    def is_free(self, slot: Slot) -> bool:
        return slot.start_timestamp // STEP_SECONDS not in self.status_index_by_step
