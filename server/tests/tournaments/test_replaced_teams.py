"""A corrected semi-final replaces North Wolves, the final's home team."""

import pytest

from tests.support.client import list_notification_titles, read_json
from tests.support.match_day import add_guest, get_vacancy, publish_vacancy, send_reply
from tests.support.teams import get_match
from tests.support.tournaments import TournamentDriver


@pytest.fixture
def cup(owner, player, team, other_player, other_team):
    entrants = [(player, team), (other_player, other_team)]
    return TournamentDriver(owner, *entrants, ghost_names="CD", format="knockout").start()


@pytest.fixture
def semi_finals(cup):
    matches = cup.list_matches()[:2]
    for match in matches:
        read_json(cup.play_match(match, 1, 0))
    return matches


@pytest.fixture(params=[True, False], ids=["booked", "unbooked"])
def final(request, cup, semi_finals, field):
    [match] = cup.list_matches()
    assert match["title"] == "North Wolves vs Río Rovers"
    read_json(cup.schedule_round(field, 2) if request.param else cup.schedule_match(match))
    return match


@pytest.fixture
def replace_home_team(cup, semi_finals, final):
    def replace_home_team(home_score=0, away_score=1):
        read_json(cup.put_result(semi_finals[0], home_score, away_score))
        read_json(cup.schedule_match(final))

    return replace_home_team


@pytest.fixture
def guest(create_client):
    return create_client()


def list_replies(client, match):
    return {player["user"]["id"]: player["reply"] for player in get_match(client, match)["lineUp"]}


def test_vacancy_of_the_replaced_team_is_deleted(player, guest, final, replace_home_team):
    vacancy = publish_vacancy(player, final)

    replace_home_team()

    assert guest.get(f"/vacancies/{vacancy['id']}").status_code == 404


def test_replaced_side_leaves_the_line_up(player, other_player, guest, final, replace_home_team):
    read_json(send_reply(player, final))
    add_guest(player, publish_vacancy(player, final), guest)

    replace_home_team()

    assert list(list_replies(other_player, final)) == [other_player.id]


def test_replaced_side_loses_the_chat(player, guest, final, replace_home_team):
    add_guest(player, publish_vacancy(player, final), guest)

    replace_home_team()

    responses = [client.get(f"/chats/{final['id']}/messages") for client in (player, guest)]
    assert [response.status_code for response in responses] == [404, 404]


def test_guest_of_the_replaced_team_is_notified(player, guest, final, replace_home_team):
    add_guest(player, publish_vacancy(player, final), guest)

    replace_home_team()

    assert "Match cancelled" in list_notification_titles(guest)


def test_reinstated_team_has_no_replies(player, final, replace_home_team):
    read_json(send_reply(player, final, "out"))
    replace_home_team()

    replace_home_team(home_score=1, away_score=0)

    assert list_replies(player, final)[player.id] is None


def test_opponent_keeps_its_vacancy_and_guests(other_player, guest, final, replace_home_team):
    vacancy = publish_vacancy(other_player, final)
    add_guest(other_player, vacancy, guest)

    replace_home_team()

    assert get_vacancy(guest, vacancy)["isInLineUp"]
