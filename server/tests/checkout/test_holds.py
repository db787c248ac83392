from datetime import datetime, timedelta

import pytest

from kickslot.bookings.models import Booking
from kickslot.venues.models import Complex, Field
from tests.support.booking_rows import insert_block, update_row
from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_booking,
    get_slot_status,
    hold_slot,
    request_hold,
)
from tests.support.clock import START_TIME

HOUR = timedelta(hours=1)


def get_prices(booking):
    return booking["price"], booking["fee"], booking["total"], booking["depositDue"]


def get_error(response):
    return response.status_code, response.json()["code"]


def test_weekend_hold_has_price_fee_and_deposit(player, field):
    assert get_prices(hold_slot(player, field)) == (15000, 1200, 16200, 4860)


def test_deposit_rounds_half_up(player, create_field):
    field = create_field({"deposit_pct": 50}, base_price=5005)

    assert get_prices(hold_slot(player, field)) == (5005, 400, 5405, 2703)


def test_price_and_fee_are_sums_over_the_slots(player, create_field):
    booking = hold_slot(player, create_field(base_price=5005), hour_count=3)

    assert (booking["price"], booking["fee"]) == (15015, 1200)


def test_price_edit_does_not_change_a_hold(runtime, player, field):
    booking = hold_slot(player, field)

    update_row(runtime, Field, field.id, base_price=20000)
    update_row(runtime, Complex, field.complex_id, deposit_pct=100)

    assert get_prices(get_booking(player, booking)) == get_prices(booking)


def test_times_have_the_offset_of_the_complex(player, field):
    booking = hold_slot(player, field, datetime.fromisoformat("2027-01-16T13:00:00-05:00"))

    assert booking["start"] == "2027-01-16T19:00:00+01:00"


def test_overlapping_hold_gets_409(player, other_player, field):
    hold_slot(player, field)

    response = request_hold(other_player, field, SATURDAY_EVENING - HOUR, hour_count=3)

    assert get_error(response) == (409, "slot_taken")


def test_adjacent_slot_can_be_held(player, other_player, field):
    hold_slot(player, field)

    assert request_hold(other_player, field, SATURDAY_EVENING + HOUR).status_code == 201


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, "held"), (600, "free")])
def test_hold_lasts_10_minutes(
    player, other_player, field, clock, elapsed_seconds, expected_status
):
    hold_slot(player, field)

    clock.advance_time(timedelta(seconds=elapsed_seconds))

    assert get_slot_status(other_player, field) == expected_status


def test_expired_hold_can_be_booked_without_the_worker(player, other_player, field, clock):
    hold_slot(player, field)
    clock.advance_time(timedelta(minutes=10))

    assert request_hold(other_player, field).status_code == 201


def test_hold_ends_when_its_slot_starts(player, field, clock):
    clock.set_time(SATURDAY_EVENING - timedelta(minutes=2))

    assert hold_slot(player, field)["holdSecondsLeft"] == 120


def test_repeated_request_returns_the_hold_without_extending_it(player, field, clock):
    booking = hold_slot(player, field)
    clock.advance_time(timedelta(minutes=4))

    repeated_booking = hold_slot(player, field)

    assert (repeated_booking["id"], repeated_booking["holdSecondsLeft"]) == (booking["id"], 360)


def test_holding_another_slot_releases_the_first(player, field, create_field):
    hold_slot(player, field)

    hold_slot(player, create_field())

    assert get_slot_status(player, field) == "free"


def test_refused_request_keeps_the_current_hold(player, other_player, field):
    hold_slot(other_player, field, SATURDAY_EVENING + HOUR)
    booking = hold_slot(player, field)

    request_hold(player, field, SATURDAY_EVENING + HOUR)

    assert get_booking(player, booking)["status"] == "held"


def test_leaving_checkout_frees_the_slot(player, field):
    booking = hold_slot(player, field)

    player.post(f"/bookings/{booking['id']}/release")

    assert get_slot_status(player, field) == "free"


def test_leaving_checkout_keeps_a_confirmed_booking(player, processor, field):
    booking = create_paid_booking(player, processor, field)

    player.post(f"/bookings/{booking['id']}/release")

    assert get_slot_status(player, field) == "booked"


@pytest.mark.parametrize(
    ("start", "hour_count", "expected_code"),
    [
        (START_TIME, 1, "slot_started"),
        (SATURDAY_EVENING + timedelta(minutes=30), 1, "invalid_slot"),
        (SATURDAY_EVENING + 4 * HOUR, 2, "invalid_slot"),
        (SATURDAY_EVENING, 1.5, "invalid_slot"),
        (START_TIME + timedelta(days=14), 1, "slot_too_far"),
        (SATURDAY_EVENING, 0, "invalid_input"),
        (SATURDAY_EVENING, 4, "invalid_input"),
        (SATURDAY_EVENING.replace(tzinfo=None), 1, "invalid_input"),
        (SATURDAY_EVENING.replace(year=9999), 1, "invalid_input"),
    ],
)
def test_invalid_period_gets_422(player, field, start, hour_count, expected_code):
    assert get_error(request_hold(player, field, start, hour_count)) == (422, expected_code)


def test_blocked_slot_cannot_be_held(runtime, player, field):
    insert_block(runtime, field)

    assert get_error(request_hold(player, field)) == (409, "slot_blocked")


@pytest.mark.parametrize(
    "columns", [{"published_at": None}, {"payout_verified_at": None}, {"suspended_at": START_TIME}]
)
def test_unlisted_complex_cannot_be_held(player, create_field, columns):
    assert get_error(request_hold(player, create_field(columns))) == (409, "field_unavailable")


@pytest.mark.parametrize(("elapsed_hours", "expected_status_code"), [(23, 429), (24, 201)])
def test_30_unpaid_checkouts_a_day(player, field, clock, elapsed_hours, expected_status_code):
    for index in range(30):
        hold_slot(player, field, SATURDAY_EVENING + index % 2 * HOUR)
    clock.advance_time(elapsed_hours * HOUR)

    assert request_hold(player, field).status_code == expected_status_code


def test_job_completes_a_finished_booking(runtime, player, processor, field, clock, run_jobs):
    booking = create_paid_booking(player, processor, field)
    clock.set_time(SATURDAY_EVENING + HOUR)

    run_jobs()

    with runtime.begin_read() as transaction:
        assert transaction.session.get_one(Booking, booking["id"]).status == "completed"
