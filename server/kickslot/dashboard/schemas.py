from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from kickslot.core.pagination import PageQuery
from kickslot.core.schemas import LocalDate, RequestModel, ResponseModel
from kickslot.payments.models import PaymentKind

# Any date of the month, normalized to its first day.
Month = Annotated[LocalDate, AfterValidator(lambda day: day.replace(day=1))]


class MonthQuery(RequestModel):
    month: Month


class SettlementPageQuery(MonthQuery, PageQuery):
    pass


class SettlementAmounts(ResponseModel):
    """`net` is `gross` less `fee` and `refund`."""

    gross: int = 0
    fee: int = 0
    refund: int = 0
    net: int = 0


class MonthlySettlement(SettlementAmounts):
    month: date
    # The two parts of `net`.
    online_net: int = 0
    venue_net: int = 0


class RevenueMonth(MonthlySettlement):
    # The change on the previous month. Null for an unfinished month, or without a positive base.
    change_pct: int | None


class RevenueResponse(ResponseModel):
    """Twelve months, oldest first, ending with the current one."""

    months: list[RevenueMonth]


class SettlementLine(SettlementAmounts):
    """What one payment added in one month. `gross` is zero if it was paid in an earlier month."""

    id: UUID
    kind: PaymentKind
    booking_id: UUID
    reference: str
    customer_name: str
    field_name: str
    booking_start: datetime
    paid_at: datetime


class OccupancyRow(ResponseModel):
    weekday: int
    # One value per hour of `OccupancyResponse.hours`. Null where no slot was on sale.
    percentages: list[int | None]


class OccupancyResponse(ResponseModel):
    booked_slot_count: int
    slot_count: int
    percentage: int | None
    hours: list[int]
    rows: list[OccupancyRow]


class MonthStatistics(ResponseModel):
    occupancy: OccupancyResponse
    # Of all time, over all fields of the complex.
    rating: float | None
    # Of all campaigns of the owner.
    impressions: int
    taps: int


class TodayBooking(ResponseModel):
    id: UUID
    start: datetime
    customer_name: str
    field_name: str
    is_weekly: bool
    is_finished: bool
    balance: int


class TodayResponse(ResponseModel):
    bookings: list[TodayBooking]
    total_balance: int
