from collections.abc import Sequence
from dataclasses import asdict
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Engine, insert, select

from dev.models import SentMessage
from kickslot.core.email import Email
from kickslot.core.push import PushMessage


class Inbox:
    """Stores emails and pushes in place of sending them."""

    def __init__(self, engine: Engine) -> None:
        self.engine = engine

    def store_message(self, medium: str, recipient: str, message: Email | PushMessage) -> None:
        content = {to_camel(name): value for name, value in asdict(message).items()}
        with self.engine.begin() as connection:
            connection.execute(
                insert(SentMessage).values(medium=medium, recipient=recipient, content=content)
            )

    def send_email(self, email: Email) -> None:
        self.store_message("email", email.recipient, email)

    def send_push(self, device_tokens: Sequence[str], message: PushMessage) -> None:
        for device_token in device_tokens:
            self.store_message("push", device_token, message)

    def list_messages(self, medium: str, recipient: str | None = None) -> list[dict[str, Any]]:
        """Return the latest 100 messages, newest first."""
        statement = select(SentMessage).where(SentMessage.medium == medium)
        if recipient:
            statement = statement.where(SentMessage.recipient == recipient)
        with self.engine.connect() as connection:
            rows = connection.execute(statement.order_by(SentMessage.id.desc()).limit(100))
            return [{"id": row.id, "recipient": row.recipient, **row.content} for row in rows]
