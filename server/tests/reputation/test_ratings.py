from datetime import timedelta

import pytest

from tests.support.client import read_json
from tests.support.results import MATCH_END, get_profile, rate_match


def list_popularity(*clients):
    return [get_profile(client)["popularity"] for client in clients]


def test_rating_awards_2_points_and_1_for_each_thumbs_up(rivals, match):
    recipients = [rivals.home_player, rivals.away_player]

    rate_match(rivals.home_captain, match, *recipients, stars=4)

    assert list_popularity(rivals.home_captain, *recipients, rivals.away_captain) == [2, 1, 1, 0]


def test_repeated_recipient_gets_one_point(rivals, match):
    rate_match(rivals.home_captain, match, rivals.home_player, rivals.home_player, stars=4)

    assert list_popularity(rivals.home_player) == [1]


@pytest.mark.parametrize(("second_stars", "expected_status_code"), [(4, 201), (1, 409)])
def test_second_rating_awards_nothing(rivals, match, second_stars, expected_status_code):
    rate_match(rivals.home_captain, match, rivals.home_player, stars=4)

    response = rate_match(rivals.home_captain, match, rivals.home_player, stars=second_stars)

    assert response.status_code == expected_status_code
    assert list_popularity(rivals.home_captain, rivals.home_player) == [2, 1]


def test_average_reaches_the_field_and_search(rivals, match, field, player):
    rate_match(rivals.home_captain, match, stars=5)
    rate_match(rivals.away_player, match, stars=4)

    detail = read_json(player.get(f"/fields/{field.id}"))

    assert (detail["rating"], detail["ratingCount"]) == (4.5, 2)
    assert read_json(player.get("/fields"))["items"][0]["rating"] == 4.5


@pytest.mark.parametrize(
    ("offset", "is_open"),
    [
        (timedelta(seconds=-1), False),
        (timedelta(), True),
        (timedelta(hours=72, seconds=-1), True),
        (timedelta(hours=72), False),
    ],
)
def test_rating_is_open_from_the_end_for_72_hours(rivals, match, clock, offset, is_open):
    clock.set_time(MATCH_END + offset)

    pending_ratings = read_json(rivals.home_player.get("/home"))["pendingRatings"]
    response = rate_match(rivals.home_player, match, stars=3)

    assert (bool(pending_ratings), response.is_success) == (is_open, is_open)


def test_rated_match_is_no_longer_pending(rivals, match):
    rate_match(rivals.home_player, match, stars=3)

    assert read_json(rivals.home_player.get("/home"))["pendingRatings"] == []


def test_outsider_cannot_rate(match, player):
    assert rate_match(player, match, stars=1).status_code == 404


def test_thumbs_up_for_oneself_or_an_outsider_is_refused(rivals, match, player):
    rater = rivals.home_player

    responses = [rate_match(rater, match, recipient, stars=3) for recipient in (rater, player)]

    assert [response.status_code for response in responses] == [422, 422]
    assert list_popularity(rater) == [0]


@pytest.mark.parametrize("stars", [None, 0, 6])
def test_booked_match_needs_1_to_5_stars(rivals, match, stars):
    assert rate_match(rivals.home_player, match, stars=stars).status_code == 422


def test_match_without_a_booking_skips_the_stars(rivals, runtime):
    response = rate_match(rivals.home_player, rivals.add_past_match(runtime))

    assert read_json(response)["status"] == "rated"
