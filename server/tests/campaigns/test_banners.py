from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from dev import factories
from kickslot.campaigns.models import BannerEvent
from tests.support.campaigns import create_campaign, list_campaigns, list_headlines, record_event
from tests.support.client import read_json


@pytest.fixture
def campaign(runtime, owner, field):
    return create_campaign(runtime, owner, field)


@pytest.fixture
def south_player(runtime, create_client):
    with runtime.begin_transaction() as transaction:
        region = factories.add_region(transaction, name="Madrid South")
    return create_client(region)


def get_event_counts(owner):
    campaign = list_campaigns(owner)[0]
    return campaign["impressions"], campaign["taps"]


def test_banner_links_to_its_field(campaign, player, field):
    banner = read_json(player.get("/home"))["banners"][0]

    assert banner["target"]["link"] == f"/fields/{field.id}"


def test_player_in_another_region_sees_no_banner(campaign, south_player):
    assert list_headlines(south_player) == []


@pytest.mark.parametrize(
    ("time", "banner_count"),
    [
        ("2027-01-10T23:59+01:00", 0),
        ("2027-01-11T00:00+01:00", 1),
        ("2027-01-17T23:59+01:00", 1),
        ("2027-01-18T00:00+01:00", 0),
    ],
)
def test_dates_are_local_to_the_region(campaign, clock, player, time, banner_count):
    clock.set_time(datetime.fromisoformat(time))

    assert len(list_headlines(player)) == banner_count


def test_banner_of_an_unlisted_field_is_not_shown(runtime, owner, player, create_field):
    campaign = create_campaign(runtime, owner, create_field(is_active=False))

    assert (campaign["delivery"], list_headlines(player)) == ("target_unlisted", [])


def test_concurrent_events_count_once_per_user(campaign, owner, player, other_player):
    events = [(client, kind) for client in (player, other_player) for kind in ("impression", "tap")]

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda e: record_event(e[0], campaign, e[1]), events * 4))

    assert {response.status_code for response in responses} == {204}
    assert get_event_counts(owner) == (2, 2)


def test_impression_counts_again_after_local_midnight(campaign, clock, owner, player):
    record_event(player, campaign, "impression")
    clock.set_time(datetime.fromisoformat("2027-01-12T00:05+01:00"))

    record_event(player, campaign, "impression")

    assert get_event_counts(owner) == (2, 0)


def test_tap_also_counts_an_impression(campaign, owner, player):
    record_event(player, campaign, "tap")

    assert get_event_counts(owner) == (1, 1)


def test_event_from_another_region_is_rejected(campaign, owner, south_player):
    response = record_event(south_player, campaign, "tap")

    assert (response.status_code, get_event_counts(owner)) == (404, (0, 0))


def test_purge_deletes_viewers_and_keeps_counts(campaign, runtime, clock, run_jobs, owner, player):
    record_event(player, campaign, "tap")
    clock.advance_time(timedelta(days=2))

    run_jobs()

    with runtime.begin_read() as transaction:
        assert transaction.session.scalars(select(BannerEvent)).all() == []
    assert get_event_counts(owner) == (1, 1)
