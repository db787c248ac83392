"""Loads the demo data. Each module in `dev.demo.steps` has an `ORDER` and an `add_demo_data`."""

from random import Random

from sqlalchemy import delete, exists, select

from dev.discovery import import_submodules
from kickslot.core.models import OutboxMessage
from kickslot.core.runtime import Runtime
from kickslot.regions.models import Region

RANDOM_SEED = 7


def load_demo_data(runtime: Runtime) -> None:
    """Does nothing if the database already has a region."""
    with runtime.begin_transaction() as transaction:
        if transaction.session.scalar(select(exists(Region))):
            return
        for step in sorted(import_submodules("dev.demo.steps"), key=lambda step: step.ORDER):
            step.add_demo_data(transaction, Random(RANDOM_SEED))
        # The demo is history: none of it is pushed, emailed or published. Failed work stays.
        transaction.session.execute(delete(OutboxMessage).where(OutboxMessage.last_error.is_(None)))
        transaction.commit_callbacks.clear()
