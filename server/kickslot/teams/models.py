from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, and_, case, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.accounts.models import User
from kickslot.core.database import Entity
from kickslot.regions.models import Region

MAX_ROSTER_SIZE = 30
HIDDEN_TEAM_NAME = "Hidden team"


class TeamColor(StrEnum):
    """The keys of `identityColors` in the app's theme."""

    BLUE = "blue"
    RED = "red"
    GREEN = "green"
    PURPLE = "purple"
    ORANGE = "orange"
    TEAL = "teal"
    PINK = "pink"
    SLATE = "slate"


class Team(Entity):
    """Change a team, its roster or its pending memberships only under `lock_team`."""

    __tablename__ = "teams"
    __table_args__ = (
        CheckConstraint(f"member_count BETWEEN 0 AND {MAX_ROSTER_SIZE}", name="member_count"),
        Index(None, "region_id", "name", "id"),
    )

    name: Mapped[str]
    color: Mapped[TeamColor]
    crest_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    region_id: Mapped[UUID] = mapped_column(ForeignKey("regions.id"))
    # NULL for a ghost team and a disbanded team.
    captain_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    member_count: Mapped[int] = mapped_column(default=0)
    is_ghost: Mapped[bool] = mapped_column(default=False)
    # For admins only: no response or event contains it.
    contact: Mapped[str | None]
    invite_code: Mapped[str | None] = mapped_column(unique=True)
    hidden_at: Mapped[datetime | None]
    disbanded_at: Mapped[datetime | None]

    region: Mapped[Region] = relationship()

    @property
    def public_name(self) -> str:
        """A hidden team stays in its tables and matches, but its name does not."""
        return HIDDEN_TEAM_NAME if self.hidden_at else self.name


class TeamMembership(Entity):
    """One period on a roster. Ended periods are kept, since past line-ups derive from them."""

    __tablename__ = "team_memberships"
    __table_args__ = (
        Index(None, "team_id", "user_id", unique=True, postgresql_where=text("left_at IS NULL")),
    )

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    left_at: Mapped[datetime | None]
    was_removed: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship()


class PendingKind(StrEnum):
    INVITATION = "invitation"
    REQUEST = "request"


class PendingMembership(Entity):
    """An invitation that awaits the player's consent, or a request that awaits the captain's."""

    __tablename__ = "pending_memberships"
    __table_args__ = (UniqueConstraint("team_id", "user_id"),)

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[PendingKind]

    user: Mapped[User] = relationship()


IS_MEMBERSHIP_CURRENT = TeamMembership.left_at.is_(None)
TEAM_PUBLIC_NAME = case((Team.hidden_at.is_(None), Team.name), else_=HIDDEN_TEAM_NAME)
# Whether non-members can find and join a team.
IS_TEAM_LISTED = and_(Team.hidden_at.is_(None), Team.disbanded_at.is_(None))
