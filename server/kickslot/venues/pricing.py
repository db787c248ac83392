"""Slot prices and fees. Pure functions."""

import json
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from typing_extensions import TypedDict

from kickslot.core.money import apply_percentage
from kickslot.venues.slots import Slot, is_hour_in_range

FEE_PCT = 8


class PriceRule(TypedDict):
    """`end_hour` is exclusive. `weekdays` (ISO) are the days on which the range starts."""

    weekdays: list[int]
    start_hour: int
    end_hour: int
    # 150 is a multiplier of 1.5.
    multiplier_pct: int


class Price(NamedTuple):
    price: int
    fee: int


def find_multiplier_pct(rules: Sequence[PriceRule], weekday: int, hour: int) -> int:
    for rule in rules:
        start_weekday = weekday if hour >= rule["start_hour"] else (weekday - 2) % 7 + 1
        if start_weekday in rule["weekdays"] and is_hour_in_range(
            hour, rule["start_hour"], rule["end_hour"]
        ):
            return rule["multiplier_pct"]
    return 100


def compute_price(base_price: int, multiplier_pct: int) -> Price:
    price = apply_percentage(base_price, multiplier_pct)
    return Price(price, apply_percentage(price, FEE_PCT))


def compute_slot_price(
    base_price: int, rules: Sequence[PriceRule], weekday: int, hour: int
) -> Price:
    return compute_price(base_price, find_multiplier_pct(rules, weekday, hour))


@lru_cache(maxsize=2048)
def map_multipliers(rules_json: str) -> dict[int, tuple[int, ...]]:
    """Return each weekday's multiplier by hour. The key is the rules' content, so none is stale."""
    rules = json.loads(rules_json)
    return {
        weekday: tuple(find_multiplier_pct(rules, weekday, hour) for hour in range(24))
        for weekday in range(1, 8)
    }


def compute_total_price(
    base_price: int, rules: Sequence[PriceRule], slots: Sequence[Slot]
) -> Price:
    prices = [compute_slot_price(base_price, rules, slot.weekday, slot.hour) for slot in slots]
    return Price(sum(price.price for price in prices), sum(price.fee for price in prices))
