from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.security.utils import get_authorization_scheme_param

from kickslot.accounts.authentication import authenticate_token
from kickslot.accounts.models import AuthSession
from kickslot.core.error_handlers import UNAVAILABLE_MESSAGES
from kickslot.core.errors import UnauthorizedError, UnavailableError
from kickslot.core.runtime import AppRuntime, Runtime
from kickslot.realtime.service import SESSION_REVOKED_EVENT, get_session_channel, get_user_channel
from kickslot.websocket.frames import close_chats, handle_frame
from kickslot.websocket.hub import RESYNC_EVENT, Connection, Hub
from kickslot.websocket.schemas import MAX_FRAME_BYTES

UNAUTHORIZED_CLOSE_CODE = 4401
CONNECTED_EVENT = {"type": "connected", "data": None}

router = APIRouter()


async def receive_frames(
    websocket: WebSocket, runtime: Runtime, hub: Hub, connection: Connection
) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        content = message.get("bytes") or (message.get("text") or "").encode()
        if len(content) > MAX_FRAME_BYTES:
            await websocket.close(status.WS_1009_MESSAGE_TOO_BIG, "A frame is limited to 16 KB.")
            break
        await handle_frame(runtime, hub, connection, content)
    raise WebSocketDisconnect


async def send_events(
    websocket: WebSocket, runtime: Runtime, token: str, connection: Connection
) -> None:
    while (event := await connection.queue.get())["type"] != SESSION_REVOKED_EVENT:
        if event is CONNECTED_EVENT or event is RESYNC_EVENT:
            # The session may have been revoked while the connection was not subscribed.
            await run_in_threadpool(authenticate_token, runtime, token)
        await websocket.send_json(event)
    raise UnauthorizedError


def get_session_seconds_left(runtime: Runtime, session_id: UUID) -> float:
    with runtime.begin_read() as transaction:
        auth_session = transaction.session.get(AuthSession, session_id)
        return (auth_session.expires_at - transaction.now).total_seconds() if auth_session else 0


async def wait_for_session_expiry(runtime: Runtime, session_id: UUID) -> None:
    while (seconds := await run_in_threadpool(get_session_seconds_left, runtime, session_id)) > 0:
        await anyio.sleep(seconds)
    raise UnauthorizedError


async def serve_connection(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    hub: Hub = websocket.app.state.hub
    connection = Connection(await run_in_threadpool(authenticate_token, runtime, token))
    hub.subscribe(connection, get_user_channel(connection.caller.id))
    hub.subscribe(connection, get_session_channel(connection.caller.session_id))
    connection.send_event(CONNECTED_EVENT)
    try:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(receive_frames, websocket, runtime, hub, connection)
            task_group.start_soon(send_events, websocket, runtime, token, connection)
            task_group.start_soon(wait_for_session_expiry, runtime, connection.caller.session_id)
    finally:
        channels = list(connection.channels)
        hub.remove_connection(connection)
        # A presence that cannot be removed expires.
        with anyio.CancelScope(shield=True), suppress(UnavailableError):
            await close_chats(runtime, connection, channels)


@router.websocket("/socket")
async def open_socket(websocket: WebSocket, runtime: AppRuntime) -> None:
    # A socket closed before it is accepted reaches the app as 1006, without the close code.
    await websocket.accept()
    _, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    close_code: int | None = None
    try:
        await serve_connection(websocket, runtime, token)
    except* tuple(UNAVAILABLE_MESSAGES):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* UnauthorizedError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        await websocket.close(close_code)
