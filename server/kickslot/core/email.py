from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from kickslot.core.settings import ProductionSettings
from kickslot.core.templates import render_template

SMTP_TIMEOUT_SECONDS = 10


class EmailDeliveryError(Exception):
    """The mail server did not accept the message."""


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str

    def render_html(self) -> str:
        return render_template("core/templates/email.html", email=self)


class EmailSender(Protocol):
    def send_email(self, email: Email) -> None: ...


class SmtpEmailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self.settings = settings

    def send_email(self, email: Email) -> None:
        message = EmailMessage()
        message["From"] = self.settings.email_from
        message["Date"] = formatdate(usegmt=True)
        _, sender_address = parseaddr(self.settings.email_from)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["To"] = email.recipient
        # A subject can hold users' text, and a header cannot hold a line break.
        message["Subject"] = " ".join(email.subject.split())
        message.set_content(email.text)
        message.add_alternative(email.render_html(), subtype="html")
        password = self.settings.smtp_password
        try:
            aiosmtplib.send_sync(
                message,
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.smtp_security == "tls",
                start_tls=self.settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPException as error:
            raise EmailDeliveryError(f"smtp_host={self.settings.smtp_host}") from error
