"""A local OpenID provider. Its listed users have a verified email, and any other has none."""

import logging
import os
from threading import Thread
from urllib.parse import urlsplit

import oidc_provider_mock
from pydantic import SecretStr
from werkzeug.serving import make_server

from dev.settings import DevSettings
from kickslot.core.settings import OidcProviderSettings

VERIFIED_EMAILS = ["dani@kickslot.test", "carmen@kickslot.test", "newcomer@kickslot.test"]


def start_oidc_provider(settings: DevSettings) -> OidcProviderSettings:
    """Serve the provider on the API's host until this process exits."""
    host = urlsplit(settings.public_url).hostname or "localhost"
    if host != "localhost":
        # A phone on the network reaches the provider over plain HTTP.
        os.environ["AUTHLIB_INSECURE_TRANSPORT"] = "1"
    users = [
        oidc_provider_mock.User(sub=email, claims={"email": email, "email_verified": True})
        for email in VERIFIED_EMAILS
    ]
    app = oidc_provider_mock.app(require_nonce=True, user_claims=users)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server(host, settings.oidc_port, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    return OidcProviderSettings(
        display_name="Local ID",
        issuer_url=f"http://{host}:{server.server_port}",
        client_id="kickslot",
        client_secret=SecretStr("placeholder"),
    )
