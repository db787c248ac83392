"""Opening a checkout at the processor for a payment toward a booking."""

from uuid import UUID, uuid4

from sqlalchemy import func, update

from kickslot.bookings.descriptions import describe_booking
from kickslot.bookings.locking import load_booking
from kickslot.bookings.models import Booking
from kickslot.core.gateway import ChargeRequest, HostedPage
from kickslot.core.runtime import Runtime, Transaction
from kickslot.core.settings import Settings
from kickslot.payments.models import Payment, PaymentKind, PaymentStatus
from kickslot.payments.polling import FIRST_POLL_DELAY
from kickslot.payments.schemas import PaymentResponse
from kickslot.payments.service import build_payment_response

RETURN_PATH = "/processor/return"


def get_return_url(settings: Settings) -> str:
    return f"{settings.public_url}{RETURN_PATH}"


def add_payment(
    transaction: Transaction, booking: Booking, payer_id: UUID, kind: PaymentKind, amount: int
) -> Payment:
    payment = Payment(
        id=uuid4(),
        created_at=transaction.now,
        complex_id=booking.field.complex_id,
        payer_id=payer_id,
        kind=kind,
        status=PaymentStatus.PENDING,
        amount=amount,
        currency=booking.currency,
    )
    booking.payments.append(payment)
    transaction.session.flush()
    return payment


def get_or_add_payment(
    transaction: Transaction, booking: Booking, payer_id: UUID, kind: PaymentKind, amount: int
) -> Payment:
    """Reuse the pending payment with the same payer, kind and amount, so that a retry is safe."""
    for payment in booking.payments:
        charge = (payment.payer_id, payment.kind, payment.amount)
        if charge == (payer_id, kind, amount) and payment.status == PaymentStatus.PENDING:
            return payment
    return add_payment(transaction, booking, payer_id, kind, amount)


def build_charge_request(settings: Settings, booking: Booking, payment: Payment) -> ChargeRequest:
    return ChargeRequest(
        payment_id=payment.id,
        booking_id=booking.id,
        amount=payment.amount,
        currency=payment.currency,
        kind=payment.kind,
        description=describe_booking(booking),
        return_url=get_return_url(settings),
    )


def store_checkout(transaction: Transaction, payment_id: UUID, checkout: HostedPage) -> None:
    transaction.session.execute(
        update(Payment)
        .where(Payment.id == payment_id)
        .values(
            provider_ref=checkout.provider_ref,
            checkout_url=checkout.url,
            next_poll_at=func.coalesce(Payment.next_poll_at, transaction.now + FIRST_POLL_DELAY),
        )
    )


def open_checkout(runtime: Runtime, charge: ChargeRequest) -> PaymentResponse:
    """Call this after the transaction that added the payment has committed."""
    checkout = runtime.adapters.payment_gateway.create_checkout(charge)
    with runtime.begin_transaction() as transaction:
        store_checkout(transaction, charge.payment_id, checkout)
        booking = load_booking(transaction, charge.booking_id)
        payment = transaction.session.get_one(Payment, charge.payment_id)
        return build_payment_response(payment, booking.time_zone)
