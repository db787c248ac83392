from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, and_, func, select
from sqlalchemy.orm import joinedload

from kickslot.accounts.service import build_user_summary
from kickslot.chat.models import ChatMessage, ChatReadMarker, Conversation
from kickslot.chat.schemas import ChatMessagePage, ChatMessageResponse
from kickslot.core.pagination import PageQuery, fetch_page
from kickslot.core.runtime import Transaction
from kickslot.safety.models import UserBlock


def build_readable_condition(reader_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Whether a `ChatMessage` is neither hidden nor from a user whom `reader_id` has blocked."""
    blocked_ids = select(UserBlock.blocked_id).where(UserBlock.blocker_id == reader_id)
    return and_(ChatMessage.hidden_at.is_(None), ChatMessage.sender_id.not_in(blocked_ids))


def build_read_sequence(
    reader_id: UUID | BindParameter[UUID], conversation_id: UUID | SQLColumnExpression[UUID]
) -> ColumnElement[int]:
    """The sequence up to which `reader_id` has read, or 0."""
    marker_sequence = (
        select(ChatReadMarker.sequence)
        .filter_by(conversation_id=conversation_id, user_id=reader_id)
        .correlate_except(ChatReadMarker)
        .scalar_subquery()
    )
    return func.coalesce(marker_sequence, 0)


def build_message_response(message: ChatMessage) -> ChatMessageResponse:
    return ChatMessageResponse(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence=message.sequence,
        client_id=message.client_id,
        sender=build_user_summary(message.sender),
        text=message.text,
        created_at=message.created_at,
    )


def fetch_message_page(
    transaction: Transaction, reader_id: UUID, conversation_id: UUID, query: PageQuery
) -> ChatMessagePage:
    """Return messages, newest first. The first page is complete up to its `last_sequence`."""
    conversation = transaction.session.get(Conversation, conversation_id)
    last_sequence = conversation.last_sequence if conversation else 0
    read_sequence = transaction.session.scalars(
        select(build_read_sequence(reader_id, conversation_id))
    ).one()
    statement = (
        select(ChatMessage)
        .options(joinedload(ChatMessage.sender))
        .where(
            ChatMessage.conversation_id == conversation_id,
            ChatMessage.sequence <= last_sequence,
            build_readable_condition(reader_id),
        )
    )
    messages, next_cursor = fetch_page(
        transaction.session, statement, query, [ChatMessage.sequence], is_descending=True
    )
    return ChatMessagePage(
        items=[build_message_response(message) for message in messages],
        next_cursor=next_cursor,
        last_sequence=last_sequence,
        read_sequence=read_sequence,
    )
