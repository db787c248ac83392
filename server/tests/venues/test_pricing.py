import pytest
from hypothesis import given
from hypothesis import strategies as st

from kickslot.venues.pricing import compute_slot_price, find_multiplier_pct

EVERY_DAY = list(range(1, 8))


def build_rule(weekdays, start_hour, end_hour, multiplier_pct=150):
    return {
        "weekdays": weekdays,
        "start_hour": start_hour,
        "end_hour": end_hour,
        "multiplier_pct": multiplier_pct,
    }


def test_fee_is_rounded_to_the_minor_unit():
    assert compute_slot_price(5005, [], weekday=1, hour=10) == (5005, 400)


def test_multiplied_price_rounds_half_up():
    price, _ = compute_slot_price(5005, [build_rule(EVERY_DAY, 0, 24)], weekday=1, hour=10)

    assert price == 7508


@pytest.mark.parametrize(
    ("hour", "expected_total"), [(17, 10800), (18, 16200), (21, 16200), (22, 10800)]
)
def test_end_hour_is_exclusive(hour, expected_total):
    price = compute_slot_price(10000, [build_rule(EVERY_DAY, 18, 22)], weekday=3, hour=hour)

    assert sum(price) == expected_total


def test_first_matching_rule_applies():
    rules = [build_rule([1], 0, 24, 300), build_rule([3], 18, 22, 50), build_rule([3], 0, 24, 200)]

    assert find_multiplier_pct(rules, weekday=3, hour=19) == 50


@pytest.mark.parametrize(
    ("rule_weekday", "weekday", "hour", "expected_pct"),
    [(5, 5, 22, 150), (5, 6, 1, 150), (5, 6, 2, 100), (5, 5, 1, 100), (7, 1, 1, 150)],
)
def test_rule_crosses_midnight(rule_weekday, weekday, hour, expected_pct):
    assert find_multiplier_pct([build_rule([rule_weekday], 22, 2)], weekday, hour) == expected_pct


@given(st.integers(1, 7), st.integers(0, 23), st.integers(1, 24))
def test_rule_covers_exactly_its_hours_of_the_week(weekday, start_hour, hour_count):
    rule = build_rule([weekday], start_hour, (start_hour + hour_count) % 24)

    covered_indexes = {
        index
        for index in range(168)
        if find_multiplier_pct([rule], index // 24 + 1, index % 24) == 150
    }

    first_index = (weekday - 1) * 24 + start_hour
    assert covered_indexes == {(first_index + offset) % 168 for offset in range(hour_count)}
