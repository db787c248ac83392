"""Balances, cancellations and refunds of a booking of 162.00 whose 48.60 deposit is paid."""

from datetime import timedelta
from unittest.mock import patch

import pytest

from dev.factories import build_opening_hours
from kickslot.bookings.models import Booking, ReleaseReason
from kickslot.core.gateway import GatewayError
from kickslot.payments.models import Refund
from kickslot.venues.models import Complex, Field
from tests.support.booking_rows import insert_venue_payment, release_for_reason, update_row
from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_booking,
    get_slot_status,
    start_payment,
)
from tests.support.client import list_notification_titles, read_json
from tests.support.database import record_statements

REFUND_DEADLINE = SATURDAY_EVENING - timedelta(hours=24)


@pytest.fixture
def booking(player, processor, field):
    return create_paid_booking(player, processor, field)


def request_cancellation(client, booking, body=None):
    return client.post(f"/bookings/{booking['id']}/cancel", body)


def refund_at_processor(processor, booking, amount):
    processor.gateway.create_refund(None, booking["payments"][0]["providerRef"], amount)
    processor.deliver_webhook(booking["payments"][0])


def test_balance_goes_to_the_complex(player, processor, booking):
    processor.approve(start_payment(player, booking, "balance"))

    assert get_booking(player, booking)["balance"] == 0
    assert processor.get_transferred_amount() == 15000


def test_balance_can_be_paid_after_the_match(player, booking, clock, run_jobs):
    clock.set_time(SATURDAY_EVENING + timedelta(days=1))
    run_jobs()

    assert start_payment(player, booking, "balance")["amount"] == 11340


def test_rejected_balance_changes_nothing(player, processor, booking):
    processor.reject(start_payment(player, booking, "balance"))

    current_booking = get_booking(player, booking)
    assert (current_booking["status"], current_booking["balance"]) == ("confirmed", 11340)


def test_balance_paid_meanwhile_at_the_venue_is_refunded(runtime, player, processor, booking):
    payment = start_payment(player, booking, "balance")
    insert_venue_payment(runtime, booking, 5000)

    processor.approve(payment)

    assert processor.list_refunded_amounts() == [5000]


def test_balance_approved_after_cancellation_is_refunded(player, processor, booking, clock):
    payment = start_payment(player, booking, "balance")
    clock.set_time(REFUND_DEADLINE)
    request_cancellation(player, booking)

    processor.approve(payment)

    assert processor.list_refunded_amounts() == [11340]


def test_early_cancellation_refunds_everything(player, processor, field, booking, clock):
    clock.set_time(REFUND_DEADLINE - timedelta(seconds=1))

    request_cancellation(player, booking)

    assert processor.list_refunded_amounts() == [4860]
    assert processor.get_transferred_amount() == 0
    assert get_slot_status(player, field) == "free"


def test_refund_records_its_change_to_both_shares(runtime, player, booking):
    (payment,) = read_json(request_cancellation(player, booking))["payments"]

    with runtime.begin_read() as transaction:
        refund = transaction.session.get_one(Refund, payment["refunds"][0]["id"])
        assert (refund.complex_amount, refund.platform_amount) == (-3660, -1200)


def test_late_quote_separates_refund_from_deposit(player, processor, field, clock):
    booking = create_paid_booking(player, processor, field, kind="full")
    clock.set_time(REFUND_DEADLINE)

    quote = read_json(player.get(f"/bookings/{booking['id']}/cancellation"))

    assert (quote["refundAmount"], quote["keptAmount"]) == (11340, 4860)


def test_late_cancellation_keeps_the_deposit_of_a_full_payment(player, processor, field, clock):
    booking = create_paid_booking(player, processor, field, kind="full")
    clock.set_time(REFUND_DEADLINE)

    request_cancellation(player, booking, {"expectedRefundAmount": 11340})

    assert processor.list_refunded_amounts() == [11340]
    assert processor.get_transferred_amount() == 3660


def test_late_cancellation_refunds_the_newest_payment(player, processor, booking, clock):
    clock.set_time(REFUND_DEADLINE)
    processor.approve(start_payment(player, booking, "balance"))

    payments = read_json(request_cancellation(player, booking))["payments"]

    assert [payment["refundedAmount"] for payment in payments] == [0, 11340]


def test_outdated_quote_cancels_nothing(player, booking, clock):
    clock.set_time(REFUND_DEADLINE)

    response = request_cancellation(player, booking, {"expectedRefundAmount": 4860})

    assert response.json()["code"] == "refund_changed"
    assert get_booking(player, booking)["status"] == "confirmed"


def test_started_booking_cannot_be_cancelled(player, booking, clock):
    clock.set_time(SATURDAY_EVENING)

    assert request_cancellation(player, booking).status_code == 409


