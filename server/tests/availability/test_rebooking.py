from datetime import datetime, timedelta

import pytest

from dev import factories
from kickslot.venues.models import Complex, Field
from tests.support.booking_rows import insert_block, update_row
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, hold_slot, start_payment
from tests.support.client import read_json

NEXT_SATURDAY_EVENING = SATURDAY_EVENING + timedelta(weeks=1)


def get_offer(client, booking):
    return read_json(client.get(f"/bookings/{booking['id']}/rebooking-offer"))


def list_times(offer):
    return [option["start"][11:16] for option in offer["options"]]


@pytest.fixture
def create_past_booking(player, processor, clock):
    def create_past_booking(field, start):
        clock.set_time(start - timedelta(days=1))
        booking = create_paid_booking(player, processor, field, start)
        clock.set_time(start + timedelta(days=1))
        return booking

    return create_past_booking


@pytest.fixture
def booking(create_past_booking, field):
    return create_past_booking(field, SATURDAY_EVENING)


def test_offers_the_same_field_and_time_next_week(player, field, booking):
    offer = get_offer(player, booking)

    assert offer["isTargetFree"]
    assert [(item["fieldId"], item["start"], item["total"]) for item in offer["options"]] == [
        (str(field.id), "2027-01-23T19:00:00+01:00", 16200)
    ]


@pytest.mark.parametrize(
    ("start", "expected_start"),
    [
        ("2027-03-21T18:00:00+01:00", "2027-03-28T18:00:00+02:00"),
        ("2027-10-24T18:00:00+02:00", "2027-10-31T18:00:00+01:00"),
    ],
)
def test_local_time_is_kept_across_daylight_saving(
    player, field, create_past_booking, start, expected_start
):
    booking = create_past_booking(field, datetime.fromisoformat(start))

    assert [option["start"] for option in get_offer(player, booking)["options"]] == [expected_start]


def test_skipped_hour_offers_the_nearest_times(player, create_field, create_past_booking):
    field = create_field({"opening_hours": factories.build_opening_hours(0, 24)})
    booking = create_past_booking(field, datetime.fromisoformat("2027-03-21T02:00:00+01:00"))

    offer = get_offer(player, booking)

    assert not offer["isTargetFree"]
    assert list_times(offer) == ["03:00", "01:00", "04:00"]


@pytest.mark.parametrize(
    ("now", "expected_date"),
    [("2027-02-20T18:59:00+01:00", "2027-02-20"), ("2027-02-20T19:00:00+01:00", "2027-02-27")],
)
def test_older_booking_offers_the_next_such_weekday(player, booking, clock, now, expected_date):
    clock.set_time(datetime.fromisoformat(now))

    assert get_offer(player, booking)["options"][0]["start"] == f"{expected_date}T19:00:00+01:00"


def test_taken_time_offers_the_nearest_free_ones(player, other_player, field, booking):
    hold_slot(other_player, field, NEXT_SATURDAY_EVENING)

    offer = get_offer(player, booking)

    assert not offer["isTargetFree"]
    assert list_times(offer) == ["18:00", "20:00", "17:00"]


def test_taken_time_is_offered_on_another_field_of_the_format(runtime, player, field, booking):
    insert_block(runtime, field, NEXT_SATURDAY_EVENING)
    with runtime.begin_transaction() as transaction:
        complex_ = transaction.session.get(Complex, field.complex_id)
        factories.add_field(transaction, complex_, name="A five", format=5)
        factories.add_field(transaction, complex_, name="A seven", format=7)

    offer = get_offer(player, booking)

    assert not offer["isTargetFree"]
    assert [option["fieldName"] for option in offer["options"]] == ["A seven", "Field 1", "Field 1"]


def test_options_keep_the_duration(runtime, player, processor, field, clock):
    booking = hold_slot(player, field, hour_count=2)
    processor.approve(start_payment(player, booking))
    clock.set_time(SATURDAY_EVENING + timedelta(days=1))
    insert_block(runtime, field, NEXT_SATURDAY_EVENING + timedelta(hours=1))

    offer = get_offer(player, booking)

    assert list_times(offer) == ["18:00", "17:00", "21:00"]
    assert {option["total"] for option in offer["options"]} == {32400}


def test_deactivated_field_has_no_options(runtime, player, field, booking):
    update_row(runtime, Field, field.id, is_active=False)

    assert get_offer(player, booking)["options"] == []


def test_other_users_booking_is_not_found(other_player, booking):
    assert other_player.get(f"/bookings/{booking['id']}/rebooking-offer").status_code == 404
