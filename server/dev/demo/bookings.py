"""Builds paid bookings in bulk, with the matching rows at the fake processor."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.models import FakeResource
from dev.processor.gateway import build_ref
from kickslot.bookings.checkouts import get_return_url
from kickslot.bookings.holds import build_priced_booking
from kickslot.bookings.models import Booking, BookingSource, BookingStatus
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.runtime import Transaction
from kickslot.payments.models import Payment, PaymentKind, PaymentStatus
from kickslot.payments.settlement import compute_settlement_change
from kickslot.venues.models import Field
from kickslot.venues.slots import Slot


def add_approved_resource(
    transaction: Transaction, prefix: str, client_id: UUID, amount: int, currency: str
) -> str:
    resource = FakeResource(
        ref=build_ref(prefix, client_id),
        client_id=client_id,
        status=ProcessorStatus.APPROVED,
        amount=amount,
        currency=currency,
        return_url=get_return_url(transaction.settings),
    )
    transaction.session.add(resource)
    return resource.ref


def add_approved_payment(
    transaction: Transaction,
    booking: Booking,
    payer_id: UUID | None,
    kind: PaymentKind,
    amount: int,
    approved_at: datetime,
) -> Payment:
    payment = Payment(
        id=uuid4(),
        created_at=approved_at,
        complex_id=booking.field.complex_id,
        payer_id=payer_id,
        kind=kind,
        status=PaymentStatus.APPROVED,
        amount=amount,
        refunded_amount=0,
        currency=booking.currency,
        approved_at=approved_at,
    )
    if payment.is_online:
        payment.provider_ref = add_approved_resource(
            transaction, "pay", payment.id, amount, booking.currency
        )
        payment.platform_amount, payment.complex_amount = compute_settlement_change(
            booking.fee, booking.online_paid_amount, amount
        )
    booking.payments.append(payment)
    return payment


def add_paid_booking(
    transaction: Transaction,
    field: Field,
    slots: Sequence[Slot],
    booker_id: UUID,
    kind: PaymentKind = PaymentKind.DEPOSIT,
) -> Booking:
    """The caller picks free `slots`. A finished booking's balance was paid at the venue."""
    booked_at = min(transaction.now - timedelta(hours=5), slots[0].start - timedelta(days=3))
    booking = build_priced_booking(field, slots, booker_id, BookingSource.CHECKOUT, booked_at)
    is_finished = booking.end <= transaction.now
    booking.status = BookingStatus.COMPLETED if is_finished else BookingStatus.CONFIRMED
    booking.confirmed_at = booked_at
    transaction.session.add(booking)
    amount = booking.deposit_due if kind == PaymentKind.DEPOSIT else booking.total
    add_approved_payment(transaction, booking, booker_id, kind, amount, booked_at)
    if is_finished and booking.balance:
        add_approved_payment(
            transaction, booking, None, PaymentKind.PAID_AT_VENUE, booking.balance, booking.start
        )
    return booking
