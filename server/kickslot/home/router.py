"""Home in one response. A section that previews a list calls that list's route function."""

from enum import Enum
from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentUser
from kickslot.attendance.service import build_attendance_response
from kickslot.bookings.router import list_bookings
from kickslot.bookings.schemas import BookingListQuery
from kickslot.campaigns.banners import list_live_banners
from kickslot.challenges.router import list_nearby_challenges
from kickslot.challenges.schemas import NearbyChallengeQuery
from kickslot.chat.inbox import count_unread_messages
from kickslot.core.pagination import PageQuery
from kickslot.core.runtime import AppRuntime, Transaction
from kickslot.guests.router import list_vacancies
from kickslot.home.schemas import HomeResponse, NextMatch, UnreadCounts
from kickslot.matches.models import Match
from kickslot.matches.schemas import MatchListQuery
from kickslot.matches.service import build_match_summary, select_listed_matches
from kickslot.notifications.router import get_unread_count
from kickslot.reputation.ratings import list_pending_ratings
from kickslot.teams.responses import list_inbox_items
from kickslot.tournaments.finishing import find_unseen_tournament_id

PREVIEW_ITEM_COUNT = 2

# The tags of every section, so that a change to any of them refetches Home. The unread counts
# change with every chat message, so they have an operation of their own.
SECTION_TAGS: list[str | Enum] = [
    "account",
    "bookings",
    "challenges",
    "home",
    "matches",
    "reputation",
    "teams",
    "tournaments",
]

router = APIRouter(prefix="/home")


def find_next_match(transaction: Transaction, user_id: UUID) -> NextMatch | None:
    statement = select_listed_matches(user_id, MatchListQuery(), transaction.now)
    match = transaction.session.scalar(statement.order_by(Match.start, Match.id).limit(1))
    if match is None:
        return None
    return NextMatch(
        match=build_match_summary(match, transaction.now),
        attendance=build_attendance_response(transaction, match, user_id),
    )


@router.get("/unread-counts", tags=["chats", "matches", "notifications", "teams"])
def get_unread_counts(user: CurrentUser, runtime: AppRuntime) -> UnreadCounts:
    notification_count = get_unread_count(user, runtime).unread_count
    with runtime.begin_read() as transaction:
        return UnreadCounts(
            unread_notification_count=notification_count,
            unread_message_count=count_unread_messages(transaction, user.id, None),
        )


@router.get("", tags=SECTION_TAGS)
def get_home(user: CurrentUser, runtime: AppRuntime) -> HomeResponse:
    # These run first: nesting them in the block below would hold two pooled connections.
    bookings = list_bookings(BookingListQuery(), user, runtime)
    challenges = list_nearby_challenges(
        NearbyChallengeQuery(limit=PREVIEW_ITEM_COUNT), user, runtime
    )
    vacancies = list_vacancies(PageQuery(limit=PREVIEW_ITEM_COUNT), user, runtime)
    unread_counts = get_unread_counts(user, runtime)
    with runtime.begin_read() as transaction:
        return HomeResponse(
            **dict(unread_counts),
            banners=list_live_banners(transaction, user),
            pending_ratings=list_pending_ratings(transaction, user.id),
            next_match=find_next_match(transaction, user.id),
            upcoming_bookings=bookings,
            challenges=challenges.items,
            vacancies=vacancies.items,
            team_inbox_count=len(list_inbox_items(transaction, user.id)),
            celebration_tournament_id=find_unseen_tournament_id(transaction, user.id),
        )
