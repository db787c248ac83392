from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.core.database import Entity
from kickslot.venues.models import Field


class SlotAlert(Entity):
    """A user's request to be notified when one slot is free. Notifying deletes the row."""

    __tablename__ = "slot_alerts"
    __table_args__ = (UniqueConstraint("user_id", "field_id", "start_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id"), index=True)
    start: Mapped[datetime] = mapped_column("start_at", index=True)
    end: Mapped[datetime] = mapped_column("end_at")

    field: Mapped[Field] = relationship()
