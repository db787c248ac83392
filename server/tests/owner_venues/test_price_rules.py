import pytest

from tests.support.accounts import map_errors_by_field
from tests.support.bookings import hold_slot
from tests.support.client import read_json
from tests.support.venues import get_first_complex

EVENING_RULE = {"weekdays": [5, 6], "startHour": 18, "endHour": 22, "multiplier": "1.5"}
SATURDAY_RULE = {"weekdays": [6], "startHour": 0, "endHour": 24, "multiplier": "2"}


def get_rules_version(owner):
    return get_first_complex(owner)["fields"][0]["priceRulesVersion"]


def put_rules(owner, field, *rules, base_version=None):
    request = {"rules": rules, "baseVersion": base_version or get_rules_version(owner)}
    return owner.put(f"/owner/fields/{field.id}/price-rules", request)


def get_preview(owner, field):
    return read_json(owner.get(f"/owner/fields/{field.id}/price-preview"))


def list_totals(owner, field, weekday):
    periods = get_preview(owner, field)["days"][weekday - 1]["periods"]
    return [(period["startHour"], period["endHour"], period["total"]) for period in periods]


@pytest.mark.parametrize(
    ("text", "expected_pct"),
    [("1,5", 150), (" 1.15 ", 115), (".5", 50), ("3", 300), ("×2", 200), ("1.500", 150)],
)
def test_typed_multiplier_is_parsed(owner, field, text, expected_pct):
    complex_ = read_json(put_rules(owner, field, EVENING_RULE | {"multiplier": text}))

    assert complex_["fields"][0]["priceRules"][0]["multiplierPct"] == expected_pct


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *[("multiplier", text) for text in ["", "0.49", "3,01", "1.234", "-1", "15", "NaN"]],
        ("weekdays", []),
        ("startHour", 24),
        ("endHour", 25),
    ],
)
def test_invalid_input_is_named(owner, field, name, value):
    response = put_rules(owner, field, EVENING_RULE | {name: value})

    assert list(map_errors_by_field(response)) == [f"rules.0.{name}"]


def test_rule_count_is_limited(owner, field):
    assert put_rules(owner, field, *[EVENING_RULE] * 21).json()["code"] == "too_many_rules"


def test_edit_of_outdated_rules_is_refused(owner, field):
    base_version = get_rules_version(owner)
    read_json(put_rules(owner, field, SATURDAY_RULE))

    response = put_rules(owner, field, EVENING_RULE, base_version=base_version)

    assert (response.status_code, response.json()["code"]) == (409, "rules_changed")
    assert list_totals(owner, field, 6) == [(8, 24, 21600)]


def test_repeated_save_succeeds(owner, field):
    base_version = get_rules_version(owner)
    read_json(put_rules(owner, field, EVENING_RULE, base_version=base_version))

    response = put_rules(owner, field, EVENING_RULE, base_version=base_version)

    assert response.status_code == 200


def test_preview_excludes_end_hour(owner, field):
    read_json(put_rules(owner, field, EVENING_RULE))

    assert list_totals(owner, field, 5) == [(8, 18, 10800), (18, 22, 16200), (22, 24, 10800)]


def test_preview_lists_hours_after_midnight_under_opening_day(owner, create_field):
    field = create_field({"opening_hours": [{"weekday": 5, "open_hour": 20, "close_hour": 3}]})

    read_json(put_rules(owner, field, EVENING_RULE | {"startHour": 22, "endHour": 2}))

    assert list_totals(owner, field, 5) == [(20, 22, 10800), (22, 2, 16200), (2, 3, 10800)]
    assert list_totals(owner, field, 6) == []


def test_preview_reports_shadowed_rule(owner, field):
    read_json(put_rules(owner, field, SATURDAY_RULE, EVENING_RULE | {"weekdays": [6]}))

    assert get_preview(owner, field)["unusedRuleIndexes"] == [1]


@pytest.mark.parametrize(
    ("rules", "expected_total"),
    [([EVENING_RULE, SATURDAY_RULE], 16200), ([SATURDAY_RULE, EVENING_RULE], 21600), ([], 10800)],
)
def test_first_matching_rule_prices_booking(owner, player, field, rules, expected_total):
    read_json(put_rules(owner, field, *rules))

    assert hold_slot(player, field)["total"] == expected_total
