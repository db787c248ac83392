"""Arranges what owners, captains and teammates do to a booking, without their routes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dev.factories import add_entity
from kickslot.bookings.checkouts import add_payment
from kickslot.bookings.locking import lock_booking
from kickslot.bookings.transitions import release_booking
from kickslot.payments.models import PaymentKind, PaymentStatus
from kickslot.venues.models import Block
from tests.support.bookings import SATURDAY_EVENING


def update_row(runtime, model, row_id, **values):
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(model).where(model.id == UUID(str(row_id))).values(**values)
        )


def insert_block(runtime, field, start=SATURDAY_EVENING, duration=timedelta(hours=1)):
    values = {"field_id": field.id, "start": start, "end": start + duration, "reason": "Repairs"}
    with runtime.begin_transaction() as transaction:
        add_entity(transaction, Block, values)


def insert_venue_payment(runtime, booking, amount):
    with runtime.begin_transaction() as transaction:
        row = lock_booking(transaction, UUID(booking["id"]))
        payment = add_payment(transaction, row, row.booker_id, PaymentKind.PAID_AT_VENUE, amount)
        payment.status, payment.approved_at = PaymentStatus.APPROVED, transaction.now


def release_for_reason(runtime, booking, reason):
    with runtime.begin_transaction() as transaction:
        release_booking(transaction, lock_booking(transaction, UUID(booking["id"])), reason)
