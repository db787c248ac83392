from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.pagination import Page
from kickslot.core.runtime import AppRuntime
from kickslot.matches.service import get_visible_match
from kickslot.reputation import profiles, rankings, ratings, team_records
from kickslot.reputation.schemas import (
    OwnRankResponse,
    PlayerProfileResponse,
    RankingEntry,
    RankingPeriod,
    RankingQuery,
    RatingRequest,
    RatingResponse,
    TeamRecordResponse,
)
from kickslot.teams.service import get_visible_team

router = APIRouter(tags=["reputation"])


@router.get("/matches/{match_id}/rating", tags=["matches"])
def get_match_rating(match_id: UUID, user: CurrentUser, runtime: AppRuntime) -> RatingResponse:
    with runtime.begin_read() as transaction:
        match = get_visible_match(transaction, user.id, match_id)
        return ratings.build_rating_response(transaction, match, user.id)


@router.post("/ratings", status_code=201, tags=["fields"])
def create_rating(request: RatingRequest, user: CurrentUser, runtime: AppRuntime) -> RatingResponse:
    with runtime.begin_transaction() as transaction:
        return ratings.submit_rating(transaction, user.id, request)


@router.get("/rankings", tags=["account"])
def list_rankings(
    query: Annotated[RankingQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[RankingEntry]:
    with runtime.begin_transaction() as transaction:
        return rankings.fetch_ranking_page(transaction, user.region_id, query)


@router.get("/rankings/me", tags=["account"])
def get_own_rank(
    user: CurrentUser, runtime: AppRuntime, period: RankingPeriod = RankingPeriod.MONTH
) -> OwnRankResponse:
    with runtime.begin_transaction() as transaction:
        return rankings.build_own_rank(transaction, user, period)


@router.get("/players/{user_id}/profile", tags=["account", "matches"])
def get_player_profile(
    user_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> PlayerProfileResponse:
    with runtime.begin_read() as transaction:
        return profiles.build_profile(transaction, user_id, user.id)


@router.get("/teams/{team_id}/record", tags=["matches"])
def get_team_record(team_id: UUID, user: CurrentUser, runtime: AppRuntime) -> TeamRecordResponse:
    with runtime.begin_read() as transaction:
        get_visible_team(transaction, user.id, team_id)
        return team_records.build_team_record(transaction, team_id)
