from limits import RateLimitItem

from kickslot.core.errors import RateLimitError
from kickslot.core.runtime import Runtime


def enforce_rate_limit(runtime: Runtime, limit: RateLimitItem, key: str, message: str) -> None:
    """Count one request against `key`. This calls Redis, so call it outside a transaction."""
    if not runtime.rate_limiter.hit(limit, key):
        raise RateLimitError(message)
