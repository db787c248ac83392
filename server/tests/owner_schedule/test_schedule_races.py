from functools import partial

import pytest

from tests.support.bookings import (
    SATURDAY_EVENING,
    get_booking,
    hold_slot,
    request_hold,
    start_payment,
)
from tests.support.client import read_json
from tests.support.live_server import run_concurrently
from tests.support.schedule import (
    ONE_HOUR,
    enter_bookings,
    get_owner_booking,
    request_block,
    request_reservation,
    request_venue_payment,
)

pytestmark = pytest.mark.usefixtures("live_server")

STARTS = [SATURDAY_EVENING - offset * ONE_HOUR for offset in range(10)]


def test_block_racing_approval_leaves_exactly_one_in_force(owner, player, processor, field):
    outcomes = []
    for start in STARTS:
        hold = hold_slot(player, field, start)
        payment = start_payment(player, hold)

        block_response, _ = run_concurrently(
            [partial(request_block, owner, field, [start]), partial(processor.approve, payment)]
        )

        booking = get_booking(player, hold)
        outcomes.append((block_response.status_code, booking["status"], booking["paidAmount"]))
    assert set(outcomes) <= {(204, "cancelled", 0), (409, "confirmed", 4860)}
    assert processor.list_refunded_amounts() == [4860] * outcomes.count((204, "cancelled", 0))


def test_phone_booking_racing_hold_has_one_winner(owner, player, field):
    for start in STARTS:
        responses = run_concurrently(
            [
                partial(request_reservation, owner, field, start),
                partial(request_hold, player, field, start),
            ]
        )

        assert sorted(response.status_code for response in responses) == [201, 409]


def test_concurrent_retries_create_one_reservation(owner, field):
    send_request = partial(request_reservation, owner, field, idempotencyKey="same", weekCount=3)

    responses = run_concurrently([send_request] * 4)

    assert len({read_json(response)["id"] for response in responses}) == 1


def test_concurrent_retries_record_one_venue_payment(owner, field):
    [booking] = enter_bookings(owner, field)

    run_concurrently([partial(request_venue_payment, owner, booking, "50")] * 4)

    assert get_owner_booking(owner, booking["id"])["venuePaidAmount"] == 5000
