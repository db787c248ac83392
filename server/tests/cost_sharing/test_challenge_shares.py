import pytest

from tests.support.bookings import get_booking
from tests.support.challenges import Captain, pay_both_halves
from tests.support.client import read_json
from tests.support.match_day import (
    add_guest,
    get_attendance,
    get_share,
    get_split,
    publish_vacancy,
    request_cash_settlement,
    request_share_payment,
    split_cost,
)


@pytest.fixture
def captains(runtime, player, other_player):
    return Captain(runtime, player, "North Wolves"), Captain(runtime, other_player, "Río Rovers")


@pytest.fixture
def match(player, captains, create_field, processor):
    """The total is 54.05, so the halves are 27.03 and 27.02."""
    challenge = captains[0].post_challenge(create_field(base_price=5005))
    pay_both_halves(*captains, challenge, processor)
    return read_json(player.get(f"/bookings/{challenge['bookingId']}/match"))["match"]


@pytest.fixture
def away_guest(other_player, create_client, match):
    """Owes the away captain 13.51."""
    guest = create_client()
    add_guest(other_player, publish_vacancy(other_player, match, cost="20"), guest)
    split_cost(other_player, match)
    return guest


def test_accepting_captain_starts_as_in(other_player, match):
    assert get_attendance(other_player, match)["reply"] == "in"


def test_each_captain_splits_own_half(player, other_player, match):
    assert [get_split(client, match)["amount"] for client in (player, other_player)] == [2703, 2702]


def test_share_is_owed_to_captain_not_charged(away_guest, match):
    share = get_share(away_guest, match)

    assert (share["outstandingAmount"], share["payableAmount"]) == (1351, 0)
    assert request_share_payment(away_guest, match).status_code == 409


def test_other_captain_neither_sees_nor_settles_share(player, away_guest, match):
    assert get_split(player, match)["shares"] == []
    assert request_cash_settlement(player, match, away_guest, 1351).status_code == 404


def test_refund_of_other_half_charges_no_share(player, away_guest, match, processor):
    payments = get_booking(player, {"id": match["bookingId"]})["payments"]
    [half] = [payment for payment in payments if payment["payerId"] == player.id]

    processor.gateway.create_refund(None, half["providerRef"], 1000)
    processor.deliver_webhook(half)

    assert get_share(away_guest, match)["payableAmount"] == 0
