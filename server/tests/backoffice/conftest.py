import pytest

from kickslot.accounts.models import Role
from tests.support.backoffice import open_back_office


@pytest.fixture
def admin_client(create_client):
    return create_client(role=Role.ADMIN, username="admin", nickname=None, region_id=None)


@pytest.fixture
def admin(admin_client):
    return open_back_office(admin_client)
