from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentOwner
from kickslot.core.runtime import AppRuntime
from kickslot.owner_venues.complexes import (
    add_complex,
    edit_complex,
    list_complexes,
    publish_complex,
)
from kickslot.owner_venues.locking import lock_owned_complex
from kickslot.owner_venues.payouts import open_payout_page, reconcile_payout_account
from kickslot.owner_venues.responses import build_complex_response, build_complex_responses
from kickslot.owner_venues.schemas import (
    ComplexRequest,
    OwnerComplexListResponse,
    OwnerComplexResponse,
    PayoutPageResponse,
    PublicationRequest,
    SkipStepRequest,
    TimeZoneListResponse,
)
from kickslot.owner_venues.time_zones import list_time_zone_names
from kickslot.venues.service import get_owned_complex

router = APIRouter(prefix="/owner")


@router.get("/time-zones")
def list_time_zones(owner: CurrentOwner) -> TimeZoneListResponse:
    return TimeZoneListResponse(items=list_time_zone_names())


@router.get("/complexes", tags=["complexes", "bookings"])
def list_owner_complexes(owner: CurrentOwner, runtime: AppRuntime) -> OwnerComplexListResponse:
    with runtime.begin_read() as transaction:
        complexes = list_complexes(transaction, owner.id)
        return OwnerComplexListResponse(items=build_complex_responses(transaction, complexes))


@router.post("/complexes", status_code=201, tags=["complexes"])
def create_complex(
    request: ComplexRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        return build_complex_response(transaction, add_complex(transaction, owner.id, request))


@router.put("/complexes/{complex_id}", tags=["complexes"])
def update_complex(
    complex_id: UUID, request: ComplexRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        complex_ = lock_owned_complex(transaction, owner.id, complex_id)
        edit_complex(transaction, complex_, request)
        return build_complex_response(transaction, complex_)


@router.post("/complexes/{complex_id}/skipped-steps", tags=["complexes"])
def skip_setup_step(
    complex_id: UUID, request: SkipStepRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        complex_ = lock_owned_complex(transaction, owner.id, complex_id)
        complex_.skipped_steps = sorted({*complex_.skipped_steps, request.step.value})
        return build_complex_response(transaction, complex_)


@router.put("/complexes/{complex_id}/publication", tags=["complexes"])
def set_complex_publication(
    complex_id: UUID, request: PublicationRequest, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    with runtime.begin_transaction() as transaction:
        complex_ = lock_owned_complex(transaction, owner.id, complex_id)
        if request.is_published:
            publish_complex(transaction, complex_)
        else:
            complex_.published_at = None
        return build_complex_response(transaction, complex_)


@router.post("/complexes/{complex_id}/payout-account", tags=["complexes"])
def connect_payout_account(
    complex_id: UUID, owner: CurrentOwner, runtime: AppRuntime
) -> PayoutPageResponse:
    with runtime.begin_read() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
    return PayoutPageResponse(url=open_payout_page(runtime, complex_))


@router.post("/complexes/{complex_id}/payout-account/refresh", tags=["complexes"])
def refresh_payout_account(
    complex_id: UUID, owner: CurrentOwner, runtime: AppRuntime
) -> OwnerComplexResponse:
    """Ask the processor for the account's state, without waiting for the next poll."""
    with runtime.begin_read() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
    reconcile_payout_account(runtime, complex_)
    with runtime.begin_read() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
        return build_complex_response(transaction, complex_)
