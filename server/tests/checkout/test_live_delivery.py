"""Webhooks over HTTP, events between processes, and the real worker."""

import json
from contextlib import ExitStack
from datetime import timedelta

import pytest
from websockets.sync.client import connect

from kickslot.bookings.models import Booking
from tests.support.bookings import create_paid_booking, get_booking, hold_slot, start_payment
from tests.support.client import list_notification_titles, read_json
from tests.support.live_server import TIMEOUT_SECONDS, run_live_worker, wait_until

pytestmark = pytest.mark.usefixtures("live_server")


def approve_over_http(client, payment, **delivery):
    path = f"/dev/payments/{payment['providerRef']}/approve"
    read_json(client.request("POST", path, params=delivery))


def receive_event(socket, event_type):
    while (event := json.loads(socket.recv(TIMEOUT_SECONDS)))["type"] != event_type:
        pass
    return event["data"]


@pytest.mark.parametrize("delivery", [{"webhookCount": 3}, {"webhookDelaySeconds": 0.2}])
def test_repeated_or_delayed_webhook_confirms_once(player, field, delivery):
    booking = hold_slot(player, field)

    approve_over_http(player, start_payment(player, booking), **delivery)

    wait_until(lambda: get_booking(player, booking)["status"] == "confirmed")
    assert list_notification_titles(player) == ["Payment confirmed"]


def test_dropped_webhook_is_recovered_by_polling(player, field, clock, run_jobs):
    booking = hold_slot(player, field)
    approve_over_http(player, start_payment(player, booking), webhookCount=0)
    initial_status = get_booking(player, booking)["status"]
    clock.advance_time(timedelta(minutes=1))

    run_jobs()

    assert initial_status == "pending_payment"
    assert get_booking(player, booking)["status"] == "confirmed"


def test_event_from_another_process_reaches_every_socket(runtime, player, field, clock, run_jobs):
    booking = hold_slot(player, field)
    approve_over_http(player, start_payment(player, booking), webhookCount=0)
    clock.advance_time(timedelta(minutes=1))
    url = f"{runtime.settings.public_url.replace('http', 'ws')}/socket"

    with ExitStack() as stack:
        sockets = [
            stack.enter_context(connect(url, additional_headers=player.headers, proxy=None))
            for _ in range(6)
        ]
        for socket in sockets:
            receive_event(socket, "connected")
        run_jobs()
        events = [receive_event(socket, "payment.confirmed") for socket in sockets]

    assert {event["bookingId"] for event in events} == {booking["id"]}


def test_worker_releases_an_expired_hold_and_submits_a_refund(
    runtime, player, processor, field, clock, tmp_path
):
    paid_booking = create_paid_booking(player, processor, field)
    read_json(player.post(f"/bookings/{paid_booking['id']}/cancel"))
    hold = hold_slot(player, field)
    clock.advance_time(timedelta(minutes=11))
    provider_ref = paid_booking["payments"][0]["providerRef"]

    def get_release_reason():
        with runtime.begin_read() as transaction:
            return transaction.session.get_one(Booking, hold["id"]).release_reason

    def list_refunded_amounts():
        return [refund.amount for refund in processor.gateway.get_payment(provider_ref).refunds]

    # The worker purges its queue at start, so the refund is found by the sweep.
    with run_live_worker(runtime.settings, tmp_path):
        wait_until(lambda: get_release_reason() and list_refunded_amounts())

    assert (get_release_reason(), list_refunded_amounts()) == ("hold_expired", [4860])
