from datetime import date
from itertools import pairwise

from sqlalchemy import Date, cast, func, select

from kickslot.core.runtime import Transaction
from kickslot.dashboard.entries import select_entries, sum_amounts
from kickslot.dashboard.months import add_months
from kickslot.dashboard.schemas import MonthlySettlement, RevenueMonth
from kickslot.venues.models import Complex
from kickslot.venues.slots import get_local_date

CHART_MONTH_COUNT = 12


def list_monthly_settlements(
    transaction: Transaction, complex_: Complex, first_month: date, month_count: int
) -> list[MonthlySettlement]:
    entries = select_entries(complex_, first_month, month_count)
    local_time = func.timezone(complex_.time_zone, entries.c.occurred_at)
    rows = transaction.session.execute(
        select(
            cast(func.date_trunc("month", local_time), Date).label("month"),
            *sum_amounts(entries),
            func.coalesce(func.sum(entries.c.net).filter(~entries.c.is_at_venue), 0).label(
                "online_net"
            ),
            func.coalesce(func.sum(entries.c.net).filter(entries.c.is_at_venue), 0).label(
                "venue_net"
            ),
        ).group_by("month")
    )
    settlements = {row.month: MonthlySettlement.model_validate(row) for row in rows}
    months = [add_months(first_month, index) for index in range(month_count)]
    return [settlements.get(month) or MonthlySettlement(month=month) for month in months]


def list_revenue_months(transaction: Transaction, complex_: Complex) -> list[RevenueMonth]:
    current_month = get_local_date(transaction.now, complex_.time_zone).replace(day=1)
    # One more month is the base of the oldest month's change.
    settlements = list_monthly_settlements(
        transaction, complex_, add_months(current_month, -CHART_MONTH_COUNT), CHART_MONTH_COUNT + 1
    )
    return [
        RevenueMonth(
            **settlement.model_dump(),
            change_pct=round(100 * (settlement.net - previous.net) / previous.net)
            if previous.net > 0 and settlement.month < current_month
            else None,
        )
        for previous, settlement in pairwise(settlements)
    ]
