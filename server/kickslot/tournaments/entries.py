"""The teams of a tournament that has not started. Every function is idempotent."""

from uuid import UUID

from sqlalchemy import exists, select

from kickslot.core.errors import (
    ConflictError,
    InvalidFieldError,
    InvalidRequestError,
    require_found,
)
from kickslot.core.runtime import Transaction
from kickslot.teams.models import Team, TeamColor
from kickslot.teams.service import get_visible_team, require_captain
from kickslot.tournaments.access import (
    Actor,
    can_organise,
    find_entry,
    get_tournament,
    list_admitted_entries,
    lock_organised_tournament,
    lock_tournament,
    require_status,
)
from kickslot.tournaments.events import notify_about_tournament
from kickslot.tournaments.models import EntryStatus, Tournament, TournamentEntry, TournamentStatus
from kickslot.tournaments.schemas import GhostTeamRequest

TEAM_COLORS = list(TeamColor)


def has_vacancy(tournament: Tournament) -> bool:
    return len(list_admitted_entries(tournament)) < tournament.max_team_count


def require_vacancy(tournament: Tournament) -> None:
    if not has_vacancy(tournament):
        message = f"This tournament is full: it takes {tournament.max_team_count} teams."
        raise InvalidRequestError("tournament_full", message)


def lock_draft(transaction: Transaction, tournament_id: UUID) -> Tournament:
    lock_tournament(transaction, tournament_id)
    tournament = get_tournament(transaction, tournament_id)
    require_status(tournament, TournamentStatus.DRAFT)
    return tournament


def add_entry(transaction: Transaction, tournament: Tournament, team: Team) -> TournamentEntry:
    require_vacancy(tournament)
    entry = TournamentEntry(created_at=transaction.now, team=team, status=EntryStatus.REQUESTED)
    tournament.entries.append(entry)
    transaction.session.flush()
    return entry


def assign_seeds(entries: list[TournamentEntry]) -> None:
    for seed, entry in enumerate(entries, start=1):
        entry.seed = seed


def admit_entry(tournament: Tournament, entry: TournamentEntry) -> None:
    require_vacancy(tournament)
    assign_seeds([*list_admitted_entries(tournament), entry])
    entry.status = EntryStatus.ADMITTED


def request_entry(
    transaction: Transaction, actor: Actor, tournament_id: UUID, team_id: UUID
) -> None:
    tournament = lock_draft(transaction, tournament_id)
    team = get_visible_team(transaction, actor.id, team_id)
    require_captain(team, actor.id)
    if find_entry(tournament, team_id):
        return
    add_entry(transaction, tournament, team)
    body = f"{team.name} asks to enter {tournament.name}."
    notify_about_tournament(
        transaction, tournament, [tournament.organiser_id], "Entry request", body
    )


def admit_team(transaction: Transaction, actor: Actor, tournament_id: UUID, team_id: UUID) -> None:
    """Only a team whose captain asked can be admitted."""
    tournament = lock_organised_tournament(
        transaction, actor, tournament_id, TournamentStatus.DRAFT
    )
    entry = require_found(find_entry(tournament, team_id), "request")
    if entry.status == EntryStatus.ADMITTED:
        return
    if entry.team.disbanded_at:
        raise ConflictError("team_disbanded", f"{entry.team.name} no longer exists.")
    admit_entry(tournament, entry)
    body = f"{entry.team.name} will play in {tournament.name}."
    notify_about_tournament(transaction, tournament, [entry.team.captain_id], "You're in", body)


def add_ghost_entry(
    transaction: Transaction, actor: Actor, tournament_id: UUID, request: GhostTeamRequest
) -> None:
    tournament = lock_organised_tournament(
        transaction, actor, tournament_id, TournamentStatus.DRAFT
    )
    if any(entry.team.name.casefold() == request.name.casefold() for entry in tournament.entries):
        raise InvalidFieldError("name", "A team with this name is already on the list.")
    team = Team(
        created_at=transaction.now,
        name=request.name,
        color=TEAM_COLORS[len(tournament.entries) % len(TEAM_COLORS)],
        region_id=tournament.region_id,
        is_ghost=True,
        contact=request.contact or None,
    )
    entry = add_entry(transaction, tournament, team)
    entry.has_created_team = True
    admit_entry(tournament, entry)


def change_seed(
    transaction: Transaction, actor: Actor, tournament_id: UUID, team_id: UUID, seed: int
) -> None:
    tournament = lock_organised_tournament(
        transaction, actor, tournament_id, TournamentStatus.DRAFT
    )
    entries = list_admitted_entries(tournament)
    entry = require_found(next((item for item in entries if item.team_id == team_id), None), "team")
    entries.remove(entry)
    entries.insert(seed - 1, entry)
    assign_seeds(entries)


def delete_entry(transaction: Transaction, tournament: Tournament, entry: TournamentEntry) -> None:
    tournament.entries.remove(entry)
    assign_seeds(list_admitted_entries(tournament))
    # A ghost team that was added by name exists only for its entries.
    is_entered = transaction.session.scalar(
        select(exists().where(TournamentEntry.team_id == entry.team_id))
    )
    if entry.has_created_team and entry.team.is_ghost and not is_entered:
        entry.team.disbanded_at = transaction.now
        entry.team.contact = None


def decline_request(
    transaction: Transaction, tournament: Tournament, entry: TournamentEntry
) -> None:
    delete_entry(transaction, tournament, entry)
    body = f"{entry.team.name} didn't get a place in {tournament.name}."
    notify_about_tournament(
        transaction, tournament, [entry.team.captain_id], "Entry declined", body
    )


def remove_team(transaction: Transaction, actor: Actor, tournament_id: UUID, team_id: UUID) -> None:
    """The organiser declines or removes any team, and a captain takes back their own."""
    tournament = lock_draft(transaction, tournament_id)
    entry = find_entry(tournament, team_id)
    if entry is None:
        return
    if can_organise(actor, tournament):
        decline_request(transaction, tournament, entry)
        return
    require_captain(entry.team, actor.id)
    delete_entry(transaction, tournament, entry)
    body = f"{entry.team.name} no longer wants to play in {tournament.name}."
    notify_about_tournament(
        transaction, tournament, [tournament.organiser_id], "Entry cancelled", body
    )
