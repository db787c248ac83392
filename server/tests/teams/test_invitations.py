from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.factories import add_entity
from kickslot.safety.models import UserBlock
from tests.support.client import list_notification_titles, read_json
from tests.support.teams import create_team, get_team, list_member_ids


def invite_player(captain, team, client):
    return captain.post(f"/teams/{team.id}/invitations", {"username": client.user.username})


def accept_pending(caller, team, client):
    return caller.post(f"/teams/{team.id}/pending/{client.id}/accept")


def create_code(captain, team):
    read_json(captain.post(f"/teams/{team.id}/invite-link"))
    return get_team(captain, team)["inviteLink"]["code"]


@pytest.fixture
def team(player):
    return create_team(player)


def test_invitation_waits_for_consent(player, other_player, team):
    invite_player(player, team, other_player)

    [item] = read_json(other_player.get("/team-inbox"))["items"]
    assert (item["kind"], item["team"]["memberCount"]) == ("invitation", 1)


def test_username_ignores_case_spaces_and_at_sign(player, create_client, team):
    invitee = create_client(username="kike")

    player.post(f"/teams/{team.id}/invitations", {"username": " @Kike "})

    assert get_team(invitee, team)["relation"] == "invited"


def test_unknown_username_is_named(player, team):
    response = player.post(f"/teams/{team.id}/invitations", {"username": "nobody"})

    assert response.json()["message"] == "No player has the username @nobody."


def test_repeated_invitation_notifies_once(player, other_player, team):
    for _ in range(2):
        read_json(invite_player(player, team, other_player))

    assert list_notification_titles(other_player) == ["Team invitation"]


def test_repeated_acceptance_adds_one_member(player, other_player, team):
    invite_player(player, team, other_player)

    for _ in range(2):
        read_json(accept_pending(other_player, team, other_player))

    assert list_member_ids(player, team) == [player.id, other_player.id]


def test_captain_cannot_accept_for_the_invitee(player, other_player, team):
    invite_player(player, team, other_player)

    assert accept_pending(player, team, other_player).json()["code"] == "consent_required"


def test_player_cannot_accept_own_request(other_player, team):
    other_player.post(f"/teams/{team.id}/requests")

    assert accept_pending(other_player, team, other_player).json()["code"] == "consent_required"


def test_withdrawn_invitation_cannot_be_accepted(player, other_player, team):
    invite_player(player, team, other_player)

    player.delete(f"/teams/{team.id}/pending/{other_player.id}")

    assert accept_pending(other_player, team, other_player).status_code == 409


def test_third_party_cannot_decline(player, other_player, create_client, team):
    invite_player(player, team, other_player)

    response = create_client().delete(f"/teams/{team.id}/pending/{other_player.id}")

    assert response.status_code == 403


def test_accepted_request_notifies_player(player, other_player, team):
    other_player.post(f"/teams/{team.id}/requests")

    accept_pending(player, team, other_player)

    assert list_notification_titles(other_player) == ["Request accepted"]


def test_invitation_completes_a_request(player, other_player, team):
    other_player.post(f"/teams/{team.id}/requests")

    invite_player(player, team, other_player)

    assert get_team(other_player, team)["relation"] == "member"


def test_block_prevents_invitation_request_and_link(runtime, player, other_player, team):
    block = {"blocker_id": other_player.user.id, "blocked_id": player.user.id}
    with runtime.begin_transaction() as transaction:
        add_entity(transaction, UserBlock, block)

    responses = [
        invite_player(player, team, other_player),
        other_player.post(f"/teams/{team.id}/requests"),
        other_player.post(f"/team-codes/{create_code(player, team)}/join"),
    ]

    assert [response.status_code for response in responses] == [422, 409, 409]


def test_code_ignores_case_and_spaces(player, other_player, team):
    code = create_code(player, team).lower()

    other_player.post(f"/team-codes/{code[:4]} {code[4:]}/join")

    assert get_team(other_player, team)["relation"] == "member"


def test_revoked_code_stays_invalid_after_a_new_one(player, other_player, team):
    code = create_code(player, team)

    player.delete(f"/teams/{team.id}/invite-link")
    create_code(player, team)

    assert other_player.post(f"/team-codes/{code}/join").status_code == 404


def test_removed_member_cannot_return_with_code(player, other_player):
    team = create_team(player, other_player)
    player.delete(f"/teams/{team.id}/members/{other_player.id}")

    response = other_player.post(f"/team-codes/{create_code(player, team)}/join")

    assert response.json()["code"] == "removed_from_team"


def test_only_captain_sees_link_and_pending_players(player, other_player, create_client):
    team = create_team(player, other_player)
    create_code(player, team)
    invite_player(player, team, create_client())

    body = get_team(other_player, team)

    assert (body["inviteLink"], body["pendingMemberships"]) == (None, [])


def test_concurrent_joins_stop_at_30_players(player, create_client):
    team = create_team(player, member_count=28)
    path = f"/team-codes/{create_code(player, team)}/join"
    clients = [create_client() for _ in range(8)]

    with ThreadPoolExecutor(len(clients)) as executor:
        status_codes = list(executor.map(lambda client: client.post(path).status_code, clients))

    assert sorted(status_codes) == [200] * 2 + [422] * 6
    assert len(list_member_ids(player, team)) == 30


def test_invite_page_shows_code_store_link_and_escaped_name(
    runtime, anonymous_client, player, monkeypatch
):
    monkeypatch.setattr(runtime.settings, "app_store_url", "https://store.test/kickslot")
    code = create_code(player, create_team(player, name="<b>Wolves</b>"))

    text = anonymous_client.get(f"/join/{code}").text

    assert f"kickslot://join/{code}" in text
    assert "https://store.test/kickslot" in text
    assert "&lt;b&gt;Wolves" in text


@pytest.mark.parametrize("code", ["ABCD2345", "%00"])
def test_invite_page_of_unknown_code_is_not_found(anonymous_client, code):
    assert anonymous_client.get(f"/join/{code}").status_code == 404
