"""Home in one response. A section that previews a list calls that list's route function."""

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentUser, OnboardedCaller
from kickslot.attendance.router import get_attendance
from kickslot.bookings.router import list_bookings
from kickslot.bookings.schemas import BookingListQuery
from kickslot.campaigns.banners import list_live_banners
from kickslot.challenges.router import list_nearby_challenges
from kickslot.challenges.schemas import NearbyChallengeQuery
from kickslot.chat.inbox import count_unread_messages
from kickslot.core.pagination import PageQuery
from kickslot.core.runtime import AppRuntime, Runtime
from kickslot.guests.router import list_vacancies
from kickslot.home.schemas import HomeResponse, NextMatch
from kickslot.matches.router import list_matches
from kickslot.matches.schemas import MatchListQuery
from kickslot.notifications.router import get_unread_count
from kickslot.reputation.ratings import list_pending_ratings
from kickslot.teams.responses import list_inbox_items
from kickslot.tournaments.finishing import find_unseen_tournament_id

PREVIEW_ITEM_COUNT = 2

router = APIRouter(
    # The tags of every section, so that a change to any of them refetches Home.
    tags=[
        "account",
        "bookings",
        "challenges",
        "chats",
        "matches",
        "notifications",
        "reputation",
        "teams",
        "tournaments",
    ]
)


def find_next_match(user: OnboardedCaller, runtime: Runtime) -> NextMatch | None:
    matches = list_matches(MatchListQuery(limit=1), user, runtime).items
    if not matches:
        return None
    return NextMatch(match=matches[0], attendance=get_attendance(matches[0].id, user, runtime))


@router.get("/home")
def get_home(user: CurrentUser, runtime: AppRuntime) -> HomeResponse:
    # These run first: nesting them in the block below would hold two pooled connections.
    next_match = find_next_match(user, runtime)
    bookings = list_bookings(BookingListQuery(), user, runtime)
    challenges = list_nearby_challenges(
        NearbyChallengeQuery(limit=PREVIEW_ITEM_COUNT), user, runtime
    )
    vacancies = list_vacancies(PageQuery(limit=PREVIEW_ITEM_COUNT), user, runtime)
    notifications = get_unread_count(user, runtime)
    with runtime.begin_read() as transaction:
        return HomeResponse(
            banners=list_live_banners(transaction, user),
            pending_ratings=list_pending_ratings(transaction, user.id),
            next_match=next_match,
            upcoming_bookings=bookings,
            challenges=challenges.items,
            vacancies=vacancies.items,
            unread_notification_count=notifications.unread_count,
            unread_message_count=count_unread_messages(transaction, user.id, None),
            team_inbox_count=len(list_inbox_items(transaction, user.id)),
            celebration_tournament_id=find_unseen_tournament_id(transaction, user.id),
        )
