from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from kickslot.core.jobs import run_periodically
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.runtime import Runtime, Transaction
from kickslot.matches.models import Match
from kickslot.matches.results import RESULT_CONFIRMED_TOPIC
from kickslot.realtime.service import publish_change
from kickslot.reputation import medals
from kickslot.reputation.appearances import build_played_condition, list_participant_ids
from kickslot.reputation.models import FinishedMatch
from kickslot.reputation.ratings import RATING_PERIOD, THUMBS_UP_RECEIVED_TOPIC
from kickslot.tournaments.finishing import TOURNAMENT_FINISHED_TOPIC

# Bounds the search for unprocessed matches, and so the worker outage that loses no medal.
MAX_PROCESSING_DELAY = timedelta(days=30)


def process_finished_match(transaction: Transaction, match_id: UUID, end: datetime | None) -> None:
    assert end is not None
    transaction.session.execute(
        insert(FinishedMatch)
        .values(created_at=transaction.now, match_id=match_id, end=end)
        .values(mvp_due_at=end + RATING_PERIOD)
        .on_conflict_do_nothing()
    )
    participant_ids = list_participant_ids(transaction, match_id)
    medals.award_streak_medals(transaction, participant_ids)
    medals.award_fair_play_medals(transaction, participant_ids)
    # Makes the rating card appear in an open app.
    publish_change(transaction, participant_ids, "reputation", "matches")


@run_periodically(interval_seconds=60)
def process_finished_matches(runtime: Runtime) -> None:
    is_processed = exists().where(
        FinishedMatch.match_id == Match.id, FinishedMatch.end == Match.end
    )
    with runtime.begin_read() as transaction:
        rows = transaction.session.execute(
            select(Match.id, Match.end)
            .where(Match.end > transaction.now - MAX_PROCESSING_DELAY, ~is_processed)
            .where(build_played_condition(transaction.now))
        ).all()
    for match_id, end in rows:
        with runtime.begin_transaction() as transaction:
            process_finished_match(transaction, match_id, end)


def close_next_rating(transaction: Transaction) -> bool:
    """Award the MVP of one match whose rating has closed. Return whether there was one."""
    finished_match = transaction.session.scalar(
        select(FinishedMatch)
        .where(FinishedMatch.mvp_due_at <= transaction.now)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if finished_match:
        finished_match.mvp_due_at = None
        medals.award_mvp_medals(transaction, finished_match.match_id)
    return finished_match is not None


@run_periodically(interval_seconds=60)
def close_due_ratings(runtime: Runtime) -> None:
    has_more = True
    while has_more:
        with runtime.begin_transaction() as transaction:
            has_more = close_next_rating(transaction)


@handle_topic(THUMBS_UP_RECEIVED_TOPIC)
def award_fair_play_after_rating(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_transaction() as transaction:
        medals.award_fair_play_medals(transaction, list(map(UUID, payload["user_ids"])))


@handle_topic(RESULT_CONFIRMED_TOPIC)
def award_fair_play_after_result(runtime: Runtime, payload: Payload) -> None:
    """A correction may have removed a red card."""
    with runtime.begin_transaction() as transaction:
        participant_ids = list_participant_ids(transaction, UUID(payload["match_id"]))
        medals.award_fair_play_medals(transaction, participant_ids)


@handle_topic(TOURNAMENT_FINISHED_TOPIC)
def award_top_scorers(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_transaction() as transaction:
        medals.award_top_scorer_medals(transaction, UUID(payload["tournament_id"]))
