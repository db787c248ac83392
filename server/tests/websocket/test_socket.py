from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect

from kickslot.accounts.models import AuthSession
from kickslot.accounts.sessions import revoke_sessions
from kickslot.websocket import router
from kickslot.websocket.schemas import MAX_FRAME_BYTES
from tests.support.bookings import create_paid_booking, hold_slot, start_payment


def receive_events_until(socket, event_type):
    events = [socket.receive_json()]
    while events[-1]["type"] != event_type:
        events.append(socket.receive_json())
    return events


def receive_event(socket, event_type):
    return receive_events_until(socket, event_type)[-1]["data"]


def send_subscription(socket, channel, frame_type="subscribe"):
    socket.send_json({"type": frame_type, "data": {"channel": channel}})


def subscribe_to_field(socket, field_id):
    send_subscription(socket, f"field:{field_id}")
    receive_event(socket, "subscribed")


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error:
        receive_event(socket, event_type=None)
    return error.value.code


def test_hold_publishes_slot_update(player, other_player, field):
    with other_player.open_socket() as socket:
        subscribe_to_field(socket, field.id)

        hold_slot(player, field)

        assert receive_event(socket, "slot.updated") == {
            "fieldId": str(field.id),
            "start": "2027-01-16T19:00:00+01:00",
            "end": "2027-01-16T20:00:00+01:00",
            "status": "held",
        }


def test_other_users_receive_only_slot_updates(player, other_player, processor, field):
    with other_player.open_socket() as socket:
        subscribe_to_field(socket, field.id)

        booking = create_paid_booking(player, processor, field)
        player.post(f"/bookings/{booking['id']}/cancel")

        events = [socket.receive_json() for _ in range(3)]
    assert [event["data"]["status"] for event in events] == ["held", "booked", "free"]


def test_approval_publishes_payment_confirmed(player, processor, field):
    payment = start_payment(player, hold_slot(player, field))
    with player.open_socket() as socket:
        receive_event(socket, "connected")

        processor.approve(payment)

        data = receive_event(socket, "payment.confirmed")
    assert data == {"paymentId": payment["id"], "bookingId": payment["bookingId"]}


def test_unsubscribed_field_sends_no_update(player, other_player, field, create_field):
    other_field = create_field()
    with other_player.open_socket() as socket:
        subscribe_to_field(socket, field.id)
        send_subscription(socket, f"field:{field.id}", "unsubscribe")
        subscribe_to_field(socket, other_field.id)

        hold_slot(player, field)
        hold_slot(player, other_field)

        assert receive_event(socket, "slot.updated")["fieldId"] == str(other_field.id)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_bad_token_closes_with_4401(anonymous_client, headers):
    with anonymous_client.websocket_connect("/socket", headers=dict(headers)) as socket:
        assert receive_close_code(socket) == 4401


def test_sign_out_closes_with_4401(player):
    with player.open_socket() as socket:
        receive_event(socket, "connected")

        player.post("/auth/sign-out")

        assert receive_close_code(socket) == 4401


def test_revocation_during_the_handshake_closes_with_4401(player, monkeypatch):
    authenticate_token = router.authenticate_token

    async def authenticate_then_revoke(runtime, token):
        caller = await authenticate_token(runtime, token)
        with runtime.begin_transaction() as transaction:
            revoke_sessions(transaction, AuthSession.id == caller.session_id)
            # Simulates a revocation event that was relayed before the subscription.
            transaction.commit_callbacks.clear()
        return caller

    monkeypatch.setattr(router, "authenticate_token", authenticate_then_revoke)

    with player.open_socket() as socket, pytest.raises(WebSocketDisconnect) as error:
        socket.receive_json()

    assert error.value.code == 4401


def test_another_users_channel_is_refused(player, other_player):
    with player.open_socket() as socket:
        send_subscription(socket, f"user:{other_player.id}")

        assert receive_event(socket, "error")["code"] == "invalid_frame"


@pytest.mark.parametrize("content", [b"", b"\xff", b"[]", b"x" * MAX_FRAME_BYTES], ids=len)
def test_invalid_frame_gets_an_error_and_the_socket_stays_open(player, content):
    with player.open_socket() as socket:
        socket.send_bytes(content)
        socket.send_json({"type": "ping"})

        assert receive_events_until(socket, "pong")[-2]["data"]["code"] == "invalid_frame"


def test_oversized_frame_closes_with_1009(player):
    with player.open_socket() as socket:
        receive_event(socket, "connected")

        socket.send_text("x" * (MAX_FRAME_BYTES + 1))

        assert receive_close_code(socket) == 1009


def test_socket_follows_at_most_100_fields(player):
    with player.open_socket() as socket:
        for _ in range(101):
            send_subscription(socket, f"field:{uuid4()}")

        event_types = [event["type"] for event in receive_events_until(socket, "error")]

    assert event_types.count("subscribed") == 100
