"""Linking a reservation to a player's account, with the player's consent."""

from uuid import UUID

from sqlalchemy import select

from kickslot.accounts.models import Role, User
from kickslot.bookings.descriptions import describe_booking
from kickslot.bookings.events import BOOKING_CONFIRMED_TOPIC
from kickslot.bookings.locking import lock_complex_fields
from kickslot.core.clock import convert_to_local
from kickslot.core.errors import ConflictError, InvalidFieldError, require_found
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.front_desk.access import list_unfinished_bookings
from kickslot.front_desk.models import InvitationStatus, Reservation
from kickslot.front_desk.schemas import InvitedBooking, ReservationInvitation
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change
from kickslot.venues.service import build_field_response


def find_invitee(transaction: Transaction, username: str) -> User | None:
    """Return None for an empty `username`, and raise for an unknown one."""
    if not username:
        return None
    invitee = transaction.session.scalar(
        select(User).where(
            User.username == username,
            User.role == Role.PLAYER,
            User.suspended_at.is_(None),
            User.deleted_at.is_(None),
        )
    )
    if invitee is None:
        raise InvalidFieldError("username", f"No player has the username @{username}.")
    return invitee


def set_invitee(transaction: Transaction, reservation: Reservation, username: str) -> None:
    """An unchanged `username` is not invited again, even after declining."""
    current_username = reservation.invitee.username if reservation.invitee else None
    if username == (current_username or ""):
        return
    if reservation.invitation_status == InvitationStatus.ACCEPTED:
        raise InvalidFieldError("username", "This player has accepted, so they can't be changed.")
    invitee = find_invitee(transaction, username)
    reservation.invitee = invitee
    reservation.invitation_status = InvitationStatus.PENDING if invitee else None
    bookings = list_unfinished_bookings(transaction, reservation)
    if invitee and bookings:
        frequency_text = ", every week" if reservation.is_weekly else ""
        notify_users(
            transaction,
            [invitee.id],
            NotificationKind.BOOKING,
            title="Is this booking yours?",
            body=f"{describe_booking(bookings[0])}{frequency_text}. Add it to your bookings.",
            link=f"/reservations/{reservation.id}",
            collapse_key=f"reservation:{reservation.id}",
        )


def get_invited_reservation(
    transaction: Transaction, user_id: UUID, reservation_id: UUID
) -> Reservation:
    statement = select(Reservation).filter_by(id=reservation_id, invitee_id=user_id)
    return require_found(transaction.session.scalar(statement), "booking")


def answer_invitation(
    transaction: Transaction, user_id: UUID, reservation_id: UUID, status: InvitationStatus
) -> Reservation:
    """A repeated answer changes nothing."""
    complex_id = get_invited_reservation(transaction, user_id, reservation_id).complex_id
    lock_complex_fields(transaction, complex_id)
    # The owner may have changed the invitee during the wait for the lock.
    reservation = get_invited_reservation(transaction, user_id, reservation_id)
    if reservation.invitation_status == status:
        return reservation
    if reservation.invitation_status != InvitationStatus.PENDING:
        raise ConflictError("already_answered", "You've already answered for this booking.")
    bookings = list_unfinished_bookings(transaction, reservation)
    if not bookings:
        raise ConflictError("invitation_expired", "This booking has ended or was cancelled.")
    reservation.invitation_status = status
    if status == InvitationStatus.ACCEPTED:
        for booking in bookings:
            booking.booker_id = user_id
            add_outbox_message(transaction, BOOKING_CONFIRMED_TOPIC, booking_id=booking.id)
    publish_change(transaction, [user_id, reservation.complex.owner_id], "bookings")
    return reservation


def build_invitation(transaction: Transaction, reservation: Reservation) -> ReservationInvitation:
    bookings = list_unfinished_bookings(transaction, reservation)
    next_booking = None
    if bookings:
        booking = bookings[0]
        next_booking = InvitedBooking(
            id=booking.id,
            field=build_field_response(booking.field),
            start=convert_to_local(booking.start, booking.time_zone),
            end=convert_to_local(booking.end, booking.time_zone),
            total=booking.total,
        )
    return ReservationInvitation(
        id=reservation.id,
        status=reservation.invitation_status or InvitationStatus.PENDING,
        customer_name=reservation.customer_name,
        is_weekly=reservation.is_weekly,
        booking_count=len(bookings),
        next_booking=next_booking,
    )
