"""Whatever changes a field's schedule or a booking's money first locks the field's row.

The exclusion constraint alone deadlocks under contention, and does not know the time.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from kickslot.bookings.models import Booking, ReleaseReason
from kickslot.bookings.transitions import release_booking
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Field


def lock_fields(transaction: Transaction, field_ids: Iterable[UUID]) -> None:
    """Lock `field_ids` in id order, and release their overdue holds.

    Lock every field that a transaction needs in one call. Entities loaded earlier are reloaded
    when next read, since another transaction may have changed them during the wait.
    """
    session = transaction.session
    unique_field_ids = set(field_ids)
    session.execute(
        select(Field.id)
        .where(Field.id.in_(unique_field_ids))
        .order_by(Field.id)
        .with_for_update(key_share=True)  # FOR NO KEY UPDATE
    )
    session.expire_all()
    overdue_holds = session.scalars(
        select(Booking).where(
            Booking.field_id.in_(unique_field_ids), Booking.hold_expires_at <= transaction.now
        )
    )
    for hold in overdue_holds.all():
        release_booking(transaction, hold, ReleaseReason.HOLD_EXPIRED)


def lock_booking(transaction: Transaction, booking_id: UUID) -> Booking:
    """Return the current state of a booking, under its field's lock."""
    booking = require_found(transaction.session.get(Booking, booking_id), "booking")
    locked_field_id = None
    # The owner may move the booking to another field during the wait.
    while booking.field_id != locked_field_id:
        locked_field_id = booking.field_id
        lock_fields(transaction, [locked_field_id])
    return booking
