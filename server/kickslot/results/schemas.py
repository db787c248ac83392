from uuid import UUID

from pydantic import Field

from kickslot.core.schemas import RequestModel, ResponseModel
from kickslot.matches.models import MatchSide, ResultStatus
from kickslot.matches.result_schemas import PlayerStatRequests, ResultRequest
from kickslot.tournaments.models import Absence


class AgreementRequest(RequestModel):
    report_id: UUID
    # Replaces the statistics of the agreeing captain's side.
    players: PlayerStatRequests | None = None


class DisputeRequest(RequestModel):
    report_id: UUID
    result: ResultRequest
    reason: str = Field(min_length=1, max_length=1000)


class PlayerStatResponse(ResponseModel):
    user_id: UUID
    goals: int
    assists: int
    yellow: int
    red: int
    minutes: int


class ResultResponse(ResponseModel):
    home_score: int
    away_score: int
    home_shootout_score: int | None
    away_shootout_score: int | None
    players: list[PlayerStatResponse]


class ResultReportResponse(ResponseModel):
    id: UUID
    side: MatchSide
    result: ResultResponse
    reason: str | None


class MatchResultResponse(ResponseModel):
    status: ResultStatus
    # The confirmed result, or else the first version that was reported.
    result: ResultResponse | None
    # Who did not play, if the result is a walkover.
    absence: Absence | None
    # The pending versions, oldest first. Only for the captains, the organiser and admins.
    reports: list[ResultReportResponse]
    seconds_until_confirmation: int | None
    needs_shootout_on_draw: bool
    duration_minutes: int
    # The side that the viewer captains.
    captain_side: MatchSide | None
    # Whether the viewer can report a result, or edit their report.
    can_report: bool
    # The other side's report, while the viewer can agree with it.
    answerable_report_id: UUID | None
