"""Creating, editing, listing and starting tournaments."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import joinedload, selectinload

from kickslot.accounts.models import Role
from kickslot.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.media.service import require_own_image
from kickslot.regions.models import Region
from kickslot.teams.service import select_team_ids
from kickslot.tournaments.access import Actor, list_admitted_entries, lock_organised_tournament
from kickslot.tournaments.bracket import advance_bracket
from kickslot.tournaments.entries import decline_request, delete_entry
from kickslot.tournaments.events import list_participant_ids, notify_about_tournament
from kickslot.tournaments.models import (
    IS_TOURNAMENT_LISTED,
    MIN_TEAM_COUNT,
    EntryStatus,
    Fixture,
    Tournament,
    TournamentEntry,
    TournamentFormat,
    TournamentStatus,
)
from kickslot.tournaments.pairings import Round, create_bracket, create_round_robin
from kickslot.tournaments.schemas import TournamentFilter, TournamentRequest

# The columns that the fixtures and the table depend on, with their inputs' names.
RULE_INPUTS = {
    "format": "format",
    "is_double_round_robin": "isDoubleRoundRobin",
    "tie_break": "tieBreak",
    "max_team_count": "maxTeamCount",
}


def select_listed_tournaments(
    user_id: UUID, region_id: UUID, list_filter: TournamentFilter
) -> Select[Tournament]:
    """Select the tournaments of the user's city, and the user's own wherever they are."""
    city = select(Region.city).where(Region.id == region_id).scalar_subquery()
    city_ids = select(Tournament.id).join(Tournament.region).where(Region.city == city)
    own_ids = [
        select(Tournament.id).where(Tournament.organiser_id == user_id),
        select(TournamentEntry.tournament_id).where(
            TournamentEntry.team_id.in_(select_team_ids(user_id))
        ),
    ]
    conditions: dict[TournamentFilter, ColumnElement[bool]] = {
        TournamentFilter.MINE: Tournament.id.in_(own_ids[0].union(own_ids[1])),
        TournamentFilter.OPEN: Tournament.status == TournamentStatus.DRAFT,
        TournamentFilter.FINISHED: Tournament.status == TournamentStatus.FINISHED,
    }
    statement = (
        select(Tournament)
        .where(IS_TOURNAMENT_LISTED, Tournament.id.in_(city_ids.union(*own_ids)))
        .options(joinedload(Tournament.region), selectinload(Tournament.entries))
    )
    return statement.where(conditions[list_filter]) if list_filter in conditions else statement


def require_unused_name(transaction: Transaction, tournament: Tournament, name: str) -> None:
    """An organiser's unfinished tournaments have distinct names, so a retry creates no copy."""
    transaction.acquire_lock(f"tournament-names:{tournament.organiser_id}")
    statement = select(Tournament.id).where(
        Tournament.organiser_id == tournament.organiser_id,
        Tournament.id.is_distinct_from(tournament.id),
        Tournament.status != TournamentStatus.FINISHED,
        func.lower(Tournament.name) == func.lower(name),
        IS_TOURNAMENT_LISTED,
    )
    if transaction.session.scalar(statement):
        raise InvalidFieldError("name", "You already run a tournament with this name.")


def apply_request(
    transaction: Transaction, actor: Actor, tournament: Tournament, request: TournamentRequest
) -> None:
    if request.name != tournament.name:
        require_unused_name(transaction, tournament, request.name)
    for input_name, image_id in (("coverId", request.cover_id), ("bannerId", request.banner_id)):
        if image_id and image_id not in (tournament.cover_id, tournament.banner_id):
            require_own_image(transaction, actor.id, image_id, input_name)
    for column, value in request:
        setattr(tournament, column, value)


def add_tournament(
    transaction: Transaction, actor: Actor, region_id: UUID, request: TournamentRequest
) -> Tournament:
    if actor.role == Role.PLAYER:
        raise ForbiddenError("owner_required", "Only field owners can organise a tournament.")
    tournament = Tournament(created_at=transaction.now, organiser_id=actor.id, region_id=region_id)
    apply_request(transaction, actor, tournament, request)
    transaction.session.add(tournament)
    transaction.session.flush()
    return tournament


def edit_tournament(
    transaction: Transaction, actor: Actor, tournament_id: UUID, request: TournamentRequest
) -> None:
    tournament = lock_organised_tournament(transaction, actor, tournament_id)
    for column, input_name in RULE_INPUTS.items():
        is_changed = getattr(request, column) != getattr(tournament, column)
        if is_changed and tournament.status != TournamentStatus.DRAFT:
            raise InvalidFieldError(input_name, "The rules can't change after the start.")
    team_count = len(list_admitted_entries(tournament))
    if request.max_team_count < team_count:
        raise InvalidFieldError("maxTeamCount", f"{team_count} teams are already in.")
    apply_request(transaction, actor, tournament, request)


def delete_draft(transaction: Transaction, actor: Actor, tournament_id: UUID) -> None:
    """The row stays, because a campaign may target it."""
    tournament = lock_organised_tournament(
        transaction, actor, tournament_id, TournamentStatus.DRAFT
    )
    tournament.hidden_at = transaction.now
    captain_ids = [entry.team.captain_id for entry in tournament.entries]
    for entry in list(tournament.entries):
        delete_entry(transaction, tournament, entry)
    body = f"The organiser called off {tournament.name}."
    notify_about_tournament(transaction, tournament, captain_ids, "Tournament cancelled", body)


def create_rounds(tournament: Tournament) -> list[Round]:
    team_ids = [entry.team_id for entry in list_admitted_entries(tournament)]
    if len(team_ids) < MIN_TEAM_COUNT:
        raise ConflictError("too_few_teams", f"Add at least {MIN_TEAM_COUNT} teams first.")
    if tournament.format == TournamentFormat.KNOCKOUT:
        return create_bracket(team_ids)
    return create_round_robin(team_ids, tournament.is_double_round_robin)


def add_fixtures(transaction: Transaction, tournament: Tournament, rounds: list[Round]) -> None:
    common_values = {"created_at": transaction.now, "tournament_id": tournament.id}
    time_zone = tournament.region.time_zone
    transaction.session.add_all(
        Fixture(
            **common_values,
            round_number=round_number,
            pairing_index=pairing_index,
            match=Match(**common_values, **pairing._asdict(), time_zone=time_zone),
        )
        for round_number, pairings in enumerate(rounds, start=1)
        for pairing_index, pairing in enumerate(pairings)
    )
    transaction.session.flush()


def start_tournament(transaction: Transaction, actor: Actor, tournament_id: UUID) -> None:
    """Close entry, generate every fixture, and notify each player once. Idempotent."""
    tournament = lock_organised_tournament(transaction, actor, tournament_id)
    if tournament.status != TournamentStatus.DRAFT:
        return
    rounds = create_rounds(tournament)
    for entry in list(tournament.entries):
        if entry.status == EntryStatus.REQUESTED:
            decline_request(transaction, tournament, entry)
    tournament.status = TournamentStatus.RUNNING
    tournament.round_count = len(rounds)
    add_fixtures(transaction, tournament, rounds)
    if tournament.format == TournamentFormat.KNOCKOUT:
        advance_bracket(transaction, tournament)
    player_ids = list_participant_ids(transaction, tournament)
    body = f"{tournament.name} has started. See who you play."
    notify_about_tournament(transaction, tournament, player_ids, "The fixtures are out", body)
