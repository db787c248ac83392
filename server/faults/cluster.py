"""Two API processes and two workers with their own PostgreSQL and Redis, and their faults."""

import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import httpx2

from dev.database import prepare_database
from faults.entry import FaultSettings
from faults.processes import (
    HOST,
    PostgresProcess,
    Process,
    RedisProcess,
    create_python_process,
    find_free_port,
    wait_until_succeeds,
)

PROCESS_COUNT = 2
OUTAGE_SECONDS = 3
API_ARGUMENTS = f"uvicorn --factory faults.entry:create_fault_app --host {HOST}"
WORKER_ARGUMENTS = (
    "faults.entry worker --beat --pool threads --concurrency 4 --without-mingle --without-gossip"
)


def restart_process(process: Process) -> None:
    process.require_running()
    process.kill()
    time.sleep(OUTAGE_SECONDS)
    process.start()


@dataclass(frozen=True)
class Cluster:
    settings: FaultSettings
    postgres: PostgresProcess
    redis: RedisProcess
    apis_by_url: dict[str, Process]
    workers: list[Process]

    def list_faults(self) -> list[tuple[str, Callable[[], object]]]:
        processes = [*self.apis_by_url.values(), *self.workers, self.redis, self.postgres]
        return [
            ("flush redis", self.redis.client.flushall),
            *(
                (f"kill {process.log_path.stem}", partial(restart_process, process))
                for process in processes
            ),
        ]

    def wait_until_ready(self) -> None:
        def check_readiness() -> None:
            for process in [*self.apis_by_url.values(), *self.workers]:
                process.require_running()
            for url in self.apis_by_url:
                httpx2.get(f"{url}/health/ready", trust_env=False).raise_for_status()

        wait_until_succeeds(check_readiness, httpx2.HTTPError)


@contextmanager
def run_cluster(directory: Path) -> Iterator[Cluster]:
    with ExitStack() as stack:

        def start_process(process: Process) -> Process:
            stack.callback(process.kill)
            process.start()
            return process

        postgres = PostgresProcess(directory / "postgres")
        start_process(postgres)
        stand_in_postgres = PostgresProcess(directory / "stand_ins")
        start_process(stand_in_postgres)
        redis = RedisProcess(directory)
        start_process(redis)
        prepare_database(postgres.url)
        prepare_database(stand_in_postgres.url)
        settings = FaultSettings(
            database_url=postgres.url,
            redis_url=redis.url,
            stand_in_database_url=stand_in_postgres.url,
            timeout_flag_path=directory / "processor_times_out",
        )
        names = ("database_url", "redis_url", "stand_in_database_url", "timeout_flag_path")
        environment = {name.upper(): str(getattr(settings, name)) for name in names}

        def start_module(name: str, arguments: list[str]) -> Process:
            log_path = directory / f"{name}.log"
            return start_process(create_python_process(arguments, log_path, environment))

        apis_by_url, workers = {}, []
        for number in range(1, PROCESS_COUNT + 1):
            port, schedule_path = find_free_port(), directory / f"schedule_{number}"
            apis_by_url[f"http://{HOST}:{port}"] = start_module(
                f"api_{number}", [*API_ARGUMENTS.split(), "--port", str(port)]
            )
            worker_options = ["--schedule", str(schedule_path), "--hostname", f"worker_{number}"]
            workers.append(
                start_module(f"worker_{number}", [*WORKER_ARGUMENTS.split(), *worker_options])
            )
        cluster = Cluster(settings, postgres, redis, apis_by_url, workers)
        cluster.wait_until_ready()
        yield cluster
