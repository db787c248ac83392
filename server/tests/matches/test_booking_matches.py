from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from kickslot.bookings.locking import lock_booking
from kickslot.bookings.owner_changes import move_booking
from kickslot.matches.models import Match
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, hold_slot
from tests.support.client import list_notification_titles, read_json
from tests.support.database import record_statements
from tests.support.teams import create_match, create_team, get_match, request_team_hold


def get_booking_match(client, booking):
    return read_json(client.get(f"/bookings/{booking['id']}/match"))["match"]


def list_match_ids(client, **params):
    return [item["id"] for item in read_json(client.get("/matches", **params))["items"]]


@pytest.fixture
def team(player, other_player):
    return create_team(player, other_player)


@pytest.fixture
def match(player, processor, field, team):
    return create_match(player, processor, field, team)


def test_repeated_hold_request_changes_its_team(player, field, team):
    hold = hold_slot(player, field)

    updated_hold = read_json(request_team_hold(player, field, team))

    assert (updated_hold["id"], updated_hold["teamId"]) == (hold["id"], str(team.id))


def test_resumed_hold_keeps_its_team(player, field, team):
    read_json(request_team_hold(player, field, team))

    assert hold_slot(player, field)["teamId"] == str(team.id)


def test_null_team_clears_the_team_of_a_hold(player, field, team):
    read_json(request_team_hold(player, field, team))

    assert read_json(request_team_hold(player, field, None))["teamId"] is None


def test_non_member_cannot_book_for_team(create_client, field, team):
    response = request_team_hold(create_client(), field, team)

    assert response.json()["validationErrors"][0]["field"] == "teamId"


def test_hold_has_no_match(player, field):
    assert get_booking_match(player, hold_slot(player, field)) is None


def test_worker_creates_match(player, processor, field, run_jobs):
    create_paid_booking(player, processor, field)

    run_jobs()

    assert len(list_match_ids(player)) == 1


def test_concurrent_reads_create_one_match_without_worker(player, processor, field):
    booking = create_paid_booking(player, processor, field)

    with ThreadPoolExecutor(4) as executor:
        matches = list(executor.map(lambda _: get_booking_match(player, booking), range(4)))

    assert len({match["id"] for match in matches}) == 1


def test_non_member_cannot_read_match_of_booking(create_client, match):
    assert create_client().get(f"/bookings/{match['bookingId']}/match").status_code == 404


def test_teammate_is_told_of_new_match_once(other_player, match, run_jobs):
    run_jobs()

    assert list_notification_titles(other_player) == ["New match"]


def test_match_has_the_local_time_of_the_venue(match):
    assert match["start"] == "2027-01-16T19:00:00+01:00"


def test_match_follows_moved_booking(runtime, other_player, match, run_jobs):
    with runtime.begin_transaction() as transaction:
        booking = lock_booking(transaction, UUID(match["bookingId"]))
        move_booking(transaction, booking, booking.field, booking.start + timedelta(hours=2))

    run_jobs()

    assert get_match(other_player, match)["start"] == "2027-01-16T21:00:00+01:00"
    assert list_notification_titles(other_player).count("Match moved") == 1


def test_cancellation_shows_before_the_worker_runs(player, other_player, match):
    player.post(f"/bookings/{match['bookingId']}/cancel")

    assert get_match(other_player, match)["status"] == "cancelled"
    assert list_match_ids(other_player) == []


def test_teammate_is_told_of_cancellation_once(player, other_player, match, run_jobs):
    player.post(f"/bookings/{match['bookingId']}/cancel")

    run_jobs()

    assert list_notification_titles(other_player).count("Match cancelled") == 1


def test_released_booking_postpones_fixture(runtime, player, match, run_jobs):
    with runtime.begin_transaction() as transaction:
        transaction.session.get(Match, match["id"]).tournament_id = uuid4()
    player.post(f"/bookings/{match['bookingId']}/cancel")

    run_jobs()

    fixture = get_match(player, match)
    assert (fixture["status"], fixture["start"], len(fixture["lineUp"])) == ("unscheduled", None, 2)


def test_ended_match_moves_to_the_past_group(other_player, match, clock):
    clock.set_time(SATURDAY_EVENING + timedelta(hours=1))

    assert list_match_ids(other_player) == []
    assert list_match_ids(other_player, group="past") == [match["id"]]


def test_team_list_hides_private_matches_from_non_members(player, create_client, team, match):
    assert list_match_ids(player, teamId=str(team.id)) == [match["id"]]
    assert list_match_ids(create_client(), teamId=str(team.id)) == []


def test_statement_count_is_independent_of_page_size(runtime, player, processor, field, team):
    for hour_offset in range(3):
        start = SATURDAY_EVENING + timedelta(hours=hour_offset)
        create_match(player, processor, field, team, start=start)
    statement_counts = set()

    for limit in (1, 3):
        with record_statements(runtime) as statements:
            list_match_ids(player, limit=limit)
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1
