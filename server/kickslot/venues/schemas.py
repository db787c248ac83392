import re
from enum import IntEnum
from uuid import UUID

from kickslot.core.schemas import Coordinates, ResponseModel
from kickslot.media.schemas import ImageResponse
from kickslot.venues.models import Amenity, Surface

PHONE_PATTERN = re.compile(r"\(?\+?(?:[ ().-]*[0-9]){6,15}\)?")


def validate_phone(phone: str) -> str:
    if not PHONE_PATTERN.fullmatch(phone):
        raise ValueError("Enter a phone number with 6 to 15 digits.")
    return phone


class FieldFormat(IntEnum):
    FIVE_A_SIDE = 5
    SEVEN_A_SIDE = 7


class ComplexSummary(ResponseModel):
    id: UUID
    name: str
    address: str
    phone: str
    location: Coordinates
    amenities: list[Amenity]


class FieldResponse(ResponseModel):
    id: UUID
    name: str
    surface: Surface
    format: FieldFormat
    base_price: int
    currency: str
    deposit_pct: int
    fee_pct: int
    photos: list[ImageResponse]
    rating: float | None
    rating_count: int
    complex: ComplexSummary
