import re
from datetime import timedelta
from uuid import uuid4

import pytest
from click.testing import CliRunner

from kickslot.accounts.models import Role
from kickslot.backoffice.security_headers import SecurityHeadersMiddleware
from kickslot.cli import cli
from tests.support.accounts import map_errors_by_field
from tests.support.backoffice import AdminBrowser, list_audit_entries, open_back_office

PUBLIC_PATHS = {"/login", "/login/code", "/static"}


@pytest.fixture
def browser(anonymous_client):
    return AdminBrowser(anonymous_client)


@pytest.fixture
def guarded_requests(anonymous_client):
    """The method and a path of every route except the sign-in's."""
    [mount] = [
        route for route in anonymous_client.app.routes if getattr(route, "name", "") == "admin"
    ]
    return [
        (method, re.sub("{.+?}", str(uuid4()), route.path))
        for route in mount.routes
        if route.path not in PUBLIC_PATHS
        for method in route.methods - {"HEAD"}
    ]


def run_create_admin(runtime, email):
    arguments = ["create-admin", email, "--database-url", runtime.settings.database_url]
    return CliRunner().invoke(cli, arguments)


def sign_in(browser, inbox, email, **values):
    browser.post("/login/code", email=email)
    code = inbox.list_messages("email")[0]["subject"].split()[0]
    return browser.post("/login", email=email, code=code, **values)


def test_first_admin_signs_in_without_a_region(runtime, browser, inbox):
    run_create_admin(runtime, " Ana@Kickslot.test")

    sign_in(browser, inbox, "ANA@kickslot.test ")

    assert "Kickslot is not open yet" in browser.read_page("/")


def test_create_admin_names_an_invalid_email(runtime):
    result = run_create_admin(runtime, "ana")

    assert (result.exit_code, "Enter an email address" in result.output) == (2, True)


def test_create_admin_refuses_the_owner_of_a_complex(runtime, owner, field):
    result = run_create_admin(runtime, owner.user.email)

    assert (result.exit_code, "use another address" in result.output) == (1, True)


def test_code_request_does_not_reveal_an_admin(browser, inbox, admin_client):
    emails = (admin_client.user.email, "nobody@kickslot.test")

    responses = [browser.post("/login/code", email=email) for email in emails]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2
    assert len(inbox.list_messages("email")) == 2


def test_player_cannot_sign_in(browser, inbox, player):
    assert sign_in(browser, inbox, player.user.email).status_code == 403


def test_wrong_code_is_refused(browser, admin_client):
    response = browser.post("/login", email=admin_client.user.email, code="123456")

    assert list(map_errors_by_field(response)) == ["code"]


def test_sign_in_never_redirects_to_another_site(browser, inbox, admin_client):
    response = sign_in(browser, inbox, admin_client.user.email, next="//elsewhere.test")

    assert response.json() == {"location": "/admin/"}


def test_every_cookie_is_http_only(anonymous_client, browser, inbox, admin_client):
    responses = [
        anonymous_client.get("/admin/login"),
        sign_in(browser, inbox, "admin@kickslot.test"),
    ]

    assert ["HttpOnly" in response.headers["set-cookie"] for response in responses] == [True] * 2


def test_cookies_are_secure_on_https():
    middleware = SecurityHeadersMiddleware(None, is_https=True)

    assert middleware.harden_cookie("a=1; HttpOnly") == "a=1; HttpOnly; Secure"


@pytest.mark.parametrize("role", [None, Role.PLAYER, Role.OWNER])
def test_every_route_sends_a_non_admin_to_sign_in(role, browser, create_client, guarded_requests):
    visitor = open_back_office(create_client(role=role)) if role else browser
    data = {"csrftoken": visitor.csrf_token}

    responses = [visitor.request(method, path, data=data) for method, path in guarded_requests]

    assert {response.url.path: response.status_code for response in responses} == {
        f"/admin{path}": 303 for _, path in guarded_requests
    }


def test_every_action_needs_the_csrf_token(admin, guarded_requests):
    paths = [path for method, path in guarded_requests if method == "POST"]

    assert {admin.post(path, csrftoken="").status_code for path in paths} == {403}


def test_no_route_fails_on_an_unknown_id_or_an_empty_form(runtime, admin, guarded_requests):
    data = {"csrftoken": admin.csrf_token}
    requests = [request for request in guarded_requests if request[1] != "/logout"]

    responses = [admin.request(method, path, data=data) for method, path in requests]

    assert {response.status_code for response in responses} <= {200, 404, 409, 422}
    assert list_audit_entries(runtime) == []


def test_sign_out_revokes_the_token(admin, admin_client):
    admin.submit("/logout")

    assert admin_client.get("/me").status_code == 401


def test_session_ends_after_12_hours(browser, inbox, clock, admin_client):
    sign_in(browser, inbox, admin_client.user.email)

    clock.set_time(clock.get_time() + timedelta(hours=12))

    assert browser.get("/").status_code == 303


def test_suspension_ends_an_admins_session(admin, create_client):
    colleague = create_client(role=Role.ADMIN)
    colleague_browser = open_back_office(colleague)

    admin.submit(f"/users/{colleague.id}/suspend", reason="access_no_longer_needed")

    assert colleague_browser.get("/").status_code == 303


def test_admin_cannot_suspend_themselves(admin, admin_client):
    assert admin.post(f"/users/{admin_client.id}/suspend", reason="spam").status_code == 409


def test_pages_load_nothing_from_another_host(admin):
    response = admin.get("/")

    assert set(re.findall("https?://([^/]+)", response.text)) <= {"testserver"}
    assert response.headers["content-security-policy"].startswith("default-src 'self';")
