import pytest

from dev.factories import add_complex
from kickslot.accounts.models import Role
from tests.support.bookings import build_slot_range, hold_slot
from tests.support.schedule import (
    build_closure,
    build_reservation,
    build_slot,
    enter_bookings,
    get_complex_path,
)

COMPLEX_ACTIONS = [
    "block",
    "unblock",
    "closures",
    "closures/preview",
    "reservations",
    "reservations/preview",
]
BOOKING_OPERATIONS = [
    ("GET", ""),
    ("PUT", "/customer"),
    ("POST", "/cancel"),
    ("POST", "/end-series"),
    ("POST", "/move"),
    ("POST", "/payments"),
    ("DELETE", "/payments/00000000-0000-0000-0000-000000000000"),
]


@pytest.fixture
def other_owner(create_client):
    return create_client(role=Role.OWNER)


@pytest.fixture
def body(field):
    """Passes the validation of every operation."""
    return {
        **build_closure(field),
        **build_reservation(field),
        **build_slot_range(field),
        "slots": [build_slot(field)],
        "amount": "1",
        "expectedBalance": 15000,
    }


def test_other_owner_cannot_read_schedule(other_owner, field):
    assert other_owner.get(f"{get_complex_path(field)}/schedule").status_code == 404


def test_player_cannot_read_schedule(player, field):
    assert player.get(f"{get_complex_path(field)}/schedule").status_code == 403


@pytest.mark.parametrize("action", COMPLEX_ACTIONS)
def test_other_owner_cannot_use_complex(other_owner, field, body, action):
    assert other_owner.post(f"{get_complex_path(field)}/{action}", body).status_code == 404


@pytest.mark.parametrize("action", COMPLEX_ACTIONS)
def test_other_owner_cannot_reach_field_through_own_complex(
    other_owner, runtime, region, body, action
):
    with runtime.begin_transaction() as transaction:
        own_complex = add_complex(transaction, other_owner.user, region)

    response = other_owner.post(f"/owner/complexes/{own_complex.id}/{action}", body)

    assert response.status_code == 404


@pytest.mark.parametrize(("method", "path"), BOOKING_OPERATIONS)
def test_other_owner_cannot_use_booking(owner, other_owner, field, body, method, path):
    [booking] = enter_bookings(owner, field)

    response = other_owner.request(method, f"/owner/bookings/{booking['id']}{path}", json=body)

    assert response.status_code == 404


def test_owner_cannot_read_unconfirmed_hold(owner, player, field):
    hold = hold_slot(player, field)

    assert owner.get(f"/owner/bookings/{hold['id']}").status_code == 404
