from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from kickslot.accounts.authentication import CurrentUser
from kickslot.availability.grid import build_grid
from kickslot.availability.schemas import FieldSearchQuery, FieldSearchResult, GridResponse
from kickslot.availability.search import search_listed_fields
from kickslot.core.errors import require_found
from kickslot.core.pagination import Page
from kickslot.core.runtime import AppRuntime
from kickslot.venues.schemas import FieldResponse
from kickslot.venues.service import build_field_response, find_listed_field

router = APIRouter(prefix="/fields")


@router.get("", tags=["fields", "account", "bookings"])
def search_fields(
    query: Annotated[FieldSearchQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[FieldSearchResult]:
    """With a date or an hour, only fields that have a free slot then are returned."""
    with runtime.begin_read() as transaction:
        return search_listed_fields(transaction, query, user.region_id)


@router.get("/{field_id}", tags=["fields"])
def get_field(field_id: UUID, user: CurrentUser, runtime: AppRuntime) -> FieldResponse:
    with runtime.begin_read() as transaction:
        return build_field_response(
            require_found(find_listed_field(transaction, field_id), "field")
        )


@router.get("/{field_id}/slots", tags=["fields", "bookings"], response_model=GridResponse)
def get_slot_grid(field_id: UUID, user: CurrentUser, runtime: AppRuntime) -> Response:
    with runtime.begin_read() as transaction:
        return Response(to_json(build_grid(transaction, field_id)), media_type="application/json")
