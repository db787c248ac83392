from datetime import timedelta

import pytest

from kickslot.challenges.lifecycle import cancel_user_challenges
from kickslot.teams.service import list_member_ids
from tests.support.bookings import SATURDAY_EVENING, get_slot_status
from tests.support.challenges import Captain, pay_both_halves, request_block
from tests.support.client import list_notification_titles, read_json


def transfer_captaincy(captain, runtime):
    with runtime.begin_read() as transaction:
        member_ids = set(list_member_ids(transaction, captain.team.id)) - {captain.client.user.id}
    body = {"userId": str(member_ids.pop())}
    read_json(captain.client.put(f"/teams/{captain.team.id}/captain", body))


def cancel_booking(captain, challenge, expected_refund_amount=None):
    body = {"expectedRefundAmount": expected_refund_amount}
    return captain.client.post(f"/bookings/{challenge['bookingId']}/cancel", body)


def test_poster_cancellation_refunds_paid_half(challenge, poster, opponent, processor, field):
    processor.approve(opponent.accept_challenge(challenge))

    cancelled = read_json(poster.request_cancellation(challenge))

    assert cancelled["status"] == "cancelled"
    assert get_slot_status(poster.client, field) == "free"
    assert processor.list_refunded_amounts() == [8100]
    assert "Challenge cancelled" in list_notification_titles(opponent.client)


def test_opponent_withdrawal_reopens_challenge(challenge, opponent):
    opponent.accept_challenge(challenge)

    reopened = read_json(opponent.request_cancellation(challenge))

    assert (reopened["status"], reopened["hasOwnHalfFailed"]) == ("open", True)


def test_confirmed_challenge_is_cancelled_through_booking(challenge, poster, opponent, processor):
    pay_both_halves(poster, opponent, challenge, processor)

    assert poster.request_cancellation(challenge).json()["code"] == "already_confirmed"


def test_early_cancellation_refunds_both_halves(challenge, poster, opponent, processor):
    pay_both_halves(poster, opponent, challenge, processor)

    read_json(cancel_booking(opponent, challenge, 8100))

    assert poster.get_challenge(challenge)["status"] == "cancelled"
    assert processor.list_refunded_amounts() == [8100, 8100]


@pytest.mark.parametrize("side", ["poster", "opponent"])
def test_late_cancellation_keeps_deposit_from_own_half(
    challenge, poster, opponent, processor, clock, side
):
    captain = poster if side == "poster" else opponent
    pay_both_halves(poster, opponent, challenge, processor)
    clock.set_time(SATURDAY_EVENING - timedelta(hours=23))
    quote = read_json(captain.client.get(f"/bookings/{challenge['bookingId']}/cancellation"))

    booking = read_json(cancel_booking(captain, challenge, quote["refundAmount"]))

    [own_half] = [item for item in booking["payments"] if item["payerId"] == captain.client.id]
    assert (quote["refundAmount"], quote["keptAmount"]) == (3240, 4860)
    assert (own_half["refundedAmount"], quote["opponentRefundAmount"]) == (3240, 8100)
    assert processor.list_refunded_amounts() == [3240, 8100]


def test_kept_deposit_is_at_most_own_half(poster, opponent, processor, create_field, clock):
    challenge = poster.post_challenge(create_field({"deposit_pct": 100}))
    pay_both_halves(poster, opponent, challenge, processor)
    clock.set_time(SATURDAY_EVENING - timedelta(hours=1))

    read_json(cancel_booking(opponent, challenge, 0))

    assert processor.list_refunded_amounts() == [5400]


def test_earlier_opponent_cannot_cancel_booking(
    challenge, poster, opponent, processor, create_client, runtime
):
    processor.reject(opponent.accept_challenge(challenge))
    pay_both_halves(poster, Captain(runtime, create_client(), "Third"), challenge, processor)

    assert cancel_booking(opponent, challenge).status_code == 409


def test_block_cancels_challenge_without_worker(challenge, opponent, owner, field, processor):
    processor.approve(opponent.accept_challenge(challenge))

    read_json(request_block(owner, field))

    assert opponent.get_challenge(challenge)["closureReason"] == "cancelled_by_venue"
    assert processor.list_refunded_amounts() == [8100]


def test_captain_transfer_cancels_challenge(challenge, poster, opponent, field, runtime, run_jobs):
    transfer_captaincy(poster, runtime)

    assert opponent.list_nearby_ids() == []
    assert opponent.request_acceptance(challenge).status_code == 409
    run_jobs()
    assert get_slot_status(opponent.client, field) == "free"


def test_opponent_captain_transfer_reopens_challenge(
    challenge, poster, opponent, processor, runtime
):
    processor.approve(opponent.accept_challenge(challenge))

    transfer_captaincy(opponent, runtime)

    assert processor.list_refunded_amounts() == [8100]
    assert poster.get_challenge(challenge)["status"] == "open"


def test_captain_transfer_keeps_confirmed_challenge(
    challenge, poster, opponent, processor, runtime
):
    pay_both_halves(poster, opponent, challenge, processor)

    transfer_captaincy(poster, runtime)

    assert processor.list_refunded_amounts() == []
    assert opponent.get_challenge(challenge)["status"] == "accepted"


@pytest.mark.parametrize(("side", "status"), [("poster", "cancelled"), ("opponent", "open")])
def test_cancel_user_challenges_ends_acceptance_before_charge(
    challenge, poster, opponent, processor, runtime, list_charged_amounts, side, status
):
    poster.authorize_mandate(challenge, processor)
    opponent.accept_challenge(challenge)
    captain = poster if side == "poster" else opponent

    with runtime.begin_transaction() as transaction:
        cancel_user_challenges(transaction, captain.client.user.id)

    assert poster.get_challenge(challenge)["status"] == status
    assert list_charged_amounts() == [8100]
