from uuid import UUID

import orjson
from fastapi import APIRouter, Request, Response

from kickslot.accounts.authentication import CurrentUser
from kickslot.availability.favourites import add_favourite, remove_favourite
from kickslot.availability.grid import build_grid
from kickslot.availability.rebooking import build_offer
from kickslot.availability.schemas import (
    FieldSearchQuery,
    FieldSearchResult,
    FieldUserState,
    GridResponse,
    RebookingOffer,
)
from kickslot.availability.search import search_listed_fields
from kickslot.availability.user_state import build_user_state
from kickslot.bookings.service import get_visible_booking
from kickslot.core.errors import require_found
from kickslot.core.pagination import Page
from kickslot.core.query_models import describe_query, parse_query
from kickslot.core.runtime import AppRuntime
from kickslot.venues.schemas import FieldResponse
from kickslot.venues.service import build_field_response, find_listed_field

router = APIRouter()


def create_json_response(content: object) -> Response:
    """Skips FastAPI's validation of `content`, which costs more than building it."""
    return Response(orjson.dumps(content), media_type="application/json")


@router.get(
    "/fields",
    tags=["fields", "account", "bookings", "favourites"],
    response_model=Page[FieldSearchResult],
    openapi_extra=describe_query(FieldSearchQuery),
)
async def search_fields(request: Request, user: CurrentUser, runtime: AppRuntime) -> Response:
    """With a date or an hour, only fields that have a free slot then are returned."""
    query = parse_query(FieldSearchQuery, request)
    now = runtime.adapters.clock.get_time()
    page = await search_listed_fields(runtime.async_read_pool, now, query, user)
    return create_json_response(page)


@router.get("/fields/{field_id}", tags=["fields"])
def get_field(field_id: UUID, user: CurrentUser, runtime: AppRuntime) -> FieldResponse:
    with runtime.begin_read() as transaction:
        return build_field_response(
            require_found(find_listed_field(transaction, field_id), "field")
        )


@router.get("/fields/{field_id}/slots", tags=["fields", "bookings"], response_model=GridResponse)
async def get_slot_grid(field_id: UUID, user: CurrentUser, runtime: AppRuntime) -> Response:
    now = runtime.adapters.clock.get_time()
    async with runtime.async_read_pool.connect() as connection:
        grid = await build_grid(connection, now, field_id)
    return create_json_response(grid)


@router.get("/fields/{field_id}/user-state", tags=["bookings", "favourites", "slot_alerts"])
def get_field_user_state(field_id: UUID, user: CurrentUser, runtime: AppRuntime) -> FieldUserState:
    """The caller's favourite mark, slot alerts, holds and bookings on this field."""
    with runtime.begin_read() as transaction:
        return build_user_state(transaction, user.id, field_id)


@router.put("/fields/{field_id}/favourite", tags=["favourites"], status_code=204)
def add_favourite_field(field_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        add_favourite(transaction, user.id, field_id)


@router.delete("/fields/{field_id}/favourite", tags=["favourites"], status_code=204)
def remove_favourite_field(field_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        remove_favourite(transaction, user.id, field_id)


@router.get("/bookings/{booking_id}/rebooking-offer", tags=["bookings"])
def get_rebooking_offer(booking_id: UUID, user: CurrentUser, runtime: AppRuntime) -> RebookingOffer:
    """The booking's next weekday and local time on the same field, or the nearest free periods."""
    with runtime.begin_read() as transaction:
        return build_offer(transaction, get_visible_booking(transaction, user.id, booking_id))
