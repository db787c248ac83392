from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickslot.accounts.authentication import CurrentUser
from kickslot.bookings.service import get_visible_booking
from kickslot.core.pagination import Page, fetch_page
from kickslot.core.runtime import AppRuntime
from kickslot.matches import service
from kickslot.matches.booking_matches import synchronize_match
from kickslot.matches.models import Match
from kickslot.matches.schemas import (
    BookingMatchResponse,
    MatchGroup,
    MatchListQuery,
    MatchResponse,
    MatchSummary,
)

# A change to a booking or a roster also changes these responses.
router = APIRouter(tags=["matches", "bookings", "teams"])


@router.get("/matches")
def list_matches(
    query: Annotated[MatchListQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[MatchSummary]:
    with runtime.begin_read() as transaction:
        matches, next_cursor = fetch_page(
            transaction.session,
            service.select_listed_matches(user.id, query, transaction.now),
            query,
            [Match.start, Match.id],
            is_descending=query.group == MatchGroup.PAST,
        )
        items = [service.build_match_summary(match, transaction.now) for match in matches]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/matches/{match_id}")
def get_match(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> MatchResponse:
    with runtime.begin_read() as transaction:
        match = service.get_visible_match(transaction, user.id, match_id)
        return service.build_match_response(transaction, match, user.id)


@router.get("/bookings/{booking_id}/match")
def get_booking_match(
    booking_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> BookingMatchResponse:
    """Creates or updates the match if the worker has not done so yet."""
    with runtime.begin_transaction() as transaction:
        get_visible_booking(transaction, user.id, booking_id)
        match = synchronize_match(transaction, booking_id)
        return BookingMatchResponse(
            match=service.build_match_summary(match, transaction.now) if match else None
        )
