"""What differs per user on a field's screen. The grid itself is the same for everyone."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from kickslot.availability.favourites import is_favourite
from kickslot.availability.schemas import FieldUserState, OwnBookingPeriod
from kickslot.bookings.models import Booking, BookingSource
from kickslot.bookings.occupancy import build_active_condition
from kickslot.core.clock import convert_to_local
from kickslot.core.runtime import Transaction
from kickslot.slot_alerts.service import build_alert_response, list_field_alerts


def list_own_booking_periods(
    transaction: Transaction, user_id: UUID, field_id: UUID
) -> list[OwnBookingPeriod]:
    bookings = transaction.session.scalars(
        select(Booking)
        .options(joinedload(Booking.field))
        .where(Booking.field_id == field_id)
        .where(or_(Booking.booker_id == user_id, Booking.co_booker_id == user_id))
        .where(Booking.end > transaction.now, build_active_condition(transaction.now))
        .order_by(Booking.start)
    )
    return [
        OwnBookingPeriod(
            id=booking.id,
            start=convert_to_local(booking.start, booking.time_zone),
            end=convert_to_local(booking.end, booking.time_zone),
            is_checkout_hold=booking.source == BookingSource.CHECKOUT
            and booking.hold_expires_at is not None,
        )
        for booking in bookings
    ]


def build_user_state(transaction: Transaction, user_id: UUID, field_id: UUID) -> FieldUserState:
    alerts = list_field_alerts(transaction, user_id, field_id)
    return FieldUserState(
        is_favourite=is_favourite(transaction, user_id, field_id),
        alerts=[build_alert_response(alert) for alert in alerts],
        bookings=list_own_booking_periods(transaction, user_id, field_id),
    )
