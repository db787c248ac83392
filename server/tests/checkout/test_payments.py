from tests.support.bookings import (
    create_paid_booking,
    get_slot_status,
    hold_slot,
    start_payment,
)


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


def test_deposit_settles_all_but_the_fee(player, processor, field):
    create_paid_booking(player, processor, field)

    assert processor.get_transferred_amount() == 3660
