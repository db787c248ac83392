"""What every signed-in user may read, and a captain's entry."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.pagination import Page, fetch_page
from kickslot.core.runtime import AppRuntime
from kickslot.tournaments import access, entries, finishing, fixtures, leaders, responses, service
from kickslot.tournaments.models import Fixture, Tournament, TournamentStatus
from kickslot.tournaments.schemas import (
    CelebrationResponse,
    FixtureGroup,
    FixtureListQuery,
    FixtureResponse,
    LeaderListResponse,
    Statistic,
    TournamentListQuery,
    TournamentResponse,
    TournamentSummary,
)

router = APIRouter(tags=["tournaments"])


@router.get("/tournaments")
def list_tournaments(
    query: Annotated[TournamentListQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[TournamentSummary]:
    with runtime.begin_read() as transaction:
        tournaments, next_cursor = fetch_page(
            transaction.session,
            service.select_listed_tournaments(user.id, user.region_id, query.filter),
            query,
            [Tournament.list_priority, Tournament.created_at, Tournament.id],
            is_descending=True,
        )
        items = responses.build_summaries(transaction, user, tournaments)
        return Page(items=items, next_cursor=next_cursor)


@router.get("/tournaments/{tournament_id}")
def get_tournament(
    tournament_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> TournamentResponse:
    with runtime.begin_read() as transaction:
        tournament = access.get_tournament(transaction, tournament_id)
        return responses.build_tournament_response(transaction, user, tournament)


@router.get("/tournaments/{tournament_id}/fixtures", tags=["matches"])
def list_tournament_fixtures(
    tournament_id: UUID,
    query: Annotated[FixtureListQuery, Query()],
    user: CurrentUser,
    runtime: AppRuntime,
) -> Page[FixtureResponse]:
    """Pending fixtures from the first round on, or played ones from the last round back."""
    is_played = query.group == FixtureGroup.PLAYED
    with runtime.begin_read() as transaction:
        tournament = access.get_tournament(transaction, tournament_id)
        statement = fixtures.select_fixtures(
            Fixture.tournament_id == tournament_id,
            fixtures.HAS_CONFIRMED_RESULT if is_played else fixtures.NEEDS_RESULT,
        )
        sort_columns = [Fixture.round_number, Fixture.pairing_index]
        page, next_cursor = fetch_page(
            transaction.session, statement, query, sort_columns, is_descending=is_played
        )
        items = [responses.build_fixture_response(transaction, tournament, item) for item in page]
        return Page(items=items, next_cursor=next_cursor)


@router.get("/tournaments/{tournament_id}/leaders")
def list_tournament_leaders(
    tournament_id: UUID,
    user: CurrentUser,
    runtime: AppRuntime,
    statistic: Statistic = Statistic.GOALS,
) -> LeaderListResponse:
    with runtime.begin_read() as transaction:
        access.get_tournament(transaction, tournament_id)
        return LeaderListResponse(items=leaders.list_leaders(transaction, tournament_id, statistic))


@router.put("/tournaments/{tournament_id}/entries/{team_id}", status_code=204)
def request_tournament_entry(
    tournament_id: UUID, team_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        entries.request_entry(transaction, user, tournament_id, team_id)


@router.delete("/tournaments/{tournament_id}/entries/{team_id}", status_code=204)
def remove_tournament_entry(
    tournament_id: UUID, team_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        entries.remove_team(transaction, user, tournament_id, team_id)


@router.get("/tournaments/{tournament_id}/celebration")
def get_celebration(
    tournament_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> CelebrationResponse:
    with runtime.begin_read() as transaction:
        tournament = access.get_tournament(transaction, tournament_id)
        access.require_status(tournament, TournamentStatus.FINISHED)
        return responses.build_celebration_response(transaction, tournament)


@router.put("/tournaments/{tournament_id}/celebration/seen", status_code=204)
def mark_celebration_seen(tournament_id: UUID, user: CurrentUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        finishing.delete_pending_celebration(transaction, user.id, tournament_id)
