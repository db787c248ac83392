"""Records a booking's approvals and refunds, each with its change to the settlement."""

from uuid import uuid4

from kickslot.bookings.descriptions import build_email_text, describe_booking, get_booking_link
from kickslot.bookings.events import publish_booking_change
from kickslot.bookings.models import Booking
from kickslot.core.gateway import ProcessorPayment, ProcessorRefund
from kickslot.core.money import format_amount
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.payments.models import Payment, PaymentStatus, Refund, RefundReason
from kickslot.payments.settlement import compute_settlement_change
from kickslot.payments.tasks import REFUND_TOPIC, TRANSFER_TOPIC

REFUND_EXPLANATIONS = {
    RefundReason.SLOT_UNAVAILABLE: "The slot was no longer available when your payment arrived. ",
    RefundReason.ACCEPTANCE_ENDED: "The challenge match wasn't confirmed. ",
    RefundReason.OVERPAYMENT: "You paid more than was left to pay. ",
    RefundReason.AMOUNT_MISMATCH: "The amount charged didn't match the booking. ",
}


def settle_entry(
    transaction: Transaction, booking: Booking, entry: Payment | Refund, change: int
) -> None:
    """Call this before `change` is applied to the booking's online amount."""
    entry.platform_amount, entry.complex_amount = compute_settlement_change(
        booking.fee, booking.online_paid_amount, change
    )
    if entry.complex_amount:
        add_outbox_message(
            transaction,
            TRANSFER_TOPIC,
            transfer_id=entry.id,
            payout_account_id=booking.field.complex.payout_account_id,
            amount=entry.complex_amount,
            currency=booking.currency,
        )
    publish_booking_change(transaction, booking)


def record_approval(transaction: Transaction, booking: Booking, payment: Payment) -> None:
    settle_entry(transaction, booking, payment, payment.amount)
    payment.status = PaymentStatus.APPROVED
    payment.approved_at = transaction.now


def add_refund(
    transaction: Transaction, payment: Payment, amount: int, reason: RefundReason
) -> Refund:
    refund = Refund(
        id=uuid4(),
        created_at=transaction.now,
        complex_id=payment.complex_id,
        reason=reason,
        amount=amount,
        covered_amount=0,
    )
    payment.refunds.append(refund)
    return refund


def deduct_refund(
    transaction: Transaction, booking: Booking, payment: Payment, refund: Refund
) -> None:
    settle_entry(transaction, booking, refund, -refund.amount)
    payment.refunded_amount += refund.amount
    if payment.refunded_amount == payment.amount:
        payment.status = PaymentStatus.REFUNDED


def notify_refund(
    transaction: Transaction, booking: Booking, refund: Refund, currency: str
) -> None:
    body = (
        f"{REFUND_EXPLANATIONS.get(refund.reason, '')}{format_amount(refund.amount, currency)} is "
        f"on its way back to you for {describe_booking(booking)}."
    )
    notify_users(
        transaction,
        [refund.payment.payer_id],
        NotificationKind.PAYMENT,
        title="Refund on its way",
        body=body,
        link=get_booking_link(booking),
        email_text=build_email_text(booking, body),
    )


def refund_payment(
    transaction: Transaction, booking: Booking, payment: Payment, amount: int, reason: RefundReason
) -> Refund:
    """Write the refund and tell the payer. The worker retries it until the processor accepts."""
    if not (payment.is_online and 0 < amount <= payment.net_amount):
        raise ValueError(
            "amount must be within an online payment's net_amount: "
            f"payment_id={payment.id}, amount={amount}, net_amount={payment.net_amount}"
        )
    refund = add_refund(transaction, payment, amount, reason)
    deduct_refund(transaction, booking, payment, refund)
    add_outbox_message(transaction, REFUND_TOPIC, refund_id=refund.id)
    notify_refund(transaction, booking, refund, payment.currency)
    return refund


def cover_refund(transaction: Transaction, refund: Refund, amount: int) -> int:
    """Count up to `amount`, refunded at the processor, toward `refund`. Return the part used."""
    covered_amount = min(amount, refund.amount - refund.covered_amount)
    refund.covered_amount += covered_amount
    if refund.covered_amount == refund.amount:
        refund.completed_at = refund.completed_at or transaction.now
    return covered_amount


def refund_mismatched_capture(
    transaction: Transaction, booking: Booking, payment: Payment, state: ProcessorPayment
) -> None:
    """Return a capture that differs from `payment`. It never counts toward the booking."""
    if not payment.refunds:
        refund = add_refund(transaction, payment, state.amount, RefundReason.AMOUNT_MISMATCH)
        add_outbox_message(transaction, REFUND_TOPIC, refund_id=refund.id)
        notify_refund(transaction, booking, refund, state.currency)
    refund = payment.refunds[0]
    covered_amount = sum(other.amount for other in state.refunds if other.refund_id is None)
    cover_refund(transaction, refund, max(0, covered_amount - refund.covered_amount))


def record_processor_refund(
    transaction: Transaction, booking: Booking, payment: Payment, processor_refund: ProcessorRefund
) -> None:
    """Record a refund made at the processor. Any excess over `net_amount` covers pending ones."""
    deducted_amount = min(processor_refund.amount, payment.net_amount)
    excess_amount = processor_refund.amount - deducted_amount
    for pending_refund in [refund for refund in payment.refunds if not refund.completed_at]:
        excess_amount -= cover_refund(transaction, pending_refund, excess_amount)
    refund = add_refund(transaction, payment, deducted_amount, RefundReason.MADE_AT_PROCESSOR)
    refund.provider_ref = processor_refund.provider_ref
    refund.completed_at = transaction.now
    deduct_refund(transaction, booking, payment, refund)
    if deducted_amount:
        notify_refund(transaction, booking, refund, payment.currency)
