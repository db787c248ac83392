import logging
from uuid import UUID

from sqlalchemy import select

from kickslot.challenges.events import CHALLENGE_ACCEPTED_TOPIC
from kickslot.challenges.halves import recover_lost_charge, request_poster_payment, submit_half
from kickslot.checkout.reconciliation import reconcile_payment
from kickslot.core.gateway import GatewayError
from kickslot.core.jobs import run_periodically
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.runtime import Runtime
from kickslot.payments.models import Payment
from kickslot.payments.polling import FIRST_POLL_DELAY, compute_next_poll_time

logger = logging.getLogger(__name__)


def claim_due_payment(runtime: Runtime) -> Payment | None:
    """Schedule the next poll of a due payment."""
    with runtime.begin_transaction() as transaction:
        payment = transaction.session.scalar(
            select(Payment)
            .where(Payment.next_poll_at <= transaction.now)
            .order_by(Payment.next_poll_at)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True)
        )
        if payment:
            payment.next_poll_at = compute_next_poll_time(
                payment, transaction.now, FIRST_POLL_DELAY
            )
        return payment


@run_periodically(interval_seconds=10)
def poll_payments(runtime: Runtime) -> None:
    while payment := claim_due_payment(runtime):
        assert payment.provider_ref, f"polled payment has no provider_ref: payment_id={payment.id}"
        try:
            reconcile_payment(runtime, payment.provider_ref)
        except GatewayError as error:
            logger.warning("payment poll failed: payment_id=%s, error=%r", payment.id, error)


@handle_topic(CHALLENGE_ACCEPTED_TOPIC)
def collect_poster_half(runtime: Runtime, payload: Payload) -> None:
    """Charge the poster's mandate, or else send them the checkout."""
    challenge_id, payment_id = UUID(payload["challenge_id"]), UUID(payload["payment_id"])
    provider_ref = submit_half(runtime, challenge_id, payment_id)
    if provider_ref := provider_ref or recover_lost_charge(runtime, payment_id):
        reconcile_payment(runtime, provider_ref)
        request_poster_payment(runtime, challenge_id, payment_id)
