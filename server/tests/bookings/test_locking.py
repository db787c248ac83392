"""`lock_booking` after another transaction changed the booking during the wait."""

from uuid import UUID

import pytest
from sqlalchemy import select

from dev.factories import add_field
from kickslot.bookings import locking
from kickslot.bookings.models import Booking
from kickslot.venues.models import Complex, Field
from tests.support.booking_rows import update_row
from tests.support.bookings import create_paid_booking, start_payment
from tests.support.client import read_json


@pytest.fixture
def booking(player, processor, field):
    return create_paid_booking(player, processor, field)


def test_loaded_booking_sees_a_new_payment(runtime, player, processor, booking):
    with runtime.begin_transaction() as transaction:
        entity = locking.load_booking(transaction, UUID(booking["id"]))
        processor.approve(start_payment(player, booking, "balance"))

        locking.lock_booking(transaction, entity.id)

        assert entity.balance == 0


def test_loaded_payment_sees_a_new_refund(runtime, player, booking):
    with runtime.begin_transaction() as transaction:
        (payment,) = locking.load_booking(transaction, UUID(booking["id"])).payments
        read_json(player.post(f"/bookings/{booking['id']}/cancel"))

        locking.lock_booking(transaction, payment.booking_id)

        assert [refund.amount for refund in payment.refunds] == [payment.refunded_amount] == [4860]


def test_moved_booking_is_locked_on_its_new_field(runtime, field, booking, monkeypatch):
    with runtime.begin_transaction() as transaction:
        new_field = add_field(transaction, transaction.session.get(Complex, field.complex_id))
    lock_fields = locking.lock_fields

    def move_then_lock(transaction, field_ids):
        update_row(runtime, Booking, booking["id"], field_id=new_field.id)
        lock_fields(transaction, field_ids)

    monkeypatch.setattr(locking, "lock_fields", move_then_lock)

    with runtime.begin_transaction() as transaction, runtime.begin_transaction() as other:
        locking.lock_booking(transaction, UUID(booking["id"]))
        unlocked_ids = other.session.scalars(select(Field.id).with_for_update(skip_locked=True))

        assert new_field.id not in unlocked_ids.all()
