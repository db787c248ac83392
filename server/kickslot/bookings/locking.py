"""Whatever changes a field's schedule or a booking's money first locks the field's row.

The exclusion constraint alone deadlocks under contention, and does not know the time.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import joinedload

from kickslot.bookings.models import Booking, ReleaseReason
from kickslot.bookings.transitions import release_booking
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.payments.models import Payment
from kickslot.venues.models import Field

FIELD_IDS = bindparam("field_ids", type_=ARRAY(Uuid))
LOCK_STATEMENT = (
    select(Field.id)
    .where(Field.id == any_(FIELD_IDS))
    .order_by(Field.id)
    .with_for_update(key_share=True)  # FOR NO KEY UPDATE
)
OVERDUE_HOLDS_STATEMENT = select(Booking).where(
    Booking.field_id == any_(FIELD_IDS), Booking.hold_expires_at <= bindparam("now")
)
FIELD_ID_STATEMENT = select(Booking.field_id).where(Booking.id == bindparam("booking_id"))
BOOKING_STATEMENT = (
    select(Booking)
    .options(joinedload(Booking.field), joinedload(Booking.payments).joinedload(Payment.refunds))
    .where(Booking.id == bindparam("booking_id"))
)


def lock_fields(transaction: Transaction, field_ids: Iterable[UUID]) -> None:
    """Lock `field_ids` in id order, and release their overdue holds.

    Lock every field that a transaction needs in one call. Entities loaded earlier are reloaded
    when next read, since another transaction may have changed them during the wait.
    """
    session = transaction.session
    parameters = {"field_ids": list(set(field_ids)), "now": transaction.now}
    session.execute(LOCK_STATEMENT, parameters)
    session.expire_all()
    for hold in session.scalars(OVERDUE_HOLDS_STATEMENT, parameters).all():
        release_booking(transaction, hold, ReleaseReason.HOLD_EXPIRED)


def lock_complex_fields(transaction: Transaction, complex_id: UUID) -> None:
    """A move stays within a complex, so this covers a booking wherever it is moved meanwhile."""
    field_ids = transaction.session.scalars(select(Field.id).where(Field.complex_id == complex_id))
    lock_fields(transaction, field_ids)


def load_booking(transaction: Transaction, booking_id: UUID) -> Booking:
    """Load a booking with its field, payments and refunds, in one statement."""
    return transaction.session.scalars(BOOKING_STATEMENT, {"booking_id": booking_id}).unique().one()


def lock_booking(transaction: Transaction, booking_id: UUID) -> Booking:
    """Return the current state of a booking, under its field's lock."""
    field_id = require_found(
        transaction.session.scalar(FIELD_ID_STATEMENT, {"booking_id": booking_id}), "booking"
    )
    while True:
        lock_fields(transaction, [field_id])
        booking = load_booking(transaction, booking_id)
        if booking.field_id == field_id:
            return booking
        # The owner moved the booking to another field during the wait.
        field_id = booking.field_id
