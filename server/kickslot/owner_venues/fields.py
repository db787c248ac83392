from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kickslot.core.errors import ConflictError, InvalidFieldError, InvalidRequestError
from kickslot.core.money import format_amount, parse_amount_input
from kickslot.core.runtime import Transaction
from kickslot.media.service import require_own_image
from kickslot.owner_venues.price_rules import compute_rules_version, convert_rules
from kickslot.owner_venues.schemas import MAX_PHOTO_COUNT, FieldRequest, PriceRuleListRequest
from kickslot.venues.models import Complex, Field

MAX_FIELD_COUNT = 30
# The lowest price whose deposit is still one minor unit at ×0.5 and 10%.
MIN_BASE_PRICE = 10


def list_fields(transaction: Transaction, complex_: Complex) -> Sequence[Field]:
    return transaction.session.scalars(select(Field).where(Field.complex_id == complex_.id)).all()


def parse_base_price(text: str, currency: str) -> int:
    base_price = parse_amount_input("basePrice", text, currency)
    if base_price < MIN_BASE_PRICE:
        message = f"Enter at least {format_amount(MIN_BASE_PRICE, currency)}."
        raise InvalidFieldError("basePrice", message)
    return base_price


def edit_field(transaction: Transaction, field: Field, request: FieldRequest) -> None:
    # Unique names also keep a repeated request from creating a second field.
    for other_field in list_fields(transaction, field.complex):
        if other_field is not field and other_field.name.casefold() == request.name.casefold():
            raise InvalidFieldError("name", "This complex already has a field with this name.")
    field.base_price = parse_base_price(request.base_price, field.complex.currency)
    field.name = request.name
    field.surface = request.surface
    field.format = request.format.value


def add_field(transaction: Transaction, complex_: Complex, request: FieldRequest) -> None:
    if len(list_fields(transaction, complex_)) >= MAX_FIELD_COUNT:
        message = f"A complex can have up to {MAX_FIELD_COUNT} fields."
        raise InvalidRequestError("too_many_fields", message)
    field = Field(created_at=transaction.now, complex=complex_)
    edit_field(transaction, field, request)
    transaction.session.add(field)


def append_photo(transaction: Transaction, field: Field, photo_id: UUID) -> None:
    if photo_id in field.photo_ids:
        return
    require_own_image(transaction, field.complex.owner_id, photo_id, "photoId")
    if len(field.photo_ids) >= MAX_PHOTO_COUNT:
        message = f"A field can have up to {MAX_PHOTO_COUNT} photos. Remove one first."
        raise InvalidRequestError("too_many_photos", message)
    field.photo_ids = [*field.photo_ids, photo_id]


def remove_photo(field: Field, photo_id: UUID) -> None:
    field.photo_ids = [other_id for other_id in field.photo_ids if other_id != photo_id]


def reorder_photos(field: Field, photo_ids: list[UUID]) -> None:
    if sorted(photo_ids) != sorted(field.photo_ids):
        raise ConflictError("photos_changed", "The photos have just changed. Try again.")
    field.photo_ids = photo_ids


def replace_price_rules(field: Field, request: PriceRuleListRequest) -> None:
    rules = convert_rules(request.rules)
    is_retry = rules == field.price_rules
    if not is_retry and request.base_version != compute_rules_version(field.price_rules):
        message = "These rules were just changed on another device. Check the list and try again."
        raise ConflictError("rules_changed", message)
    field.price_rules = rules
