"""Players' totals in one tournament."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from kickslot.accounts.models import User
from kickslot.accounts.service import build_user_summary
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.matches.result_models import PlayerStat
from kickslot.teams.models import TEAM_PUBLIC_NAME, Team
from kickslot.tournaments.schemas import LeaderResponse, Statistic

MAX_LEADER_RANK = 50
# A red card counts as this many yellow cards in the ranking.
RED_CARD_WEIGHT = 3
RANKING_VALUES = {
    Statistic.GOALS: func.sum(PlayerStat.goals),
    Statistic.ASSISTS: func.sum(PlayerStat.assists),
    Statistic.CARDS: func.sum(PlayerStat.yellow + RED_CARD_WEIGHT * PlayerStat.red),
}
SUMMED_COLUMNS = (
    PlayerStat.goals,
    PlayerStat.assists,
    PlayerStat.yellow,
    PlayerStat.red,
    PlayerStat.minutes,
)


@cache
def select_leaders(statistic: Statistic) -> Select[*tuple[Any, ...]]:
    value = RANKING_VALUES[statistic]
    team_ids = func.array_agg(aggregate_order_by(PlayerStat.team_id, Match.start.desc()))
    totals = (
        select(
            PlayerStat.user_id,
            func.rank().over(order_by=value.desc()).label("rank"),
            team_ids[1].label("team_id"),
            func.count().label("match_count"),
            *(func.sum(column).label(column.key) for column in SUMMED_COLUMNS),
        )
        .join_from(PlayerStat, Match)
        .where(Match.tournament_id == bindparam("tournament_id"))
        .group_by(PlayerStat.user_id)
        .having(value > 0)
        .subquery()
    )
    return (
        select(User, totals, TEAM_PUBLIC_NAME.label("team_name"))
        .join_from(User, totals, totals.c.user_id == User.id)
        .join(Team, Team.id == totals.c.team_id)
        .where(totals.c.rank <= bindparam("max_rank"))
        .order_by(totals.c.rank, User.nickname, User.id)
    )


def list_leaders(
    transaction: Transaction,
    tournament_id: UUID,
    statistic: Statistic,
    max_rank: int = MAX_LEADER_RANK,
) -> list[LeaderResponse]:
    """Equal values share a rank. A player who changed teams is listed under the latest."""
    parameters = {"tournament_id": tournament_id, "max_rank": max_rank}
    rows = transaction.session.execute(select_leaders(statistic), parameters)
    return [LeaderResponse(**row._asdict(), user=build_user_summary(row.User)) for row in rows]


def list_top_scorers(transaction: Transaction, tournament_id: UUID) -> list[LeaderResponse]:
    return list_leaders(transaction, tournament_id, Statistic.GOALS, max_rank=1)


def list_top_scorer_ids(transaction: Transaction, tournament_id: UUID) -> list[UUID]:
    return [leader.user.id for leader in list_top_scorers(transaction, tournament_id)]
