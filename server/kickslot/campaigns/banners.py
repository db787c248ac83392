"""The banners that a player sees, and their impressions and taps."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.campaigns.models import (
    BannerEvent,
    BannerEventKind,
    Campaign,
    CampaignDailyCount,
    CampaignStatus,
)
from kickslot.campaigns.schemas import BannerResponse, CampaignTargetResponse
from kickslot.campaigns.service import get_region_date
from kickslot.campaigns.targets import IS_CAMPAIGN_TARGET, TARGETS
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.media.service import build_image_response

MAX_BANNER_COUNT = 6

# With its LIMIT, this runs once per campaign. A plain join reads every field in the database.
TARGET = select(TARGETS).where(IS_CAMPAIGN_TARGET).correlate(Campaign).limit(1).lateral("target")
LIVE_CAMPAIGNS_STATEMENT = (
    select(Campaign)
    .join(TARGET, true())
    .where(
        Campaign.status == CampaignStatus.ACTIVE,
        Campaign.hidden_at.is_(None),
        Campaign.region_ids.contains(bindparam("region_ids")),
        Campaign.start_date <= bindparam("today"),
        Campaign.end_date >= bindparam("today"),
        TARGET.c.is_listed,
    )
)
BANNERS_STATEMENT = (
    LIVE_CAMPAIGNS_STATEMENT.add_columns(TARGET)
    .order_by(func.md5(func.concat(Campaign.id, bindparam("shuffle_seed", type_=Text))))
    .limit(MAX_BANNER_COUNT)
)


def get_live_campaign(
    transaction: Transaction, region_id: UUID, today: date, campaign_id: UUID
) -> Campaign:
    statement = LIVE_CAMPAIGNS_STATEMENT.where(Campaign.id == campaign_id)
    parameters = {"region_ids": [region_id], "today": today}
    return require_found(transaction.session.scalar(statement, parameters), "banner")


def list_live_banners(transaction: Transaction, user: OnboardedCaller) -> list[BannerResponse]:
    """The order is shuffled per user and day, so that every campaign is first equally often."""
    today = get_region_date(transaction, user.region_id)
    parameters = {
        "region_ids": [user.region_id],
        "today": today,
        "shuffle_seed": f"{user.id}{today}",
    }
    return [
        BannerResponse(
            id=row.Campaign.id,
            image=build_image_response(row.Campaign.image_id),
            headline=row.Campaign.headline,
            target=CampaignTargetResponse.model_validate(row),
        )
        for row in transaction.session.execute(BANNERS_STATEMENT, parameters)
    ]


def count_event_once(
    transaction: Transaction, user_id: UUID, campaign_id: UUID, day: date, kind: BannerEventKind
) -> None:
    count_key = {"campaign_id": campaign_id, "day": day, "kind": kind}
    is_first_event = transaction.session.scalar(
        insert(BannerEvent)
        .values(user_id=user_id, **count_key)
        .on_conflict_do_nothing()
        .returning(BannerEvent.day)
    )
    if is_first_event:
        transaction.session.execute(
            insert(CampaignDailyCount)
            .values(event_count=1, **count_key)
            .on_conflict_do_update(
                index_elements=list(count_key),
                set_={"event_count": CampaignDailyCount.event_count + 1},
            )
        )


def record_event(
    transaction: Transaction, user: OnboardedCaller, campaign_id: UUID, kind: BannerEventKind
) -> None:
    """A tap also counts as an impression, so taps never exceed impressions."""
    today = get_region_date(transaction, user.region_id)
    get_live_campaign(transaction, user.region_id, today, campaign_id)
    count_event_once(transaction, user.id, campaign_id, today, BannerEventKind.IMPRESSION)
    if kind == BannerEventKind.TAP:
        count_event_once(transaction, user.id, campaign_id, today, kind)


def count_owner_events(
    transaction: Transaction, owner_id: UUID, start_date: date, end_date: date
) -> Counter[BannerEventKind]:
    """Sum all campaigns of `owner_id`. `end_date` is exclusive."""
    rows = transaction.session.execute(
        select(CampaignDailyCount.kind, func.sum(CampaignDailyCount.event_count))
        .join(Campaign)
        .where(
            Campaign.owner_id == owner_id,
            CampaignDailyCount.day >= start_date,
            CampaignDailyCount.day < end_date,
        )
        .group_by(CampaignDailyCount.kind)
    )
    return Counter({kind: int(event_count) for kind, event_count in rows})
