"""An admin's refunds, and the money movements that the processor has not accepted."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select

from kickslot.bookings.ledger import refund_payment
from kickslot.bookings.locking import lock_booking
from kickslot.bookings.models import Booking
from kickslot.checkout.reconciliation import release_refunded_booking
from kickslot.core.errors import ConflictError, InvalidFieldError, require_found
from kickslot.core.models import OutboxMessage
from kickslot.core.money import format_amount, parse_amount
from kickslot.core.runtime import Transaction
from kickslot.payments.models import Payment, Refund, RefundReason
from kickslot.payments.tasks import REFUND_TOPIC, TRANSFER_TOPIC

# Covers a worker that is down, which records no error.
STUCK_DELAY = timedelta(minutes=10)


def can_refund(booking: Booking, payment: Payment) -> bool:
    """A hold's payment is a challenge's half, which the challenge confirms or refunds itself."""
    return payment.is_online and payment.net_amount > 0 and booking.hold_expires_at is None


def refund_as_admin(
    transaction: Transaction, payment_id: UUID, amount_text: str, expected_refunded_amount: int
) -> Refund:
    """`expected_refunded_amount` is what the admin saw, so a repeated request refunds nothing."""
    payment = require_found(transaction.session.get(Payment, payment_id), "payment")
    booking = lock_booking(transaction, payment.booking_id)
    if payment.refunded_amount != expected_refunded_amount:
        message = "This payment was refunded after you opened the page. Reload it to see how much."
        raise ConflictError("refund_changed", message)
    if not can_refund(booking, payment):
        raise ConflictError("not_refundable", "This payment can't be refunded.")
    try:
        amount = parse_amount(amount_text, payment.currency)
    except ValueError as error:
        raise InvalidFieldError("amount", str(error)) from error
    if not 0 < amount <= payment.net_amount:
        limit_text = format_amount(payment.net_amount, payment.currency)
        raise InvalidFieldError("amount", f"Enter more than zero and at most {limit_text}.")
    refund = refund_payment(transaction, booking, payment, amount, RefundReason.MADE_BY_ADMIN)
    release_refunded_booking(transaction, booking)
    return refund


def select_stuck_messages(now: datetime) -> Select[OutboxMessage]:
    """Select the refunds and transfers that failed, or that have waited for `STUCK_DELAY`."""
    return select(OutboxMessage).where(
        OutboxMessage.topic.in_([REFUND_TOPIC, TRANSFER_TOPIC]),
        or_(OutboxMessage.last_error.is_not(None), OutboxMessage.created_at <= now - STUCK_DELAY),
    )


def make_message_due(transaction: Transaction, message_id: UUID) -> OutboxMessage:
    """A retry is safe, since the processor receives the same idempotency key."""
    statement = select_stuck_messages(transaction.now).where(OutboxMessage.id == message_id)
    message = transaction.session.scalar(statement.with_for_update())
    if message is None:
        raise ConflictError("not_stuck", "This one is no longer stuck. Reload the page.")
    message.due_at = transaction.now
    return message
