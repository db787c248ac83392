from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator

from kickslot.bookings.models import BookingSource, BookingStatus, ReleaseReason
from kickslot.core.pagination import PageQuery
from kickslot.core.schemas import Instant, RequestModel, ResponseModel
from kickslot.payments.schemas import PaymentResponse
from kickslot.venues.schemas import FieldResponse
from kickslot.venues.slots import SLOT_DURATION

MAX_SLOT_COUNT = 3


class SlotRangeRequest(RequestModel):
    field_id: UUID
    start: Instant
    end: Instant

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not SLOT_DURATION <= self.end - self.start <= MAX_SLOT_COUNT * SLOT_DURATION:
            raise ValueError("Book 1 to 3 hours in a row.")
        return self


class BookingRequest(SlotRangeRequest):
    team_id: UUID | None = None


class BookingGroup(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    CANCELLED = "cancelled"


class BookingListQuery(PageQuery):
    group: BookingGroup = BookingGroup.UPCOMING


class CancellationRequest(RequestModel):
    # The refund that the user was shown. The request fails if it has changed since.
    expected_refund_amount: int | None = None


class CancellationQuote(ResponseModel):
    refund_amount: int
    # For a challenge: what the other team gets back, which `refund_amount` excludes.
    opponent_refund_amount: int
    # What other players get back of their shares, which `refund_amount` also excludes.
    teammate_refund_amount: int
    kept_amount: int
    owed_by_venue_amount: int
    currency: str


class BookingResponse(ResponseModel):
    id: UUID
    reference: str
    booker_id: UUID | None
    team_id: UUID | None
    source: BookingSource
    status: BookingStatus
    release_reason: ReleaseReason | None
    field: FieldResponse
    start: datetime
    end: datetime
    currency: str
    base_price: int
    price: int
    fee: int
    total: int
    deposit_pct: int
    deposit_due: int
    paid_amount: int
    balance: int
    owed_by_venue_amount: int
    hold_seconds_left: int | None
    refund_deadline: datetime
    is_fully_refundable: bool
    can_cancel: bool
    can_pay_balance: bool
    payments: list[PaymentResponse]
