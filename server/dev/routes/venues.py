"""Lets an end-to-end flow create a region and fields that no other flow uses."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter

from dev.factories import add_complex, add_field, add_region
from kickslot.accounts.authentication import CurrentOwner
from kickslot.accounts.models import User
from kickslot.core.runtime import AppRuntime
from kickslot.core.schemas import RequestModel
from kickslot.regions.models import Region
from kickslot.regions.schemas import RegionResponse
from kickslot.regions.service import build_region_response
from kickslot.venues.schemas import FieldResponse
from kickslot.venues.service import build_field_response

router = APIRouter()


class DevComplexRequest(RequestModel):
    """The dictionaries override columns, by their snake_case names."""

    region_id: UUID
    complex: dict[str, Any]
    fields: list[dict[str, Any]]


@router.post("/dev/regions")
def create_region(columns: dict[str, Any], runtime: AppRuntime) -> RegionResponse:
    with runtime.begin_transaction() as transaction:
        return build_region_response(add_region(transaction, **columns))


@router.post("/dev/complexes")
def create_listed_complex(
    request: DevComplexRequest, caller: CurrentOwner, runtime: AppRuntime
) -> list[FieldResponse]:
    with runtime.begin_transaction() as transaction:
        owner = transaction.session.get_one(User, caller.id)
        region = transaction.session.get_one(Region, request.region_id)
        complex_ = add_complex(transaction, owner, region, **request.complex)
        fields = [add_field(transaction, complex_, **columns) for columns in request.fields]
        return [build_field_response(field) for field in fields]
