from datetime import timedelta

import pytest

from kickslot.teams.models import Team
from tests.support.accounts import map_errors_by_field
from tests.support.bookings import SATURDAY_EVENING, get_slot_status, request_hold
from tests.support.challenges import Captain, pay_both_halves
from tests.support.client import list_notification_titles, read_json
from tests.support.database import record_statements

HOUR = timedelta(hours=1)


def test_posting_holds_slot_for_24_hours(challenge, player, field):
    assert (challenge["status"], challenge["secondsLeft"]) == ("open", 24 * 3600)
    assert get_slot_status(player, field) == "held"


def test_odd_minor_unit_goes_to_posting_team(poster, create_field):
    challenge = poster.post_challenge(create_field(base_price=5005))

    assert (challenge["posterHalf"]["amount"], challenge["opponentHalf"]["amount"]) == (2703, 2702)


def test_hold_ends_30_minutes_before_start(poster, field, clock):
    clock.set_time(SATURDAY_EVENING - 2 * HOUR)

    assert poster.post_challenge(field)["expiresAt"] == "2027-01-16T18:30:00+01:00"


def test_posting_within_30_minutes_of_start_is_refused(poster, field, clock):
    clock.set_time(SATURDAY_EVENING - timedelta(minutes=29))

    response = poster.request_posting(field)

    assert (response.status_code, response.json()["code"]) == (422, "slot_too_soon")


def test_hidden_team_cannot_post(poster, field, runtime):
    with runtime.begin_transaction() as transaction:
        transaction.session.get_one(Team, poster.team.id).hidden_at = transaction.now

    assert poster.request_posting(field).json()["code"] == "team_hidden"


def test_only_captain_posts(poster, opponent, field):
    assert opponent.request_posting(field, teamId=str(poster.team.id)).status_code == 403


@pytest.mark.parametrize(
    ("values", "input_name"),
    [
        ({"ageMin": 13}, "ageMin"),
        ({"ageMax": 71}, "ageMax"),
        ({"ageMin": 40, "ageMax": 39}, "ageMax"),
        ({"level": "legend"}, "level"),
        ({"note": "x" * 1001}, "note"),
    ],
)
def test_invalid_input_is_named(poster, field, values, input_name):
    assert list(map_errors_by_field(poster.request_posting(field, **values))) == [input_name]


def test_total_below_two_minor_units_is_refused(poster, create_field):
    assert poster.request_posting(create_field(base_price=1)).json()["code"] == "price_too_low"


def test_repeated_posting_does_not_extend_hold(challenge, poster, field, clock):
    clock.advance_time(HOUR)

    repeated = poster.post_challenge(field)

    assert (repeated["id"], repeated["expiresAt"]) == (challenge["id"], challenge["expiresAt"])


def test_fourth_open_challenge_is_refused(poster, field):
    responses = [poster.request_posting(field, SATURDAY_EVENING + i * HOUR) for i in range(4)]

    assert [response.status_code for response in responses] == [201, 201, 201, 429]


def test_eighth_unaccepted_challenge_in_a_week_is_refused(poster, field):
    for _ in range(7):
        read_json(poster.request_cancellation(poster.post_challenge(field)))

    response = poster.request_posting(field)

    assert response.status_code == 429
    assert "7 challenges a week" in response.json()["message"]


def test_confirmed_challenges_do_not_count_toward_limits(poster, opponent, field, processor):
    for index in range(3):
        challenge = poster.post_challenge(field, SATURDAY_EVENING - index * HOUR)
        pay_both_halves(poster, opponent, challenge, processor)

    assert poster.request_posting(field, SATURDAY_EVENING + HOUR).status_code == 201


def test_expired_challenge_frees_slot_without_worker(challenge, opponent, field, clock):
    clock.advance_time(24 * HOUR)

    assert opponent.get_challenge(challenge)["status"] == "expired"
    assert opponent.list_nearby_ids() == []
    assert request_hold(opponent.client, field).status_code == 201


def test_poster_is_notified_of_expiry_once(challenge, player, clock, run_jobs):
    clock.advance_time(24 * HOUR)

    run_jobs()
    run_jobs()

    assert list_notification_titles(player) == ["Challenge expired"]


def test_only_other_captains_are_notified(challenge, opponent, player, create_client, run_jobs):
    non_captain = create_client()

    run_jobs()

    assert list_notification_titles(opponent.client) == ["New challenge nearby"]
    assert list_notification_titles(player) == list_notification_titles(non_captain) == []


@pytest.mark.parametrize(
    ("params", "is_listed"),
    [
        ({"level": "pro", "format": 7, "date": "2027-01-16"}, True),
        ({"level": "beginner"}, False),
        ({"format": 5}, False),
        ({"date": "2027-01-17"}, False),
    ],
)
def test_nearby_filters(challenge, opponent, params, is_listed):
    assert (opponent.list_nearby_ids(**params) == [challenge["id"]]) == is_listed


def test_own_challenge_is_listed_under_mine_only(challenge, poster, other_player):
    own_items = read_json(poster.client.get("/challenges/mine"))["items"]

    assert [item["id"] for item in own_items] == [challenge["id"]]
    assert poster.list_nearby_ids() == []
    assert read_json(other_player.get("/challenges/mine"))["items"] == []


def test_nearby_statement_count_is_constant(challenge, opponent, create_client, field, runtime):
    with record_statements(runtime) as statements_for_one:
        opponent.list_nearby_ids()
    for index in range(1, 5):
        Captain(runtime, create_client(), "Team", 0).post_challenge(
            field, SATURDAY_EVENING - index * HOUR
        )

    with record_statements(runtime) as statements_for_five:
        challenge_ids = opponent.list_nearby_ids()

    assert (len(challenge_ids), len(statements_for_five)) == (5, len(statements_for_one))


def test_booking_links_to_its_challenge(challenge, poster):
    response = poster.client.get(f"/bookings/{challenge['bookingId']}/challenge")

    assert read_json(response)["id"] == challenge["id"]


def test_non_member_cannot_find_challenge_by_booking(challenge, opponent):
    response = opponent.client.get(f"/bookings/{challenge['bookingId']}/challenge")

    assert response.status_code == 404
