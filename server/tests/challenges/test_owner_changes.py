"""An owner's block, closure, cancellation and move, at each stage of a challenge."""

from datetime import timedelta

import pytest

from tests.support.bookings import SATURDAY_EVENING, get_slot_status
from tests.support.challenges import Captain, pay_both_halves
from tests.support.client import list_notification_titles, read_json
from tests.support.schedule import request_block

MOVED_START = SATURDAY_EVENING + timedelta(hours=2)
CANCELLATION_TITLES = {
    "The venue closed your slot",
    "The venue cancelled your booking",
    "Challenge cancelled",
}


@pytest.fixture
def reach_stage(challenge, poster, opponent, processor):
    def reach_stage(stage):
        if stage != "open":
            processor.approve(opponent.accept_challenge(challenge))
        if stage == "confirmed":
            processor.approve(poster.open_half(challenge))

    return reach_stage


@pytest.fixture
def request_change(owner, field, challenge):
    def request_change(action):
        booking_path = f"/owner/bookings/{challenge['bookingId']}"
        if action == "block":
            return request_block(owner, field)
        if action == "cancel":
            return owner.post(f"{booking_path}/cancel")
        if action == "move":
            slot = {"fieldId": str(field.id), "start": MOVED_START.isoformat()}
            return owner.post(f"{booking_path}/move", slot)
        date = SATURDAY_EVENING.date().isoformat()
        period = {"startDate": date, "startHour": 0, "endDate": date, "endHour": 24}
        closure = {"fieldIds": [str(field.id)], **period}
        return owner.post(f"/owner/complexes/{field.complex_id}/closures", closure)

    return request_change


def count_cancellation_notifications(captain):
    return sum(title in CANCELLATION_TITLES for title in list_notification_titles(captain.client))


@pytest.mark.parametrize(
    ("stage", "action", "expected_refunds"),
    [
        ("open", "block", []),
        ("open", "close", []),
        ("accepted", "block", [8100]),
        ("accepted", "close", [8100]),
        ("confirmed", "close", [8100, 8100]),
        ("confirmed", "cancel", [8100, 8100]),
    ],
)
def test_venue_cancels_challenge_with_full_refund(
    challenge,
    poster,
    opponent,
    processor,
    reach_stage,
    request_change,
    stage,
    action,
    expected_refunds,
):
    reach_stage(stage)

    read_json(request_change(action))

    assert opponent.get_challenge(challenge)["closureReason"] == "cancelled_by_venue"
    assert processor.list_refunded_amounts() == expected_refunds
    assert processor.get_transferred_amount() == 0
    assert count_cancellation_notifications(poster) == 1
    assert count_cancellation_notifications(opponent) == (0 if stage == "open" else 1)


@pytest.mark.parametrize(
    ("stage", "action", "expected_status"),
    [
        # The venue ends a hold by blocking its slot, and cannot address it as a booking.
        ("open", "move", 404),
        ("open", "cancel", 404),
        ("accepted", "move", 404),
        ("accepted", "cancel", 404),
        ("confirmed", "block", 409),
    ],
)
def test_refused_change_keeps_challenge(
    challenge, poster, reach_stage, request_change, stage, action, expected_status
):
    reach_stage(stage)

    response = request_change(action)

    assert response.status_code == expected_status
    assert poster.get_challenge(challenge)["closureReason"] is None


def test_half_approved_after_block_is_refunded(challenge, opponent, processor, request_change):
    half = opponent.accept_challenge(challenge)
    read_json(request_change("block"))

    processor.approve(half)

    assert processor.list_refunded_amounts() == [8100]


def test_moved_challenge_is_fully_refundable(
    challenge, opponent, field, processor, clock, reach_stage, request_change
):
    reach_stage("confirmed")
    read_json(request_change("move"))
    clock.set_time(MOVED_START - timedelta(hours=4))

    read_json(opponent.client.post(f"/bookings/{challenge['bookingId']}/cancel"))

    assert processor.list_refunded_amounts() == [8100, 8100]
    assert get_slot_status(opponent.client, field, MOVED_START) == "free"


@pytest.fixture
def final_opponent(challenge, poster, opponent, processor, reach_stage, runtime, create_client):
    """Confirms the challenge after `opponent` has paid and withdrawn."""
    reach_stage("accepted")
    read_json(opponent.request_cancellation(challenge))
    captain = Captain(runtime, create_client(), "Third")
    pay_both_halves(poster, captain, challenge, processor)
    return captain


def test_earlier_opponent_is_not_notified_of_move(opponent, final_opponent, request_change):
    read_json(request_change("move"))

    assert "The venue moved your booking" in list_notification_titles(final_opponent.client)
    assert "The venue moved your booking" not in list_notification_titles(opponent.client)


def test_booking_omits_half_of_earlier_opponent(challenge, poster, final_opponent):
    payments = final_opponent.get_booking(challenge)["payments"]

    assert {(item["payerId"], item["isOpponentHalf"]) for item in payments} == {
        (poster.client.id, True),
        (final_opponent.client.id, False),
    }
