from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
from icalendar import Calendar

from kickslot.accounts.models import User
from kickslot.matches.models import Match
from tests.support.booking_rows import update_row
from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import read_json
from tests.support.database import record_statements
from tests.support.privacy import delete_account
from tests.support.schedule import ONE_HOUR, build_slot
from tests.support.teams import create_match, create_team

SUBSCRIPTION_PATH = "/me/calendar-subscription"


def get_request_target(url):
    parts = urlsplit(url)
    return f"{parts.path}?{parts.query}"


def create_feed_url(client):
    return read_json(client.put(SUBSCRIPTION_PATH))["links"]["feedUrl"]


def get_match_links(client, match):
    return read_json(client.get(f"/matches/{match['id']}/calendar-links"))


@pytest.fixture
def download(anonymous_client):
    return lambda url: anonymous_client.get(get_request_target(url))


@pytest.fixture
def list_events(download):
    return lambda url: Calendar.from_ical(download(url).raise_for_status().content).events


@pytest.fixture
def match(player, processor, field):
    return create_match(player, processor, field)


@pytest.fixture
def feed_url(player):
    return create_feed_url(player)


@pytest.fixture
def file_url(player, match):
    return get_match_links(player, match)["fileUrl"]


def test_file_and_feed_hold_the_same_event(list_events, file_url, feed_url):
    (event,) = list_events(file_url)

    assert list_events(feed_url) == [event]
    assert (event.start, event.end) == (SATURDAY_EVENING, SATURDAY_EVENING + ONE_HOUR)
    assert (event["SEQUENCE"], event["STATUS"]) == (0, "CONFIRMED")


@pytest.mark.parametrize(
    "name", ["Field 1, North; Gate B", "A\nEND:VEVENT\nBEGIN:VEVENT", "Ñ⚽" * 20, r"C:\x, 100%2C"]
)
def test_field_name_survives_parsing(player, processor, create_field, list_events, feed_url, name):
    create_match(player, processor, create_field(name=name))

    (event,) = list_events(feed_url)

    assert event["LOCATION"] == f"{name} at Arena Chamartín, Calle de Mateo Inurria 12, Madrid"


def test_unchanged_feed_is_identical(download, match, feed_url, clock):
    first_content = download(feed_url).content
    clock.advance_time(timedelta(days=7))

    assert download(feed_url).content == first_content


def test_move_updates_the_same_event(owner, field, match, list_events, feed_url, run_jobs):
    (original,) = list_events(feed_url)
    start = SATURDAY_EVENING + ONE_HOUR

    read_json(owner.post(f"/owner/bookings/{match['bookingId']}/move", build_slot(field, start)))
    run_jobs()

    (event,) = list_events(feed_url)
    assert (event["UID"], event["SEQUENCE"], event.start) == (original["UID"], 1, start)


def test_cancellation_updates_the_same_event(player, match, list_events, feed_url):
    (original,) = list_events(feed_url)

    read_json(player.post(f"/bookings/{match['bookingId']}/cancel", {}))

    (event,) = list_events(feed_url)
    assert (event["UID"], event["SEQUENCE"], event["STATUS"]) == (original["UID"], 1, "CANCELLED")
    assert event["SUMMARY"] == "Cancelled: Friendly match"


def test_postponed_match_is_cancelled_at_its_last_time(runtime, match, list_events, feed_url):
    list_events(feed_url)

    update_row(runtime, Match, match["id"], booking_id=None, start=None, end=None, venue_name=None)

    (event,) = list_events(feed_url)
    assert (event["STATUS"], event.start) == ("CANCELLED", SATURDAY_EVENING)


def test_match_without_a_time_has_no_event(runtime, player, match, list_events, feed_url):
    update_row(runtime, Match, match["id"], booking_id=None, start=None, end=None)

    assert list_events(feed_url) == []
    assert player.get(f"/matches/{match['id']}/calendar-links").status_code == 409


def test_feed_holds_team_matches_only_of_own_teams(
    player, other_player, processor, field, list_events, feed_url
):
    create_match(other_player, processor, field, create_team(other_player, player, name="Wolves"))
    create_match(other_player, processor, field, start=SATURDAY_EVENING + ONE_HOUR)

    assert [event["SUMMARY"] for event in list_events(feed_url)] == ["Wolves"]


def test_repeated_subscription_returns_the_same_link(player, feed_url):
    assert create_feed_url(player) == feed_url


def test_revoked_link_stays_invalid(player, download, feed_url):
    read_json(player.delete(SUBSCRIPTION_PATH))
    new_feed_url = create_feed_url(player)

    assert (download(feed_url).status_code, download(new_feed_url).status_code) == (404, 200)


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
def test_links_of_an_inactive_user_are_invalid(
    runtime, player, download, feed_url, file_url, clock, column
):
    update_row(runtime, User, player.id, **{column: clock.get_time()})

    assert (download(feed_url).status_code, download(file_url).status_code) == (404, 404)


def test_account_deletion_revokes_the_link(player, inbox, download, feed_url):
    delete_account(player, inbox)

    assert download(feed_url).status_code == 404


def test_file_link_expires_after_an_hour(download, file_url, clock):
    clock.advance_time(ONE_HOUR)

    assert download(file_url).status_code == 404


@pytest.mark.parametrize("key", ["", "a.b", "%C3%B1.%00"])
def test_malformed_key_is_not_found(download, key):
    assert download(f"/calendar/matches.ics?key={key}").status_code == 404


def test_file_key_does_not_open_the_feed(download, file_url):
    assert download(file_url.replace("match.ics", "matches.ics")).status_code == 404


def test_other_users_match_has_no_links(other_player, match):
    assert other_player.get(f"/matches/{match['id']}/calendar-links").status_code == 404


def test_google_link_has_utc_times(player, match):
    query = parse_qs(urlsplit(get_match_links(player, match)["googleUrl"]).query)

    assert query["dates"] == ["20270116T180000Z/20270116T190000Z"]


def test_statement_count_is_independent_of_matches(
    runtime, player, processor, create_field, download, feed_url
):
    statement_counts = []
    for _ in range(3):
        create_match(player, processor, create_field())
        with record_statements(runtime) as statements:
            download(feed_url)
        statement_counts.append(len(statements))

    assert len(set(statement_counts)) == 1
