from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Entity


class FavouriteField(Entity):
    __tablename__ = "favourite_fields"
    __table_args__ = (UniqueConstraint("user_id", "field_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id"))
