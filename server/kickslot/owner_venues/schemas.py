from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kickslot.core.schemas import Coordinates, RequestModel, ResponseModel
from kickslot.media.schemas import ImageResponse
from kickslot.venues.models import Amenity, Surface
from kickslot.venues.schemas import FieldFormat

Weekday = Annotated[int, Field(ge=1, le=7)]
StartHour = Annotated[int, Field(ge=0, le=23)]
EndHour = Annotated[int, Field(ge=0, le=24)]


class ComplexStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    SUSPENDED = "suspended"


class PayoutStatus(StrEnum):
    NOT_CONNECTED = "not_connected"
    PENDING = "pending"
    REJECTED = "rejected"
    VERIFIED = "verified"


class SetupStep(StrEnum):
    COMPLEX = "complex"
    PAYOUT = "payout"
    FIELD = "field"
    PHOTOS = "photos"
    PRICES = "prices"
    BOOKINGS = "bookings"


class OpeningPeriodSchema(RequestModel):
    """A `closeHour` at or before `openHour` is on the next day."""

    weekday: Weekday
    open_hour: StartHour
    close_hour: EndHour


class PriceRuleResponse(ResponseModel):
    weekdays: list[int]
    start_hour: int
    end_hour: int
    multiplier_pct: int


class OwnerFieldResponse(ResponseModel):
    id: UUID
    name: str
    surface: Surface
    format: FieldFormat
    base_price: int
    price_rules: list[PriceRuleResponse]
    photos: list[ImageResponse]
    is_active: bool
    rating: float | None
    rating_count: int


class OwnerComplexResponse(ResponseModel):
    id: UUID
    name: str
    region_id: UUID
    address: str
    phone: str
    location: Coordinates
    amenities: list[Amenity]
    opening_hours: list[OpeningPeriodSchema]
    deposit_pct: int
    currency: str
    time_zone: str
    today: date
    status: ComplexStatus
    payout_status: PayoutStatus
    completed_steps: list[SetupStep]
    fields: list[OwnerFieldResponse]


class OwnerComplexListResponse(ResponseModel):
    items: list[OwnerComplexResponse]
