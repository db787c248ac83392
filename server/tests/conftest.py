import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev import factories
from dev.database import prepare_database
from dev.inbox import Inbox
from dev.jobs import run_due_jobs
from dev.processor.gateway import FakeGateway
from kickslot.accounts.models import Role
from kickslot.app import create_app
from kickslot.core.database import create_database_engine
from kickslot.core.runtime import Adapters
from tests.support.client import ApiClient
from tests.support.clock import START_TIME, FixedClock
from tests.support.database import create_test_settings, delete_all_rows
from tests.support.processor import Processor

WEEKEND_RULE = {"weekdays": [6, 7], "start_hour": 0, "end_hour": 24, "multiplier_pct": 150}

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_client():
    settings = create_test_settings("test")
    prepare_database(settings.database_url, drop_existing=True)
    engine = create_database_engine(settings.database_url, pool_size=3)
    inbox = Inbox(engine)
    adapters = Adapters(FixedClock(), FakeGateway(engine, settings.public_url), inbox, inbox)
    app = create_app(settings, adapters)
    # No worker runs: a test calls `run_jobs` where the worker would act.
    app.state.runtime.enqueue_message = lambda message_id: None
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def runtime(session_client):
    """The app's runtime, with an empty database and the clock at START_TIME."""
    runtime = session_client.app.state.runtime
    delete_all_rows(runtime.engine)
    runtime.rate_limiter.storage.reset()
    runtime.adapters.clock.set_time(START_TIME)
    return runtime


@pytest.fixture
def anonymous_client(session_client, runtime):
    return session_client


@pytest.fixture
def clock(runtime):
    return runtime.adapters.clock


@pytest.fixture
def inbox(runtime):
    return runtime.adapters.email_sender


@pytest.fixture
def processor(runtime, anonymous_client):
    return Processor(runtime.adapters.payment_gateway, anonymous_client, runtime)


@pytest.fixture
def run_jobs(runtime):
    return lambda: run_due_jobs(runtime)


@pytest.fixture
def region(runtime):
    with runtime.begin_transaction() as transaction:
        return factories.add_region(transaction)


@pytest.fixture
def create_client(runtime, anonymous_client, region):
    def create_client(region=region, **columns):
        with runtime.begin_transaction() as transaction:
            user = factories.add_user(transaction, region, **columns)
            return ApiClient(anonymous_client, user, factories.issue_fixed_token(transaction, user))

    return create_client


@pytest.fixture
def player(create_client):
    return create_client()


@pytest.fixture
def other_player(create_client):
    return create_client(nickname="Marta")


@pytest.fixture
def owner(create_client):
    return create_client(nickname="Carmen", role=Role.OWNER)


@pytest.fixture
def create_field(runtime, owner, region):
    """Create a listed field in a new complex of `owner`."""

    def create_field(complex_columns=None, region=region, **columns):
        with runtime.begin_transaction() as transaction:
            complex_ = factories.add_complex(
                transaction, owner.user, region, **(complex_columns or {})
            )
            return factories.add_field(transaction, complex_, **columns)

    return create_field


@pytest.fixture
def field(create_field):
    return create_field(price_rules=[WEEKEND_RULE])
