"""Runs of consecutive weeks. A week is represented by its Monday. No I/O."""

from collections.abc import Set
from datetime import date, timedelta

STREAK_WEEK_COUNT = 5
ONE_WEEK = timedelta(weeks=1)


def measure_run(weeks: Set[date], last_week: date) -> int:
    """Return the number of consecutive `weeks` that end with `last_week`."""
    week_count = 0
    while last_week - week_count * ONE_WEEK in weeks:
        week_count += 1
    return week_count


def count_streaks(weeks: Set[date]) -> int:
    """A run of 10 weeks is two streaks."""
    last_weeks = [week for week in weeks if week + ONE_WEEK not in weeks]
    return sum(measure_run(weeks, week) // STREAK_WEEK_COUNT for week in last_weeks)


def get_streak_progress(weeks: Set[date], today: date) -> int:
    """Return the weeks toward the next streak. The current week cannot break a run yet."""
    current_week = today - timedelta(days=today.weekday())
    week_count = measure_run(weeks, current_week) or measure_run(weeks, current_week - ONE_WEEK)
    return week_count % STREAK_WEEK_COUNT
