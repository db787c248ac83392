from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from tests.support.bookings import SATURDAY_EVENING
from tests.support.challenges import Captain
from tests.support.live_server import run_concurrently

pytestmark = pytest.mark.usefixtures("live_server")


def test_20_teams_accepting_give_one_acceptance_and_two_charges(
    challenge, poster, create_client, processor, list_charged_amounts, runtime
):
    poster.authorize_mandate(challenge, processor)
    captains = [Captain(runtime, create_client(), f"Team {index}") for index in range(20)]

    responses = run_concurrently([partial(item.request_acceptance, challenge) for item in captains])

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 19}
    processor.approve(next(response.json() for response in responses if response.is_success))
    assert list_charged_amounts() == [8100, 8100]
    assert poster.get_booking(challenge)["paidAmount"] == 16200


def test_concurrent_approvals_of_both_halves_confirm(challenge, poster, opponent, processor):
    halves = [opponent.accept_challenge(challenge), poster.open_half(challenge)]

    run_concurrently([partial(processor.approve, half) for half in halves * 5])

    assert poster.get_booking(challenge)["status"] == "confirmed"
    assert processor.get_transferred_amount() == 15000


def test_concurrent_postings_respect_open_limit(poster, create_field):
    fields = [create_field() for _ in range(8)]
    start = SATURDAY_EVENING + timedelta(hours=1)

    responses = run_concurrently([partial(poster.request_posting, item, start) for item in fields])

    assert Counter(response.status_code for response in responses) == {201: 3, 429: 5}
