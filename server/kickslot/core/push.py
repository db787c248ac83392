from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    notification_id: str
    title: str
    body: str
    # The path of the screen that a tap opens, such as "/bookings/<id>".
    link: str
    # A message replaces the displayed one that has the same key.
    collapse_key: str | None


class PushSender(Protocol):
    def send_push(self, device_tokens: Sequence[str], message: PushMessage) -> None: ...
