from functools import partial

import pytest

from tests.support.client import read_json
from tests.support.live_server import run_concurrently
from tests.support.tournaments import TournamentDriver

pytestmark = pytest.mark.usefixtures("live_server")


def test_simultaneous_entries_do_not_exceed_the_limit(draft):
    run_concurrently(
        [partial(draft.post, "/ghost-teams", {"name": f"Team {index}"}) for index in range(8)]
    )

    assert draft.get_detail()["teamCount"] == 2


def test_two_tournaments_cannot_schedule_a_team_at_once(league, duel):
    requests = [partial(item.schedule_match, item.list_matches()[0]) for item in (league, duel)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_simultaneous_semi_final_results_both_reach_the_final(owner):
    cup = TournamentDriver(owner, ghost_names="ABCD", format="knockout").start()
    semi_finals = cup.list_matches()[:2]
    for match in semi_finals:
        read_json(cup.schedule_match(match, date="2027-01-09"))

    run_concurrently([partial(cup.put_result, match, 1, 0) for match in semi_finals])

    assert [match["title"] for match in cup.list_matches()] == ["Team A vs Team B"]
