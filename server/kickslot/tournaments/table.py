"""Loads what `compute_standings` needs."""

from collections import Counter
from uuid import UUID

from sqlalchemy import select

from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.tournaments.access import list_admitted_entries
from kickslot.tournaments.fixtures import HAS_CONFIRMED_RESULT
from kickslot.tournaments.models import Absence, Fixture, PointDeduction, Tournament
from kickslot.tournaments.standings import MatchResult, StandingsRow, compute_standings


def list_results(transaction: Transaction, tournament: Tournament) -> list[MatchResult]:
    rows = transaction.session.execute(
        select(
            Match.home_team_id,
            Match.away_team_id,
            Match.home_score,
            Match.away_score,
            Fixture.absence.is_not_distinct_from(Absence.BOTH).label("is_double_walkover"),
        )
        .join_from(Fixture, Match)
        .where(Fixture.tournament_id == tournament.id, HAS_CONFIRMED_RESULT)
    )
    return [MatchResult(**row._asdict()) for row in rows]


def list_deductions(transaction: Transaction, tournament: Tournament) -> list[PointDeduction]:
    statement = select(PointDeduction).where(PointDeduction.tournament_id == tournament.id)
    return list(transaction.session.scalars(statement.order_by(PointDeduction.created_at)))


def load_standings(transaction: Transaction, tournament: Tournament) -> list[StandingsRow]:
    deducted_points: Counter[UUID] = Counter()
    for deduction in list_deductions(transaction, tournament):
        deducted_points[deduction.team_id] += deduction.points
    team_ids = [entry.team_id for entry in list_admitted_entries(tournament)]
    results = list_results(transaction, tournament)
    return compute_standings(team_ids, results, tournament.tie_break, deducted_points)
