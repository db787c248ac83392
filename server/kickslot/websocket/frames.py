"""Handles the frames of one socket, one at a time and in order."""

import logging
from collections.abc import Callable, Iterable
from typing import TypeVar
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from kickslot.chat.presence import add_presence, remove_presences, renew_presences
from kickslot.chat.schemas import ChatMessageRequest
from kickslot.chat.sending import send_message
from kickslot.core.error_handlers import BUSY_MESSAGE, UNAVAILABLE_MESSAGES
from kickslot.core.errors import ApiError, InvalidRequestError, RateLimitError, UnavailableError
from kickslot.core.runtime import Runtime
from kickslot.websocket.hub import Connection, Hub
from kickslot.websocket.schemas import FRAME_ADAPTER, ChatMessageFrame, Frame, PingFrame

MAX_CHANNEL_COUNT = 100
# The user's and the session's channels, which every connection has.
PRIVATE_CHANNEL_COUNT = 2
CHAT_CHANNEL_PREFIX = "chat:"

logger = logging.getLogger(__name__)

T = TypeVar("T")


def parse_frame(content: str | bytes) -> Frame:
    try:
        return FRAME_ADAPTER.validate_json(content)
    except ValidationError as error:
        raise InvalidRequestError("invalid_frame", "The message isn't valid.") from error


def list_conversation_ids(channels: Iterable[str]) -> list[UUID]:
    return [
        UUID(channel.removeprefix(CHAT_CHANNEL_PREFIX))
        for channel in channels
        if channel.startswith(CHAT_CHANNEL_PREFIX)
    ]


async def call_service(function: Callable[..., T], *arguments: object) -> T:
    """A database or Redis failure rejects the frame, and leaves the socket open."""
    try:
        return await run_in_threadpool(function, *arguments)
    except tuple(UNAVAILABLE_MESSAGES) as error:
        logger.error("dependency failed: function=%s", function.__name__, exc_info=error)
        raise UnavailableError(BUSY_MESSAGE) from error


async def close_chats(runtime: Runtime, connection: Connection, channels: Iterable[str]) -> None:
    if conversation_ids := list_conversation_ids(channels):
        await call_service(remove_presences, runtime, connection.id, conversation_ids)


async def handle_subscribe(
    runtime: Runtime, hub: Hub, connection: Connection, channel: str
) -> None:
    if len(connection.channels | {channel}) > MAX_CHANNEL_COUNT + PRIVATE_CHANNEL_COUNT:
        raise RateLimitError("You can follow 100 live updates at once.")
    data: dict[str, object] = {"channel": channel}
    for conversation_id in list_conversation_ids([channel]):
        data["lastSequence"] = await call_service(
            add_presence, runtime, connection.id, connection.caller.id, conversation_id
        )
    hub.subscribe(connection, channel)
    connection.send_event({"type": "subscribed", "data": data})


async def handle_ping(runtime: Runtime, connection: Connection) -> None:
    if list_conversation_ids(connection.channels):
        await call_service(renew_presences, runtime, connection.id)
    connection.send_event({"type": "pong", "data": None})


async def handle_chat_message(
    runtime: Runtime, connection: Connection, request: ChatMessageRequest
) -> None:
    try:
        message = await call_service(send_message, runtime, connection.caller.id, request)
    except ApiError as error:
        data = {"clientId": request.client_id, "code": error.code, "message": error.message}
        connection.send_event({"type": "chat.rejected", "data": data})
    else:
        data = message.model_dump(mode="json", by_alias=True)
        connection.send_event({"type": "chat.accepted", "data": data})


async def handle_frame(
    runtime: Runtime, hub: Hub, connection: Connection, content: str | bytes
) -> None:
    try:
        frame = parse_frame(content)
        if isinstance(frame, PingFrame):
            await handle_ping(runtime, connection)
        elif isinstance(frame, ChatMessageFrame):
            await handle_chat_message(runtime, connection, frame.data)
        elif frame.type == "subscribe":
            await handle_subscribe(runtime, hub, connection, frame.data.channel)
        else:
            hub.unsubscribe(connection, frame.data.channel)
            await close_chats(runtime, connection, [frame.data.channel])
    except ApiError as error:
        data = {"code": error.code, "message": error.message}
        connection.send_event({"type": "error", "data": data})
