import pytest

from dev.factories import add_region
from kickslot.core.pagination import encode_cursor
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.teams import create_team


def list_nicknames(client, **params):
    page = read_json(client.get("/nearby/players", **params))
    return [item["nickname"] for item in page["items"]]


@pytest.mark.parametrize(
    ("search", "expected"),
    [("nunez", ["Kike Núñez"]), (" NÚÑEZ ", ["Kike Núñez"]), ("@k10", ["Kike Núñez"]), ("%", [])],
)
def test_player_search_ignores_case_and_accents(
    player, other_player, create_client, search, expected
):
    create_client(nickname="Kike Núñez", username="k10")

    assert list_nicknames(player, search=search) == expected


def test_team_search_ignores_case_and_accents(player):
    create_team(player, name="Río Rovers")
    create_team(player, name="North Wolves")

    page = read_json(player.get("/nearby/teams", search="RIO"))

    assert [item["name"] for item in page["items"]] == ["Río Rovers"]


def test_list_has_only_active_players_of_the_region(
    runtime, clock, player, other_player, owner, create_client
):
    with runtime.begin_transaction() as transaction:
        south = add_region(transaction, name="Madrid South")
    create_client(region=south)
    create_client(suspended_at=clock.get_time())

    assert list_nicknames(player) == ["Marta"]


def test_next_page_continues_after_equal_nicknames(player, create_client):
    expected_ids = {create_client().id for _ in range(3)}
    first_page = read_json(player.get("/nearby/players", limit=2))

    second_page = read_json(player.get("/nearby/players", cursor=first_page["nextCursor"]))

    assert {item["id"] for item in first_page["items"] + second_page["items"]} == expected_ids


def test_pages_are_alphabetical_despite_case_and_accents(player, create_client):
    for nickname in ("Zoe", "bruno", "Álvaro"):
        create_client(nickname=nickname)
    first_page = read_json(player.get("/nearby/players", limit=1))

    assert list_nicknames(player, cursor=first_page["nextCursor"]) == ["bruno", "Zoe"]


def test_cursor_with_nul_character_is_rejected(player):
    response = player.get("/nearby/players", cursor=encode_cursor(["\0", player.id]))

    assert response.status_code == 422


def test_profile_has_teams_and_no_email(player, other_player):
    create_team(other_player, name="Río Rovers")

    response = player.get(f"/players/{other_player.id}")

    assert [team["name"] for team in response.json()["teams"]] == ["Río Rovers"]
    assert other_player.user.email not in response.text


def test_profile_offers_only_teams_without_the_player(player, other_player):
    create_team(player, other_player)
    create_team(player, name="Atlas")

    profile = read_json(player.get(f"/players/{other_player.id}"))

    assert [item["team"]["name"] for item in profile["invitableTeams"]] == ["Atlas"]


def test_statement_count_is_independent_of_page_size(runtime, player):
    create_team(player, member_count=12)
    statement_counts = set()

    for limit in (1, 10):
        with record_statements(runtime) as statements:
            list_nicknames(player, limit=limit)
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1
