"""An owner's changes to campaigns."""

from collections.abc import Iterable
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from kickslot.campaigns.models import Campaign, CampaignStatus
from kickslot.campaigns.schemas import CampaignRequest, NewCampaignRequest
from kickslot.campaigns.targets import TARGETS, list_targets
from kickslot.core.errors import ConflictError, InvalidFieldError, require_found
from kickslot.core.runtime import Transaction
from kickslot.media.service import require_own_image
from kickslot.regions.models import Region
from kickslot.venues.slots import get_local_date

MAX_OPEN_CAMPAIGN_COUNT = 20


def list_regions_by_id(transaction: Transaction, region_ids: Iterable[UUID]) -> list[Region]:
    statement = select(Region).where(Region.id.in_(region_ids)).order_by(Region.name)
    return list(transaction.session.scalars(statement))


def get_region_date(transaction: Transaction, region_id: UUID) -> date:
    region = transaction.session.get_one(Region, region_id)
    return get_local_date(transaction.now, region.time_zone)


def is_past_everywhere(transaction: Transaction, day: date, regions: Iterable[Region]) -> bool:
    return all(day < get_local_date(transaction.now, region.time_zone) for region in regions)


def has_ended(transaction: Transaction, campaign: Campaign, regions: Iterable[Region]) -> bool:
    is_past = is_past_everywhere(transaction, campaign.end_date, regions)
    return campaign.status == CampaignStatus.ENDED or is_past


def validate_campaign(
    transaction: Transaction, owner_id: UUID, request: CampaignRequest
) -> dict[str, Any]:
    """Return the column values of a valid `request`."""
    require_own_image(transaction, owner_id, request.image_id, "imageId")
    if not list_targets(
        transaction,
        TARGETS.c.owner_id == owner_id,
        TARGETS.c.kind == request.target.kind.value,
        TARGETS.c.id == request.target.id,
    ):
        raise InvalidFieldError("target", "Choose one of your own from the list.")
    region_ids = sorted(set(request.region_ids))
    regions = list_regions_by_id(transaction, region_ids)
    if len(regions) != len(region_ids):
        raise InvalidFieldError("regionIds", "Choose regions from the list.")
    if request.end_date < request.start_date:
        raise InvalidFieldError("endDate", "The last day can't be before the first day.")
    if is_past_everywhere(transaction, request.end_date, regions):
        raise InvalidFieldError("endDate", "That day has passed. Choose today or later.")
    return {
        "image_id": request.image_id,
        "headline": " ".join(request.headline.split()),
        "target_kind": request.target.kind,
        "target_id": request.target.id,
        "region_ids": region_ids,
        "start_date": request.start_date,
        "end_date": request.end_date,
    }


def add_campaign(transaction: Transaction, owner_id: UUID, request: NewCampaignRequest) -> Campaign:
    """A retried request returns the campaign that the first one created."""
    values = validate_campaign(transaction, owner_id, request)
    values["status"] = CampaignStatus.DRAFT if request.is_draft else CampaignStatus.ACTIVE
    transaction.acquire_lock(f"campaigns:{owner_id}")
    if duplicate := transaction.session.scalar(
        select(Campaign).filter_by(owner_id=owner_id, **values)
    ):
        return duplicate
    open_campaign_count = transaction.session.scalars(
        select(func.count()).where(
            Campaign.owner_id == owner_id,
            Campaign.status != CampaignStatus.ENDED,
            Campaign.end_date >= transaction.now.date(),
        )
    ).one()
    if open_campaign_count >= MAX_OPEN_CAMPAIGN_COUNT:
        raise ConflictError(
            "campaign_limit",
            f"You can have {MAX_OPEN_CAMPAIGN_COUNT} campaigns at a time. End one first.",
        )
    campaign = Campaign(created_at=transaction.now, owner_id=owner_id, **values)
    transaction.session.add(campaign)
    transaction.session.flush()
    return campaign


def lock_own_campaign(transaction: Transaction, owner_id: UUID, campaign_id: UUID) -> Campaign:
    statement = select(Campaign).filter_by(id=campaign_id, owner_id=owner_id)
    campaign = transaction.session.scalar(statement.with_for_update(key_share=True))
    return require_found(campaign, "campaign")


def require_changeable(transaction: Transaction, campaign: Campaign) -> None:
    if campaign.hidden_at:
        raise ConflictError("campaign_hidden", "Kickslot has taken this banner down.")
    regions = list_regions_by_id(transaction, campaign.region_ids)
    if has_ended(transaction, campaign, regions):
        raise ConflictError("campaign_ended", "This campaign has ended. Create a new one.")


def edit_campaign(transaction: Transaction, campaign: Campaign, request: CampaignRequest) -> None:
    require_changeable(transaction, campaign)
    for name, value in validate_campaign(transaction, campaign.owner_id, request).items():
        setattr(campaign, name, value)


def change_status(transaction: Transaction, campaign: Campaign, status: CampaignStatus) -> None:
    if status != CampaignStatus.ENDED:
        require_changeable(transaction, campaign)
    campaign.status = status
