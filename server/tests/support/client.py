class ApiClient:
    """Calls the API as one user."""

    def __init__(self, test_client, user, token):
        self.test_client = test_client
        self.user = user
        self.id = str(user.id)
        self.headers = {"Authorization": f"Bearer {token}"}

    def request(self, method, path, **options):
        return self.test_client.request(method, path, headers=self.headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def put(self, path, body=None):
        return self.request("PUT", path, json=body)

    def patch(self, path, body=None):
        return self.request("PATCH", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def open_socket(self):
        return self.test_client.websocket_connect("/socket", headers=dict(self.headers))


def read_json(response):
    """Return the body of a response that the test expects to be successful."""
    assert response.is_success, f"status_code={response.status_code}, body={response.text}"
    return response.json() if response.content else None


def list_notification_titles(client):
    return [item["title"] for item in read_json(client.get("/notifications"))["items"]]
