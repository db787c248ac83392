"""JSON logs, with the id of the request that caused each line."""

import json
import logging
import re
import time
from contextvars import ContextVar
from datetime import UTC, datetime
from logging.config import dictConfig
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
# PostgreSQL quotes the offending row in this line of an error.
ROW_DETAIL_PATTERN = re.compile(r"^DETAIL: .*$", re.MULTILINE)

logger = logging.getLogger(__name__)
current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = ROW_DETAIL_PATTERN.sub("", self.formatException(record.exc_info))
        return json.dumps(entry)


def configure_logging() -> None:
    """Libraries log from WARNING up, because their INFO lines quote URLs."""
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "kickslot": {"level": "INFO"},
                # Its warnings quote URLs and client addresses.
                "starlette_admin": {"level": "ERROR"},
                **{
                    name: {"level": "WARNING", "propagate": True}
                    for name in ("uvicorn", "uvicorn.error", "uvicorn.access")
                },
            },
        }
    )


def disable_uvicorn_access_log() -> None:
    """Its lines hold the query string. `RequestLogMiddleware` logs each request in its place."""
    # Unlike a level, a filter survives a later logging configuration.
    logging.getLogger("uvicorn.access").addFilter(lambda record: False)


def get_request_id_headers() -> dict[str, str]:
    request_id = current_request_id.get()
    return {REQUEST_ID_HEADER: request_id} if request_id else {}


class RequestLogMiddleware:
    """Logs each request by its route's template: a URL can hold a code, a key or coordinates."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        proxy_request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
        is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
        # Not reset: the server logs an unexpected exception after this call, in the same task.
        current_request_id.set(proxy_request_id if is_valid else uuid4().hex)
        start_time = time.monotonic()
        status_code = 500 if scope["type"] == "http" else 101

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).update(get_request_id_headers())
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope.get("method", "GET"),
                "route": getattr(scope.get("route"), "path", None),
                "status_code": status_code,
                "duration_ms": round((time.monotonic() - start_time) * 1000, 1),
            }
            logger.info("request finished", extra={"fields": fields})
