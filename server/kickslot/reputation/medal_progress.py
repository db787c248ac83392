"""How near a player is to each medal."""

from collections import Counter
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select

from kickslot.core.clock import convert_to_local
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.matches.result_models import PlayerStat
from kickslot.reputation.appearances import list_played_weeks
from kickslot.reputation.medals import (
    FAIR_PLAY_THUMBS_UP_COUNT,
    MVP_MIN_THUMBS_UP_COUNT,
    has_recent_red_card,
)
from kickslot.reputation.models import Medal, MedalType, PopularityEntry, Rating
from kickslot.reputation.popularity import IS_THUMBS_UP
from kickslot.reputation.schemas import MedalProgress
from kickslot.reputation.streaks import STREAK_WEEK_COUNT, get_streak_progress
from kickslot.tournaments.models import IS_TOURNAMENT_LISTED, Tournament, TournamentStatus


def list_thumbs_up_counts(transaction: Transaction, user_id: UUID) -> list[int]:
    """Return one count for each match in which `user_id` received a thumbs up."""
    statement = (
        select(func.count())
        .select_from(PopularityEntry)
        .join(Rating)
        .where(PopularityEntry.user_id == user_id, IS_THUMBS_UP)
        .group_by(Rating.match_id)
    )
    return list(transaction.session.scalars(statement))


@cache
def select_scorer_progress() -> Select[*tuple[Any, ...]]:
    tournament_ids = (
        select(Tournament.id)
        .join(Match, Match.tournament_id == Tournament.id)
        .join(PlayerStat)
        .where(PlayerStat.user_id == bindparam("user_id"))
        .where(Tournament.status == TournamentStatus.RUNNING, IS_TOURNAMENT_LISTED)
    )
    scorers = (
        select(Match.tournament_id, PlayerStat.user_id, func.sum(PlayerStat.goals).label("goals"))
        .join_from(Match, PlayerStat)
        .where(Match.tournament_id.in_(tournament_ids))
        .group_by(Match.tournament_id, PlayerStat.user_id)
        .subquery()
    )
    own_goal_count = func.max(scorers.c.goals).filter(scorers.c.user_id == bindparam("user_id"))
    leader_goal_count = func.max(scorers.c.goals)
    return (
        select(own_goal_count, leader_goal_count)
        .group_by(scorers.c.tournament_id)
        .having(leader_goal_count > 0)
        .order_by(leader_goal_count - own_goal_count)
    )


def get_scorer_progress(transaction: Transaction, user_id: UUID) -> tuple[int, int]:
    """Return the goals of `user_id` and of the leader, in the user's closest running tournament."""
    row = transaction.session.execute(select_scorer_progress(), {"user_id": user_id}).first()
    return (int(row[0]), int(row[1])) if row else (0, 0)


def list_medal_progress(
    transaction: Transaction, user_id: UUID, time_zone: str
) -> list[MedalProgress]:
    counts = Counter(
        transaction.session.scalars(select(Medal.type).where(Medal.user_id == user_id))
    )
    thumbs_up_counts = list_thumbs_up_counts(transaction, user_id)
    weeks = list_played_weeks(transaction, [user_id]).get(user_id, set())
    today = convert_to_local(transaction.now, time_zone).date()
    progress_by_type = {
        MedalType.FAIR_PLAY: (sum(thumbs_up_counts), FAIR_PLAY_THUMBS_UP_COUNT),
        MedalType.MVP: (max(thumbs_up_counts, default=0), MVP_MIN_THUMBS_UP_COUNT),
        MedalType.STREAK: (get_streak_progress(weeks, today), STREAK_WEEK_COUNT),
        MedalType.TOP_SCORER: get_scorer_progress(transaction, user_id),
    }
    is_blocked = not counts[MedalType.FAIR_PLAY] and has_recent_red_card(transaction, user_id)
    return [
        MedalProgress(
            type=medal_type,
            count=counts[medal_type],
            progress=min(progress, target),
            target=target,
            is_blocked_by_red_card=is_blocked and medal_type == MedalType.FAIR_PLAY,
        )
        for medal_type, (progress, target) in progress_by_type.items()
    ]
