"""The only functions that confirm or release a booking. The caller holds the field's lock."""

from collections.abc import Mapping

from kickslot.bookings.events import (
    BOOKING_CONFIRMED_TOPIC,
    BOOKING_RELEASED_TOPIC,
    publish_status_change,
)
from kickslot.bookings.ledger import refund_payment
from kickslot.bookings.models import Booking, BookingStatus, ReleaseReason
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.payments.models import Payment, RefundReason
from kickslot.payments.settlement import allocate_refund


def confirm_booking(transaction: Transaction, booking: Booking) -> None:
    booking.status = BookingStatus.CONFIRMED
    booking.confirmed_at = transaction.now
    booking.hold_expires_at = None
    booking.released_at = None
    booking.release_reason = None
    transaction.session.flush()
    add_outbox_message(transaction, BOOKING_CONFIRMED_TOPIC, booking_id=booking.id)
    publish_status_change(transaction, booking)


def release_booking(
    transaction: Transaction,
    booking: Booking,
    reason: ReleaseReason,
    refund_amounts: Mapping[Payment, int] | None = None,
) -> None:
    """End `booking` early. Without `refund_amounts`, every online payment is refunded in full."""
    if refund_amounts is None:
        refund_amounts = allocate_refund(booking.payments, kept_amount=0)
    booking.status = BookingStatus.CANCELLED
    booking.release_reason = reason
    booking.released_at = transaction.now
    booking.hold_expires_at = None
    # The exclusion constraint must see the release before another booking takes the slots.
    transaction.session.flush()
    for payment, amount in refund_amounts.items():
        refund_payment(transaction, booking, payment, amount, RefundReason.BOOKING_RELEASED)
    add_outbox_message(transaction, BOOKING_RELEASED_TOPIC, booking_id=booking.id)
    publish_status_change(transaction, booking)
