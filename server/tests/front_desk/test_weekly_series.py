from datetime import datetime

from dev.factories import build_opening_hours
from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import read_json
from tests.support.schedule import (
    ONE_WEEK,
    build_reservation,
    build_slot,
    enter_bookings,
    get_cell,
    get_complex_path,
    get_owner_booking,
    request_block,
    request_reservation,
)

SECOND_WEEK = SATURDAY_EVENING + ONE_WEEK


def preview_series(owner, field, start=SATURDAY_EVENING, week_count=4):
    body = build_reservation(field, start, weekCount=week_count)
    return read_json(owner.post(f"{get_complex_path(field)}/reservations/preview", body))


def list_statuses(owner, bookings):
    return [get_owner_booking(owner, booking["id"])["status"] for booking in bookings]


def test_year_of_bookings_keeps_local_time_across_daylight_saving(owner, field):
    bookings = enter_bookings(owner, field, weekCount=52)

    assert len(bookings) == 52
    assert {booking["start"][11:] for booking in bookings} == {"19:00:00+01:00", "19:00:00+02:00"}


def test_skipped_local_hour_is_a_conflict(owner, create_field):
    field = create_field({"opening_hours": build_opening_hours(0, 24)})
    start = datetime.fromisoformat("2027-03-21T02:00:00+01:00")

    [conflict] = preview_series(owner, field, start)["conflicts"]

    assert (conflict["start"][:10], conflict["conflict"]) == ("2027-03-28", "slot_closed")


def test_preview_lists_conflicts_and_saves_nothing(owner, field):
    enter_bookings(owner, field, SECOND_WEEK)
    request_block(owner, field, [SECOND_WEEK + ONE_WEEK])

    preview = preview_series(owner, field)

    assert preview["bookingCount"] == 2
    assert [(item["start"][:10], item["conflict"]) for item in preview["conflicts"]] == [
        ("2027-01-23", "slot_booked"),
        ("2027-01-30", "slot_blocked"),
    ]
    assert get_cell(owner, field)["status"] == "free"


def test_acknowledged_conflict_is_left_out(owner, field):
    enter_bookings(owner, field, SECOND_WEEK)

    bookings = enter_bookings(
        owner, field, weekCount=3, skippedSlots=[build_slot(field, SECOND_WEEK)]
    )

    assert [booking["start"][:10] for booking in bookings] == ["2027-01-16", "2027-01-30"]


def test_unacknowledged_conflict_saves_nothing(owner, field):
    enter_bookings(owner, field, SECOND_WEEK)

    response = request_reservation(owner, field, weekCount=3)

    assert response.json()["code"] == "series_conflict"
    assert get_cell(owner, field)["status"] == "free"


def test_skipping_one_date_keeps_the_others(owner, field):
    bookings = enter_bookings(owner, field, weekCount=3)

    owner.post(f"/owner/bookings/{bookings[1]['id']}/cancel")

    assert list_statuses(owner, bookings) == ["confirmed", "cancelled", "confirmed"]


def test_ending_series_keeps_earlier_weeks(owner, field):
    bookings = enter_bookings(owner, field, weekCount=3)

    owner.post(f"/owner/bookings/{bookings[1]['id']}/end-series")

    assert list_statuses(owner, bookings) == ["confirmed", "cancelled", "cancelled"]


def test_ending_series_keeps_finished_weeks(owner, field, clock):
    bookings = enter_bookings(owner, field, weekCount=2)
    clock.set_time(SECOND_WEEK)

    owner.post(f"/owner/bookings/{bookings[0]['id']}/end-series")

    assert list_statuses(owner, bookings) == ["completed", "cancelled"]