def test_moved_booking_is_refundable_until_it_starts(runtime, player, processor, booking, clock):
    clock.set_time(SATURDAY_EVENING - timedelta(minutes=1))
    update_row(runtime, Booking, booking["id"], moved_at=clock.get_time())

    request_cancellation(player, booking)

    assert processor.list_refunded_amounts() == [4860]


def test_owner_cancellation_refunds_online_and_shows_venue_money_as_owed(
    runtime, player, processor, booking, clock
):
    insert_venue_payment(runtime, booking, 5000)
    clock.set_time(REFUND_DEADLINE)

    release_for_reason(runtime, booking, ReleaseReason.CANCELLED_BY_OWNER)

    assert processor.list_refunded_amounts() == [4860]
    assert get_booking(player, booking)["owedByVenueAmount"] == 5000


def test_booking_outlives_deactivation_and_shorter_hours(runtime, player, field, booking, run_jobs):
    update_row(runtime, Field, field.id, is_active=False)
    update_row(runtime, Complex, field.complex_id, opening_hours=build_opening_hours(8, 12))

    run_jobs()

    assert get_booking(player, booking)["status"] == "confirmed"


def test_refund_is_announced_by_email(player, booking, inbox, run_jobs):
    request_cancellation(player, booking)

    run_jobs()

    subjects = [email["subject"] for email in inbox.list_messages("email", player.user.email)]
    assert sorted(subjects) == ["Payment confirmed", "Refund on its way"]


def test_refund_whose_response_was_lost_is_made_once(player, processor, booking, clock, run_jobs):
    create_refund = processor.gateway.create_refund

    def lose_response(*arguments):
        create_refund(*arguments)
        raise GatewayError

    request_cancellation(player, booking)
    with patch.object(processor.gateway, "create_refund", lose_response):
        run_jobs()
    clock.advance_time(timedelta(minutes=1))

    assert processor.list_refunded_amounts() == [4860]
    assert get_booking(player, booking)["payments"][0]["refunds"][0]["isCompleted"]


def test_webhook_for_our_refund_is_not_counted_again(player, processor, field, clock, run_jobs):
    booking = create_paid_booking(player, processor, field, kind="full")
    clock.set_time(REFUND_DEADLINE)
    request_cancellation(player, booking)
    run_jobs()

    processor.deliver_webhook(booking["payments"][0])

    assert get_booking(player, booking)["paidAmount"] == 4860


def test_partial_refund_at_processor_raises_the_balance_once(player, processor, booking):
    refund_at_processor(processor, booking, 1000)

    processor.deliver_webhook(booking["payments"][0])

    current_booking = get_booking(player, booking)
    assert (current_booking["status"], current_booking["balance"]) == ("confirmed", 12340)
    assert processor.get_transferred_amount() == 2660


def test_full_refund_at_processor_cancels_an_upcoming_booking(player, processor, booking):
    refund_at_processor(processor, booking, 4860)

    assert get_booking(player, booking)["releaseReason"] == "refunded_at_processor"
    assert "Booking cancelled" in list_notification_titles(player)


def test_full_refund_at_processor_keeps_a_started_booking(player, processor, booking, clock):
    clock.set_time(SATURDAY_EVENING)

    refund_at_processor(processor, booking, 4860)

    assert get_booking(player, booking)["status"] == "confirmed"


def test_refund_at_processor_reduces_a_pending_refund(player, processor, booking):
    request_cancellation(player, booking)

    refund_at_processor(processor, booking, 1000)

    assert processor.list_refunded_amounts() == [1000, 3860]
    assert processor.get_transferred_amount() == 0


def test_refused_refund_discovers_a_refund_without_webhook(
    player, processor, booking, clock, run_jobs
):
    processor.gateway.create_refund(None, booking["payments"][0]["providerRef"], 1000)
    request_cancellation(player, booking)
    run_jobs()

    clock.advance_time(timedelta(minutes=1))

    assert processor.list_refunded_amounts() == [1000, 3860]


@pytest.mark.parametrize(("elapsed_hours", "group"), [(0, "upcoming"), (1, "past")])
def test_booking_is_upcoming_until_it_ends(player, booking, clock, elapsed_hours, group):
    clock.set_time(SATURDAY_EVENING + timedelta(hours=elapsed_hours))

    items = read_json(player.get("/bookings", group=group))["items"]

    assert [item["id"] for item in items] == [booking["id"]]


def test_list_statement_count_is_independent_of_row_count(runtime, player, processor, create_field):
    statement_counts = set()
    for _ in range(3):
        create_paid_booking(player, processor, create_field())
        with record_statements(runtime) as statements:
            read_json(player.get("/bookings"))
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1
