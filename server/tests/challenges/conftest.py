import pytest
from sqlalchemy import select

from dev.models import FakeResource
from tests.support.challenges import Captain


@pytest.fixture
def poster(player, runtime):
    return Captain(runtime, player, "North Wolves")


@pytest.fixture
def opponent(other_player, runtime):
    return Captain(runtime, other_player, "Río Rovers")


@pytest.fixture
def challenge(poster, field):
    """Its total is 162.00, and its deposit 48.60."""
    return poster.post_challenge(field)


@pytest.fixture
def list_charged_amounts(processor, run_jobs):
    """Run the worker's jobs, then return the amounts of all payments at the processor."""

    def list_charged_amounts():
        run_jobs()
        with processor.gateway.sessions() as session:
            statement = select(FakeResource.amount).where(FakeResource.ref.startswith("pay_"))
            return sorted(session.scalars(statement))

    return list_charged_amounts
