"""A player's cancellation of a confirmed booking."""

from collections import Counter
from datetime import datetime, timedelta
from uuid import UUID

from kickslot.bookings.models import Booking, BookingSource, BookingStatus, ReleaseReason
from kickslot.bookings.schemas import CancellationQuote
from kickslot.bookings.transitions import release_booking
from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.payments.models import Payment, PaymentKind
from kickslot.payments.settlement import allocate_refund

FULL_REFUND_NOTICE = timedelta(hours=24)


def get_refund_deadline(booking: Booking) -> datetime:
    """A cancellation before this instant refunds everything."""
    return booking.start if booking.moved_at else booking.start - FULL_REFUND_NOTICE


def can_cancel(booking: Booking, user_id: UUID, now: datetime) -> bool:
    return (
        user_id in (booking.booker_id, booking.co_booker_id)
        and booking.status == BookingStatus.CONFIRMED
        and booking.source != BookingSource.FIXTURE
        and now < booking.start
    )


def plan_refunds(booking: Booking, user_id: UUID, now: datetime) -> dict[Payment, int]:
    """Return what each payment gets back if `user_id` cancels at `now`."""
    if not can_cancel(booking, user_id, now):
        raise ConflictError("not_cancellable", "This booking can no longer be cancelled.")
    kept_amount = 0 if now < get_refund_deadline(booking) else booking.deposit_due
    if booking.source != BookingSource.CHALLENGE:
        return allocate_refund(booking.payments, kept_amount)
    # The kept deposit comes from the cancelling team's half, up to that half.
    own_halves = [
        payment
        for payment in booking.payments
        if (payment.kind, payment.payer_id) == (PaymentKind.HALF, user_id)
    ]
    other_payments = [payment for payment in booking.payments if payment not in own_halves]
    return allocate_refund(own_halves, kept_amount) | allocate_refund(other_payments, 0)


def quote_cancellation(
    booking: Booking, user_id: UUID, refund_amounts: dict[Payment, int]
) -> CancellationQuote:
    total_refund_amount = sum(refund_amounts.values())
    other_amounts: Counter[PaymentKind] = Counter()
    for payment, amount in refund_amounts.items():
        if payment.payer_id != user_id:
            other_amounts[payment.kind] += amount
    opponent_refund_amount = other_amounts[PaymentKind.HALF]
    teammate_refund_amount = other_amounts[PaymentKind.TEAMMATE_SHARE]
    return CancellationQuote(
        refund_amount=total_refund_amount - opponent_refund_amount - teammate_refund_amount,
        opponent_refund_amount=opponent_refund_amount,
        teammate_refund_amount=teammate_refund_amount,
        kept_amount=booking.online_paid_amount - total_refund_amount,
        owed_by_venue_amount=booking.venue_paid_amount,
        currency=booking.currency,
    )


def cancel_as_player(
    transaction: Transaction, booking: Booking, user_id: UUID, expected_refund_amount: int | None
) -> None:
    """A repeated request changes nothing."""
    if booking.release_reason == ReleaseReason.CANCELLED_BY_PLAYER:
        return
    refund_amounts = plan_refunds(booking, user_id, transaction.now)
    quote = quote_cancellation(booking, user_id, refund_amounts)
    if expected_refund_amount not in (None, quote.refund_amount):
        raise ConflictError("refund_changed", "The refund has changed. Check it before you cancel.")
    release_booking(transaction, booking, ReleaseReason.CANCELLED_BY_PLAYER, refund_amounts)
