from datetime import timedelta

import pytest

from tests.support.accounts import map_errors_by_field
from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_booking,
    get_slot_status,
    hold_slot,
)
from tests.support.client import list_notification_titles, read_json
from tests.support.schedule import (
    ONE_HOUR,
    build_closure,
    enter_bookings,
    get_complex_path,
    request_venue_payment,
)


def request_closure(owner, field, path="closures", **overrides):
    return owner.post(f"{get_complex_path(field)}/{path}", build_closure(field, **overrides))


def test_preview_reports_bookings_and_money(owner, player, other_player, processor, field):
    create_paid_booking(player, processor, field)
    [phone_booking] = enter_bookings(owner, field, SATURDAY_EVENING + ONE_HOUR)
    request_venue_payment(owner, phone_booking, "50")
    hold_slot(other_player, field, SATURDAY_EVENING - ONE_HOUR)

    impact = read_json(request_closure(owner, field, "closures/preview"))

    assert impact == {
        "bookingCount": 2,
        "holdCount": 1,
        "bookedAmount": 31200,
        "refundAmount": 4860,
        "owedByVenueAmount": 5000,
        "currency": "EUR",
        "unreachableCustomers": [{"name": "Old Boots", "phone": "+34 600 111 222"}],
    }


def test_preview_changes_nothing(owner, player, processor, field):
    create_paid_booking(player, processor, field)

    read_json(request_closure(owner, field, "closures/preview"))

    assert get_slot_status(player, field) == "booked"


def test_closure_cancels_refunds_notifies_and_blocks(owner, player, processor, field):
    booking = create_paid_booking(player, processor, field, kind="full")

    request_closure(owner, field)

    assert get_booking(player, booking)["status"] == "cancelled"
    assert processor.list_refunded_amounts() == [16200]
    assert "The venue cancelled your booking" in list_notification_titles(player)
    assert get_slot_status(player, field) == "blocked"


def test_closure_leaves_later_slots_alone(owner, player, processor, field):
    booking = create_paid_booking(player, processor, field, SATURDAY_EVENING + 3 * ONE_HOUR)

    request_closure(owner, field)

    assert get_booking(player, booking)["status"] == "confirmed"


def test_closure_cancels_running_booking_but_not_finished_one(
    owner, player, processor, field, clock
):
    bookings = [
        create_paid_booking(player, processor, field, start)
        for start in (SATURDAY_EVENING - ONE_HOUR, SATURDAY_EVENING)
    ]
    clock.set_time(SATURDAY_EVENING + timedelta(minutes=20))

    request_closure(owner, field)

    statuses = [get_booking(player, booking)["status"] for booking in bookings]
    assert statuses == ["completed", "cancelled"]


def test_closure_fails_if_bookings_changed_since_preview(owner, player, processor, field):
    create_paid_booking(player, processor, field)

    response = request_closure(owner, field, expectedBookingCount=0)

    assert response.json()["code"] == "closure_changed"
    assert get_slot_status(player, field) == "booked"


def test_repeated_closure_refunds_once(owner, player, processor, field):
    create_paid_booking(player, processor, field)
    request_closure(owner, field, expectedBookingCount=1)

    response = request_closure(owner, field, expectedBookingCount=1)

    assert response.is_success
    assert processor.list_refunded_amounts() == [4860]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"fieldIds": []}, "fieldIds"),
        ({"endHour": 18}, "endHour"),
        ({"endDate": "2027-01-15"}, "endDate"),
        ({"endDate": "2027-06-01"}, "endDate"),
        ({"startDate": "2027-01-02", "endDate": "2027-01-02"}, "endHour"),
    ],
)
def test_invalid_closure_names_the_input(owner, field, overrides, expected_field):
    response = request_closure(owner, field, **overrides)

    assert list(map_errors_by_field(response)) == [expected_field]
