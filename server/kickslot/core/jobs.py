"""Periodic jobs. Each one processes the rows whose deadline column has passed."""

from collections.abc import Callable
from dataclasses import dataclass

from kickslot.core.outbox import process_due_messages
from kickslot.core.runtime import Runtime

JobFunction = Callable[[Runtime], None]


@dataclass(frozen=True)
class PeriodicJob:
    function: JobFunction
    interval_seconds: int


periodic_jobs: list[PeriodicJob] = [PeriodicJob(process_due_messages, interval_seconds=10)]


def run_periodically(interval_seconds: int) -> Callable[[JobFunction], JobFunction]:
    """Register a function in a feature's `tasks.py` with Celery beat."""

    def register_job(function: JobFunction) -> JobFunction:
        periodic_jobs.append(PeriodicJob(function, interval_seconds))
        return function

    return register_job
