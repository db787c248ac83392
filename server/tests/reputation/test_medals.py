from datetime import date, timedelta

import pytest

from kickslot.reputation.streaks import count_streaks, get_streak_progress
from tests.support.client import list_notification_titles, read_json
from tests.support.results import MATCH_END, get_medal, rate_match

MONDAY = date(2027, 1, 11)


def build_weeks(*week_offsets):
    return {MONDAY + timedelta(weeks=offset) for offset in week_offsets}


def give_thumbs_up(rivals, runtime, count):
    """Give the home player `count` thumbs up, three per match."""
    raters = [rivals.home_captain, rivals.away_captain, rivals.away_player]
    for index in range(count):
        if index % len(raters) == 0:
            match = rivals.add_past_match(runtime, timedelta(hours=5))
        read_json(rate_match(raters[index % len(raters)], match, rivals.home_player))


@pytest.mark.parametrize(("thumbs_up_count", "expected_count"), [(49, 0), (50, 1), (51, 1)])
def test_fair_play_is_awarded_once_at_50(
    rivals, runtime, run_jobs, thumbs_up_count, expected_count
):
    give_thumbs_up(rivals, runtime, thumbs_up_count)

    run_jobs()

    assert get_medal(rivals.home_player, "fair_play")["count"] == expected_count


@pytest.mark.parametrize(("later_match_count", "expected_count"), [(9, 0), (10, 1)])
def test_red_card_blocks_fair_play_for_10_matches(
    rivals, runtime, run_jobs, later_match_count, expected_count
):
    give_thumbs_up(rivals, runtime, 50)
    players = [{"userId": rivals.home_player.id, "red": 1}]
    rivals.confirm_result(rivals.add_past_match(runtime, timedelta(hours=3)), 0, 0, players=players)
    for _ in range(later_match_count):
        rivals.add_past_match(runtime)

    run_jobs()

    assert get_medal(rivals.home_player, "fair_play")["count"] == expected_count


def test_mvp_is_shared_on_a_tie_when_rating_closes(rivals, match, clock, run_jobs):
    winners = [rivals.home_player, rivals.away_player]
    for rater in (rivals.home_captain, rivals.away_captain, *winners):
        rate_match(rater, match, *set(winners) - {rater}, stars=5)
    run_jobs()
    early_count = get_medal(rivals.home_player, "mvp")["count"]

    clock.set_time(MATCH_END + timedelta(hours=72))
    run_jobs()
    run_jobs()

    assert [early_count, *(get_medal(winner, "mvp")["count"] for winner in winners)] == [0, 1, 1]
    assert list_notification_titles(rivals.home_player).count("You won an MVP medal") == 1


def test_mvp_needs_3_thumbs_up(rivals, match, clock, run_jobs):
    for rater in (rivals.home_captain, rivals.away_captain):
        rate_match(rater, match, rivals.home_player, stars=5)

    clock.set_time(MATCH_END + timedelta(hours=72))
    run_jobs()

    medal = get_medal(rivals.home_player, "mvp")
    assert (medal["count"], medal["progress"], medal["target"]) == (0, 2, 3)


@pytest.mark.parametrize(("week_count", "expected"), [(4, (0, 4)), (5, (1, 0)), (6, (1, 1))])
def test_streak_needs_5_consecutive_weeks(rivals, runtime, run_jobs, week_count, expected):
    for week_index in range(week_count):
        rivals.add_past_match(runtime, timedelta(weeks=week_index, hours=1))

    run_jobs()

    medal = get_medal(rivals.away_player, "streak")
    assert (medal["count"], medal["progress"]) == expected


@pytest.mark.parametrize(
    ("weeks", "expected_count"),
    [(build_weeks(0, 1, 2, 3, 5, 6), 0), (build_weeks(*range(-5, 5)), 2)],
)
def test_each_run_of_5_weeks_is_a_streak(weeks, expected_count):
    assert count_streaks(weeks) == expected_count


@pytest.mark.parametrize(
    ("weeks", "expected_progress"), [(build_weeks(-2, -1), 2), (build_weeks(-3, -2), 0)]
)
def test_only_a_whole_missed_week_resets_the_progress(weeks, expected_progress):
    assert get_streak_progress(weeks, MONDAY + timedelta(days=6)) == expected_progress
