"""The browser's part of social sign-in. It is a mounted app, so only it has the state cookie."""

import logging
from typing import Annotated

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth
from fastapi import APIRouter, FastAPI, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import HTMLResponse, RedirectResponse
from joserfc.errors import JoseError
from starlette.datastructures import URL
from starlette.middleware.sessions import SessionMiddleware

from kickslot.accounts.schemas import AuthorizationQuery
from kickslot.accounts.social_sign_in import UnverifiedEmailError, issue_sign_in_code
from kickslot.core.error_handlers import register_error_handlers
from kickslot.core.errors import InvalidFieldError, require_found
from kickslot.core.runtime import AppRuntime, Runtime
from kickslot.core.settings import Settings
from kickslot.core.templates import render_template

OIDC_PATH = "/auth/oidc"
STATE_LIFETIME_SECONDS = 600
PROVIDER_TIMEOUT_SECONDS = 10
# KeyError and ValueError come from a provider's malformed response.
PROVIDER_ERRORS = (AuthlibBaseError, JoseError, httpx2.HTTPError, KeyError, ValueError)
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")

logger = logging.getLogger(__name__)
router = APIRouter()


def redirect_to_app(redirect_url: str, **parameters: str) -> Response:
    return RedirectResponse(URL(redirect_url).include_query_params(**parameters), status_code=303)


def report_provider_error(provider_id: str, redirect_url: str, error: Exception) -> Response:
    if getattr(error, "error", None) in CANCELLATION_ERRORS:
        return redirect_to_app(redirect_url, error="cancelled")
    logger.warning("social sign-in failed: provider_id=%s, error=%r", provider_id, error)
    return redirect_to_app(redirect_url, error="failed")


@router.get("/{provider_id}/authorize")
async def start_authorization(
    provider_id: str,
    query: Annotated[AuthorizationQuery, Query()],
    request: Request,
    runtime: AppRuntime,
) -> Response:
    client = require_found(request.app.state.oauth.create_client(provider_id), "sign-in provider")
    if query.redirect_url not in runtime.settings.oidc_redirect_urls:
        raise InvalidFieldError("redirectUrl", "This app isn't allowed to sign in to Kickslot.")
    # An earlier attempt's state must not be completed with this attempt's challenge.
    request.session.clear()
    request.session["authorization"] = query.model_dump()
    callback_url = f"{runtime.settings.public_url}{OIDC_PATH}/{provider_id}/callback"
    try:
        response: Response = await client.authorize_redirect(request, callback_url)
    except PROVIDER_ERRORS as error:
        return report_provider_error(provider_id, query.redirect_url, error)
    return response


@router.api_route("/{provider_id}/callback", methods=["GET", "POST"])
async def finish_authorization(provider_id: str, request: Request, runtime: AppRuntime) -> Response:
    client = require_found(request.app.state.oauth.create_client(provider_id), "sign-in provider")
    if "authorization" not in request.session:
        return HTMLResponse(render_template("accounts/templates/sign_in_expired.html"), 400)
    query = AuthorizationQuery(**request.session.pop("authorization"))
    try:
        token = await client.authorize_access_token(request)
        claims = token["userinfo"]
        if "email" not in claims:
            claims = {**await client.userinfo(token=token), **claims}
    except PROVIDER_ERRORS as error:
        return report_provider_error(provider_id, query.redirect_url, error)
    try:
        code = await run_in_threadpool(issue_sign_in_code, runtime, claims, query.code_challenge)
    except UnverifiedEmailError:
        return redirect_to_app(query.redirect_url, error="email_unverified")
    return redirect_to_app(query.redirect_url, code=code)


def create_oauth_registry(settings: Settings) -> OAuth:
    oauth = OAuth()
    for provider_id, provider in settings.oidc_providers.items():
        issuer_url = provider.issuer_url.rstrip("/")
        oauth.register(
            provider_id,
            client_id=provider.client_id,
            client_secret=provider.client_secret.get_secret_value(),
            server_metadata_url=f"{issuer_url}/.well-known/openid-configuration",
            authorize_params=provider.authorize_params,
            client_kwargs={
                "scope": "openid email",
                "code_challenge_method": "S256",
                "token_endpoint_auth_method": provider.token_endpoint_auth_method,
                "timeout": PROVIDER_TIMEOUT_SECONDS,
            },
        )
    return oauth


def create_oidc_app(runtime: Runtime) -> FastAPI:
    settings = runtime.settings
    app = FastAPI(openapi_url=None)
    app.state.runtime = runtime
    app.state.oauth = create_oauth_registry(settings)
    app.include_router(router)
    register_error_handlers(app)
    # The callback can be a cross-site POST. Browsers accept SameSite=None only over HTTPS.
    is_https = settings.public_url.startswith("https://")
    app.add_middleware(
        SessionMiddleware,
        secret_key=f"oidc_state:{settings.token_secret.get_secret_value()}",
        session_cookie="oidc_state",
        max_age=STATE_LIFETIME_SECONDS,
        path=f"{URL(settings.public_url).path}{OIDC_PATH}",
        same_site="none" if is_https else "lax",
        https_only=is_https,
    )
    return app
