from uuid import uuid4

from tests.support.chat import add_messages, list_chat_notifications, list_texts
from tests.support.client import read_json
from tests.support.teams import create_team, get_team


def block_player(client, blocked):
    return client.put(f"/me/blocked-players/{blocked.id}")


def list_blocked_ids(client):
    return [user["id"] for user in read_json(client.get("/me/blocked-players"))["items"]]


def invite_player(captain, team, player):
    return captain.post(f"/teams/{team.id}/invitations", {"username": player.user.username})


def test_repeated_block_is_listed_once(player, other_player):
    block_player(player, other_player)
    block_player(player, other_player)

    assert list_blocked_ids(player) == [other_player.id]


def test_blocked_player_cannot_tell(player, other_player):
    block_player(player, other_player)

    assert list_blocked_ids(other_player) == []
    assert read_json(other_player.get(f"/me/blocked-players/{player.id}")) == {"isBlocked": False}


def test_blocked_player_cannot_undo_the_block(player, other_player):
    block_player(player, other_player)

    other_player.delete(f"/me/blocked-players/{player.id}")

    assert read_json(player.get(f"/me/blocked-players/{other_player.id}")) == {"isBlocked": True}


def test_block_hides_messages_until_it_is_undone(runtime, player, other_player):
    team = create_team(player, other_player)
    add_messages(runtime, other_player, team.id, "Hello")

    block_player(player, other_player)
    texts_while_blocked = list_texts(player, team.id)
    player.delete(f"/me/blocked-players/{other_player.id}")

    assert (texts_while_blocked, list_texts(player, team.id)) == ([], ["Hello"])


def test_block_stops_invitations(player, other_player):
    block_player(player, other_player)

    assert invite_player(other_player, create_team(other_player), player).status_code == 422


def test_block_withdraws_a_pending_invitation(player, other_player):
    team = create_team(other_player)
    read_json(invite_player(other_player, team, player))

    block_player(player, other_player)

    assert get_team(player, team)["relation"] != "invited"


def test_blocking_oneself_is_refused(player):
    assert block_player(player, player).status_code == 422


def test_blocking_an_unknown_player_is_not_found(player):
    assert player.put(f"/me/blocked-players/{uuid4()}").status_code == 404


def test_block_removes_their_chat_notification(runtime, player, other_player):
    add_messages(runtime, other_player, create_team(player, other_player).id, "Hello")

    block_player(player, other_player)

    assert list_chat_notifications(player) == []


def test_suspended_player_can_be_blocked(clock, create_client, player):
    suspended_player = create_client(suspended_at=clock.get_time())

    block_player(player, suspended_player)

    assert list_blocked_ids(player) == [suspended_player.id]
