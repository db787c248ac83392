from datetime import timedelta
from uuid import uuid4

import httpx2
import oidc_provider_mock
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi.testclient import TestClient

from kickslot.app import create_app
from kickslot.core.settings import OidcProviderSettings
from tests.support.client import read_json
from tests.support.clock import START_TIME

APP_URL = "kickslot://auth-callback"
PUBLIC_URL = "https://api.kickslot.test"
CODE_VERIFIER = "v" * 43
VERIFIED_CLAIMS = {"email": "alex@kickslot.test", "email_verified": True}

# The provider calls deprecated parts of Authlib's server API.
pytestmark = pytest.mark.filterwarnings("ignore:get_jwt_config")


@pytest.fixture(scope="module")
def issuer_url():
    with oidc_provider_mock.run_server_in_thread(require_nonce=True) as server:
        yield f"http://localhost:{server.server_port}"


@pytest.fixture(scope="module")
def app(session_client, issuer_url):
    runtime = session_client.app.state.runtime
    providers = {
        provider_id: OidcProviderSettings(
            display_name=provider_id.title(), issuer_url=url, client_id="id", client_secret="secret"
        )
        for provider_id, url in {"local": issuer_url, "broken": f"{issuer_url}/missing"}.items()
    }
    settings = runtime.settings.model_copy(
        update={"public_url": PUBLIC_URL, "oidc_providers": providers}
    )
    app = create_app(settings, runtime.adapters)
    yield app
    app.state.runtime.engine.dispose()


class Browser:
    def __init__(self, app, issuer_url):
        self.client = TestClient(app, base_url=PUBLIC_URL, follow_redirects=False)
        self.issuer_url = issuer_url

    def start_authorization(self, provider_id="local", redirect_url=APP_URL):
        code_challenge = create_s256_code_challenge(CODE_VERIFIER)
        query = {"redirectUrl": redirect_url, "codeChallenge": code_challenge}
        return self.client.get(f"/auth/oidc/{provider_id}/authorize", params=query)

    def get_callback_url(self, claims=VERIFIED_CLAIMS, subject=None, action="authorize"):
        subject = subject or uuid4().hex
        httpx2.put(f"{self.issuer_url}/users/{subject}", json=claims).raise_for_status()
        provider_url = self.start_authorization().headers["location"]
        return httpx2.post(provider_url, data={"sub": subject, "action": action}).headers[
            "location"
        ]

    def authorize_user(self, *arguments, **options):
        return read_app_redirect(self.client.get(self.get_callback_url(*arguments, **options)))

    def redeem_code(self, code, code_verifier=CODE_VERIFIER):
        body = {"code": code, "codeVerifier": code_verifier}
        return self.client.post("/auth/social-sign-in", json=body)

    def sign_in_user(self, *arguments, **options):
        code = self.authorize_user(*arguments, **options)["code"]
        return read_json(self.redeem_code(code))["user"]


def read_app_redirect(response):
    url, _, query = response.headers["location"].partition("?")
    assert url == APP_URL
    return dict(httpx2.QueryParams(query))


@pytest.fixture
def browser(runtime, app, issuer_url):
    return Browser(app, issuer_url)


def test_config_lists_providers(browser):
    providers = read_json(browser.client.get("/config"))["signInProviders"]

    assert providers == [{"id": "local", "name": "Local"}, {"id": "broken", "name": "Broken"}]


def test_verified_email_creates_account(browser):
    user = browser.sign_in_user()

    assert (user["email"], user["isOnboarded"]) == ("alex@kickslot.test", False)


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_links_existing_account(browser, player, email_verified):
    claims = {"email": player.user.email.upper(), "email_verified": email_verified}

    assert browser.sign_in_user(claims)["id"] == player.id


@pytest.mark.parametrize("claims", [{}, {"email_verified": False}, {"email_verified": "false"}])
def test_unverified_email_links_nothing(browser, player, claims):
    parameters = browser.authorize_user({"email": player.user.email, **claims})

    assert parameters == {"error": "email_unverified"}


def test_identity_without_email_is_refused(browser):
    assert browser.authorize_user({"email_verified": True}) == {"error": "email_unverified"}


def test_linked_identity_keeps_account_after_email_change(browser):
    user = browser.sign_in_user(subject="alex")

    changed_claims = VERIFIED_CLAIMS | {"email": "changed@kickslot.test"}

    assert browser.sign_in_user(changed_claims, subject="alex") == user


def test_suspended_account_cannot_sign_in(browser, create_client):
    create_client(email=VERIFIED_CLAIMS["email"], suspended_at=START_TIME)

    assert browser.redeem_code(browser.authorize_user()["code"]).status_code == 403


def test_code_is_single_use(browser):
    code = browser.authorize_user()["code"]

    assert [browser.redeem_code(code).status_code for _ in range(2)] == [200, 422]


def test_code_needs_its_verifier(browser):
    code = browser.authorize_user()["code"]

    assert browser.redeem_code(code, "w" * 43).status_code == 422
    assert browser.redeem_code(code).status_code == 200


def test_code_expires_after_2_minutes(browser, clock):
    code = browser.authorize_user()["code"]
    clock.advance_time(timedelta(minutes=2))

    assert browser.redeem_code(code).status_code == 422


def test_callback_accepts_form_post(browser):
    callback_url = httpx2.URL(browser.get_callback_url())

    response = browser.client.post(callback_url.path, data=dict(callback_url.params))

    assert "code" in read_app_redirect(response)


def test_state_cookie_survives_cross_site_post(browser):
    attributes = browser.start_authorization().headers["set-cookie"].lower().split("; ")

    assert {"samesite=none", "secure", "httponly", "path=/auth/oidc"} <= set(attributes)


def test_callback_needs_state_cookie(browser):
    callback_url = browser.get_callback_url()
    browser.client.cookies.clear()

    response = browser.client.get(callback_url)

    assert response.status_code == 400
    assert "This sign-in has expired" in response.text


def test_callback_of_earlier_attempt_fails(browser):
    callback_url = browser.get_callback_url()
    browser.start_authorization()

    assert read_app_redirect(browser.client.get(callback_url)) == {"error": "failed"}


def test_id_token_with_another_nonce_fails(browser):
    provider_url = httpx2.URL(browser.start_authorization().headers["location"])
    provider_response = httpx2.post(
        provider_url.copy_set_param("nonce", "other"), data={"sub": "a"}
    )

    response = browser.client.get(provider_response.headers["location"])

    assert read_app_redirect(response) == {"error": "failed"}


def test_denial_returns_to_app(browser):
    assert browser.authorize_user(action="deny") == {"error": "cancelled"}


def test_provider_failure_returns_to_app(browser):
    assert read_app_redirect(browser.start_authorization("broken")) == {"error": "failed"}


@pytest.mark.parametrize("redirect_url", ["other://auth-callback", f"{APP_URL}.other"])
def test_unlisted_redirect_url_is_refused(browser, redirect_url):
    assert browser.start_authorization(redirect_url=redirect_url).status_code == 422


def test_unknown_provider_gets_404(browser):
    assert browser.start_authorization("unknown").status_code == 404
