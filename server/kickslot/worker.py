from uuid import UUID

from celery import Celery

from kickslot.core.jobs import PeriodicJob, periodic_jobs
from kickslot.core.outbox import process_message
from kickslot.core.runtime import Adapters, Runtime
from kickslot.core.settings import Settings
from kickslot.runtime_factory import PROCESS_MESSAGE_TASK, create_celery, create_runtime


def schedule_job(celery: Celery, runtime: Runtime, job: PeriodicJob) -> None:
    task_name = f"{job.function.__module__}.{job.function.__name__}"

    @celery.task(name=task_name, shared=False)
    def run_job() -> None:
        job.function(runtime)

    celery.conf.beat_schedule[task_name] = {
        "task": task_name,
        "schedule": job.interval_seconds,
        "options": {"expires": job.interval_seconds},
    }


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    celery = create_celery(settings)
    runtime = create_runtime(settings, adapters, celery)

    @celery.task(name=PROCESS_MESSAGE_TASK, shared=False)
    def process_outbox_message(message_id: str) -> None:
        process_message(runtime, UUID(message_id))

    celery.conf.beat_schedule = {}
    for job in periodic_jobs:
        schedule_job(celery, runtime, job)
    return celery
