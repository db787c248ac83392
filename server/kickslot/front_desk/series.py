"""Ending a weekly series. Skipping one date is an ordinary cancellation."""

from kickslot.bookings.descriptions import describe_booking
from kickslot.bookings.models import Booking, ReleaseReason
from kickslot.bookings.owner_changes import notify_customers
from kickslot.bookings.transitions import release_booking
from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.front_desk.access import find_reservation, list_unfinished_bookings
from kickslot.front_desk.models import Reservation


def list_remaining_bookings(
    transaction: Transaction, reservation: Reservation, first_booking: Booking
) -> list[Booking]:
    """Return the unfinished bookings of `reservation` that start with or after `first_booking`."""
    bookings = list_unfinished_bookings(transaction, reservation)
    return [booking for booking in bookings if booking.start >= first_booking.start]


def end_series(transaction: Transaction, first_booking: Booking) -> None:
    """Cancel `first_booking` and the later ones, with full refunds and one notification."""
    reservation = find_reservation(transaction, first_booking.id)
    if not (reservation and reservation.is_weekly):
        raise ConflictError("not_weekly", "This isn't a weekly booking.")
    bookings = list_remaining_bookings(transaction, reservation, first_booking)
    for booking in bookings:
        release_booking(transaction, booking, ReleaseReason.CANCELLED_BY_OWNER)
    if bookings:
        body = f"{describe_booking(bookings[0])} and every later week are cancelled."
        notify_customers(transaction, bookings[0], "Your weekly booking has ended", body)
