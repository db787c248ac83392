"""Money that the owner takes at the venue. It never reaches the processor or the settlement."""

from uuid import UUID, uuid4

from kickslot.bookings.events import publish_booking_change
from kickslot.bookings.models import SECURED_STATUSES, Booking
from kickslot.core.errors import ConflictError, InvalidFieldError
from kickslot.core.money import format_amount, parse_amount_input
from kickslot.core.runtime import Transaction
from kickslot.front_desk.schemas import VenuePaymentRequest
from kickslot.payments.models import Payment, PaymentKind, PaymentStatus


def add_venue_payment(
    transaction: Transaction, booking: Booking, request: VenuePaymentRequest
) -> None:
    if booking.status not in SECURED_STATUSES:
        raise ConflictError("booking_cancelled", "This booking was cancelled.")
    balance_text = format_amount(booking.balance, booking.currency)
    if request.expected_balance != booking.balance:
        raise ConflictError("balance_changed", f"The amount due has changed to {balance_text}.")
    amount = parse_amount_input("amount", request.amount, booking.currency)
    if not 0 < amount <= booking.balance:
        raise InvalidFieldError("amount", f"Enter more than zero, and at most {balance_text}.")
    booking.payments.append(
        Payment(
            id=uuid4(),
            created_at=transaction.now,
            complex_id=booking.field.complex_id,
            kind=PaymentKind.PAID_AT_VENUE,
            status=PaymentStatus.APPROVED,
            amount=amount,
            currency=booking.currency,
            approved_at=transaction.now,
        )
    )
    publish_booking_change(transaction, booking)


def remove_venue_payment(transaction: Transaction, booking: Booking, payment_id: UUID) -> None:
    """A repeated request changes nothing."""
    payment = next((payment for payment in booking.payments if payment.id == payment_id), None)
    if payment is None:
        return
    if payment.is_online:
        raise ConflictError("online_payment", "A payment made in the app can't be undone.")
    transaction.session.delete(payment)
    publish_booking_change(transaction, booking)
