from datetime import timedelta

import pytest

from kickslot.core.gateway import ProcessorStatus
from tests.support.bookings import SATURDAY_EVENING, get_slot_status
from tests.support.challenges import Captain, pay_both_halves
from tests.support.client import list_notification_titles, read_json

PAYMENT_WINDOW = timedelta(minutes=30)


def test_mandate_and_checkout_confirm_booking(
    challenge, poster, opponent, processor, list_charged_amounts
):
    poster.authorize_mandate(challenge, processor)

    processor.approve(opponent.accept_challenge(challenge))

    assert list_charged_amounts() == [8100, 8100]
    booking = poster.get_booking(challenge)
    assert (booking["status"], booking["balance"]) == ("confirmed", 0)
    assert "Pay your team's half" not in list_notification_titles(poster.client)


def test_mandate_is_not_charged_before_acceptance(
    challenge, poster, processor, list_charged_amounts
):
    poster.authorize_mandate(challenge, processor)

    state = read_json(poster.client.post(f"/challenges/{challenge['id']}/mandate/refresh"))

    assert state == {"status": "approved"}
    assert poster.get_challenge(challenge)["posterHalf"]["status"] == "authorized"
    assert list_charged_amounts() == []


def test_declined_mandate_is_replaced(challenge, poster, processor):
    declined_ref = poster.open_mandate(challenge)
    processor.gateway.decide_resource(declined_ref, ProcessorStatus.REJECTED)
    poster.client.post(f"/challenges/{challenge['id']}/mandate/refresh")

    assert poster.open_mandate(challenge) != declined_ref


@pytest.mark.parametrize("path", ["mandate", "mandate/refresh", "cancel"])
def test_other_user_cannot_change_challenge(challenge, other_player, path):
    assert other_player.post(f"/challenges/{challenge['id']}/{path}").status_code == 404


def test_half_above_deposit_does_not_confirm(challenge, poster, opponent, processor):
    processor.approve(opponent.accept_challenge(challenge))

    assert poster.get_booking(challenge)["status"] == "pending_payment"


def test_confirmation_creates_match_with_both_teams(challenge, poster, opponent, processor):
    pay_both_halves(poster, opponent, challenge, processor)

    match = read_json(opponent.client.get(f"/bookings/{challenge['bookingId']}/match"))["match"]

    assert (match["homeTeam"]["name"], match["awayTeam"]["name"]) == ("North Wolves", "Río Rovers")


def test_accepting_captain_lists_booking(challenge, poster, opponent, processor):
    pay_both_halves(poster, opponent, challenge, processor)

    bookings = read_json(opponent.client.get("/bookings"))["items"]

    assert [booking["id"] for booking in bookings] == [challenge["bookingId"]]


@pytest.mark.parametrize("mandate", ["absent", "unfinished", "needs_authentication"])
def test_poster_receives_checkout(challenge, poster, opponent, processor, run_jobs, mandate):
    if mandate == "unfinished":
        poster.open_mandate(challenge)
    elif mandate == "needs_authentication":
        poster.authorize_mandate(challenge, processor, charge_status=ProcessorStatus.PENDING)
    opponent.accept_challenge(challenge)

    run_jobs()

    notifications = read_json(poster.client.get("/notifications"))["items"]
    links = [item["link"] for item in notifications if item["title"] == "Pay your team's half"]
    [half] = poster.get_booking(challenge)["payments"]
    assert links == [f"/bookings/{challenge['bookingId']}/payments/{half['id']}"]
    assert half["url"]


def test_payment_countdown_is_30_minutes(challenge, opponent):
    opponent.accept_challenge(challenge)

    assert opponent.get_challenge(challenge)["secondsLeft"] == 1800
    assert opponent.get_booking(challenge)["holdSecondsLeft"] == 1800


def test_repeated_acceptance_returns_same_half(challenge, opponent):
    assert opponent.accept_challenge(challenge) == opponent.accept_challenge(challenge)


def test_captain_cannot_accept_with_either_own_team(challenge, poster, runtime):
    captains = [poster, Captain(runtime, poster.client, "Second team")]

    codes = [captain.request_acceptance(challenge).json()["code"] for captain in captains]

    assert codes == ["own_challenge", "own_challenge"]


def test_only_captain_accepts(challenge, opponent, create_client):
    body = {"teamId": str(opponent.team.id)}

    assert create_client().post(f"/challenges/{challenge['id']}/accept", body).status_code == 403


def test_small_roster_is_refused_and_explained(challenge, other_player, runtime):
    captain = Captain(runtime, other_player, "Six", member_count=6)

    response = captain.request_acceptance(challenge)

    [option] = captain.get_challenge(challenge)["acceptanceOptions"]
    assert (response.status_code, response.json()["code"]) == (422, "roster_too_small")
    assert "needs 7 players, and Six has 6" in option["refusalMessage"]


