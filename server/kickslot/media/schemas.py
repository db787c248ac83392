from enum import StrEnum
from uuid import UUID

from typing_extensions import TypedDict


class ImageSize(StrEnum):
    LIST = "list"
    DETAIL = "detail"


# A dictionary, so that search can serialize it without Pydantic.
class ImageResponse(TypedDict):
    """The URLs are relative to the API's address."""

    id: UUID
    listUrl: str
    detailUrl: str
