from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, update

from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import Notification, NotificationKind
from kickslot.notifications.schemas import NotificationResponse
from kickslot.realtime.service import get_user_channel, publish_event

PUSH_TOPIC = "push_requested"
EMAIL_TOPIC = "email_requested"


def notify_users(
    transaction: Transaction,
    user_ids: Iterable[UUID | None],
    kind: NotificationKind,
    *,
    title: str,
    body: str,
    link: str,
    email_text: str | None = None,
    collapse_key: str | None = None,
    named_user_id: UUID | None = None,
) -> None:
    """Store a notification for each user, then send it to the open app and by push.

    `link` is the path of the screen that a tap opens. Pass `email_text` when a deadline or money
    is at stake. A notification replaces the user's earlier one with the same `collapse_key`.
    Pass `named_user_id` when the text names a user, so that their deletion removes it.
    """
    recipient_ids = {user_id for user_id in user_ids if user_id}
    if collapse_key:
        transaction.session.execute(
            delete(Notification).where(
                Notification.user_id.in_(recipient_ids), Notification.collapse_key == collapse_key
            )
        )
    for user_id in recipient_ids:
        notification = Notification(
            id=uuid4(),
            created_at=transaction.now,
            user_id=user_id,
            kind=kind,
            title=title,
            body=body,
            link=link,
            collapse_key=collapse_key,
            named_user_id=named_user_id,
        )
        transaction.session.add(notification)
        publish_event(
            transaction,
            [get_user_channel(user_id)],
            "notification.created",
            NotificationResponse.model_validate(notification),
        )
        add_outbox_message(transaction, PUSH_TOPIC, notification_id=notification.id)
        if email_text:
            add_outbox_message(
                transaction, EMAIL_TOPIC, user_id=user_id, subject=title, text=email_text
            )


def mark_read(transaction: Transaction, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    transaction.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), *conditions)
        .values(read_at=transaction.now)
    )
