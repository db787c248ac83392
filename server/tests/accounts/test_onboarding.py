from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from dev import factories
from kickslot.accounts.service import get_or_create_user
from tests.support.accounts import map_errors_by_field
from tests.support.client import ApiClient, read_json


@pytest.fixture
def create_new_user(runtime, anonymous_client):
    def create_new_user():
        with runtime.begin_transaction() as transaction:
            user = get_or_create_user(transaction, f"{uuid4().hex}@kickslot.test")
            return ApiClient(anonymous_client, user, factories.issue_fixed_token(transaction, user))

    return create_new_user


@pytest.fixture
def new_user(create_new_user):
    return create_new_user()


@pytest.fixture
def submit_onboarding(region):
    valid_body = {
        "username": "alex",
        "nickname": "Alex",
        "regionId": str(region.id),
        "acceptsTerms": True,
        "confirmsAge": True,
    }
    return lambda client, **values: client.post("/me/onboarding", valid_body | values)


@pytest.mark.parametrize("role", ["player", "owner"])
def test_onboarding_sets_chosen_role(new_user, submit_onboarding, role):
    account = read_json(submit_onboarding(new_user, role=role))

    assert (account["role"], account["isOnboarded"]) == (role, True)


def test_username_is_normalized(new_user, submit_onboarding):
    account = read_json(submit_onboarding(new_user, username=" @Alex_10 "))

    assert account["username"] == "alex_10"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("role", "admin"),
        ("acceptsTerms", False),
        ("confirmsAge", False),
        ("username", "al"),
        ("username", "a" * 21),
        ("username", "alex smith"),
        ("nickname", "  "),
        ("nickname", "a" * 41),
        ("nickname", "a\0"),
        ("regionId", "00000000-0000-0000-0000-000000000000"),
    ],
)
def test_invalid_input_is_named_and_stores_nothing(new_user, submit_onboarding, name, value):
    response = submit_onboarding(new_user, **{name: value})

    assert list(map_errors_by_field(response)) == [name]
    assert read_json(new_user.get("/me"))["username"] is None


def test_username_is_unique_without_case(create_client, new_user, submit_onboarding):
    create_client(username="alex")

    errors = map_errors_by_field(submit_onboarding(new_user, username="ALEX"))

    assert errors == {"username": "That username is taken. Try another."}


def test_concurrent_sign_ups_get_one_username_once(create_new_user, submit_onboarding):
    clients = [create_new_user() for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(submit_onboarding, clients))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_repeated_onboarding_changes_nothing(new_user, submit_onboarding):
    account = read_json(submit_onboarding(new_user))

    assert read_json(submit_onboarding(new_user, role="owner")) == account


def test_other_operations_require_onboarding(new_user):
    response = new_user.get("/fields")

    assert (response.status_code, response.json()["code"]) == (403, "onboarding_required")


def test_account_update_changes_nickname_but_not_role(player):
    account = read_json(player.patch("/me", {"nickname": " Núñez ", "role": "admin"}))

    assert (account["nickname"], account["role"]) == ("Núñez", "player")
