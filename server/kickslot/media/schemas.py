from enum import StrEnum
from uuid import UUID

from kickslot.core.schemas import ResponseModel


class ImageSize(StrEnum):
    LIST = "list"
    DETAIL = "detail"


class ImageResponse(ResponseModel):
    """The URLs are relative to the API's address."""

    id: UUID
    list_url: str
    detail_url: str
