"""Loads and locks what belongs to an owner. Anything else is a 404."""

from uuid import UUID

from sqlalchemy import select

from kickslot.bookings.locking import lock_complex_fields
from kickslot.bookings.models import Booking
from kickslot.bookings.service import select_bookings
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.front_desk.models import Reservation, reservation_bookings
from kickslot.venues.models import Field


def get_complex_fields(
    transaction: Transaction, complex_id: UUID, field_ids: set[UUID]
) -> dict[UUID, Field]:
    statement = select(Field).where(Field.complex_id == complex_id, Field.id.in_(field_ids))
    fields = {field.id: field for field in transaction.session.scalars(statement)}
    return require_found(fields if len(fields) == len(field_ids) else None, "field")


def get_owned_booking(transaction: Transaction, owner_id: UUID, booking_id: UUID) -> Booking:
    """A hold that was never confirmed is not visible to the owner."""
    statement = select_bookings().where(
        Booking.id == booking_id,
        Booking.confirmed_at.is_not(None),
        Booking.field.has(Field.complex.has(owner_id=owner_id)),
    )
    return require_found(transaction.session.scalar(statement), "booking")


def lock_owned_booking(transaction: Transaction, owner_id: UUID, booking_id: UUID) -> Booking:
    booking = get_owned_booking(transaction, owner_id, booking_id)
    lock_complex_fields(transaction, booking.field.complex_id)
    return booking


def find_reservation(transaction: Transaction, booking_id: UUID) -> Reservation | None:
    return transaction.session.scalar(
        select(Reservation)
        .join(reservation_bookings)
        .where(reservation_bookings.c.booking_id == booking_id)
    )


def list_unfinished_bookings(transaction: Transaction, reservation: Reservation) -> list[Booking]:
    statement = (
        select_bookings()
        .join(reservation_bookings)
        .where(
            reservation_bookings.c.reservation_id == reservation.id,
            Booking.released_at.is_(None),
            Booking.end > transaction.now,
        )
    )
    return list(transaction.session.scalars(statement.order_by(Booking.start, Booking.id)))
