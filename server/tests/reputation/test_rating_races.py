from functools import partial

import pytest

from tests.support.client import read_json
from tests.support.live_server import run_concurrently
from tests.support.results import get_profile, rate_match

pytestmark = pytest.mark.usefixtures("live_server")


def test_concurrent_repeats_of_each_rating_count_once(rivals, match, field):
    clients = [rivals.home_captain, rivals.home_player, rivals.away_captain, rivals.away_player]
    requests = [
        partial(rate_match, rater, match, *set(clients) - {rater}, stars=4) for rater in clients
    ]

    responses = run_concurrently(requests * 5)

    assert {response.status_code for response in responses} == {201}
    assert [get_profile(client)["popularity"] for client in clients] == [5, 5, 5, 5]
    assert read_json(rivals.home_player.get(f"/fields/{field.id}"))["ratingCount"] == 4
