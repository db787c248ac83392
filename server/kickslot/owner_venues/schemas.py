import re
from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from kickslot.core.schemas import Coordinates, EndHour, RequestModel, ResponseModel, StartHour
from kickslot.media.schemas import ImageResponse
from kickslot.owner_venues.time_zones import list_time_zone_names
from kickslot.venues.models import Amenity, Surface
from kickslot.venues.schemas import FieldFormat, validate_phone

MAX_PHOTO_COUNT = 10
MAX_RULE_COUNT = 20
MULTIPLIER_PATTERN = re.compile(r"[x×]? *(?P<whole>[0-9]?)(?:[.,](?P<fraction>[0-9]{0,2})0*)?")

Weekday = Annotated[int, Field(ge=1, le=7)]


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


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zone_names():
        raise ValueError("Choose a time zone from the list.")
    return time_zone


def validate_opening_hours(periods: list[OpeningPeriodSchema]) -> list[OpeningPeriodSchema]:
    if not periods:
        raise ValueError("Open on at least one day.")
    if len({period.weekday for period in periods}) < len(periods):
        raise ValueError("Give each day one opening and one closing time.")
    return sorted(periods, key=lambda period: period.weekday)


def parse_multiplier_pct(text: str) -> int:
    """Parse a typed multiplier: "1,5" is 150. The ValueError's text is for the user."""
    if match := MULTIPLIER_PATTERN.fullmatch(text):
        multiplier_pct = int(match["whole"] + (match["fraction"] or "").ljust(2, "0"))
        if 50 <= multiplier_pct <= 300:
            return multiplier_pct
    raise ValueError("Enter a number from 0.5 to 3, with at most two decimals.")


def validate_multiplier(text: str) -> str:
    parse_multiplier_pct(text)
    return text


class ComplexRequest(RequestModel):
    name: Annotated[str, Field(min_length=2, max_length=60)]
    phone: Annotated[str, Field(min_length=1, max_length=30), AfterValidator(validate_phone)]
    region_id: UUID
    address: Annotated[str, Field(min_length=5, max_length=160)]
    location: Coordinates
    # The region's, if omitted.
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] | None = None
    amenities: Annotated[list[Amenity], Field(max_length=len(Amenity))]
    opening_hours: Annotated[list[OpeningPeriodSchema], AfterValidator(validate_opening_hours)]
    deposit_pct: Annotated[int, Field(ge=10, le=100)]


class SkipStepRequest(RequestModel):
    step: Literal[SetupStep.PHOTOS, SetupStep.PRICES, SetupStep.BOOKINGS]


class PublicationRequest(RequestModel):
    is_published: bool


class FieldRequest(RequestModel):
    name: Annotated[str, Field(min_length=1, max_length=40)]
    surface: Surface
    format: FieldFormat
    # As typed, in the complex's currency.
    base_price: Annotated[str, Field(min_length=1, max_length=24)]


class FieldActivationRequest(RequestModel):
    is_active: bool


class PhotoOrderRequest(RequestModel):
    photo_ids: Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT)]


class PriceRuleRequest(RequestModel):
    weekdays: Annotated[list[Weekday], Field(min_length=1, max_length=7)]
    start_hour: StartHour
    end_hour: EndHour
    # As typed.
    multiplier: Annotated[str, Field(max_length=12), AfterValidator(validate_multiplier)]


class PriceRuleListRequest(RequestModel):
    rules: list[PriceRuleRequest]
    # The field's `price_rules_version` when the owner started editing.
    base_version: Annotated[str, Field(max_length=64)]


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
    price_rules_version: str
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


class PayoutPageResponse(ResponseModel):
    url: str


class TimeZoneListResponse(ResponseModel):
    items: list[str]


class PricePeriodResponse(ResponseModel):
    """Consecutive open hours at one price. `total` includes the management fee."""

    start_hour: int
    end_hour: int
    price: int
    total: int


class PriceDayResponse(ResponseModel):
    weekday: int
    periods: list[PricePeriodResponse]


class PricePreviewResponse(ResponseModel):
    days: list[PriceDayResponse]
    fee_pct: int
    # Rules that change no price, for example because earlier rules cover their hours.
    unused_rule_indexes: list[int]
