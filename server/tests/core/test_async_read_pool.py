import asyncio

import pytest
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from kickslot.core import database
from kickslot.core.database import AsyncReadPool


def run_with_pool(database_url, scenario):
    """Return the result of `scenario`, which receives a new pool of one connection."""

    async def run_scenario():
        pool = AsyncReadPool(database_url, pool_size=1)
        try:
            return await scenario(pool)
        finally:
            await pool.engine.dispose()

    return asyncio.run(run_scenario())


async def use_connection(pool):
    async with pool.connect():
        pass


def test_waiting_tasks_fail_with_the_connection_error(runtime):
    url = make_url(runtime.settings.database_url)
    missing_url = url.set(database=f"{url.database}_missing").render_as_string(hide_password=False)

    async def connect_concurrently(pool):
        attempts = [use_connection(pool) for _ in range(3)]
        return await asyncio.gather(*attempts, return_exceptions=True)

    errors = run_with_pool(missing_url, connect_concurrently)

    assert [type(error) for error in errors] == [OperationalError] * 3


def test_task_that_reconnects_does_not_overtake_a_waiting_one(runtime):
    task_names = []

    async def connect_twice(pool, task_name):
        for _ in range(2):
            async with pool.connect():
                task_names.append(task_name)

    async def connect_concurrently(pool):
        await asyncio.gather(connect_twice(pool, "first"), connect_twice(pool, "second"))

    run_with_pool(runtime.settings.database_url, connect_concurrently)

    assert task_names == ["first", "second", "first", "second"]


def test_wait_for_a_connection_times_out(runtime, monkeypatch):
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.01)

    async def exhaust_pool(pool):
        async with pool.connect():
            await use_connection(pool)

    with pytest.raises(PoolTimeoutError, match="no free connection"):
        run_with_pool(runtime.settings.database_url, exhaust_pool)
