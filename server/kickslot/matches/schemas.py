from datetime import datetime
from enum import StrEnum
from uuid import UUID

from kickslot.accounts.schemas import UserSummary
from kickslot.core.pagination import PageQuery
from kickslot.core.schemas import ResponseModel
from kickslot.matches.models import AttendanceReply, MatchSide, PlayerOrigin, ResultStatus
from kickslot.teams.schemas import TeamSummary
from kickslot.venues.schemas import FieldResponse


class MatchGroup(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class MatchListQuery(PageQuery):
    group: MatchGroup = MatchGroup.UPCOMING
    # Lists this team's matches that the user may see, instead of the user's own.
    team_id: UUID | None = None


class MatchStatus(StrEnum):
    UNSCHEDULED = "unscheduled"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    FINISHED = "finished"
    CANCELLED = "cancelled"


class MatchSummary(ResponseModel):
    id: UUID
    title: str
    status: MatchStatus
    booking_id: UUID | None
    tournament_id: UUID | None
    home_team: TeamSummary | None
    away_team: TeamSummary | None
    start: datetime | None
    end: datetime | None
    venue_name: str | None
    home_score: int | None
    away_score: int | None
    home_shootout_score: int | None
    away_shootout_score: int | None
    result_status: ResultStatus


class LineUpPlayerResponse(ResponseModel):
    user: UserSummary
    side: MatchSide
    origin: PlayerOrigin
    reply: AttendanceReply | None
    is_participant: bool


class MatchResponse(MatchSummary):
    field: FieldResponse | None
    line_up: list[LineUpPlayerResponse]
    can_view_booking: bool


class BookingMatchResponse(ResponseModel):
    """`match` is null for a booking that was never confirmed."""

    match: MatchSummary | None
