from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_booking,
    hold_slot,
    request_hold,
    start_payment,
)
from tests.support.client import list_notification_titles
from tests.support.live_server import run_concurrently

pytestmark = pytest.mark.usefixtures("live_server")


def test_200_requests_for_one_slot_create_one_hold(create_client, field):
    clients = [create_client() for _ in range(200)]

    responses = run_concurrently([partial(request_hold, client, field) for client in clients])

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 199}


def test_concurrent_approvals_give_one_booking_and_one_refund(
    player, other_player, processor, field, clock
):
    bookings, payments = {}, []
    for client in (player, other_player):
        clock.advance_time(timedelta(minutes=11))
        bookings[client] = hold_slot(client, field)
        payments.append(start_payment(client, bookings[client]))

    run_concurrently([partial(processor.approve, payment) for payment in payments])

    statuses = [get_booking(client, booking)["status"] for client, booking in bookings.items()]
    assert sorted(statuses) == ["cancelled", "confirmed"]
    assert processor.list_refunded_amounts() == [4860]
    assert processor.get_transferred_amount() == 3660


def test_concurrent_webhooks_for_one_payment_count_once(player, processor, field):
    payment = start_payment(player, hold_slot(player, field))

    run_concurrently([partial(processor.approve, payment)] * 10)

    assert list_notification_titles(player) == ["Payment confirmed"]
    assert processor.get_transferred_amount() == 3660


def test_concurrent_payment_requests_open_one_checkout(player, field):
    booking = hold_slot(player, field)

    payments = run_concurrently([partial(start_payment, player, booking)] * 10)

    assert len({payment["providerRef"] for payment in payments}) == 1


def test_concurrent_cancellations_refund_once(player, processor, field):
    booking = create_paid_booking(player, processor, field)

    responses = run_concurrently([partial(player.post, f"/bookings/{booking['id']}/cancel")] * 10)

    assert {response.status_code for response in responses} == {200}
    assert processor.list_refunded_amounts() == [4860]


def test_concurrent_holds_of_one_user_leave_one_hold(player, create_field):
    fields = [create_field() for _ in range(8)]

    bookings = run_concurrently([partial(hold_slot, player, field) for field in fields])

    statuses = Counter(get_booking(player, booking)["status"] for booking in bookings)
    assert statuses == {"held": 1, "cancelled": 7}


def test_users_who_swap_fields_do_not_deadlock(create_client, create_field):
    fields = [create_field(), create_field()]
    requests = []
    for index in range(12):
        client, start = create_client(), SATURDAY_EVENING - timedelta(hours=index)
        hold_slot(client, fields[index % 2], start)
        requests.append(partial(request_hold, client, fields[1 - index % 2], start))

    responses = run_concurrently(requests)

    assert {response.status_code for response in responses} == {201}
