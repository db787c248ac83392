from dev.inbox import Inbox
from dev.processor.gateway import FakeGateway
from kickslot.app import create_app
from kickslot.core.database import create_database_engine
from kickslot.core.runtime import Adapters
from tests.support.clock import FixedClock


def create_test_app(settings):
    engine = create_database_engine(settings.database_url, pool_size=3)
    inbox = Inbox(engine)
    adapters = Adapters(FixedClock(), FakeGateway(engine, settings.public_url), inbox, inbox)
    app = create_app(settings, adapters)
    # No worker runs: a test calls `run_jobs` where the worker would act.
    app.state.runtime.enqueue_message = lambda message_id: None
    return app
