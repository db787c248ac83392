from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from kickslot.core.runtime import AppRuntime

router = APIRouter(prefix="/health", include_in_schema=False)


@router.get("/live")
async def get_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
def get_readiness(runtime: AppRuntime) -> dict[str, str]:
    """503 without PostgreSQL. Without Redis the process still serves, so it stays ready."""
    with runtime.begin_read() as transaction:
        transaction.session.execute(select(1))
    try:
        with runtime.redis_breaker.guard_call():
            runtime.redis.ping()
    except RedisError:
        return {"status": "degraded"}
    return {"status": "ok"}
