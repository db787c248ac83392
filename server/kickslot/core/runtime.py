"""The resources of one process, and the transactions that services run in."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kickslot.core.circuit_breaker import REDIS_TIMEOUT_SECONDS, RedisCircuitBreaker
from kickslot.core.clock import Clock
from kickslot.core.database import AsyncReadPool, create_database_engine
from kickslot.core.email import EmailSender
from kickslot.core.gateway import PaymentGateway
from kickslot.core.push import PushSender
from kickslot.core.settings import Settings


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    payment_gateway: PaymentGateway
    email_sender: EmailSender
    push_sender: PushSender | None = None


@dataclass
class Transaction:
    """What a service receives. It has no adapter, since a transaction makes no network call."""

    session: Session
    now: datetime
    settings: Settings
    commit_callbacks: list[Callable[["Runtime"], None]] = field(default_factory=list)

    def call_after_commit(self, callback: Callable[["Runtime"], None]) -> None:
        self.commit_callbacks.append(callback)

    def acquire_lock(self, key: str) -> None:
        """Wait for the advisory lock named `key`, and hold it until the transaction ends."""
        self.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


class Runtime:
    def __init__(
        self, settings: Settings, adapters: Adapters, enqueue_message: Callable[[UUID], None]
    ) -> None:
        self.settings = settings
        self.adapters = adapters
        self.enqueue_message = enqueue_message
        self.engine = create_database_engine(settings.database_url, settings.database_pool_size)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        # For the most frequent reads: on the event loop they cost less than half as much CPU
        # time as in threads, which contend for the GIL.
        self.async_read_pool = AsyncReadPool(
            settings.database_url, settings.database_async_pool_size
        )
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        )
        self.redis_breaker = RedisCircuitBreaker()
        self.fallback_rate_limiter = MovingWindowRateLimiter(MemoryStorage())
        self.rate_limiter = MovingWindowRateLimiter(
            RedisStorage(
                settings.redis_url,
                connection_pool=self.redis.connection_pool,
                key_prefix=f"{settings.redis_namespace}:limits",
            )
        )

    @contextmanager
    def begin_transaction(self) -> Iterator[Transaction]:
        """Commit when the block ends, then call the commit callbacks."""
        now = self.adapters.clock.get_time()
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            transaction = Transaction(session, now, self.settings)
            yield transaction
        for callback in transaction.commit_callbacks:
            callback(self)

    @contextmanager
    def begin_read(self) -> Iterator[Transaction]:
        """For blocks that only read: saves the BEGIN and COMMIT round trips."""
        now = self.adapters.clock.get_time()
        with Session(self.autocommit_engine, autoflush=False) as session:
            yield Transaction(session, now, self.settings)


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]
