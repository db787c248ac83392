import time
from collections.abc import Iterator
from contextlib import contextmanager

from redis import RedisError

REDIS_TIMEOUT_SECONDS = 1
OPEN_SECONDS = 10


class RedisCircuitBreaker:
    """Fails calls at once after a timeout, so that requests do not each wait for a hung Redis.

    A refused connection costs no time, and leaves the circuit closed.
    """

    def __init__(self) -> None:
        self.open_until = 0.0

    @contextmanager
    def guard_call(self) -> Iterator[None]:
        start_time = time.monotonic()
        if start_time < self.open_until:
            raise RedisError(f"call skipped after a timeout: open_seconds={OPEN_SECONDS}")
        try:
            yield
        except Exception:
            if time.monotonic() - start_time >= REDIS_TIMEOUT_SECONDS:
                self.open_until = time.monotonic() + OPEN_SECONDS
            raise
