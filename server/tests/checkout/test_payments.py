from datetime import timedelta

from tests.support.bookings import (
    create_paid_booking,
    get_booking,
    get_slot_status,
    hold_slot,
    start_payment,
)
from tests.support.client import list_notification_titles


def test_approved_deposit_confirms_booking(player, processor, field):
    booking = create_paid_booking(player, processor, field)

    assert (booking["status"], booking["paidAmount"], booking["balance"]) == (
        "confirmed",
        4860,
        11340,
    )


def test_rejected_payment_frees_slot(player, processor, field):
    payment = start_payment(player, hold_slot(player, field))

    processor.reject(payment)

    assert get_slot_status(player, field) == "free"


def test_repeated_approval_sends_one_notification(player, processor, field):
    payment = start_payment(player, hold_slot(player, field))
    processor.approve(payment)

    processor.approve(payment)

    assert list_notification_titles(player) == ["Payment confirmed"]


def test_late_approval_for_sold_slot_is_refunded(player, other_player, processor, field, clock):
    booking = hold_slot(player, field)
    payment = start_payment(player, booking)
    clock.advance_time(timedelta(minutes=11))
    create_paid_booking(other_player, processor, field)

    processor.approve(payment)

    assert get_booking(player, booking)["status"] == "cancelled"
    assert processor.list_refunded_amounts() == [4860]


def test_deposit_settles_all_but_the_fee(player, processor, field):
    create_paid_booking(player, processor, field)

    assert processor.get_transferred_amount() == 3660
