"""What a tournament requires of its results. Each function also accepts a friendly match."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update

from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.tournaments.access import lock_tournament
from kickslot.tournaments.bracket import advance_bracket
from kickslot.tournaments.events import publish_tournament_change
from kickslot.tournaments.models import (
    Absence,
    Fixture,
    Tournament,
    TournamentFormat,
    TournamentStatus,
)


@dataclass(frozen=True)
class ResultRules:
    needs_shootout_on_draw: bool = False
    can_change: bool = True
    organiser_id: UUID | None = None


def lock_match_tournament(transaction: Transaction, match_id: UUID) -> None:
    """Call this before locking the match."""
    statement = select(Match.tournament_id).where(Match.id == match_id)
    if tournament_id := transaction.session.scalar(statement):
        lock_tournament(transaction, tournament_id)


def get_result_rules(transaction: Transaction, match: Match) -> ResultRules:
    if match.tournament_id is None:
        return ResultRules()
    tournament = transaction.session.get_one(Tournament, match.tournament_id)
    return ResultRules(
        needs_shootout_on_draw=tournament.format == TournamentFormat.KNOCKOUT,
        can_change=tournament.status == TournamentStatus.RUNNING and match.cancelled_at is None,
        organiser_id=tournament.organiser_id,
    )


def apply_result(transaction: Transaction, match: Match, absence: Absence | None = None) -> None:
    """Call this in the transaction that stores a confirmed result, under the tournament's lock."""
    if match.tournament_id is None:
        return
    session = transaction.session
    session.execute(update(Fixture).where(Fixture.match_id == match.id).values(absence=absence))
    tournament = session.get_one(Tournament, match.tournament_id)
    if tournament.format == TournamentFormat.KNOCKOUT:
        advance_bracket(transaction, tournament)
    publish_tournament_change(transaction, tournament)
