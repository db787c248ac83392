"""The venue's cancellation or move of a booking. The caller holds the fields' locks."""

from datetime import datetime
from uuid import UUID

from kickslot.bookings.descriptions import build_email_text, describe_booking, get_booking_link
from kickslot.bookings.events import (
    BOOKING_MOVED_TOPIC,
    SlotStatus,
    publish_slot_update,
    publish_status_change,
)
from kickslot.bookings.models import Booking, BookingStatus, ReleaseReason
from kickslot.bookings.owner_entries import find_conflict, require_no_conflict
from kickslot.bookings.transitions import release_booking
from kickslot.core.errors import ConflictError
from kickslot.core.money import format_amount
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.payments.models import PaymentKind
from kickslot.venues.models import Field


def is_changeable(booking: Booking, now: datetime) -> bool:
    """The venue can cancel or move a confirmed booking until it ends."""
    return booking.status == BookingStatus.CONFIRMED and now < booking.end


def require_changeable(booking: Booking, now: datetime) -> None:
    if not is_changeable(booking, now):
        raise ConflictError("not_changeable", "This booking has ended or was cancelled.")


def list_customer_ids(booking: Booking) -> set[UUID | None]:
    """Return the bookers and the payers. A half's payer can be a challenge's earlier opponent."""
    payer_ids = {
        payment.payer_id
        for payment in booking.payments
        if payment.approved_at and payment.kind != PaymentKind.HALF
    }
    return payer_ids | {booking.booker_id, booking.co_booker_id}


def notify_customers(transaction: Transaction, booking: Booking, title: str, body: str) -> None:
    notify_users(
        transaction,
        list_customer_ids(booking),
        NotificationKind.BOOKING,
        title=title,
        body=body,
        link=get_booking_link(booking),
        email_text=build_email_text(booking, body),
    )


def describe_repayment(booking: Booking) -> str:
    venue_amount = booking.venue_paid_amount
    text = " Everything paid in the app is refunded." if booking.online_paid_amount else ""
    if venue_amount:
        text += f" The venue owes the {format_amount(venue_amount, booking.currency)} paid there."
    return text


def cancel_as_owner(transaction: Transaction, booking: Booking) -> None:
    """Cancel a hold or an unfinished booking with a full refund. A repeat changes nothing."""
    if booking.status == BookingStatus.CANCELLED:
        return
    if booking.hold_expires_at:
        title = "The venue closed your slot"
    else:
        require_changeable(booking, transaction.now)
        title = "The venue cancelled your booking"
    body = f"{describe_booking(booking)} is cancelled.{describe_repayment(booking)}"
    release_booking(transaction, booking, ReleaseReason.CANCELLED_BY_OWNER)
    notify_customers(transaction, booking, title, body)


def move_booking(transaction: Transaction, booking: Booking, field: Field, start: datetime) -> None:
    """Keep the duration and the prices. `field` belongs to the booking's complex."""
    require_changeable(booking, transaction.now)
    if (booking.field_id, booking.start) == (field.id, start):
        return
    end = start + (booking.end - booking.start)
    require_no_conflict(find_conflict(transaction, field, start, end, booking.id))
    previous_description = describe_booking(booking)
    publish_slot_update(transaction, booking.field, booking.start, booking.end, SlotStatus.FREE)
    booking.field, booking.start, booking.end = field, start, end
    booking.moved_at = transaction.now
    transaction.session.flush()
    publish_status_change(transaction, booking)
    add_outbox_message(transaction, BOOKING_MOVED_TOPIC, booking_id=booking.id)
    body = (
        f"It's now {describe_booking(booking)}, at the same price. It was {previous_description}. "
        "If that doesn't suit you, cancel before it starts for a full refund."
    )
    notify_customers(transaction, booking, "The venue moved your booking", body)
