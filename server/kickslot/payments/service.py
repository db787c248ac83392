from kickslot.core.clock import convert_to_local
from kickslot.payments.models import Payment
from kickslot.payments.schemas import PaymentResponse, RefundResponse


def build_payment_response(
    payment: Payment, time_zone: str, *, is_payer: bool = True
) -> PaymentResponse:
    """Only the payer receives the processor's pages."""
    return PaymentResponse(
        id=payment.id,
        booking_id=payment.booking_id,
        payer_id=payment.payer_id,
        kind=payment.kind,
        status=payment.status,
        amount=payment.amount,
        refunded_amount=payment.refunded_amount,
        currency=payment.currency,
        provider_ref=payment.provider_ref if is_payer else None,
        url=payment.checkout_url if is_payer else None,
        receipt_url=payment.receipt_url if is_payer else None,
        created_at=convert_to_local(payment.created_at, time_zone),
        approved_at=payment.approved_at and convert_to_local(payment.approved_at, time_zone),
        refunds=[
            RefundResponse(
                id=refund.id,
                amount=refund.amount,
                created_at=convert_to_local(refund.created_at, time_zone),
                is_completed=refund.completed_at is not None,
            )
            for refund in payment.refunds
            if refund.amount
        ],
    )
