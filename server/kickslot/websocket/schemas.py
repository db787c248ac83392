"""Frames that the app sends. Each is `{type, data}`, like the events that it receives."""

from typing import Annotated, Literal

from pydantic import Field, TypeAdapter

from kickslot.chat.schemas import ChatMessageRequest
from kickslot.core.schemas import RequestModel

MAX_FRAME_BYTES = 16 * 1024
UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"


class SubscriptionData(RequestModel):
    # Private events go to the user's own channel. A `chat:` subscription only marks it as open.
    channel: str = Field(pattern=f"^(field|chat):{UUID_PATTERN}$")


class SubscriptionFrame(RequestModel):
    type: Literal["subscribe", "unsubscribe"]
    data: SubscriptionData


class PingFrame(RequestModel):
    type: Literal["ping"]


class ChatMessageFrame(RequestModel):
    type: Literal["chat.send"]
    data: ChatMessageRequest


Frame = Annotated[SubscriptionFrame | PingFrame | ChatMessageFrame, Field(discriminator="type")]
FRAME_ADAPTER: TypeAdapter[Frame] = TypeAdapter(Frame)
