from datetime import date, time
from enum import StrEnum
from uuid import UUID

from pydantic import Field, field_validator

from kickslot.accounts.schemas import UserSummary
from kickslot.core.pagination import PageQuery
from kickslot.core.schemas import LocalDate, RequestModel, ResponseModel, StartHour
from kickslot.matches.schemas import MatchSummary
from kickslot.media.schemas import ImageResponse
from kickslot.teams.schemas import Name, TeamSummary
from kickslot.tournaments.models import (
    MAX_TEAM_COUNT,
    MIN_TEAM_COUNT,
    Absence,
    EntryStatus,
    TournamentFormat,
    TournamentStatus,
)
from kickslot.tournaments.standings import TieBreak


class TournamentFilter(StrEnum):
    ALL = "all"
    MINE = "mine"
    OPEN = "open"
    FINISHED = "finished"


class TournamentListQuery(PageQuery):
    filter: TournamentFilter = TournamentFilter.ALL


class TournamentRequest(RequestModel):
    name: Name
    description: str = Field(default="", max_length=1000)
    format: TournamentFormat = TournamentFormat.LEAGUE
    is_double_round_robin: bool = False
    tie_break: TieBreak = TieBreak.GOAL_DIFFERENCE
    max_team_count: int = Field(default=8, ge=MIN_TEAM_COUNT, le=MAX_TEAM_COUNT)
    cover_id: UUID | None = None
    banner_id: UUID | None = None


class GhostTeamRequest(RequestModel):
    name: Name
    contact: str = Field(default="", max_length=120)


class SeedRequest(RequestModel):
    seed: int = Field(ge=1, le=MAX_TEAM_COUNT)


class PointDeductionRequest(RequestModel):
    team_id: UUID
    points: int = Field(ge=1, le=99)
    reason: str = Field(min_length=3, max_length=120)


class RoundScheduleRequest(RequestModel):
    """`date` and `start_hour` are local to each field."""

    date: LocalDate
    start_hour: StartHour
    field_ids: list[UUID] = Field(max_length=50)

    @field_validator("field_ids")
    @classmethod
    def require_field(cls, field_ids: list[UUID]) -> list[UUID]:
        if not field_ids:
            raise ValueError("Choose at least one field.")
        return field_ids


class FixtureScheduleRequest(RequestModel):
    """`date` and `time` are local to the tournament's region."""

    date: LocalDate
    time: time
    duration_minutes: int = Field(default=60, ge=10, le=180)
    venue_name: str = Field(min_length=2, max_length=100)


class WalkoverRequest(RequestModel):
    absence: Absence


class FixtureGroup(StrEnum):
    PENDING = "pending"
    PLAYED = "played"


class FixtureListQuery(PageQuery):
    group: FixtureGroup = FixtureGroup.PENDING


class Statistic(StrEnum):
    GOALS = "goals"
    ASSISTS = "assists"
    CARDS = "cards"


class TournamentSummary(ResponseModel):
    id: UUID
    name: str
    format: TournamentFormat
    status: TournamentStatus
    region_name: str
    cover: ImageResponse | None
    banner: ImageResponse | None
    team_count: int
    max_team_count: int
    is_open_for_entry: bool
    round_count: int
    # The first round that lacks a result. Null if none does.
    current_round_number: int | None
    # More than one if they finished level.
    champions: list[TeamSummary]
    # The user's own teams that take part.
    own_teams: list[TeamSummary]
    can_organise: bool
    # 0 for everyone but the organiser.
    request_count: int


class EntryResponse(ResponseModel):
    team: TeamSummary
    status: EntryStatus
    seed: int | None


class StandingsRowResponse(ResponseModel):
    team: TeamSummary
    position: int
    match_count: int
    win_count: int
    draw_count: int
    loss_count: int
    goals_for: int
    goals_against: int
    goal_difference: int
    deducted_points: int
    points: int


class PointDeductionResponse(ResponseModel):
    id: UUID
    team: TeamSummary
    points: int
    reason: str


class FixtureResponse(ResponseModel):
    match: MatchSummary
    round_number: int
    round_name: str
    absence: Absence | None
    # In a knockout, who goes through.
    winner_team_id: UUID | None


class LeaderResponse(ResponseModel):
    rank: int
    user: UserSummary
    team_name: str
    match_count: int
    goals: int
    assists: int
    yellow: int
    red: int
    minutes: int


class LeaderListResponse(ResponseModel):
    items: list[LeaderResponse]


class TournamentResponse(TournamentSummary):
    description: str
    organiser_name: str
    is_double_round_robin: bool
    tie_break: TieBreak
    # The region's local date.
    today: date
    # A request is visible to the organiser and to its own team.
    entries: list[EntryResponse]
    # These two are empty for a knockout.
    standings: list[StandingsRowResponse]
    deductions: list[PointDeductionResponse]
    # Empty for a league.
    bracket: list[FixtureResponse]
    top_scorers: list[LeaderResponse]
    pending_fixture_count: int


class CelebrationResponse(ResponseModel):
    name: str
    format: TournamentFormat
    champions: list[StandingsRowResponse]
    runners_up: list[TeamSummary]
    top_scorers: list[LeaderResponse]
