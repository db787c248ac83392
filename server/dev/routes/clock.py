from datetime import datetime, timedelta

from fastapi import APIRouter
from pydantic import Field

from dev.adapters import StandIns
from dev.jobs import run_due_jobs
from kickslot.core.runtime import AppRuntime
from kickslot.core.schemas import RequestModel

router = APIRouter()


class ClockRequest(RequestModel):
    advance_seconds: float = Field(ge=0, le=400 * 86400)


@router.post("/dev/clock")
def advance_clock(
    request: ClockRequest, stand_ins: StandIns, runtime: AppRuntime
) -> dict[str, datetime]:
    stand_ins.clock.advance_time(timedelta(seconds=request.advance_seconds))
    run_due_jobs(runtime)
    return {"now": stand_ins.clock.get_time()}
