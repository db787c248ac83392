from collections.abc import Iterable
from uuid import UUID

from kickslot.core.runtime import Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change
from kickslot.teams.models import Team
from kickslot.teams.service import get_team_link, list_member_ids

# Outbox payload: `team_id`, `previous_captain_id`. Also published when a team is disbanded.
CAPTAIN_CHANGED_TOPIC = "team_captain_changed"


def publish_team_change(
    transaction: Transaction, team: Team, other_user_ids: Iterable[UUID] = ()
) -> None:
    """Tell the roster and `other_user_ids` to refetch their teams and line-ups."""
    user_ids = [*list_member_ids(transaction, team.id), *other_user_ids]
    publish_change(transaction, user_ids, "teams", "matches")


def notify_about_membership(
    transaction: Transaction,
    team: Team,
    player_id: UUID,
    *,
    recipient_id: UUID | None,
    title: str,
    body: str,
) -> None:
    """Replaces the recipient's earlier notification about `player_id` in `team`."""
    notify_users(
        transaction,
        [recipient_id],
        NotificationKind.TEAM,
        title=title,
        body=body,
        link=get_team_link(team),
        collapse_key=f"membership:{team.id}:{player_id}",
        named_user_id=player_id,
    )
