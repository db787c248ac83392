"""Weekly repetition in local time. Pure functions."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo


def add_local_weeks(instant: datetime, week_count: int, time_zone: str) -> datetime:
    """Return the instant with the same wall time, `week_count` weeks later.

    A repeated wall time resolves to its first occurrence, and a skipped one to the next hour.
    """
    if week_count == 0:
        return instant
    return (instant.astimezone(ZoneInfo(time_zone)) + timedelta(weeks=week_count)).astimezone(UTC)


def has_same_wall_time(first: datetime, second: datetime, time_zone: str) -> bool:
    zone = ZoneInfo(time_zone)
    return first.astimezone(zone).time() == second.astimezone(zone).time()
