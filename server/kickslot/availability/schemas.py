from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from typing_extensions import TypedDict

from kickslot.bookings.events import SlotStatus
from kickslot.core.pagination import PageQuery
from kickslot.core.schemas import EndHour, Latitude, LocalDate, Longitude, ResponseModel, StartHour
from kickslot.slot_alerts.schemas import SlotAlertResponse
from kickslot.venues.models import Surface
from kickslot.venues.schemas import FieldFormat, FieldResponse

MAX_RADIUS_KM = 100
DateTimeText = Annotated[str, Field(json_schema_extra={"format": "date-time"})]


class FieldSearchQuery(PageQuery):
    surface: Surface | None = None
    format: FieldFormat | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius: float | None = Field(default=None, gt=0, le=MAX_RADIUS_KM, description="In km.")
    date: LocalDate | None = None
    start_hour: StartHour | None = None
    end_hour: EndHour | None = Field(default=None, description="Exclusive.")
    favourites_only: bool = Field(
        default=False, description="In any region, unless `radius` is set."
    )

    @model_validator(mode="after")
    def validate_location(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("A location needs both a latitude and a longitude.")
        return self


# The grid is built from dictionaries: a model per slot is several times slower.
class SlotResponse(TypedDict):
    start: DateTimeText
    end: DateTimeText
    status: SlotStatus
    price: int
    fee: int


class GridDay(TypedDict):
    date: date
    slots: list[SlotResponse]


class GridResponse(TypedDict):
    days: list[GridDay]


class FieldSearchResult(FieldResponse):
    distance_km: float
    next_free_slots: list[SlotResponse]


class OwnBookingPeriod(ResponseModel):
    id: UUID
    start: datetime
    end: datetime
    # Requesting the same period with `POST /bookings` resumes such a hold.
    is_checkout_hold: bool


class FieldUserState(ResponseModel):
    is_favourite: bool
    alerts: list[SlotAlertResponse]
    bookings: list[OwnBookingPeriod]


class RebookingOption(ResponseModel):
    field_id: UUID
    field_name: str
    start: datetime
    end: datetime
    total: int
    currency: str


class RebookingOffer(ResponseModel):
    target_start: datetime
    is_target_free: bool
    # The target alone if it is free. Otherwise the free periods nearest to it, nearest first.
    options: list[RebookingOption]