def test_rejected_half_reopens_and_refunds_other(challenge, poster, opponent, processor, run_jobs):
    poster.authorize_mandate(challenge, processor)
    half = opponent.accept_challenge(challenge)
    run_jobs()

    processor.reject(half)

    reopened = poster.get_challenge(challenge)
    assert (reopened["status"], reopened["secondsLeft"]) == ("open", 24 * 3600)
    assert processor.list_refunded_amounts() == [8100]
    assert "Challenge reopened" in list_notification_titles(poster.client)


def test_overdue_half_reopens_without_worker(challenge, opponent, processor, field, clock):
    processor.approve(opponent.accept_challenge(challenge))

    clock.advance_time(PAYMENT_WINDOW)

    assert opponent.get_challenge(challenge)["status"] == "open"
    assert opponent.list_nearby_ids() == [challenge["id"]]
    assert get_slot_status(opponent.client, field) == "held"
    assert processor.list_refunded_amounts() == [8100]


def test_acceptance_outlasts_original_hold(challenge, poster, opponent, processor, clock):
    clock.advance_time(timedelta(hours=23, minutes=50))
    processor.approve(opponent.accept_challenge(challenge))
    clock.advance_time(timedelta(minutes=20))

    processor.approve(poster.open_half(challenge))

    assert poster.get_booking(challenge)["status"] == "confirmed"


def test_rejection_after_original_hold_expires_challenge(
    challenge, opponent, processor, field, clock
):
    clock.advance_time(timedelta(hours=23, minutes=50))
    half = opponent.accept_challenge(challenge)
    clock.advance_time(timedelta(minutes=20))

    processor.reject(half)

    assert opponent.get_challenge(challenge)["status"] == "expired"
    assert get_slot_status(opponent.client, field) == "free"


def test_approval_after_deadline_confirms_nothing(challenge, poster, opponent, processor, clock):
    half = opponent.accept_challenge(challenge)
    processor.approve(poster.open_half(challenge))
    clock.advance_time(PAYMENT_WINDOW)

    processor.approve(half)

    assert poster.get_booking(challenge)["status"] == "held"
    assert processor.list_refunded_amounts() == [8100, 8100]


def test_half_of_earlier_acceptance_is_refunded(challenge, poster, opponent, processor, clock):
    earlier_half = opponent.accept_challenge(challenge)
    clock.advance_time(PAYMENT_WINDOW)
    half = opponent.accept_challenge(challenge)
    processor.approve(poster.open_half(challenge))

    processor.approve(earlier_half)

    assert half["url"] != earlier_half["url"]
    assert opponent.get_challenge(challenge)["opponentHalf"]["status"] == "due"
    assert processor.list_refunded_amounts() == [8100]


def test_half_refunded_at_processor_reopens_challenge(challenge, opponent, processor):
    half = opponent.accept_challenge(challenge)
    processor.approve(half)
    processor.gateway.create_refund(None, half["providerRef"], 100)

    processor.deliver_webhook(half)

    assert opponent.get_challenge(challenge)["status"] == "open"
    assert processor.list_refunded_amounts() == [100, 8000]


def test_mandate_is_not_charged_after_acceptance_ends(
    challenge, poster, opponent, processor, list_charged_amounts
):
    poster.authorize_mandate(challenge, processor)

    processor.reject(opponent.accept_challenge(challenge))

    assert list_charged_amounts() == [8100]


def test_two_failures_bar_accepting_captain(challenge, opponent, processor):
    for _ in range(2):
        processor.reject(opponent.accept_challenge(challenge))

    assert opponent.request_acceptance(challenge).json()["code"] == "too_many_failures"
    assert opponent.get_challenge(challenge)["status"] == "open"


def test_second_rejected_charge_cancels_challenge(challenge, poster, opponent, processor, run_jobs):
    poster.authorize_mandate(challenge, processor, charge_status=ProcessorStatus.REJECTED)

    for _ in range(2):
        opponent.accept_challenge(challenge)
        run_jobs()

    assert poster.get_challenge(challenge)["closureReason"] == "payment_failed"


def test_second_overdue_poster_half_frees_slot_without_worker(
    challenge, opponent, processor, field, clock
):
    for _ in range(2):
        processor.approve(opponent.accept_challenge(challenge))
        clock.advance_time(PAYMENT_WINDOW)

    assert opponent.get_challenge(challenge)["status"] == "cancelled"
    assert opponent.list_nearby_ids() == []
    assert get_slot_status(opponent.client, field, SATURDAY_EVENING) == "free"
    assert processor.list_refunded_amounts() == [8100, 8100]
