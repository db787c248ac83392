from uuid import UUID

from kickslot.bookings.checkouts import get_or_add_payment
from kickslot.bookings.models import SECURED_STATUSES, Booking, BookingSource, BookingStatus
from kickslot.bookings.service import can_pay_online
from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.payments.models import Payment, PaymentKind


def start_payment(
    transaction: Transaction, booking: Booking, payer_id: UUID, kind: PaymentKind
) -> Payment:
    """Return the pending payment of `kind`. The caller holds the field's lock."""
    if kind == PaymentKind.BALANCE:
        if not can_pay_online(booking):
            raise ConflictError("nothing_to_pay", "There's nothing to pay on this booking.")
        return get_or_add_payment(transaction, booking, payer_id, kind, booking.balance)
    if booking.status in SECURED_STATUSES:
        raise ConflictError("already_confirmed", "This booking is already confirmed.")
    if booking.status == BookingStatus.CANCELLED or booking.source != BookingSource.CHECKOUT:
        raise ConflictError("hold_expired", "Your hold has ended. Pick a time again.")
    booking.status = BookingStatus.PENDING_PAYMENT
    amount = booking.deposit_due if kind == PaymentKind.DEPOSIT else booking.total
    return get_or_add_payment(transaction, booking, payer_id, kind, amount)
