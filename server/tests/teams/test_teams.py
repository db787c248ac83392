from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.team_factories import add_team
from kickslot.core.models import OutboxMessage
from kickslot.teams.events import CAPTAIN_CHANGED_TOPIC
from kickslot.teams.models import Team
from tests.support.booking_rows import update_row
from tests.support.campaigns import add_image
from tests.support.client import list_notification_titles, read_json
from tests.support.database import record_statements
from tests.support.teams import create_team, get_team, list_member_ids
from tests.support.tournaments import TournamentDriver


def list_payloads(runtime, topic):
    with runtime.begin_read() as transaction:
        statement = select(OutboxMessage.payload).filter_by(topic=topic)
        return transaction.session.scalars(statement).all()


@pytest.fixture
def team(player, other_player):
    return create_team(player, other_player)


def test_creator_is_captain_and_only_member(player):
    team = read_json(player.post("/teams", {"name": "  North   Wolves ", "color": "red"}))

    assert (team["name"], team["captainId"], team["memberCount"]) == ("North Wolves", player.id, 1)


@pytest.mark.parametrize(
    ("body", "field_name"),
    [
        ({"name": " "}, "name"),
        ({"name": "x" * 41}, "name"),
        ({"name": "north wolves"}, "name"),
        ({"name": "Rovers", "color": "gold"}, "color"),
        ({"name": "Rovers", "crestId": str(uuid4())}, "crestId"),
    ],
)
def test_invalid_team_names_the_input(player, team, body, field_name):
    response = player.post("/teams", body)

    assert [error["field"] for error in response.json()["validationErrors"]] == [field_name]


def test_owner_cannot_create_team(owner):
    assert owner.post("/teams", {"name": "Rovers"}).json()["code"] == "player_required"


def test_player_can_be_in_several_teams(player, other_player, team):
    create_team(other_player, player, name="Atlas")

    teams = read_json(player.get("/teams"))["items"]

    assert [item["name"] for item in teams] == ["Atlas", "North Wolves"]


def test_captain_changes_color_and_keeps_name(player, team):
    player.put(f"/teams/{team.id}", {"name": team.name, "color": "teal"})

    assert get_team(player, team)["color"] == "teal"


def test_member_cannot_act_as_captain(player, other_player, team):
    path = f"/teams/{team.id}"

    responses = [
        other_player.put(path, {"name": "Rovers"}),
        other_player.put(f"{path}/captain", {"userId": other_player.id}),
        other_player.delete(f"{path}/members/{player.id}"),
        other_player.post(f"{path}/invitations", {"username": "someone"}),
        other_player.post(f"{path}/invite-link"),
        other_player.delete(f"{path}/invite-link"),
    ]

    assert {response.status_code for response in responses} == {403}


def test_removed_member_is_told(player, other_player, team):
    player.delete(f"/teams/{team.id}/members/{other_player.id}")

    assert list_member_ids(player, team) == [player.id]
    assert list_notification_titles(other_player) == ["Removed from a team"]


def test_repeated_leave_reduces_the_member_count_once(player, other_player, team):
    for _ in range(2):
        read_json(other_player.delete(f"/teams/{team.id}/members/{other_player.id}"))

    assert get_team(player, team)["memberCount"] == 1


def test_captain_cannot_leave_teammates(player, team):
    response = player.delete(f"/teams/{team.id}/members/{player.id}")

    assert response.json()["code"] == "captain_must_transfer"


def test_last_member_disbands_team(player):
    team = create_team(player)

    player.delete(f"/teams/{team.id}/members/{player.id}")

    assert get_team(player, team)["isDisbanded"]
    assert read_json(player.get("/nearby/teams"))["items"] == []


def test_transfer_changes_captain_and_publishes_message(runtime, player, other_player, team):
    player.put(f"/teams/{team.id}/captain", {"userId": other_player.id})

    assert get_team(other_player, team)["relation"] == "captain"
    assert list_payloads(runtime, CAPTAIN_CHANGED_TOPIC) == [
        {"team_id": str(team.id), "previous_captain_id": player.id}
    ]


def test_captaincy_cannot_go_to_non_member(player, create_client, team):
    response = player.put(f"/teams/{team.id}/captain", {"userId": create_client().id})

    assert response.json()["code"] == "not_a_member"


def test_hidden_team_is_visible_to_members_only(player, other_player, clock):
    team = create_team(player, hidden_at=clock.get_time())

    responses = [client.get(f"/teams/{team.id}") for client in (player, other_player)]

    assert [response.status_code for response in responses] == [200, 404]
    assert (responses[0].json()["name"], responses[0].json()["isHidden"]) == (team.name, True)


def test_hidden_team_has_no_name_or_crest_in_a_table(runtime, player, other_player, owner, clock):
    team = create_team(player, name="Offensive", crest_id=add_image(runtime, player))
    tournament = TournamentDriver(owner, (player, team), ghost_names="A").start()

    update_row(runtime, Team, team.id, hidden_at=clock.get_time())

    text = "".join(other_player.get(tournament.path + path).text for path in ("", "/fixtures"))
    assert "Hidden team" in text
    assert [value for value in (team.name, str(team.crest_id)) if value in text] == []


@pytest.fixture
def ghost_team(runtime, region):
    with runtime.begin_transaction() as transaction:
        return add_team(transaction, region, [], contact="+34 600 123 456")


@pytest.mark.parametrize("path", ["/teams/{id}", "/nearby/teams"])
def test_ghost_team_is_marked_and_has_no_contact(player, ghost_team, path):
    text = player.get(path.format(id=ghost_team.id)).text

    assert '"isGhost":true' in text
    assert "contact" not in text
    assert ghost_team.contact not in text


def test_ghost_team_takes_no_request(player, ghost_team):
    assert player.post(f"/teams/{ghost_team.id}/requests").json()["code"] == "team_closed"


def test_statement_count_is_independent_of_roster_size(runtime, player):
    statement_counts = set()

    for team in (create_team(player), create_team(player, member_count=30)):
        with record_statements(runtime) as statements:
            get_team(player, team)
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1
