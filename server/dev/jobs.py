from kickslot.core.jobs import periodic_jobs
from kickslot.core.outbox import process_due_messages
from kickslot.core.runtime import Runtime


def run_due_jobs(runtime: Runtime) -> None:
    """Do in this process what the worker would do at the clock's current time."""
    for job in periodic_jobs:
        job.function(runtime)
    process_due_messages(runtime)
