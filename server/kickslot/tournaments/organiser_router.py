"""The organiser's operations on a tournament and its teams."""

from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.runtime import AppRuntime
from kickslot.tournaments import entries, finishing, sanctions, service
from kickslot.tournaments.responses import build_tournament_response
from kickslot.tournaments.schemas import (
    GhostTeamRequest,
    PointDeductionRequest,
    SeedRequest,
    TournamentRequest,
    TournamentResponse,
)

router = APIRouter(prefix="/tournaments", tags=["tournaments"])


@router.post("", status_code=201)
def create_tournament(
    request: TournamentRequest, user: CurrentUser, runtime: AppRuntime
) -> TournamentResponse:
    with runtime.begin_transaction() as transaction:
        tournament = service.add_tournament(transaction, user, user.region_id, request)
        return build_tournament_response(transaction, user, tournament)


@router.put("/{tournament_id}", status_code=204)
def update_tournament(
    tournament_id: UUID, request: TournamentRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        service.edit_tournament(transaction, user, tournament_id, request)


@router.delete("/{tournament_id}", status_code=204)
def delete_tournament(tournament_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        service.delete_draft(transaction, user, tournament_id)


@router.post("/{tournament_id}/ghost-teams", status_code=204)
def add_ghost_team(
    tournament_id: UUID, request: GhostTeamRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        entries.add_ghost_entry(transaction, user, tournament_id, request)


@router.post("/{tournament_id}/entries/{team_id}/admit", status_code=204)
def admit_tournament_entry(
    tournament_id: UUID, team_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        entries.admit_team(transaction, user, tournament_id, team_id)


@router.put("/{tournament_id}/entries/{team_id}/seed", status_code=204)
def set_entry_seed(
    tournament_id: UUID, team_id: UUID, request: SeedRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        entries.change_seed(transaction, user, tournament_id, team_id, request.seed)


@router.post("/{tournament_id}/entries/{team_id}/withdraw", status_code=204, tags=["matches"])
def withdraw_tournament_entry(
    tournament_id: UUID, team_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        sanctions.withdraw_entry(transaction, user, tournament_id, team_id)


@router.post("/{tournament_id}/fixtures", status_code=204)
def generate_fixtures(tournament_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        service.start_tournament(transaction, user, tournament_id)


@router.post("/{tournament_id}/deductions", status_code=204)
def deduct_points(
    tournament_id: UUID, request: PointDeductionRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        sanctions.add_deduction(transaction, user, tournament_id, request)


@router.delete("/{tournament_id}/deductions/{deduction_id}", status_code=204)
def restore_points(
    tournament_id: UUID, deduction_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        sanctions.delete_deduction(transaction, user, tournament_id, deduction_id)


@router.post("/{tournament_id}/finish", status_code=204)
def finish_tournament(tournament_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        finishing.close_tournament(transaction, user, tournament_id)
