from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse

from kickslot.accounts.authentication import CurrentUser
from kickslot.bookings.checkouts import RETURN_PATH, build_charge_request, open_checkout
from kickslot.bookings.holds import hold_for_checkout
from kickslot.bookings.models import Booking
from kickslot.bookings.schemas import BookingRequest, BookingResponse
from kickslot.bookings.service import build_booking_response, lock_own_booking
from kickslot.checkout.reconciliation import reconcile_payment
from kickslot.checkout.schemas import PaymentRequest
from kickslot.checkout.service import start_payment
from kickslot.core.errors import ForbiddenError, NotFoundError
from kickslot.core.gateway import InvalidWebhookError
from kickslot.core.runtime import AppRuntime
from kickslot.core.templates import render_template
from kickslot.matches.team_schedules import require_no_fixture
from kickslot.payments.models import Payment
from kickslot.payments.schemas import PaymentResponse
from kickslot.payments.service import build_payment_response
from kickslot.teams.service import require_own_team

WEBHOOK_PATH = "/processor/webhook"

router = APIRouter()


@router.post("/bookings", status_code=201, tags=["bookings"])
def create_booking(
    request: BookingRequest, user: CurrentUser, runtime: AppRuntime
) -> BookingResponse:
    """A repeated request returns the caller's hold, and changes its team if `teamId` is sent."""
    with runtime.begin_transaction() as transaction:
        require_own_team(transaction, user.id, request.team_id)
        if request.team_id:
            require_no_fixture(transaction, request.team_id, request.start, request.end)
        booking = hold_for_checkout(transaction, user.id, request)
        if "team_id" in request.model_fields_set:
            booking.team_id = request.team_id
        return build_booking_response(booking, user.id, transaction.now)


@router.post("/payments", status_code=201, tags=["bookings"])
def create_payment(
    request: PaymentRequest, user: CurrentUser, runtime: AppRuntime
) -> PaymentResponse:
    with runtime.begin_transaction() as transaction:
        booking = lock_own_booking(transaction, user.id, request.booking_id)
        payment = start_payment(transaction, booking, user.id, request.kind)
        charge = build_charge_request(runtime.settings, booking, payment)
    return open_checkout(runtime, charge)


@router.post("/payments/{payment_id}/refresh")
def refresh_payment(payment_id: UUID, user: CurrentUser, runtime: AppRuntime) -> PaymentResponse:
    """Ask the processor for the payment's state, without waiting for its webhook."""
    with runtime.begin_read() as transaction:
        payment = transaction.session.get(Payment, payment_id)
    if payment is None or payment.payer_id != user.id:
        raise NotFoundError("payment")
    if payment.provider_ref and not payment.approved_at:
        reconcile_payment(runtime, payment.provider_ref)
    with runtime.begin_read() as transaction:
        payment = transaction.session.get_one(Payment, payment_id)
        booking = transaction.session.get_one(Booking, payment.booking_id)
        return build_payment_response(payment, booking.time_zone)


async def read_body(request: Request) -> bytes:
    return await request.body()


@router.post(WEBHOOK_PATH, status_code=204, include_in_schema=False)
def receive_webhook(
    request: Request, body: Annotated[bytes, Depends(read_body)], runtime: AppRuntime
) -> None:
    try:
        provider_ref = runtime.adapters.payment_gateway.verify_webhook(request.headers, body)
    except InvalidWebhookError as error:
        raise ForbiddenError("invalid_webhook", "The webhook's signature is invalid.") from error
    if provider_ref:
        reconcile_payment(runtime, provider_ref)


@router.get(RETURN_PATH, include_in_schema=False)
def get_return_page() -> HTMLResponse:
    return HTMLResponse(render_template("checkout/templates/return.html"))
