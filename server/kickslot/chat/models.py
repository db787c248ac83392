from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.core.database import Entity


class Conversation(Entity):
    """A team's or a match's chat. It shares their id, and its row is inserted on first use."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(team_id, match_id) = 1 AND id = coalesce(team_id, match_id)", "subject"
        ),
    )

    team_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("teams.id", ondelete="CASCADE"), unique=True
    )
    match_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("matches.id", ondelete="CASCADE"), unique=True
    )
    # Incremented under `lock_conversation`, so sequences are gapless and commit in order.
    last_sequence: Mapped[int] = mapped_column(default=0)


class ChatMessage(Entity):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "conversation_id", "client_id"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The idempotency key that the sender's app chose.
    client_id: Mapped[str]
    text: Mapped[str]
    hidden_at: Mapped[datetime | None]

    sender: Mapped[User] = relationship()


class ChatReadMarker(Entity):
    __tablename__ = "chat_read_markers"
    __table_args__ = (UniqueConstraint("conversation_id", "user_id"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    sequence: Mapped[int]


class ChatPresence(Entity):
    """A socket has this chat open. The row expires, since a crashed process cannot delete it."""

    __tablename__ = "chat_presences"
    __table_args__ = (UniqueConstraint("connection_id", "conversation_id"),)

    connection_id: Mapped[UUID]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]
