"""Finding, locking and presenting teams."""

from uuid import UUID

from sqlalchemy import BindParameter, Select, and_, or_, select

from kickslot.accounts.models import Role, User
from kickslot.core.errors import ForbiddenError, InvalidFieldError, require_found
from kickslot.core.pagination import collate_name
from kickslot.core.runtime import Transaction
from kickslot.media.service import build_optional_image_response
from kickslot.teams.models import IS_MEMBERSHIP_CURRENT, Team, TeamMembership
from kickslot.teams.schemas import TeamSummary

TEAM_SORT_COLUMNS = (collate_name(Team.name), Team.id)
# Whether a user can be found and invited.
IS_ACTIVE_PLAYER = and_(
    User.role == Role.PLAYER,
    User.onboarded_at.is_not(None),
    User.suspended_at.is_(None),
    User.deleted_at.is_(None),
)


def select_team_ids(user_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    """Select the teams that `user_id` is in now."""
    return select(TeamMembership.team_id).where(
        TeamMembership.user_id == user_id, IS_MEMBERSHIP_CURRENT
    )


def list_member_ids(transaction: Transaction, team_id: UUID) -> list[UUID]:
    statement = select(TeamMembership.user_id).where(
        TeamMembership.team_id == team_id, IS_MEMBERSHIP_CURRENT
    )
    return list(transaction.session.scalars(statement))


def is_team_member(transaction: Transaction, team_id: UUID, user_id: UUID) -> bool:
    statement = select_team_ids(user_id).where(TeamMembership.team_id == team_id)
    return transaction.session.scalar(statement) is not None


def require_own_team(transaction: Transaction, user_id: UUID, team_id: UUID | None) -> None:
    """Reject the input `teamId` unless it is empty or `user_id` is in that team."""
    if team_id and not is_team_member(transaction, team_id, user_id):
        raise InvalidFieldError("teamId", "Choose a team that you play in.")


def get_visible_team(transaction: Transaction, user_id: UUID, team_id: UUID) -> Team:
    """A hidden team is visible to its members only."""
    is_visible = or_(Team.hidden_at.is_(None), Team.id.in_(select_team_ids(user_id)))
    statement = select(Team).where(Team.id == team_id, is_visible)
    return require_found(transaction.session.scalar(statement), "team")


def lock_team(transaction: Transaction, team_id: UUID) -> Team:
    """Return the current state of a team, under a FOR NO KEY UPDATE lock."""
    team = transaction.session.get(
        Team, team_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return require_found(team, "team")


def require_captain(team: Team, user_id: UUID) -> None:
    if team.captain_id != user_id:
        raise ForbiddenError("captain_required", "Only the team's captain can do that.")


def lock_captained_team(transaction: Transaction, user_id: UUID, team_id: UUID) -> Team:
    team = lock_team(transaction, team_id)
    require_captain(team, user_id)
    return team


def get_team_link(team: Team) -> str:
    return f"/teams/{team.id}"


def build_team_summary(team: Team) -> TeamSummary:
    return TeamSummary(
        id=team.id,
        name=team.public_name,
        color=team.color,
        crest=build_optional_image_response(None if team.hidden_at else team.crest_id),
        captain_id=team.captain_id,
        member_count=team.member_count,
        is_ghost=team.is_ghost,
    )


def build_optional_team_summary(team: Team | None) -> TeamSummary | None:
    return build_team_summary(team) if team else None
