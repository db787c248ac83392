"""The one query behind the revenue chart, the settlement and its export."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Subquery,
    case,
    func,
    literal,
    select,
    union_all,
)

from kickslot.bookings.models import Booking
from kickslot.dashboard.months import add_months, get_day_start
from kickslot.payments.models import Payment, PaymentKind, Refund, RefundReason
from kickslot.venues.models import Complex, Field

IS_AT_VENUE = Payment.kind == PaymentKind.PAID_AT_VENUE
ZERO = literal(0)


def select_entries(complex_: Complex, first_month: date, month_count: int = 1) -> Subquery:
    """Each movement of money counts in the month it happened, so a refund restates no month."""
    start = get_day_start(first_month, complex_.time_zone)
    end = get_day_start(add_months(first_month, month_count), complex_.time_zone)

    def select_movements(
        occurred_at: SQLColumnExpression[datetime | None],
        *,
        gross: SQLColumnExpression[int] = ZERO,
        fee: SQLColumnExpression[int] = ZERO,
        refund: SQLColumnExpression[int] = ZERO,
        net: SQLColumnExpression[int],
    ) -> Select[*tuple[Any, ...]]:
        return (
            select(
                Payment.id.label("payment_id"),
                occurred_at.label("occurred_at"),
                IS_AT_VENUE.label("is_at_venue"),
                gross.label("gross"),
                fee.label("fee"),
                refund.label("refund"),
                net.label("net"),
            )
            .select_from(Payment)
            .where(Payment.approved_at.is_not(None))
            .where(occurred_at >= start, occurred_at < end)
        )

    approvals = select_movements(
        Payment.approved_at,
        gross=Payment.amount,
        fee=Payment.platform_amount,
        net=case((IS_AT_VENUE, Payment.amount), else_=Payment.complex_amount),
    ).where(Payment.complex_id == complex_.id)
    online_refunds = (
        select_movements(
            Refund.created_at,
            fee=Refund.platform_amount,
            refund=Refund.amount,
            net=Refund.complex_amount,
        )
        .join(Refund, Refund.payment_id == Payment.id)
        .where(Refund.complex_id == complex_.id)
        .where(Refund.reason != RefundReason.AMOUNT_MISMATCH, Refund.amount > 0)
    )
    # The venue owes back what it took for a booking that was then cancelled.
    venue_refunds = (
        select_movements(Booking.released_at, refund=Payment.amount, net=-Payment.amount)
        .join(Booking)
        .join(Field)
        .where(Field.complex_id == complex_.id, Booking.confirmed_at.is_not(None), IS_AT_VENUE)
    )
    return union_all(approvals, online_refunds, venue_refunds).subquery("entries")


def sum_amounts(entries: Subquery) -> list[ColumnElement[int]]:
    return [func.sum(entries.c[name]).label(name) for name in ("gross", "fee", "refund", "net")]
