from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from kickslot.core.email import Email, EmailDeliveryError, SmtpEmailSender
from kickslot.core.settings import ProductionSettings
from tests.support.accounts import submit_email_code
from tests.support.production import PRODUCTION_ENVIRONMENT, find_free_port

RECIPIENT = "alex@kickslot.test"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def sender(smtp_server):
    values = {name.lower(): value for name, value in PRODUCTION_ENVIRONMENT.items()}
    return SmtpEmailSender(
        ProductionSettings(**values, smtp_port=smtp_server.port, smtp_security="none")
    )


@pytest.fixture
def request_code(anonymous_client, inbox, sender, monkeypatch):
    monkeypatch.setattr(inbox, "send_email", sender.send_email)
    return lambda: anonymous_client.post("/auth/email-codes", json={"email": RECIPIENT})


def test_code_sent_by_smtp_signs_in(anonymous_client, request_code, smtp_server):
    request_code()

    [message] = smtp_server.handler.messages
    code = message["Subject"].split()[0]
    assert message["To"] == RECIPIENT
    assert submit_email_code(anonymous_client, RECIPIENT, code).status_code == 200


def test_refused_email_gets_503(request_code, smtp_server):
    smtp_server.handler.reply = "451 Try again later"

    response = request_code()

    assert response.status_code == 503
    assert "couldn't send the email" in response.json()["message"]


def test_user_text_stays_text(sender, smtp_server):
    sender.send_email(Email(RECIPIENT, "Peña\nBcc: other@kickslot.test", "<b>Núñez</b>"))

    [message] = smtp_server.handler.messages
    assert message["Subject"] == "Peña Bcc: other@kickslot.test"
    assert "&lt;b&gt;Núñez" in message.get_body(["html"]).get_content()


def test_message_has_date_and_id(sender, smtp_server):
    sender.send_email(Email(RECIPIENT, "Subject", "Text"))

    [message] = smtp_server.handler.messages
    assert message["Date"]
    assert message["Message-ID"].endswith("@kickslot.test>")


def test_starttls_never_falls_back_to_plain_text(sender, smtp_server):
    sender.settings.smtp_security = "starttls"

    with pytest.raises(EmailDeliveryError):
        sender.send_email(Email(RECIPIENT, "Subject", "Text"))

    assert smtp_server.handler.messages == []
