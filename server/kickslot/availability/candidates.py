"""The statement behind a search: listed fields, nearest first, with what occupies them."""

from functools import cache
from math import cos, radians
from typing import Any

from sqlalchemy import Float, Select, Text, Uuid, bindparam, cast, func, select, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.availability.favourites import build_favourite_condition
from kickslot.availability.occupied_slots import OCCUPIED_PERIODS_COLUMN
from kickslot.availability.schemas import FieldSearchQuery
from kickslot.core.database import AsyncReadPool
from kickslot.core.geography import KM_PER_DEGREE, build_distance_km
from kickslot.regions.models import Region
from kickslot.venues.models import IS_FIELD_LISTED, Complex, Field
from kickslot.venues.service import FIELD_COLUMNS, FieldRow

Parameters = dict[str, Any]

REGION_STATEMENT = select(Region.lat, Region.lng, Region.radius_km).where(
    Region.id == bindparam("region_id")
)
DISTANCE_KM = build_distance_km(
    Complex.lat, Complex.lng, bindparam("lat", type_=Float), bindparam("lng", type_=Float)
)
# A condition applies when the parameter that names it is bound.
CONDITIONS_BY_PARAMETER = {
    "region_id": Complex.region_id == bindparam("region_id"),
    "user_id": build_favourite_condition(bindparam("user_id")),
    "min_lat": Complex.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    "min_lng": Complex.lng.between(bindparam("min_lng"), bindparam("max_lng")),
    "radius_km": bindparam("radius_km", type_=Float) >= DISTANCE_KM,
    "surface": Field.surface == bindparam("surface"),
    "format": Field.format == bindparam("format"),
    "after_id": tuple_(DISTANCE_KM, Field.id)
    > tuple_(bindparam("after_km", type_=Float), bindparam("after_id", type_=Uuid)),
}


@cache
def select_candidates(parameter_names: frozenset[str]) -> Select[Any]:
    """Cached, since building this statement takes longer than running it.

    It returns one JSON array, which decodes several times faster than the same rows.
    """
    conditions = [
        condition for name, condition in CONDITIONS_BY_PARAMETER.items() if name in parameter_names
    ]
    candidates = (
        select(
            *FIELD_COLUMNS,
            Field.price_rules,
            # As text, so that it is parsed once per complex.
            cast(Complex.opening_hours, Text).label("opening_hours_json"),
            Complex.time_zone,
            DISTANCE_KM.label("distance_km"),
            OCCUPIED_PERIODS_COLUMN.label("occupied_periods"),
        )
        .join_from(Field, Complex)
        .where(IS_FIELD_LISTED, *conditions)
        .order_by(DISTANCE_KM, Field.id)
        .limit(bindparam("batch_size"))
        .subquery()
    )
    rows = aggregate_order_by(candidates.table_valued(), candidates.c.distance_km, candidates.c.id)
    return select(func.json_agg(rows))


async def fetch_candidates(pool: AsyncReadPool, parameters: Parameters) -> list[FieldRow]:
    async with pool.connect() as connection:
        rows = await connection.scalar(select_candidates(frozenset(parameters)), parameters)
    return [FieldRow(**row) for row in rows or ()]


def build_radius_parameters(lat: float, lng: float, radius_km: float) -> Parameters:
    """Adds a bounding box, which an index can serve. It has no longitudes at the antimeridian."""
    lat_delta = radius_km / KM_PER_DEGREE
    lng_delta = lat_delta / cos(radians(min(abs(lat) + lat_delta, 89.99)))
    parameters = {"radius_km": radius_km, "min_lat": lat - lat_delta, "max_lat": lat + lat_delta}
    if abs(lng) + lng_delta > 180:
        return parameters
    return parameters | {"min_lng": lng - lng_delta, "max_lng": lng + lng_delta}


async def build_filter_parameters(
    pool: AsyncReadPool, query: FieldSearchQuery, user: OnboardedCaller
) -> Parameters:
    """Without coordinates, search the complexes of the user's region and measure from its centre.

    Favourites are limited by an explicit radius only.
    """
    parameters: Parameters = {}
    lat, lng, radius_km = query.lat, query.lng, query.radius
    if lat is None or lng is None or radius_km is None:
        async with pool.connect() as connection:
            result = await connection.execute(REGION_STATEMENT, {"region_id": user.region_id})
        region = result.one()
        if lat is None or lng is None:
            lat, lng = float(region.lat), float(region.lng)
        elif not query.favourites_only:
            radius_km = region.radius_km
    if query.favourites_only:
        parameters["user_id"] = user.id
    elif query.lat is None:
        parameters["region_id"] = user.region_id
    if radius_km:
        parameters |= build_radius_parameters(lat, lng, radius_km)
    if query.surface:
        parameters["surface"] = query.surface
    if query.format:
        parameters["format"] = query.format.value
    return parameters | {"lat": lat, "lng": lng}
