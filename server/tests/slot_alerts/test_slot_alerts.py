from datetime import timedelta
from urllib.parse import parse_qs, urlsplit
from uuid import uuid4

import pytest

from dev import factories
from kickslot.core.outbox import process_due_messages
from kickslot.slot_alerts import service
from kickslot.slot_alerts.delivery import send_due_alerts
from kickslot.venues.models import Complex, Field
from tests.support.booking_rows import insert_block, update_row
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, hold_slot
from tests.support.client import read_json
from tests.support.schedule import (
    ONE_HOUR,
    build_closure,
    build_slot,
    get_complex_path,
    request_block,
    request_unblock,
)


def request_alert(client, field, start=SATURDAY_EVENING):
    return client.post("/slot-alerts", build_slot(field, start))


def list_alerts(client, field):
    return read_json(client.get(f"/fields/{field.id}/user-state"))["alerts"]


def list_notifications(client):
    return read_json(client.get("/notifications"))["items"]


def cancel_booking(client, booking):
    read_json(client.post(f"/bookings/{booking['id']}/cancel", {}))


@pytest.fixture
def booking(other_player, processor, field):
    return create_paid_booking(other_player, processor, field)


@pytest.fixture
def alert(player, field, booking):
    return read_json(request_alert(player, field))


@pytest.fixture
def held_slot_alert(player, other_player, field):
    hold_slot(other_player, field)
    return read_json(request_alert(player, field))


def test_cancellation_sends_a_link_to_checkout(
    runtime, player, other_player, field, booking, alert
):
    cancel_booking(other_player, booking)
    process_due_messages(runtime)

    (notification,) = list_notifications(player)
    link = urlsplit(notification["link"])
    assert link.path == f"/checkout/{field.id}"
    assert parse_qs(link.query) == {"start": [booking["start"]], "end": [booking["end"]]}


def test_alert_is_sent_once(player, other_player, field, booking, alert, clock, run_jobs):
    cancel_booking(other_player, booking)
    run_jobs()
    first_notifications = list_notifications(player)

    hold_slot(other_player, field)
    clock.advance_time(timedelta(minutes=11))
    run_jobs()

    assert list_notifications(player) == first_notifications
    assert list_alerts(player, field) == []


def test_concurrent_worker_skips_a_locked_alert(runtime, player, other_player, booking, alert):
    cancel_booking(other_player, booking)

    with runtime.begin_transaction() as first, runtime.begin_transaction() as second:
        send_due_alerts(first)
        send_due_alerts(second)

    assert len(list_notifications(player)) == 1


def test_expired_hold_sends_the_alert(player, held_slot_alert, clock, run_jobs):
    clock.advance_time(timedelta(minutes=11))
    run_jobs()

    assert len(list_notifications(player)) == 1


def test_move_to_another_field_sends_the_alert(runtime, player, owner, field, booking, alert):
    with runtime.begin_transaction() as transaction:
        target = factories.add_field(
            transaction, transaction.session.get(Complex, field.complex_id)
        )

    read_json(owner.post(f"/owner/bookings/{booking['id']}/move", build_slot(target)))
    process_due_messages(runtime)

    assert len(list_notifications(player)) == 1


def test_closure_sends_no_alert(player, owner, field, alert, run_jobs):
    read_json(owner.post(f"{get_complex_path(field)}/closures", build_closure(field)))
    run_jobs()

    assert list_notifications(player) == []


def test_blocked_slot_sends_no_alert_until_unblocked(
    player, owner, field, held_slot_alert, run_jobs
):
    read_json(request_block(owner, field))
    run_jobs()
    notifications_while_blocked = list_notifications(player)
    read_json(request_unblock(owner, field))
    run_jobs()

    assert notifications_while_blocked == []
    assert len(list_notifications(player)) == 1


def test_slot_taken_again_keeps_its_alert(player, other_player, field, booking, alert, run_jobs):
    cancel_booking(other_player, booking)
    hold_slot(other_player, field)
    run_jobs()

    assert list_notifications(player) == []
    assert list_alerts(player, field) == [alert]


def test_started_slot_sends_no_alert(runtime, player, other_player, booking, alert, clock):
    cancel_booking(other_player, booking)
    clock.set_time(SATURDAY_EVENING)
    process_due_messages(runtime)

    assert list_notifications(player) == []


@pytest.mark.parametrize(
    ("model", "values"),
    [
        (Field, {"is_active": False}),
        (Complex, {"opening_hours": factories.build_opening_hours(8, 18)}),
    ],
)
def test_unbookable_slot_sends_no_alert(
    runtime, player, other_player, field, booking, alert, run_jobs, model, values
):
    update_row(runtime, model, field.id if model is Field else field.complex_id, **values)
    cancel_booking(other_player, booking)
    run_jobs()

    assert list_notifications(player) == []


def test_deleted_alert_is_not_sent(player, other_player, booking, alert, run_jobs):
    read_json(player.delete(f"/slot-alerts/{alert['id']}"))
    cancel_booking(other_player, booking)
    run_jobs()

    assert list_notifications(player) == []


def test_other_user_neither_sees_nor_deletes_an_alert(player, other_player, field, alert):
    other_player.delete(f"/slot-alerts/{alert['id']}")

    assert list_alerts(other_player, field) == []
    assert list_alerts(player, field) == [alert]


def test_repeated_request_returns_the_same_alert(player, field, alert):
    assert read_json(request_alert(player, field)) == alert


@pytest.mark.parametrize(
    ("offset", "code"),
    [
        (ONE_HOUR, "slot_free"),
        (2 * ONE_HOUR, "slot_blocked"),
        (timedelta(minutes=30), "invalid_slot"),
        (timedelta(days=-7), "slot_started"),
        (timedelta(days=21), "slot_too_far"),
    ],
)
def test_alert_needs_a_taken_slot_of_the_grid(runtime, player, field, booking, offset, code):
    insert_block(runtime, field, SATURDAY_EVENING + 2 * ONE_HOUR)

    assert request_alert(player, field, SATURDAY_EVENING + offset).json()["code"] == code


def test_unknown_field_is_refused(player):
    assert request_alert(player, Field(id=uuid4())).json()["code"] == "field_unavailable"


def test_own_booking_is_refused(other_player, field, booking):
    assert request_alert(other_player, field).json()["code"] == "own_booking"


def test_alert_count_is_limited(player, other_player, field, alert, monkeypatch):
    monkeypatch.setattr(service, "MAX_ALERTS_PER_USER", 1)
    hold_slot(other_player, field, SATURDAY_EVENING + ONE_HOUR)

    response = request_alert(player, field, SATURDAY_EVENING + ONE_HOUR)

    assert (response.status_code, response.json()["code"]) == (422, "too_many_alerts")
