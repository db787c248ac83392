from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.adapters import create_dev_adapters
from dev.database import prepare_database
from dev.demo.loader import load_demo_data
from dev.models import FakeResource
from kickslot.app import create_app
from kickslot.core.gateway import ProcessorStatus
from kickslot.venues.models import Complex
from tests.fuzzing.callers import create_callers
from tests.support.clock import FixedClock
from tests.support.database import create_test_settings


def register_payout_accounts(runtime):
    """The demo's payout accounts exist only in Kickslot's tables."""
    with runtime.begin_transaction() as transaction:
        statement = select(Complex).where(Complex.payout_account_id.is_not(None))
        transaction.session.add_all(
            FakeResource(
                ref=complex_.payout_account_id,
                client_id=complex_.id,
                status=ProcessorStatus.APPROVED,
                return_url="",
            )
            for complex_ in transaction.session.scalars(statement).all()
        )


@pytest.fixture(scope="session")
def callers():
    """One caller per role, on a database of their own that holds the demo data."""
    settings = create_test_settings("fuzz")
    prepare_database(settings.database_url, drop_existing=True)
    adapters = replace(create_dev_adapters(settings).build_adapters(), clock=FixedClock())
    app = create_app(settings, adapters)
    runtime = app.state.runtime
    runtime.enqueue_message = lambda message_id: None
    runtime.rate_limiter.storage.reset()
    load_demo_data(runtime)
    register_payout_accounts(runtime)
    with TestClient(app) as client:
        yield create_callers(client, runtime)
