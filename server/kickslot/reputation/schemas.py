from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kickslot.accounts.models import PlayingPosition, PreferredFoot
from kickslot.accounts.schemas import UserSummary
from kickslot.core.pagination import PageQuery
from kickslot.core.schemas import RequestModel, ResponseModel
from kickslot.matches.result_schemas import MAX_PLAYER_COUNT
from kickslot.matches.schemas import MatchSummary
from kickslot.reputation.models import MedalType
from kickslot.teams.schemas import TeamSummary


class RatingRequest(RequestModel):
    match_id: UUID
    facility_stars: int | None = Field(default=None, ge=1, le=5)
    thumbs_up: list[UUID] = Field(default_factory=list, max_length=MAX_PLAYER_COUNT)


class RatingStatus(StrEnum):
    OPEN = "open"
    RATED = "rated"
    CLOSED = "closed"
    NOT_PLAYED = "not_played"
    NOT_PARTICIPANT = "not_participant"


class RatingResponse(ResponseModel):
    """The viewer's rating of a match."""

    status: RatingStatus
    seconds_left: int
    points: int
    facility_stars: int | None
    thumbs_up: list[UUID]


class PendingRating(ResponseModel):
    match: MatchSummary
    seconds_left: int
    points: int


class RankingPeriod(StrEnum):
    MONTH = "month"
    ALL_TIME = "all_time"


class RankingQuery(PageQuery):
    period: RankingPeriod = RankingPeriod.MONTH


class RankingEntry(ResponseModel):
    # The user's id.
    id: UUID
    rank: int
    points: int
    user: UserSummary
    position: PlayingPosition | None


class OwnRankResponse(ResponseModel):
    # NULL without points.
    rank: int | None
    points: int
    # The nearest better rank and its points. NULL for a leader and for a user without points.
    next_rank: int | None
    next_rank_points: int | None


class MatchOutcome(StrEnum):
    WIN = "win"
    DRAW = "draw"
    LOSS = "loss"


class TeamRecordResponse(ResponseModel):
    played: int
    wins: int
    draws: int
    losses: int
    goals_for: int
    goals_against: int
    # Oldest first.
    form: list[MatchOutcome]


class StatTotals(ResponseModel):
    appearances: int
    goals: int
    assists: int
    yellow: int
    red: int
    minutes: int


class TournamentStatTotals(ResponseModel):
    tournament_id: UUID
    tournament_name: str
    stats: StatTotals


class RecentMatch(ResponseModel):
    """Has no time and no venue, because every user may read it."""

    id: UUID
    can_open: bool
    date: date
    title: str
    opponent: TeamSummary | None
    outcome: MatchOutcome | None
    goals_for: int | None
    goals_against: int | None
    goals: int
    assists: int


class MedalProgress(ResponseModel):
    type: MedalType
    count: int
    # By type: all thumbs up, most thumbs up in a match, consecutive weeks, or tournament goals.
    progress: int
    # For `top_scorer`, the leader's goals; 0 outside a running tournament.
    target: int
    is_blocked_by_red_card: bool = False


class PlayerProfileResponse(ResponseModel):
    position: PlayingPosition | None
    foot: PreferredFoot | None
    bio: str | None
    popularity: int
    stats: StatTotals
    tournament_stats: list[TournamentStatTotals]
    recent_matches: list[RecentMatch]
    medals: list[MedalProgress]
