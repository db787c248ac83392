from datetime import timedelta

import pytest

from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import list_notification_titles, read_json
from tests.support.match_day import send_reply
from tests.support.schedule import build_slot
from tests.support.teams import create_match, create_team

REMINDER_TITLES = ("Are you in?", "Kick-off soon")


@pytest.fixture
def match(player, other_player, processor, field):
    return create_match(player, processor, field, create_team(player, other_player))


@pytest.fixture
def run_jobs_before(clock, run_jobs):
    def run_jobs_before(start=SATURDAY_EVENING, **duration):
        clock.set_time(start - timedelta(**duration))
        run_jobs()

    return run_jobs_before


def list_reminders(client):
    return [title for title in list_notification_titles(client) if title in REMINDER_TITLES]


def move_booking(owner, match, field, start):
    path = f"/owner/bookings/{match['bookingId']}/move"
    read_json(owner.post(path, build_slot(field, start)))


@pytest.mark.usefixtures("match")
def test_no_reminder_more_than_day_before(other_player, run_jobs_before):
    run_jobs_before(hours=24, seconds=1)

    assert list_reminders(other_player) == []


@pytest.mark.usefixtures("match")
def test_each_reminder_goes_once_to_its_recipients(player, other_player, run_jobs_before):
    for hours in (24, 23, 2, 1):
        run_jobs_before(hours=hours)

    assert list_reminders(other_player) == ["Are you in?"]
    assert list_reminders(player) == ["Kick-off soon"]


def test_player_who_is_out_gets_no_reminder(other_player, match, run_jobs_before):
    send_reply(other_player, match, "out")

    run_jobs_before(hours=1)

    assert list_reminders(other_player) == []


def test_cancelled_match_sends_no_reminder(player, match, run_jobs_before):
    player.post(f"/bookings/{match['bookingId']}/cancel")

    run_jobs_before(hours=1)

    assert list_reminders(player) == []


def test_moved_match_sends_nothing_at_old_time(
    player, owner, match, field, run_jobs, run_jobs_before
):
    move_booking(owner, match, field, SATURDAY_EVENING + timedelta(days=2))
    run_jobs()

    run_jobs_before(hours=1)

    assert list_reminders(player) == []


def test_moved_match_reminds_again_for_new_time(
    other_player, owner, match, field, run_jobs, run_jobs_before
):
    new_start = SATURDAY_EVENING + timedelta(days=2)
    run_jobs_before(hours=24)
    move_booking(owner, match, field, new_start)
    run_jobs()

    run_jobs_before(new_start, hours=24)

    assert list_reminders(other_player) == ["Are you in?", "Are you in?"]
