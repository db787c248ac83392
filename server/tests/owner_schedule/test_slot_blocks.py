from datetime import timedelta

import pytest

from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_booking,
    get_slot_status,
    hold_slot,
    request_hold,
    start_payment,
)
from tests.support.client import list_notification_titles, read_json
from tests.support.schedule import ONE_HOUR, get_cell, request_block, request_unblock

THREE_HOURS = [SATURDAY_EVENING - ONE_HOUR, SATURDAY_EVENING, SATURDAY_EVENING + ONE_HOUR]


def test_player_sees_blocked_slot(owner, player, field):
    request_block(owner, field)

    assert get_slot_status(player, field) == "blocked"


def test_only_the_owner_sees_the_reason(owner, player, field):
    hold_slot(player, field)

    request_block(owner, field, reason="Secret")

    paths = [f"/fields/{field.id}/slots", "/notifications", "/fields"]
    responses = [request_hold(player, field), *map(player.get, paths)]
    assert not any("Secret" in response.text for response in responses)
    assert get_cell(owner, field)["blockReason"] == "Secret"


def test_unblocking_one_slot_keeps_its_neighbours_blocked(owner, player, field):
    request_block(owner, field, THREE_HOURS)

    request_unblock(owner, field)

    statuses = [get_slot_status(player, field, start) for start in THREE_HOURS]
    assert statuses == ["blocked", "free", "blocked"]


def test_blocking_again_replaces_the_reason(owner, field):
    request_block(owner, field, THREE_HOURS, reason="Rain")

    request_block(owner, field, reason="Party")

    reasons = [get_cell(owner, field, start)["blockReason"] for start in THREE_HOURS]
    assert reasons == ["Rain", "Party", "Rain"]


def test_block_over_confirmed_booking_blocks_nothing(owner, player, processor, field):
    create_paid_booking(player, processor, field)
    earlier_start = SATURDAY_EVENING - 3 * ONE_HOUR

    response = request_block(owner, field, [earlier_start, SATURDAY_EVENING])

    assert (response.status_code, response.json()["code"]) == (409, "slot_booked")
    assert get_slot_status(player, field, earlier_start) == "free"


def test_block_succeeds_once_the_booking_is_cancelled(owner, player, processor, field):
    booking = create_paid_booking(player, processor, field)
    read_json(owner.post(f"/owner/bookings/{booking['id']}/cancel"))

    request_block(owner, field)

    assert get_slot_status(player, field) == "blocked"


def test_block_cancels_hold_and_tells_holder(owner, player, field):
    hold = hold_slot(player, field)

    request_block(owner, field)

    assert get_booking(player, hold)["status"] == "cancelled"
    assert list_notification_titles(player) == ["The venue closed your slot"]


def test_approval_after_block_and_unblock_is_refunded(owner, player, processor, field):
    payment = start_payment(player, hold_slot(player, field))
    request_block(owner, field)
    request_unblock(owner, field)

    processor.approve(payment)

    assert processor.list_refunded_amounts() == [4860]


@pytest.mark.parametrize(
    ("offset", "expected_code"),
    [(timedelta(minutes=30), "invalid_slot"), (timedelta(days=-7), "slot_ended")],
)
def test_block_needs_an_unfinished_slot(owner, field, offset, expected_code):
    response = request_block(owner, field, [SATURDAY_EVENING + offset])

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
