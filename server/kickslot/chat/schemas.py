from datetime import datetime
from uuid import UUID

from pydantic import Field

from kickslot.accounts.schemas import UserSummary
from kickslot.core.pagination import Page
from kickslot.core.schemas import RequestModel, ResponseModel
from kickslot.matches.schemas import MatchSummary
from kickslot.teams.schemas import TeamSummary


class ChatMessageRequest(RequestModel):
    conversation_id: UUID
    client_id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")
    # `send_message` checks the length, so that its rejection can carry `client_id`.
    text: str


class ChatReadRequest(RequestModel):
    sequence: int = Field(ge=0, le=2**53)


class ChatMessageResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    client_id: str
    sender: UserSummary
    text: str
    created_at: datetime


class ChatMessagePage(Page[ChatMessageResponse]):
    # Also counts the messages that are left out for this reader.
    last_sequence: int
    read_sequence: int


class ConversationResponse(ResponseModel):
    """Exactly one of `team` and `match` is set."""

    id: UUID
    title: str
    team: TeamSummary | None
    match: MatchSummary | None


class ConversationListItem(ConversationResponse):
    last_message: ChatMessageResponse | None
    unread_count: int


class UnreadMessageCountResponse(ResponseModel):
    unread_count: int
