"""Point deductions and withdrawals. A repeated call changes nothing."""

from uuid import UUID

from sqlalchemy import delete, or_, select

from kickslot.core.errors import ConflictError, InvalidFieldError, require_found
from kickslot.core.runtime import Transaction
from kickslot.matches.events import MatchChange
from kickslot.matches.models import Match
from kickslot.teams.service import list_member_ids
from kickslot.tournaments.access import Actor, find_entry, lock_organised_tournament
from kickslot.tournaments.bracket import advance_bracket
from kickslot.tournaments.events import notify_about_tournament, publish_tournament_change
from kickslot.tournaments.fixtures import NEEDS_RESULT, list_fixtures, unschedule_unfinished_match
from kickslot.tournaments.models import (
    EntryStatus,
    PointDeduction,
    Tournament,
    TournamentFormat,
    TournamentStatus,
)
from kickslot.tournaments.schemas import PointDeductionRequest


def add_deduction(
    transaction: Transaction, actor: Actor, tournament_id: UUID, request: PointDeductionRequest
) -> None:
    tournament = lock_organised_tournament(
        transaction, actor, tournament_id, TournamentStatus.RUNNING
    )
    if tournament.format != TournamentFormat.LEAGUE:
        raise ConflictError("no_table", "A knockout has no points to deduct.")
    entry = find_entry(tournament, request.team_id)
    if entry is None or entry.status != EntryStatus.ADMITTED:
        raise InvalidFieldError("teamId", "Choose a team of this league.")
    values = {"tournament_id": tournament.id, **request.model_dump()}
    if transaction.session.scalar(select(PointDeduction.id).filter_by(**values)):
        message = "This deduction is already in the table. For another, change the reason."
        raise InvalidFieldError("reason", message)
    transaction.session.add(PointDeduction(created_at=transaction.now, **values))
    body = f"{entry.team.name}, -{request.points} in {tournament.name}: {request.reason}"
    member_ids = list_member_ids(transaction, entry.team_id)
    notify_about_tournament(transaction, tournament, member_ids, "Points deducted", body)
    publish_tournament_change(transaction, tournament)


def delete_deduction(
    transaction: Transaction, actor: Actor, tournament_id: UUID, deduction_id: UUID
) -> None:
    tournament = lock_organised_tournament(
        transaction, actor, tournament_id, TournamentStatus.RUNNING
    )
    transaction.session.execute(
        delete(PointDeduction).where(
            PointDeduction.id == deduction_id, PointDeduction.tournament_id == tournament.id
        )
    )
    publish_tournament_change(transaction, tournament)


def cancel_team_fixtures(transaction: Transaction, tournament: Tournament, team_id: UUID) -> None:
    has_team = or_(Match.home_team_id == team_id, Match.away_team_id == team_id)
    for fixture in list_fixtures(transaction, tournament, has_team, NEEDS_RESULT):
        unschedule_unfinished_match(transaction, fixture.match, MatchChange.CANCELLED)
        fixture.match.cancelled_at = transaction.now


def withdraw_entry(
    transaction: Transaction, actor: Actor, tournament_id: UUID, team_id: UUID
) -> None:
    """A league cancels the team's remaining fixtures. A knockout gives its opponent a walkover."""
    tournament = lock_organised_tournament(
        transaction, actor, tournament_id, TournamentStatus.RUNNING
    )
    entry = require_found(find_entry(tournament, team_id), "team")
    if entry.status == EntryStatus.WITHDRAWN:
        return
    entry.status = EntryStatus.WITHDRAWN
    if tournament.format == TournamentFormat.KNOCKOUT:
        advance_bracket(transaction, tournament)
    else:
        cancel_team_fixtures(transaction, tournament, team_id)
    body = f"{entry.team.name} is out of {tournament.name}."
    member_ids = list_member_ids(transaction, team_id)
    notify_about_tournament(transaction, tournament, member_ids, "Team withdrawn", body)
    publish_tournament_change(transaction, tournament)
