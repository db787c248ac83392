from functools import partial

import pytest

from tests.support.bookings import SATURDAY_EVENING, get_slot_status, hold_slot, start_payment
from tests.support.live_server import run_concurrently
from tests.support.privacy import request_deletion_code
from tests.support.schedule import ONE_HOUR

pytestmark = pytest.mark.usefixtures("live_server")


@pytest.mark.parametrize("round_index", range(4))
def test_deletion_and_approval_never_both_succeed(
    inbox, processor, player, other_player, field, round_index
):
    start = SATURDAY_EVENING + round_index * ONE_HOUR
    payment = start_payment(player, hold_slot(player, field, start))
    body = {"code": request_deletion_code(player, inbox)}

    response, _ = run_concurrently(
        [partial(player.post, "/me/deletion", body), partial(processor.approve, payment)]
    )

    outcome = (
        response.status_code,
        get_slot_status(other_player, field, start),
        processor.list_refunded_amounts(),
    )
    assert outcome in [(204, "free", [4860]), (409, "booked", [])]
