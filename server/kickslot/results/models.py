from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kickslot.core.database import Entity
from kickslot.matches.models import MatchSide
from kickslot.matches.result_schemas import ResultRequest


class ResultReport(Entity):
    """One side's version of a result. Only `Match.result_status` says whether it is pending.

    An edit replaces the row, so its id identifies the version that the other captain has seen.
    """

    __tablename__ = "result_reports"
    __table_args__ = (UniqueConstraint("match_id", "side"),)

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    side: Mapped[MatchSide]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    result_json: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Set for the version that disputes the other one.
    reason: Mapped[str | None]
    # NULL for a dispute, and once the deadline has been processed.
    confirms_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def result(self) -> ResultRequest:
        return ResultRequest.model_validate(self.result_json)
