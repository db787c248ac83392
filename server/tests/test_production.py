import subprocess
import sys

import pytest
from fastapi.testclient import TestClient
from uvicorn.config import STARTUP_FAILURE

from dev.settings import DevSettings
from kickslot.production import create_production_app, load_settings
from tests.support.production import PRODUCTION_ENVIRONMENT

IMPORT_SCRIPT = """
import sys
from kickslot.production import create_production_app, create_production_worker
create_production_app()
create_production_worker()
print([name for name in sys.modules if name.split(".")[0] == "dev"])
"""


@pytest.fixture
def environment(runtime, monkeypatch):
    """A valid production environment on the tests' database."""
    connections = {
        "DATABASE_URL": runtime.settings.database_url,
        "REDIS_URL": runtime.settings.redis_url,
        "REDIS_NAMESPACE": runtime.settings.redis_namespace,
    }
    for name, value in (PRODUCTION_ENVIRONMENT | connections).items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.fixture
def production_client(environment):
    with TestClient(create_production_app()) as client:
        yield client


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_missing_setting_is_named(environment, capsys, name):
    environment.delenv(name)

    with pytest.raises(SystemExit):
        load_settings()

    assert f"{name}: Field required" in capsys.readouterr().err


def test_invalid_settings_stop_uvicorn_instead_of_restarting_its_workers(environment):
    environment.delenv("SMTP_HOST")

    with pytest.raises(SystemExit) as error:
        load_settings()

    assert error.value.code == STARTUP_FAILURE


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", DevSettings.model_fields["token_secret"].default.get_secret_value()),
        ("TOKEN_SECRET", "too-short"),
        ("SMTP_PASSWORD", "CHANGE_ME"),
        ("TERMS_URL", "https://example.com/terms"),
        ("PUBLIC_URL", "http://api.kickslot.test"),
        ("OIDC_PROVIDERS", "{not json"),
        (
            "OIDC_PROVIDERS",
            '{"id": {"display_name": "ID", "issuer_url": "https://id.kickslot.test",'
            ' "client_id": "kickslot", "client_secret": "replace-me"}}',
        ),
    ],
)
def test_invalid_setting_is_named_without_its_value(environment, capsys, name, value):
    environment.setenv(name, value)

    with pytest.raises(SystemExit):
        load_settings()

    message = capsys.readouterr().err
    assert name in message.upper()
    assert value not in message


def test_production_imports_no_development_code(environment):
    output = subprocess.check_output([sys.executable, "-c", IMPORT_SCRIPT], text=True)

    assert output.strip() == "[]"


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/dev/sign-in"), ("POST", "/dev/clock"), ("GET", "/dev/emails")]
)
def test_production_has_no_development_route(production_client, method, path):
    assert production_client.request(method, path).status_code == 404


def test_production_rejects_development_token(production_client, player):
    assert player.get("/me").status_code == 200
    assert production_client.get("/me", headers=player.headers).status_code == 401
