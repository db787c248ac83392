"""Each team's confirmed results. A shoot-out decides the outcome, but adds no goals."""

from collections import defaultdict
from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, func, select, tuple_, union_all

from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match, MatchSide, ResultStatus
from kickslot.reputation.schemas import MatchOutcome, TeamRecordResponse
from kickslot.tournaments.models import Absence, Fixture

FORM_MATCH_COUNT = 5


def select_side_results(side: MatchSide) -> Select[*tuple[Any, ...]]:
    home = (Match.home_team_id, Match.home_score, func.coalesce(Match.home_shootout_score, 0))
    away = (Match.away_team_id, Match.away_score, func.coalesce(Match.away_shootout_score, 0))
    own, opponent = (home, away) if side == MatchSide.HOME else (away, home)
    own_score, opponent_score = tuple_(*own[1:]), tuple_(*opponent[1:])
    outcome = case(
        (Fixture.absence == Absence.BOTH, MatchOutcome.LOSS.value),
        (own_score > opponent_score, MatchOutcome.WIN.value),
        (own_score < opponent_score, MatchOutcome.LOSS.value),
        else_=MatchOutcome.DRAW.value,
    )
    return (
        select(
            Match.id.label("match_id"),
            func.coalesce(Match.start, Match.created_at).label("played_at"),
            own[0].label("team_id"),
            own[1].label("goals_for"),
            opponent[1].label("goals_against"),
            outcome.label("outcome"),
        )
        .outerjoin(Fixture, Fixture.match_id == Match.id)
        .where(Match.result_status == ResultStatus.CONFIRMED, Match.cancelled_at.is_(None))
    )


# One row per confirmed match and team.
TEAM_RESULTS = union_all(*map(select_side_results, MatchSide)).subquery("team_results")


@cache
def select_recent_outcomes() -> Select[*tuple[Any, ...]]:
    columns = TEAM_RESULTS.c
    recency = func.row_number().over(
        partition_by=columns.team_id, order_by=(columns.played_at.desc(), columns.match_id)
    )
    results = (
        select(columns.team_id, columns.outcome, recency.label("recency"))
        .where(columns.team_id.in_(bindparam("team_ids")))
        .subquery()
    )
    return (
        select(results.c.team_id, results.c.outcome)
        .where(results.c.recency <= FORM_MATCH_COUNT)
        .order_by(results.c.recency.desc())
    )


def list_recent_forms(
    transaction: Transaction, team_ids: Collection[UUID]
) -> defaultdict[UUID, list[MatchOutcome]]:
    """Return each team's last outcomes, oldest first."""
    rows = transaction.session.execute(select_recent_outcomes(), {"team_ids": list(team_ids)})
    forms: defaultdict[UUID, list[MatchOutcome]] = defaultdict(list)
    for team_id, outcome in rows:
        forms[team_id].append(MatchOutcome(outcome))
    return forms


def build_team_record(transaction: Transaction, team_id: UUID) -> TeamRecordResponse:
    columns = TEAM_RESULTS.c
    totals = transaction.session.execute(
        select(
            func.count().label("played"),
            func.count().filter(columns.outcome == MatchOutcome.WIN.value).label("wins"),
            func.count().filter(columns.outcome == MatchOutcome.DRAW.value).label("draws"),
            func.count().filter(columns.outcome == MatchOutcome.LOSS.value).label("losses"),
            func.coalesce(func.sum(columns.goals_for), 0).label("goals_for"),
            func.coalesce(func.sum(columns.goals_against), 0).label("goals_against"),
        ).where(columns.team_id == team_id)
    ).one()
    form = list_recent_forms(transaction, [team_id])[team_id]
    return TeamRecordResponse(**totals._asdict(), form=form)
