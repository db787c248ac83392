import pytest

from tests.support.results import Rivals


@pytest.fixture
def rivals(create_client):
    return Rivals.create(create_client)


@pytest.fixture
def match(rivals, runtime):
    return rivals.add_past_match(runtime)
