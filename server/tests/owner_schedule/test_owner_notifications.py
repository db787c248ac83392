from kickslot.owner_schedule.tasks import notify_owner_of_booking
from tests.support.bookings import create_paid_booking, hold_slot, start_payment
from tests.support.client import list_notification_titles, read_json
from tests.support.schedule import ONE_HOUR, enter_bookings, request_venue_payment


def test_new_booking_is_reported_once_with_its_payment(owner, player, processor, field, run_jobs):
    booking = create_paid_booking(player, processor, field)

    run_jobs()

    [notification] = read_json(owner.get("/notifications"))["items"]
    assert notification["body"].endswith("€48.60 paid, €113.40 still due.")
    assert notification["link"] == f"/owner/bookings/{booking['id']}"


def test_redelivered_message_notifies_once(owner, player, processor, field, run_jobs, runtime):
    booking = create_paid_booking(player, processor, field)
    run_jobs()

    notify_owner_of_booking(runtime, {"booking_id": booking["id"]})

    assert list_notification_titles(owner) == ["New booking"]


def test_balance_payment_is_reported(owner, player, processor, field, run_jobs):
    booking = create_paid_booking(player, processor, field)
    processor.approve(start_payment(player, booking, "balance"))

    run_jobs()

    assert sorted(list_notification_titles(owner)) == ["New booking", "Payment received"]


def test_player_cancellation_is_reported(owner, player, processor, field, run_jobs):
    booking = create_paid_booking(player, processor, field)
    run_jobs()
    player.post(f"/bookings/{booking['id']}/cancel")

    run_jobs()

    assert sorted(list_notification_titles(owner)) == ["Booking cancelled", "New booking"]


def test_abandoned_hold_is_not_reported(owner, player, field, clock, run_jobs):
    hold_slot(player, field)
    clock.advance_time(ONE_HOUR)

    run_jobs()

    assert list_notification_titles(owner) == []


def test_own_actions_are_not_reported(owner, field, run_jobs):
    [booking] = enter_bookings(owner, field)
    request_venue_payment(owner, booking, "150")
    run_jobs()
    owner.post(f"/owner/bookings/{booking['id']}/cancel")

    run_jobs()

    assert list_notification_titles(owner) == []
