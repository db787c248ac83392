from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.bookings.models import Booking
from kickslot.core.database import Entity
from kickslot.teams.models import Team


class ResultStatus(StrEnum):
    NONE = "none"
    REPORTED = "reported"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"


class Match(Entity):
    """A player's confirmed booking, or a tournament's fixture."""

    __tablename__ = "matches"
    __table_args__ = (
        CheckConstraint("(start_at IS NULL) = (end_at IS NULL) AND end_at > start_at", "period"),
        CheckConstraint("home_team_id <> away_team_id", name="distinct_teams"),
        Index(None, "home_team_id", "start_at"),
        Index(None, "away_team_id", "start_at"),
    )

    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), unique=True)
    # `active_history` gives update listeners the previous team, even of an expired instance.
    home_team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"), active_history=True)
    away_team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"), active_history=True)
    # No foreign key, because tournaments are in a higher layer.
    tournament_id: Mapped[UUID | None] = mapped_column(index=True)
    # NULL for a fixture that is not scheduled. With a booking, these three copy the booking's.
    start: Mapped[datetime | None] = mapped_column("start_at", index=True)
    end: Mapped[datetime | None] = mapped_column("end_at", index=True)
    venue_name: Mapped[str | None]
    time_zone: Mapped[str]
    cancelled_at: Mapped[datetime | None]
    home_score: Mapped[int | None]
    away_score: Mapped[int | None]
    home_shootout_score: Mapped[int | None]
    away_shootout_score: Mapped[int | None]
    result_status: Mapped[ResultStatus] = mapped_column(default=ResultStatus.NONE)

    booking: Mapped[Booking | None] = relationship()
    home_team: Mapped[Team | None] = relationship(foreign_keys=home_team_id)
    away_team: Mapped[Team | None] = relationship(foreign_keys=away_team_id)


class MatchSide(StrEnum):
    HOME = "home"
    AWAY = "away"


class AttendanceReply(StrEnum):
    IN = "in"
    OUT = "out"


class PlayerOrigin(StrEnum):
    BOOKER = "booker"
    ROSTER = "roster"
    INVITEE = "invitee"
    GUEST = "guest"


class MatchPlayer(Entity):
    """A booker, invitee or guest, or a roster member's side and reply.

    Roster members need no row, so read a line-up with `matches.line_ups`, not from this table.
    """

    __tablename__ = "match_players"
    __table_args__ = (UniqueConstraint("match_id", "user_id"),)

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    side: Mapped[MatchSide]
    origin: Mapped[PlayerOrigin]
    reply: Mapped[AttendanceReply | None]
