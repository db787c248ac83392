"""Finds listed fields, nearest first, with their next free slots."""

from collections.abc import Iterator
from datetime import UTC, datetime, time, timedelta
from itertools import islice
from typing import Any
from uuid import UUID

import orjson

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.availability.candidates import build_filter_parameters, fetch_candidates
from kickslot.availability.grid import GRID_SPAN, build_slot_response
from kickslot.availability.occupied_slots import OccupancyMap
from kickslot.availability.schemas import FieldSearchQuery
from kickslot.bookings.events import SlotStatus
from kickslot.core.database import AsyncReadPool
from kickslot.core.pagination import decode_cursor, encode_cursor
from kickslot.venues.pricing import compute_slot_price
from kickslot.venues.service import FieldRow, build_field_values
from kickslot.venues.slots import Slot, is_hour_in_range, iterate_grid_days

FREE_SLOT_COUNT = 3
# A search with a time filter skips full fields, so it reads more candidates than it returns.
SPARE_CANDIDATE_COUNT = 5
# Bounds a long search's memory, and how long it keeps a connection or the event loop at a time.
FURTHER_BATCH_SIZE = 200


def get_sort_key(candidate: FieldRow) -> tuple[float, UUID]:
    return candidate.distance_km, UUID(candidate.id)


def list_window_hours(query: FieldSearchQuery) -> list[int]:
    start_hour = query.start_hour or 0
    end_hour = 24 if query.end_hour is None else query.end_hour
    return [hour for hour in range(24) if is_hour_in_range(hour, start_hour, end_hour)]


def get_search_range(query: FieldSearchQuery, now: datetime) -> tuple[datetime, datetime]:
    if query.date is None:
        return now, now + GRID_SPAN
    # Wide enough for every UTC offset, and for slots after midnight.
    utc_midnight = datetime.combine(query.date, time(), UTC)
    hours = list_window_hours(query)
    return (
        utc_midnight + timedelta(hours=hours[0] - 14),
        utc_midnight + timedelta(days=1, hours=hours[-1] + 1 + 12),
    )


class SlotFinder:
    """Finds the free slots of one search. A complex's fields share their window slots."""

    def __init__(self, query: FieldSearchQuery, now: datetime) -> None:
        self.now = now
        self.day = query.date
        self.has_time_filter = (query.date, query.start_hour, query.end_hour) != (None, None, None)
        self.hours = list_window_hours(query)
        self.slots_by_schedule: dict[tuple[str, str], list[Slot]] = {}

    def list_window_slots(self, candidate: FieldRow) -> list[Slot]:
        schedule = (candidate.opening_hours_json, candidate.time_zone)
        if schedule not in self.slots_by_schedule:
            opening_hours = orjson.loads(candidate.opening_hours_json)
            days = iterate_grid_days(opening_hours, candidate.time_zone, self.now, self.day)
            self.slots_by_schedule[schedule] = [
                slot for _, slots in days for slot in slots if slot.hour in self.hours
            ]
        return self.slots_by_schedule[schedule]

    def iterate_matches(self, candidates: list[FieldRow]) -> Iterator[tuple[FieldRow, list[Slot]]]:
        """Yield each candidate with its first free slots. A time filter skips one that has none."""
        for candidate in candidates:
            occupancy = OccupancyMap(candidate.occupied_periods)
            free_slots = filter(occupancy.is_free, self.list_window_slots(candidate))
            first_slots = list(islice(free_slots, FREE_SLOT_COUNT))
            if first_slots or not self.has_time_filter:
                yield candidate, first_slots


def build_result(candidate: FieldRow, free_slots: list[Slot]) -> dict[str, Any]:
    """Return the JSON of a `FieldSearchResult`."""
    return build_field_values(candidate, candidate, candidate.complex_name) | {
        "distanceKm": round(candidate.distance_km, 2),
        "nextFreeSlots": [
            build_slot_response(
                slot,
                SlotStatus.FREE,
                compute_slot_price(
                    candidate.base_price, candidate.price_rules, slot.weekday, slot.hour
                ),
            )
            for slot in free_slots
        ],
    }


async def search_listed_fields(
    pool: AsyncReadPool, now: datetime, query: FieldSearchQuery, user: OnboardedCaller
) -> dict[str, Any]:
    """Return the JSON of a `Page[FieldSearchResult]`."""
    range_start, range_end = get_search_range(query, now)
    parameters = await build_filter_parameters(pool, query, user)
    parameters |= {"now": now, "range_start": range_start, "range_end": range_end}
    slot_finder = SlotFinder(query, now)
    batch_size = query.limit + 1 + (SPARE_CANDIDATE_COUNT if slot_finder.has_time_filter else 0)
    if query.cursor:
        parameters["after_km"], parameters["after_id"] = decode_cursor(query.cursor, [float, UUID])
    matches: list[tuple[FieldRow, list[Slot]]] = []
    while len(matches) <= query.limit:
        parameters["batch_size"] = batch_size
        candidates = await fetch_candidates(pool, parameters)
        matches += islice(slot_finder.iterate_matches(candidates), query.limit + 1 - len(matches))
        if len(candidates) < batch_size:
            break
        parameters["after_km"], parameters["after_id"] = get_sort_key(candidates[-1])
        batch_size = FURTHER_BATCH_SIZE
    has_next_page = len(matches) > query.limit
    del matches[query.limit :]
    return {
        "items": [build_result(candidate, free_slots) for candidate, free_slots in matches],
        "nextCursor": encode_cursor(get_sort_key(matches[-1][0])) if has_next_page else None,
    }
