from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.core.database import Entity
from kickslot.matches.models import MatchSide


class CostSplit(Entity):
    """One side's shares. Change it only under the booking's lock; see `bookings.locking`."""

    __tablename__ = "cost_splits"
    __table_args__ = (UniqueConstraint("match_id", "side"),)

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    side: Mapped[MatchSide]
    reminded_at: Mapped[datetime | None]

    shares: Mapped[list["CostShare"]] = relationship(lazy="selectin")

    def find_share(self, user_id: UUID) -> "CostShare | None":
        return next((share for share in self.shares if share.user_id == user_id), None)


class CostShare(Entity):
    """A player left out of a later split keeps the row, at amount 0, for what they have paid."""

    __tablename__ = "cost_shares"
    __table_args__ = (
        UniqueConstraint("split_id", "user_id"),
        CheckConstraint("amount >= 0", name="amount"),
    )

    split_id: Mapped[UUID] = mapped_column(ForeignKey("cost_splits.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    amount: Mapped[int]
    # Handed to the booker outside the app. Negative if the booker has returned money.
    cash_amount: Mapped[int]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
