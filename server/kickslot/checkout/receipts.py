from kickslot.bookings.descriptions import describe_booking, get_booking_link
from kickslot.bookings.models import Booking
from kickslot.core.money import format_amount
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.payments.models import Payment
from kickslot.realtime.service import get_user_channel, publish_event


def build_receipt_text(booking: Booking, payment: Payment) -> str:
    amounts = {
        "Field price": booking.price,
        "Management fee": booking.fee,
        "Total": booking.total,
        "This payment": payment.amount,
        "Left to pay": booking.balance,
    }
    return "\n".join(
        [
            f"Receipt for booking {booking.reference}",
            describe_booking(booking),
            booking.field.complex.address,
            *(
                f"{label}: {format_amount(amount, booking.currency)}"
                for label, amount in amounts.items()
            ),
            f"Payment reference: {payment.provider_ref}",
        ]
    )


def send_receipt(transaction: Transaction, booking: Booking, payment: Payment) -> None:
    assert payment.payer_id is not None, f"online payment has no payer: payment_id={payment.id}"
    publish_event(
        transaction,
        [get_user_channel(payment.payer_id)],
        "payment.confirmed",
        {"paymentId": payment.id, "bookingId": booking.id},
    )
    amount_text = format_amount(payment.amount, payment.currency)
    notify_users(
        transaction,
        [payment.payer_id],
        NotificationKind.PAYMENT,
        title="Payment confirmed",
        body=f"You paid {amount_text} for {describe_booking(booking)}.",
        link=get_booking_link(booking),
        email_text=build_receipt_text(booking, payment),
    )
