from datetime import UTC, datetime

import pytest

from dev.factories import add_region
from kickslot.reputation.popularity import add_to_totals
from tests.support.client import read_json
from tests.support.clock import START_TIME
from tests.support.database import record_statements


@pytest.fixture
def create_ranked_client(create_client, runtime):
    def create_ranked_client(points, **columns):
        client = create_client(**columns)
        with runtime.begin_transaction() as transaction:
            add_to_totals(transaction, {client.user.id: points})
        return client

    return create_ranked_client


def list_ranks(client, **query):
    return [item["rank"] for item in read_json(client.get("/rankings", **query))["items"]]


def test_equal_points_share_a_rank_across_pages(create_ranked_client, player):
    for points in (9, 5, 5, 2):
        create_ranked_client(points)

    cursor = read_json(player.get("/rankings", limit=2))["nextCursor"]

    assert list_ranks(player, limit=2) + list_ranks(player, cursor=cursor) == [1, 2, 2, 4]


def test_own_rank_names_the_next_better_rank(create_ranked_client):
    *_, client = [create_ranked_client(points) for points in (9, 5, 5, 2)]

    own_rank = read_json(client.get("/rankings/me"))

    assert own_rank == {"rank": 4, "points": 2, "nextRank": 2, "nextRankPoints": 5}


def test_player_without_points_has_no_rank(player):
    assert read_json(player.get("/rankings/me"))["rank"] is None


def test_month_starts_at_the_regions_midnight(create_ranked_client, player, clock):
    clock.set_time(datetime(2027, 1, 31, 22, 59, tzinfo=UTC))
    create_ranked_client(3)

    clock.set_time(datetime(2027, 1, 31, 23, tzinfo=UTC))

    assert (list_ranks(player, period="month"), list_ranks(player, period="all_time")) == ([], [1])


def test_other_regions_and_inactive_players_are_not_ranked(create_ranked_client, runtime):
    with runtime.begin_transaction() as transaction:
        other_region = add_region(transaction, name="Valencia")
    create_ranked_client(9, region=other_region)
    create_ranked_client(9, suspended_at=START_TIME)
    create_ranked_client(9, deleted_at=START_TIME)

    client = create_ranked_client(1)

    assert (list_ranks(client), read_json(client.get("/rankings/me"))["rank"]) == ([1], 1)


def test_points_follow_a_player_to_another_region(create_ranked_client, player, runtime):
    client = create_ranked_client(9)
    with runtime.begin_transaction() as transaction:
        other_region = add_region(transaction, name="Valencia")

    read_json(client.patch("/me", {"regionId": str(other_region.id)}))

    assert (list_ranks(player), list_ranks(client)) == ([], [1])


def test_statement_count_is_independent_of_the_page_size(create_ranked_client, player, runtime):
    for points in range(1, 6):
        create_ranked_client(points)

    with record_statements(runtime) as short_statements:
        list_ranks(player, limit=1)
    with record_statements(runtime) as long_statements:
        list_ranks(player, limit=5)

    assert len(long_statements) == len(short_statements)
