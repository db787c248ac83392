from datetime import timedelta
from unittest.mock import patch

from kickslot.payments.polling import APPROVED_POLL_DELAY, POLLING_PERIOD
from tests.support.bookings import create_paid_booking, get_booking


def test_poll_finds_a_processor_refund_without_webhook(player, processor, field, clock, run_jobs):
    booking = create_paid_booking(player, processor, field)
    processor.gateway.create_refund(None, booking["payments"][0]["providerRef"], 1000)
    clock.advance_time(APPROVED_POLL_DELAY)

    run_jobs()

    assert get_booking(player, booking)["paidAmount"] == 3860


def test_polling_ends_after_its_period(player, processor, field, clock, run_jobs):
    create_paid_booking(player, processor, field)
    clock.advance_time(POLLING_PERIOD)
    run_jobs()
    clock.advance_time(timedelta(days=365))

    with patch.object(processor.gateway, "get_payment") as get_payment:
        run_jobs()

    get_payment.assert_not_called()
