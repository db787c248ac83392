from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from kickslot.accounts.authentication import CurrentOwner, CurrentUser
from kickslot.campaigns import banners, service
from kickslot.campaigns.models import Campaign
from kickslot.campaigns.responses import build_campaign_responses
from kickslot.campaigns.schemas import (
    BannerEventRequest,
    CampaignOptionsResponse,
    CampaignRequest,
    CampaignResponse,
    CampaignStatusRequest,
    NewCampaignRequest,
)
from kickslot.campaigns.targets import TARGETS, list_targets
from kickslot.core.pagination import Page, PageQuery, fetch_page
from kickslot.core.runtime import AppRuntime

router = APIRouter()


@router.get("/owner/campaigns", tags=["campaigns"])
def list_campaigns(
    query: Annotated[PageQuery, Query()], owner: CurrentOwner, runtime: AppRuntime
) -> Page[CampaignResponse]:
    with runtime.begin_read() as transaction:
        campaigns, next_cursor = fetch_page(
            transaction.session,
            select(Campaign).where(Campaign.owner_id == owner.id),
            query,
            [Campaign.created_at, Campaign.id],
            is_descending=True,
        )
        return Page(items=build_campaign_responses(transaction, campaigns), next_cursor=next_cursor)


@router.get("/owner/campaign-options")
def get_campaign_options(owner: CurrentOwner, runtime: AppRuntime) -> CampaignOptionsResponse:
    with runtime.begin_read() as transaction:
        return CampaignOptionsResponse(
            today=service.get_region_date(transaction, owner.region_id),
            targets=list_targets(transaction, TARGETS.c.owner_id == owner.id),
        )


@router.post("/owner/campaigns", status_code=201, tags=["campaigns"])
def create_campaign(
    request: NewCampaignRequest, owner: CurrentOwner, runtime: AppRuntime
) -> CampaignResponse:
    with runtime.begin_transaction() as transaction:
        campaign = service.add_campaign(transaction, owner.id, request)
        return build_campaign_responses(transaction, [campaign])[0]


@router.put("/owner/campaigns/{campaign_id}", tags=["campaigns"])
def update_campaign(
    campaign_id: UUID, request: CampaignRequest, owner: CurrentOwner, runtime: AppRuntime
) -> CampaignResponse:
    with runtime.begin_transaction() as transaction:
        campaign = service.lock_own_campaign(transaction, owner.id, campaign_id)
        service.edit_campaign(transaction, campaign, request)
        return build_campaign_responses(transaction, [campaign])[0]


@router.put("/owner/campaigns/{campaign_id}/status", tags=["campaigns"])
def set_campaign_status(
    campaign_id: UUID, request: CampaignStatusRequest, owner: CurrentOwner, runtime: AppRuntime
) -> CampaignResponse:
    with runtime.begin_transaction() as transaction:
        campaign = service.lock_own_campaign(transaction, owner.id, campaign_id)
        service.change_status(transaction, campaign, request.status)
        return build_campaign_responses(transaction, [campaign])[0]


@router.post("/banners/{campaign_id}/events", status_code=204)
def record_banner_event(
    campaign_id: UUID, request: BannerEventRequest, user: CurrentUser, runtime: AppRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        banners.record_event(transaction, user, campaign_id, request.kind)
