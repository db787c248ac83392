from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import func, select, update

from kickslot.accounts.models import AuthSession, EmailCode
from tests.support.client import read_json


def count_rows(runtime, model):
    with runtime.begin_read() as transaction:
        return transaction.session.scalar(select(func.count()).select_from(model))


def set_session_lifetime(runtime, client, lifetime):
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(AuthSession)
            .where(AuthSession.user_id == client.user.id)
            .values(expires_at=transaction.now + lifetime)
        )


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (61, 0)])
def test_email_code_is_purged_after_an_hour(
    runtime, anonymous_client, clock, run_jobs, age_minutes, expected_count
):
    read_json(anonymous_client.post("/auth/email-codes", json={"email": "dani@kickslot.dev"}))
    clock.advance_time(timedelta(minutes=age_minutes))

    run_jobs()

    assert count_rows(runtime, EmailCode) == expected_count


def test_only_expired_sessions_are_purged(runtime, player, other_player, run_jobs):
    set_session_lifetime(runtime, player, timedelta())

    run_jobs()

    assert count_rows(runtime, AuthSession) == 1
    assert other_player.get("/me").status_code == 200


def test_socket_closes_when_its_session_expires(runtime, player, clock):
    lifetime = timedelta(milliseconds=100)
    set_session_lifetime(runtime, player, lifetime)
    with player.open_socket() as socket:
        assert socket.receive_json()["type"] == "connected"

        clock.advance_time(lifetime)

        with pytest.raises(WebSocketDisconnect) as error:
            list(iter(socket.receive_json, None))
    assert error.value.code == 4401
