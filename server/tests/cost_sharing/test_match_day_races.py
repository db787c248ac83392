from functools import partial

import pytest

from tests.support.bookings import create_paid_booking, get_booking
from tests.support.client import read_json
from tests.support.live_server import run_concurrently
from tests.support.match_day import (
    get_share,
    get_split_path,
    invite_players,
    publish_vacancy,
    request_acceptance,
    request_opening,
    request_share_payment,
    split_cost,
)
from tests.support.teams import get_match

pytestmark = pytest.mark.usefixtures("live_server")


@pytest.fixture
def match(player, processor, field):
    booking = create_paid_booking(player, processor, field)
    return read_json(player.get(f"/bookings/{booking['id']}/match"))["match"]


def test_last_vacancy_is_filled_once(player, create_client, match):
    vacancy = publish_vacancy(player, match)
    guests = [create_client() for _ in range(8)]
    for guest in guests:
        read_json(request_opening(guest, vacancy))

    responses = run_concurrently(
        [partial(request_acceptance, player, vacancy, guest) for guest in guests]
    )

    assert sorted(response.status_code for response in responses) == [204] + [409] * 7
    assert len(get_match(player, match)["lineUp"]) == 2


def test_simultaneous_shares_never_exceed_total(player, create_client, processor, match):
    teammates = [create_client() for _ in range(5)]
    invite_players(player, match, *teammates)
    split_cost(player, match)
    payments = [read_json(request_share_payment(client, match)) for client in teammates]

    run_concurrently([partial(processor.approve, payment) for payment in payments])

    assert get_booking(player, {"id": match["bookingId"]})["paidAmount"] == 16200
    assert processor.list_refunded_amounts() == [2160]
    assert sum(get_share(client, match)["outstandingAmount"] for client in teammates) == 2160


def test_simultaneous_reminders_send_one(player, other_player, match):
    invite_players(player, match, other_player)
    split_cost(player, match)

    responses = run_concurrently([partial(player.post, f"{get_split_path(match)}/reminders")] * 4)

    assert sorted(response.status_code for response in responses) == [204, 429, 429, 429]
