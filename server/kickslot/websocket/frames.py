from pydantic import ValidationError

from kickslot.core.errors import ApiError, InvalidRequestError, RateLimitError
from kickslot.websocket.hub import Connection, Hub
from kickslot.websocket.schemas import FRAME_ADAPTER, Frame, SubscriptionFrame

MAX_CHANNEL_COUNT = 100
# The user's and the session's channels, which every connection has.
PRIVATE_CHANNEL_COUNT = 2


def parse_frame(content: str | bytes) -> Frame:
    try:
        return FRAME_ADAPTER.validate_json(content)
    except ValidationError as error:
        raise InvalidRequestError("invalid_frame", "The message isn't valid.") from error


def handle_subscription(hub: Hub, connection: Connection, frame: SubscriptionFrame) -> None:
    channel = frame.data.channel
    if frame.type == "unsubscribe":
        hub.unsubscribe(connection, channel)
        return
    if len(connection.channels | {channel}) > MAX_CHANNEL_COUNT + PRIVATE_CHANNEL_COUNT:
        raise RateLimitError("You can follow 100 live updates at once.")
    hub.subscribe(connection, channel)
    connection.send_event({"type": "subscribed", "data": {"channel": channel}})


async def handle_frame(hub: Hub, connection: Connection, content: str | bytes) -> None:
    try:
        frame = parse_frame(content)
        if isinstance(frame, SubscriptionFrame):
            handle_subscription(hub, connection, frame)
        else:
            connection.send_event({"type": "pong", "data": None})
    except ApiError as error:
        data = {"code": error.code, "message": error.message}
        connection.send_event({"type": "error", "data": data})
