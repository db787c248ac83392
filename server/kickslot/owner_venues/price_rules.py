"""Converts typed price rules, and previews the week that they produce. Pure functions."""

import json
from collections.abc import Sequence
from datetime import date
from hashlib import sha256
from itertools import groupby

from kickslot.core.errors import InvalidRequestError
from kickslot.owner_venues.schemas import (
    MAX_RULE_COUNT,
    PriceDayResponse,
    PricePeriodResponse,
    PricePreviewResponse,
    PriceRuleRequest,
    parse_multiplier_pct,
)
from kickslot.venues.models import Field
from kickslot.venues.pricing import FEE_PCT, PriceRule, compute_slot_price, find_multiplier_pct
from kickslot.venues.slots import Slot, list_day_slots

# Any week serves, since its slots are listed in UTC, which has no clock changes.
SAMPLE_WEEK = [date.fromisocalendar(2024, 1, weekday) for weekday in range(1, 8)]


def convert_rules(requests: Sequence[PriceRuleRequest]) -> list[PriceRule]:
    if len(requests) > MAX_RULE_COUNT:
        message = f"A field can have up to {MAX_RULE_COUNT} price rules."
        raise InvalidRequestError("too_many_rules", message)
    return [
        PriceRule(
            weekdays=sorted(set(request.weekdays)),
            start_hour=request.start_hour,
            end_hour=request.end_hour,
            multiplier_pct=parse_multiplier_pct(request.multiplier),
        )
        for request in requests
    ]


def compute_rules_version(rules: Sequence[PriceRule]) -> str:
    return sha256(json.dumps(rules, sort_keys=True).encode()).hexdigest()[:16]


def list_price_periods(field: Field, slots: Sequence[Slot]) -> list[PricePeriodResponse]:
    groups = groupby(
        slots,
        lambda slot: compute_slot_price(
            field.base_price, field.price_rules, slot.weekday, slot.hour
        ),
    )
    periods = []
    for (price, fee), group in groups:
        hours = [slot.hour for slot in group]
        periods.append(
            PricePeriodResponse(
                start_hour=hours[0], end_hour=hours[-1] + 1, price=price, total=price + fee
            )
        )
    return periods


def list_unused_rule_indexes(rules: list[PriceRule], slots: Sequence[Slot]) -> list[int]:
    """Return the rules whose removal would change the price of none of `slots`."""

    def list_multipliers(applied_rules: list[PriceRule]) -> list[int]:
        return [find_multiplier_pct(applied_rules, slot.weekday, slot.hour) for slot in slots]

    multipliers = list_multipliers(rules)
    return [
        index
        for index in range(len(rules))
        if list_multipliers(rules[:index] + rules[index + 1 :]) == multipliers
    ]


def build_price_preview(field: Field) -> PricePreviewResponse:
    slots_by_weekday = {
        day.isoweekday(): list_day_slots(field.complex.opening_hours, "UTC", day)
        for day in SAMPLE_WEEK
    }
    week_slots = [slot for slots in slots_by_weekday.values() for slot in slots]
    return PricePreviewResponse(
        days=[
            PriceDayResponse(weekday=weekday, periods=list_price_periods(field, slots))
            for weekday, slots in slots_by_weekday.items()
        ],
        fee_pct=FEE_PCT,
        unused_rule_indexes=list_unused_rule_indexes(field.price_rules, week_slots),
    )
