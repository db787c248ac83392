"""A booking in users' words, for notifications and the processor's page."""

from kickslot.bookings.models import Booking
from kickslot.core.clock import format_local_time


def describe_booking(booking: Booking) -> str:
    start_text = format_local_time(booking.start, booking.time_zone)
    return f"{booking.field.name} at {booking.field.complex.name}, {start_text}"


def get_booking_link(booking: Booking) -> str:
    return f"/bookings/{booking.id}"


def build_email_text(booking: Booking, body: str) -> str:
    return f"{body}\nBooking {booking.reference}"
