from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Entity


class OutboxMessage(Entity):
    """Work that must happen after a commit. The row is deleted once its handlers succeed."""

    __tablename__ = "outbox_messages"

    topic: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
