from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickslot.accounts.authentication import CurrentUser
from kickslot.accounts.models import User
from kickslot.core.pagination import Page, collate_name, fetch_page
from kickslot.core.runtime import AppRuntime
from kickslot.players import service
from kickslot.players.schemas import NameSearchQuery, PlayerListItem, PlayerResponse
from kickslot.teams.schemas import TeamSummary
from kickslot.teams.service import TEAM_SORT_COLUMNS, build_team_summary

router = APIRouter(tags=["teams"])


@router.get("/nearby/players")
def list_nearby_players(
    query: Annotated[NameSearchQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[PlayerListItem]:
    with runtime.begin_read() as transaction:
        statement = service.select_nearby_players(user, query.search)
        players, next_cursor = fetch_page(
            transaction.session, statement, query, [collate_name(User.nickname), User.id]
        )
        return Page(items=service.build_player_items(transaction, players), next_cursor=next_cursor)


@router.get("/nearby/teams")
def list_nearby_teams(
    query: Annotated[NameSearchQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[TeamSummary]:
    with runtime.begin_read() as transaction:
        statement = service.select_nearby_teams(user.region_id, query.search)
        teams, next_cursor = fetch_page(transaction.session, statement, query, TEAM_SORT_COLUMNS)
    return Page(items=[build_team_summary(team) for team in teams], next_cursor=next_cursor)


@router.get("/players/{user_id}")
def get_player(user_id: UUID, user: CurrentUser, runtime: AppRuntime) -> PlayerResponse:
    with runtime.begin_read() as transaction:
        player = service.get_active_player(transaction, user_id)
        return service.build_player_response(transaction, player, user.id)
