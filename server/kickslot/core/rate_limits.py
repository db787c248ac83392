from limits import RateLimitItem
from redis import RedisError

from kickslot.core.errors import RateLimitError
from kickslot.core.runtime import Runtime


def enforce_rate_limit(runtime: Runtime, limit: RateLimitItem, key: str, message: str) -> None:
    """Count one request against `key`. This calls Redis, so call it outside a transaction.

    While Redis is unavailable, each process counts in its own memory.
    """
    try:
        with runtime.redis_breaker.guard_call():
            is_allowed = runtime.rate_limiter.hit(limit, key)
    except RedisError:
        is_allowed = runtime.fallback_rate_limiter.hit(limit, key)
    if not is_allowed:
        raise RateLimitError(message)
