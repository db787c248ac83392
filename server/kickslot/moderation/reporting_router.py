from fastapi import APIRouter
from limits import RateLimitItemPerHour

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.rate_limits import enforce_rate_limit
from kickslot.core.runtime import AppRuntime
from kickslot.moderation.reporting import file_report
from kickslot.moderation.reporting_schemas import ReportRequest

REPORT_LIMIT = RateLimitItemPerHour(10)

router = APIRouter()


@router.post("/reports", status_code=204)
def create_report(request: ReportRequest, user: CurrentUser, runtime: AppRuntime) -> None:
    message = f"You can send {REPORT_LIMIT.amount} reports an hour. Try again later."
    enforce_rate_limit(runtime, REPORT_LIMIT, f"reports:{user.id}", message)
    with runtime.begin_transaction() as transaction:
        file_report(transaction, user, request)
