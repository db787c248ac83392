"""Campaigns as their owner sees them."""

from collections.abc import Sequence

from sqlalchemy import func, select

from kickslot.campaigns.models import BannerEventKind, Campaign, CampaignDailyCount, CampaignStatus
from kickslot.campaigns.schemas import CampaignDelivery, CampaignRegion, CampaignResponse
from kickslot.campaigns.service import has_ended, list_regions_by_id
from kickslot.campaigns.targets import map_targets_by_id
from kickslot.core.runtime import Transaction
from kickslot.media.service import build_image_response
from kickslot.regions.models import Region
from kickslot.venues.slots import get_local_date


def get_delivery(
    transaction: Transaction, campaign: Campaign, regions: list[Region], is_target_listed: bool
) -> CampaignDelivery:
    if has_ended(transaction, campaign, regions):
        return CampaignDelivery.ENDED
    if campaign.hidden_at:
        return CampaignDelivery.HIDDEN
    if campaign.status != CampaignStatus.ACTIVE:
        return CampaignDelivery(campaign.status)
    if not is_target_listed:
        return CampaignDelivery.TARGET_UNLISTED
    has_started = any(
        campaign.start_date <= get_local_date(transaction.now, region.time_zone)
        for region in regions
    )
    return CampaignDelivery.LIVE if has_started else CampaignDelivery.SCHEDULED


def build_campaign_responses(
    transaction: Transaction, campaigns: Sequence[Campaign]
) -> list[CampaignResponse]:
    targets = map_targets_by_id(transaction, campaigns)
    all_regions = list_regions_by_id(
        transaction, {region_id for campaign in campaigns for region_id in campaign.region_ids}
    )
    count_key = (CampaignDailyCount.campaign_id, CampaignDailyCount.kind)
    count_rows = transaction.session.execute(
        select(*count_key, func.sum(CampaignDailyCount.event_count))
        .where(CampaignDailyCount.campaign_id.in_([campaign.id for campaign in campaigns]))
        .group_by(*count_key)
    )
    event_counts = {(campaign_id, kind): count for campaign_id, kind, count in count_rows}

    def build_response(campaign: Campaign) -> CampaignResponse:
        target = targets[campaign.target_id]
        regions = [region for region in all_regions if region.id in campaign.region_ids]
        delivery = get_delivery(transaction, campaign, regions, target.is_listed)
        return CampaignResponse(
            id=campaign.id,
            image=build_image_response(campaign.image_id),
            headline=campaign.headline,
            target=target,
            regions=[CampaignRegion.model_validate(region) for region in regions],
            start_date=campaign.start_date,
            end_date=campaign.end_date,
            status=CampaignStatus.ENDED if delivery == CampaignDelivery.ENDED else campaign.status,
            delivery=delivery,
            impressions=event_counts.get((campaign.id, BannerEventKind.IMPRESSION), 0),
            taps=event_counts.get((campaign.id, BannerEventKind.TAP), 0),
        )

    return [build_response(campaign) for campaign in campaigns]
