from datetime import datetime
from uuid import UUID

from kickslot.core.schemas import Instant, RequestModel, ResponseModel


class SlotAlertRequest(RequestModel):
    field_id: UUID
    start: Instant


class SlotAlertResponse(ResponseModel):
    id: UUID
    start: datetime
    end: datetime
