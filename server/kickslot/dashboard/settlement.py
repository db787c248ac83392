"""A month's settlement, one line per payment."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, literal, select, tuple_

from kickslot.bookings.models import Booking
from kickslot.core.clock import convert_to_local
from kickslot.core.pagination import Page, decode_cursor, encode_cursor
from kickslot.core.runtime import Transaction
from kickslot.dashboard.entries import select_entries, sum_amounts
from kickslot.dashboard.schemas import SettlementLine, SettlementPageQuery
from kickslot.front_desk.customers import CUSTOMER_NAME
from kickslot.payments.models import Payment
from kickslot.venues.models import Complex, Field


def select_lines(complex_: Complex, month: date) -> Select[*tuple[Any, ...]]:
    entries = select_entries(complex_, month)
    amounts = (
        select(entries.c.payment_id, *sum_amounts(entries))
        .group_by(entries.c.payment_id)
        .subquery("amounts")
    )
    return (
        select(
            amounts,
            Payment.id,
            Payment.kind,
            Payment.approved_at.label("paid_at"),
            Payment.booking_id,
            Booking.reference,
            Booking.start.label("booking_start"),
            CUSTOMER_NAME.label("customer_name"),
            Field.name.label("field_name"),
        )
        .join_from(amounts, Payment, Payment.id == amounts.c.payment_id)
        .join(Booking, Booking.id == Payment.booking_id)
        .join(Field, Field.id == Booking.field_id)
    )


def build_line(row: Row[*tuple[Any, ...]], time_zone: str) -> SettlementLine:
    line = SettlementLine.model_validate(row._asdict())
    line.booking_start = convert_to_local(line.booking_start, time_zone)
    line.paid_at = convert_to_local(line.paid_at, time_zone)
    return line


def list_lines(transaction: Transaction, complex_: Complex, month: date) -> list[SettlementLine]:
    """Return the whole month, oldest payment first."""
    statement = select_lines(complex_, month).order_by(Payment.approved_at, Payment.id)
    return [build_line(row, complex_.time_zone) for row in transaction.session.execute(statement)]


def fetch_line_page(
    transaction: Transaction, complex_: Complex, query: SettlementPageQuery
) -> Page[SettlementLine]:
    """Return one page, newest payment first. `fetch_page` pages only entities."""
    statement = select_lines(complex_, query.month)
    if query.cursor:
        cursor_key = tuple_(*map(literal, decode_cursor(query.cursor, [datetime, UUID])))
        statement = statement.where(tuple_(Payment.approved_at, Payment.id) < cursor_key)
    rows = transaction.session.execute(
        statement.order_by(Payment.approved_at.desc(), Payment.id.desc()).limit(query.limit + 1)
    ).all()
    lines = [build_line(row, complex_.time_zone) for row in rows[: query.limit]]
    has_next_page = len(rows) > query.limit
    next_cursor = encode_cursor([lines[-1].paid_at, lines[-1].id]) if has_next_page else None
    return Page(items=lines, next_cursor=next_cursor)
