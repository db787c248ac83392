"""The matches that a user has played, with or without a result."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Date,
    and_,
    bindparam,
    cast,
    exists,
    func,
    select,
)

from kickslot.core.runtime import Transaction
from kickslot.matches.line_ups import LINE_UPS, list_line_up
from kickslot.matches.models import Match
from kickslot.matches.service import IS_MATCH_ACTIVE
from kickslot.tournaments.models import Fixture

IS_WALKOVER = exists().where(Fixture.match_id == Match.id, Fixture.absence.is_not(None))


def build_played_condition(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return and_(Match.end <= now, IS_MATCH_ACTIVE, ~IS_WALKOVER)


# Whether the user `user_id` has played a `Match` by `now`. Both are bind parameters.
HAS_APPEARED = and_(
    Match.id.in_(
        select(LINE_UPS.c.match_id).where(
            LINE_UPS.c.user_id == bindparam("user_id"), LINE_UPS.c.is_participant
        )
    ),
    build_played_condition(bindparam("now")),
)
MATCH_WEEK = cast(func.date_trunc("week", func.timezone(Match.time_zone, Match.start)), Date)
PLAYED_WEEKS_STATEMENT = (
    select(LINE_UPS.c.user_id, func.array_agg(MATCH_WEEK.distinct()))
    .join(Match, Match.id == LINE_UPS.c.match_id)
    .where(LINE_UPS.c.user_id.in_(bindparam("user_ids")), LINE_UPS.c.is_participant)
    .where(build_played_condition(bindparam("now")))
    .group_by(LINE_UPS.c.user_id)
)


def list_participant_ids(transaction: Transaction, match_id: UUID) -> set[UUID]:
    line_up = list_line_up(transaction, match_id)
    return {player.user.id for player in line_up if player.is_participant}


def list_played_weeks(
    transaction: Transaction, user_ids: Collection[UUID]
) -> dict[UUID, set[date]]:
    """Return each user's weeks with a match. A week is its Monday at the venue."""
    parameters = {"user_ids": list(user_ids), "now": transaction.now}
    rows = transaction.session.execute(PLAYED_WEEKS_STATEMENT, parameters)
    return {user_id: set(weeks) for user_id, weeks in rows}
