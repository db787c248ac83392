from unittest.mock import patch

import pytest
from redis import RedisError

from kickslot.core.circuit_breaker import OPEN_SECONDS, REDIS_TIMEOUT_SECONDS, RedisCircuitBreaker


@pytest.mark.parametrize(
    ("failure_seconds", "pause_seconds", "is_skipped"),
    [
        (REDIS_TIMEOUT_SECONDS, 0, True),
        (REDIS_TIMEOUT_SECONDS, OPEN_SECONDS, False),
        (0, 0, False),
    ],
)
def test_only_a_recent_timeout_skips_the_next_call(failure_seconds, pause_seconds, is_skipped):
    breaker = RedisCircuitBreaker()
    with patch("kickslot.core.circuit_breaker.time") as clock:
        clock.monotonic.return_value = 0
        with pytest.raises(RedisError), breaker.guard_call():  # noqa: PT012
            clock.monotonic.return_value += failure_seconds
            raise RedisError("called")
        clock.monotonic.return_value += pause_seconds

        with pytest.raises(RedisError) as error, breaker.guard_call():
            raise RedisError("called")

    assert ("skipped" in str(error.value)) == is_skipped
