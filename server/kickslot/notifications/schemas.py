from datetime import datetime
from uuid import UUID

from pydantic import Field

from kickslot.core.schemas import RequestModel, ResponseModel
from kickslot.notifications.models import NotificationKind


class NotificationResponse(ResponseModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    link: str
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(ResponseModel):
    unread_count: int


class NotificationPreferences(ResponseModel):
    muted_kinds: list[NotificationKind]


class NotificationPreferenceRequest(RequestModel):
    is_enabled: bool


class PushDeviceRequest(RequestModel):
    token: str = Field(min_length=1, max_length=512)
