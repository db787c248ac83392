"""Creating a team, and editing its name and crest."""

from uuid import UUID

from sqlalchemy import select

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.accounts.models import User
from kickslot.core.errors import InvalidFieldError, InvalidRequestError
from kickslot.core.runtime import Transaction
from kickslot.media.service import require_own_image
from kickslot.teams.events import publish_team_change
from kickslot.teams.models import Team
from kickslot.teams.roster import add_member
from kickslot.teams.schemas import TeamRequest

MAX_CAPTAINED_TEAM_COUNT = 10


def list_captained_teams(transaction: Transaction, captain_id: UUID) -> list[Team]:
    return list(transaction.session.scalars(select(Team).where(Team.captain_id == captain_id)))


def apply_team_request(
    transaction: Transaction, team: Team, captain_id: UUID, request: TeamRequest
) -> None:
    for other_team in list_captained_teams(transaction, captain_id):
        if other_team is not team and other_team.name.casefold() == request.name.casefold():
            raise InvalidFieldError("name", "You already have a team with this name.")
    if request.crest_id and request.crest_id != team.crest_id:
        require_own_image(transaction, captain_id, request.crest_id, "crestId")
    team.name = request.name
    team.color = request.color
    team.crest_id = request.crest_id


def add_team(transaction: Transaction, captain: OnboardedCaller, request: TeamRequest) -> Team:
    """A repeated request fails on the name, so it creates no duplicate."""
    transaction.acquire_lock(f"captain:{captain.id}")
    if len(list_captained_teams(transaction, captain.id)) >= MAX_CAPTAINED_TEAM_COUNT:
        message = f"You can be the captain of at most {MAX_CAPTAINED_TEAM_COUNT} teams."
        raise InvalidRequestError("too_many_teams", message)
    team = Team(created_at=transaction.now, region_id=captain.region_id, captain_id=captain.id)
    apply_team_request(transaction, team, captain.id, request)
    transaction.session.add(team)
    transaction.session.flush()
    add_member(transaction, team, transaction.session.get_one(User, captain.id))
    return team


def edit_team(transaction: Transaction, team: Team, captain_id: UUID, request: TeamRequest) -> None:
    apply_team_request(transaction, team, captain_id, request)
    publish_team_change(transaction, team)
