from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import select

from kickslot.chat.conversations import (
    Subject,
    get_subject,
    list_participant_ids,
    lock_conversation,
)
from kickslot.chat.history import build_message_response
from kickslot.chat.models import ChatMessage
from kickslot.chat.notifications import notify_about_message
from kickslot.chat.schemas import ChatMessageRequest, ChatMessageResponse
from kickslot.core.errors import InvalidFieldError
from kickslot.core.rate_limits import enforce_rate_limit
from kickslot.core.runtime import Runtime, Transaction
from kickslot.realtime.service import get_user_channel, publish_change, publish_event
from kickslot.safety.models import UserBlock

MAX_TEXT_LENGTH = 1000
MESSAGE_LIMIT = RateLimitItemPerMinute(30)
MESSAGE_LIMIT_TEXT = f"You can send {MESSAGE_LIMIT.amount} messages a minute. Wait a moment."


def validate_text(text: str) -> None:
    if not text:
        raise InvalidFieldError("text", "Write a message first.")
    if len(text) > MAX_TEXT_LENGTH:
        raise InvalidFieldError("text", f"A message has at most {MAX_TEXT_LENGTH:,} characters.")


def find_stored_message(
    transaction: Transaction, sender_id: UUID, request: ChatMessageRequest
) -> ChatMessage | None:
    statement = select(ChatMessage).filter_by(
        sender_id=sender_id, conversation_id=request.conversation_id, client_id=request.client_id
    )
    return transaction.session.scalar(statement)


def announce_message(transaction: Transaction, subject: Subject, message: ChatMessage) -> None:
    """Events go to the current participants' own channels, so no subscription outlives access."""
    blocker_ids = transaction.session.scalars(
        select(UserBlock.blocker_id).where(UserBlock.blocked_id == message.sender_id)
    ).all()
    reader_ids = list_participant_ids(transaction, subject).difference(blocker_ids)
    channels = map(get_user_channel, reader_ids)
    publish_event(transaction, channels, "chat.message", build_message_response(message))
    publish_change(transaction, reader_ids, "chats")
    notify_about_message(transaction, subject, message, reader_ids)


def store_message(
    transaction: Transaction, sender_id: UUID, request: ChatMessageRequest
) -> ChatMessage:
    subject = get_subject(transaction, sender_id, request.conversation_id)
    conversation = lock_conversation(transaction, subject)
    if stored_message := find_stored_message(transaction, sender_id, request):
        return stored_message
    conversation.last_sequence += 1
    message = ChatMessage(
        created_at=transaction.now,
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=sender_id,
        client_id=request.client_id,
        text=request.text,
    )
    transaction.session.add(message)
    transaction.session.flush()
    announce_message(transaction, subject, message)
    return message


def send_message(
    runtime: Runtime, sender_id: UUID, request: ChatMessageRequest
) -> ChatMessageResponse:
    """A repeated `client_id` returns the stored message, and is exempt from the rate limit."""
    validate_text(request.text)
    with runtime.begin_read() as transaction:
        if stored_message := find_stored_message(transaction, sender_id, request):
            return build_message_response(stored_message)
    enforce_rate_limit(runtime, MESSAGE_LIMIT, f"chat:{sender_id}", MESSAGE_LIMIT_TEXT)
    with runtime.begin_transaction() as transaction:
        return build_message_response(store_message(transaction, sender_id, request))
