from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from kickslot.core.errors import InvalidFieldError
from kickslot.core.geography import build_distance_km
from kickslot.core.runtime import Transaction
from kickslot.core.schemas import Coordinates
from kickslot.regions.models import Region
from kickslot.regions.schemas import RegionResponse


def get_chosen_region(transaction: Transaction, region_id: UUID) -> Region:
    """Return the region that a request's `regionId` input names."""
    region = transaction.session.get(Region, region_id)
    if region is None:
        raise InvalidFieldError("regionId", "Choose a city from the list.")
    return region


def find_region_at(transaction: Transaction, point: Coordinates) -> Region | None:
    """Of the regions that contain `point`, return the one with the nearest centre."""
    distance_km = build_distance_km(Region.lat, Region.lng, point.lat, point.lng)
    return transaction.session.scalar(
        select(Region).where(distance_km <= Region.radius_km).order_by(distance_km).limit(1)
    )


def build_region_response(region: Region | Row[*tuple[Any, ...]]) -> RegionResponse:
    return RegionResponse(
        id=region.id,
        name=region.name,
        city=region.city,
        centre=Coordinates(lat=region.lat, lng=region.lng),
        radius_km=region.radius_km,
        currency=region.currency,
        time_zone=region.time_zone,
    )
