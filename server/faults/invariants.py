"""Compares Kickslot's bookings and ledger with the processor's records."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from dev.models import FakeResource, FakeTransfer
from kickslot.bookings.models import SECURED_STATUSES, UNCONFIRMED_STATUSES, Booking, BookingSource
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.models import OutboxMessage
from kickslot.payments.models import Payment


@dataclass(frozen=True)
class Records:
    bookings: Sequence[Booking]
    payments: dict[UUID, Payment]
    outbox_messages: Sequence[OutboxMessage]
    # The processor's approved payments, by Kickslot's payment id.
    captures: dict[UUID, FakeResource]
    transfers: Sequence[FakeTransfer]


def load_records(session: Session, processor_session: Session) -> Records:
    bookings = session.scalars(
        select(Booking)
        .order_by(Booking.field_id, Booking.start)
        .options(selectinload(Booking.payments).selectinload(Payment.refunds))
    ).all()
    captures = processor_session.scalars(
        select(FakeResource)
        .where(FakeResource.status == ProcessorStatus.APPROVED, FakeResource.ref.startswith("pay_"))
        .options(selectinload(FakeResource.refunds))
    )
    return Records(
        bookings=bookings,
        payments={payment.id: payment for booking in bookings for payment in booking.payments},
        outbox_messages=session.scalars(select(OutboxMessage)).all(),
        captures={capture.client_id: capture for capture in captures},
        transfers=processor_session.scalars(select(FakeTransfer)).all(),
    )


def compute_retained_amount(capture: FakeResource | None) -> int:
    return capture.amount - sum(refund.amount for refund in capture.refunds) if capture else 0


def find_double_bookings(records: Records) -> Iterator[str]:
    bookings = [booking for booking in records.bookings if booking.status in SECURED_STATUSES]
    for earlier, later in pairwise(bookings):
        if earlier.field_id == later.field_id and later.start < earlier.end:
            yield f"booking_ids={earlier.id},{later.id}"


def compute_booking_amount(records: Records, booking: Booking) -> int:
    return sum(
        compute_retained_amount(records.captures.get(payment.id)) for payment in booking.payments
    )


def find_unmatched_money(records: Records) -> Iterator[str]:
    """The processor keeps money for exactly the confirmed bookings, and at most their totals."""
    for payment_id in records.captures.keys() - records.payments.keys():
        yield f"unknown payment: payment_id={payment_id}"
    for booking in records.bookings:
        amount = compute_booking_amount(records, booking)
        if (booking.status in SECURED_STATUSES) != (amount > 0) or amount > booking.total:
            yield f"booking_id={booking.id}, status={booking.status}, retained_amount={amount}"


def find_partly_paid_challenges(records: Records) -> Iterator[str]:
    for booking in records.bookings:
        amount = compute_booking_amount(records, booking)
        if booking.source == BookingSource.CHALLENGE and amount not in (0, booking.total):
            yield f"booking_id={booking.id}, total={booking.total}, retained_amount={amount}"


def find_repeated_refunds(records: Records) -> Iterator[str]:
    """Each refund that Kickslot requested matches one refund row, in reference and amount."""
    expected_amounts = {
        refund.provider_ref: refund.amount - refund.covered_amount
        for payment in records.payments.values()
        for refund in payment.refunds
    }
    for capture in records.captures.values():
        for refund in capture.refunds:
            if refund.client_id and expected_amounts.get(refund.ref) != refund.amount:
                yield f"payment_id={capture.client_id}, ref={refund.ref}, amount={refund.amount}"


def find_stuck_work(records: Records) -> Iterator[str]:
    for booking in records.bookings:
        if booking.status in UNCONFIRMED_STATUSES:
            yield f"booking_id={booking.id}, hold_expires_at={booking.hold_expires_at}"
    for payment in records.payments.values():
        yield from (f"refund_id={row.id}" for row in payment.refunds if not row.completed_at)
    for message in records.outbox_messages:
        yield f"topic={message.topic}, last_error={message.last_error}"


def find_ledger_differences(records: Records) -> Iterator[str]:
    differences_by_account: Counter[str | None] = Counter()
    for transfer in records.transfers:
        differences_by_account[transfer.payout_account_id] -= transfer.amount
    for booking in records.bookings:
        for payment in booking.payments:
            complex_amount = payment.complex_amount + sum(
                refund.complex_amount for refund in payment.refunds
            )
            platform_amount = payment.platform_amount + sum(
                refund.platform_amount for refund in payment.refunds
            )
            differences_by_account[booking.field.complex.payout_account_id] += complex_amount
            retained_amount = compute_retained_amount(records.captures.get(payment.id))
            if not retained_amount == payment.net_amount == complex_amount + platform_amount:
                yield (
                    f"payment_id={payment.id}, retained_amount={retained_amount}, "
                    f"net_amount={payment.net_amount}, shares={complex_amount}+{platform_amount}"
                )
    for account_id, difference in differences_by_account.items():
        if difference:
            yield f"payout_account_id={account_id}, untransferred_amount={difference}"


def find_missing_outcomes(records: Records) -> Iterator[str]:
    """Without these outcomes, a server that refused or refunded every payment would pass."""
    if not any(booking.status in SECURED_STATUSES for booking in records.bookings):
        yield f"no confirmed booking: booking_count={len(records.bookings)}"
    refunds = (refund for capture in records.captures.values() for refund in capture.refunds)
    if not any(refund.client_id for refund in refunds):
        yield f"no refund requested by Kickslot: capture_count={len(records.captures)}"


INVARIANTS = {
    "the run confirmed bookings and made refunds": find_missing_outcomes,
    "no slot is confirmed twice": find_double_bookings,
    "every approved payment has its booking or its refund": find_unmatched_money,
    "a challenge keeps both halves or neither": find_partly_paid_challenges,
    "no refund is made twice": find_repeated_refunds,
    "no hold, refund or outbox message is stuck": find_stuck_work,
    "the ledger equals the processor's": find_ledger_differences,
}


def summarize_records(records: Records) -> dict[str, object]:
    payments = records.payments.values()
    outcomes = [f"{row.source} {row.release_reason or row.status}" for row in records.bookings]
    return {
        "bookings": dict(Counter(sorted(outcomes))),
        "approved payments": len(records.captures),
        "refunds": dict(Counter(str(row.reason) for item in payments for row in item.refunds)),
        "ledger total": sum(payment.net_amount for payment in payments),
        "processor total": sum(map(compute_retained_amount, records.captures.values())),
    }
