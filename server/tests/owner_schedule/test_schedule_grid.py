from datetime import datetime

from dev.factories import build_opening_hours
from kickslot.venues.models import Complex, Field
from tests.support.booking_rows import update_row
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, hold_slot
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.schedule import (
    ONE_HOUR,
    enter_bookings,
    get_cell,
    get_complex_path,
    get_schedule,
    request_block,
)


def test_free_slot_shows_price_without_fee(owner, field):
    cell = get_cell(owner, field)

    assert (cell["status"], cell["price"]) == ("free", 15000)


def test_booked_slot_shows_customer_and_balance(owner, player, processor, field):
    create_paid_booking(player, processor, field)

    booking = get_cell(owner, field)["booking"]

    assert (booking["customerName"], booking["balance"]) == ("Dani", 11340)


def test_held_slot_does_not_name_the_player(owner, player, field):
    hold_slot(player, field)

    cell = get_cell(owner, field)

    assert (cell["status"], cell["booking"]) == ("held", None)


def test_overdue_hold_reads_as_free(owner, player, field, clock):
    hold_slot(player, field)

    clock.advance_time(ONE_HOUR)

    assert get_cell(owner, field)["status"] == "free"


def test_days_count_free_slots_that_have_not_ended(owner, field):
    enter_bookings(owner, field)
    request_block(owner, field, [SATURDAY_EVENING + ONE_HOUR])

    counts = {day["date"]: day["freeSlotCount"] for day in get_schedule(owner, field)["days"]}

    assert (counts["2027-01-11"], counts["2027-01-15"], counts["2027-01-16"]) == (14, 16, 14)


def test_any_day_can_be_opened(owner, field):
    schedule = get_schedule(owner, field, "2027-09-04")

    assert len(schedule["rows"]) == 16
    assert "2027-09-04" in [day["date"] for day in schedule["days"]]


def test_default_day_is_yesterday_while_it_runs_past_midnight(owner, create_field, clock):
    field = create_field({"opening_hours": build_opening_hours(20, 3)})
    clock.set_time(datetime.fromisoformat("2027-01-16T00:30:00+00:00"))

    schedule = read_json(owner.get(f"{get_complex_path(field)}/schedule"))

    assert (schedule["date"], len(schedule["rows"])) == ("2027-01-15", 7)


def test_booking_stays_visible_after_opening_hours_are_shortened(owner, field, runtime):
    enter_bookings(owner, field)

    update_row(runtime, Complex, field.complex_id, opening_hours=build_opening_hours(8, 18))

    cell = get_cell(owner, field)
    assert (cell["status"], cell["isOpen"]) == ("booked", False)


def test_deactivated_field_is_listed_only_on_days_with_bookings(owner, field, runtime):
    enter_bookings(owner, field)

    update_row(runtime, Field, field.id, is_active=False)

    assert len(get_schedule(owner, field)["fields"]) == 1
    assert get_schedule(owner, field, "2027-01-17")["fields"] == []


def test_statement_count_does_not_depend_on_bookings(owner, field, runtime):
    enter_bookings(owner, field)
    with record_statements(runtime) as initial_statements:
        get_schedule(owner, field)
    for offset in range(1, 6):
        enter_bookings(owner, field, SATURDAY_EVENING - offset * ONE_HOUR)

    with record_statements(runtime) as statements:
        get_schedule(owner, field)

    assert len(statements) == len(initial_statements)
