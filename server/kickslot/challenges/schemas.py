from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from kickslot.bookings.schemas import SlotRangeRequest
from kickslot.challenges.models import MAX_AGE, MIN_AGE, ChallengeLevel, ClosureReason
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.pagination import PageQuery
from kickslot.core.schemas import LocalDate, RequestModel, ResponseModel
from kickslot.reputation.schemas import MatchOutcome
from kickslot.teams.schemas import TeamSummary
from kickslot.venues.schemas import FieldFormat, FieldResponse


def validate_age(age: int) -> int:
    if not MIN_AGE <= age <= MAX_AGE:
        raise ValueError(f"Choose an age from {MIN_AGE} to {MAX_AGE}.")
    return age


Age = Annotated[int, AfterValidator(validate_age)]


class ChallengeRequest(SlotRangeRequest):
    team_id: UUID
    level: ChallengeLevel
    age_min: Age
    age_max: Age
    note: str = Field(default="", max_length=1000)

    @field_validator("age_max")
    @classmethod
    def validate_age_order(cls, age_max: int, info: ValidationInfo) -> int:
        if age_max < info.data.get("age_min", MIN_AGE):
            raise ValueError("The oldest age can't be below the youngest.")
        return age_max


class AcceptanceRequest(RequestModel):
    team_id: UUID


class NearbyChallengeQuery(PageQuery):
    level: ChallengeLevel | None = None
    format: FieldFormat | None = None
    date: LocalDate | None = None


class ChallengeStatus(StrEnum):
    OPEN = "open"
    # Also after both halves are approved; see `is_confirmed`.
    ACCEPTED = "accepted"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class ChallengeSide(StrEnum):
    POSTER = "poster"
    OPPONENT = "opponent"


class HalfStatus(StrEnum):
    NOT_DUE = "not_due"
    # Not due, and a mandate will pay it.
    AUTHORIZED = "authorized"
    CHARGING = "charging"
    DUE = "due"
    PAID = "paid"
    PARTLY_REFUNDED = "partly_refunded"
    REFUNDED = "refunded"


class ChallengeHalf(ResponseModel):
    amount: int
    status: HalfStatus


class ChallengeQuote(ResponseModel):
    currency: str
    price: int
    fee: int
    poster_half_amount: int


class ChallengeSummary(ResponseModel):
    id: UUID
    booking_id: UUID
    status: ChallengeStatus
    is_confirmed: bool
    is_finished: bool
    closure_reason: ClosureReason | None
    team: TeamSummary
    # The posting team's last results, oldest first.
    team_form: list[MatchOutcome]
    opponent_team: TeamSummary | None
    level: ChallengeLevel
    age_min: int
    age_max: int
    field: FieldResponse
    start: datetime
    end: datetime
    currency: str
    base_price: int
    price: int
    fee: int
    total: int
    poster_half: ChallengeHalf
    opponent_half: ChallengeHalf
    expires_at: datetime
    # Until an open challenge expires, or until an accepted one's halves are overdue.
    seconds_left: int | None
    # The side whose half the caller pays, or whose captain they have become since it was paid.
    own_side: ChallengeSide | None
    can_pay: bool


class AcceptanceOption(ResponseModel):
    team: TeamSummary
    # Why the team cannot accept, for the user. None means that it can.
    refusal_message: str | None


class ChallengeResponse(ChallengeSummary):
    note: str
    # The teams that the caller captains, while the challenge is open.
    acceptance_options: list[AcceptanceOption]
    # Whether the caller's half failed, for a captain of the acceptance that ended last.
    has_own_half_failed: bool | None
    # For the poster only.
    mandate_status: ProcessorStatus | None


class MandateResponse(ResponseModel):
    url: str


class MandateState(ResponseModel):
    status: ProcessorStatus | None
