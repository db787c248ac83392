import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param

from kickslot.accounts.authentication import authenticate_token
from kickslot.core.error_handlers import UNAVAILABLE_MESSAGES
from kickslot.core.errors import UnauthorizedError, UnavailableError
from kickslot.core.runtime import Runtime
from kickslot.realtime.service import SESSION_REVOKED_EVENT, get_session_channel, get_user_channel
from kickslot.websocket.frames import close_chats, handle_frame
from kickslot.websocket.hub import RESYNC_EVENT, Connection, Hub
from kickslot.websocket.schemas import MAX_FRAME_BYTES

UNAUTHORIZED_CLOSE_CODE = 4401
CONNECTED_EVENT = {"type": "connected", "data": None}

router = APIRouter()


class FrameTooLargeError(Exception):
    """A frame exceeded MAX_FRAME_BYTES."""


async def receive_frames(
    websocket: WebSocket, runtime: Runtime, hub: Hub, connection: Connection
) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        content = message.get("bytes") or (message.get("text") or "").encode()
        if len(content) > MAX_FRAME_BYTES:
            raise FrameTooLargeError
        frame_task = asyncio.create_task(handle_frame(runtime, hub, connection, content))
        try:
            await asyncio.shield(frame_task)
        finally:
            # Cancellation cannot stop the frame's thread, so the cleanup waits for its writes.
            await frame_task
    raise WebSocketDisconnect


async def send_events(
    websocket: WebSocket, runtime: Runtime, token: str, connection: Connection
) -> None:
    """Raises `UnauthorizedError` when the session is revoked or expires."""
    time_left = connection.caller.session_expires_at - runtime.adapters.clock.get_time()
    with suppress(TimeoutError):
        async with asyncio.timeout(time_left.total_seconds()):
            while (event := await connection.take_event())["type"] != SESSION_REVOKED_EVENT:
                if event is CONNECTED_EVENT or event is RESYNC_EVENT:
                    # The session may have been revoked while the connection was not subscribed.
                    await authenticate_token(runtime, token)
                await websocket.send_json(event)
    raise UnauthorizedError


async def serve_connection(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    hub: Hub = websocket.app.state.hub
    connection = Connection(await authenticate_token(runtime, token))
    hub.subscribe(connection, get_user_channel(connection.caller.id))
    hub.subscribe(connection, get_session_channel(connection.caller.session_id))
    connection.send_event(CONNECTED_EVENT)
    try:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(send_events(websocket, runtime, token, connection))
            await receive_frames(websocket, runtime, hub, connection)
    finally:
        channels = list(connection.channels)
        hub.remove_connection(connection)
        # A presence that cannot be removed expires.
        with anyio.CancelScope(shield=True), suppress(UnavailableError):
            await close_chats(runtime, connection, channels)


async def open_socket(websocket: WebSocket) -> None:
    runtime: Runtime = websocket.app.state.runtime
    # A socket closed before it is accepted reaches the app as 1006, without the close code.
    await websocket.accept()
    _, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    close_code: int | None = None
    reason = None
    try:
        await serve_connection(websocket, runtime, token)
    except* tuple(UNAVAILABLE_MESSAGES):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* UnauthorizedError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* FrameTooLargeError:
        close_code, reason = status.WS_1009_MESSAGE_TOO_BIG, "A frame is limited to 16 KB."
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code, reason)


# A Starlette route: FastAPI's would keep its dependency state for as long as the socket is open.
router.add_websocket_route("/socket", open_socket)
