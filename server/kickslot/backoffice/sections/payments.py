import re
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Select, select, union
from sqlalchemy.orm import Session, joinedload, selectinload
from starlette_admin.flash import flash

from kickslot.accounts.models import User
from kickslot.backoffice.audit import list_recent_rows
from kickslot.backoffice.formatting import format_label
from kickslot.backoffice.models import AuditTarget
from kickslot.backoffice.routing import (
    ListQuery,
    Outcome,
    RequestContext,
    Section,
    TemplateContext,
    handle_action,
    handle_page,
)
from kickslot.backoffice.sections.users import map_users
from kickslot.bookings.models import Booking
from kickslot.core.models import OutboxMessage
from kickslot.core.money import MAX_AMOUNT, format_amount
from kickslot.core.outbox import process_message
from kickslot.core.runtime import Runtime
from kickslot.core.schemas import RequestModel
from kickslot.moderation import refunds
from kickslot.payments.models import Payment, Refund

REFERENCE_PATTERN = re.compile("(?:BOOKING|REFERENCE|REF)?([A-Z0-9]{5})([A-Z0-9]{5})")


class RefundCause(StrEnum):
    """A list instead of typed text, which could put a name into the audit log."""

    FIELD_UNPLAYABLE = "field_unplayable"
    VENUE_CLOSED = "venue_closed"
    BOOKED_BY_MISTAKE = "booked_by_mistake"
    CHARGED_TWICE = "charged_twice"
    SUSPECTED_FRAUD = "suspected_fraud"
    GOODWILL = "goodwill"


class RefundForm(RequestModel):
    amount: str = Field(max_length=30)
    reason: RefundCause
    expected_refunded_amount: int = Field(ge=0, le=10 * MAX_AMOUNT)


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match the email of a booker or payer, or a reference in any case and punctuation."""
    if "@" in search:
        user_id = select(User.id).where(User.email == search.lower()).scalar_subquery()
        booked_ids = select(Booking.id).where(Booking.booker_id == user_id)
        paid_ids = select(Payment.booking_id).where(Payment.payer_id == user_id)
        return Booking.id.in_(union(booked_ids, paid_ids))
    match = REFERENCE_PATTERN.fullmatch(re.sub("[^A-Z0-9]", "", search.upper()))
    return Booking.reference == ("-".join(match.groups()) if match else search)


def select_bookings(condition: ColumnElement[bool]) -> Select[Booking]:
    options = joinedload(Booking.field), selectinload(Booking.payments)
    return select(Booking).where(condition).options(*options)


def get_entry_id(message: OutboxMessage) -> UUID:
    """A transfer has the id of the payment or the refund that it settles."""
    return UUID(message.payload.get("refund_id") or message.payload["transfer_id"])


def build_stuck_rows(session: Session, messages: list[OutboxMessage]) -> list[TemplateContext]:
    entry_ids = [get_entry_id(message) for message in messages]
    payments = select(Payment.id, Payment.amount, Booking).join(Booking.payments)
    refund_rows = select(Refund.id, Refund.amount - Refund.covered_amount, Booking)
    statements = (
        payments.where(Payment.id.in_(entry_ids)),
        refund_rows.join(Booking.payments).join(Payment.refunds).where(Refund.id.in_(entry_ids)),
    )
    entries = {
        entry_id: {"amount": amount, "booking": booking}
        for statement in statements
        for entry_id, amount, booking in session.execute(
            statement.options(joinedload(Booking.field))
        )
    }
    return [
        {
            "message": message,
            "is_refund": "refund_id" in message.payload,
            "booking": entries[entry_id]["booking"],
            "amount": message.payload.get("amount", entries[entry_id]["amount"]),
        }
        for message, entry_id in zip(messages, entry_ids, strict=True)
    ]


class PaymentSection(Section):
    menu_label = "Payments"
    icon = "fa-solid fa-credit-card"
    path = "/payments"

    @handle_page("", "payments/list.html")
    def index(self, context: RequestContext) -> TemplateContext:
        if search := context.parse_values(ListQuery).search:
            statement = select_bookings(build_search_condition(search))
            page = context.fetch_rows(statement, [Booking.start, Booking.id], is_descending=True)
            return page | {"users": map_users(context, [row.booker_id for row in page["rows"]])}
        messages = refunds.select_stuck_messages(context.transaction.now)
        page = context.fetch_rows(messages, [OutboxMessage.created_at, OutboxMessage.id])
        return page | {"rows": build_stuck_rows(context.session, page["rows"])}

    @handle_page("/{booking_id:uuid}", "payments/booking.html")
    def show_booking(self, context: RequestContext, booking_id: UUID) -> TemplateContext:
        booking = context.get_entity(Booking, booking_id)
        payer_ids = [payment.payer_id for payment in booking.payments]
        return {
            "booking": booking,
            "users": map_users(context, [booking.booker_id, *payer_ids]),
            "can_refund": refunds.can_refund,
            "refund_causes": list(RefundCause),
            "audit_rows": list_recent_rows(context.session, booking_id),
        }

    @handle_action("/{payment_id:uuid}/refund")
    def refund_payment(self, context: RequestContext, payment_id: UUID) -> Outcome:
        form = context.parse_values(RefundForm)
        refund = refunds.refund_as_admin(
            context.transaction, payment_id, form.amount, form.expected_refunded_amount
        )
        amount_text = format_amount(refund.amount, refund.payment.currency)
        summary = f"Refunded {amount_text}: {format_label(form.reason).lower()}"
        return Outcome(summary, AuditTarget.BOOKING, refund.payment.booking_id)

    @handle_action("/stuck/{message_id:uuid}/retry")
    def retry_message(self, context: RequestContext, message_id: UUID) -> Outcome:
        message = refunds.make_message_due(context.transaction, message_id)
        [row] = build_stuck_rows(context.session, [message])

        def submit_message(runtime: Runtime) -> None:
            process_message(runtime, message_id)
            with runtime.begin_read() as transaction:
                is_stuck = transaction.session.get(OutboxMessage, message_id) is not None
            if is_stuck:
                flash(context.request, "The processor still hasn't accepted it.", "warning")
            else:
                flash(context.request, "The processor accepted it.", "success")
            context.request.state.has_flashed = True

        context.transaction.call_after_commit(submit_message)
        summary = "Refund retried" if row["is_refund"] else "Transfer retried"
        return Outcome(summary, AuditTarget.BOOKING, row["booking"].id)
