"""The matches that a user has played, with or without a result."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Date, and_, cast, exists, func, select

from kickslot.core.runtime import Transaction
from kickslot.matches.line_ups import LINE_UPS, list_line_up
from kickslot.matches.models import Match
from kickslot.matches.service import IS_MATCH_ACTIVE
from kickslot.tournaments.models import Fixture

IS_WALKOVER = exists().where(Fixture.match_id == Match.id, Fixture.absence.is_not(None))


def build_played_condition(now: datetime) -> ColumnElement[bool]:
    return and_(Match.end <= now, IS_MATCH_ACTIVE, ~IS_WALKOVER)


def build_appearance_condition(user_id: UUID, now: datetime) -> ColumnElement[bool]:
    match_ids = select(LINE_UPS.c.match_id).where(
        LINE_UPS.c.user_id == user_id, LINE_UPS.c.is_participant
    )
    return and_(Match.id.in_(match_ids), build_played_condition(now))


def list_participant_ids(transaction: Transaction, match_id: UUID) -> set[UUID]:
    line_up = list_line_up(transaction, match_id)
    return {player.user.id for player in line_up if player.is_participant}


def list_played_weeks(
    transaction: Transaction, user_ids: Collection[UUID]
) -> dict[UUID, set[date]]:
    """Return each user's weeks with a match. A week is its Monday at the venue."""
    week = cast(func.date_trunc("week", func.timezone(Match.time_zone, Match.start)), Date)
    rows = transaction.session.execute(
        select(LINE_UPS.c.user_id, func.array_agg(week))
        .join(Match, Match.id == LINE_UPS.c.match_id)
        .where(LINE_UPS.c.user_id.in_(user_ids), LINE_UPS.c.is_participant)
        .where(build_played_condition(transaction.now))
        .group_by(LINE_UPS.c.user_id)
    )
    return {user_id: set(weeks) for user_id, weeks in rows}
