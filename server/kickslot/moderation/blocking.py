"""Creating and removing blocks. `safety.service` has the conditions that enforce them."""

from uuid import UUID

from sqlalchemy import Select, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.models import User
from kickslot.core.errors import InvalidRequestError, require_found
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import Notification, NotificationKind
from kickslot.realtime.service import publish_change
from kickslot.safety.models import UserBlock
from kickslot.teams.models import PendingMembership, Team
from kickslot.teams.service import lock_team


def select_blocked_users(blocker_id: UUID) -> Select[User]:
    return (
        select(User)
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == blocker_id)
    )


def discard_pending_between(transaction: Transaction, user_id: UUID, other_user_id: UUID) -> None:
    """Delete the invitations and join requests of either user in a team that the other leads."""
    pairs = [(user_id, other_user_id), (other_user_id, user_id)]
    rows = transaction.session.execute(
        select(PendingMembership.team_id, PendingMembership.user_id)
        .join(Team)
        .where(tuple_(Team.captain_id, PendingMembership.user_id).in_(pairs))
        .order_by(Team.id)
    )
    for team_id, player_id in rows.all():
        lock_team(transaction, team_id)
        transaction.session.execute(
            delete(PendingMembership).filter_by(team_id=team_id, user_id=player_id)
        )
        publish_change(transaction, [user_id, other_user_id], "teams")


def add_block(transaction: Transaction, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise InvalidRequestError("own_account", "You can't block yourself.")
    # A suspended player can be blocked, because their messages are still shown.
    statement = select(User.id).where(User.id == blocked_id, User.username.is_not(None))
    require_found(transaction.session.scalar(statement), "player")
    transaction.session.execute(
        delete(Notification).filter_by(
            user_id=blocker_id, named_user_id=blocked_id, kind=NotificationKind.CHAT
        )
    )
    discard_pending_between(transaction, blocker_id, blocked_id)
    transaction.session.execute(
        insert(UserBlock)
        .values(created_at=transaction.now, blocker_id=blocker_id, blocked_id=blocked_id)
        .on_conflict_do_nothing()
    )


def remove_block(transaction: Transaction, blocker_id: UUID, blocked_id: UUID) -> None:
    transaction.session.execute(
        delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id)
    )
