"""Closing fields for a period: cancel, refund, notify and block in one transaction."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select
from sqlalchemy.orm import selectinload

from kickslot.bookings.locking import lock_fields
from kickslot.bookings.models import SECURED_STATUSES, Booking
from kickslot.bookings.occupancy import build_active_condition, build_overlap_condition
from kickslot.core.clock import convert_to_local
from kickslot.core.errors import ConflictError, InvalidFieldError
from kickslot.core.runtime import Transaction
from kickslot.front_desk.access import get_complex_fields
from kickslot.front_desk.models import Reservation, reservation_bookings
from kickslot.owner_schedule.blocks import FieldPeriod, close_period
from kickslot.owner_schedule.schemas import ClosureCustomer, ClosureImpact, ClosureRequest
from kickslot.realtime.service import publish_change
from kickslot.venues.models import Complex

MAX_CLOSURE_DAY_COUNT = 92


def convert_local_hour(day: date, hour: int, time_zone: str) -> datetime:
    midnight = datetime.combine(day, time(), ZoneInfo(time_zone))
    return (midnight + timedelta(hours=hour)).astimezone(UTC)


def list_closure_periods(
    transaction: Transaction, complex_: Complex, request: ClosureRequest
) -> list[FieldPeriod]:
    """A closure starts no earlier than the current slot, so it never reaches a finished booking."""
    start = convert_local_hour(request.start_date, request.start_hour, complex_.time_zone)
    end = convert_local_hour(request.end_date, request.end_hour, complex_.time_zone)
    if end <= start:
        input_name = "endDate" if request.end_date < request.start_date else "endHour"
        raise InvalidFieldError(input_name, "The closure must end after it starts.")
    if end <= transaction.now:
        raise InvalidFieldError("endHour", "That period has already ended.")
    if (request.end_date - request.start_date).days >= MAX_CLOSURE_DAY_COUNT:
        raise InvalidFieldError("endDate", f"Close for at most {MAX_CLOSURE_DAY_COUNT} days.")
    local_now = convert_to_local(transaction.now, complex_.time_zone)
    current_slot_start = local_now.replace(minute=0, second=0, microsecond=0).astimezone(UTC)
    fields = get_complex_fields(transaction, complex_.id, set(request.field_ids))
    return [FieldPeriod(field, max(start, current_slot_start), end) for field in fields.values()]


def list_unreachable_customers(
    transaction: Transaction, bookings: list[Booking]
) -> list[ClosureCustomer]:
    booking_ids = [booking.id for booking in bookings if booking.booker_id is None]
    rows = transaction.session.execute(
        select(Reservation.customer_name, Reservation.customer_phone)
        .join(reservation_bookings)
        .where(reservation_bookings.c.booking_id.in_(booking_ids))
        .distinct()
        .order_by(Reservation.customer_name)
    )
    return [ClosureCustomer(name=name, phone=phone) for name, phone in rows]


def compute_impact(
    transaction: Transaction, complex_: Complex, periods: list[FieldPeriod]
) -> ClosureImpact:
    overlap_conditions = [
        build_overlap_condition(Booking, field.id, start, end) for field, start, end in periods
    ]
    bookings = transaction.session.scalars(
        select(Booking)
        .options(selectinload(Booking.payments))
        .where(or_(*overlap_conditions), build_active_condition(transaction.now))
    ).all()
    confirmed_bookings = [booking for booking in bookings if booking.status in SECURED_STATUSES]
    return ClosureImpact(
        booking_count=len(confirmed_bookings),
        hold_count=len(bookings) - len(confirmed_bookings),
        booked_amount=sum(booking.total for booking in confirmed_bookings),
        refund_amount=sum(booking.online_paid_amount for booking in bookings),
        owed_by_venue_amount=sum(booking.venue_paid_amount for booking in bookings),
        currency=complex_.currency,
        unreachable_customers=list_unreachable_customers(transaction, confirmed_bookings),
    )


def close_fields(
    transaction: Transaction, complex_: Complex, request: ClosureRequest
) -> ClosureImpact:
    periods = list_closure_periods(transaction, complex_, request)
    lock_fields(transaction, request.field_ids)
    impact = compute_impact(transaction, complex_, periods)
    is_as_previewed = request.expected_booking_count in (None, impact.booking_count) and (
        request.expected_refund_amount in (None, impact.refund_amount)
    )
    # A retry finds nothing left to cancel, and succeeds.
    if impact.booking_count and not is_as_previewed:
        raise ConflictError("closure_changed", "The bookings have changed. Check the new figures.")
    for period in periods:
        close_period(transaction, period, request.reason)
    publish_change(transaction, [complex_.owner_id], "bookings")
    return impact
