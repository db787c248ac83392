"""Reading chats. Messages are sent over the socket.

Access follows rosters and line-ups, so these operations also carry the tags of both.
"""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickslot.accounts.authentication import CurrentUser
from kickslot.chat.conversations import build_conversation_response, get_subject
from kickslot.chat.history import fetch_message_page
from kickslot.chat.inbox import advance_read_marker, count_unread_messages, fetch_conversation_page
from kickslot.chat.schemas import (
    ChatMessagePage,
    ChatReadRequest,
    ConversationListItem,
    ConversationResponse,
    UnreadMessageCountResponse,
)
from kickslot.core.pagination import Page, PageQuery
from kickslot.core.runtime import AppRuntime

router = APIRouter(prefix="/chats")


@router.get("", tags=["chats", "teams", "matches"])
def list_conversations(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[ConversationListItem]:
    with runtime.begin_read() as transaction:
        return fetch_conversation_page(transaction, user.id, query)


@router.get("/unread-count", tags=["chats", "teams", "matches"])
def get_unread_message_count(
    user: CurrentUser,
    runtime: AppRuntime,
    conversation_id: Annotated[UUID | None, Query(alias="conversationId")] = None,
) -> UnreadMessageCountResponse:
    with runtime.begin_read() as transaction:
        unread_count = count_unread_messages(transaction, user.id, conversation_id)
    return UnreadMessageCountResponse(unread_count=unread_count)


@router.get("/{conversation_id}", tags=["teams", "matches"])
def get_conversation(
    conversation_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> ConversationResponse:
    with runtime.begin_read() as transaction:
        subject = get_subject(transaction, user.id, conversation_id)
        return build_conversation_response(transaction, subject)


@router.get("/{conversation_id}/messages", tags=["chatMessages"])
def list_chat_messages(
    conversation_id: UUID,
    query: Annotated[PageQuery, Query()],
    user: CurrentUser,
    runtime: AppRuntime,
) -> ChatMessagePage:
    with runtime.begin_read() as transaction:
        subject = get_subject(transaction, user.id, conversation_id)
        return fetch_message_page(transaction, user.id, subject.id, query)


@router.post("/{conversation_id}/read", status_code=204, tags=["chats", "notifications"])
def mark_conversation_read(
    conversation_id: UUID, request: ChatReadRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        subject = get_subject(transaction, user.id, conversation_id)
        advance_read_marker(transaction, user.id, subject, request.sequence)
