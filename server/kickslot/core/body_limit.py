import re

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kickslot.core.error_handlers import create_error_response
from kickslot.core.errors import PayloadTooLargeError

MAX_JSON_BYTES = 256 * 1024
MAX_IMAGE_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096
IMAGE_UPLOAD_PATH = "/images"
UPLOAD_PATH_PATTERN = re.compile(f"(/admin/.+)?{IMAGE_UPLOAD_PATH}")
IMAGE_SIZE_MESSAGE = "That photo is over 15 MB. Choose a smaller one."


class BodyLimitMiddleware:
    """Applies the path's body limit, and replaces Starlette's plain-text 413 with an API error."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.json_limiter = RequestBodyLimitMiddleware(app, MAX_JSON_BYTES)
        self.image_limiter = RequestBodyLimitMiddleware(
            app, MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_upload = UPLOAD_PATH_PATTERN.fullmatch(scope["path"]) is not None
        is_rejected = False

        async def send_unless_rejected(message: Message) -> None:
            nonlocal is_rejected
            is_rejected = is_rejected or message.get("status") == 413
            if not is_rejected:
                await send(message)

        limiter = self.image_limiter if is_upload else self.json_limiter
        await limiter(scope, receive, send_unless_rejected)
        if is_rejected:
            message = IMAGE_SIZE_MESSAGE if is_upload else "That request is over 256 KB."
            response = create_error_response(PayloadTooLargeError("too_large", message))
            await response(scope, receive, send)
