"""The lists that Home opens, where their feature's tests count no statements."""

from datetime import timedelta

import pytest

from dev.factories import add_region
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking
from tests.support.challenges import Captain
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.teams import create_team


@pytest.fixture
def add_item(runtime, player, create_client, processor, field):
    """Returns a function that adds an item to the list at `path` of `player`."""
    captain = Captain(runtime, player, "North Wolves")

    def create_region(name):
        with runtime.begin_transaction() as transaction:
            add_region(transaction, name=name)

    def add_item(path, index):
        start = SATURDAY_EVENING + timedelta(days=index)
        other_player = create_client()
        actions_by_path = {
            "/challenges/mine": lambda: captain.post_challenge(field, start),
            "/me/blocked-players": lambda: player.put(f"{path}/{other_player.id}"),
            "/nearby/teams": lambda: create_team(other_player),
            "/notifications": lambda: create_paid_booking(player, processor, field, start),
            "/regions": lambda: create_region(f"Region {index}"),
            "/team-inbox": lambda: other_player.post(f"/teams/{captain.team.id}/requests"),
            "/teams": lambda: create_team(other_player, player),
        }
        actions_by_path[path]()

    return add_item


def count_items_and_statements(runtime, client, path):
    with record_statements(runtime) as statements:
        items = read_json(client.get(path))["items"]
    return len(items), len(statements)


@pytest.mark.parametrize(
    "path",
    [
        "/challenges/mine",
        "/me/blocked-players",
        "/nearby/teams",
        "/notifications",
        "/regions",
        "/team-inbox",
        "/teams",
    ],
)
def test_statement_count_is_independent_of_the_item_count(runtime, player, add_item, path):
    add_item(path, 0)
    item_count, statement_count = count_items_and_statements(runtime, player, path)

    add_item(path, 1)
    add_item(path, 2)

    assert count_items_and_statements(runtime, player, path) == (item_count + 2, statement_count)
