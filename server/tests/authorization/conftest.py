import pytest

from tests.authorization.scenario import Scenario
from tests.authorization.snapshots import insert_snapshot
from tests.support.clock import START_TIME
from tests.support.database import delete_all_rows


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
