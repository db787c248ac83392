from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.pagination import Page, PageQuery, fetch_page
from kickslot.core.runtime import AppRuntime
from kickslot.teams import editing, roster, service
from kickslot.teams.models import Team
from kickslot.teams.responses import build_team_response
from kickslot.teams.schemas import CaptainTransferRequest, TeamRequest, TeamResponse, TeamSummary

router = APIRouter(prefix="/teams", tags=["teams"])


@router.post("", status_code=201)
def create_team(request: TeamRequest, user: CurrentUser, runtime: AppRuntime) -> TeamSummary:
    with runtime.begin_transaction() as transaction:
        return service.build_team_summary(editing.add_team(transaction, user, request))


@router.get("")
def list_my_teams(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[TeamSummary]:
    with runtime.begin_read() as transaction:
        statement = select(Team).where(Team.id.in_(service.select_team_ids(user.id)))
        teams, next_cursor = fetch_page(
            transaction.session, statement, query, service.TEAM_SORT_COLUMNS
        )
    return Page(items=[service.build_team_summary(team) for team in teams], next_cursor=next_cursor)


@router.get("/{team_id}")
def get_team(team_id: UUID, user: CurrentUser, runtime: AppRuntime) -> TeamResponse:
    with runtime.begin_read() as transaction:
        team = service.get_visible_team(transaction, user.id, team_id)
        return build_team_response(transaction, team, user)


@router.put("/{team_id}")
def update_team(
    team_id: UUID, request: TeamRequest, user: CurrentUser, runtime: AppRuntime
) -> TeamSummary:
    with runtime.begin_transaction() as transaction:
        team = service.lock_captained_team(transaction, user.id, team_id)
        editing.edit_team(transaction, team, user.id, request)
        return service.build_team_summary(team)


@router.put("/{team_id}/captain", status_code=204)
def transfer_captaincy(
    team_id: UUID, request: CaptainTransferRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        team = service.lock_captained_team(transaction, user.id, team_id)
        roster.transfer_captaincy(transaction, team, request.user_id)


@router.delete("/{team_id}/members/{user_id}", status_code=204)
def remove_team_member(
    team_id: UUID, user_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    """The captain removes a member, or a member leaves."""
    with runtime.begin_transaction() as transaction:
        team = service.lock_team(transaction, team_id)
        was_removed = user_id != user.id
        if was_removed:
            service.require_captain(team, user.id)
        roster.end_membership(transaction, team, user_id, was_removed=was_removed)
