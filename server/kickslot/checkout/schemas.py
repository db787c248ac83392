from typing import Literal
from uuid import UUID

from kickslot.core.schemas import RequestModel
from kickslot.payments.models import PaymentKind


class PaymentRequest(RequestModel):
    booking_id: UUID
    kind: Literal[PaymentKind.DEPOSIT, PaymentKind.FULL, PaymentKind.BALANCE]
