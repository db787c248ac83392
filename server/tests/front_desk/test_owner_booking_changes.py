from datetime import timedelta

import pytest

from dev.factories import add_field
from kickslot.venues.models import Complex
from tests.support.accounts import map_errors_by_field
from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_booking,
    get_slot_status,
)
from tests.support.client import list_notification_titles, read_json
from tests.support.schedule import (
    ONE_HOUR,
    build_slot,
    enter_bookings,
    get_owner_booking,
    request_venue_payment,
)

# A weekday, so the field's own price would be lower.
FRIDAY_EVENING = SATURDAY_EVENING - timedelta(days=1)


@pytest.fixture
def booking(player, processor, field):
    return create_paid_booking(player, processor, field)


def request_cancellation(owner, booking):
    return owner.post(f"/owner/bookings/{booking['id']}/cancel")


def request_move(owner, booking, field, start=FRIDAY_EVENING):
    return owner.post(f"/owner/bookings/{booking['id']}/move", build_slot(field, start))


def request_undo(owner, booking, payment_index):
    payment = get_owner_booking(owner, booking["id"])["payments"][payment_index]
    return owner.delete(f"/owner/bookings/{booking['id']}/payments/{payment['id']}")


def test_late_owner_cancellation_refunds_in_full(owner, booking, processor, clock):
    clock.set_time(SATURDAY_EVENING - ONE_HOUR)

    request_cancellation(owner, booking)

    assert processor.list_refunded_amounts() == [4860]
    assert processor.get_transferred_amount() == 0


def test_repeated_cancellation_notifies_once(owner, player, booking):
    request_cancellation(owner, booking)

    read_json(request_cancellation(owner, booking))

    assert list_notification_titles(player).count("The venue cancelled your booking") == 1


def test_finished_booking_cannot_be_cancelled(owner, booking, clock):
    clock.set_time(SATURDAY_EVENING + ONE_HOUR)

    assert request_cancellation(owner, booking).status_code == 409


def test_cancelled_venue_payment_is_owed_by_venue(owner, player, booking, processor):
    request_venue_payment(owner, booking, "113,40")

    request_cancellation(owner, booking)

    assert get_booking(player, booking)["owedByVenueAmount"] == 11340
    assert processor.list_refunded_amounts() == [4860]


def test_venue_payment_clears_balance_without_settlement(owner, player, booking, processor):
    request_venue_payment(owner, booking, "113.40")

    assert get_booking(player, booking)["balance"] == 0
    assert processor.get_transferred_amount() == 3660


@pytest.mark.parametrize("amount", ["113.41", "0", "", "ten"])
def test_venue_payment_must_be_within_balance(owner, booking, amount):
    response = request_venue_payment(owner, booking, amount)

    assert list(map_errors_by_field(response)) == ["amount"]


def test_undo_restores_balance(owner, player, booking, clock):
    clock.advance_time(ONE_HOUR)
    request_venue_payment(owner, booking, "100")

    request_undo(owner, booking, payment_index=1)

    assert get_booking(player, booking)["balance"] == 11340


def test_online_payment_cannot_be_undone(owner, booking):
    assert request_undo(owner, booking, payment_index=0).status_code == 409


def test_move_keeps_price_and_frees_previous_slot(owner, player, booking, field):
    request_move(owner, booking, field)

    moved_booking = get_booking(player, booking)
    assert (moved_booking["start"], moved_booking["total"]) == (FRIDAY_EVENING.isoformat(), 16200)
    assert get_slot_status(player, field) == "free"


def test_repeated_move_notifies_once(owner, player, booking, field):
    request_move(owner, booking, field)

    read_json(request_move(owner, booking, field))

    assert list_notification_titles(player).count("The venue moved your booking") == 1


def test_move_updates_the_match(owner, player, booking, field, run_jobs):
    run_jobs()
    request_move(owner, booking, field)

    run_jobs()

    match = read_json(player.get(f"/bookings/{booking['id']}/match"))["match"]
    assert match["start"] == FRIDAY_EVENING.isoformat()


def test_moved_booking_is_fully_refundable_until_it_starts(
    owner, player, booking, field, processor, clock
):
    request_move(owner, booking, field)
    clock.set_time(FRIDAY_EVENING - ONE_HOUR)

    player.post(f"/bookings/{booking['id']}/cancel")

    assert processor.list_refunded_amounts() == [4860]


def test_booking_moves_to_another_field_of_the_complex(owner, player, booking, field, runtime):
    with runtime.begin_transaction() as transaction:
        other_field = add_field(transaction, transaction.session.get(Complex, field.complex_id))

    request_move(owner, booking, other_field, SATURDAY_EVENING)

    assert get_slot_status(player, other_field) == "booked"


def test_move_to_another_complex_is_refused(owner, booking, create_field):
    assert request_move(owner, booking, create_field()).status_code == 404


def test_move_to_booked_slot_is_refused(owner, booking, field):
    enter_bookings(owner, field, FRIDAY_EVENING)

    assert request_move(owner, booking, field).json()["code"] == "slot_booked"


def test_move_may_overlap_the_booking_itself(owner, field):
    [booking] = enter_bookings(owner, field, hour_count=2)

    assert request_move(owner, booking, field, SATURDAY_EVENING + ONE_HOUR).status_code == 204
