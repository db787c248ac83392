from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from kickslot.accounts.models import EmailCode
from tests.support.accounts import (
    map_errors_by_field,
    request_email_code,
    sign_in_by_email,
    submit_email_code,
)
from tests.support.client import read_json
from tests.support.clock import START_TIME

EMAIL = "alex@kickslot.test"


@pytest.fixture
def code(anonymous_client, inbox):
    return request_email_code(anonymous_client, inbox, EMAIL)


@pytest.fixture
def submit_code(anonymous_client):
    return partial(submit_email_code, anonymous_client, EMAIL)


@pytest.fixture
def request_code(anonymous_client):
    return lambda email=EMAIL: anonymous_client.post("/auth/email-codes", json={"email": email})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_first_sign_in_creates_account_that_needs_onboarding(code, submit_code):
    user = read_json(submit_code(code))["user"]

    assert (user["email"], user["isOnboarded"]) == (EMAIL, False)


def test_email_is_trimmed_and_compared_without_case(anonymous_client, inbox, player):
    response = sign_in_by_email(anonymous_client, inbox, f" {player.user.email.upper()} ")

    assert read_json(response)["user"]["id"] == player.id


def test_code_may_contain_spaces(code, submit_code):
    assert submit_code(f" {code[:3]} {code[3:]} ").status_code == 200


def test_code_is_stored_hashed(runtime, code):
    with runtime.begin_read() as transaction:
        code_hash = transaction.session.scalars(select(EmailCode.code_hash)).one()

    assert code not in code_hash


def test_concurrent_submissions_use_code_once(code, submit_code):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(submit_code, [code] * 4))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_is_valid_for_10_minutes(code, submit_code, clock, elapsed_seconds, expected_status):
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    assert submit_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(code, submit_code, wrong_count, expected_status):
    for _ in range(wrong_count):
        submit_code(build_wrong_code(code))

    assert submit_code(code).status_code == expected_status


def test_new_code_replaces_earlier_one(anonymous_client, inbox, submit_code, monkeypatch):
    random_numbers = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    codes = [request_email_code(anonymous_client, inbox, EMAIL) for _ in range(2)]

    assert [submit_code(code).status_code for code in codes] == [422, 200]


def test_code_does_not_sign_in_another_address(anonymous_client, code, player):
    assert submit_email_code(anonymous_client, player.user.email, code).status_code == 422


def test_reply_does_not_reveal_whether_account_exists(request_code, player):
    responses = [request_code(EMAIL), request_code(player.user.email)]

    assert {(response.status_code, response.text) for response in responses} == {(204, "")}


def test_sixth_code_in_an_hour_is_refused(request_code, inbox, clock, run_jobs):
    for _ in range(5):
        request_code()
    clock.advance_time(timedelta(minutes=59))
    run_jobs()

    response = request_code(EMAIL.upper())

    assert response.status_code == 429
    assert "5 codes an hour" in response.json()["message"]
    assert len(inbox.list_messages("email")) == 5


def test_address_limit_ends_after_an_hour(request_code, clock):
    for _ in range(5):
        request_code()
    clock.advance_time(timedelta(hours=1))

    assert request_code().status_code == 204


def test_client_limit_spans_addresses(runtime, request_code, monkeypatch):
    monkeypatch.setattr(runtime.settings, "email_codes_per_client_hour", 2)

    responses = [request_code(f"user{index}@kickslot.test") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize("email", ["", "alex", "a@b.test\nBcc: c@d.test", "a" * 300 + "@b.test"])
def test_invalid_email_is_refused(request_code, email):
    assert list(map_errors_by_field(request_code(email))) == ["email"]


@pytest.mark.parametrize("invalid_code", ["", "12345", "1234567", "abcdef"])
def test_malformed_code_is_refused(submit_code, invalid_code):
    errors = map_errors_by_field(submit_code(invalid_code))

    assert errors == {"code": "Enter the 6 digits from the email."}


def test_suspended_account_cannot_sign_in(create_client, code, submit_code):
    create_client(email=EMAIL, suspended_at=START_TIME)

    response = submit_code(code)

    assert (response.status_code, response.json()["code"]) == (403, "suspended")
