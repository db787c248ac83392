"""The back-office at /admin. starlette-admin gives the layout, routing, sign-in guard and CSRF.

No section is a model view, because those write to tables directly instead of calling services.
"""

import logging
import re
from pathlib import Path

from starlette.applications import Starlette
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import BaseAdmin

from kickslot.backoffice.authentication import BASE_PATH, EmailCodeAuthProvider
from kickslot.backoffice.formatting import TEMPLATE_FILTERS
from kickslot.backoffice.routing import render_page
from kickslot.backoffice.sections.audit_log import AuditLogSection
from kickslot.backoffice.sections.complexes import ComplexSection
from kickslot.backoffice.sections.matches import MatchSection
from kickslot.backoffice.sections.overview import OverviewSection
from kickslot.backoffice.sections.payments import PaymentSection
from kickslot.backoffice.sections.regions import RegionSection
from kickslot.backoffice.sections.reports import ReportSection
from kickslot.backoffice.sections.teams import TeamSection
from kickslot.backoffice.sections.tournaments import TournamentSection
from kickslot.backoffice.sections.users import UserSection
from kickslot.backoffice.security_headers import SecurityHeadersMiddleware
from kickslot.core.error_handlers import UNAVAILABLE_MESSAGES, create_error_response
from kickslot.core.errors import ApiError, InvalidRequestError, NotFoundError, UnavailableError
from kickslot.core.runtime import Runtime

PACKAGE_DIRECTORY = Path(__file__).parent
# starlette-admin registers its routes for model views and their files even when there are none.
MODEL_VIEW_PATH_PATTERN = re.compile(r"\{(key|storage)\}")
SECTIONS = (
    MatchSection,
    ReportSection,
    PaymentSection,
    UserSection,
    ComplexSection,
    TeamSection,
    TournamentSection,
    RegionSection,
    AuditLogSection,
)

logger = logging.getLogger(__name__)


def convert_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        if error.status_code in (404, 405):
            return NotFoundError("page")
        return InvalidRequestError("http_error", error.detail)
    logger.error("dependency failed in the back-office", exc_info=error)
    return UnavailableError(
        next(text for kind, text in UNAVAILABLE_MESSAGES.items() if isinstance(error, kind))
    )


async def render_error(request: Request, error: Exception) -> Response:
    """A form receives the API's error body, and shows it without losing what was typed."""
    api_error = convert_error(error)
    if request.method == "POST":
        return create_error_response(api_error)
    return render_page(request, "error.html", {"error": api_error}, api_error.status_code)


def mount_back_office(app: Starlette, runtime: Runtime) -> None:
    is_https = runtime.settings.public_url.startswith("https://")
    admin = BaseAdmin(
        title="Kickslot",
        base_url=BASE_PATH,
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_dir=str(PACKAGE_DIRECTORY / "static"),
        index_view=OverviewSection(),
        auth_provider=EmailCodeAuthProvider(runtime),
        secret_key=runtime.settings.token_secret.get_secret_value(),
        middlewares=[Middleware(SecurityHeadersMiddleware, is_https=is_https)],
        timezone_config=None,
    )
    for section in SECTIONS:
        admin.add_view(section())
    admin.routes = [
        route for route in admin.routes if not MODEL_VIEW_PATH_PATTERN.search(route.path)
    ]
    admin.templates.env.filters.update(TEMPLATE_FILTERS)
    admin.mount_to(app)
    admin.app.state.runtime = runtime
    admin.app.state.templates = admin.templates
    for error_class in (ApiError, HTTPException, *UNAVAILABLE_MESSAGES):
        admin.app.add_exception_handler(error_class, render_error)
