from uuid import UUID

from sqlalchemy import update

from kickslot.core.gateway import GatewayError
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.runtime import Runtime
from kickslot.payments.models import Payment, Refund

REFUND_TOPIC = "refund_requested"
TRANSFER_TOPIC = "transfer_requested"


def schedule_poll(runtime: Runtime, payment_id: UUID) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(Payment).where(Payment.id == payment_id).values(next_poll_at=transaction.now)
        )


@handle_topic(REFUND_TOPIC)
def submit_refund(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_read() as transaction:
        refund = transaction.session.get_one(Refund, UUID(payload["refund_id"]))
        payment_ref = refund.payment.provider_ref
    if refund.completed_at:
        return
    assert payment_ref is not None, f"payment has no provider_ref: refund_id={refund.id}"
    try:
        refund_ref = runtime.adapters.payment_gateway.create_refund(
            refund.id, payment_ref, refund.amount - refund.covered_amount
        )
    except GatewayError:
        # The cause may be a refund made at the processor whose webhook never arrived.
        schedule_poll(runtime, refund.payment_id)
        raise
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(Refund)
            .where(Refund.id == refund.id)
            .values(provider_ref=refund_ref, completed_at=transaction.now)
        )


@handle_topic(TRANSFER_TOPIC)
def submit_transfer(runtime: Runtime, payload: Payload) -> None:
    runtime.adapters.payment_gateway.create_transfer(
        UUID(payload["transfer_id"]),
        payload["payout_account_id"],
        payload["amount"],
        payload["currency"],
    )
