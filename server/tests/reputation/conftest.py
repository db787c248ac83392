import pytest

from tests.support.results import MATCH_END, Rivals


@pytest.fixture
def rivals(create_client, runtime, region):
    return Rivals.create(create_client, runtime, region)


@pytest.fixture
def match(rivals, processor, field, clock):
    """A booked match that has just ended."""
    match = rivals.book_match(processor, field)
    clock.set_time(MATCH_END)
    return match
