"""Frames that the app sends. Each is `{type, data}`, like the events that it receives."""

from typing import Annotated, Literal

from pydantic import Field, TypeAdapter

from kickslot.core.schemas import RequestModel

MAX_FRAME_BYTES = 16 * 1024


class SubscriptionData(RequestModel):
    # Channels with private events are not subscribed to: those go to the user's own channel.
    channel: str = Field(pattern=r"^field:[0-9a-f-]{36}$")


class SubscriptionFrame(RequestModel):
    type: Literal["subscribe", "unsubscribe"]
    data: SubscriptionData


class PingFrame(RequestModel):
    type: Literal["ping"]


Frame = Annotated[SubscriptionFrame | PingFrame, Field(discriminator="type")]
FRAME_ADAPTER: TypeAdapter[Frame] = TypeAdapter(Frame)
