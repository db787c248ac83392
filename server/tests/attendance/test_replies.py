import pytest

from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import list_notification_titles, read_json
from tests.support.match_day import get_attendance, send_reply
from tests.support.teams import create_match, create_team, get_match


@pytest.fixture
def match(player, other_player, processor, field):
    team = create_team(player, other_player, member_count=7)
    return create_match(player, processor, field, team)


def test_booker_starts_as_in(player, match):
    attendance = get_attendance(player, match)

    assert attendance["reply"] == "in"
    assert attendance["counts"] == {
        "inCount": 1,
        "outCount": 0,
        "unansweredCount": 6,
        "playerCount": 7,
        "missingCount": 6,
    }


def test_repeated_reply_counts_once(player, other_player, match):
    send_reply(other_player, match)
    send_reply(other_player, match)

    assert get_attendance(player, match)["counts"]["inCount"] == 2


def test_reply_reaches_open_app(player, other_player, match):
    with player.open_socket() as socket:
        socket.receive_json()

        send_reply(other_player, match)

        assert socket.receive_json() == {"type": "resources.changed", "data": {"tags": ["matches"]}}


def test_player_who_is_out_is_no_participant(other_player, match):
    send_reply(other_player, match, "out")

    line_up = get_match(other_player, match)["lineUp"]
    [entry] = [entry for entry in line_up if entry["user"]["id"] == other_player.id]
    assert (entry["reply"], entry["isParticipant"]) == ("out", False)


def test_dropout_notifies_booker(player, other_player, match):
    send_reply(other_player, match)

    send_reply(other_player, match, "out")

    assert "Marta dropped out" in list_notification_titles(player)


def test_each_side_counts_its_own_replies(player, other_player, processor, field):
    teams = create_team(player), create_team(other_player, name="Río Rovers")
    match = create_match(player, processor, field, *teams)

    counts = read_json(send_reply(other_player, match, "out"))["counts"]

    assert (counts["inCount"], counts["outCount"]) == (0, 1)


def test_reply_from_kick_off_is_refused(other_player, match, clock):
    clock.set_time(SATURDAY_EVENING)

    assert send_reply(other_player, match).status_code == 409


def test_reply_to_cancelled_match_is_refused(player, other_player, match):
    player.post(f"/bookings/{match['bookingId']}/cancel")

    assert send_reply(other_player, match).json()["message"] == "This match was cancelled."


def test_non_member_cannot_reply(create_client, match):
    assert send_reply(create_client(), match).status_code == 404
