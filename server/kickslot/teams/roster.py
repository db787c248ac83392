"""Changes to a roster. The caller holds the team's lock."""

from uuid import UUID

from sqlalchemy import delete, select

from kickslot.accounts.models import Role, User
from kickslot.accounts.service import get_display_name
from kickslot.core.errors import ConflictError, ForbiddenError, InvalidRequestError
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.teams.events import (
    CAPTAIN_CHANGED_TOPIC,
    notify_about_membership,
    publish_team_change,
)
from kickslot.teams.models import (
    IS_MEMBERSHIP_CURRENT,
    MAX_ROSTER_SIZE,
    PendingMembership,
    Team,
    TeamMembership,
)
from kickslot.teams.service import is_team_member


def require_player_role(user: User) -> None:
    if user.role != Role.PLAYER:
        raise ForbiddenError("player_required", "Only a player account can be in a team.")


def require_vacancy(team: Team) -> None:
    if team.member_count >= MAX_ROSTER_SIZE:
        message = f"{team.name} is full. A team has at most {MAX_ROSTER_SIZE} players."
        raise InvalidRequestError("roster_full", message)


def add_member(transaction: Transaction, team: Team, user: User) -> None:
    """The caller has the consent of `user`, who is not a member yet."""
    require_player_role(user)
    require_vacancy(team)
    team.member_count += 1
    session = transaction.session
    session.add(TeamMembership(created_at=transaction.now, team_id=team.id, user_id=user.id))
    session.execute(delete(PendingMembership).filter_by(team_id=team.id, user_id=user.id))
    publish_team_change(transaction, team)


def change_captain(transaction: Transaction, team: Team, captain_id: UUID | None) -> None:
    add_outbox_message(
        transaction, CAPTAIN_CHANGED_TOPIC, team_id=team.id, previous_captain_id=team.captain_id
    )
    team.captain_id = captain_id


def disband_team(transaction: Transaction, team: Team) -> None:
    """The row stays, because past matches refer to it."""
    change_captain(transaction, team, None)
    team.disbanded_at = transaction.now
    team.invite_code = None
    pending_user_ids = transaction.session.scalars(
        delete(PendingMembership).filter_by(team_id=team.id).returning(PendingMembership.user_id)
    )
    publish_team_change(transaction, team, pending_user_ids.all())


def end_membership(
    transaction: Transaction, team: Team, user_id: UUID, *, was_removed: bool
) -> None:
    """Does nothing for a non-member. The last member to leave disbands the team."""
    membership = transaction.session.scalar(
        select(TeamMembership)
        .filter_by(team_id=team.id, user_id=user_id)
        .where(IS_MEMBERSHIP_CURRENT)
    )
    if membership is None:
        return
    if user_id == team.captain_id:
        if team.member_count > 1:
            raise ConflictError("captain_must_transfer", "Make another player captain first.")
        disband_team(transaction, team)
    membership.left_at = transaction.now
    membership.was_removed = was_removed
    team.member_count -= 1
    publish_team_change(transaction, team, [user_id])
    if was_removed:
        recipient_id: UUID | None = user_id
        title, body = "Removed from a team", f"You're no longer in {team.name}."
    else:
        recipient_id = team.captain_id
        title, body = "A player left", f"{get_display_name(membership.user)} left {team.name}."
    notify_about_membership(
        transaction, team, user_id, recipient_id=recipient_id, title=title, body=body
    )


def transfer_captaincy(transaction: Transaction, team: Team, user_id: UUID) -> None:
    if user_id == team.captain_id:
        return
    if not is_team_member(transaction, team.id, user_id):
        raise ConflictError("not_a_member", "That player isn't in the team.")
    change_captain(transaction, team, user_id)
    publish_team_change(transaction, team)
    notify_about_membership(
        transaction,
        team,
        user_id,
        recipient_id=user_id,
        title="You're the captain",
        body=f"You now lead {team.name}.",
    )
