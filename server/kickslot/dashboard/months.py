"""Calendar months that are local to a complex. A month is represented by its first day."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def add_months(month: date, month_count: int) -> date:
    year_count, month_index = divmod(month.month - 1 + month_count, 12)
    return date(month.year + year_count, month_index + 1, 1)


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(time_zone)).astimezone(UTC)
