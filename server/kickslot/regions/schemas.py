from uuid import UUID

from kickslot.core.schemas import Coordinates, ResponseModel


class RegionResponse(ResponseModel):
    id: UUID
    name: str
    city: str
    centre: Coordinates
    radius_km: float
    currency: str
    time_zone: str


class RegionListResponse(ResponseModel):
    items: list[RegionResponse]


class LocatedRegionResponse(ResponseModel):
    region: RegionResponse | None
