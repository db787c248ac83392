from datetime import timedelta

from kickslot.accounts.models import Role
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, get_slot_status
from tests.support.client import list_notification_titles, read_json
from tests.support.teams import create_match
from tests.support.tournaments import TournamentDriver


def list_start_times(tournament):
    return sorted(match["start"][11:16] for match in tournament.list_matches() if match["start"])


def test_round_reserves_consecutive_slots(player, field, league):
    read_json(league.schedule_round(field))

    assert list_start_times(league) == ["19:00", "20:00"]
    assert get_slot_status(player, field) == "booked"


def test_round_skips_a_booked_slot(other_player, processor, field, league):
    create_paid_booking(other_player, processor, field)

    read_json(league.schedule_round(field))

    assert list_start_times(league) == ["20:00", "21:00"]


def test_round_that_does_not_fit_reserves_nothing(field, league):
    response = league.schedule_round(field, startHour=23)

    assert response.json()["code"] == "too_few_slots"
    assert list_start_times(league) == []


def test_round_is_rearranged_around_a_busy_team(player, processor, create_field, team, league):
    start = SATURDAY_EVENING + timedelta(hours=4)
    create_match(player, processor, create_field(), team, start=start)

    read_json(league.schedule_round(create_field(), startHour=22))

    assert league.list_matches()[0]["start"][11:16] == "22:00"


def test_another_owners_field_is_not_found(create_client, field):
    league = TournamentDriver(create_client(role=Role.OWNER), ghost_names="AB").start()

    assert league.schedule_round(field).status_code == 404


def test_scheduled_fixture_notifies_its_player_once(player, field, league, run_jobs):
    read_json(league.schedule_round(field))

    run_jobs()

    assert list_notification_titles(player).count("New match") == 1


def test_manual_time_is_local_to_the_region(duel):
    read_json(duel.schedule_match(duel.list_matches()[0], date="2027-03-28", time="18:00"))

    assert duel.list_matches()[0]["start"] == "2027-03-28T18:00:00+02:00"


def test_skipped_local_time_is_rejected(duel):
    response = duel.schedule_match(duel.list_matches()[0], date="2027-03-28", time="02:30")

    assert response.json()["validationErrors"][0]["field"] == "time"


def test_team_cannot_play_in_two_tournaments_at_once(league, duel):
    read_json(duel.schedule_match(duel.list_matches()[0]))

    response = league.schedule_match(league.list_matches()[0], time="20:00")

    assert "already plays then" in response.json()["message"]


def test_moving_a_fixture_frees_its_slot_and_notifies(player, field, duel, run_jobs):
    read_json(duel.schedule_round(field))

    read_json(duel.schedule_match(duel.list_matches()[0], time="21:15"))
    run_jobs()

    assert list_start_times(duel) == ["21:15"]
    assert get_slot_status(player, field) == "free"
    assert "Match moved" in list_notification_titles(player)


def test_postponing_frees_the_slot_and_notifies_once(owner, player, field, duel, run_jobs):
    read_json(duel.schedule_round(field))

    read_json(owner.delete(f"/fixtures/{duel.list_matches()[0]['id']}/schedule"))
    run_jobs()

    assert get_slot_status(player, field) == "free"
    assert list_notification_titles(player).count("Match postponed") == 1


def test_cancelling_the_booking_postpones_the_fixture(owner, field, duel, run_jobs):
    read_json(duel.schedule_round(field))

    read_json(owner.post(f"/owner/bookings/{duel.list_matches()[0]['bookingId']}/cancel", {}))
    run_jobs()

    assert list_start_times(duel) == []


def test_fixture_with_a_result_cannot_move(duel):
    [match] = duel.list_matches()
    read_json(duel.play_match(match, 1, 0))

    assert duel.schedule_match(match).json()["code"] == "fixture_played"


def move_booking(owner, field, match, hour_offset):
    start = SATURDAY_EVENING + timedelta(hours=hour_offset)
    body = {"fieldId": str(field.id), "start": start.isoformat()}
    return owner.post(f"/owner/bookings/{match['bookingId']}/move", body)


def test_fixture_follows_its_moved_booking(owner, player, field, duel, run_jobs):
    read_json(duel.schedule_round(field))

    read_json(move_booking(owner, field, duel.list_matches()[0], hour_offset=2))
    run_jobs()

    assert list_start_times(duel) == ["21:00"]
    assert list_notification_titles(player).count("Match moved") == 1


def test_booking_cannot_move_a_fixture_into_a_clash(owner, field, league, duel):
    read_json(duel.schedule_round(field))
    read_json(league.schedule_match(league.list_matches()[0], time="21:30"))

    response = move_booking(owner, field, duel.list_matches()[0], hour_offset=2)

    assert response.json()["code"] == "team_busy"
    assert list_start_times(duel) == ["19:00"]
