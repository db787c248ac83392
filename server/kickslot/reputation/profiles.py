"""A player's public profile."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, case, func, or_, select, true
from sqlalchemy.orm import joinedload

from kickslot.accounts.models import User
from kickslot.core.clock import convert_to_local
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.matches.events import get_match_title
from kickslot.matches.line_ups import LINE_UPS, build_visibility_condition
from kickslot.matches.models import Match, MatchSide
from kickslot.matches.result_models import PlayerStat
from kickslot.reputation.appearances import build_played_condition
from kickslot.reputation.medal_progress import list_medal_progress
from kickslot.reputation.popularity import get_points
from kickslot.reputation.schemas import (
    PlayerProfileResponse,
    RecentMatch,
    StatTotals,
    TournamentStatTotals,
)
from kickslot.reputation.team_records import TEAM_RESULTS
from kickslot.teams.service import IS_ACTIVE_PLAYER, build_optional_team_summary
from kickslot.tournaments.models import IS_TOURNAMENT_LISTED, Tournament

RECENT_MATCH_COUNT = 5
TOURNAMENT_COUNT = 10

STAT_TOTAL_COLUMNS = [
    func.count().filter(PlayerStat.minutes > 0).label("appearances"),
    *(
        func.coalesce(func.sum(getattr(PlayerStat, name)), 0).label(name)
        for name in ("goals", "assists", "yellow", "red", "minutes")
    ),
]
IS_OWN_STAT = PlayerStat.user_id == bindparam("user_id")
STAT_TOTALS_STATEMENT = select(*STAT_TOTAL_COLUMNS).where(IS_OWN_STAT)
TOURNAMENT_STATS_STATEMENT = (
    select(Tournament.id, Tournament.name, *STAT_TOTAL_COLUMNS)
    .join_from(PlayerStat, Match)
    .join(Tournament, Tournament.id == Match.tournament_id)
    .where(IS_OWN_STAT, IS_TOURNAMENT_LISTED)
    .group_by(Tournament.id)
    .order_by(func.max(Match.start).desc().nulls_last(), Tournament.id)
    .limit(TOURNAMENT_COUNT)
)


def get_stat_totals(transaction: Transaction, user_id: UUID) -> StatTotals:
    row = transaction.session.execute(STAT_TOTALS_STATEMENT, {"user_id": user_id}).one()
    return StatTotals.model_validate(row)


def list_tournament_stats(transaction: Transaction, user_id: UUID) -> list[TournamentStatTotals]:
    rows = transaction.session.execute(TOURNAMENT_STATS_STATEMENT, {"user_id": user_id})
    return [
        TournamentStatTotals(
            tournament_id=row.id, tournament_name=row.name, stats=StatTotals.model_validate(row)
        )
        for row in rows
    ]


@cache
def select_recent_matches() -> Select[*tuple[Any, ...]]:
    can_open = func.coalesce(build_visibility_condition(bindparam("viewer_id")), False)
    # OFFSET 0 keeps the sort inside the subquery, so the joins below stop at the LIMIT.
    line_ups = (
        select(LINE_UPS.c.match_id, LINE_UPS.c.side, Match.start.label("start"))
        .add_columns(can_open.label("can_open"))
        .join(Match, Match.id == LINE_UPS.c.match_id)
        .where(LINE_UPS.c.user_id == bindparam("user_id"), LINE_UPS.c.is_participant)
        .order_by(Match.start.desc(), LINE_UPS.c.match_id)
        .offset(0)
        .subquery("own_line_ups")
    )
    is_home = line_ups.c.side == MatchSide.HOME
    team_id = case((is_home, Match.home_team_id), else_=Match.away_team_id)
    # With its LIMIT, this runs once per match. A plain join reads every result in the database.
    team_result = (
        select(TEAM_RESULTS)
        .where(TEAM_RESULTS.c.match_id == Match.id, TEAM_RESULTS.c.team_id == team_id)
        .correlate(Match, line_ups)
        .limit(1)
        .lateral()
    )
    results = team_result.c
    return (
        select(Match, is_home.label("is_home"), line_ups.c.can_open)
        .add_columns(results.outcome, results.goals_for, results.goals_against)
        .add_columns(PlayerStat.goals, PlayerStat.assists)
        .join_from(Match, line_ups, line_ups.c.match_id == Match.id)
        .outerjoin(team_result, true())
        .outerjoin(PlayerStat, and_(PlayerStat.match_id == Match.id, IS_OWN_STAT))
        .where(
            build_played_condition(bindparam("now")),
            or_(line_ups.c.can_open, results.outcome.is_not(None)),
        )
        .options(joinedload(Match.home_team), joinedload(Match.away_team))
        .order_by(line_ups.c.start.desc(), line_ups.c.match_id)
        .limit(RECENT_MATCH_COUNT)
    )


def list_recent_matches(
    transaction: Transaction, user_id: UUID, viewer_id: UUID
) -> list[RecentMatch]:
    """A match that `viewer_id` cannot open is listed only once it has a confirmed result."""
    parameters = {"user_id": user_id, "viewer_id": viewer_id, "now": transaction.now}
    rows = transaction.session.execute(select_recent_matches(), parameters)
    return [
        RecentMatch(
            id=row.Match.id,
            can_open=row.can_open,
            date=convert_to_local(row.Match.start, row.Match.time_zone).date(),
            title=get_match_title(row.Match),
            opponent=build_optional_team_summary(
                row.Match.away_team if row.is_home else row.Match.home_team
            ),
            outcome=row.outcome,
            goals_for=row.goals_for,
            goals_against=row.goals_against,
            goals=row.goals or 0,
            assists=row.assists or 0,
        )
        for row in rows
    ]


def build_profile(
    transaction: Transaction, user_id: UUID, viewer_id: UUID
) -> PlayerProfileResponse:
    statement = (
        select(User).where(User.id == user_id, IS_ACTIVE_PLAYER).options(joinedload(User.region))
    )
    user = require_found(transaction.session.scalar(statement), "player")
    time_zone = require_found(user.region, "player").time_zone
    return PlayerProfileResponse(
        position=user.position,
        foot=user.foot,
        bio=user.bio,
        popularity=get_points(transaction, user_id),
        stats=get_stat_totals(transaction, user_id),
        tournament_stats=list_tournament_stats(transaction, user_id),
        recent_matches=list_recent_matches(transaction, user_id, viewer_id),
        medals=list_medal_progress(transaction, user_id, time_zone),
    )
