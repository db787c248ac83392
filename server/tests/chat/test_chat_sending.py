import pytest
from redis import RedisError

from tests.support.chat import list_texts, receive_reply, send_text


def test_member_receives_the_stored_message(player, other_player, team):
    with player.open_socket() as socket, other_player.open_socket() as other_socket:
        receive_reply(other_socket, "connected")

        reply = send_text(socket, team.id, "  <b>Bring bibs</b> ⚽ ")

        assert receive_reply(other_socket, "chat.message")["data"] == reply["data"]
    assert list_texts(other_player, team.id) == ["<b>Bring bibs</b> ⚽"]


def test_retry_returns_the_first_message(player, team):
    with player.open_socket() as socket:
        replies = [send_text(socket, team.id, "Hello", "client-1") for _ in range(2)]

    assert replies[0] == replies[1]
    assert list_texts(player, team.id) == ["Hello"]


def test_client_id_is_scoped_to_its_sender(player, other_player, team):
    for sender, text in [(player, "First"), (other_player, "Second")]:
        with sender.open_socket() as socket:
            send_text(socket, team.id, text, "client-1")

    assert list_texts(player, team.id) == ["First", "Second"]


def test_text_of_1000_characters_is_accepted(player, team):
    with player.open_socket() as socket:
        assert send_text(socket, team.id, "😀" * 1000)["type"] == "chat.accepted"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [("x" * 1001, "A message has at most 1,000 characters."), (" \n", "Write a message first.")],
    ids=["too_long", "blank"],
)
def test_invalid_text_is_rejected_with_its_client_id(player, team, text, expected_message):
    with player.open_socket() as socket:
        data = send_text(socket, team.id, text, "client-1")["data"]

    assert data == {"clientId": "client-1", "code": "invalid_input", "message": expected_message}
    assert list_texts(player, team.id) == []


def test_rate_limit_rejects_a_new_message_but_not_a_retry(player, team):
    with player.open_socket() as socket:
        for index in range(30):
            send_text(socket, team.id, "Hello", f"client-{index}")

        new_reply = send_text(socket, team.id, "Hello")
        retry_reply = send_text(socket, team.id, "Hello", "client-29")

    assert new_reply["data"]["message"] == "You can send 30 messages a minute. Wait a moment."
    assert retry_reply["data"]["sequence"] == 30


def test_message_is_accepted_without_redis(runtime, player, team, monkeypatch):
    def raise_redis_error(*arguments):
        raise RedisError

    monkeypatch.setattr(runtime.rate_limiter, "hit", raise_redis_error)

    with player.open_socket() as socket:
        assert send_text(socket, team.id, "Hello")["type"] == "chat.accepted"
