import re
from html import unescape

from sqlalchemy import select

from kickslot.backoffice.authentication import SESSION_COOKIE
from kickslot.backoffice.models import AuditEntry


class AdminBrowser:
    """Uses the back-office with cookies of its own. Paths are below /admin."""

    def __init__(self, test_client, token=None):
        self.test_client = test_client
        self.cookies = {SESSION_COOKIE: token} if token else {}
        self.csrf_token = re.search('name="csrftoken" value="(.+?)"', self.get("/login").text)[1]

    def request(self, method, path, **options):
        cookie_header = "; ".join(f"{name}={value}" for name, value in self.cookies.items())
        response = self.test_client.request(
            method,
            f"/admin{path}",
            headers={"Cookie": cookie_header},
            follow_redirects=False,
            **options,
        )
        self.cookies.update(response.cookies)
        self.test_client.cookies.clear()
        return response

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, files=None, **values):
        return self.request(
            "POST", path, data={"csrftoken": self.csrf_token, **values}, files=files
        )

    def read_page(self, path, **params):
        """Return the page's text, without markup."""
        response = self.get(path, **params)
        assert response.status_code == 200, f"path={path}, status_code={response.status_code}"
        return " ".join(unescape(re.sub("<[^>]+>", " ", response.text)).split())

    def submit(self, path, **values):
        """Post a form that must succeed. Return the path below /admin that it opens next."""
        response = self.post(path, **values)
        assert response.status_code == 200, response.text
        return (response.json()["location"] or "").removeprefix("/admin")


def open_back_office(client):
    return AdminBrowser(client.test_client, client.headers["Authorization"].split()[1])


def list_audit_entries(runtime):
    with runtime.begin_read() as transaction:
        return transaction.session.scalars(select(AuditEntry)).all()
