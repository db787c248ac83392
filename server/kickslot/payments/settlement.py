"""How online money divides between the platform, the complex and refunds. Pure functions."""

from collections.abc import Iterable
from typing import NamedTuple

from kickslot.payments.models import Payment


class Settlement(NamedTuple):
    platform_amount: int
    complex_amount: int


def compute_settlement_change(fee: int, online_amount: int, change: int) -> Settlement:
    """Split `change` to a booking's `online_amount`. The platform keeps min(fee, online_amount)."""
    platform_amount = min(fee, online_amount + change) - min(fee, online_amount)
    return Settlement(platform_amount, change - platform_amount)


def allocate_refund(payments: Iterable[Payment], kept_amount: int) -> dict[Payment, int]:
    """Refund the online `payments`, newest first, until `kept_amount` remains."""
    refundable_payments = sorted(
        (payment for payment in payments if payment.is_online and payment.net_amount),
        key=lambda payment: (payment.approved_at, payment.created_at),
    )
    refund_amounts = {}
    for payment in refundable_payments:
        retained_amount = min(kept_amount, payment.net_amount)
        kept_amount -= retained_amount
        if retained_amount < payment.net_amount:
            refund_amounts[payment] = payment.net_amount - retained_amount
    return refund_amounts
