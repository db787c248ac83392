from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from icalendar import Calendar

from kickslot.accounts.authentication import CurrentUser
from kickslot.calendars import service
from kickslot.calendars.events import build_calendar, build_feed
from kickslot.calendars.links import FEED_PATH, MATCH_FILE_PATH
from kickslot.calendars.schemas import CalendarSubscriptionResponse, MatchCalendarLinks
from kickslot.core.runtime import AppRuntime

router = APIRouter(tags=["calendars"])

SignedKey = Annotated[str, Query(max_length=500)]


def build_calendar_response(calendar: Calendar) -> Response:
    headers = {
        # Safari offers an inline file to Calendar, and saves an attachment to Files.
        "Content-Disposition": 'inline; filename="kickslot.ics"',
        "Cache-Control": "private, no-cache",
        "X-Robots-Tag": "noindex",
    }
    return Response(calendar.to_ical(), media_type="text/calendar", headers=headers)


@router.get("/me/calendar-subscription")
def get_calendar_subscription(
    user: CurrentUser, runtime: AppRuntime
) -> CalendarSubscriptionResponse:
    with runtime.begin_read() as transaction:
        return service.build_subscription_response(transaction, user.id)


@router.put("/me/calendar-subscription")
def create_calendar_subscription(
    user: CurrentUser, runtime: AppRuntime
) -> CalendarSubscriptionResponse:
    """A repeated request returns the same links."""
    with runtime.begin_transaction() as transaction:
        service.add_subscription(transaction, user.id)
        return service.build_subscription_response(transaction, user.id)


@router.delete("/me/calendar-subscription", status_code=204)
def revoke_calendar_subscription(user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        service.delete_subscription(transaction, user.id)


@router.get("/matches/{match_id}/calendar-links")
def get_match_calendar_links(
    match_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> MatchCalendarLinks:
    """`fileUrl` needs no session, and works for an hour."""
    with runtime.begin_read() as transaction:
        return service.build_match_links(transaction, user.id, match_id)


@router.api_route(FEED_PATH, methods=["GET", "HEAD"], include_in_schema=False)
def download_calendar_feed(key: SignedKey, runtime: AppRuntime) -> Response:
    with runtime.begin_transaction() as transaction:
        matches = service.list_feed_matches(transaction, key)
        return build_calendar_response(build_feed(transaction, matches))


@router.get(MATCH_FILE_PATH, include_in_schema=False)
def download_match_event(key: SignedKey, runtime: AppRuntime) -> Response:
    with runtime.begin_transaction() as transaction:
        match = service.get_linked_match(transaction, key)
        return build_calendar_response(build_calendar(transaction, [match]))
