from datetime import timedelta
from uuid import uuid4

import pytest

from dev import factories
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, hold_slot
from tests.support.client import read_json
from tests.support.database import record_statements


def get_user_state(client, field):
    return read_json(client.get(f"/fields/{field.id}/user-state"))


def add_favourite(client, field):
    read_json(client.put(f"/fields/{field.id}/favourite"))


def search_favourite_ids(client, **query):
    page = read_json(client.get("/fields", favouritesOnly=True, **query))
    return [field["id"] for field in page["items"]]


@pytest.fixture
def distant_favourite(runtime, player, create_field):
    with runtime.begin_transaction() as transaction:
        region = factories.add_region(transaction, name="Toledo", lat=39.86, lng=-4.02)
    field = create_field(region=region)
    add_favourite(player, field)
    return field


def test_favourites_filter_returns_only_own_favourites(player, other_player, field, create_field):
    add_favourite(player, field)
    add_favourite(other_player, create_field())

    assert search_favourite_ids(player) == [str(field.id)]


@pytest.mark.parametrize("query", [{}, {"lat": 40.46, "lng": -3.69}])
def test_favourites_filter_ignores_the_region(player, distant_favourite, query):
    assert search_favourite_ids(player, **query) == [str(distant_favourite.id)]


def test_favourites_filter_respects_an_explicit_radius(player, distant_favourite):
    assert search_favourite_ids(player, radius=10) == []


def test_adding_a_favourite_is_idempotent(player, field):
    add_favourite(player, field)
    add_favourite(player, field)

    assert get_user_state(player, field)["isFavourite"]


def test_removing_a_favourite_affects_only_the_caller(player, other_player, field):
    add_favourite(player, field)
    add_favourite(other_player, field)

    read_json(player.delete(f"/fields/{field.id}/favourite"))

    assert not get_user_state(player, field)["isFavourite"]
    assert get_user_state(other_player, field)["isFavourite"]


def test_unknown_field_cannot_be_a_favourite(player):
    assert player.put(f"/fields/{uuid4()}/favourite").status_code == 404


def test_only_the_holder_sees_a_checkout_hold(player, other_player, field):
    hold = hold_slot(player, field, hour_count=2)

    assert get_user_state(player, field)["bookings"] == [
        {"id": hold["id"], "start": hold["start"], "end": hold["end"], "isCheckoutHold": True}
    ]
    assert get_user_state(other_player, field)["bookings"] == []


def test_overdue_hold_is_omitted(player, field, clock):
    hold_slot(player, field)

    clock.advance_time(timedelta(minutes=10))

    assert get_user_state(player, field)["bookings"] == []


def test_statement_count_is_independent_of_bookings(runtime, player, processor, field):
    statement_counts = []
    for day_offset in range(3):
        create_paid_booking(player, processor, field, SATURDAY_EVENING + timedelta(days=day_offset))
        with record_statements(runtime) as statements:
            get_user_state(player, field)
        statement_counts.append(len(statements))

    assert len(set(statement_counts)) == 1
