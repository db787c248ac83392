from datetime import timedelta

import pytest

from tests.support.chat import add_messages, list_chat_notifications, open_chat, wait_for_pong
from tests.support.client import read_json


def test_notifications_collapse_and_skip_the_sender(runtime, player, other_player, team):
    add_messages(runtime, other_player, team.id, "First", "Second\nline")

    [notification] = list_chat_notifications(player)
    assert (notification["title"], notification["body"]) == ("North Wolves", "Marta: Second line")
    assert notification["link"] == f"/chats/{team.id}"
    assert list_chat_notifications(other_player) == []


def test_heartbeat_keeps_an_open_chat_from_notifying(runtime, player, other_player, team, clock):
    with player.open_socket() as socket:
        open_chat(socket, team.id)
        clock.advance_time(timedelta(minutes=1))
        wait_for_pong(socket)

        add_messages(runtime, other_player, team.id, "Hello")

    assert list_chat_notifications(player) == []


def test_presence_expires_without_a_heartbeat(runtime, player, other_player, team, clock):
    with player.open_socket() as socket:
        open_chat(socket, team.id)
        clock.advance_time(timedelta(minutes=1))

        add_messages(runtime, other_player, team.id, "Hello")

    assert len(list_chat_notifications(player)) == 1


def test_closed_chat_notifies(runtime, player, other_player, team):
    with player.open_socket() as socket:
        open_chat(socket, team.id)
        socket.send_json({"type": "unsubscribe", "data": {"channel": f"chat:{team.id}"}})
        wait_for_pong(socket)

        add_messages(runtime, other_player, team.id, "Hello")

    assert len(list_chat_notifications(player)) == 1


def test_closed_socket_notifies(runtime, player, other_player, team):
    with player.open_socket() as socket:
        open_chat(socket, team.id)

    add_messages(runtime, other_player, team.id, "Hello")

    assert len(list_chat_notifications(player)) == 1


@pytest.mark.parametrize(("sequence", "is_read"), [(1, False), (2, True)])
def test_reading_to_the_end_marks_the_notification_read(
    runtime, player, other_player, team, sequence, is_read
):
    add_messages(runtime, other_player, team.id, "First", "Second")

    read_json(player.post(f"/chats/{team.id}/read", {"sequence": sequence}))

    [notification] = list_chat_notifications(player)
    assert (notification["readAt"] is not None) == is_read
