from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from kickslot.core.schemas import RequestModel

MAX_SCORE = 99
MAX_PLAYER_COUNT = 100
MAX_MINUTES = 24 * 60

GoalCount = Annotated[int, Field(ge=0, le=MAX_SCORE)]


class PlayerStatRequest(RequestModel):
    user_id: UUID
    goals: GoalCount = 0
    assists: GoalCount = 0
    yellow: int = Field(default=0, ge=0, le=2)
    red: int = Field(default=0, ge=0, le=1)
    minutes: int = Field(default=0, ge=0, le=MAX_MINUTES)


PlayerStatRequests = Annotated[list[PlayerStatRequest], Field(max_length=MAX_PLAYER_COUNT)]


class ResultRequest(RequestModel):
    home_score: GoalCount
    away_score: GoalCount
    home_shootout_score: GoalCount | None = None
    away_shootout_score: GoalCount | None = None
    players: PlayerStatRequests = Field(default_factory=list)

    @field_validator("players")
    @classmethod
    def sort_players(cls, players: list[PlayerStatRequest]) -> list[PlayerStatRequest]:
        """Makes two results equal whatever the order of their players."""
        return sorted(players, key=lambda player: player.user_id)
