"""A booking as its owner sees it."""

from sqlalchemy import select

from kickslot.accounts.models import User
from kickslot.bookings.models import Booking, BookingStatus
from kickslot.bookings.owner_changes import is_changeable
from kickslot.bookings.service import get_current_status
from kickslot.core.clock import convert_to_local
from kickslot.core.runtime import Transaction
from kickslot.front_desk.access import find_reservation
from kickslot.front_desk.customers import CUSTOMER_NAME
from kickslot.front_desk.models import Reservation
from kickslot.front_desk.schemas import OwnerBookingCustomer, OwnerBookingResponse, SeriesSummary
from kickslot.front_desk.series import list_remaining_bookings
from kickslot.payments.service import build_payment_response


def get_customer_name(transaction: Transaction, booking: Booking) -> str:
    statement = select(CUSTOMER_NAME).select_from(Booking).where(Booking.id == booking.id)
    return transaction.session.scalars(statement).one()


def build_customer(
    transaction: Transaction, booking: Booking, reservation: Reservation | None
) -> OwnerBookingCustomer:
    user_id = reservation.invitee_id if reservation else booking.booker_id
    return OwnerBookingCustomer(
        name=get_customer_name(transaction, booking),
        phone=reservation.customer_phone if reservation else "",
        username=transaction.session.scalar(select(User.username).where(User.id == user_id)),
        invitation_status=reservation.invitation_status if reservation else None,
    )


def build_series_summary(
    transaction: Transaction, booking: Booking, reservation: Reservation | None
) -> SeriesSummary | None:
    if not (reservation and reservation.is_weekly):
        return None
    bookings = list_remaining_bookings(transaction, reservation, booking)
    if not bookings:
        return None
    return SeriesSummary(
        booking_count=len(bookings),
        last_start=convert_to_local(bookings[-1].start, booking.time_zone),
        refund_amount=sum(item.online_paid_amount for item in bookings),
        owed_by_venue_amount=sum(item.venue_paid_amount for item in bookings),
    )


def build_owner_booking(transaction: Transaction, booking: Booking) -> OwnerBookingResponse:
    reservation = find_reservation(transaction, booking.id)
    status = get_current_status(booking, transaction.now)
    return OwnerBookingResponse(
        id=booking.id,
        reference=booking.reference,
        complex_id=booking.field.complex_id,
        field_id=booking.field_id,
        field_name=booking.field.name,
        start=convert_to_local(booking.start, booking.time_zone),
        end=convert_to_local(booking.end, booking.time_zone),
        source=booking.source,
        status=status,
        release_reason=booking.release_reason,
        customer=build_customer(transaction, booking, reservation),
        is_weekly=bool(reservation and reservation.is_weekly),
        series=build_series_summary(transaction, booking, reservation),
        currency=booking.currency,
        price=booking.price,
        fee=booking.fee,
        total=booking.total,
        online_paid_amount=booking.online_paid_amount,
        venue_paid_amount=booking.venue_paid_amount,
        balance=0 if status == BookingStatus.CANCELLED else booking.balance,
        is_changeable=is_changeable(booking, transaction.now),
        payments=[
            build_payment_response(payment, booking.time_zone, is_payer=False)
            for payment in booking.payments
            if payment.approved_at
        ],
    )
