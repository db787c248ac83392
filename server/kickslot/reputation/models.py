from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.core.database import Base, Entity
from kickslot.teams.service import IS_ACTIVE_PLAYER

# The few users whom a region's rankings leave out.
Index("ix_users_unranked", User.region_id, postgresql_where=~IS_ACTIVE_PLAYER)


class Rating(Entity):
    """Its thumbs up are the `PopularityEntry` rows that refer to it."""

    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("match_id", "rater_id"),
        CheckConstraint("facility_stars BETWEEN 1 AND 5", name="facility_stars"),
    )

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"))
    rater_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # NULL for a match without a booking.
    facility_stars: Mapped[int | None]


class PopularityReason(StrEnum):
    THUMBS_UP = "thumbs_up"
    RATING = "rating"


class PopularityEntry(Entity):
    """The ledger of popularity points."""

    __tablename__ = "popularity_entries"
    __table_args__ = (UniqueConstraint("rating_id", "user_id"), Index(None, "user_id", "reason"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    rating_id: Mapped[UUID] = mapped_column(ForeignKey("ratings.id"))
    reason: Mapped[PopularityReason]
    points: Mapped[int]


class PopularityTotal(Base):
    """A sum of the ledger, written in the same transaction as its entries."""

    __tablename__ = "popularity_totals"
    __table_args__ = (
        # The cascade moves a user's totals when they change their region.
        ForeignKeyConstraint(
            ["user_id", "region_id"], ["users.id", "users.region_id"], onupdate="CASCADE"
        ),
        Index(None, "region_id", "period_key", "points", "user_id"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    region_id: Mapped[UUID | None]
    # "all_time", or a month such as "2027-01".
    period_key: Mapped[str] = mapped_column(primary_key=True)
    points: Mapped[int]

    user: Mapped[User] = relationship(viewonly=True)


class MedalType(StrEnum):
    FAIR_PLAY = "fair_play"
    MVP = "mvp"
    STREAK = "streak"
    TOP_SCORER = "top_scorer"


class Medal(Entity):
    __tablename__ = "medals"
    __table_args__ = (UniqueConstraint("user_id", "type", "source_key"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[MedalType]
    # Makes an award idempotent: the id of a match or a tournament, or the ordinal of a streak.
    source_key: Mapped[str]


class FinishedMatch(Entity):
    """A match whose end has been processed. A fixture that is played again gets another row."""

    __tablename__ = "finished_matches"
    __table_args__ = (UniqueConstraint("match_id", "end_at"),)

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    end: Mapped[datetime] = mapped_column("end_at")
    # NULL once the MVP has been decided.
    mvp_due_at: Mapped[datetime | None] = mapped_column(index=True)
