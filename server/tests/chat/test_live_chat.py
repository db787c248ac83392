"""Chat over real sockets, on several API processes."""

import json
from contextlib import ExitStack
from functools import partial

import pytest
from websockets.sync.client import connect

from tests.support.chat import (
    add_messages,
    list_chat_notifications,
    list_texts,
    open_chat,
    receive_reply,
    send_text,
)
from tests.support.live_server import (
    HOST,
    TIMEOUT_SECONDS,
    find_free_port,
    run_concurrently,
    run_module,
    wait_until,
)

pytestmark = pytest.mark.usefixtures("live_server")


class JsonSocket:
    """Gives a real socket the interface of the test client's."""

    def __init__(self, connection):
        self.connection = connection

    def send_json(self, frame):
        self.connection.send(json.dumps(frame))

    def receive_json(self):
        return json.loads(self.connection.recv(TIMEOUT_SECONDS))


@pytest.fixture(scope="module")
def socket_urls(live_server, tmp_path_factory):
    """The live server's URL, and that of a separate API process on the same database."""
    settings = live_server.runtime.settings
    port = find_free_port()
    arguments = f"uvicorn --factory dev.app:create_dev_app --host {HOST} --port {port}".split()
    log_path = tmp_path_factory.mktemp("second_server") / "uvicorn.log"
    with run_module(arguments, settings, log_path):
        wait_until(lambda: "Uvicorn running" in log_path.read_text())
        yield [f"{settings.public_url.replace('http', 'ws')}/socket", f"ws://{HOST}:{port}/socket"]


@pytest.fixture
def open_socket(socket_urls):
    with ExitStack() as stack:

        def open_socket(client, server_index):
            connection = connect(
                socket_urls[server_index],
                additional_headers=client.headers,
                proxy=None,
                max_queue=None,
            )
            socket = JsonSocket(stack.enter_context(connection))
            receive_reply(socket, "connected")
            return socket

        yield open_socket


def receive_text_from(socket, sender):
    while (message := receive_reply(socket, "chat.message")["data"])["sender"]["id"] != sender.id:
        pass
    return message["text"]


def test_users_on_different_processes_see_each_other(player, other_player, team, open_socket):
    socket, other_socket = open_socket(player, 0), open_socket(other_player, 1)

    send_text(socket, team.id, "Saturday?")
    question = receive_text_from(other_socket, player)
    send_text(other_socket, team.id, "I'm in")

    assert (question, receive_text_from(socket, other_player)) == ("Saturday?", "I'm in")


def test_chat_open_on_another_process_is_not_notified(
    runtime, player, other_player, team, open_socket
):
    open_chat(open_socket(other_player, 1), team.id)

    add_messages(runtime, player, team.id, "Hello")

    assert list_chat_notifications(other_player) == []


def test_concurrent_sends_get_gapless_sequences_in_order(player, other_player, team, open_socket):
    sockets = [open_socket(user, index) for user in (player, other_player) for index in (0, 1)]

    def send_messages(socket):
        return [send_text(socket, team.id, "Hello")["data"]["sequence"] for _ in range(10)]

    results = run_concurrently([partial(send_messages, socket) for socket in sockets])

    assert all(sequences == sorted(sequences) for sequences in results)
    assert sorted(sequence for sequences in results for sequence in sequences) == [*range(1, 41)]


def test_concurrent_retries_store_one_message(player, team, open_socket):
    sockets = [open_socket(player, index % 2) for index in range(6)]

    replies = run_concurrently(
        [partial(send_text, socket, team.id, "Hello", "client-1") for socket in sockets]
    )

    assert {reply["data"]["sequence"] for reply in replies} == {1}
    assert list_texts(player, team.id) == ["Hello"]
