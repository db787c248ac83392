from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kickslot.accounts.authentication import CurrentOwner
from kickslot.core.pagination import Page
from kickslot.core.runtime import AppRuntime
from kickslot.core.schemas import FileResponse
from kickslot.dashboard import revenue, service, settlement
from kickslot.dashboard.export import build_settlement_file
from kickslot.dashboard.schemas import (
    MonthlySettlement,
    MonthQuery,
    MonthStatistics,
    RevenueResponse,
    SettlementLine,
    SettlementPageQuery,
    TodayResponse,
)
from kickslot.venues.models import Complex
from kickslot.venues.service import get_owned_complex

router = APIRouter(prefix="/owner/complexes/{complex_id}")


def load_owned_complex(complex_id: UUID, owner: CurrentOwner, runtime: AppRuntime) -> Complex:
    with runtime.begin_read() as transaction:
        return get_owned_complex(transaction, owner.id, complex_id)


OwnedComplex = Annotated[Complex, Depends(load_owned_complex)]
RequestedMonth = Annotated[MonthQuery, Query()]


@router.get("/revenue", tags=["bookings"])
def get_revenue(complex_: OwnedComplex, runtime: AppRuntime) -> RevenueResponse:
    with runtime.begin_read() as transaction:
        return RevenueResponse(months=revenue.list_revenue_months(transaction, complex_))


@router.get("/statistics", tags=["bookings", "complexes", "campaigns"])
def get_month_statistics(
    query: RequestedMonth, complex_: OwnedComplex, runtime: AppRuntime
) -> MonthStatistics:
    with runtime.begin_read() as transaction:
        return service.compute_month_statistics(transaction, complex_, query.month)


@router.get("/today", tags=["bookings"])
def get_today_bookings(complex_: OwnedComplex, runtime: AppRuntime) -> TodayResponse:
    with runtime.begin_read() as transaction:
        bookings = service.list_today_bookings(transaction, complex_)
    total_balance = sum(booking.balance for booking in bookings)
    return TodayResponse(bookings=bookings, total_balance=total_balance)


@router.get("/settlement", tags=["bookings"])
def get_settlement(
    query: RequestedMonth, complex_: OwnedComplex, runtime: AppRuntime
) -> MonthlySettlement:
    with runtime.begin_read() as transaction:
        return revenue.list_monthly_settlements(transaction, complex_, query.month, 1)[0]


@router.get("/settlement/lines", tags=["bookings"])
def list_settlement_lines(
    query: Annotated[SettlementPageQuery, Query()], complex_: OwnedComplex, runtime: AppRuntime
) -> Page[SettlementLine]:
    with runtime.begin_read() as transaction:
        return settlement.fetch_line_page(transaction, complex_, query)


@router.get("/settlement/export")
def export_settlement(
    query: RequestedMonth, complex_: OwnedComplex, runtime: AppRuntime
) -> FileResponse:
    with runtime.begin_read() as transaction:
        lines = settlement.list_lines(transaction, complex_, query.month)
    return build_settlement_file(lines, query.month, complex_.currency)
