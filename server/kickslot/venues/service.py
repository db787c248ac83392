from types import SimpleNamespace
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager

from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.media.service import build_image_response
from kickslot.venues.models import IS_FIELD_LISTED, Complex, Field
from kickslot.venues.pricing import FEE_PCT
from kickslot.venues.schemas import FieldResponse

# What `build_field_values` reads, for statements that skip the cost of loading entities.
FIELD_COLUMNS = (
    Field.id,
    Field.complex_id,
    Field.name,
    Field.surface,
    Field.format,
    Field.base_price,
    Field.photo_ids,
    Field.rating_total,
    Field.rating_count,
    Complex.name.label("complex_name"),
    Complex.currency,
    Complex.deposit_pct,
    Complex.address,
    Complex.phone,
    Complex.lat,
    Complex.lng,
    Complex.amenities,
)
FieldRow = SimpleNamespace
LISTED_FIELDS_STATEMENT = (
    select(Field).join(Complex).options(contains_eager(Field.complex)).where(IS_FIELD_LISTED)
)
LISTED_FIELD_STATEMENT = LISTED_FIELDS_STATEMENT.where(Field.id == bindparam("field_id"))


def find_listed_field(transaction: Transaction, field_id: UUID) -> Field | None:
    return transaction.session.scalar(LISTED_FIELD_STATEMENT, {"field_id": field_id})


def get_owned_complex(transaction: Transaction, owner_id: UUID, complex_id: UUID) -> Complex:
    statement = select(Complex).where(Complex.id == complex_id, Complex.owner_id == owner_id)
    return require_found(transaction.session.scalar(statement), "complex")


def get_owned_field(transaction: Transaction, owner_id: UUID, field_id: UUID) -> Field:
    statement = select(Field).where(Field.id == field_id, Field.complex.has(owner_id=owner_id))
    return require_found(transaction.session.scalar(statement), "field")


def compute_average_rating(rating_total: int, rating_count: int) -> float | None:
    return round(rating_total / rating_count, 1) if rating_count else None


def build_field_values(
    field: Field | FieldRow, complex_: Complex | FieldRow, complex_name: str
) -> dict[str, Any]:
    """Return the input of `FieldResponse`, from entities or from a row of `FIELD_COLUMNS`."""
    return {
        "id": field.id,
        "name": field.name,
        "surface": field.surface,
        "format": field.format,
        "basePrice": field.base_price,
        "currency": complex_.currency,
        "depositPct": complex_.deposit_pct,
        "feePct": FEE_PCT,
        "photos": [build_image_response(photo_id) for photo_id in field.photo_ids],
        "rating": compute_average_rating(field.rating_total, field.rating_count),
        "ratingCount": field.rating_count,
        "complex": {
            "id": field.complex_id,
            "name": complex_name,
            "address": complex_.address,
            "phone": complex_.phone,
            "location": {"lat": complex_.lat, "lng": complex_.lng},
            "amenities": complex_.amenities,
        },
    }


def build_field_response(field: Field) -> FieldResponse:
    return FieldResponse(**build_field_values(field, field.complex, field.complex.name))
