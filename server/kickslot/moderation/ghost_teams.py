"""Teams that admins run for players who do not use the app."""

from uuid import UUID

from sqlalchemy import func, or_, select

from kickslot.accounts.models import User
from kickslot.core.errors import ConflictError, InvalidFieldError
from kickslot.core.runtime import Transaction
from kickslot.regions.service import get_chosen_region
from kickslot.teams.editing import MAX_CAPTAINED_TEAM_COUNT, list_captained_teams
from kickslot.teams.events import notify_about_membership
from kickslot.teams.models import Team, TeamColor
from kickslot.teams.roster import add_member
from kickslot.teams.service import IS_ACTIVE_PLAYER, lock_team
from kickslot.tournaments.access import Actor, find_entry, lock_organised_tournament
from kickslot.tournaments.entries import add_entry, admit_entry
from kickslot.tournaments.models import TournamentStatus
from kickslot.tournaments.schemas import GhostTeamRequest


class GhostTeamForm(GhostTeamRequest):
    color: TeamColor = TeamColor.SLATE
    region_id: UUID


def lock_ghost_team(transaction: Transaction, team_id: UUID) -> Team:
    team = lock_team(transaction, team_id)
    if not team.is_ghost or team.disbanded_at:
        raise ConflictError("not_a_ghost_team", f"{team.name} is no longer a ghost team.")
    return team


def apply_form(transaction: Transaction, team: Team, form: GhostTeamForm) -> None:
    """A region's ghost teams have distinct names, so a repeated request creates no duplicate."""
    region = get_chosen_region(transaction, form.region_id)
    transaction.acquire_lock(f"ghost-team-names:{region.id}")
    duplicate_ids = select(Team.id).where(
        Team.region_id == region.id,
        Team.is_ghost,
        Team.disbanded_at.is_(None),
        func.lower(Team.name) == func.lower(form.name),
        Team.id.is_distinct_from(team.id),
    )
    is_renamed = (team.name, team.region_id) != (form.name, region.id)
    if is_renamed and transaction.session.scalar(duplicate_ids):
        raise InvalidFieldError("name", f"{region.name} already has a ghost team with this name.")
    team.name, team.color, team.region_id = form.name, form.color, region.id
    team.contact = form.contact or None


def create_ghost_team(transaction: Transaction, form: GhostTeamForm) -> Team:
    team = Team(created_at=transaction.now, is_ghost=True)
    apply_form(transaction, team, form)
    transaction.session.add(team)
    transaction.session.flush()
    return team


def edit_ghost_team(transaction: Transaction, team_id: UUID, form: GhostTeamForm) -> None:
    apply_form(transaction, lock_ghost_team(transaction, team_id), form)


def enter_ghost_team(
    transaction: Transaction, actor: Actor, team_id: UUID, tournament_id: UUID
) -> None:
    """Idempotent."""
    tournament = lock_organised_tournament(
        transaction, actor, tournament_id, TournamentStatus.DRAFT
    )
    team = lock_ghost_team(transaction, team_id)
    if find_entry(tournament, team_id) is None:
        admit_entry(tournament, add_entry(transaction, tournament, team))


def hand_over_ghost_team(transaction: Transaction, team_id: UUID, username_or_email: str) -> None:
    """Make a player the captain. The team keeps its entries and results, and loses its contact."""
    team = lock_ghost_team(transaction, team_id)
    identifier = username_or_email.lower().removeprefix("@")
    captain = transaction.session.scalar(
        select(User).where(
            or_(User.username == identifier, User.email == identifier), IS_ACTIVE_PLAYER
        )
    )
    if captain is None:
        raise InvalidFieldError("captain", "No active player has that username or email.")
    if len(list_captained_teams(transaction, captain.id)) >= MAX_CAPTAINED_TEAM_COUNT:
        message = f"That player is already the captain of {MAX_CAPTAINED_TEAM_COUNT} teams."
        raise InvalidFieldError("captain", message)
    team.is_ghost, team.contact, team.captain_id = False, None, captain.id
    add_member(transaction, team, captain)
    notify_about_membership(
        transaction,
        team,
        captain.id,
        recipient_id=captain.id,
        title="You're the captain",
        body=f"You now lead {team.name}. Invite your teammates.",
    )
