import pytest

from tests.support.results import Rivals


@pytest.fixture
def rivals(create_client, runtime, region):
    return Rivals.create(create_client, runtime, region)


@pytest.fixture
def match(rivals, runtime):
    return rivals.add_past_match(runtime)
