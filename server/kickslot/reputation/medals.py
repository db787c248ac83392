"""Awarding medals. Every function is idempotent, and a medal is never taken back."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.service import lock_undeleted_user_ids
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.matches.result_models import PlayerStat
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change
from kickslot.reputation.appearances import HAS_APPEARED, list_played_weeks
from kickslot.reputation.models import Medal, MedalType, PopularityEntry, Rating
from kickslot.reputation.popularity import IS_THUMBS_UP
from kickslot.reputation.streaks import STREAK_WEEK_COUNT, count_streaks
from kickslot.tournaments.leaders import list_top_scorer_ids

FAIR_PLAY_THUMBS_UP_COUNT = 50
FAIR_PLAY_MATCH_COUNT = 10
MVP_MIN_THUMBS_UP_COUNT = 3

# The title and the body of each medal's notification.
MEDAL_MESSAGES = {
    MedalType.FAIR_PLAY: (
        "You won the Fair play medal",
        f"{FAIR_PLAY_THUMBS_UP_COUNT} thumbs up, and no red card in your last matches.",
    ),
    MedalType.MVP: ("You won an MVP medal", "You got the most thumbs up in your match."),
    MedalType.STREAK: ("You won a Streak medal", f"You played {STREAK_WEEK_COUNT} weeks in a row."),
    MedalType.TOP_SCORER: ("You won a Top scorer medal", "Nobody in your tournament scored more."),
}

RECENT_MATCH_IDS = (
    select(Match.id).where(HAS_APPEARED).order_by(Match.start.desc()).limit(FAIR_PLAY_MATCH_COUNT)
)
RECENT_RED_CARD_STATEMENT = select(
    exists().where(
        PlayerStat.user_id == bindparam("user_id"),
        PlayerStat.red > 0,
        PlayerStat.match_id.in_(RECENT_MATCH_IDS),
    )
)


def award_medal(
    transaction: Transaction, user_ids: Iterable[UUID], medal_type: MedalType, source_key: str = ""
) -> None:
    values = {"created_at": transaction.now, "type": medal_type, "source_key": source_key}
    recipient_ids = lock_undeleted_user_ids(transaction, user_ids)
    rows = [{**values, "user_id": user_id} for user_id in recipient_ids]
    if not rows:
        return
    statement = insert(Medal).on_conflict_do_nothing().returning(Medal.user_id)
    winner_ids = transaction.session.scalars(statement, rows).all()
    title, body = MEDAL_MESSAGES[medal_type]
    publish_change(transaction, winner_ids, "reputation")
    notify_users(
        transaction, winner_ids, NotificationKind.RESULT, title=title, body=body, link="/profile"
    )


def has_recent_red_card(transaction: Transaction, user_id: UUID) -> bool:
    parameters = {"user_id": user_id, "now": transaction.now}
    return bool(transaction.session.scalar(RECENT_RED_CARD_STATEMENT, parameters))


def award_fair_play_medals(transaction: Transaction, user_ids: Collection[UUID]) -> None:
    has_medal = exists().where(
        Medal.user_id == PopularityEntry.user_id, Medal.type == MedalType.FAIR_PLAY
    )
    candidate_ids = transaction.session.scalars(
        select(PopularityEntry.user_id)
        .where(PopularityEntry.user_id.in_(user_ids), IS_THUMBS_UP, ~has_medal)
        .group_by(PopularityEntry.user_id)
        .having(func.count() >= FAIR_PLAY_THUMBS_UP_COUNT)
    ).all()
    winner_ids = [
        user_id for user_id in candidate_ids if not has_recent_red_card(transaction, user_id)
    ]
    award_medal(transaction, winner_ids, MedalType.FAIR_PLAY)


def award_streak_medals(transaction: Transaction, user_ids: Collection[UUID]) -> None:
    counts = {
        user_id: count_streaks(weeks)
        for user_id, weeks in list_played_weeks(transaction, user_ids).items()
    }
    for ordinal in range(1, max(counts.values(), default=0) + 1):
        winner_ids = [user_id for user_id, count in counts.items() if count >= ordinal]
        award_medal(transaction, winner_ids, MedalType.STREAK, str(ordinal))


def award_mvp_medals(transaction: Transaction, match_id: UUID) -> None:
    rows = transaction.session.execute(
        select(PopularityEntry.user_id, func.count())
        .join(Rating)
        .where(Rating.match_id == match_id, IS_THUMBS_UP)
        .group_by(PopularityEntry.user_id)
    ).all()
    winning_count = max([MVP_MIN_THUMBS_UP_COUNT, *(count for _, count in rows)])
    winner_ids = [user_id for user_id, count in rows if count == winning_count]
    award_medal(transaction, winner_ids, MedalType.MVP, str(match_id))


def award_top_scorer_medals(transaction: Transaction, tournament_id: UUID) -> None:
    winner_ids = list_top_scorer_ids(transaction, tournament_id)
    award_medal(transaction, winner_ids, MedalType.TOP_SCORER, str(tournament_id))
