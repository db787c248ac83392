from datetime import timedelta

import pytest
from sqlalchemy import select

from kickslot.core.gateway import GatewayError
from kickslot.core.models import OutboxMessage
from tests.support.accounts import map_errors_by_field
from tests.support.backoffice import list_audit_entries
from tests.support.bookings import SATURDAY_EVENING, create_paid_booking, get_booking
from tests.support.database import record_statements


@pytest.fixture
def booking(player, processor, field):
    return create_paid_booking(player, processor, field)


def request_refund(admin, booking, amount, **values):
    values = {"amount": amount, "reason": "goodwill", "expectedRefundedAmount": 0, **values}
    return admin.post(f"/payments/{booking['payments'][0]['id']}/refund", **values)


def break_gateway(monkeypatch, processor, method_name):
    def raise_error(*arguments):
        raise GatewayError("insufficient balance")

    monkeypatch.setattr(processor.gateway, method_name, raise_error)


def retry_stuck_message(admin, runtime):
    with runtime.begin_read() as transaction:
        message_id = transaction.session.scalars(select(OutboxMessage.id)).one()
    admin.submit(f"/payments/stuck/{message_id}/retry")


@pytest.mark.parametrize("template", ["{}-{}", " {}{} ", "{} {}", "#{}–{}", "booking {}-{}"])
def test_reference_is_found_however_it_is_typed(admin, booking, template):
    search = template.format(*booking["reference"].lower().split("-"))

    assert booking["reference"] in admin.read_page("/payments", search=search)


def test_email_finds_only_that_users_bookings(admin, booking, player, other_player):
    assert booking["reference"] in admin.read_page("/payments", search=player.user.email.upper())
    assert "No booking found" in admin.read_page("/payments", search=other_player.user.email)


def test_search_statement_count_is_independent_of_the_rows(
    runtime, admin, booking, player, processor, create_field
):
    with record_statements(runtime) as statements_for_one:
        admin.read_page("/payments", search=player.user.email)
    for hour_offset in (1, 2):
        start = SATURDAY_EVENING + timedelta(hours=hour_offset)
        create_paid_booking(player, processor, create_field(), start)

    with record_statements(runtime) as statements_for_three:
        admin.read_page("/payments", search=player.user.email)

    assert len(statements_for_three) == len(statements_for_one)


def test_part_refund_reaches_the_processor_and_the_settlement(admin, booking, player, processor):
    request_refund(admin, booking, "10,50")

    assert processor.list_refunded_amounts() == [1050]
    assert processor.get_transferred_amount() == 3660 - 1050
    assert get_booking(player, booking)["status"] == "confirmed"
    assert "−€10.50" in admin.read_page(f"/payments/{booking['id']}")


def test_full_refund_cancels_an_upcoming_booking(admin, booking, player):
    request_refund(admin, booking, "48.60")

    assert get_booking(player, booking)["status"] == "cancelled"


def test_double_submit_refunds_once(admin, booking, processor):
    responses = [request_refund(admin, booking, "10") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 409]
    assert processor.list_refunded_amounts() == [1000]


@pytest.mark.parametrize("amount", ["48.61", "0", "-5", "ten", "1,234", ""])
def test_invalid_amount_is_refused(admin, booking, amount):
    assert list(map_errors_by_field(request_refund(admin, booking, amount))) == ["amount"]


def test_refund_needs_a_reason(admin, booking):
    assert list(map_errors_by_field(request_refund(admin, booking, "5", reason=""))) == ["reason"]


def test_refund_is_audited_with_its_reason(runtime, admin, admin_client, booking):
    request_refund(admin, booking, "10")

    [entry] = list_audit_entries(runtime)
    assert (entry.admin_id, entry.summary) == (admin_client.user.id, "Refunded €10.00: goodwill")
    assert f"goodwill {booking['reference']}" in admin.read_page("/audit-log")


def test_stuck_refund_is_listed_with_its_error(admin, booking, processor, monkeypatch, run_jobs):
    break_gateway(monkeypatch, processor, "create_refund")
    request_refund(admin, booking, "10")

    run_jobs()

    assert "insufficient balance €10.00" in admin.read_page("/payments")
    assert "Stuck refunds 1 Stuck transfers 0" in admin.read_page("/")


def test_retry_completes_a_stuck_refund(runtime, admin, booking, processor, monkeypatch, run_jobs):
    break_gateway(monkeypatch, processor, "create_refund")
    request_refund(admin, booking, "10")
    run_jobs()
    monkeypatch.undo()

    retry_stuck_message(admin, runtime)

    assert "The processor accepted it." in admin.read_page("/payments")
    assert processor.list_refunded_amounts() == [1000]


def test_refused_retry_of_a_transfer_says_so(
    runtime, admin, booking, processor, monkeypatch, run_jobs
):
    break_gateway(monkeypatch, processor, "create_transfer")
    run_jobs()

    retry_stuck_message(admin, runtime)

    page = admin.read_page("/payments")
    assert "still hasn't accepted" in page
    assert "Transfer to the complex" in page


def test_transfer_is_stuck_while_the_worker_is_down(admin, booking, clock):
    clock.set_time(clock.get_time() + timedelta(minutes=10))

    assert "Check that the worker is running. €36.60" in admin.read_page("/payments")
