"""The fake processor's hosted pages, and the calls that decide a payment from a script."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Query, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Template

from dev.adapters import StandIns
from dev.processor.gateway import PAGE_PATH
from dev.processor.webhooks import WebhookDelivery, deliver_webhook
from kickslot.checkout.router import WEBHOOK_PATH
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.money import format_amount

PAGE_TEMPLATE = Template(Path(__file__).with_name("page.html").read_text("utf-8"), autoescape=True)
STATUS_BY_DECISION = {"approve": ProcessorStatus.APPROVED, "reject": ProcessorStatus.REJECTED}

router = APIRouter()


def get_webhook_url(request: Request) -> str:
    """The address of the listening socket, since an emulator's Host header is not reachable."""
    host, port = request.scope["server"]
    return f"http://{f'[{host}]' if ':' in host else host}:{port}{WEBHOOK_PATH}"


@router.get(PAGE_PATH + "/{ref}")
def get_hosted_page(ref: str, stand_ins: StandIns) -> HTMLResponse:
    resource = stand_ins.gateway.load_resource(ref)
    if ref.startswith("account_"):
        heading, description = "Connect your bank", "Deposits are paid out to this account."
        instrument = "Test bank •••• 0001"
    else:
        heading = format_amount(resource.amount, resource.currency)
        description = resource.description or "Authorise a later charge. Nothing is paid now."
        instrument = "Test card •••• 4242"
    return HTMLResponse(
        PAGE_TEMPLATE.render(heading=heading, description=description, instrument=instrument)
    )


@router.post(PAGE_PATH + "/{ref}")
def submit_hosted_page(
    ref: str, status: Annotated[ProcessorStatus, Form()], request: Request, stand_ins: StandIns
) -> RedirectResponse:
    stand_ins.gateway.decide_resource(ref, status)
    deliver_webhook(get_webhook_url(request), ref, WebhookDelivery())
    return RedirectResponse(stand_ins.gateway.load_resource(ref).return_url, status_code=303)


@router.post("/dev/payments/{ref}/{decision}", status_code=204)
def decide_payment(
    ref: str,
    decision: Literal["approve", "reject"],
    delivery: Annotated[WebhookDelivery, Query()],
    request: Request,
    stand_ins: StandIns,
) -> None:
    """`ref` can also name a mandate or a payout account."""
    stand_ins.gateway.decide_resource(ref, STATUS_BY_DECISION[decision])
    deliver_webhook(get_webhook_url(request), ref, delivery)
