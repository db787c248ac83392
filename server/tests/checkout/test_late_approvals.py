from datetime import timedelta

import pytest

from kickslot.bookings.models import Booking, BookingSource, ReleaseReason
from kickslot.venues.models import Field
from tests.support.booking_rows import insert_block, release_for_reason, update_row
from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    get_booking,
    hold_slot,
    start_payment,
)
from tests.support.client import list_notification_titles


@pytest.fixture
def booking(player, field):
    return hold_slot(player, field)


@pytest.fixture
def late_payment(player, booking, clock):
    payment = start_payment(player, booking)
    clock.advance_time(timedelta(minutes=11))
    return payment


@pytest.fixture
def get_outcome(player, booking, processor):
    return lambda: (get_booking(player, booking)["status"], processor.list_refunded_amounts())


def test_free_slot_is_confirmed(processor, late_payment, get_outcome):
    processor.approve(late_payment)

    assert get_outcome() == ("confirmed", [])


def test_unpaid_hold_is_cancelled_and_its_holder_told(
    other_player, field, processor, late_payment, get_outcome
):
    other_booking = hold_slot(other_player, field, hour_count=2)

    processor.approve(late_payment)

    assert get_outcome() == ("confirmed", [])
    assert get_booking(other_player, other_booking)["releaseReason"] == "slot_taken"
    assert list_notification_titles(other_player) == ["That slot was just taken"]


def test_second_approval_is_refunded(other_player, field, processor, late_payment, get_outcome):
    other_payment = start_payment(other_player, hold_slot(other_player, field), "full")
    processor.approve(late_payment)

    processor.approve(other_payment)

    assert get_outcome() == ("confirmed", [16200])
    assert "Payment confirmed" not in list_notification_titles(other_player)


def test_sold_slot_is_refunded(other_player, field, processor, late_payment, get_outcome):
    create_paid_booking(other_player, processor, field)

    processor.approve(late_payment)

    assert get_outcome() == ("cancelled", [4860])


def test_started_slot_is_refunded(processor, late_payment, clock, get_outcome):
    clock.set_time(SATURDAY_EVENING)

    processor.approve(late_payment)

    assert get_outcome() == ("cancelled", [4860])


def test_blocked_slot_is_refunded(runtime, field, processor, late_payment, get_outcome):
    insert_block(runtime, field)

    processor.approve(late_payment)

    assert get_outcome() == ("cancelled", [4860])


def test_inactive_field_is_refunded(runtime, field, processor, late_payment, get_outcome):
    update_row(runtime, Field, field.id, is_active=False)

    processor.approve(late_payment)

    assert get_outcome() == ("cancelled", [4860])


@pytest.mark.parametrize(
    "columns",
    [
        {"source": BookingSource.CHALLENGE},
        {"source": BookingSource.FRONT_DESK, "status": "confirmed", "hold_expires_at": None},
    ],
)
def test_slot_of_a_challenge_or_phone_booking_is_refunded(
    runtime, other_player, field, processor, late_payment, get_outcome, columns
):
    update_row(runtime, Booking, hold_slot(other_player, field)["id"], **columns)

    processor.approve(late_payment)

    assert get_outcome() == ("cancelled", [4860])


def test_expired_challenge_hold_is_not_revived(
    runtime, booking, processor, late_payment, get_outcome
):
    update_row(runtime, Booking, booking["id"], source=BookingSource.CHALLENGE)

    processor.approve(late_payment)

    assert get_outcome() == ("cancelled", [4860])


@pytest.mark.parametrize(
    "reason", [ReleaseReason.CANCELLED_BY_OWNER, ReleaseReason.CANCELLED_BY_PLAYER]
)
def test_cancelled_booking_is_not_revived(runtime, player, booking, processor, get_outcome, reason):
    payment = start_payment(player, booking)
    release_for_reason(runtime, booking, reason)

    processor.approve(payment)

    assert get_outcome() == ("cancelled", [4860])


def test_approval_after_leaving_checkout_confirms(player, booking, processor, get_outcome):
    payment = start_payment(player, booking)
    player.post(f"/bookings/{booking['id']}/release")

    processor.approve(payment)

    assert get_outcome() == ("confirmed", [])


def test_payment_being_refunded_confirms_nothing(
    player, other_player, booking, field, processor, late_payment
):
    other_booking = create_paid_booking(other_player, processor, field)
    processor.approve(late_payment)
    other_player.post(f"/bookings/{other_booking['id']}/cancel")

    processor.deliver_webhook(late_payment)

    assert get_booking(player, booking)["status"] == "cancelled"
    assert processor.list_refunded_amounts() == [4860, 4860]
