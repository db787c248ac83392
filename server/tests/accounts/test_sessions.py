from datetime import timedelta

import jwt
import pytest

from tests.support.accounts import build_bearer_header, sign_in_by_email
from tests.support.client import read_json


@pytest.fixture
def token(anonymous_client, inbox, player):
    """A second session of `player`."""
    return read_json(sign_in_by_email(anonymous_client, inbox, player.user.email))["token"]


@pytest.fixture
def get_account_status(anonymous_client):
    return lambda token: anonymous_client.get("/me", headers=build_bearer_header(token)).status_code


def test_missing_token_gets_401(anonymous_client):
    response = anonymous_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_malformed_token_gets_401(get_account_status):
    assert get_account_status("not.a.token") == 401


def test_token_with_another_signature_gets_401(token, get_account_status):
    claims = jwt.decode(token, options={"verify_signature": False})
    other_key = jwt.Key.load("another-secret-of-32-or-more-bytes", "HS256")

    assert get_account_status(jwt.encode(claims, other_key, "HS256")) == 401


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_90_days(
    token, get_account_status, clock, elapsed_days, expected_status
):
    clock.advance_time(timedelta(days=elapsed_days))

    assert get_account_status(token) == expected_status


def test_sign_out_revokes_only_its_own_token(player, token, get_account_status):
    read_json(player.post("/auth/sign-out"))

    assert player.get("/me").status_code == 401
    assert get_account_status(token) == 200
