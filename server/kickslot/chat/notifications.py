from uuid import UUID

from kickslot.accounts.service import get_display_name
from kickslot.chat.conversations import Subject, get_conversation_title
from kickslot.chat.models import ChatMessage
from kickslot.chat.presence import list_present_user_ids
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import Notification, NotificationKind
from kickslot.notifications.service import mark_read, notify_users

MAX_PREVIEW_LENGTH = 140


def get_collapse_key(conversation_id: UUID) -> str:
    return f"chat:{conversation_id}"


def build_preview(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_PREVIEW_LENGTH else f"{line[: MAX_PREVIEW_LENGTH - 1]}…"


def notify_about_message(
    transaction: Transaction, subject: Subject, message: ChatMessage, reader_ids: set[UUID]
) -> None:
    """Notify `reader_ids`, except the sender and whoever has the chat open."""
    notify_users(
        transaction,
        reader_ids - list_present_user_ids(transaction, subject.id) - {message.sender_id},
        NotificationKind.CHAT,
        title=get_conversation_title(subject),
        body=f"{get_display_name(message.sender)}: {build_preview(message.text)}",
        link=f"/chats/{subject.id}",
        collapse_key=get_collapse_key(subject.id),
        named_user_id=message.sender_id,
    )


def mark_chat_notification_read(
    transaction: Transaction, user_id: UUID, conversation_id: UUID
) -> None:
    mark_read(transaction, user_id, Notification.collapse_key == get_collapse_key(conversation_id))
