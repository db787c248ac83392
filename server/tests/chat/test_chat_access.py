import pytest
from sqlalchemy import update

from kickslot.chat.models import ChatMessage
from kickslot.safety.models import UserBlock
from tests.support.chat import (
    add_messages,
    get_unread_count,
    list_chat_notifications,
    list_texts,
    open_chat,
    receive_reply,
    send_text,
)
from tests.support.client import read_json
from tests.support.teams import create_match, create_team


@pytest.fixture(params=["team", "match"])
def conversation_id(request, player, processor, field, team):
    return (
        team.id if request.param == "team" else create_match(player, processor, field, team)["id"]
    )


def receive_next_text(runtime, socket, reader):
    """Events arrive in order, so this returns "Marker" unless an earlier message was delivered."""
    add_messages(runtime, reader, create_team(reader).id, "Marker")
    return receive_reply(socket, "chat.message")["data"]["text"]


def block_user(runtime, blocker, blocked):
    with runtime.begin_transaction() as transaction:
        user_ids = {"blocker_id": blocker.user.id, "blocked_id": blocked.user.id}
        transaction.session.add(UserBlock(created_at=transaction.now, **user_ids))


def test_non_member_cannot_read(runtime, player, create_client, conversation_id):
    add_messages(runtime, player, conversation_id, "Private")
    non_member = create_client()

    responses = [
        non_member.get(f"/chats/{conversation_id}"),
        non_member.get(f"/chats/{conversation_id}/messages"),
        non_member.post(f"/chats/{conversation_id}/read", {"sequence": 1}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
    assert read_json(non_member.get("/chats"))["items"] == []
    assert get_unread_count(non_member, conversationId=conversation_id) == 0


def test_non_member_can_neither_send_nor_subscribe(player, create_client, conversation_id):
    with create_client().open_socket() as socket:
        replies = [send_text(socket, conversation_id, "Hello"), open_chat(socket, conversation_id)]

    assert [reply["data"]["code"] for reply in replies] == ["not_found", "not_found"]
    assert list_texts(player, conversation_id) == []


def test_removed_member_loses_the_chat_on_an_open_socket(
    runtime, player, other_player, team, conversation_id
):
    with other_player.open_socket() as socket:
        open_chat(socket, conversation_id)

        read_json(player.delete(f"/teams/{team.id}/members/{other_player.id}"))
        add_messages(runtime, player, conversation_id, "Private")

        assert receive_next_text(runtime, socket, other_player) == "Marker"
        assert send_text(socket, conversation_id, "Hello")["type"] == "chat.rejected"
    assert other_player.get(f"/chats/{conversation_id}/messages").status_code == 404


def test_both_teams_share_the_match_chat(runtime, player, create_client, processor, field, team):
    opponent = create_client()
    match = create_match(player, processor, field, team, create_team(opponent, name="Rovers"))

    add_messages(runtime, player, match["id"], "We wear blue")
    add_messages(runtime, opponent, match["id"], "We wear red")

    assert list_texts(opponent, match["id"]) == ["We wear blue", "We wear red"]


def test_blocked_sender_is_left_out_for_the_blocker(runtime, player, other_player, team):
    block_user(runtime, other_player, player)
    with other_player.open_socket() as socket:
        receive_reply(socket, "connected")

        add_messages(runtime, player, team.id, "Blocked")

        assert receive_next_text(runtime, socket, other_player) == "Marker"
    assert list_texts(other_player, team.id) == []
    assert get_unread_count(other_player) == 0
    assert list_chat_notifications(other_player) == []


def test_blocked_user_still_reads_the_blocker(runtime, player, other_player, team):
    block_user(runtime, other_player, player)

    add_messages(runtime, other_player, team.id, "Hello")

    assert list_texts(player, team.id) == ["Hello"]


def test_hidden_message_is_left_out_but_keeps_its_sequence(runtime, player, other_player, team):
    add_messages(runtime, player, team.id, "Visible", "Hidden")

    with runtime.begin_transaction() as transaction:
        statement = update(ChatMessage).filter_by(sequence=2).values(hidden_at=transaction.now)
        transaction.session.execute(statement)

    page = read_json(other_player.get(f"/chats/{team.id}/messages"))
    [conversation] = read_json(other_player.get("/chats"))["items"]
    assert (page["items"], page["lastSequence"]) == ([conversation["lastMessage"]], 2)
    assert (conversation["lastMessage"]["text"], conversation["unreadCount"]) == ("Visible", 1)
