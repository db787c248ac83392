"""The demo owner's banner campaigns, with their impressions and taps."""

from datetime import date, timedelta
from random import Random

from dev.demo.images import add_illustration
from dev.demo.lookups import get_region, get_user, list_fields
from dev.factories import add_entity
from kickslot.campaigns.models import (
    BannerEventKind,
    Campaign,
    CampaignDailyCount,
    CampaignStatus,
    CampaignTargetKind,
)
from kickslot.core.runtime import Transaction
from kickslot.venues.slots import get_local_date

ORDER = 60

# Headline, illustration, status, and the first and last day counted from today.
CAMPAIGNS = [
    ("Weekday mornings, 20% off", "dusk", CampaignStatus.ACTIVE, -24, 30),
    ("New floodlights on the Rooftop", "night", CampaignStatus.ACTIVE, -45, 14),
    ("Real grass, freshly laid", "day", CampaignStatus.PAUSED, -60, 20),
    ("Back to football", "day", CampaignStatus.ENDED, -150, -90),
]


def add_daily_counts(
    transaction: Transaction, campaign: Campaign, today: date, random: Random
) -> None:
    for index in range((min(today, campaign.end_date) - campaign.start_date).days + 1):
        day = campaign.start_date + timedelta(days=index)
        event_counts = {
            BannerEventKind.IMPRESSION: random.randint(35, 80),
            BannerEventKind.TAP: random.randint(1, 6),
        }
        transaction.session.add_all(
            CampaignDailyCount(campaign_id=campaign.id, day=day, kind=kind, event_count=event_count)
            for kind, event_count in event_counts.items()
        )


def add_demo_data(transaction: Transaction, random: Random) -> None:
    region = get_region(transaction, "Madrid North")
    owner = get_user(transaction, "carmen")
    today = get_local_date(transaction.now, region.time_zone)
    fields = [
        field for field in list_fields(transaction, region) if field.complex.owner_id == owner.id
    ]
    for index, (headline, illustration, status, start_offset, end_offset) in enumerate(CAMPAIGNS):
        values = {
            "created_at": transaction.now + timedelta(days=start_offset),
            "owner_id": owner.id,
            "image_id": add_illustration(transaction, owner.id, illustration),
            "headline": headline,
            "target_kind": CampaignTargetKind.FIELD,
            "target_id": fields[index % len(fields)].id,
            "region_ids": [region.id],
            "start_date": today + timedelta(days=start_offset),
            "end_date": today + timedelta(days=end_offset),
            "status": status,
        }
        add_daily_counts(transaction, add_entity(transaction, Campaign, values), today, random)
