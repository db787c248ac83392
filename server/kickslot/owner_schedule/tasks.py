"""Tells the owner what players did. The owner's own actions and abandoned holds send nothing."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from kickslot.bookings.descriptions import build_email_text, describe_booking
from kickslot.bookings.events import BOOKING_CONFIRMED_TOPIC, BOOKING_RELEASED_TOPIC
from kickslot.bookings.models import Booking, BookingSource, ReleaseReason
from kickslot.checkout.approvals import PAYMENT_ACCEPTED_TOPIC
from kickslot.core.money import format_amount
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.runtime import Runtime, Transaction
from kickslot.front_desk.details import get_customer_name
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.owner_schedule.models import NotifiedBookingEvent
from kickslot.payments.models import Payment, PaymentKind

PLAYER_SOURCES = (BookingSource.CHECKOUT, BookingSource.CHALLENGE)
# The notification of a new booking already reports the payments that confirmed it.
LATER_PAYMENT_KINDS = (PaymentKind.BALANCE, PaymentKind.TEAMMATE_SHARE)


def claim_event(transaction: Transaction, booking: Booking, event_key: str) -> bool:
    """Return True only the first time that it is called for `booking` and `event_key`."""
    statement = (
        insert(NotifiedBookingEvent)
        .values(booking_id=booking.id, event_key=event_key)
        .on_conflict_do_nothing()
        .returning(NotifiedBookingEvent.event_key)
    )
    return transaction.session.scalar(statement) is not None


def notify_owner(
    transaction: Transaction,
    booking: Booking,
    event_key: str,
    *,
    title: str,
    detail: str,
    has_email: bool = False,
) -> None:
    if not claim_event(transaction, booking, event_key):
        return
    body = f"{get_customer_name(transaction, booking)}: {describe_booking(booking)}. {detail}"
    notify_users(
        transaction,
        [booking.field.complex.owner_id],
        NotificationKind.VENUE,
        title=title,
        body=body,
        link=f"/owner/bookings/{booking.id}",
        email_text=build_email_text(booking, body) if has_email else None,
        named_user_id=booking.booker_id,
    )


def describe_payment(booking: Booking, amount: int) -> str:
    balance_text = format_amount(booking.balance, booking.currency)
    due_text = f"{balance_text} still due" if booking.balance else "nothing left to pay"
    return f"{format_amount(amount, booking.currency)} paid, {due_text}."


@handle_topic(BOOKING_CONFIRMED_TOPIC)
def notify_owner_of_booking(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_transaction() as transaction:
        booking = transaction.session.get_one(Booking, UUID(payload["booking_id"]))
        if booking.source in PLAYER_SOURCES and not booking.released_at:
            detail = describe_payment(booking, booking.paid_amount)
            notify_owner(transaction, booking, "confirmed", title="New booking", detail=detail)


@handle_topic(PAYMENT_ACCEPTED_TOPIC)
def notify_owner_of_payment(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_transaction() as transaction:
        payment = transaction.session.get_one(Payment, UUID(payload["payment_id"]))
        booking = transaction.session.get_one(Booking, payment.booking_id)
        if payment.kind in LATER_PAYMENT_KINDS and not booking.released_at:
            detail = describe_payment(booking, payment.net_amount)
            event_key = f"paid:{payment.id}"
            notify_owner(transaction, booking, event_key, title="Payment received", detail=detail)


@handle_topic(BOOKING_RELEASED_TOPIC)
def notify_owner_of_cancellation(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_transaction() as transaction:
        booking = transaction.session.get_one(Booking, UUID(payload["booking_id"]))
        is_own_action = booking.release_reason == ReleaseReason.CANCELLED_BY_OWNER
        if not (booking.confirmed_at and booking.released_at) or is_own_action:
            return
        detail = "The slot is free again."
        if booking.online_paid_amount:
            detail += f" {format_amount(booking.online_paid_amount, booking.currency)} is kept."
        notify_owner(
            transaction,
            booking,
            "cancelled",
            title="Booking cancelled",
            detail=detail,
            has_email=True,
        )
