from uuid import UUID

from kickslot.attendance.schemas import AttendanceResponse
from kickslot.bookings.schemas import BookingResponse
from kickslot.campaigns.schemas import BannerResponse
from kickslot.challenges.schemas import ChallengeSummary
from kickslot.core.pagination import Page
from kickslot.core.schemas import ResponseModel
from kickslot.guests.schemas import VacancySummary
from kickslot.matches.schemas import MatchSummary
from kickslot.reputation.schemas import PendingRating


class NextMatch(ResponseModel):
    match: MatchSummary
    attendance: AttendanceResponse


class UnreadCounts(ResponseModel):
    unread_notification_count: int
    unread_message_count: int


class HomeResponse(UnreadCounts):
    banners: list[BannerResponse]
    # The rating that closes first comes first.
    pending_ratings: list[PendingRating]
    next_match: NextMatch | None
    # The first page of `GET /bookings`, which the app saves for offline use.
    upcoming_bookings: Page[BookingResponse]
    challenges: list[ChallengeSummary]
    vacancies: list[VacancySummary]
    team_inbox_count: int
    # A finished tournament whose celebration the user has not seen.
    celebration_tournament_id: UUID | None
