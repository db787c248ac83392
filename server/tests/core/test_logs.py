import json
import logging
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from kickslot.core.logs import JsonFormatter


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "kickslot")
    with patch.object(caplog.handler, "formatter", JsonFormatter()):
        yield lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_with_the_id_of_its_response(player, read_log):
    response = player.get("/me")

    (entry,) = read_log()
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status_code"]) == ("GET", "/me", 200)


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-id-1", True), ('"}{ x', False)])
def test_only_a_plain_request_id_is_taken_from_the_proxy(anonymous_client, request_id, is_kept):
    response = anonymous_client.get("/health/live", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) == is_kept


@pytest.mark.parametrize(
    ("url", "secret", "expected_route"),
    [
        ("/fields?lat=40.4637&lng=-3.69", "40.4637", "/fields"),
        ("/team-codes/K7PQW2ZX", "K7PQW2ZX", "/team-codes/{code}"),
        ("/join/K7PQW2ZX", "K7PQW2ZX", "/join/{code}"),
        ("/calendar/matches.ics?key=K7PQW2ZX", "K7PQW2ZX", "/calendar/matches.ics"),
        ("/unknown/K7PQW2ZX", "K7PQW2ZX", None),
    ],
)
def test_log_omits_the_url_and_the_token(player, read_log, url, secret, expected_route):
    player.request("GET", url)

    (entry,) = read_log()
    assert entry["route"] == expected_route
    assert secret not in str(entry)
    assert player.headers["Authorization"].split()[1] not in str(entry)


def test_database_error_omits_the_row(runtime, player, read_log):
    with pytest.raises(IntegrityError) as error, runtime.begin_transaction() as transaction:
        transaction.session.execute(text("UPDATE users SET created_at = NULL"))

    logging.getLogger("kickslot").error("failed", exc_info=error.value)

    (entry,) = read_log()
    assert "NotNullViolation" in entry["exception"]
    assert player.user.email not in entry["exception"]


def test_unexpected_exception_gets_the_json_error(runtime, anonymous_client):
    client = TestClient(anonymous_client.app, raise_server_exceptions=False)

    with patch.object(runtime, "begin_read", side_effect=ZeroDivisionError("internal detail")):
        response = client.get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text
    assert response.headers["X-Request-ID"]
