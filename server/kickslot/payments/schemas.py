from datetime import datetime
from uuid import UUID

from kickslot.core.schemas import ResponseModel
from kickslot.payments.models import PaymentKind, PaymentStatus


class RefundResponse(ResponseModel):
    id: UUID
    amount: int
    created_at: datetime
    is_completed: bool


class PaymentResponse(ResponseModel):
    id: UUID
    booking_id: UUID
    payer_id: UUID | None
    kind: PaymentKind
    status: PaymentStatus
    amount: int
    refunded_amount: int
    currency: str
    provider_ref: str | None
    url: str | None
    receipt_url: str | None
    created_at: datetime
    approved_at: datetime | None
    refunds: list[RefundResponse]
    # In a challenge's booking: whether this is the half of the team that the caller plays against.
    is_opponent_half: bool = False
