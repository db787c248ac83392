from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.core.database import Entity
from kickslot.matches.models import Match, MatchSide


class Vacancy(Entity):
    """One side's open places. Change it and its requests only under the lock of its match."""

    __tablename__ = "vacancies"
    __table_args__ = (
        UniqueConstraint("match_id", "side"),
        CheckConstraint("goalkeeper_count BETWEEN 0 AND player_count", name="counts"),
        CheckConstraint("cost >= 0", name="cost"),
    )

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    side: Mapped[MatchSide]
    region_id: Mapped[UUID] = mapped_column(ForeignKey("regions.id"), index=True)
    publisher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The places that are still open. `player_count` includes `goalkeeper_count`.
    player_count: Mapped[int]
    goalkeeper_count: Mapped[int]
    cost: Mapped[int]
    currency: Mapped[str]
    # A guest who leaves reopens no place of a closed vacancy.
    is_closed: Mapped[bool]

    # Lists filter and sort on this subquery. With `Match.start`, PostgreSQL would walk the index of
    # every upcoming match to find one region's vacancies.
    start: Mapped[datetime | None] = column_property(
        select(Match.start).where(Match.id == match_id).correlate_except(Match).scalar_subquery()
    )

    match: Mapped[Match] = relationship()
    publisher: Mapped[User] = relationship()
    requests: Mapped[list["GuestRequest"]] = relationship(
        order_by="GuestRequest.created_at", cascade="all, delete-orphan"
    )

    def has_opening(self, is_goalkeeper: bool) -> bool:
        outfield_count = self.player_count - self.goalkeeper_count
        return (self.goalkeeper_count if is_goalkeeper else outfield_count) > 0

    def add_openings(self, count: int, is_goalkeeper: bool) -> None:
        self.player_count += count
        self.goalkeeper_count += count if is_goalkeeper else 0

    def find_request(self, user_id: UUID) -> "GuestRequest | None":
        return next((request for request in self.requests if request.user_id == user_id), None)


class GuestRequestStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    # Declined or removed by a manager. The player cannot ask again.
    DECLINED = "declined"
    # The place was filled or closed. The player can ask again if one opens.
    EXPIRED = "expired"


class GuestRequest(Entity):
    __tablename__ = "guest_requests"
    __table_args__ = (UniqueConstraint("vacancy_id", "user_id"),)

    vacancy_id: Mapped[UUID] = mapped_column(ForeignKey("vacancies.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[GuestRequestStatus]
    is_goalkeeper: Mapped[bool]
    # The lowest cost published since the player asked. It caps their share.
    cost: Mapped[int]

    user: Mapped[User] = relationship()
