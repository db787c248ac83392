"""Finds listed fields, nearest first, with their next free slots."""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, time, timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import Select, literal, tuple_

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.availability.favourites import build_favourite_condition
from kickslot.availability.grid import GRID_SPAN, build_slot_response
from kickslot.availability.occupied_slots import (
    OCCUPIED_PERIODS_COLUMN,
    OccupancyMap,
    OccupiedPeriod,
)
from kickslot.availability.schemas import FieldSearchQuery, FieldSearchResult, SlotResponse
from kickslot.bookings.events import SlotStatus
from kickslot.core.geography import build_bounding_box, build_distance_km
from kickslot.core.pagination import Page, decode_cursor, encode_cursor
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region
from kickslot.venues.models import Complex, Field
from kickslot.venues.service import build_field_response, select_listed_fields
from kickslot.venues.slots import is_hour_in_range, iterate_grid_days

FREE_SLOT_COUNT = 3
# A search with a time filter skips full fields, so it reads more candidates than it returns.
CANDIDATES_PER_RESULT = 2
# Each further batch is larger, so that many full fields cost few statements.
BATCH_GROWTH_FACTOR = 8
MAX_BATCH_SIZE = 2000

SortKey = tuple[float, UUID]
CandidateStatement = Select[Field, float, Sequence[OccupiedPeriod]]


def select_candidates(
    query: FieldSearchQuery, user_id: UUID, region: Region, after: SortKey | None
) -> CandidateStatement:
    """Without coordinates, search the complexes of `region` and measure from its centre.

    Favourites are limited by an explicit radius only.
    """
    statement = select_listed_fields()
    if query.lat is not None and query.lng is not None:
        lat, lng, radius_km = query.lat, query.lng, query.radius or region.radius_km
    else:
        lat, lng, radius_km = region.lat, region.lng, query.radius or 0
    if query.favourites_only:
        statement = statement.where(build_favourite_condition(user_id))
        radius_km = query.radius or 0
    elif query.lat is None:
        statement = statement.where(Complex.region_id == region.id)
    distance_km = build_distance_km(Complex.lat, Complex.lng, lat, lng)
    if radius_km:
        statement = statement.where(
            build_bounding_box(Complex.lat, Complex.lng, lat, lng, radius_km),
            distance_km <= radius_km,
        )
    if query.surface:
        statement = statement.where(Field.surface == query.surface)
    if query.format:
        statement = statement.where(Field.format == query.format.value)
    if after:
        statement = statement.where(tuple_(distance_km, Field.id) > tuple_(*map(literal, after)))
    candidates: CandidateStatement = statement.add_columns(distance_km, OCCUPIED_PERIODS_COLUMN)
    return candidates.order_by(distance_km, Field.id)


def get_search_range(query: FieldSearchQuery, now: datetime) -> tuple[datetime, datetime]:
    if query.date is None:
        return now, now + GRID_SPAN
    # Wide enough for every UTC offset, and for slots after midnight.
    utc_midnight = datetime.combine(query.date, time(), UTC)
    return utc_midnight - timedelta(hours=14), utc_midnight + timedelta(hours=60)


def iterate_free_slots(
    field: Field, occupancy: OccupancyMap, query: FieldSearchQuery, now: datetime
) -> Iterator[SlotResponse]:
    start_hour = query.start_hour or 0
    end_hour = 24 if query.end_hour is None else query.end_hour
    for day, slots in iterate_grid_days(field.complex.opening_hours, field.complex.time_zone, now):
        if query.date not in (None, day):
            continue
        for slot in slots:
            is_in_window = is_hour_in_range(slot.hour, start_hour, end_hour)
            if is_in_window and occupancy.get_status(slot) == SlotStatus.FREE:
                yield build_slot_response(
                    slot, SlotStatus.FREE, field.base_price, field.price_rules
                )


def iterate_results(
    transaction: Transaction, query: FieldSearchQuery, user_id: UUID, region: Region
) -> Iterator[tuple[SortKey, FieldSearchResult]]:
    now = transaction.now
    range_start, range_end = get_search_range(query, now)
    parameters = {"now": now, "range_start": range_start, "range_end": range_end}
    has_time_filter = (query.date, query.start_hour, query.end_hour) != (None, None, None)
    batch_size = (query.limit + 1) * (CANDIDATES_PER_RESULT if has_time_filter else 1)
    sort_key: SortKey | None = decode_cursor(query.cursor, [float, UUID]) if query.cursor else None
    while True:
        statement = select_candidates(query, user_id, region, sort_key).limit(batch_size)
        rows = transaction.session.execute(statement, parameters).all()
        for field, distance_km, periods in rows:
            sort_key = (distance_km, field.id)
            free_slots = iterate_free_slots(field, OccupancyMap(periods), query, now)
            next_free_slots = list(islice(free_slots, FREE_SLOT_COUNT))
            if next_free_slots or not has_time_filter:
                result = FieldSearchResult(
                    **vars(build_field_response(field)),
                    distance_km=round(distance_km, 2),
                    next_free_slots=next_free_slots,
                )
                yield sort_key, result
        if len(rows) < batch_size:
            return
        batch_size = min(batch_size * BATCH_GROWTH_FACTOR, MAX_BATCH_SIZE)


def search_listed_fields(
    transaction: Transaction, query: FieldSearchQuery, user: OnboardedCaller
) -> Page[FieldSearchResult]:
    region = transaction.session.get_one(Region, user.region_id)
    results = list(islice(iterate_results(transaction, query, user.id, region), query.limit + 1))
    has_next_page = len(results) > query.limit
    return Page(
        items=[result for _, result in results[: query.limit]],
        next_cursor=encode_cursor(results[query.limit - 1][0]) if has_next_page else None,
    )
