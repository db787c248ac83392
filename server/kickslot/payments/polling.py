"""When to ask the processor about a payment, since any webhook can be lost."""

from datetime import datetime, timedelta

from kickslot.payments.models import Payment

# An approval can follow a rejection, so a rejected payment is polled like a pending one.
FIRST_POLL_DELAY = timedelta(seconds=30)
# An approved payment is polled for refunds made at the processor.
APPROVED_POLL_DELAY = timedelta(hours=6)
# Longer than processors keep a checkout open, and than a player can book ahead.
POLLING_PERIOD = timedelta(days=30)


def compute_next_poll_time(
    payment: Payment, now: datetime, min_delay: timedelta
) -> datetime | None:
    """The delay grows with the payment's age. Return None after POLLING_PERIOD."""
    age = now - payment.created_at
    return now + max(min_delay, age / 4) if age < POLLING_PERIOD else None
