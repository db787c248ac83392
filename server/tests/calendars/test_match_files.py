"""A single match that is added again must replace its earlier event."""

import pytest
from icalendar import Calendar

from tests.support.bookings import SATURDAY_EVENING
from tests.support.client import read_json
from tests.support.schedule import ONE_HOUR, build_slot
from tests.support.teams import create_match


@pytest.fixture
def match(player, processor, field):
    return create_match(player, processor, field)


@pytest.fixture
def download_event(player, anonymous_client, runtime, match):
    """Requests a new link each time, as the app does."""

    def download_current_event():
        url = read_json(player.get(f"/matches/{match['id']}/calendar-links"))["fileUrl"]
        response = anonymous_client.get(url.removeprefix(runtime.settings.public_url))
        return Calendar.from_ical(response.content).events[0]

    return download_current_event


def test_moved_match_keeps_uid_and_raises_sequence(owner, field, match, download_event, run_jobs):
    original = download_event()
    start = SATURDAY_EVENING + ONE_HOUR

    read_json(owner.post(f"/owner/bookings/{match['bookingId']}/move", build_slot(field, start)))
    run_jobs()

    event = download_event()
    assert (event["UID"], event["SEQUENCE"], event.start) == (original["UID"], 1, start)


def test_cancelled_match_keeps_uid_and_raises_sequence(player, match, download_event):
    original = download_event()

    read_json(player.post(f"/bookings/{match['bookingId']}/cancel"))

    event = download_event()
    assert (event["UID"], event["SEQUENCE"], event["STATUS"]) == (original["UID"], 1, "CANCELLED")


def test_description_links_to_page_that_opens_match(
    runtime, anonymous_client, match, download_event
):
    url = download_event()["DESCRIPTION"].split()[-1]

    page = anonymous_client.get(url.removeprefix(runtime.settings.public_url)).text

    assert f"kickslot://matches/{match['id']}" in page
