"""The popularity ledger and its totals."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.models import User
from kickslot.core.clock import convert_to_local
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region
from kickslot.reputation.models import PopularityEntry, PopularityReason, PopularityTotal, Rating
from kickslot.reputation.schemas import RankingPeriod

POINTS_BY_REASON = {PopularityReason.THUMBS_UP: 1, PopularityReason.RATING: 2}
IS_THUMBS_UP = PopularityEntry.reason == PopularityReason.THUMBS_UP


def get_period_key(period: RankingPeriod, instant: datetime, time_zone: str) -> str:
    if period == RankingPeriod.ALL_TIME:
        return period.value
    return f"{convert_to_local(instant, time_zone):%Y-%m}"


def get_points(
    transaction: Transaction, user_id: UUID, period_key: str = RankingPeriod.ALL_TIME.value
) -> int:
    statement = select(PopularityTotal.points).where(
        PopularityTotal.user_id == user_id, PopularityTotal.period_key == period_key
    )
    return transaction.session.scalar(statement) or 0


def add_to_totals(transaction: Transaction, points_by_user_id: dict[UUID, int]) -> None:
    """Writes in `user_id` order, so that concurrent ratings cannot deadlock."""
    region_time_zone = select(Region.time_zone).where(Region.id == User.region_id)
    # FOR KEY SHARE keeps each user in their region until the totals are written.
    users = transaction.session.execute(
        select(User.id, User.region_id, region_time_zone.scalar_subquery())
        .where(User.id.in_(points_by_user_id), User.region_id.is_not(None))
        .order_by(User.id)
        .with_for_update(read=True, key_share=True)
    )
    statement = insert(PopularityTotal).values(
        [
            {
                "user_id": user_id,
                "region_id": region_id,
                "period_key": get_period_key(period, transaction.now, time_zone),
                "points": points_by_user_id[user_id],
            }
            for user_id, region_id, time_zone in users
            for period in RankingPeriod
        ]
    )
    transaction.session.execute(
        statement.on_conflict_do_update(
            index_elements=[PopularityTotal.user_id, PopularityTotal.period_key],
            set_={"points": PopularityTotal.points + statement.excluded.points},
        )
    )


def award_rating_points(
    transaction: Transaction, rating: Rating, recipient_ids: Collection[UUID]
) -> None:
    reasons = dict.fromkeys(recipient_ids, PopularityReason.THUMBS_UP)
    reasons[rating.rater_id] = PopularityReason.RATING
    entries = [
        PopularityEntry(
            created_at=transaction.now,
            user_id=user_id,
            rating_id=rating.id,
            reason=reason,
            points=POINTS_BY_REASON[reason],
        )
        for user_id, reason in reasons.items()
    ]
    transaction.session.add_all(entries)
    add_to_totals(transaction, {entry.user_id: entry.points for entry in entries})
