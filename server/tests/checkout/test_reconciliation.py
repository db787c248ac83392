from datetime import timedelta
from unittest.mock import Mock, patch

import pytest
from redis import RedisError

from kickslot.checkout.router import RETURN_PATH, WEBHOOK_PATH
from kickslot.core.gateway import GatewayError, ProcessorStatus
from tests.support.bookings import get_booking, hold_slot, start_payment
from tests.support.client import list_notification_titles, read_json


@pytest.fixture
def booking(player, field):
    return hold_slot(player, field)


@pytest.fixture
def payment(player, booking):
    return start_payment(player, booking)


def approve_without_webhook(processor, payment):
    processor.gateway.decide_resource(payment["providerRef"], ProcessorStatus.APPROVED)


def test_repeated_request_returns_the_open_checkout(player, booking, payment):
    assert start_payment(player, booking) == payment


def test_another_kind_opens_another_checkout(player, booking, payment):
    full_payment = start_payment(player, booking, "full")

    assert (full_payment["amount"], full_payment["id"] != payment["id"]) == (16200, True)


def test_expired_hold_cannot_open_a_checkout(player, booking, clock):
    clock.advance_time(timedelta(minutes=10))

    response = player.post("/payments", {"bookingId": booking["id"], "kind": "deposit"})

    assert (response.status_code, response.json()["code"]) == (409, "hold_expired")


@pytest.mark.parametrize(
    ("kind", "expected_status_code"), [("balance", 409), ("half", 422), ("paid_at_venue", 422)]
)
def test_hold_takes_only_deposit_or_full(player, booking, kind, expected_status_code):
    response = player.post("/payments", {"bookingId": booking["id"], "kind": kind})

    assert response.status_code == expected_status_code


def test_processor_outage_gets_503_and_the_retry_reuses_the_payment(player, booking, processor):
    with patch.object(processor.gateway, "create_checkout", side_effect=GatewayError):
        response = player.post("/payments", {"bookingId": booking["id"], "kind": "deposit"})

    payment = start_payment(player, booking)

    assert response.status_code == 503
    assert get_booking(player, booking)["payments"] == [payment]


def test_nothing_but_the_processor_approves(player, booking, payment, processor):
    player.get(RETURN_PATH, status="approved", ref=payment["providerRef"])
    player.post(f"/payments/{payment['id']}/refresh")
    processor.deliver_webhook(payment)

    assert get_booking(player, booking)["status"] == "pending_payment"


def test_unsigned_webhook_gets_403(anonymous_client, payment):
    response = anonymous_client.post(WEBHOOK_PATH, json={"ref": payment["providerRef"]})

    assert response.status_code == 403


def test_receipt_lists_the_amounts(player, payment, processor, inbox, run_jobs):
    processor.approve(payment)
    run_jobs()

    (email,) = inbox.list_messages("email", player.user.email)
    assert "Management fee: €12.00\nTotal: €162.00\nThis payment: €48.60" in email["text"]


def test_two_approvals_notify_once(player, payment, processor, inbox, run_jobs):
    read_json(player.put("/me/push-device", {"token": "device"}))

    processor.approve(payment)
    processor.approve(payment)
    run_jobs()

    assert list_notification_titles(player) == ["Payment confirmed"]
    assert len(inbox.list_messages("email", player.user.email)) == 1
    assert len(inbox.list_messages("push", "device")) == 1


def test_rejection_after_approval_changes_nothing(player, booking, payment, processor):
    processor.approve(payment)
    confirmed_booking = get_booking(player, booking)
    processor.gateway.update_resource(payment["providerRef"], status=ProcessorStatus.REJECTED)

    processor.deliver_webhook(payment)

    assert get_booking(player, booking) == confirmed_booking


def test_approval_after_rejection_confirms(player, booking, payment, processor):
    processor.reject(payment)

    processor.approve(payment)

    assert get_booking(player, booking)["status"] == "confirmed"


def test_poll_finds_an_approval_without_webhook(
    player, booking, payment, processor, clock, run_jobs
):
    approve_without_webhook(processor, payment)
    clock.advance_time(timedelta(seconds=30))

    run_jobs()

    assert get_booking(player, booking)["status"] == "confirmed"


def test_poll_continues_after_rejection_and_outage(
    player, booking, payment, processor, clock, run_jobs
):
    processor.reject(payment)
    approve_without_webhook(processor, payment)
    clock.advance_time(timedelta(minutes=1))
    with patch.object(processor.gateway, "get_payment", side_effect=GatewayError):
        run_jobs()
    clock.advance_time(timedelta(minutes=1))

    run_jobs()

    assert get_booking(player, booking)["status"] == "confirmed"


def test_refresh_finds_an_approval_without_webhook(player, payment, processor):
    approve_without_webhook(processor, payment)

    assert read_json(player.post(f"/payments/{payment['id']}/refresh"))["status"] == "approved"


def test_approval_does_not_need_redis(runtime, player, booking, payment, processor, monkeypatch):
    monkeypatch.setattr(runtime.redis, "publish", Mock(side_effect=RedisError))

    processor.approve(payment)

    assert get_booking(player, booking)["status"] == "confirmed"


@pytest.mark.parametrize(
    ("columns", "expected_amount"),
    [({"amount": 100}, 100), ({"amount": 9000}, 9000), ({"currency": "USD"}, 4860)],
)
def test_mismatched_capture_is_refunded_once(
    player, booking, payment, processor, columns, expected_amount
):
    processor.gateway.update_resource(payment["providerRef"], **columns)

    processor.approve(payment)
    processor.approve(payment)

    assert get_booking(player, booking)["status"] == "cancelled"
    assert processor.list_refunded_amounts() == [expected_amount]
    assert processor.get_transferred_amount() == 0


def test_mismatched_capture_counts_a_refund_made_at_the_processor(payment, processor):
    processor.gateway.update_resource(payment["providerRef"], amount=9000)
    processor.approve(payment)
    processor.gateway.create_refund(None, payment["providerRef"], 1000)

    processor.deliver_webhook(payment)
    processor.deliver_webhook(payment)

    assert processor.list_refunded_amounts() == [1000, 8000]


def test_partly_refunded_approval_confirms_nothing(player, booking, payment, processor):
    approve_without_webhook(processor, payment)
    processor.gateway.create_refund(None, payment["providerRef"], 1000)

    processor.deliver_webhook(payment)

    assert get_booking(player, booking)["status"] == "cancelled"
    assert processor.list_refunded_amounts() == [1000, 3860]


def test_deposit_and_full_payment_refund_the_excess(player, booking, payment, processor):
    full_payment = start_payment(player, booking, "full")
    processor.approve(payment)

    processor.approve(full_payment)

    assert get_booking(player, booking)["paidAmount"] == 16200
    assert processor.list_refunded_amounts() == [4860]
    assert processor.get_transferred_amount() == 15000


def test_another_users_booking_and_payment_get_404(player, other_player, booking, payment):
    path = f"/bookings/{booking['id']}"

    responses = [
        other_player.get(path),
        other_player.get(f"{path}/cancellation"),
        other_player.post(f"{path}/cancel"),
        other_player.post(f"{path}/release"),
        other_player.post("/payments", {"bookingId": booking["id"], "kind": "full"}),
        other_player.post(f"/payments/{payment['id']}/refresh"),
    ]

    assert {response.status_code for response in responses} == {404}
    assert get_booking(player, booking)["status"] == "pending_payment"
