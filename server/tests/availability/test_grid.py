from datetime import datetime, timedelta
from uuid import uuid4

from tests.support.booking_rows import insert_block
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, hold_slot
from tests.support.client import read_json
from tests.support.database import record_statements

HOUR = timedelta(hours=1)


def get_days(client, field):
    days = read_json(client.get(f"/fields/{field.id}/slots"))["days"]
    return {day["date"]: day["slots"] for day in days}


def get_occupied_hours(client, field):
    slots = get_days(client, field)["2027-01-16"]
    return {slot["start"][11:13]: slot["status"] for slot in slots if slot["status"] != "free"}


def test_grid_has_14_local_days(player, field, clock):
    clock.set_time(datetime.fromisoformat("2027-01-12T00:15:00+01:00"))

    assert list(get_days(player, field)) == [f"2027-01-{day}" for day in range(12, 26)]


def test_grid_omits_started_slots(player, field):
    assert get_days(player, field)["2027-01-11"][0]["start"] == "2027-01-11T11:00:00+01:00"


def test_slot_has_its_price_and_fee(player, field):
    slot = get_days(player, field)["2027-01-16"][0]

    assert (slot["price"], slot["fee"]) == (15000, 1200)


def test_grid_uses_the_time_zone_of_the_complex(player, create_field):
    field = create_field({"time_zone": "Asia/Kathmandu"})
    hold_slot(player, field, datetime.fromisoformat("2027-01-16T19:00:00+05:45"))

    assert get_occupied_hours(player, field) == {"19": "held"}


def test_grid_shows_each_status(runtime, player, other_player, processor, field):
    create_paid_booking(player, processor, field)
    hold_slot(other_player, field, SATURDAY_EVENING + HOUR, hour_count=2)
    insert_block(runtime, field, SATURDAY_EVENING - HOUR)

    assert get_occupied_hours(player, field) == {
        "18": "blocked",
        "19": "booked",
        "20": "held",
        "21": "held",
    }


def test_partly_blocked_slots_are_blocked(runtime, player, field):
    insert_block(runtime, field, SATURDAY_EVENING + timedelta(minutes=59), timedelta(minutes=2))

    assert get_occupied_hours(player, field) == {"19": "blocked", "20": "blocked"}


def test_unknown_or_inactive_field_gets_404(player, create_field):
    field_ids = [uuid4(), create_field(is_active=False).id]

    responses = [player.get(f"/fields/{field_id}/slots") for field_id in field_ids]

    assert [response.status_code for response in responses] == [404, 404]


def test_grid_needs_one_statement_after_authentication(runtime, player, processor, field):
    create_paid_booking(player, processor, field)

    with record_statements(runtime) as statements:
        get_days(player, field)

    assert len(statements) == 2
