import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev import factories
from dev.database import prepare_database
from dev.jobs import run_due_jobs
from kickslot.accounts.models import Role
from tests.authorization.scenario import Scenario
from tests.authorization.snapshots import insert_snapshot
from tests.support.app import create_test_app
from tests.support.client import ApiClient
from tests.support.clock import START_TIME
from tests.support.database import create_test_settings, delete_all_rows
from tests.support.live_server import run_live_server
from tests.support.processor import Processor

WEEKEND_RULE = {"weekdays": [6, 7], "start_hour": 0, "end_hour": 24, "multiplier_pct": 150}

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_client():
    settings = create_test_settings("test")
    prepare_database(settings.database_url, drop_existing=True)
    with TestClient(create_test_app(settings)) as test_client:
        yield test_client


@pytest.fixture(scope="module")
def live_server(tmp_path_factory):
    """A test that requests this fixture has every other fixture directed at the live server."""
    with run_live_server(tmp_path_factory.mktemp("live_server")) as server:
        yield server


@pytest.fixture
def server(request):
    """The HTTP client and the runtime of the server under test."""
    if "live_server" in request.fixturenames:
        live_server = request.getfixturevalue("live_server")
        return live_server.client, live_server.runtime
    test_client = request.getfixturevalue("session_client")
    return test_client, test_client.app.state.runtime


@pytest.fixture
def runtime(server):
    """The app's runtime, with an empty database and the clock at START_TIME."""
    _, runtime = server
    delete_all_rows(runtime.engine)
    runtime.rate_limiter.storage.reset()
    runtime.adapters.clock.set_time(START_TIME)
    return runtime


@pytest.fixture
def anonymous_client(server, runtime):
    http_client, _ = server
    return http_client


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


@pytest.fixture(scope="session")
def recorded_scenario(session_client):
    runtime = session_client.app.state.runtime
    delete_all_rows(runtime.engine)
    runtime.rate_limiter.storage.reset()
    runtime.adapters.clock.set_time(START_TIME)
    return Scenario(session_client)


@pytest.fixture
def scenario(recorded_scenario, runtime):
    insert_snapshot(runtime.engine, recorded_scenario.snapshot)
    return recorded_scenario
