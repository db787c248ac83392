from datetime import UTC, datetime, timedelta

from dev import factories
from kickslot.venues.models import Block
from tests.support.bookings import create_paid_booking, hold_slot
from tests.support.campaigns import create_campaign, record_event
from tests.support.dashboard import JANUARY, MONDAY_EVENING, get_report

# The `field` fixture is created today at 10:00 and closes at 24:00.
TODAY_SLOT_COUNT = 14


def get_occupancy(owner, field, month=JANUARY):
    return get_report(owner, field, "statistics", month)["occupancy"]


def get_slot_counts(owner, field, month=JANUARY):
    occupancy = get_occupancy(owner, field, month)
    return occupancy["bookedSlotCount"], occupancy["slotCount"]


def test_occupancy_counts_confirmed_bookings_up_to_today(owner, player, processor, field):
    create_paid_booking(player, processor, field, MONDAY_EVENING)
    create_paid_booking(player, processor, field, MONDAY_EVENING + timedelta(days=1))
    hold_slot(player, field, MONDAY_EVENING + timedelta(hours=1))

    assert get_slot_counts(owner, field) == (1, TODAY_SLOT_COUNT)


def test_blocked_slots_are_not_on_sale(runtime, owner, field):
    period = {"start": MONDAY_EVENING, "end": MONDAY_EVENING + timedelta(hours=2)}
    with runtime.begin_transaction() as transaction:
        factories.add_entity(transaction, Block, {"field_id": field.id, "reason": "Rain", **period})

    assert get_slot_counts(owner, field) == (0, TODAY_SLOT_COUNT - 2)


def test_future_month_has_no_occupancy(owner, field):
    assert get_occupancy(owner, field, "2027-02-01")["percentage"] is None


def test_skipped_hour_is_not_on_sale(clock, owner, create_field):
    field = create_field({"opening_hours": factories.build_opening_hours(0, 24)})
    clock.set_time(datetime(2027, 4, 2, tzinfo=UTC))

    assert get_slot_counts(owner, field, "2027-03-01") == (0, 31 * 24 - 1)


def test_heat_map_lists_a_night_slot_under_its_evening(owner, player, processor, create_field):
    field = create_field({"opening_hours": factories.build_opening_hours(23, 2)})
    create_paid_booking(player, processor, field, MONDAY_EVENING + timedelta(hours=6))

    occupancy = get_occupancy(owner, field)

    assert occupancy["hours"] == [23, 0, 1]
    assert occupancy["rows"][0] == {"weekday": 1, "percentages": [0, 0, 100]}


def test_rating_weighs_each_field_by_its_rating_count(runtime, owner, create_field):
    field = create_field(rating_total=15, rating_count=3)
    with runtime.begin_transaction() as transaction:
        factories.add_field(transaction, field.complex, name="B", rating_total=1, rating_count=1)

    assert get_report(owner, field, "statistics")["rating"] == 4


def test_banner_events_count_in_their_month(runtime, owner, player, other_player, field):
    campaign = create_campaign(runtime, owner, field)
    record_event(player, campaign, "impression")
    record_event(other_player, campaign, "tap")

    reports = [get_report(owner, field, "statistics", month) for month in ("2026-12-01", JANUARY)]

    assert [(report["impressions"], report["taps"]) for report in reports] == [(0, 0), (2, 1)]


def test_today_lists_confirmed_bookings_with_what_is_due(
    owner, player, other_player, processor, field
):
    create_paid_booking(player, processor, field, MONDAY_EVENING)
    create_paid_booking(other_player, processor, field, MONDAY_EVENING - timedelta(hours=1), "full")
    create_paid_booking(player, processor, field, MONDAY_EVENING + timedelta(days=1))
    hold_slot(player, field, MONDAY_EVENING + timedelta(hours=1))

    today = get_report(owner, field, "today")

    balances = [(booking["customerName"], booking["balance"]) for booking in today["bookings"]]
    assert (balances, today["totalBalance"]) == ([("Marta", 0), ("Dani", 7560)], 7560)


def test_today_starts_at_local_midnight(clock, owner, player, processor, field):
    create_paid_booking(player, processor, field, MONDAY_EVENING)

    clock.set_time(datetime.fromisoformat("2027-01-12T00:15+01:00"))

    assert get_report(owner, field, "today")["bookings"] == []
