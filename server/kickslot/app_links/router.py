from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from kickslot.app_links.pages import OPEN_PATH, render_app_link_page
from kickslot.core.runtime import AppRuntime

router = APIRouter(prefix=OPEN_PATH, include_in_schema=False)


@router.get("/{collection}/{resource_id}")
def get_shared_link_page(
    collection: Literal["fields", "tournaments", "matches"], resource_id: UUID, runtime: AppRuntime
) -> HTMLResponse:
    """The page is public, so it shows nothing about the resource, not even whether it exists."""
    return render_app_link_page(
        runtime.settings,
        "app_links/templates/shared_link.html",
        f"/{collection}/{resource_id}",
        collection=collection,
    )
