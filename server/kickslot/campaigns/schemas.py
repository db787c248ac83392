from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from kickslot.campaigns.models import BannerEventKind, CampaignStatus, CampaignTargetKind
from kickslot.core.schemas import LocalDate, RequestModel, ResponseModel
from kickslot.media.schemas import ImageResponse


class CampaignDelivery(StrEnum):
    """Whether players see a campaign now, or the reason they do not."""

    LIVE = "live"
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PAUSED = "paused"
    TARGET_UNLISTED = "target_unlisted"
    HIDDEN = "hidden"
    ENDED = "ended"


class CampaignTargetRequest(RequestModel):
    kind: CampaignTargetKind
    id: UUID


class CampaignRequest(RequestModel):
    image_id: UUID
    headline: str = Field(min_length=3, max_length=40)
    target: CampaignTargetRequest
    region_ids: list[UUID] = Field(min_length=1, max_length=20)
    start_date: LocalDate
    end_date: LocalDate


class NewCampaignRequest(CampaignRequest):
    is_draft: bool = False


class CampaignStatusRequest(RequestModel):
    status: Literal[CampaignStatus.ACTIVE, CampaignStatus.PAUSED, CampaignStatus.ENDED]


class BannerEventRequest(RequestModel):
    kind: BannerEventKind


class CampaignTargetResponse(ResponseModel):
    kind: CampaignTargetKind
    id: UUID
    name: str
    link: str
    is_listed: bool


class CampaignOptionsResponse(ResponseModel):
    """`today` is the date in the owner's region."""

    today: date
    targets: list[CampaignTargetResponse]


class BannerResponse(ResponseModel):
    id: UUID
    image: ImageResponse
    headline: str
    target: CampaignTargetResponse


class CampaignRegion(ResponseModel):
    id: UUID
    name: str


class CampaignResponse(BannerResponse):
    regions: list[CampaignRegion]
    start_date: date
    end_date: date
    status: CampaignStatus
    delivery: CampaignDelivery
    impressions: int
    taps: int
