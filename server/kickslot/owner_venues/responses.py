"""Builds an owner's view of their complexes, including the state of the set-up checklist."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from kickslot.bookings.models import SECURED_STATUSES, Booking
from kickslot.core.runtime import Transaction
from kickslot.core.schemas import Coordinates
from kickslot.media.service import build_image_response
from kickslot.owner_venues.price_rules import compute_rules_version
from kickslot.owner_venues.schemas import (
    ComplexStatus,
    OpeningPeriodSchema,
    OwnerComplexResponse,
    OwnerFieldResponse,
    PayoutStatus,
    PriceRuleResponse,
    SetupStep,
)
from kickslot.venues.models import Amenity, Complex, Field
from kickslot.venues.schemas import FieldFormat
from kickslot.venues.service import compute_average_rating
from kickslot.venues.slots import get_local_date


def get_complex_status(complex_: Complex) -> ComplexStatus:
    if complex_.suspended_at:
        return ComplexStatus.SUSPENDED
    return ComplexStatus.PUBLISHED if complex_.published_at else ComplexStatus.DRAFT


def get_payout_status(complex_: Complex) -> PayoutStatus:
    if complex_.payout_verified_at:
        return PayoutStatus.VERIFIED
    if complex_.payout_rejected_at:
        return PayoutStatus.REJECTED
    return PayoutStatus.PENDING if complex_.payout_account_id else PayoutStatus.NOT_CONNECTED


def list_completed_steps(
    complex_: Complex, fields: Sequence[Field], has_bookings: bool
) -> list[SetupStep]:
    active_fields = [field for field in fields if field.is_active]
    is_completed_by_step = {
        SetupStep.COMPLEX: True,
        SetupStep.PAYOUT: complex_.payout_verified_at is not None,
        SetupStep.FIELD: bool(active_fields),
        SetupStep.PHOTOS: any(field.photo_ids for field in active_fields),
        SetupStep.PRICES: any(field.price_rules for field in active_fields),
        SetupStep.BOOKINGS: has_bookings,
    }
    return [
        step for step in SetupStep if is_completed_by_step[step] or step in complex_.skipped_steps
    ]


def build_owner_field_response(field: Field) -> OwnerFieldResponse:
    return OwnerFieldResponse(
        id=field.id,
        name=field.name,
        surface=field.surface,
        format=FieldFormat(field.format),
        base_price=field.base_price,
        price_rules=[PriceRuleResponse.model_validate(rule) for rule in field.price_rules],
        price_rules_version=compute_rules_version(field.price_rules),
        photos=[build_image_response(photo_id) for photo_id in field.photo_ids],
        is_active=field.is_active,
        rating=compute_average_rating(field.rating_total, field.rating_count),
        rating_count=field.rating_count,
    )


def build_complex_responses(
    transaction: Transaction, complexes: Sequence[Complex]
) -> list[OwnerComplexResponse]:
    has_bookings = exists().where(
        Booking.field_id == Field.id, Booking.status.in_(SECURED_STATUSES)
    )
    rows = transaction.session.execute(
        select(Field, has_bookings)
        .where(Field.complex_id.in_([complex_.id for complex_ in complexes]))
        .order_by(Field.created_at, Field.name)
    ).all()
    booked_complex_ids = {field.complex_id for field, is_booked in rows if is_booked}
    fields_by_complex_id: defaultdict[UUID, list[Field]] = defaultdict(list)
    for field, _ in rows:
        fields_by_complex_id[field.complex_id].append(field)
    return [
        OwnerComplexResponse(
            id=complex_.id,
            name=complex_.name,
            region_id=complex_.region_id,
            address=complex_.address,
            phone=complex_.phone,
            location=Coordinates(lat=complex_.lat, lng=complex_.lng),
            amenities=[Amenity(amenity) for amenity in complex_.amenities],
            opening_hours=[OpeningPeriodSchema(**period) for period in complex_.opening_hours],
            deposit_pct=complex_.deposit_pct,
            currency=complex_.currency,
            time_zone=complex_.time_zone,
            today=get_local_date(transaction.now, complex_.time_zone),
            status=get_complex_status(complex_),
            payout_status=get_payout_status(complex_),
            completed_steps=list_completed_steps(
                complex_, fields_by_complex_id[complex_.id], complex_.id in booked_complex_ids
            ),
            fields=[
                build_owner_field_response(field) for field in fields_by_complex_id[complex_.id]
            ],
        )
        for complex_ in complexes
    ]


def build_complex_response(transaction: Transaction, complex_: Complex) -> OwnerComplexResponse:
    return build_complex_responses(transaction, [complex_])[0]
