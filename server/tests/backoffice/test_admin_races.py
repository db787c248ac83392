from functools import partial

import pytest

from tests.support.bookings import create_paid_booking
from tests.support.live_server import run_concurrently

pytestmark = pytest.mark.usefixtures("live_server")


def test_simultaneous_submits_refund_once(admin, player, processor, field):
    [payment] = create_paid_booking(player, processor, field)["payments"]
    values = {"amount": "10", "reason": "goodwill", "expectedRefundedAmount": 0}
    request_refund = partial(admin.post, f"/payments/{payment['id']}/refund", **values)

    responses = run_concurrently([request_refund] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert processor.list_refunded_amounts() == [1000]
