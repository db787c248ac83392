from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Entity


class Image(Entity):
    """An upload as two WebP renditions, stored in PostgreSQL so that every process has it."""

    __tablename__ = "images"

    # No foreign key: `users.photo_id` refers to this table, and a cycle has no insert order.
    uploader_id: Mapped[UUID] = mapped_column(index=True)
    list_content: Mapped[bytes] = mapped_column(deferred=True)
    detail_content: Mapped[bytes] = mapped_column(deferred=True)
