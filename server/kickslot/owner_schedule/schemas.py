from typing import Annotated
from uuid import UUID

from pydantic import Field

from kickslot.bookings.events import SlotStatus
from kickslot.bookings.models import BookingSource
from kickslot.core.schemas import EndHour, LocalDate, RequestModel, ResponseModel, StartHour
from kickslot.front_desk.schemas import ReservationSlot

MAX_SELECTED_SLOT_COUNT = 500
MAX_CLOSURE_FIELD_COUNT = 100

BlockReason = Annotated[str, Field(max_length=120)]


class ScheduleQuery(RequestModel):
    date: LocalDate | None = None


class ScheduleBooking(ResponseModel):
    id: UUID
    source: BookingSource
    customer_name: str
    is_weekly: bool
    balance: int


class ScheduleCell(ResponseModel):
    field_id: UUID
    status: SlotStatus
    # False outside the opening hours and on a deactivated field.
    is_open: bool
    price: int
    block_reason: str | None
    # Null for a hold.
    booking: ScheduleBooking | None


class ScheduleRow(ResponseModel):
    start: str
    end: str
    has_ended: bool
    # In the order of the schedule's `fields`.
    cells: list[ScheduleCell]


class ScheduleField(ResponseModel):
    id: UUID
    name: str
    is_active: bool


class ScheduleDay(ResponseModel):
    date: LocalDate
    # Null if the complex is closed that day.
    free_slot_count: int | None


class ScheduleResponse(ResponseModel):
    date: LocalDate
    today: LocalDate
    currency: str
    days: list[ScheduleDay]
    fields: list[ScheduleField]
    rows: list[ScheduleRow]


class SlotSelectionRequest(RequestModel):
    slots: list[ReservationSlot] = Field(min_length=1, max_length=MAX_SELECTED_SLOT_COUNT)


class BlockRequest(SlotSelectionRequest):
    reason: BlockReason = ""


class ClosureRequest(RequestModel):
    """The dates and hours are local to the complex."""

    field_ids: list[UUID] = Field(min_length=1, max_length=MAX_CLOSURE_FIELD_COUNT)
    start_date: LocalDate
    start_hour: StartHour
    end_date: LocalDate
    end_hour: EndHour
    reason: BlockReason = ""
    # What the preview showed. The closure fails if either has changed since.
    expected_booking_count: int | None = None
    expected_refund_amount: int | None = None


class ClosureCustomer(ResponseModel):
    name: str
    phone: str


class ClosureImpact(ResponseModel):
    booking_count: int
    hold_count: int
    booked_amount: int
    refund_amount: int
    owed_by_venue_amount: int
    currency: str
    # Front-desk customers without an account, whom the owner has to tell.
    unreachable_customers: list[ClosureCustomer]
