import csv
from base64 import b64decode
from datetime import datetime, timedelta
from io import StringIO
from uuid import UUID

import pytest

from dev import factories
from kickslot.accounts.models import Role
from kickslot.payments.models import Refund, RefundReason
from tests.support.bookings import (
    SATURDAY_EVENING,
    create_paid_booking,
    hold_slot,
    start_payment,
)
from tests.support.client import read_json
from tests.support.dashboard import JANUARY, add_venue_payment, get_report
from tests.support.database import record_statements

AMOUNT_NAMES = ("gross", "fee", "refund", "net")
REPORT_PATHS = (
    "revenue",
    "statistics",
    "today",
    "settlement",
    "settlement/lines",
    "settlement/export",
)


def get_amounts(item):
    return tuple(item[name] for name in AMOUNT_NAMES)


def list_line_amounts(owner, field, month=JANUARY):
    lines = get_report(owner, field, "settlement/lines", month)["items"]
    return [get_amounts(line) for line in lines]


def read_csv_rows(owner, field):
    content = b64decode(get_report(owner, field, "settlement/export")["base64"])
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


def cancel_booking(player, booking):
    read_json(player.post(f"/bookings/{booking['id']}/cancel"))


def test_deposit_settles_less_the_fee(owner, player, processor, field):
    create_paid_booking(player, processor, field)

    assert list_line_amounts(owner, field) == [(4860, 1200, 0, 3660)]


def test_full_refund_returns_the_fee(owner, player, processor, field):
    cancel_booking(player, create_paid_booking(player, processor, field))

    assert list_line_amounts(owner, field) == [(4860, 0, 4860, 0)]


def test_late_cancellation_settles_the_deposit(clock, owner, player, processor, field):
    booking = create_paid_booking(player, processor, field, kind="full")
    clock.set_time(SATURDAY_EVENING - timedelta(hours=23))

    cancel_booking(player, booking)

    assert list_line_amounts(owner, field) == [(16200, 1200, 11340, 3660)]


def test_pending_payment_is_not_listed(owner, player, field):
    start_payment(player, hold_slot(player, field))

    assert list_line_amounts(owner, field) == []


def test_mismatch_refund_is_ignored(runtime, owner, player, processor, field):
    payment_id = UUID(create_paid_booking(player, processor, field)["payments"][0]["id"])

    with runtime.begin_transaction() as transaction:
        values = {"payment_id": payment_id, "reason": RefundReason.AMOUNT_MISMATCH, "amount": 1}
        factories.add_entity(transaction, Refund, values | {"complex_id": field.complex_id})

    assert list_line_amounts(owner, field) == [(4860, 1200, 0, 3660)]


def test_venue_payment_has_no_fee(runtime, owner, player, processor, field):
    add_venue_payment(runtime, create_paid_booking(player, processor, field), 11340)

    totals = get_report(owner, field, "settlement")

    assert (totals["onlineNet"], totals["venueNet"], totals["net"]) == (3660, 11340, 15000)


def test_cancellation_reverses_a_venue_payment(runtime, owner, player, processor, field):
    booking = create_paid_booking(player, processor, field)
    add_venue_payment(runtime, booking, 11340)

    cancel_booking(player, booking)

    assert get_amounts(get_report(owner, field, "settlement")) == (16200, 0, 16200, 0)


def test_refund_counts_in_its_own_local_month(clock, owner, player, processor, field):
    clock.set_time(datetime.fromisoformat("2027-01-31T23:30+01:00"))
    booking = create_paid_booking(player, processor, field, SATURDAY_EVENING + timedelta(weeks=3))
    clock.set_time(datetime.fromisoformat("2027-02-01T00:30+01:00"))

    cancel_booking(player, booking)

    months = get_report(owner, field, "revenue")["months"]
    assert [month["net"] for month in months[-2:]] == [3660, -3660]
    assert list_line_amounts(owner, field, "2027-02-15") == [(0, -1200, 4860, -3660)]


