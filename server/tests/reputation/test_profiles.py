from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.results import get_profile, report_result


def test_edited_profile_is_visible_to_others(player, other_player):
    values = {"position": "midfielder", "foot": "left", "bio": "é" * 280}

    read_json(player.patch("/me", values))

    assert get_profile(player, other_player).items() >= values.items()


def test_update_clears_nulls_and_keeps_omitted_values(player):
    player.patch("/me", {"position": "forward", "bio": "Hello"})

    account = read_json(player.patch("/me", {"position": None}))

    assert (account["position"], account["bio"]) == (None, "Hello")


@pytest.mark.parametrize("body", [{"bio": "a" * 281}, {"foot": "head"}, {"photoId": str(uuid4())}])
def test_invalid_profile_is_refused(player, body):
    assert player.patch("/me", body).status_code == 422


def test_recent_match_is_described_from_the_players_side(rivals, match):
    rivals.confirm_result(match, 3, 1, players=[{"userId": rivals.away_player.id, "goals": 1}])

    [recent] = get_profile(rivals.away_player)["recentMatches"]

    assert (recent["outcome"], recent["goalsFor"], recent["goalsAgainst"]) == ("loss", 1, 3)
    assert (recent["opponent"]["name"], recent["goals"]) == ("North Wolves", 1)


def test_outsider_sees_only_matches_with_a_confirmed_result(rivals, match, runtime, player):
    rivals.confirm_result(match, 3, 1)
    rivals.add_past_match(runtime)

    recent_matches = get_profile(rivals.home_player, player)["recentMatches"]

    assert [(item["id"], item["canOpen"]) for item in recent_matches] == [(match["id"], False)]


def test_team_record_counts_confirmed_results(rivals, runtime, player):
    for day_count, scores in ((3, (3, 1)), (2, (2, 2)), (1, (0, 1))):
        rivals.confirm_result(rivals.add_past_match(runtime, timedelta(days=day_count)), *scores)
    report_result(rivals.home_captain, rivals.add_past_match(runtime))

    record = read_json(player.get(f"/teams/{rivals.away_team.id}/record"))

    assert record == {
        "played": 3,
        "wins": 1,
        "draws": 1,
        "losses": 1,
        "goalsFor": 4,
        "goalsAgainst": 5,
        "form": ["loss", "draw", "win"],
    }


def test_statement_count_is_independent_of_the_match_count(rivals, runtime):
    with record_statements(runtime) as empty_statements:
        get_profile(rivals.home_player)
    for _ in range(3):
        rivals.confirm_result(rivals.add_past_match(runtime), 1, 0)

    with record_statements(runtime) as statements:
        get_profile(rivals.home_player)

    assert len(statements) == len(empty_statements)
