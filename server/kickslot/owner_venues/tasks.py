import logging
from datetime import timedelta

from sqlalchemy import select

from kickslot.core.gateway import GatewayError
from kickslot.core.jobs import run_periodically
from kickslot.core.runtime import Runtime
from kickslot.owner_venues.payouts import FIRST_CHECK_DELAY, reconcile_payout_account
from kickslot.venues.models import Complex

POLLING_PERIOD = timedelta(days=90)
MAX_CHECK_DELAY = timedelta(hours=6)

logger = logging.getLogger(__name__)


def claim_due_complex(runtime: Runtime) -> Complex | None:
    """Schedule the next check of a due payout account, at a delay that grows with its age."""
    statement = select(Complex).limit(1).with_for_update(key_share=True, skip_locked=True)
    with runtime.begin_transaction() as transaction:
        now = transaction.now
        complex_ = transaction.session.scalar(statement.where(Complex.payout_check_due_at <= now))
        if complex_:
            age = now - (complex_.payout_requested_at or complex_.created_at)
            delay = min(MAX_CHECK_DELAY, max(FIRST_CHECK_DELAY, age / 4))
            complex_.payout_check_due_at = now + delay if age < POLLING_PERIOD else None
        return complex_


@run_periodically(interval_seconds=30)
def poll_payout_accounts(runtime: Runtime) -> None:
    while complex_ := claim_due_complex(runtime):
        try:
            reconcile_payout_account(runtime, complex_)
        except GatewayError as error:
            logger.warning("payout check failed: complex_id=%s, error=%r", complex_.id, error)
