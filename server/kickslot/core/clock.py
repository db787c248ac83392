from datetime import UTC, datetime, timezone
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def convert_to_local(instant: datetime, time_zone: str) -> datetime:
    """Return `instant` at the fixed UTC offset that `time_zone` has at that instant.

    Datetimes that share a ZoneInfo compare by wall time, which is wrong in a repeated hour.
    """
    offset = instant.astimezone(ZoneInfo(time_zone)).utcoffset()
    assert offset is not None
    return instant.astimezone(timezone(offset))


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Return text for a notification, such as "Sat 16 Jan, 19:00"."""
    local_time = convert_to_local(instant, time_zone)
    return f"{local_time:%a} {local_time.day} {local_time:%b, %H:%M}"


def count_seconds_until(deadline: datetime, now: datetime) -> int:
    """The app counts down from this value, so the phone's clock cannot affect a deadline."""
    return max(0, int((deadline - now).total_seconds()))
