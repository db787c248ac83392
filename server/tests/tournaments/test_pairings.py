"""Each property is checked for every team count from 2 to 32."""

from collections import Counter
from itertools import chain, combinations, permutations
from math import ceil, log2
from uuid import UUID

import pytest

from kickslot.tournaments.pairings import create_bracket, create_round_robin


@pytest.fixture(params=range(2, 33))
def team_ids(request):
    return [UUID(int=index) for index in range(request.param)]


def test_single_round_robin_pairs_each_two_teams_once(team_ids):
    pairings = chain(*create_round_robin(team_ids))

    assert sorted(tuple(sorted(pairing)) for pairing in pairings) == list(combinations(team_ids, 2))


def test_double_round_robin_pairs_each_two_teams_once_at_each_home(team_ids):
    pairings = chain(*create_round_robin(team_ids, is_double=True))

    assert sorted(pairings) == list(permutations(team_ids, 2))


def test_no_team_appears_twice_in_a_round(team_ids):
    rounds = create_round_robin(team_ids, is_double=True)

    assert {len(set(chain(*pairings))) for pairings in rounds} == {len(team_ids) // 2 * 2}


def test_home_and_away_counts_differ_by_at_most_one(team_ids):
    home_counts = Counter(pairing.home_team_id for pairing in chain(*create_round_robin(team_ids)))

    assert all(abs(2 * home_counts[team_id] - (len(team_ids) - 1)) <= 1 for team_id in team_ids)


def test_five_teams_play_five_rounds_with_one_bye_each():
    team_ids = [UUID(int=index) for index in range(5)]

    rounds = create_round_robin(team_ids)

    bye_team_ids = chain(*(set(team_ids) - set(chain(*pairings)) for pairings in rounds))
    assert [len(pairings) for pairings in rounds] == [2] * 5
    assert sorted(bye_team_ids) == team_ids


def test_bracket_starts_with_each_team_once(team_ids):
    first_round = create_bracket(team_ids)[0]

    assert sorted(filter(None, chain(*first_round))) == team_ids


def test_byes_go_to_the_top_seeds(team_ids):
    first_round = create_bracket(team_ids)[0]

    bye_count = 2 ** ceil(log2(len(team_ids))) - len(team_ids)
    assert sorted(home for home, away in first_round if away is None) == team_ids[:bye_count]


def test_top_two_seeds_are_in_opposite_halves(team_ids):
    slots = list(chain(*create_bracket(team_ids)[0]))

    assert slots.index(team_ids[0]) < len(slots) // 2 <= slots.index(team_ids[1])
