from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from kickslot.accounts.models import AuthSession, User
from kickslot.core.email import Email
from kickslot.core.jobs import run_periodically
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.push import PushMessage
from kickslot.core.runtime import Runtime
from kickslot.notifications.models import Notification, PushDevice
from kickslot.notifications.preferences import list_muted_kinds
from kickslot.notifications.service import EMAIL_TOPIC, PUSH_TOPIC

RETENTION_PERIOD = timedelta(days=180)


@handle_topic(PUSH_TOPIC)
def send_notification_push(runtime: Runtime, payload: Payload) -> None:
    push_sender = runtime.adapters.push_sender
    if push_sender is None:
        return
    with runtime.begin_read() as transaction:
        notification = transaction.session.get(Notification, UUID(payload["notification_id"]))
        if notification is None:
            return
        if notification.kind in list_muted_kinds(transaction, notification.user_id):
            return
        device_tokens = transaction.session.scalars(
            select(PushDevice.token)
            .join(AuthSession)
            .where(AuthSession.user_id == notification.user_id)
        ).all()
    message = PushMessage(
        notification_id=str(notification.id),
        title=notification.title,
        body=notification.body,
        link=notification.link,
        collapse_key=notification.collapse_key,
    )
    if device_tokens:
        push_sender.send_push(device_tokens, message)


@handle_topic(EMAIL_TOPIC)
def send_notification_email(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_read() as transaction:
        user = transaction.session.get_one(User, UUID(payload["user_id"]))
    if user.deleted_at is None:
        email = Email(user.email, payload["subject"], payload["text"])
        runtime.adapters.email_sender.send_email(email)


@run_periodically(interval_seconds=3600)
def purge_old_notifications(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            delete(Notification).where(Notification.created_at < transaction.now - RETENTION_PERIOD)
        )
