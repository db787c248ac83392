"""Admins sign in with the app's email codes. The cookie holds an ordinary session's token."""

from datetime import timedelta

from sqlalchemy import select
from starlette.concurrency import run_in_threadpool
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route
from starlette.templating import Jinja2Templates
from starlette_admin.auth import AdminUser, BaseAuthProvider
from starlette_admin.helpers import safe_redirect_url

from kickslot.accounts.authentication import Caller, authenticate_token, get_client_address
from kickslot.accounts.email_codes import redeem_email_code, send_email_code
from kickslot.accounts.models import AuthSession, EmailCodePurpose, Role, User
from kickslot.accounts.schemas import EmailCodeRequest, EmailSignInRequest
from kickslot.accounts.sessions import revoke_sessions, start_session
from kickslot.backoffice.forms import parse_values
from kickslot.backoffice.routing import render_page
from kickslot.core.errors import ForbiddenError, UnauthorizedError
from kickslot.core.runtime import Runtime

BASE_PATH = "/admin"
SESSION_COOKIE = "kickslot_admin_session"
ADMIN_SESSION_LIFETIME = timedelta(hours=12)


class EmailCodeAuthProvider(BaseAuthProvider):
    def __init__(self, runtime: Runtime) -> None:
        super().__init__(allow_routes=["request_code", "sign_in"])
        self.runtime = runtime

    def get_routes(self, templates: Jinja2Templates) -> list[Route]:
        return [
            Route("/login", self.show_sign_in, name="login"),
            Route("/login/code", self.request_code, methods=["POST"]),
            Route("/login", self.sign_in, methods=["POST"]),
            Route("/logout", self.sign_out, methods=["POST"], name="logout"),
        ]

    def get_email(self, admin: Caller) -> str:
        with self.runtime.begin_read() as transaction:
            return transaction.session.get_one(User, admin.id).email

    async def authenticate(self, request: Request) -> AdminUser | None:
        token = request.cookies.get(SESSION_COOKIE)
        if not token or request.url.path.startswith(f"{BASE_PATH}/static/"):
            return None
        try:
            caller = await authenticate_token(self.runtime, token)
        except UnauthorizedError:
            return None
        if caller.role != Role.ADMIN:
            return None
        request.state.admin = caller
        return AdminUser(username=await run_in_threadpool(self.get_email, caller))

    async def show_sign_in(self, request: Request) -> Response:
        return render_page(request, "sign_in.html", {"title": "Sign in"})

    async def request_code(self, request: Request) -> Response:
        """Every address gets a code, so neither the reply nor its timing identifies an admin."""
        form = parse_values(EmailCodeRequest, await request.form())
        client_address = await get_client_address(request)
        await run_in_threadpool(
            send_email_code, self.runtime, form.email, EmailCodePurpose.SIGN_IN, client_address
        )
        return Response(status_code=204)

    def start_admin_session(self, form: EmailSignInRequest) -> str:
        redeem_email_code(self.runtime, form.email, EmailCodePurpose.SIGN_IN, form.code)
        with self.runtime.begin_transaction() as transaction:
            statement = select(User).where(User.email == form.email, User.role == Role.ADMIN)
            admin = transaction.session.scalar(statement)
            if admin is None:
                message = "This address has no access to the back-office."
                raise ForbiddenError("admin_required", message)
            return start_session(transaction, admin, ADMIN_SESSION_LIFETIME)

    async def sign_in(self, request: Request) -> Response:
        values = await request.form()
        form = parse_values(EmailSignInRequest, values)
        token = await run_in_threadpool(self.start_admin_session, form)
        location = safe_redirect_url(str(values.get("next", "")), request, f"{BASE_PATH}/")
        response = JSONResponse({"location": location})
        response.set_cookie(SESSION_COOKIE, token, path=BASE_PATH, httponly=True, samesite="lax")
        return response

    def end_admin_session(self, admin: Caller) -> None:
        with self.runtime.begin_transaction() as transaction:
            revoke_sessions(transaction, AuthSession.id == admin.session_id)

    async def sign_out(self, request: Request) -> Response:
        await run_in_threadpool(self.end_admin_session, request.state.admin)
        response = JSONResponse({"location": f"{BASE_PATH}/login"})
        response.delete_cookie(SESSION_COOKIE, path=BASE_PATH)
        return response
