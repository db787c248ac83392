"""Real Uvicorn and Celery processes on a database of their own, for tests of concurrency."""

import os
import signal
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from dataclasses import dataclass, replace
from pathlib import Path
from threading import Barrier

import httpx2

from dev.adapters import create_dev_adapters
from dev.clock import DevClock
from dev.database import prepare_database
from kickslot.core.runtime import Runtime
from kickslot.runtime_factory import create_celery, create_runtime
from tests.support.database import create_test_settings

SERVER_DIRECTORY = Path(__file__).parents[2]
HOST = "127.0.0.1"
PROCESS_COUNT = 2
TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class LiveServer:
    client: httpx2.Client
    # A runtime in the test's process, on the server's database and clock.
    runtime: Runtime


class LiveClock(DevClock):
    """Unlike `FixedClock`, it keeps running after it is set."""

    def set_time(self, instant):
        self.advance_time(instant - self.get_time())


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition not met: timeout_seconds={TIMEOUT_SECONDS}"
        time.sleep(0.05)


def run_concurrently(functions):
    """Call `functions` at the same instant, one thread each, and return their results in order."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_module(arguments, settings, log_path):
    """Run `python -m` in a new process group, and kill that group when the block ends."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "PUBLIC_URL": settings.public_url,
    }
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_live_server(output_directory):
    port = find_free_port()
    settings = create_test_settings("live", public_url=f"http://{HOST}:{port}")
    prepare_database(settings.database_url, drop_existing=True)
    stand_ins = create_dev_adapters(settings)
    adapters = replace(stand_ins.build_adapters(), clock=LiveClock(stand_ins.clock.engine))
    runtime = create_runtime(settings, adapters, create_celery(settings))
    arguments = (
        f"uvicorn --factory dev.app:create_dev_app --host {HOST} --port {port} "
        f"--workers {PROCESS_COUNT} --timeout-worker-healthcheck {TIMEOUT_SECONDS}"
    ).split()
    log_path = output_directory / "uvicorn.log"
    client = httpx2.Client(
        base_url=settings.public_url,
        timeout=TIMEOUT_SECONDS,
        # A new connection per request spreads the requests over the processes.
        limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
        trust_env=False,
    )
    with run_module(arguments, settings, log_path) as process, client:

        def is_ready():
            log_text = log_path.read_text()
            assert process.poll() is None, f"Uvicorn exited: log={log_text}"
            return log_text.count("Application startup complete") >= PROCESS_COUNT

        wait_until(is_ready)
        yield LiveServer(client, runtime)
    runtime.engine.dispose()
    stand_ins.inbox.engine.dispose()


def run_live_worker(settings, output_directory):
    arguments = ["celery", "--app", "dev.worker", "worker", "--beat", "--purge"]
    arguments += ["--pool", "threads", "--without-mingle", "--without-gossip"]
    arguments += ["--schedule", str(output_directory / "schedule")]
    return run_module(arguments, settings, output_directory / "celery.log")
