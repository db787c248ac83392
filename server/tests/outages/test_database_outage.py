from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import NullPool, create_engine, text

from tests.support.client import read_json

PATHS_BY_POOL = {"sync": "/regions", "async": "/fields"}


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


@pytest.mark.parametrize("path", PATHS_BY_POOL.values(), ids=PATHS_BY_POOL)
def test_request_gets_503(runtime, player, path):
    with stop_database(runtime):
        response = player.get(path)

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


@pytest.mark.parametrize("path", PATHS_BY_POOL.values(), ids=PATHS_BY_POOL)
def test_first_request_after_a_restart_succeeds(runtime, player, path):
    """The first request leaves a connection in the pool, which the restart closes."""
    expected_body = read_json(player.get(path))
    with stop_database(runtime):
        pass

    assert read_json(player.get(path)) == expected_body
