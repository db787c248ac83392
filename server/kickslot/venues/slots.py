"""Derives 60-minute slots from opening hours. Pure functions."""

from collections.abc import Iterator, Sequence
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from typing_extensions import TypedDict

from kickslot.core.clock import convert_to_local

SLOT_DURATION = timedelta(hours=1)
ONE_DAY = timedelta(days=1)
GRID_DAY_COUNT = 14


class OpeningPeriod(TypedDict):
    """`weekday` is ISO (1–7). A `close_hour` at or before `open_hour` is on the next day."""

    weekday: int
    open_hour: int
    close_hour: int


class Slot(NamedTuple):
    """`start` and `end` are in UTC. `weekday` and `hour` are the local ones of `start`."""

    start: datetime
    end: datetime
    start_timestamp: int
    weekday: int
    hour: int
    local_start: str
    local_end: str


def count_hours(start_hour: int, end_hour: int) -> int:
    """Return the length (1–24) of a range of hours that may cross midnight."""
    return (end_hour - start_hour) % 24 or 24


def is_hour_in_range(hour: int, start_hour: int, end_hour: int) -> bool:
    return (hour - start_hour) % 24 < count_hours(start_hour, end_hour)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def create_slot(start: datetime, time_zone: str) -> Slot:
    local_start = convert_to_local(start, time_zone)
    end = start + SLOT_DURATION
    return Slot(
        start=start,
        end=end,
        start_timestamp=int(start.timestamp()),
        weekday=local_start.isoweekday(),
        hour=local_start.hour,
        local_start=local_start.isoformat(),
        local_end=convert_to_local(end, time_zone).isoformat(),
    )


@lru_cache(maxsize=2048)
def list_period_slots(
    time_zone: str, day: date, open_hour: int, hour_count: int
) -> tuple[Slot, ...]:
    """A skipped local hour has no slot, and a repeated one has two."""
    zone = ZoneInfo(time_zone)
    starts = set()
    for index in range(hour_count):
        wall_time = datetime.combine(day, time(open_hour)) + timedelta(hours=index)
        for fold in (0, 1):
            start = wall_time.replace(tzinfo=zone, fold=fold).astimezone(UTC)
            if start.astimezone(zone).replace(tzinfo=None) == wall_time:
                starts.add(start)
    return tuple(create_slot(start, time_zone) for start in sorted(starts))


def list_day_slots(
    opening_hours: Sequence[OpeningPeriod], time_zone: str, day: date
) -> tuple[Slot, ...]:
    """Return the slots listed under `day`, including those after midnight."""
    weekday = day.isoweekday()
    periods = {period["weekday"]: period for period in opening_hours}
    period = periods.get(weekday)
    if period is None:
        return ()
    hour_count = count_hours(period["open_hour"], period["close_hour"])
    # An hour that the next day's period also covers is listed under the next day.
    if next_period := periods.get(weekday % 7 + 1):
        hour_count = min(hour_count, 24 + next_period["open_hour"] - period["open_hour"])
    return list_period_slots(time_zone, day, period["open_hour"], hour_count)


def iterate_grid_days(
    opening_hours: Sequence[OpeningPeriod],
    time_zone: str,
    now: datetime,
    only_day: date | None = None,
) -> Iterator[tuple[date, list[Slot]]]:
    """Yield 14 days of unstarted slots, preceded by yesterday while its period still has one."""
    today = get_local_date(now, time_zone)
    offsets: Sequence[int] = range(-1, GRID_DAY_COUNT)
    if only_day:
        only_offset = (only_day - today).days
        offsets = [only_offset] if only_offset in offsets else []
    for offset in offsets:
        day = today + timedelta(days=offset)
        slots = [slot for slot in list_day_slots(opening_hours, time_zone, day) if slot.start > now]
        if slots or day >= today:
            yield day, slots


def find_slots(
    opening_hours: Sequence[OpeningPeriod], time_zone: str, start: datetime, end: datetime
) -> list[Slot]:
    """Return the consecutive slots that span exactly `start` to `end`, or an empty list."""
    first_day = get_local_date(start, time_zone) - ONE_DAY
    day_count = (get_local_date(end, time_zone) - first_day).days + 1
    slots = [
        slot
        for offset in range(day_count)
        for slot in list_day_slots(opening_hours, time_zone, first_day + offset * ONE_DAY)
        if start <= slot.start and slot.end <= end
    ]
    return slots if len(slots) * SLOT_DURATION == end - start else []