def test_chart_totals_lines_and_export_agree(runtime, owner, player, processor, create_field):
    field = create_field(base_price=5005)
    bookings = [
        create_paid_booking(player, processor, field, SATURDAY_EVENING + timedelta(hours=index))
        for index in range(3)
    ]
    cancel_booking(player, bookings[0])
    add_venue_payment(runtime, bookings[1], 1999)

    totals = get_report(owner, field, "settlement")

    chart_month = get_report(owner, field, "revenue")["months"][-1]
    line_totals = tuple(map(sum, zip(*list_line_amounts(owner, field), strict=True)))
    csv_net = sum(int(row["Net"].replace(".", "")) for row in read_csv_rows(owner, field))
    assert get_amounts(totals) == get_amounts(chart_month) == line_totals
    assert csv_net == totals["net"] == processor.get_transferred_amount() + 1999


def test_only_a_finished_month_has_a_change(clock, owner, player, processor, field):
    create_paid_booking(player, processor, field)
    clock.advance_time(timedelta(weeks=4))
    create_paid_booking(player, processor, field, SATURDAY_EVENING + timedelta(weeks=4), "full")
    clock.advance_time(timedelta(weeks=4))

    months = get_report(owner, field, "revenue")["months"]

    assert [month["changePct"] for month in months] == [None] * 10 + [310, None]


def test_pages_list_each_payment_once(owner, player, processor, field):
    for index in range(3):
        create_paid_booking(player, processor, field, SATURDAY_EVENING + timedelta(hours=index))

    first_page = get_report(owner, field, "settlement/lines", limit=2)
    last_page = get_report(owner, field, "settlement/lines", cursor=first_page["nextCursor"])

    assert len({line["id"] for line in first_page["items"] + last_page["items"]}) == 3
    assert (len(last_page["items"]), last_page["nextCursor"]) == (1, None)


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ('Peña "Sur", FC', 'Peña "Sur", FC'),
        ("=SUM(A1:A9)", "\t=SUM(A1:A9)"),
        ("@home", "\t@home"),
        ("007", "\t007"),
    ],
)
def test_export_keeps_a_name_as_text(create_client, owner, processor, field, name, expected_cell):
    create_paid_booking(create_client(nickname=name), processor, field)

    assert read_csv_rows(owner, field)[0]["Customer"] == expected_cell


def test_export_uses_local_times_and_the_currency_digits(owner, player, processor, create_field):
    field = create_field({"currency": "JPY"})
    create_paid_booking(player, processor, field)

    row = read_csv_rows(owner, field)[0]

    assert (row["Booking date"], row["Payment date"]) == ("2027-01-16 19:00", "2027-01-11 10:00")
    assert row["Gross"] == "3240"


def test_another_complex_is_not_counted(owner, player, processor, field, create_field):
    create_paid_booking(player, processor, create_field())

    assert get_amounts(get_report(owner, field, "settlement")) == (0, 0, 0, 0)


@pytest.mark.parametrize("path", REPORT_PATHS)
@pytest.mark.parametrize(("role", "status_code"), [(Role.OWNER, 404), (Role.PLAYER, 403)])
def test_another_user_cannot_read_a_report(create_client, field, path, role, status_code):
    client = create_client(role=role)

    response = client.get(f"/owner/complexes/{field.complex_id}/{path}", month=JANUARY)

    assert response.status_code == status_code


@pytest.mark.parametrize("month", ["0001-01-01", "9999-12-01", "January"])
def test_invalid_month_is_rejected(owner, field, month):
    response = owner.get(f"/owner/complexes/{field.complex_id}/settlement", month=month)

    assert response.json()["validationErrors"][0]["field"] == "month"


def test_statement_count_is_independent_of_booking_count(runtime, owner, player, processor, field):
    statement_counts = set()
    for index in range(3):
        start = SATURDAY_EVENING + timedelta(days=-5, hours=index)
        create_paid_booking(player, processor, field, start)
        with record_statements(runtime) as statements:
            for path in REPORT_PATHS:
                get_report(owner, field, path)
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1
