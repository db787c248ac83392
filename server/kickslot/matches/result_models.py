from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Entity
from kickslot.matches.models import MatchSide


class PlayerStat(Entity):
    """One player's statistics in one match. Rows exist only for a confirmed result."""

    __tablename__ = "player_stats"
    __table_args__ = (UniqueConstraint("match_id", "user_id"),)

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    side: Mapped[MatchSide]
    goals: Mapped[int]
    assists: Mapped[int]
    yellow: Mapped[int]
    red: Mapped[int]
    minutes: Mapped[int]
