"""A team's revocable link and code. Whoever has one joins without the captain's approval."""

import re
from uuid import UUID

from sqlalchemy import select

from kickslot.accounts.models import User
from kickslot.core.codes import CODE_ALPHABET, generate_code
from kickslot.core.errors import ForbiddenError, require_found
from kickslot.core.runtime import Transaction
from kickslot.core.settings import Settings
from kickslot.teams.invitations import join_team
from kickslot.teams.models import IS_TEAM_LISTED, Team, TeamMembership
from kickslot.teams.schemas import InviteLink
from kickslot.teams.service import lock_team

INVITE_CODE_LENGTH = 8
INVITE_CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}")
INVITE_RESOURCE_NAME = "invitation. Check the code, or ask the captain for a new one"


def ensure_invite_code(team: Team) -> None:
    team.invite_code = team.invite_code or generate_code(INVITE_CODE_LENGTH)


def build_invite_link(settings: Settings, team: Team) -> InviteLink | None:
    if team.invite_code is None:
        return None
    return InviteLink(code=team.invite_code, url=f"{settings.public_url}/join/{team.invite_code}")


def find_team_by_code(transaction: Transaction, typed_code: str) -> Team | None:
    """Ignores case, spaces and hyphens in `typed_code`."""
    code = re.sub(r"[\s-]", "", typed_code).upper()
    if not INVITE_CODE_PATTERN.fullmatch(code):
        return None
    return transaction.session.scalar(select(Team).where(Team.invite_code == code, IS_TEAM_LISTED))


def get_team_by_code(transaction: Transaction, typed_code: str) -> Team:
    return require_found(find_team_by_code(transaction, typed_code), INVITE_RESOURCE_NAME)


def join_with_code(transaction: Transaction, user_id: UUID, typed_code: str) -> Team:
    """A repeated request changes nothing. A removed member cannot return with a code."""
    lock_team(transaction, get_team_by_code(transaction, typed_code).id)
    # The captain may have revoked the code during the wait for the lock.
    team = get_team_by_code(transaction, typed_code)
    last_membership = transaction.session.scalar(
        select(TeamMembership)
        .filter_by(team_id=team.id, user_id=user_id)
        .order_by(TeamMembership.left_at.desc().nulls_first())
        .limit(1)
    )
    if last_membership and last_membership.left_at is None:
        return team
    if last_membership and last_membership.was_removed:
        message = f"You were removed from {team.name}. Ask its captain to invite you again."
        raise ForbiddenError("removed_from_team", message)
    join_team(transaction, team, transaction.session.get_one(User, user_id))
    return team
