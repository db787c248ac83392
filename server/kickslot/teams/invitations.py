"""Invitations by username and requests to join. The caller holds the team's lock."""

from uuid import UUID

from sqlalchemy import func, select

from kickslot.accounts.models import User
from kickslot.accounts.service import get_display_name
from kickslot.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from kickslot.core.runtime import Transaction
from kickslot.realtime.service import publish_change
from kickslot.safety.service import has_block_between
from kickslot.teams.events import notify_about_membership
from kickslot.teams.models import PendingKind, PendingMembership, Team
from kickslot.teams.roster import add_member, require_player_role, require_vacancy
from kickslot.teams.service import IS_ACTIVE_PLAYER, is_team_member, require_captain

MAX_PENDING_COUNT = 50


def is_open_to(transaction: Transaction, team: Team, user_id: UUID) -> bool:
    """False for a ghost, disbanded or hidden team, and if the captain or the user is blocked."""
    return (
        team.captain_id is not None
        and team.hidden_at is None
        and not has_block_between(transaction, team.captain_id, user_id)
    )


def require_open_to(transaction: Transaction, team: Team, user_id: UUID) -> None:
    if not is_open_to(transaction, team, user_id):
        raise ConflictError("team_closed", f"{team.name} isn't taking new players.")


def find_pending(transaction: Transaction, team: Team, user_id: UUID) -> PendingMembership | None:
    statement = select(PendingMembership).filter_by(team_id=team.id, user_id=user_id)
    return transaction.session.scalar(statement)


def join_team(transaction: Transaction, team: Team, user: User) -> None:
    """Add a player who accepted an invitation or used the invite link, and tell the captain."""
    require_open_to(transaction, team, user.id)
    add_member(transaction, team, user)
    notify_about_membership(
        transaction,
        team,
        user.id,
        recipient_id=team.captain_id,
        title="New teammate",
        body=f"{get_display_name(user)} joined {team.name}.",
    )


def complete_pending(transaction: Transaction, team: Team, pending: PendingMembership) -> None:
    user = pending.user
    if pending.kind == PendingKind.INVITATION:
        join_team(transaction, team, user)
        return
    add_member(transaction, team, user)
    body = f"You're now in {team.name}."
    notify_about_membership(
        transaction, team, user.id, recipient_id=user.id, title="Request accepted", body=body
    )


def propose_membership(transaction: Transaction, team: Team, user: User, kind: PendingKind) -> None:
    """A repeated proposal changes nothing. An invitation and a request together are consent."""
    if pending := find_pending(transaction, team, user.id):
        if pending.kind != kind:
            complete_pending(transaction, team, pending)
        return
    require_vacancy(team)
    pending_count = transaction.session.scalars(
        select(func.count()).select_from(PendingMembership).filter_by(team_id=team.id, kind=kind)
    ).one()
    if pending_count >= MAX_PENDING_COUNT:
        message = f"{team.name} already has {MAX_PENDING_COUNT} unanswered {kind}s."
        raise ConflictError("too_many_pending", message)
    transaction.session.add(
        PendingMembership(created_at=transaction.now, team_id=team.id, user_id=user.id, kind=kind)
    )
    publish_change(transaction, [user.id, team.captain_id], "teams")
    if kind == PendingKind.INVITATION:
        recipient_id: UUID | None = user.id
        title, body = "Team invitation", f"{team.name} invited you to join."
    else:
        recipient_id = team.captain_id
        title, body = "Request to join", f"{get_display_name(user)} wants to join {team.name}."
    notify_about_membership(
        transaction, team, user.id, recipient_id=recipient_id, title=title, body=body
    )


def invite_player(transaction: Transaction, team: Team, username: str) -> None:
    statement = select(User).where(User.username == username, IS_ACTIVE_PLAYER)
    user = transaction.session.scalar(statement)
    if user is None:
        raise InvalidFieldError("username", f"No player has the username @{username}.")
    if is_team_member(transaction, team.id, user.id):
        raise InvalidFieldError("username", f"{get_display_name(user)} is already in the team.")
    if not is_open_to(transaction, team, user.id):
        raise InvalidFieldError("username", "You can't invite this player.")
    propose_membership(transaction, team, user, PendingKind.INVITATION)


def request_membership(transaction: Transaction, team: Team, user_id: UUID) -> None:
    if is_team_member(transaction, team.id, user_id):
        return
    user = transaction.session.get_one(User, user_id)
    require_player_role(user)
    require_open_to(transaction, team, user_id)
    propose_membership(transaction, team, user, PendingKind.REQUEST)


def require_self_or_captain(team: Team, caller_id: UUID, user_id: UUID) -> None:
    if caller_id != user_id:
        require_captain(team, caller_id)


def accept_pending(transaction: Transaction, team: Team, caller_id: UUID, user_id: UUID) -> None:
    """The player accepts an invitation, and the captain accepts a request."""
    require_self_or_captain(team, caller_id, user_id)
    if is_team_member(transaction, team.id, user_id):
        return
    pending = find_pending(transaction, team, user_id)
    if pending is None:
        raise ConflictError("pending_withdrawn", "This is no longer waiting for an answer.")
    if (pending.kind == PendingKind.INVITATION) != (caller_id == user_id):
        raise ForbiddenError("consent_required", "Wait for the other side to accept.")
    complete_pending(transaction, team, pending)


def discard_pending(transaction: Transaction, team: Team, caller_id: UUID, user_id: UUID) -> None:
    """Either side declines or withdraws. A player whose request is declined is told."""
    require_self_or_captain(team, caller_id, user_id)
    pending = find_pending(transaction, team, user_id)
    if pending is None:
        return
    transaction.session.delete(pending)
    publish_change(transaction, [user_id, team.captain_id], "teams")
    if pending.kind == PendingKind.REQUEST and caller_id != user_id:
        body = f"{team.name} can't take you this time."
        notify_about_membership(
            transaction, team, user_id, recipient_id=user_id, title="Request declined", body=body
        )
