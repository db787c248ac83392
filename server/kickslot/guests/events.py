from collections.abc import Iterable
from uuid import UUID

from kickslot.core.runtime import Transaction
from kickslot.guests.models import GuestRequest, Vacancy
from kickslot.matches.events import describe_match
from kickslot.matches.line_ups import list_line_up_ids
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change


def publish_vacancy_change(transaction: Transaction, vacancy: Vacancy) -> None:
    """Tell the line-up and every requester to refetch."""
    user_ids = list_line_up_ids(transaction, vacancy.match_id)
    user_ids.update(request.user_id for request in vacancy.requests)
    publish_change(transaction, user_ids, "matches")


def notify_about_request(
    transaction: Transaction,
    vacancy: Vacancy,
    request: GuestRequest,
    recipient_ids: Iterable[UUID],
    title: str,
    link: str | None = None,
) -> None:
    """Replaces each recipient's earlier notification about `request`."""
    notify_users(
        transaction,
        recipient_ids,
        NotificationKind.MATCH,
        title=title,
        body=describe_match(vacancy.match),
        link=link or f"/vacancies/{vacancy.id}",
        named_user_id=request.user_id,
        collapse_key=f"guest:{vacancy.id}:{request.user_id}",
    )
