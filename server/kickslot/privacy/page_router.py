"""Account deletion in a browser. Until the code is verified, every address gets the same pages."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from kickslot.accounts.authentication import ClientAddress
from kickslot.accounts.email_codes import send_email_code
from kickslot.accounts.models import EmailCodePurpose
from kickslot.accounts.schemas import normalize_email, normalize_email_code
from kickslot.core.email import EmailDeliveryError
from kickslot.core.error_handlers import UNAVAILABLE_MESSAGES
from kickslot.core.errors import ApiError
from kickslot.core.runtime import AppRuntime
from kickslot.core.templates import render_template
from kickslot.privacy import preview
from kickslot.privacy.deletion import delete_account_with_code

FormText = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", include_in_schema=False)


def render_page(page_name: str, status_code: int = 200, **context: object) -> HTMLResponse:
    content = render_template(f"privacy/templates/{page_name}.html", **context)
    return HTMLResponse(content, status_code, {"Cache-Control": "no-store"})


def render_email_form(email: str = "", error: str = "", status_code: int = 200) -> HTMLResponse:
    erased_items = (
        preview.ERASED_FOR_EVERYONE + preview.ERASED_FOR_PLAYERS + preview.ERASED_FOR_OWNERS
    )
    return render_page(
        "email_form",
        status_code,
        email=email,
        error=error,
        erased_items=erased_items,
        kept_items=preview.KEPT_ITEMS,
    )


@router.get("")
def get_deletion_page() -> HTMLResponse:
    return render_email_form()


@router.post("")
def submit_deletion_email(
    client_address: ClientAddress, runtime: AppRuntime, email: FormText = ""
) -> HTMLResponse:
    try:
        address = normalize_email(email)
    except ValueError as error:
        return render_email_form(email, str(error), 422)
    try:
        send_email_code(runtime, address, EmailCodePurpose.ACCOUNT_DELETION, client_address)
    except ApiError as error:
        return render_email_form(email, error.message, error.status_code)
    except EmailDeliveryError:
        return render_email_form(email, UNAVAILABLE_MESSAGES[EmailDeliveryError], 503)
    return render_page("code_form", email=address, error="")


@router.post("/confirmation")
def submit_deletion_code(
    runtime: AppRuntime, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        address, digits = normalize_email(email), normalize_email_code(code)
    except ValueError as error:
        return render_page("code_form", 422, email=email, error=str(error))
    try:
        delete_account_with_code(runtime, address, digits)
    except preview.DeletionBlockedError as error:
        support_url = runtime.settings.support_url
        return render_page("blockers", 409, preview=error.preview, support_url=support_url)
    except ApiError as error:
        return render_page("code_form", error.status_code, email=address, error=error.message)
    return render_page("deleted")
