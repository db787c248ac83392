from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickslot.accounts.authentication import CurrentOwner
from kickslot.core.runtime import AppRuntime
from kickslot.owner_schedule import blocks, closures, grid
from kickslot.owner_schedule.schemas import (
    BlockRequest,
    ClosureImpact,
    ClosureRequest,
    ScheduleQuery,
    ScheduleResponse,
    SlotSelectionRequest,
)
from kickslot.venues.service import get_owned_complex

router = APIRouter(prefix="/owner/complexes/{complex_id}")


@router.get("/schedule", tags=["bookings", "complexes"])
def get_schedule(
    complex_id: UUID,
    query: Annotated[ScheduleQuery, Query()],
    owner: CurrentOwner,
    runtime: AppRuntime,
) -> ScheduleResponse:
    with runtime.begin_read() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
        return grid.build_schedule(transaction, complex_, query.date)


@router.post("/block", status_code=204, tags=["bookings"])
def block_slots(
    complex_id: UUID, request: BlockRequest, owner: CurrentOwner, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
        blocks.block_slots(transaction, complex_, request.slots, request.reason)


@router.post("/unblock", status_code=204, tags=["bookings"])
def unblock_slots(
    complex_id: UUID, request: SlotSelectionRequest, owner: CurrentOwner, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
        blocks.unblock_slots(transaction, complex_, request.slots)


@router.post("/closures/preview")
def preview_closure(
    complex_id: UUID, request: ClosureRequest, owner: CurrentOwner, runtime: AppRuntime
) -> ClosureImpact:
    with runtime.begin_read() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
        periods = closures.list_closure_periods(transaction, complex_, request)
        return closures.compute_impact(transaction, complex_, periods)


@router.post("/closures", status_code=201, tags=["bookings"])
def create_closure(
    complex_id: UUID, request: ClosureRequest, owner: CurrentOwner, runtime: AppRuntime
) -> ClosureImpact:
    with runtime.begin_transaction() as transaction:
        complex_ = get_owned_complex(transaction, owner.id, complex_id)
        return closures.close_fields(transaction, complex_, request)
