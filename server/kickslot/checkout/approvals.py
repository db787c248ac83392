"""What a newly approved payment does to its booking. The first approval under the lock wins."""

from kickslot.bookings.descriptions import describe_booking
from kickslot.bookings.holds import get_bookable_slots, release_checkout_hold
from kickslot.bookings.ledger import refund_payment
from kickslot.bookings.models import (
    EXPIRY_REASONS,
    SECURED_STATUSES,
    Booking,
    BookingSource,
    BookingStatus,
    ReleaseReason,
)
from kickslot.bookings.occupancy import list_overlapping_bookings
from kickslot.bookings.transitions import confirm_booking, release_booking
from kickslot.challenges.lifecycle import apply_half_change
from kickslot.checkout.receipts import send_receipt
from kickslot.core.errors import ConflictError, InvalidRequestError
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.payments.models import Payment, PaymentKind, RefundReason

# An outbox topic for a payment that counts toward its booking. The payload is `payment_id`.
PAYMENT_ACCEPTED_TOPIC = "payment_accepted"


def reclaim_slots(transaction: Transaction, booking: Booking) -> bool:
    """Free the slots of an expired `booking` from unpaid checkouts. Return whether it can."""
    if booking.source != BookingSource.CHECKOUT or booking.release_reason not in EXPIRY_REASONS:
        return False
    try:
        get_bookable_slots(transaction, booking.field_id, booking.start, booking.end)
    except (ConflictError, InvalidRequestError):
        return False
    overlapping_bookings = list_overlapping_bookings(
        transaction, booking.field_id, booking.start, booking.end
    )
    if any(
        other.source != BookingSource.CHECKOUT or other.status in SECURED_STATUSES
        for other in overlapping_bookings
    ):
        return False
    for hold in overlapping_bookings:
        release_booking(transaction, hold, ReleaseReason.SLOT_TAKEN)
        if hold.booker_id != booking.booker_id:
            notify_users(
                transaction,
                [hold.booker_id],
                NotificationKind.BOOKING,
                title="That slot was just taken",
                body=f"Someone else paid first for {describe_booking(hold)}. Pick another time.",
                link=f"/fields/{hold.field_id}",
            )
    return True


def secure_booking(transaction: Transaction, booking: Booking, payment: Payment) -> bool:
    """Confirm `booking` with `payment` if it is unconfirmed. Return whether `payment` counts."""
    if payment.kind == PaymentKind.HALF:
        return apply_half_change(transaction, payment)
    if booking.status in SECURED_STATUSES:
        return True
    if payment.refunded_amount:
        release_checkout_hold(transaction, booking, ReleaseReason.REFUNDED_AT_PROCESSOR)
        return False
    if booking.status == BookingStatus.CANCELLED and not reclaim_slots(transaction, booking):
        return False
    confirm_booking(transaction, booking)
    return True


def apply_approval(transaction: Transaction, booking: Booking, payment: Payment) -> None:
    """`payment` is already in the ledger. Whatever the booking cannot use is refunded."""
    if secure_booking(transaction, booking, payment):
        unused_amount = min(payment.net_amount, max(0, booking.paid_amount - booking.total))
        reason = RefundReason.OVERPAYMENT
    else:
        unused_amount, reason = payment.net_amount, RefundReason.SLOT_UNAVAILABLE
    if unused_amount:
        refund_payment(transaction, booking, payment, unused_amount, reason)
    if payment.net_amount:
        send_receipt(transaction, booking, payment)
        add_outbox_message(transaction, PAYMENT_ACCEPTED_TOPIC, payment_id=payment.id)
