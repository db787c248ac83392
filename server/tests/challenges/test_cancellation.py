from datetime import timedelta

import pytest

from kickslot.challenges.lifecycle import cancel_user_challenges
from kickslot.core.gateway import GatewayError
from kickslot.core.outbox import FIRST_RETRY_DELAY
from kickslot.teams.roster import add_member
from kickslot.teams.service import lock_team
from tests.support.bookings import SATURDAY_EVENING, get_slot_status
from tests.support.challenges import Captain, pay_both_halves
from tests.support.client import list_notification_titles, read_json


@pytest.fixture
def add_teammate(runtime, create_client):
    def add_teammate(captain):
        teammate = create_client()
        with runtime.begin_transaction() as transaction:
            add_member(transaction, lock_team(transaction, captain.team.id), teammate.user)
        return teammate

    return add_teammate


@pytest.fixture
def transfer_captaincy(add_teammate):
    def transfer_captaincy(captain):
        """Return the new captain's client."""
        successor = add_teammate(captain)
        read_json(captain.client.put(f"/teams/{captain.team.id}/captain", {"userId": successor.id}))
        return successor

    return transfer_captaincy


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


def test_captain_transfer_cancels_challenge(challenge, poster, opponent, transfer_captaincy):
    transfer_captaincy(poster)

    assert opponent.list_nearby_ids() == []
    assert opponent.request_acceptance(challenge).status_code == 409


def test_captain_transfer_frees_the_slot(
    challenge, poster, opponent, field, transfer_captaincy, run_jobs
):
    transfer_captaincy(poster)

    run_jobs()

    assert get_slot_status(opponent.client, field) == "free"


def test_opponent_captain_transfer_reopens_challenge(
    challenge, poster, opponent, processor, transfer_captaincy
):
    processor.approve(opponent.accept_challenge(challenge))

    transfer_captaincy(opponent)

    assert processor.list_refunded_amounts() == [8100]
    assert poster.get_challenge(challenge)["status"] == "open"


def test_captain_transfer_keeps_confirmed_challenge(
    challenge, poster, opponent, processor, transfer_captaincy
):
    pay_both_halves(poster, opponent, challenge, processor)

    transfer_captaincy(poster)

    assert processor.list_refunded_amounts() == []
    assert opponent.get_challenge(challenge)["status"] == "accepted"


@pytest.mark.parametrize("side", ["poster", "opponent"])
def test_new_captain_cancels_with_own_teams_half(
    challenge, poster, opponent, processor, clock, transfer_captaincy, side
):
    payer = poster if side == "poster" else opponent
    pay_both_halves(poster, opponent, challenge, processor)
    successor = transfer_captaincy(payer)
    clock.set_time(SATURDAY_EVENING - timedelta(hours=23))
    booking_path = f"/bookings/{challenge['bookingId']}"
    assert read_json(successor.get(f"/challenges/{challenge['id']}"))["ownSide"] == side
    assert read_json(successor.get(booking_path))["canCancel"]
    assert read_json(successor.get(f"{booking_path}/cancellation"))["refundAmount"] == 3240

    booking = read_json(successor.post(f"{booking_path}/cancel", {"expectedRefundAmount": 3240}))

    [own_half] = [item for item in booking["payments"] if not item["isOpponentHalf"]]
    assert (own_half["payerId"], own_half["refundedAmount"]) == (payer.client.id, 3240)
    assert processor.list_refunded_amounts() == [3240, 8100]


def test_teammate_cannot_cancel_booking(challenge, poster, opponent, processor, add_teammate):
    pay_both_halves(poster, opponent, challenge, processor)

    response = add_teammate(opponent).post(f"/bookings/{challenge['bookingId']}/cancel")

    assert response.status_code == 404


def test_lost_charge_is_refunded_without_webhook(
    challenge, poster, opponent, processor, clock, run_jobs, monkeypatch
):
    charge_mandate = processor.gateway.charge_mandate

    def charge_and_time_out(mandate_ref, charge):
        charge_mandate(mandate_ref, charge)
        raise GatewayError("timeout")

    monkeypatch.setattr(processor.gateway, "charge_mandate", charge_and_time_out)
    poster.authorize_mandate(challenge, processor)
    opponent.accept_challenge(challenge)
    run_jobs()

    read_json(opponent.request_cancellation(challenge))
    clock.advance_time(FIRST_RETRY_DELAY)

    assert processor.list_refunded_amounts() == [8100]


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
