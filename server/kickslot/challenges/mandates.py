"""The poster's authorisation of a later charge. These functions run outside a transaction."""

from uuid import UUID, uuid4

from kickslot.bookings.checkouts import get_return_url
from kickslot.challenges.events import publish_challenge_change
from kickslot.challenges.lifecycle import lock_challenge
from kickslot.challenges.service import get_posted_challenge
from kickslot.core.errors import ConflictError
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.money import split_amount
from kickslot.core.runtime import Runtime


def open_mandate_page(runtime: Runtime, user_id: UUID, challenge_id: UUID) -> str:
    """Return the URL of the processor's page. Only a declined mandate is replaced."""
    with runtime.begin_transaction() as transaction:
        get_posted_challenge(transaction, user_id, challenge_id)
        challenge = lock_challenge(transaction, challenge_id)
        if challenge.closure_reason or challenge.acceptance:
            raise ConflictError("challenge_closed", "This challenge is no longer open.")
        if challenge.mandate_id is None or challenge.mandate_status == ProcessorStatus.REJECTED:
            challenge.mandate_id, challenge.mandate_ref = uuid4(), None
            challenge.mandate_status = ProcessorStatus.PENDING
        mandate_id, booking = challenge.mandate_id, challenge.booking
        amount, currency = split_amount(booking.total, 2)[0], booking.currency
    page = runtime.adapters.payment_gateway.create_mandate(
        mandate_id, amount, currency, get_return_url(runtime.settings)
    )
    with runtime.begin_transaction() as transaction:
        challenge = lock_challenge(transaction, challenge_id)
        if challenge.mandate_id == mandate_id:
            challenge.mandate_ref = page.provider_ref
    return page.url


def reconcile_mandate(
    runtime: Runtime, user_id: UUID, challenge_id: UUID
) -> ProcessorStatus | None:
    """Store and return the processor's status of the mandate."""
    with runtime.begin_read() as transaction:
        challenge = get_posted_challenge(transaction, user_id, challenge_id)
    mandate_ref = challenge.mandate_ref
    if mandate_ref is None:
        return challenge.mandate_status
    status = runtime.adapters.payment_gateway.get_mandate(mandate_ref)
    if status != challenge.mandate_status:
        with runtime.begin_transaction() as transaction:
            challenge = lock_challenge(transaction, challenge_id)
            if challenge.mandate_ref == mandate_ref:
                challenge.mandate_status = status
                publish_challenge_change(transaction, challenge)
    return status
