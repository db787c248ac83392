from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; "
    "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
)


class SecurityHeadersMiddleware:
    """Adds the content policy, and hardens every cookie, starlette-admin's CSRF cookie included."""

    def __init__(self, app: ASGIApp, is_https: bool) -> None:
        self.app = app
        self.cookie_flags = ["HttpOnly", "Secure"] if is_https else ["HttpOnly"]

    def harden_cookie(self, cookie: str) -> str:
        attributes = cookie.split("; ")
        return "; ".join(
            attributes + [flag for flag in self.cookie_flags if flag not in attributes]
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                cookies = headers.getlist("set-cookie")
                del headers["set-cookie"]
                for cookie in cookies:
                    headers.append("set-cookie", self.harden_cookie(cookie))
                headers["content-security-policy"] = CONTENT_SECURITY_POLICY
                headers["x-content-type-options"] = "nosniff"
                # Only static files have an ETag.
                headers["cache-control"] = "no-cache" if "etag" in headers else "no-store"
            await send(message)

        await self.app(scope, receive, send_with_headers)
