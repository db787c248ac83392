def read_latest_code(inbox):
    return inbox.list_messages("email")[0]["subject"].split()[0]


def request_email_code(client, inbox, email):
    """Return the code of the email that the request sends."""
    response = client.post("/auth/email-codes", json={"email": email})
    assert response.status_code == 204, response.text
    return read_latest_code(inbox)


def submit_email_code(client, email, code):
    return client.post("/auth/email-sign-in", json={"email": email, "code": code})


def sign_in_by_email(client, inbox, email):
    return submit_email_code(client, email, request_email_code(client, inbox, email))


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def map_errors_by_field(response):
    assert response.status_code == 422, response.text
    return {error["field"]: error["message"] for error in response.json()["validationErrors"]}
