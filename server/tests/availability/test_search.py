from datetime import datetime, timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import event

from dev import factories
from kickslot.availability import search
from kickslot.core.pagination import encode_cursor
from tests.support.booking_rows import insert_block
from tests.support.bookings import hold_slot
from tests.support.client import read_json
from tests.support.database import record_statements

SATURDAY_AT_19 = {"date": "2027-01-16", "startHour": 19, "endHour": 20}


def search_names(client, **query):
    return [field["name"] for field in read_json(client.get("/fields", **query))["items"]]


def list_free_starts(client, **query):
    (field,) = read_json(client.get("/fields", **query))["items"]
    return [slot["start"] for slot in field["nextFreeSlots"]]


def test_surface_filter_excludes_other_surfaces(player, create_field):
    create_field(name="Turf", surface="artificial")
    create_field(name="Grass", surface="natural")

    page = read_json(player.get("/fields", surface="natural"))

    assert [field["name"] for field in page["items"]] == ["Grass"]


def test_time_window_limits_next_free_slots(player, field):
    page = read_json(player.get("/fields", date="2027-01-16", startHour=18, endHour=20))

    assert [slot["start"] for slot in page["items"][0]["nextFreeSlots"]] == [
        "2027-01-16T18:00:00+01:00",
        "2027-01-16T19:00:00+01:00",
    ]


def test_format_filter_excludes_other_formats(player, create_field):
    create_field(name="Five", format=5)
    create_field(name="Seven", format=7)

    assert search_names(player, format=5) == ["Five"]


def test_results_are_nearest_first_within_the_radius(player, create_field):
    for name, lat in [("4 km", 40.036), ("6 km", 40.054), ("1 km", 39.991)]:
        create_field({"lat": lat, "lng": -3}, name=name)

    items = read_json(player.get("/fields", lat=40, lng=-3, radius=5))["items"]

    assert [(item["name"], item["distanceKm"]) for item in items] == [("1 km", 1), ("4 km", 4)]


def test_radius_crosses_the_antimeridian(player, create_field):
    create_field({"lat": -16.8, "lng": -179.99}, name="Taveuni")

    assert search_names(player, lat=-16.8, lng=179.99, radius=5) == ["Taveuni"]


def test_search_without_location_uses_the_users_region(runtime, player, create_field):
    with runtime.begin_transaction() as transaction:
        other_region = factories.add_region(transaction, name="Madrid South")
    create_field(name="North")
    create_field(name="South", region=other_region)

    assert search_names(player) == ["North"]


def test_unlisted_fields_are_absent(player, create_field):
    create_field(is_active=False)
    create_field({"published_at": None})
    create_field({"payout_verified_at": None})

    assert search_names(player) == []


def test_time_filter_omits_occupied_fields(runtime, player, create_field):
    hold_slot(player, create_field(name="Held"))
    insert_block(runtime, create_field(name="Blocked"))
    create_field(name="Free")

    assert search_names(player, **SATURDAY_AT_19) == ["Free"]


def test_full_field_is_listed_without_a_time_filter(runtime, player, field, clock):
    insert_block(runtime, field, clock.get_time(), timedelta(days=3650))

    assert list_free_starts(player) == []


def test_window_after_midnight_belongs_to_the_opening_day(player, create_field):
    create_field({"opening_hours": [{"weekday": 5, "open_hour": 20, "close_hour": 3}]})

    starts = list_free_starts(player, date="2027-01-15", startHour=23, endHour=1)

    assert starts == ["2027-01-15T23:00:00+01:00", "2027-01-16T00:00:00+01:00"]


@pytest.mark.parametrize(
    ("time_zone", "open_hour", "slot_start"),
    [
        ("Pacific/Kiritimati", 19, "2027-01-16T19:00:00+14:00"),
        ("Pacific/Pago_Pago", 20, "2027-01-17T19:00:00-11:00"),
    ],
)
def test_occupied_slot_is_omitted_at_extreme_utc_offsets(
    player, create_field, time_zone, open_hour, slot_start
):
    opening_hours = [{"weekday": 6, "open_hour": open_hour, "close_hour": open_hour}]
    field = create_field({"time_zone": time_zone, "opening_hours": opening_hours})
    hold_slot(player, field, datetime.fromisoformat(slot_start))

    assert search_names(player, **SATURDAY_AT_19) == []


def test_date_is_local_just_after_midnight(player, field, clock):
    clock.set_time(datetime.fromisoformat("2027-01-12T00:15:00+01:00"))

    assert list_free_starts(player, date="2027-01-12")[0] == "2027-01-12T08:00:00+01:00"


def test_pages_cover_equidistant_fields_once(player, create_field):
    for index in range(5):
        create_field({"lat": 40.47 + index // 3 / 100}, name=f"Field {index}")

    pages = [read_json(player.get("/fields", limit=2))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(player.get("/fields", limit=2, cursor=cursor)))

    assert len(pages) == 3
    assert [item["name"] for page in pages for item in page["items"]] == search_names(player)


@pytest.mark.parametrize(
    "query",
    [
        {"cursor": "invalid"},
        {"cursor": "é"},
        {"cursor": encode_cursor([1])},
        {"cursor": encode_cursor(["near", "field"])},
        {"limit": 101},
        {"radius": 101},
        {"radius": "nan"},
        {"lat": 40},
        {"lat": 91, "lng": 0},
        {"format": 6},
        {"date": "0001-01-01"},
        {"startHour": 24},
    ],
    ids=str,
)
def test_invalid_query_gets_422(player, query):
    assert player.get("/fields", **query).status_code == 422


@pytest.mark.parametrize("field_count", [1, 15])
def test_statement_count_is_independent_of_result_count(runtime, player, create_field, field_count):
    for _ in range(field_count):
        create_field()

    with record_statements(runtime) as statements:
        names = search_names(player, **SATURDAY_AT_19)

    assert (len(names), len(statements)) == (field_count, 3)


def test_many_closed_fields_cost_few_statements(runtime, player, create_field):
    for _ in range(30):
        create_field({"opening_hours": []})

    with record_statements(runtime) as statements:
        names = search_names(player, limit=1, **SATURDAY_AT_19)

    assert (names, len(statements)) == ([], 4)


@pytest.fixture
def distant_open_field(create_field, monkeypatch):
    """With `limit=1`, a search reaches this field in its third batch: 7, 2 and 1 candidates."""
    monkeypatch.setattr(search, "FURTHER_BATCH_SIZE", 2)
    for _ in range(9):
        create_field({"lat": 40, "lng": -3, "opening_hours": []})
    return create_field({"lat": 40.01, "lng": -3})


def test_search_continues_past_batches_of_closed_fields(player, distant_open_field):
    names = search_names(player, lat=40, lng=-3, radius=5, limit=1, **SATURDAY_AT_19)

    assert names == [distant_open_field.name]


def test_search_returns_its_connection_after_each_batch(runtime, player, distant_open_field):
    engine = runtime.async_read_pool.engine.sync_engine
    record_checkin = Mock()
    event.listen(engine, "checkin", record_checkin)

    with record_statements(runtime) as statements:
        search_names(player, lat=40, lng=-3, radius=5, limit=1, **SATURDAY_AT_19)
    event.remove(engine, "checkin", record_checkin)

    # Authentication and three batches.
    assert (len(statements), record_checkin.call_count) == (4, 4)
