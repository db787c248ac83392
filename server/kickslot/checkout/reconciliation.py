"""Applies the processor's state of a payment. Webhooks, polls and the app all lead here."""

from kickslot.bookings.descriptions import describe_booking, get_booking_link
from kickslot.bookings.events import publish_booking_change
from kickslot.bookings.holds import release_checkout_hold
from kickslot.bookings.ledger import (
    record_approval,
    record_processor_refund,
    refund_mismatched_capture,
)
from kickslot.bookings.locking import lock_booking
from kickslot.bookings.models import Booking, BookingStatus, ReleaseReason
from kickslot.bookings.transitions import release_booking
from kickslot.challenges.lifecycle import apply_half_change
from kickslot.checkout.approvals import apply_approval
from kickslot.core.gateway import ProcessorPayment, ProcessorStatus
from kickslot.core.runtime import Runtime, Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.payments.models import Payment, PaymentKind, PaymentStatus
from kickslot.payments.polling import APPROVED_POLL_DELAY, compute_next_poll_time


def apply_rejection(transaction: Transaction, booking: Booking, payment: Payment) -> None:
    if payment.status != PaymentStatus.PENDING:
        return
    payment.status = PaymentStatus.REJECTED
    if payment.kind == PaymentKind.HALF:
        apply_half_change(transaction, payment)
    release_checkout_hold(transaction, booking, ReleaseReason.PAYMENT_REJECTED)
    publish_booking_change(transaction, booking)


def release_refunded_booking(transaction: Transaction, booking: Booking) -> None:
    """Cancel an upcoming booking once refunds at the processor have left nothing paid."""
    is_upcoming = booking.status == BookingStatus.CONFIRMED and transaction.now < booking.start
    if not is_upcoming or booking.paid_amount:
        return
    release_booking(transaction, booking, ReleaseReason.REFUNDED_AT_PROCESSOR)
    body = f"{describe_booking(booking)} was cancelled because its payment was refunded."
    notify_users(
        transaction,
        [booking.booker_id],
        NotificationKind.BOOKING,
        title="Booking cancelled",
        body=body,
        link=get_booking_link(booking),
        email_text=body,
    )


def apply_capture(
    transaction: Transaction, booking: Booking, payment: Payment, state: ProcessorPayment
) -> None:
    is_refundable = sum(refund.amount for refund in state.refunds) < state.amount
    next_poll_at = compute_next_poll_time(payment, transaction.now, APPROVED_POLL_DELAY)
    payment.next_poll_at = next_poll_at if is_refundable else None
    if (state.amount, state.currency) != (payment.amount, payment.currency):
        refund_mismatched_capture(transaction, booking, payment, state)
        apply_rejection(transaction, booking, payment)
        return
    is_new_approval = payment.approved_at is None
    if is_new_approval:
        payment.receipt_url = state.receipt_url
        record_approval(transaction, booking, payment)
    recorded_refs = {refund.provider_ref for refund in payment.refunds}
    new_refunds = [
        refund
        for refund in state.refunds
        if refund.refund_id is None and refund.provider_ref not in recorded_refs
    ]
    for refund in new_refunds:
        record_processor_refund(transaction, booking, payment, refund)
    if is_new_approval:
        apply_approval(transaction, booking, payment)
    if new_refunds:
        release_refunded_booking(transaction, booking)
        if payment.kind == PaymentKind.HALF:
            apply_half_change(transaction, payment)


def apply_processor_state(transaction: Transaction, state: ProcessorPayment) -> None:
    payment = transaction.session.get(Payment, state.payment_id)
    if payment is None or state.status == ProcessorStatus.PENDING:
        return
    booking = lock_booking(transaction, payment.booking_id)
    # A webhook can arrive before `create_checkout` has returned the reference.
    payment.provider_ref = state.provider_ref
    if state.status == ProcessorStatus.APPROVED:
        apply_capture(transaction, booking, payment, state)
    else:
        apply_rejection(transaction, booking, payment)


def reconcile_payment(runtime: Runtime, provider_ref: str) -> None:
    state = runtime.adapters.payment_gateway.get_payment(provider_ref)
    with runtime.begin_transaction() as transaction:
        apply_processor_state(transaction, state)
