from datetime import timedelta

import pytest

from tests.support.chat import add_messages, get_unread_count
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.teams import create_match, create_team


def test_history_pages_are_stable_while_messages_arrive(runtime, player, team):
    path = f"/chats/{team.id}/messages"
    add_messages(runtime, player, team.id, "1", "2", "3")
    first_page = read_json(player.get(path, limit=2))
    add_messages(runtime, player, team.id, "4")

    second_page = read_json(player.get(path, limit=2, cursor=first_page["nextCursor"]))

    messages = first_page["items"] + second_page["items"]
    assert [message["sequence"] for message in messages] == [3, 2, 1]
    assert second_page["nextCursor"] is None


def test_unread_count_is_per_conversation_and_skips_own_messages(
    runtime, player, other_player, team
):
    add_messages(runtime, player, team.id, "1", "2")
    add_messages(runtime, other_player, team.id, "Own")
    add_messages(runtime, player, create_team(player, other_player).id, "1")

    assert get_unread_count(other_player) == 3
    assert get_unread_count(other_player, conversationId=team.id) == 2


@pytest.mark.parametrize(("sequences", "expected_count"), [([1], 2), ([2, 1], 1), ([99], 1)])
def test_read_marker_moves_forward_up_to_the_last_message(
    runtime, player, other_player, team, sequences, expected_count
):
    add_messages(runtime, player, team.id, "1", "2")

    for sequence in sequences:
        read_json(other_player.post(f"/chats/{team.id}/read", {"sequence": sequence}))
    add_messages(runtime, player, team.id, "3")

    assert get_unread_count(other_player) == expected_count


def test_history_reports_the_readers_own_marker(runtime, player, other_player, team):
    add_messages(runtime, player, team.id, "1", "2")

    read_json(other_player.post(f"/chats/{team.id}/read", {"sequence": 1}))

    pages = [read_json(user.get(f"/chats/{team.id}/messages")) for user in (player, other_player)]
    assert [page["readSequence"] for page in pages] == [0, 1]


def test_unread_count_stops_at_100(runtime, player, other_player, team):
    add_messages(runtime, player, team.id, *["Hello"] * 101)

    assert get_unread_count(other_player) == 100


def test_conversations_are_paginated_by_latest_activity(
    runtime, player, other_player, processor, field, team, clock
):
    match = create_match(player, processor, field, team)
    clock.advance_time(timedelta(minutes=1))
    add_messages(runtime, player, match["id"], "See you there")

    first_page = read_json(other_player.get("/chats", limit=1))
    second_page = read_json(other_player.get("/chats", limit=1, cursor=first_page["nextCursor"]))

    items = first_page["items"] + second_page["items"]
    assert [(item["id"], item["unreadCount"]) for item in items] == [
        (match["id"], 1),
        (str(team.id), 0),
    ]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("path", ["/chats", "/chats/unread-count", "/chats/{team_id}/messages"])
def test_statement_count_is_independent_of_the_rows(
    runtime, player, create_client, processor, field, team, path
):
    def count_statements():
        with record_statements(runtime) as statements:
            read_json(player.get(path.format(team_id=team.id)))
        return len(statements)

    initial_count = count_statements()
    add_messages(runtime, player, team.id, "1", "2")
    add_messages(runtime, player, create_match(player, processor, field, team)["id"], "1")
    for sender in (create_client(), create_client()):
        add_messages(runtime, sender, create_team(sender, player).id, "1")

    assert count_statements() == initial_count
