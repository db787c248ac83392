from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from kickslot.core.runtime import Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change
from kickslot.teams.models import IS_MEMBERSHIP_CURRENT, TeamMembership
from kickslot.tournaments.access import get_tournament_link, list_admitted_entries
from kickslot.tournaments.models import Tournament


def list_participant_ids(transaction: Transaction, tournament: Tournament) -> set[UUID]:
    """Return the current members of the admitted teams."""
    team_ids = [entry.team_id for entry in list_admitted_entries(tournament)]
    statement = select(TeamMembership.user_id).where(
        TeamMembership.team_id.in_(team_ids), IS_MEMBERSHIP_CURRENT
    )
    return set(transaction.session.scalars(statement))


def publish_tournament_change(transaction: Transaction, tournament: Tournament) -> None:
    user_ids = list_participant_ids(transaction, tournament) | {tournament.organiser_id}
    publish_change(transaction, user_ids, "tournaments")


def notify_about_tournament(
    transaction: Transaction,
    tournament: Tournament,
    user_ids: Iterable[UUID | None],
    title: str,
    body: str,
) -> None:
    """The notification opens the tournament, or its celebration once it has finished."""
    recipient_ids = set(user_ids)
    publish_change(transaction, recipient_ids, "tournaments")
    link = get_tournament_link(tournament) + ("/celebration" if tournament.finished_at else "")
    notify_users(
        transaction, recipient_ids, NotificationKind.TOURNAMENT, title=title, body=body, link=link
    )
