"""Runs contended checkouts and challenges under faults, then checks the invariants."""

import shutil
import signal
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import timedelta
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory

import click
from sqlalchemy import exists, or_, select

from dev import factories
from dev.clock import DevClock
from faults.cluster import Cluster, run_cluster
from faults.entry import create_stand_ins
from faults.invariants import INVARIANTS, load_records, summarize_records
from faults.processes import SERVER_DIRECTORY
from faults.scenarios import Scenario, add_scenarios
from faults.traffic import Traffic, add_slots
from kickslot.bookings.models import Booking
from kickslot.challenges.posting import HOLD_DURATION
from kickslot.core.models import OutboxMessage
from kickslot.core.runtime import Runtime
from kickslot.payments.models import Payment
from kickslot.payments.polling import APPROVED_POLL_DELAY
from kickslot.runtime_factory import create_celery, create_runtime

LOG_DIRECTORY = SERVER_DIRECTORY.parent / "build" / "faults"
CONCURRENT_SCENARIO_COUNT = 24
FAULT_ROUND_COUNT = 2
# The clock advances with each scenario, so holds expire and retries become due during the run.
CLOCK_STEP = timedelta(seconds=3)
RECOVERY_TIMEOUT_SECONDS = 600
RECOVERY_CHECK_SECONDS = 5


def run_scenarios(cluster: Cluster, scenarios: list[Scenario], clock: DevClock, seed: int) -> None:
    """Inject the faults in random order, spread evenly over the scenarios."""
    faults = cluster.list_faults() * FAULT_ROUND_COUNT
    Random(seed).shuffle(faults)
    fault_interval = len(scenarios) // (len(faults) + 2)
    cluster.settings.timeout_flag_path.touch()
    executor = ThreadPoolExecutor(CONCURRENT_SCENARIO_COUNT)
    try:
        futures = [executor.submit(scenario) for scenario in scenarios]
        for finished_count, future in enumerate(as_completed(futures), start=1):
            future.result()
            clock.advance_time(CLOCK_STEP)
            if faults and finished_count % fault_interval == 0:
                name, inject_fault = faults.pop()
                click.echo(f"{sum(item.done() for item in futures):5} scenarios done: {name}")
                inject_fault()
    finally:
        executor.shutdown(cancel_futures=True)
    cluster.settings.timeout_flag_path.unlink()


def has_due_work(runtime: Runtime) -> bool:
    with runtime.begin_read() as transaction:
        condition = or_(
            exists().where(OutboxMessage.due_at <= transaction.now),
            exists().where(Payment.next_poll_at <= transaction.now),
            exists().where(Booking.hold_expires_at <= transaction.now),
        )
        return transaction.session.scalars(select(condition)).one()


def wait_for_recovery(runtime: Runtime, clock: DevClock) -> None:
    """Make every hold, poll and retry due, and wait for the workers. This process runs no job."""
    clock.advance_time(max(HOLD_DURATION, APPROVED_POLL_DELAY))
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        was_idle = not has_due_work(runtime)
        time.sleep(RECOVERY_CHECK_SECONDS)
        if was_idle and not has_due_work(runtime):
            with runtime.begin_read() as transaction:
                message = transaction.session.scalar(select(OutboxMessage))
            # A message that keeps failing is a violation, not a reason to wait.
            if message is None or message.attempt_count > 10:
                return
            clock.advance_time(max(timedelta(), message.due_at - transaction.now))


def check_invariants(runtime: Runtime, traffic: Traffic) -> bool:
    with runtime.begin_read() as transaction, traffic.gateway.sessions() as processor_session:
        records = load_records(transaction.session, processor_session)
        violations_by_name = {name: list(find(records)) for name, find in INVARIANTS.items()}
    violations_by_name["503 is the only server error"] = [
        f"status_code={code}" for code in traffic.status_codes if code >= 500 and code != 503
    ]
    summary = {
        "responses by status (0: connection error)": dict(Counter(sorted(traffic.status_codes))),
        "events by webhooks sent": dict(Counter(sorted(traffic.webhook_counts))),
        **summarize_records(records),
    }
    for name, value in summary.items():
        click.echo(f"{name}: {value}")
    for name, violations in violations_by_name.items():
        click.echo(f"FAIL {name}: {len(violations)} violations" if violations else f"ok   {name}")
        for violation in violations[:5]:
            click.echo(f"       {violation}")
    return not any(violations_by_name.values())


def run_experiment(cluster: Cluster, checkout_count: int, seed: int) -> bool:
    settings = cluster.settings
    stand_ins = create_stand_ins(settings)
    runtime = create_runtime(settings, stand_ins.build_adapters(), create_celery(settings))
    with runtime.begin_transaction() as transaction:
        region = factories.add_region(transaction)
        slots = add_slots(transaction, region, 2 * checkout_count)
        traffic = Traffic(list(cluster.apis_by_url), stand_ins.gateway, slots)
        scenarios = add_scenarios(transaction, region, traffic, checkout_count, seed)
    run_scenarios(cluster, scenarios, stand_ins.clock, seed)
    traffic.wait_for_webhooks()
    click.echo("Waiting for recovery…")
    cluster.wait_until_ready()
    wait_for_recovery(runtime, stand_ins.clock)
    return check_invariants(runtime, traffic)


@click.command()
@click.option("--checkout-count", default=1000, type=click.IntRange(50, 5000), show_default=True)
@click.option("--seed", default=1, show_default=True, help="Selects the scenarios and fault order.")
def run_fault_test(checkout_count: int, seed: int) -> None:
    # SIGTERM unwinds as Ctrl-C does, which stops the child processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    LOG_DIRECTORY.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix="kickslot-faults-") as directory_name:
        directory = Path(directory_name)
        directory.chmod(0o711)
        try:
            with run_cluster(directory) as cluster:
                is_successful = run_experiment(cluster, checkout_count, seed)
        finally:
            for log_path in directory.glob("*.log"):
                shutil.copy(log_path, LOG_DIRECTORY)
            click.echo(f"Logs: {LOG_DIRECTORY}")
    raise SystemExit(0 if is_successful else 1)


if __name__ == "__main__":
    run_fault_test()
