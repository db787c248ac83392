"""The organiser's operations on fixtures."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.runtime import AppRuntime
from kickslot.matches.result_schemas import ResultRequest
from kickslot.tournaments import organiser_results, scheduling
from kickslot.tournaments.models import MAX_TEAM_COUNT
from kickslot.tournaments.schemas import (
    FixtureScheduleRequest,
    RoundScheduleRequest,
    WalkoverRequest,
)

router = APIRouter(tags=["tournaments", "matches", "bookings"])


@router.post("/tournaments/{tournament_id}/rounds/{round_number}/schedule", status_code=204)
def schedule_round(
    tournament_id: UUID,
    round_number: Annotated[int, Path(ge=1, le=2 * MAX_TEAM_COUNT)],
    request: RoundScheduleRequest,
    user: CurrentUser,
    runtime: AppRuntime,
) -> None:
    with runtime.begin_transaction() as transaction:
        scheduling.reserve_round(transaction, user, tournament_id, round_number, request)


@router.put("/fixtures/{match_id}/schedule", status_code=204)
def schedule_fixture(
    match_id: UUID, request: FixtureScheduleRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        scheduling.set_schedule(transaction, user, match_id, request)


@router.delete("/fixtures/{match_id}/schedule", status_code=204)
def postpone_fixture(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        scheduling.postpone_match(transaction, user, match_id)


@router.put("/fixtures/{match_id}/result", status_code=204)
def set_fixture_result(
    match_id: UUID, request: ResultRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        organiser_results.decide_result(transaction, user, match_id, request)


@router.put("/fixtures/{match_id}/walkover", status_code=204)
def award_walkover(
    match_id: UUID, request: WalkoverRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        organiser_results.decide_walkover(transaction, user, match_id, request.absence)
