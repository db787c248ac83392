"""A region's leaderboard. It lists the region's current players who have points in the period."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import joinedload

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.accounts.models import User
from kickslot.accounts.service import build_user_summary
from kickslot.core.pagination import Page, fetch_page
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region
from kickslot.reputation.models import PopularityTotal
from kickslot.reputation.popularity import get_period_key, get_points
from kickslot.reputation.schemas import OwnRankResponse, RankingEntry, RankingPeriod, RankingQuery
from kickslot.teams.service import IS_ACTIVE_PLAYER


def start_snapshot(transaction: Transaction) -> None:
    """Make totals and ranks agree during concurrent ratings. Must precede every statement."""
    transaction.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def get_current_period_key(transaction: Transaction, region_id: UUID, period: RankingPeriod) -> str:
    region = transaction.session.get_one(Region, region_id)
    return get_period_key(period, transaction.now, region.time_zone)


def build_ranked_condition(region_id: UUID, period_key: str) -> ColumnElement[bool]:
    """Lists the excluded users, since a join would look up every player of the region."""
    unranked_ids = select(User.id).where(User.region_id == region_id, ~IS_ACTIVE_PLAYER)
    return and_(
        PopularityTotal.region_id == region_id,
        PopularityTotal.period_key == period_key,
        PopularityTotal.user_id.not_in(unranked_ids),
    )


def get_ranks_by_points(
    transaction: Transaction, is_ranked: ColumnElement[bool], min_points: int
) -> dict[int, int]:
    """Return the rank of each total from `min_points` up. Equal points share a rank: 1, 2, 2, 4."""
    rows = transaction.session.execute(
        select(PopularityTotal.points, func.count())
        .where(is_ranked, PopularityTotal.points >= min_points)
        .group_by(PopularityTotal.points)
        .order_by(PopularityTotal.points.desc())
    )
    ranks_by_points, rank = {}, 1
    for points, player_count in rows:
        ranks_by_points[points] = rank
        rank += player_count
    return ranks_by_points


def fetch_ranking_page(
    transaction: Transaction, region_id: UUID, query: RankingQuery
) -> Page[RankingEntry]:
    start_snapshot(transaction)
    period_key = get_current_period_key(transaction, region_id, query.period)
    is_ranked = build_ranked_condition(region_id, period_key)
    totals, next_cursor = fetch_page(
        transaction.session,
        select(PopularityTotal).where(is_ranked).options(joinedload(PopularityTotal.user)),
        query,
        [PopularityTotal.points, PopularityTotal.user_id],
        is_descending=True,
    )
    ranks = get_ranks_by_points(transaction, is_ranked, totals[-1].points) if totals else {}
    items = [
        RankingEntry(
            id=total.user_id,
            rank=ranks[total.points],
            points=total.points,
            user=build_user_summary(total.user),
            position=total.user.position,
        )
        for total in totals
    ]
    return Page(items=items, next_cursor=next_cursor)


def build_own_rank(
    transaction: Transaction, user: OnboardedCaller, period: RankingPeriod
) -> OwnRankResponse:
    start_snapshot(transaction)
    period_key = get_current_period_key(transaction, user.region_id, period)
    points = get_points(transaction, user.id, period_key)
    is_ranked = build_ranked_condition(user.region_id, period_key)
    ranks = get_ranks_by_points(transaction, is_ranked, points) if points else {}
    next_points = min((total for total in ranks if total > points), default=None)
    return OwnRankResponse(
        rank=ranks.get(points),
        points=points,
        next_rank=ranks[next_points] if next_points else None,
        next_rank_points=next_points,
    )
