from fastapi import APIRouter
from sqlalchemy import select

from kickslot.core.runtime import AppRuntime
from kickslot.core.schemas import Coordinates
from kickslot.regions.models import Region
from kickslot.regions.schemas import LocatedRegionResponse, RegionListResponse
from kickslot.regions.service import build_region_response, find_region_at

# Plain rows cost less to load than entities.
REGIONS_STATEMENT = select(
    Region.id,
    Region.name,
    Region.city,
    Region.lat,
    Region.lng,
    Region.radius_km,
    Region.currency,
    Region.time_zone,
).order_by(Region.city, Region.name)

router = APIRouter()


@router.get("/regions", tags=["regions"])
def list_regions(runtime: AppRuntime) -> RegionListResponse:
    with runtime.begin_read() as transaction:
        regions = transaction.session.execute(REGIONS_STATEMENT)
        return RegionListResponse(items=[build_region_response(region) for region in regions])


@router.post("/regions/locate")
def locate_region(point: Coordinates, runtime: AppRuntime) -> LocatedRegionResponse:
    with runtime.begin_read() as transaction:
        region = find_region_at(transaction, point)
        return LocatedRegionResponse(region=build_region_response(region) if region else None)
