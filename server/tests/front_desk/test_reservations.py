from datetime import timedelta

import pytest

from tests.support.accounts import map_errors_by_field
from tests.support.bookings import (
    SATURDAY_EVENING,
    build_slot_range,
    get_slot_status,
    hold_slot,
)
from tests.support.client import read_json
from tests.support.schedule import (
    ONE_HOUR,
    enter_bookings,
    get_owner_booking,
    request_block,
    request_reservation,
)


def test_phone_booking_is_confirmed_without_fee(owner, player, field):
    [booking] = enter_bookings(owner, field)

    assert (booking["status"], booking["fee"], booking["balance"]) == ("confirmed", 0, 15000)
    assert get_slot_status(player, field) == "booked"


@pytest.mark.parametrize(("text", "expected_total"), [("45,50", 4550), (" 45.5 ", 4550), ("0", 0)])
def test_agreed_price_replaces_field_price(owner, field, text, expected_total):
    [booking] = enter_bookings(owner, field, agreedPrice=text)

    assert booking["total"] == expected_total


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("customerName", " "),
        ("customerPhone", "call me"),
        ("username", "nobody_here"),
        ("agreedPrice", "1,234"),
        ("weekCount", 53),
    ],
)
def test_invalid_input_is_named_and_books_nothing(owner, player, field, name, value):
    response = request_reservation(owner, field, **{name: value})

    assert list(map_errors_by_field(response)) == [name]
    assert get_slot_status(player, field) == "free"


def test_overlapping_periods_are_refused(owner, field):
    response = request_reservation(owner, field, periods=[build_slot_range(field)] * 2)

    assert response.status_code == 422


def test_walk_in_can_be_entered_during_its_slot(owner, field, clock):
    clock.set_time(SATURDAY_EVENING + timedelta(minutes=59))

    assert request_reservation(owner, field, customerPhone="").status_code == 201


def test_finished_slot_cannot_be_entered(owner, field, clock):
    clock.set_time(SATURDAY_EVENING + ONE_HOUR)

    assert request_reservation(owner, field).json()["code"] == "slot_ended"


def test_unpublished_complex_takes_bookings(owner, create_field):
    field = create_field({"published_at": None, "payout_verified_at": None})

    assert request_reservation(owner, field).status_code == 201


def test_deactivated_field_takes_no_booking(owner, create_field):
    field = create_field(is_active=False)

    assert request_reservation(owner, field).json()["code"] == "field_inactive"


def test_held_slot_is_refused(owner, player, field):
    hold_slot(player, field)

    assert request_reservation(owner, field).json()["code"] == "slot_held"


def test_blocked_slot_is_refused(owner, field):
    request_block(owner, field)

    assert request_reservation(owner, field).json()["code"] == "slot_blocked"


def test_retry_returns_the_same_reservation(owner, field):
    reservation = read_json(request_reservation(owner, field, idempotencyKey="same"))

    response = request_reservation(owner, field, idempotencyKey="same")

    assert response.json() == reservation


def test_edited_customer_applies_to_every_week(owner, field):
    first, second = enter_bookings(owner, field, weekCount=2)

    owner.put(f"/owner/bookings/{first['id']}/customer", {"customerName": 'Peña "Sur", FC'})

    assert get_owner_booking(owner, second["id"])["customer"]["name"] == 'Peña "Sur", FC'
