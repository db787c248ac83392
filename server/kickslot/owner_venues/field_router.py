"""Every change returns the field's whole complex, since it can also complete a set-up step."""

from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentOwner
from kickslot.core.runtime import AppRuntime
from kickslot.owner_venues.fields import (
    add_field,
    append_photo,
    edit_field,
    remove_photo,
    reorder_photos,
    replace_price_rules,
)
from kickslot.owner_venues.locking import lock_owned_complex, lock_owned_field
from kickslot.owner_venues.price_rules import build_price_preview
from kickslot.owner_venues.responses import build_complex_response
from kickslot.owner_venues.schemas import (
    FieldActivationRequest,
    FieldRequest,
    OwnerComplexResponse,
    PhotoOrderRequest,
    PricePreviewResponse,
    PriceRuleListRequest,
)
from kickslot.venues.service import get_owned_field

router = APIRouter(prefix="/owner", tags=["complexes"])


@router.post("/complexes/{complex_id}/fields", status_code=201)
def create_field(
    complex_id: UUID, request: FieldRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        complex_ = lock_owned_complex(transaction, owner.id, complex_id)
        add_field(transaction, complex_, request)
        return build_complex_response(transaction, complex_)


@router.put("/fields/{field_id}")
def update_field(
    field_id: UUID, request: FieldRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        field = lock_owned_field(transaction, owner.id, field_id)
        edit_field(transaction, field, request)
        return build_complex_response(transaction, field.complex)


@router.put("/fields/{field_id}/activation")
def set_field_activation(
    field_id: UUID, request: FieldActivationRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        field = lock_owned_field(transaction, owner.id, field_id)
        field.is_active = request.is_active
        return build_complex_response(transaction, field.complex)


@router.put("/fields/{field_id}/photos/{photo_id}")
def add_field_photo(
    field_id: UUID, photo_id: UUID, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        field = lock_owned_field(transaction, owner.id, field_id)
        append_photo(transaction, field, photo_id)
        return build_complex_response(transaction, field.complex)


@router.delete("/fields/{field_id}/photos/{photo_id}")
def remove_field_photo(
    field_id: UUID, photo_id: UUID, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        field = lock_owned_field(transaction, owner.id, field_id)
        remove_photo(field, photo_id)
        return build_complex_response(transaction, field.complex)


@router.put("/fields/{field_id}/photo-order")
def set_field_photo_order(
    field_id: UUID, request: PhotoOrderRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        field = lock_owned_field(transaction, owner.id, field_id)
        reorder_photos(field, request.photo_ids)
        return build_complex_response(transaction, field.complex)


@router.put("/fields/{field_id}/price-rules")
def set_price_rules(
    field_id: UUID, request: PriceRuleListRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        field = lock_owned_field(transaction, owner.id, field_id)
        replace_price_rules(field, request)
        return build_complex_response(transaction, field.complex)


@router.get("/fields/{field_id}/price-preview")
def get_price_preview(
    field_id: UUID, owner: CurrentOwner, runtime: AppRuntime
) -> PricePreviewResponse:
    with runtime.begin_read() as transaction:
        return build_price_preview(get_owned_field(transaction, owner.id, field_id))
