"""Sends halves to the processor. These functions run outside a transaction."""

from uuid import UUID

from kickslot.bookings.checkouts import build_charge_request, store_checkout
from kickslot.challenges.events import publish_challenge_change, send_payment_request
from kickslot.challenges.lifecycle import lock_challenge
from kickslot.challenges.models import Acceptance, Challenge
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.runtime import Runtime
from kickslot.payments.models import Payment, PaymentStatus


def find_acceptance_of_half(challenge: Challenge, payment_id: UUID) -> Acceptance | None:
    """Return None once the acceptance that `payment_id` belongs to has ended."""
    acceptance = challenge.acceptance
    is_current = acceptance and payment_id in (half.id for half in acceptance.halves)
    return acceptance if is_current else None


def discard_unauthorized_mandate(runtime: Runtime, payment_id: UUID, challenge_id: UUID) -> None:
    """Switch the poster's half to a checkout permanently, so that it is never charged twice."""
    with runtime.begin_read() as transaction:
        challenge = transaction.session.get_one(Challenge, challenge_id)
        acceptance = find_acceptance_of_half(challenge, payment_id)
        if not acceptance or acceptance.poster_payment_id != payment_id:
            return
        mandate_ref = None if acceptance.poster_payment.provider_ref else acceptance.mandate_ref
    if mandate_ref is None:
        return
    if runtime.adapters.payment_gateway.get_mandate(mandate_ref) != ProcessorStatus.APPROVED:
        with runtime.begin_transaction() as transaction:
            lock_challenge(transaction, challenge_id)
            transaction.session.get_one(Acceptance, acceptance.id).mandate_ref = None


def submit_half(runtime: Runtime, challenge_id: UUID, payment_id: UUID) -> str | None:
    """Charge the mandate or open a checkout, once, and return the payment's `provider_ref`.

    A half whose acceptance has ended is not sent, and its `provider_ref` stays None.
    """
    discard_unauthorized_mandate(runtime, payment_id, challenge_id)
    with runtime.begin_transaction() as transaction:
        challenge = lock_challenge(transaction, challenge_id)
        half = transaction.session.get_one(Payment, payment_id)
        acceptance = find_acceptance_of_half(challenge, payment_id)
        if acceptance is None or half.provider_ref:
            return half.provider_ref
        mandate_ref = acceptance.mandate_ref if half is acceptance.poster_payment else None
        charge = build_charge_request(runtime.settings, challenge.booking, half)
    gateway = runtime.adapters.payment_gateway
    page = (
        gateway.charge_mandate(mandate_ref, charge)
        if mandate_ref
        else gateway.create_checkout(charge)
    )
    with runtime.begin_transaction() as transaction:
        store_checkout(transaction, payment_id, page)
        publish_challenge_change(transaction, transaction.session.get_one(Challenge, challenge_id))
    return page.provider_ref


def recover_lost_charge(runtime: Runtime, payment_id: UUID) -> str | None:
    """Store and return the `provider_ref` of a charge whose response was lost, if there is one.

    Repeating the charge instead would debit the poster for an acceptance that has ended.
    """
    page = runtime.adapters.payment_gateway.find_checkout(payment_id)
    if page is None:
        return None
    with runtime.begin_transaction() as transaction:
        store_checkout(transaction, payment_id, page)
    return page.provider_ref


def request_poster_payment(runtime: Runtime, challenge_id: UUID, payment_id: UUID) -> None:
    """Send the poster the checkout, once, if their half is still pending."""
    with runtime.begin_transaction() as transaction:
        challenge = lock_challenge(transaction, challenge_id)
        acceptance = find_acceptance_of_half(challenge, payment_id)
        if acceptance is None or acceptance.payment_requested_at:
            return
        if acceptance.poster_payment.status == PaymentStatus.PENDING:
            acceptance.payment_requested_at = transaction.now
            send_payment_request(transaction, challenge, acceptance)
