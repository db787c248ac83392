from datetime import datetime
from itertools import combinations
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from kickslot.accounts.schemas import normalize_username
from kickslot.bookings.models import BookingSource, BookingStatus, ReleaseReason
from kickslot.bookings.owner_entries import SlotConflict
from kickslot.bookings.schemas import SlotRangeRequest
from kickslot.core.schemas import Instant, RequestModel, ResponseModel
from kickslot.front_desk.models import InvitationStatus
from kickslot.payments.schemas import PaymentResponse
from kickslot.venues.schemas import FieldResponse, validate_phone

MAX_WEEK_COUNT = 52
MAX_PERIOD_COUNT = 8


def validate_optional_phone(phone: str) -> str:
    return phone and validate_phone(phone)


def normalize_optional_username(username: str) -> str:
    return username and normalize_username(username)


# The server parses it in the complex's currency.
TypedAmount = Annotated[str, Field(max_length=30)]


class CustomerRequest(RequestModel):
    customer_name: str = Field(min_length=1, max_length=60)
    customer_phone: Annotated[
        str, Field(max_length=30), AfterValidator(validate_optional_phone)
    ] = ""
    username: Annotated[str, Field(max_length=30), AfterValidator(normalize_optional_username)] = ""


class ReservationSlot(RequestModel):
    field_id: UUID
    start: Instant


class ReservationRequest(CustomerRequest):
    idempotency_key: str = Field(min_length=1, max_length=64)
    # The first week's bookings.
    periods: list[SlotRangeRequest] = Field(min_length=1)
    # The price of each booking. If empty, the field's prices apply.
    agreed_price: TypedAmount = ""
    week_count: int = Field(default=1, ge=1, le=MAX_WEEK_COUNT)
    # The conflicts that the owner saw in the preview. Any other conflict fails the request.
    skipped_slots: list[ReservationSlot] = Field(
        default=[], max_length=MAX_WEEK_COUNT * MAX_PERIOD_COUNT
    )

    @field_validator("periods")
    @classmethod
    def validate_periods(cls, periods: list[SlotRangeRequest]) -> list[SlotRangeRequest]:
        if len(periods) > MAX_PERIOD_COUNT:
            raise ValueError(f"Add at most {MAX_PERIOD_COUNT} bookings at once. Pick fewer slots.")
        for first, second in combinations(periods, 2):
            is_same_field = first.field_id == second.field_id
            if is_same_field and first.start < second.end and second.start < first.end:
                raise ValueError("Choose each slot only once.")
        return periods


class ReservationPeriod(ResponseModel):
    field_id: UUID
    field_name: str
    start: datetime
    end: datetime


class ReservationConflict(ReservationPeriod):
    conflict: SlotConflict


class ReservationPreview(ResponseModel):
    booking_count: int
    conflicts: list[ReservationConflict]


class ReservationResponse(ResponseModel):
    id: UUID
    booking_ids: list[UUID]


class VenuePaymentRequest(RequestModel):
    amount: TypedAmount
    # The balance that the owner was shown, so that a retry cannot record the payment twice.
    expected_balance: int


class SeriesSummary(ResponseModel):
    """The unfinished bookings of the series, from this one on."""

    booking_count: int
    last_start: datetime
    refund_amount: int
    owed_by_venue_amount: int


class OwnerBookingCustomer(ResponseModel):
    name: str
    phone: str
    username: str | None
    invitation_status: InvitationStatus | None


class OwnerBookingResponse(ReservationPeriod):
    id: UUID
    reference: str
    complex_id: UUID
    source: BookingSource
    status: BookingStatus
    release_reason: ReleaseReason | None
    customer: OwnerBookingCustomer
    is_weekly: bool
    series: SeriesSummary | None
    currency: str
    price: int
    fee: int
    total: int
    online_paid_amount: int
    venue_paid_amount: int
    balance: int
    is_changeable: bool
    payments: list[PaymentResponse]


class InvitedBooking(ResponseModel):
    id: UUID
    field: FieldResponse
    start: datetime
    end: datetime
    total: int


class ReservationInvitation(ResponseModel):
    id: UUID
    status: InvitationStatus
    customer_name: str
    is_weekly: bool
    booking_count: int
    # Null once every booking has ended or was cancelled.
    next_booking: InvitedBooking | None


class ReservationReply(RequestModel):
    accepts: bool
