from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select

from kickslot.core.errors import ConflictError
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.teams.models import Team
from kickslot.tournaments.access import (
    Actor,
    list_admitted_entries,
    lock_organised_tournament,
    require_status,
)
from kickslot.tournaments.bracket import get_winner
from kickslot.tournaments.events import list_participant_ids, notify_about_tournament
from kickslot.tournaments.fixtures import NEEDS_RESULT, list_fixtures
from kickslot.tournaments.models import (
    IS_TOURNAMENT_LISTED,
    Fixture,
    PendingCelebration,
    Tournament,
    TournamentFormat,
    TournamentStatus,
)
from kickslot.tournaments.table import load_standings

# An outbox topic. The payload is `tournament_id`.
TOURNAMENT_FINISHED_TOPIC = "tournament_finished"


def count_pending_fixtures(transaction: Transaction, tournament: Tournament) -> int:
    statement = select(func.count()).where(Match.tournament_id == tournament.id, NEEDS_RESULT)
    return transaction.session.scalars(statement).one()


def compute_final_positions(transaction: Transaction, tournament: Tournament) -> dict[UUID, int]:
    """A knockout ranks its finalists only, and nobody if both were absent."""
    if tournament.format == TournamentFormat.LEAGUE:
        return {row.team_id: row.position for row in load_standings(transaction, tournament)}
    [final] = list_fixtures(transaction, tournament, Fixture.round_number == tournament.round_count)
    winner = get_winner(final.match)
    finalists = (final.match.home_team, final.match.away_team)
    return {team.id: 1 if team is winner else 2 for team in finalists if team and winner}


def list_teams_in_position(tournament: Tournament, position: int) -> Sequence[Team]:
    return [entry.team for entry in tournament.entries if entry.final_position == position]


def close_tournament(transaction: Transaction, actor: Actor, tournament_id: UUID) -> None:
    """Freeze the results, and queue the celebration for each participant. Idempotent."""
    tournament = lock_organised_tournament(transaction, actor, tournament_id)
    if tournament.status == TournamentStatus.FINISHED:
        return
    require_status(tournament, TournamentStatus.RUNNING)
    if pending_count := count_pending_fixtures(transaction, tournament):
        message = f"Confirm a result or a walkover for every match first: {pending_count} to go."
        raise ConflictError("results_missing", message)
    positions = compute_final_positions(transaction, tournament)
    for entry in list_admitted_entries(tournament):
        entry.final_position = positions.get(entry.team_id)
    tournament.status = TournamentStatus.FINISHED
    tournament.finished_at = transaction.now
    participant_ids = list_participant_ids(transaction, tournament)
    transaction.session.add_all(
        PendingCelebration(created_at=transaction.now, user_id=user_id, tournament_id=tournament.id)
        for user_id in participant_ids
    )
    add_outbox_message(transaction, TOURNAMENT_FINISHED_TOPIC, tournament_id=tournament.id)
    names = " and ".join(team.public_name for team in list_teams_in_position(tournament, 1))
    body = f"{names} won it." if names else "It ended without a champion."
    title = f"{tournament.name} has finished"
    notify_about_tournament(transaction, tournament, participant_ids, title, body)


def find_unseen_tournament_id(transaction: Transaction, user_id: UUID) -> UUID | None:
    return transaction.session.scalar(
        select(Tournament.id)
        .join(PendingCelebration)
        .where(PendingCelebration.user_id == user_id, IS_TOURNAMENT_LISTED)
        .order_by(PendingCelebration.created_at)
        .limit(1)
    )


def delete_pending_celebration(
    transaction: Transaction, user_id: UUID, tournament_id: UUID
) -> None:
    transaction.session.execute(
        delete(PendingCelebration).where(
            PendingCelebration.user_id == user_id, PendingCelebration.tournament_id == tournament_id
        )
    )
