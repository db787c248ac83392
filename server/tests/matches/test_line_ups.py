from datetime import timedelta
from uuid import UUID

import pytest

from dev.factories import add_entity
from kickslot.matches.models import MatchPlayer
from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import read_json
from tests.support.teams import create_match, create_team, get_match


def map_line_up(client, match):
    return {item["user"]["id"]: item for item in get_match(client, match)["lineUp"]}


def join_team(captain, client, team):
    read_json(client.post(f"/teams/{team.id}/requests"))
    read_json(captain.post(f"/teams/{team.id}/pending/{client.id}/accept"))


@pytest.fixture
def teammate(create_client):
    return create_client(nickname="Kike")


@pytest.fixture
def team(player, teammate):
    return create_team(player, teammate)


@pytest.fixture
def match(player, processor, field, team):
    return create_match(player, processor, field, team)


def test_line_up_has_both_rosters(player, other_player, processor, field):
    home_team = create_team(player, member_count=3)
    away_team = create_team(other_player, member_count=2)

    match = create_match(player, processor, field, home_team, away_team)

    assert sorted(item["side"] for item in match["lineUp"]) == ["away"] * 2 + ["home"] * 3


def test_booker_on_the_roster_is_listed_once(player, match):
    origins = [item["origin"] for item in match["lineUp"] if item["user"]["id"] == player.id]

    assert origins == ["booker"]


def test_away_captain_on_both_rosters_plays_away(player, teammate, team, processor, field):
    match = create_match(player, processor, field, team, create_team(teammate))

    assert map_line_up(player, match)[teammate.id]["side"] == "away"


def test_line_up_follows_roster_before_kick_off(player, teammate, other_player, team, match):
    player.delete(f"/teams/{team.id}/members/{teammate.id}")
    join_team(player, other_player, team)

    assert set(map_line_up(player, match)) == {player.id, other_player.id}


def test_line_up_is_fixed_at_kick_off(player, teammate, other_player, team, match, clock):
    clock.set_time(SATURDAY_EVENING)

    player.delete(f"/teams/{team.id}/members/{teammate.id}")
    join_team(player, other_player, team)

    assert set(map_line_up(player, match)) == {player.id, teammate.id}


@pytest.mark.parametrize(
    ("origin", "reply", "expected"),
    [
        ("roster", None, True),
        ("roster", "out", False),
        ("invitee", None, False),
        ("invitee", "in", True),
        ("guest", None, True),
        ("guest", "out", False),
    ],
)
def test_participation_depends_on_origin_and_reply(
    runtime, player, teammate, other_player, match, origin, reply, expected
):
    client = teammate if origin == "roster" else other_player
    values = {"match_id": UUID(match["id"]), "user_id": client.user.id, "side": "home"}

    with runtime.begin_transaction() as transaction:
        add_entity(transaction, MatchPlayer, values | {"origin": origin, "reply": reply})

    assert map_line_up(player, match)[client.id]["isParticipant"] is expected


def test_non_member_cannot_see_match(other_player, match):
    assert other_player.get(f"/matches/{match['id']}").status_code == 404


def test_member_removed_before_kick_off_cannot_see_match(player, teammate, team, match):
    player.delete(f"/teams/{team.id}/members/{teammate.id}")

    assert teammate.get(f"/matches/{match['id']}").status_code == 404


def test_participant_who_left_later_can_see_match(teammate, team, match, clock):
    clock.set_time(SATURDAY_EVENING + timedelta(days=1))

    teammate.delete(f"/teams/{team.id}/members/{teammate.id}")

    assert get_match(teammate, match)["status"] == "finished"


def test_teammate_gets_no_link_to_the_booking(teammate, match):
    assert (match["canViewBooking"], get_match(teammate, match)["canViewBooking"]) == (True, False)
