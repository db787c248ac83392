from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.core.schemas import Coordinates
from kickslot.media.service import build_image_response
from kickslot.venues.models import IS_FIELD_LISTED, Amenity, Complex, Field
from kickslot.venues.pricing import FEE_PCT
from kickslot.venues.schemas import ComplexSummary, FieldFormat, FieldResponse


def select_listed_fields() -> Select[Field]:
    return select(Field).join(Complex).options(contains_eager(Field.complex)).where(IS_FIELD_LISTED)


def find_listed_field(transaction: Transaction, field_id: UUID) -> Field | None:
    return transaction.session.scalar(select_listed_fields().where(Field.id == field_id))


def get_owned_complex(transaction: Transaction, owner_id: UUID, complex_id: UUID) -> Complex:
    statement = select(Complex).where(Complex.id == complex_id, Complex.owner_id == owner_id)
    return require_found(transaction.session.scalar(statement), "complex")


def get_owned_field(transaction: Transaction, owner_id: UUID, field_id: UUID) -> Field:
    statement = select(Field).where(Field.id == field_id, Field.complex.has(owner_id=owner_id))
    return require_found(transaction.session.scalar(statement), "field")


def compute_average_rating(rating_total: int, rating_count: int) -> float | None:
    return round(rating_total / rating_count, 1) if rating_count else None


def build_field_response(field: Field) -> FieldResponse:
    complex_ = field.complex
    return FieldResponse(
        id=field.id,
        name=field.name,
        surface=field.surface,
        format=FieldFormat(field.format),
        base_price=field.base_price,
        currency=complex_.currency,
        deposit_pct=complex_.deposit_pct,
        fee_pct=FEE_PCT,
        photos=[build_image_response(photo_id) for photo_id in field.photo_ids],
        rating=compute_average_rating(field.rating_total, field.rating_count),
        rating_count=field.rating_count,
        complex=ComplexSummary(
            id=complex_.id,
            name=complex_.name,
            address=complex_.address,
            phone=complex_.phone,
            location=Coordinates(lat=complex_.lat, lng=complex_.lng),
            amenities=[Amenity(amenity) for amenity in complex_.amenities],
        ),
    )
