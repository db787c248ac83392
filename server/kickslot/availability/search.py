"""Finds listed fields, nearest first, with their next free slots."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice
from typing import Any
from uuid import UUID

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.availability.candidates import build_filter_parameters, fetch_candidates
from kickslot.availability.grid import GRID_SPAN, build_slot_response
from kickslot.availability.occupied_slots import OccupancyMap
from kickslot.availability.schemas import FieldSearchQuery, SlotResponse
from kickslot.bookings.events import SlotStatus
from kickslot.core.database import AsyncReadPool
from kickslot.core.pagination import decode_cursor, encode_cursor
from kickslot.venues.pricing import compute_slot_price
from kickslot.venues.service import FieldRow, build_field_values
from kickslot.venues.slots import is_hour_in_range, iterate_grid_days

FREE_SLOT_COUNT = 3
# A search with a time filter skips full fields, so it reads more candidates than it returns.
SPARE_CANDIDATE_COUNT = 5
# Bounds a long search's memory, and how long it keeps a connection or the event loop at a time.
FURTHER_BATCH_SIZE = 200


def get_sort_key(candidate: FieldRow) -> tuple[float, UUID]:
    return candidate.distance_km, candidate.id


def get_search_range(query: FieldSearchQuery, now: datetime) -> tuple[datetime, datetime]:
    if query.date is None:
        return now, now + GRID_SPAN
    # Wide enough for every UTC offset, and for slots after midnight.
    utc_midnight = datetime.combine(query.date, time(), UTC)
    return utc_midnight - timedelta(hours=14), utc_midnight + timedelta(hours=60)


def list_window_hours(query: FieldSearchQuery) -> list[int]:
    start_hour = query.start_hour or 0
    end_hour = 24 if query.end_hour is None else query.end_hour
    return [hour for hour in range(24) if is_hour_in_range(hour, start_hour, end_hour)]


def iterate_free_slots(
    candidate: FieldRow, day: date | None, hours: list[int], now: datetime
) -> Iterator[SlotResponse]:
    occupancy = OccupancyMap(candidate.occupied_periods)
    for _, slots in iterate_grid_days(candidate.opening_hours, candidate.time_zone, now, day):
        for slot in slots:
            if slot.hour in hours and occupancy.get_status(slot) == SlotStatus.FREE:
                price = compute_slot_price(
                    candidate.base_price, candidate.price_rules, slot.weekday, slot.hour
                )
                yield build_slot_response(slot, SlotStatus.FREE, price)


def build_result(candidate: FieldRow, free_slots: list[SlotResponse]) -> dict[str, Any]:
    """Return the JSON of a `FieldSearchResult`."""
    return build_field_values(candidate, candidate, candidate.complex_name) | {
        "distanceKm": round(candidate.distance_km, 2),
        "nextFreeSlots": free_slots,
    }


async def search_listed_fields(
    pool: AsyncReadPool, now: datetime, query: FieldSearchQuery, user: OnboardedCaller
) -> dict[str, Any]:
    """Return the JSON of a `Page[FieldSearchResult]`."""
    range_start, range_end = get_search_range(query, now)
    parameters = await build_filter_parameters(pool, query, user)
    parameters |= {"now": now, "range_start": range_start, "range_end": range_end}
    has_time_filter = (query.date, query.start_hour, query.end_hour) != (None, None, None)
    batch_size = query.limit + 1 + (SPARE_CANDIDATE_COUNT if has_time_filter else 0)
    hours = list_window_hours(query)
    if query.cursor:
        parameters["after_km"], parameters["after_id"] = decode_cursor(query.cursor, [float, UUID])
    results: list[dict[str, Any]] = []
    last_result_key: tuple[object, ...] = ()
    while True:
        parameters["batch_size"] = batch_size
        candidates = await fetch_candidates(pool, parameters)
        for candidate in candidates:
            free_slots = list(
                islice(iterate_free_slots(candidate, query.date, hours, now), FREE_SLOT_COUNT)
            )
            if has_time_filter and not free_slots:
                continue
            if len(results) == query.limit:
                return {"items": results, "nextCursor": encode_cursor(last_result_key)}
            results.append(build_result(candidate, free_slots))
            last_result_key = get_sort_key(candidate)
        if len(candidates) < batch_size:
            return {"items": results, "nextCursor": None}
        parameters["after_km"], parameters["after_id"] = get_sort_key(candidates[-1])
        batch_size = FURTHER_BATCH_SIZE
