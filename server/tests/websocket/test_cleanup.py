"""What a socket leaves behind when it ends in the middle of its work."""

from threading import Event

import pytest
from fastapi import WebSocketDisconnect

from kickslot.accounts.models import AuthSession
from kickslot.accounts.sessions import revoke_sessions
from kickslot.chat.presence import add_presence, list_present_user_ids
from kickslot.websocket import frames, router
from tests.support.chat import open_chat
from tests.support.teams import create_team


@pytest.fixture
def sender_ended(monkeypatch):
    sender_ended, send_events = Event(), router.send_events

    async def send_events_then_signal(*arguments):
        try:
            await send_events(*arguments)
        finally:
            sender_ended.set()

    monkeypatch.setattr(router, "send_events", send_events_then_signal)
    return sender_ended


def test_revocation_while_a_chat_opens_leaves_no_presence(
    runtime, player, sender_ended, monkeypatch
):
    team, presence_added = create_team(player), Event()

    def revoke_then_add_presence(*arguments):
        with runtime.begin_transaction() as transaction:
            revoke_sessions(transaction, AuthSession.user_id == player.user.id)
        sender_ended.wait()
        try:
            return add_presence(*arguments)
        finally:
            presence_added.set()

    monkeypatch.setattr(frames, "add_presence", revoke_then_add_presence)

    with player.open_socket() as socket, pytest.raises(WebSocketDisconnect):
        open_chat(socket, team.id)
    presence_added.wait()

    with runtime.begin_read() as transaction:
        assert list_present_user_ids(transaction, team.id) == set()
