import socket
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient

from kickslot.app import create_app
from tests.support.bookings import create_paid_booking, get_slot_status
from tests.support.client import read_json

CLIENT_CODE_LIMIT = 2


@pytest.fixture(params=["refusing", "hung"])
def server(session_client, request):
    """An app whose Redis address is a socket of this test that refuses, or never answers."""
    runtime = session_client.app.state.runtime
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if request.param == "hung":
            redis_socket.listen()
        changes = {
            "redis_url": f"redis://127.0.0.1:{redis_socket.getsockname()[1]}/0",
            "email_codes_per_client_hour": CLIENT_CODE_LIMIT,
        }
        app = create_app(runtime.settings.model_copy(update=changes), runtime.adapters)
        # The `runtime` fixture resets the counters in Redis.
        with (
            patch.object(app.state.runtime.rate_limiter.storage, "reset"),
            TestClient(app) as client,
        ):
            yield client, app.state.runtime


def test_browsing_and_booking_work(player, processor, field):
    (listed_field,) = read_json(player.get("/fields"))["items"]

    booking = create_paid_booking(player, processor, field)

    assert listed_field["id"] == str(field.id)
    assert (booking["status"], get_slot_status(player, field)) == ("confirmed", "booked")


def test_email_codes_keep_their_per_client_limit(anonymous_client):
    responses = [
        anonymous_client.post("/auth/email-codes", json={"email": f"player{index}@kickslot.dev"})
        for index in range(CLIENT_CODE_LIMIT + 1)
    ]

    assert [response.is_success for response in responses] == [True, True, False]
    assert responses[-1].status_code == 429


def test_process_stays_ready(anonymous_client):
    assert read_json(anonymous_client.get("/health/ready")) == {"status": "degraded"}
