"""Web pages that open a screen of the app.

Messengers and calendars do not link the app's own scheme, so a shared link is one of these pages.
"""

from fastapi.responses import HTMLResponse

from kickslot.core.settings import Settings
from kickslot.core.templates import render_template

OPEN_PATH = "/open"


def build_app_link_url(settings: Settings, app_path: str) -> str:
    return f"{settings.public_url}{OPEN_PATH}{app_path}"


def render_app_link_page(
    settings: Settings, template_name: str, app_path: str, **context: object
) -> HTMLResponse:
    """`template_name` extends `app_links/templates/base.html`; `app_path` starts with a slash."""
    return HTMLResponse(
        render_template(
            template_name,
            app_url=f"kickslot:/{app_path}",
            app_store_url=settings.app_store_url,
            play_store_url=settings.play_store_url,
            **context,
        )
    )
