from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import NullPool, create_engine, text

from tests.support.client import read_json


@contextmanager
def stop_database(runtime):
    """Close the connections of the tests' database, and refuse new ones until the block ends."""
    url = runtime.engine.url
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    terminate_statement = text(
        "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
        " WHERE datname = :name AND backend_type = 'client backend'"
    )
    with engine.connect() as connection:
        connection.execute(text(f'ALTER DATABASE "{url.database}" ALLOW_CONNECTIONS false'))
        try:
            connection.execute(terminate_statement, {"name": url.database})
            yield
        finally:
            connection.execute(text(f'ALTER DATABASE "{url.database}" ALLOW_CONNECTIONS true'))


def test_request_gets_503(runtime, player):
    with stop_database(runtime):
        response = player.get("/fields")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_process_is_live_but_not_ready(runtime, anonymous_client):
    with stop_database(runtime):
        responses = [anonymous_client.get(path) for path in ("/health/live", "/health/ready")]

    assert [response.status_code for response in responses] == [200, 503]


def test_socket_is_told_to_retry(runtime, player):
    with (
        stop_database(runtime),
        player.open_socket() as socket,
        pytest.raises(WebSocketDisconnect) as error,
    ):
        socket.receive_json()

    assert error.value.code == 1013


def test_first_request_after_a_restart_succeeds(runtime, anonymous_client):
    with stop_database(runtime):
        assert runtime.engine.pool.checkedin() > 0

    assert read_json(anonymous_client.get("/health/ready")) == {"status": "ok"}
