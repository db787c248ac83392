from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, case, false
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.core.database import Entity
from kickslot.matches.models import Match
from kickslot.regions.models import Region
from kickslot.teams.models import Team
from kickslot.tournaments.standings import TieBreak

MIN_TEAM_COUNT = 2
MAX_TEAM_COUNT = 32


class TournamentFormat(StrEnum):
    LEAGUE = "league"
    KNOCKOUT = "knockout"


class TournamentStatus(StrEnum):
    # Open for entry, until the fixtures are generated.
    DRAFT = "draft"
    RUNNING = "running"
    FINISHED = "finished"


class Tournament(Entity):
    """Change a tournament, its entries or its fixtures only under `lock_tournament`."""

    __tablename__ = "tournaments"

    organiser_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    region_id: Mapped[UUID] = mapped_column(ForeignKey("regions.id"), index=True)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    format: Mapped[TournamentFormat]
    is_double_round_robin: Mapped[bool] = mapped_column(default=False)
    tie_break: Mapped[TieBreak] = mapped_column(default=TieBreak.GOAL_DIFFERENCE)
    max_team_count: Mapped[int] = mapped_column(default=MAX_TEAM_COUNT)
    cover_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    banner_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    status: Mapped[TournamentStatus] = mapped_column(default=TournamentStatus.DRAFT)
    round_count: Mapped[int] = mapped_column(default=0)
    finished_at: Mapped[datetime | None]
    # Set by the deletion of a draft.
    hidden_at: Mapped[datetime | None]

    # Lists show running tournaments first, then drafts, then finished ones.
    list_priority: Mapped[int] = column_property(
        case(
            (status == TournamentStatus.RUNNING.value, 2),
            (status == TournamentStatus.DRAFT.value, 1),
            else_=0,
        )
    )

    organiser: Mapped[User] = relationship()
    region: Mapped[Region] = relationship()
    entries: Mapped[list["TournamentEntry"]] = relationship(
        order_by="(TournamentEntry.seed, TournamentEntry.created_at)", cascade="all, delete-orphan"
    )


class EntryStatus(StrEnum):
    REQUESTED = "requested"
    ADMITTED = "admitted"
    WITHDRAWN = "withdrawn"


class TournamentEntry(Entity):
    __tablename__ = "tournament_entries"
    __table_args__ = (UniqueConstraint("tournament_id", "team_id"),)

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    status: Mapped[EntryStatus]
    # 1 is the top seed. NULL until admission.
    seed: Mapped[int | None]
    # Set on finishing: for every team of a league, and for the finalists of a knockout.
    final_position: Mapped[int | None]
    # Whether the organiser added the team by name, which created it as a ghost.
    has_created_team: Mapped[bool] = mapped_column(server_default=false())

    team: Mapped[Team] = relationship(lazy="joined")


class PointDeduction(Entity):
    __tablename__ = "point_deductions"
    __table_args__ = (CheckConstraint("points > 0", name="points"),)

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"), index=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    points: Mapped[int]
    reason: Mapped[str]


class Absence(StrEnum):
    """Who was absent from a fixture that was decided by a walkover."""

    HOME = "home"
    AWAY = "away"
    BOTH = "both"


class Fixture(Entity):
    """The position of a match in its tournament. A bye's match is cancelled."""

    __tablename__ = "fixtures"
    __table_args__ = (UniqueConstraint("tournament_id", "round_number", "pairing_index"),)

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"), unique=True)
    round_number: Mapped[int]
    pairing_index: Mapped[int]
    absence: Mapped[Absence | None]

    match: Mapped[Match] = relationship()


class PendingCelebration(Entity):
    """A participant who has not seen the celebration. Seeing it deletes the row."""

    __tablename__ = "pending_celebrations"
    __table_args__ = (UniqueConstraint("user_id", "tournament_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))


IS_TOURNAMENT_LISTED = Tournament.hidden_at.is_(None)
