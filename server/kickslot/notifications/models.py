from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Base, Entity


class NotificationKind(StrEnum):
    PAYMENT = "payment"
    BOOKING = "booking"
    VENUE = "venue"
    TEAM = "team"
    CHALLENGE = "challenge"
    MATCH = "match"
    RESULT = "result"
    CHAT = "chat"
    TOURNAMENT = "tournament"
    REMINDER = "reminder"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str]
    collapse_key: Mapped[str | None]
    # The user whom the text names. Deleting their account deletes the notification.
    named_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    read_at: Mapped[datetime | None]


class MutedNotificationKind(Base):
    """A kind that reaches the user's inbox without a push. Its emails are still sent."""

    __tablename__ = "muted_notification_kinds"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)


class PushDevice(Entity):
    """A device receives pushes only while the session that registered it exists."""

    __tablename__ = "push_devices"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    token: Mapped[str] = mapped_column(unique=True)
