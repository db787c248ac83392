from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Connection,
    ForeignKey,
    Index,
    UniqueConstraint,
    event,
    inspect,
    update,
)
from sqlalchemy.orm import Mapped, Mapper, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.core.database import Entity
from kickslot.matches.models import Match, MatchSide


class Vacancy(Entity):
    """One side's openings. Change it and its requests only under the lock of its match."""

    __tablename__ = "vacancies"
    __table_args__ = (
        UniqueConstraint("match_id", "side"),
        CheckConstraint("goalkeeper_count BETWEEN 0 AND player_count", name="counts"),
        CheckConstraint("cost >= 0", name="cost"),
        Index(None, "region_id", "start_at", "id"),
    )

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    side: Mapped[MatchSide]
    region_id: Mapped[UUID] = mapped_column(ForeignKey("regions.id"))
    publisher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The remaining openings. `player_count` includes `goalkeeper_count`.
    player_count: Mapped[int]
    goalkeeper_count: Mapped[int]
    cost: Mapped[int]
    currency: Mapped[str]
    # A guest who leaves restores no opening of a closed vacancy.
    is_closed: Mapped[bool]
    # A copy of `Match.start`, so that one index finds a region's next vacancies in order.
    start: Mapped[datetime | None] = mapped_column("start_at")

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


@event.listens_for(Match, "after_update")
def copy_match_start(mapper: Mapper[Match], connection: Connection, match: Match) -> None:
    """A listener, because the code that schedules matches is in lower layers."""
    if inspect(match).attrs.start.history.has_changes():
        connection.execute(update(Vacancy).filter_by(match_id=match.id).values(start=match.start))


class GuestRequestStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    # Declined or removed by a manager. The player cannot ask again.
    DECLINED = "declined"
    # The opening was filled or closed. The player can ask again if one opens.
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
