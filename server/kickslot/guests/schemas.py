from uuid import UUID

from pydantic import Field

from kickslot.accounts.schemas import UserSummary
from kickslot.core.money import MAX_AMOUNT
from kickslot.core.schemas import RequestModel, ResponseModel
from kickslot.guests.models import GuestRequestStatus
from kickslot.matches.schemas import MatchSummary
from kickslot.teams.schemas import TeamSummary

MAX_OPENING_COUNT = 13


class VacancyRequest(RequestModel):
    player_count: int = Field(ge=1, le=MAX_OPENING_COUNT)
    goalkeeper_count: int = Field(default=0, ge=0, le=2)
    # As typed, such as "12,50".
    cost: str = Field(max_length=30)


class GuestJoinRequest(RequestModel):
    is_goalkeeper: bool = False
    # The cost that the player was shown. The request fails if it has risen since.
    expected_cost: int | None = Field(default=None, ge=0, le=MAX_AMOUNT)


class GuestRequestResponse(ResponseModel):
    user: UserSummary
    status: GuestRequestStatus
    is_goalkeeper: bool
    cost: int


class VacancySummary(ResponseModel):
    id: UUID
    match: MatchSummary
    team: TeamSummary | None
    publisher: UserSummary
    format: int | None
    player_count: int
    goalkeeper_count: int
    cost: int
    currency: str
    own_request: GuestRequestResponse | None


class VacancyResponse(VacancySummary):
    is_manager: bool
    is_in_line_up: bool
    # The pending and accepted requests, for a manager only.
    requests: list[GuestRequestResponse]


class VacancyDefaults(ResponseModel):
    player_count: int
    max_player_count: int
    cost: int
    currency: str


class MatchVacancyResponse(ResponseModel):
    """The vacancy of the user's side. `defaults` is null unless the user can publish one."""

    vacancy: VacancyResponse | None
    defaults: VacancyDefaults | None
