"""Finding and locking tournaments, and who may run them."""

from typing import Protocol
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from kickslot.accounts.models import Role
from kickslot.core.errors import ConflictError, ForbiddenError, require_found
from kickslot.core.runtime import Transaction
from kickslot.tournaments.models import (
    IS_TOURNAMENT_LISTED,
    EntryStatus,
    Tournament,
    TournamentEntry,
    TournamentStatus,
)

STATUS_CONFLICT_MESSAGES = {
    TournamentStatus.DRAFT: "This tournament hasn't started yet.",
    TournamentStatus.RUNNING: "This tournament has already started.",
    TournamentStatus.FINISHED: "This tournament has finished, so it can't change.",
}


class Actor(Protocol):
    """The acting user: an API caller or a `User`."""

    @property
    def id(self) -> UUID: ...

    @property
    def role(self) -> Role: ...


def get_tournament(transaction: Transaction, tournament_id: UUID) -> Tournament:
    statement = (
        select(Tournament)
        .where(Tournament.id == tournament_id, IS_TOURNAMENT_LISTED)
        .options(joinedload(Tournament.region), selectinload(Tournament.entries))
    )
    return require_found(transaction.session.scalar(statement), "tournament")


def lock_tournament(transaction: Transaction, tournament_id: UUID) -> None:
    """Take this lock before that of any match or field. Loaded entities reload when next read."""
    transaction.acquire_lock(f"tournament:{tournament_id}")
    transaction.session.expire_all()


def can_organise(actor: Actor, tournament: Tournament) -> bool:
    return actor.role == Role.ADMIN or actor.id == tournament.organiser_id


def require_status(tournament: Tournament, status: TournamentStatus) -> None:
    if tournament.status != status:
        code = f"tournament_{tournament.status}"
        raise ConflictError(code, STATUS_CONFLICT_MESSAGES[tournament.status])


def lock_organised_tournament(
    transaction: Transaction,
    actor: Actor,
    tournament_id: UUID,
    required_status: TournamentStatus | None = None,
) -> Tournament:
    lock_tournament(transaction, tournament_id)
    tournament = get_tournament(transaction, tournament_id)
    if not can_organise(actor, tournament):
        raise ForbiddenError("organiser_required", "Only the organiser can do that.")
    if required_status:
        require_status(tournament, required_status)
    return tournament


def list_admitted_entries(tournament: Tournament) -> list[TournamentEntry]:
    """Return the teams that take part, top seed first."""
    entries = [entry for entry in tournament.entries if entry.status == EntryStatus.ADMITTED]
    return sorted(entries, key=lambda entry: entry.seed or 0)


def find_entry(tournament: Tournament, team_id: UUID) -> TournamentEntry | None:
    return next((entry for entry in tournament.entries if entry.team_id == team_id), None)


def get_tournament_link(tournament: Tournament) -> str:
    return f"/tournaments/{tournament.id}"
