from starlette.types import ASGIApp, Message, Receive, Scope, Send

BEARER_SUBPROTOCOL = "bearer"


class SocketHeaderBridge:
    """A browser cannot set a socket's headers, so the preview offers ["bearer", token] instead."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
            await self.app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = BEARER_SUBPROTOCOL
            await send(message)

        header = (b"authorization", f"Bearer {subprotocols[1]}".encode())
        bridged_scope = {**scope, "headers": [*scope["headers"], header]}
        await self.app(bridged_scope, receive, send_with_subprotocol)
