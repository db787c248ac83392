"""A fixture and a friendly match of one team never overlap, whichever is arranged first."""

from datetime import timedelta

import pytest

from tests.support.bookings import SATURDAY_EVENING, get_slot_status, request_hold
from tests.support.challenges import Captain
from tests.support.client import read_json
from tests.support.teams import create_match, request_team_hold
from tests.support.tournaments import TournamentDriver


@pytest.fixture
def captain(runtime, player):
    return Captain(runtime, player, "North Wolves")


@pytest.fixture
def opponent(runtime, other_player):
    return Captain(runtime, other_player, "Río Rovers")


@pytest.fixture
def schedule_fixture(owner, captain):
    """Return a function that schedules a fixture of `captain`, by default over SATURDAY_EVENING."""
    league = TournamentDriver(owner, (captain.client, captain.team), ghost_names="B").start()
    return lambda time="19:30": league.schedule_match(league.list_matches()[0], time=time)


def test_team_cannot_book_over_its_fixture(player, field, captain, schedule_fixture):
    read_json(schedule_fixture())

    response = request_team_hold(player, field, captain.team)

    assert response.json()["code"] == "team_busy"
    assert get_slot_status(player, field) == "free"


def test_team_can_book_the_hour_before_its_fixture(player, field, captain, schedule_fixture):
    read_json(schedule_fixture("20:00"))

    assert request_team_hold(player, field, captain.team).status_code == 201


def test_player_can_book_without_the_team_during_its_fixture(player, field, schedule_fixture):
    read_json(schedule_fixture())

    assert request_hold(player, field).status_code == 201


def test_team_cannot_post_a_challenge_over_its_fixture(field, captain, schedule_fixture):
    read_json(schedule_fixture())

    assert captain.request_posting(field).json()["code"] == "team_busy"


def test_team_cannot_accept_a_challenge_over_its_fixture(
    field, captain, opponent, schedule_fixture
):
    read_json(schedule_fixture())
    challenge = opponent.post_challenge(field)

    assert captain.request_acceptance(challenge).json()["code"] == "team_busy"


def test_fixture_cannot_overlap_an_open_challenge(field, captain, schedule_fixture):
    captain.post_challenge(field)

    assert schedule_fixture().json()["code"] == "team_busy"


def test_fixture_cannot_overlap_an_unpaid_acceptance(field, captain, opponent, schedule_fixture):
    captain.accept_challenge(opponent.post_challenge(field))

    assert schedule_fixture().json()["code"] == "team_busy"


def test_fixture_can_overlap_a_released_hold(player, field, captain, schedule_fixture):
    booking = read_json(request_team_hold(player, field, captain.team))
    read_json(player.post(f"/bookings/{booking['id']}/release"))

    assert schedule_fixture().status_code == 204


def test_owner_cannot_move_a_friendly_over_a_fixture(
    owner, player, processor, field, captain, schedule_fixture
):
    match = create_match(player, processor, field, captain.team)
    read_json(schedule_fixture("21:00"))
    body = {"fieldId": str(field.id), "start": (SATURDAY_EVENING + timedelta(hours=2)).isoformat()}

    response = owner.post(f"/owner/bookings/{match['bookingId']}/move", body)

    assert response.json()["code"] == "team_busy"
