"""Connects a complex's payout account. Only the processor's answer verifies it."""

from datetime import timedelta
from uuid import UUID

from kickslot.bookings.checkouts import get_return_url
from kickslot.core.errors import ConflictError
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.runtime import Runtime, Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.owner_venues.locking import lock_owner
from kickslot.realtime.service import publish_change
from kickslot.venues.models import Complex

FIRST_CHECK_DELAY = timedelta(seconds=30)


def open_payout_page(runtime: Runtime, complex_: Complex) -> str:
    """Return the URL of the processor's page, and start polling for its verdict."""
    if complex_.payout_verified_at:
        raise ConflictError("payout_verified", "Your bank is already connected.")
    gateway = runtime.adapters.payment_gateway
    page = gateway.create_payout_account(complex_.id, get_return_url(runtime.settings))
    with runtime.begin_transaction() as transaction:
        complex_ = transaction.session.get_one(Complex, complex_.id)
        complex_.payout_account_id = page.provider_ref
        complex_.payout_requested_at = transaction.now
        complex_.payout_check_due_at = transaction.now + FIRST_CHECK_DELAY
    return page.url


def notify_owner(transaction: Transaction, complex_: Complex, title: str, body: str) -> None:
    notify_users(
        transaction,
        [complex_.owner_id],
        NotificationKind.VENUE,
        title=title,
        body=body,
        link=f"/owner/complexes/{complex_.id}",
        collapse_key=f"payout:{complex_.id}",
    )
    publish_change(transaction, [complex_.owner_id], "complexes")


def apply_payout_status(
    transaction: Transaction, complex_id: UUID, status: ProcessorStatus
) -> None:
    complex_ = transaction.session.get_one(Complex, complex_id)
    lock_owner(transaction, complex_.owner_id)
    transaction.session.refresh(complex_)
    if complex_.payout_verified_at:
        complex_.payout_check_due_at = None
    elif status == ProcessorStatus.APPROVED:
        complex_.payout_verified_at = transaction.now
        complex_.payout_rejected_at = None
        complex_.payout_check_due_at = None
        notify_owner(transaction, complex_, "Bank connected", f"{complex_.name} can take deposits.")
    elif status == ProcessorStatus.PENDING:
        complex_.payout_rejected_at = None
    elif not complex_.payout_rejected_at:
        complex_.payout_rejected_at = transaction.now
        body = f"Check the bank details of {complex_.name} and try again."
        notify_owner(transaction, complex_, "Bank not verified", body)


def reconcile_payout_account(runtime: Runtime, complex_: Complex) -> None:
    if complex_.payout_account_id:
        status = runtime.adapters.payment_gateway.get_payout_account(complex_.payout_account_id)
        with runtime.begin_transaction() as transaction:
            apply_payout_status(transaction, complex_.id, status)
