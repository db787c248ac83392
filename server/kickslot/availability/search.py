"""Finds listed fields, nearest first, with their next free slots."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice
from uuid import UUID

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.availability.candidates import build_filter_parameters, select_candidates
from kickslot.availability.grid import GRID_SPAN, build_slot_response
from kickslot.availability.occupied_slots import OccupancyMap
from kickslot.availability.schemas import FieldSearchQuery, FieldSearchResult, SlotResponse
from kickslot.bookings.events import SlotStatus
from kickslot.core.pagination import Page, decode_cursor, encode_cursor
from kickslot.core.runtime import Transaction
from kickslot.venues.pricing import compute_slot_price
from kickslot.venues.service import FieldRow, build_field_values
from kickslot.venues.slots import is_hour_in_range, iterate_grid_days

FREE_SLOT_COUNT = 3
# A search with a time filter skips full fields, so it reads more candidates than it returns.
SPARE_CANDIDATE_COUNT = 5
# Each further batch is larger, so that many full fields cost few statements.
BATCH_GROWTH_FACTOR = 8
MAX_BATCH_SIZE = 2000

SortKey = tuple[float, UUID]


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


def iterate_results(
    transaction: Transaction, query: FieldSearchQuery, user: OnboardedCaller
) -> Iterator[tuple[SortKey, FieldSearchResult]]:
    now = transaction.now
    range_start, range_end = get_search_range(query, now)
    parameters = build_filter_parameters(transaction, query, user)
    parameters |= {"now": now, "range_start": range_start, "range_end": range_end}
    has_time_filter = (query.date, query.start_hour, query.end_hour) != (None, None, None)
    batch_size = query.limit + 1 + (SPARE_CANDIDATE_COUNT if has_time_filter else 0)
    sort_key: SortKey | None = decode_cursor(query.cursor, [float, UUID]) if query.cursor else None
    hours = list_window_hours(query)
    while True:
        parameters["batch_size"] = batch_size
        if sort_key:
            parameters["after_km"], parameters["after_id"] = sort_key
        statement = select_candidates(frozenset(parameters))
        candidates = transaction.session.connection().execute(statement, parameters).all()
        for candidate in candidates:
            sort_key = (candidate.distance_km, candidate.id)
            free_slots = list(
                islice(iterate_free_slots(candidate, query.date, hours, now), FREE_SLOT_COUNT)
            )
            if free_slots or not has_time_filter:
                result = FieldSearchResult(
                    **build_field_values(candidate, candidate, candidate.complex_name),
                    distance_km=round(candidate.distance_km, 2),
                    next_free_slots=free_slots,
                )
                yield sort_key, result
        if len(candidates) < batch_size:
            return
        batch_size = min(batch_size * BATCH_GROWTH_FACTOR, MAX_BATCH_SIZE)


def search_listed_fields(
    transaction: Transaction, query: FieldSearchQuery, user: OnboardedCaller
) -> Page[FieldSearchResult]:
    results = list(islice(iterate_results(transaction, query, user), query.limit + 1))
    has_next_page = len(results) > query.limit
    return Page(
        items=[result for _, result in results[: query.limit]],
        next_cursor=encode_cursor(results[query.limit - 1][0]) if has_next_page else None,
    )
