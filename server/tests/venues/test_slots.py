from datetime import UTC, date, datetime, timedelta
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.factories import build_opening_hours
from kickslot.venues.slots import find_slots, iterate_grid_days, list_day_slots

MADRID = "Europe/Madrid"
FRIDAY = date(2027, 1, 15)
FRIDAY_NIGHT = [{"weekday": 5, "open_hour": 20, "close_hour": 3}]
ALL_DAY = build_opening_hours(0, 24)

opening_periods = st.lists(
    st.fixed_dictionaries(
        {
            "weekday": st.integers(1, 7),
            "open_hour": st.integers(0, 23),
            "close_hour": st.integers(0, 24),
        }
    ),
    unique_by=lambda period: period["weekday"],
)
time_zones = st.sampled_from([MADRID, "America/Santiago", "Asia/Kathmandu", "Pacific/Auckland"])
instants = st.datetimes(datetime(2027, 1, 1), datetime(2028, 1, 1), timezones=st.just(UTC))  # noqa: DTZ001


def list_grid_slots(opening_hours, time_zone, now):
    return [slot for _, slots in iterate_grid_days(opening_hours, time_zone, now) for slot in slots]


def test_8_to_24_gives_16_slots():
    slots = list_day_slots(build_opening_hours(8, 24), MADRID, FRIDAY)

    assert [slot.hour for slot in slots] == list(range(8, 24))


def test_slots_after_midnight_are_listed_under_the_opening_day():
    slots = list_day_slots(FRIDAY_NIGHT, MADRID, FRIDAY)

    assert [slot.hour for slot in slots] == [20, 21, 22, 23, 0, 1, 2]


def test_closed_day_has_no_slots():
    assert list_day_slots(FRIDAY_NIGHT, MADRID, date(2027, 1, 16)) == ()


@pytest.mark.parametrize(("day", "expected_utc_hour"), [(27, 17), (28, 16)])
def test_local_hour_follows_daylight_saving(day, expected_utc_hour):
    (slot,) = list_day_slots(build_opening_hours(18, 19), MADRID, date(2027, 3, day))

    assert slot.start == datetime(2027, 3, day, expected_utc_hour, tzinfo=UTC)


def test_skipped_hour_has_no_slot():
    slots = list_day_slots(ALL_DAY, MADRID, date(2027, 3, 28))

    assert [slot.hour for slot in slots] == [0, 1, *range(3, 24)]


def test_repeated_hour_has_two_slots():
    slots = list_day_slots(ALL_DAY, MADRID, date(2027, 10, 31))

    assert [slot.local_start for slot in slots if slot.hour == 2] == [
        "2027-10-31T02:00:00+02:00",
        "2027-10-31T02:00:00+01:00",
    ]


def test_grid_keeps_yesterday_while_it_has_unstarted_slots():
    now = datetime.fromisoformat("2027-01-16T00:15:00+01:00")

    day, slots = next(iterate_grid_days(FRIDAY_NIGHT, MADRID, now))

    assert (day, [slot.hour for slot in slots]) == (FRIDAY, [1, 2])


@given(opening_periods, time_zones, instants)
def test_grid_slots_are_unstarted_disjoint_and_on_the_local_hour(opening_hours, time_zone, now):
    slots = list_grid_slots(opening_hours, time_zone, now)

    assert all(slot.start > now for slot in slots)
    assert all(previous.end <= slot.start for previous, slot in pairwise(slots))
    assert all(datetime.fromisoformat(slot.local_start).minute == 0 for slot in slots)


@given(opening_periods, time_zones, instants)
def test_every_grid_slot_is_found_only_at_its_own_start(opening_hours, time_zone, now):
    offset = timedelta(minutes=30)

    for slot in list_grid_slots(opening_hours, time_zone, now):
        assert find_slots(opening_hours, time_zone, slot.start, slot.end) == [slot]
        assert find_slots(opening_hours, time_zone, slot.start + offset, slot.end + offset) == []
