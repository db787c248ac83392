"""Reading a player's bookings."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.orm import joinedload, selectinload

from kickslot.bookings.cancellation import can_cancel, get_refund_deadline
from kickslot.bookings.locking import lock_booking
from kickslot.bookings.models import (
    SECURED_STATUSES,
    Booking,
    BookingSource,
    BookingStatus,
    ReleaseReason,
)
from kickslot.bookings.schemas import BookingGroup, BookingResponse
from kickslot.core.clock import convert_to_local, count_seconds_until
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.payments.models import Payment, PaymentKind, RefundReason
from kickslot.payments.schemas import PaymentResponse
from kickslot.payments.service import build_payment_response
from kickslot.venues.service import build_field_response


def select_bookings() -> Select[Booking]:
    """Select bookings with all that `build_booking_response` reads."""
    return select(Booking).options(
        joinedload(Booking.field), selectinload(Booking.payments).joinedload(Payment.refunds)
    )


def get_principal_id(booking: Booking, user_id: UUID) -> UUID:
    """Return the user on whose behalf `user_id` reads and cancels `booking`.

    That is `user_id`, unless they became the captain of a team in a confirmed challenge: then it
    is the earlier captain who paid that team's half.
    """
    if booking.co_team_id and user_id not in (booking.booker_id, booking.co_booker_id):
        sides = ((booking.team, booking.booker_id), (booking.co_team, booking.co_booker_id))
        for team, payer_id in sides:
            if team and payer_id and team.captain_id == user_id:
                return payer_id
    return user_id


def can_view_booking(booking: Booking, user_id: UUID) -> bool:
    """A booking is visible to its booker, its payers and the captains who act on their behalf."""
    viewer_ids = (booking.booker_id, *(payment.payer_id for payment in booking.payments))
    return get_principal_id(booking, user_id) in viewer_ids


def get_visible_booking(transaction: Transaction, user_id: UUID, booking_id: UUID) -> Booking:
    booking = transaction.session.scalar(select_bookings().where(Booking.id == booking_id))
    is_visible = booking is not None and can_view_booking(booking, user_id)
    return require_found(booking if is_visible else None, "booking")


def lock_own_booking(transaction: Transaction, user_id: UUID, booking_id: UUID) -> Booking:
    booking = lock_booking(transaction, booking_id)
    return require_found(booking if booking.booker_id == user_id else None, "booking")


def build_group_condition(group: BookingGroup, now: datetime) -> ColumnElement[bool]:
    is_secured = Booking.status.in_(SECURED_STATUSES)
    if group == BookingGroup.UPCOMING:
        # A hold is listed once it has a payment, so that an interrupted payment can be resumed.
        is_being_paid = and_(
            Booking.source == BookingSource.CHECKOUT,
            Booking.status == BookingStatus.PENDING_PAYMENT,
            Booking.hold_expires_at > now,
        )
        return and_(Booking.end > now, or_(is_secured, is_being_paid))
    if group == BookingGroup.PAST:
        return and_(Booking.end <= now, is_secured)
    # An abandoned hold is not listed unless money moved.
    return and_(
        Booking.status == BookingStatus.CANCELLED,
        or_(Booking.confirmed_at.is_not(None), Booking.payments.any(Payment.refunds.any())),
    )


def get_current_status(booking: Booking, now: datetime) -> BookingStatus:
    """Apply the deadlines that the periodic jobs may not have processed yet."""
    if booking.hold_expires_at and booking.hold_expires_at <= now:
        return BookingStatus.CANCELLED
    if booking.status == BookingStatus.CONFIRMED and booking.end <= now:
        return BookingStatus.COMPLETED
    return booking.status


def can_pay_online(booking: Booking) -> bool:
    """Whether the app can take a payment toward the balance of `booking`."""
    return (
        booking.status in SECURED_STATUSES
        and booking.balance > 0
        and booking.field.complex.payout_verified_at is not None
    )


def get_payment_deadline(booking: Booking, user_id: UUID) -> datetime | None:
    """Return the end of the hold, or the deadline of the user's latest half of a challenge."""
    due_times = [
        payment.due_at
        for payment in booking.payments
        if payment.due_at and payment.payer_id == user_id
    ]
    return booking.hold_expires_at and max(due_times, default=booking.hold_expires_at)


def is_unused_half(payment: Payment) -> bool:
    """Whether `payment` is a half that was refunded because it confirmed nothing."""
    reasons = (RefundReason.ACCEPTANCE_ENDED, RefundReason.SLOT_UNAVAILABLE)
    return payment.kind == PaymentKind.HALF and any(
        refund.reason in reasons for refund in payment.refunds
    )


def build_payment_responses(booking: Booking, user_id: UUID) -> list[PaymentResponse]:
    """Return the user's own payments, and other users' approved ones, except unused halves."""
    principal_id = get_principal_id(booking, user_id)
    responses = []
    for payment in booking.payments:
        is_payer, is_half = payment.payer_id == user_id, payment.kind == PaymentKind.HALF
        if is_payer or (payment.approved_at and not is_unused_half(payment)):
            response = build_payment_response(payment, booking.time_zone, is_payer=is_payer)
            response.is_opponent_half = is_half and payment.payer_id != principal_id
            responses.append(response)
    return responses


def build_booking_response(booking: Booking, user_id: UUID, now: datetime) -> BookingResponse:
    status = get_current_status(booking, now)
    is_cancelled = status == BookingStatus.CANCELLED
    hold_expires_at = None if is_cancelled else get_payment_deadline(booking, user_id)
    refund_deadline = get_refund_deadline(booking)
    return BookingResponse(
        id=booking.id,
        reference=booking.reference,
        booker_id=booking.booker_id,
        team_id=booking.team_id,
        source=booking.source,
        status=status,
        release_reason=(booking.release_reason or ReleaseReason.HOLD_EXPIRED)
        if is_cancelled
        else None,
        field=build_field_response(booking.field),
        start=convert_to_local(booking.start, booking.time_zone),
        end=convert_to_local(booking.end, booking.time_zone),
        currency=booking.currency,
        base_price=booking.base_price,
        price=booking.price,
        fee=booking.fee,
        total=booking.total,
        deposit_pct=booking.deposit_pct,
        deposit_due=booking.deposit_due,
        paid_amount=booking.paid_amount,
        balance=0 if is_cancelled else booking.balance,
        owed_by_venue_amount=booking.venue_paid_amount if is_cancelled else 0,
        hold_seconds_left=hold_expires_at and count_seconds_until(hold_expires_at, now),
        refund_deadline=convert_to_local(refund_deadline, booking.time_zone),
        is_fully_refundable=now < refund_deadline,
        can_cancel=can_cancel(booking, get_principal_id(booking, user_id), now),
        can_pay_balance=booking.booker_id == user_id and can_pay_online(booking),
        payments=build_payment_responses(booking, user_id),
    )
