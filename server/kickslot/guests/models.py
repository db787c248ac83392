from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Connection,
    ForeignKey,
    Index,
    ScalarSelect,
    UniqueConstraint,
    delete,
    event,
    inspect,
    select,
    update,
)
from sqlalchemy.orm import Mapped, Mapper, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.bookings.models import Booking
from kickslot.core.database import Entity
from kickslot.matches.models import Match, MatchSide
from kickslot.teams.models import Team
from kickslot.venues.models import Complex, Field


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


def select_region_id(match: Match, side: MatchSide) -> ScalarSelect[UUID]:
    """Select the region of the venue, or of the team for a fixture without a booking."""
    if match.booking_id:
        statement = select(Complex.region_id).join(Field).join(Booking)
        return statement.where(Booking.id == match.booking_id).scalar_subquery()
    team_id = match.home_team_id if side == MatchSide.HOME else match.away_team_id
    return select(Team.region_id).where(Team.id == team_id).scalar_subquery()


@event.listens_for(Match, "after_update")
def synchronize_vacancies(mapper: Mapper[Match], connection: Connection, match: Match) -> None:
    """Delete the vacancy of a replaced team, and copy the start and the region to the others.

    A listener, because the code that changes matches is in lower layers.
    """
    state = inspect(match).attrs
    is_moved = state.start.history.has_changes() or state.booking_id.history.has_changes()
    team_ids = {MatchSide.HOME: state.home_team_id, MatchSide.AWAY: state.away_team_id}
    for side, team_id in team_ids.items():
        is_side_vacancy = (Vacancy.match_id == match.id) & (Vacancy.side == side)
        if any(team_id.history.deleted):
            connection.execute(delete(Vacancy).where(is_side_vacancy))
        elif is_moved:
            values = {"start": match.start, "region_id": select_region_id(match, side)}
            connection.execute(update(Vacancy).where(is_side_vacancy).values(**values))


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
