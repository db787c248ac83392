from sqlalchemy import select, update

from kickslot.bookings.locking import lock_fields
from kickslot.bookings.models import Booking, BookingStatus
from kickslot.core.jobs import run_periodically
from kickslot.core.runtime import Runtime


@run_periodically(interval_seconds=5)
def release_expired_holds(runtime: Runtime) -> None:
    with runtime.begin_read() as transaction:
        field_ids = transaction.session.scalars(
            select(Booking.field_id).where(Booking.hold_expires_at <= transaction.now).distinct()
        ).all()
    for field_id in field_ids:
        with runtime.begin_transaction() as transaction:
            lock_fields(transaction, [field_id])


@run_periodically(interval_seconds=60)
def complete_finished_bookings(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        finished_ids = (
            select(Booking.id)
            .where(Booking.status == BookingStatus.CONFIRMED, Booking.end <= transaction.now)
            .with_for_update(key_share=True, skip_locked=True)
        )
        transaction.session.execute(
            update(Booking)
            .where(Booking.id.in_(finished_ids))
            .values(status=BookingStatus.COMPLETED)
        )
