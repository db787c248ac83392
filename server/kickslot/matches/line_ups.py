"""Who plays in a match, and who may see it.

A line-up derives from the membership periods that cover kick-off. It follows the rosters until
then and is fixed afterwards, with no job that could run late.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    and_,
    bindparam,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import InstrumentedAttribute

from kickslot.accounts.models import User
from kickslot.core.pagination import collate_name
from kickslot.core.runtime import Transaction
from kickslot.matches.models import AttendanceReply, Match, MatchPlayer, MatchSide, PlayerOrigin
from kickslot.teams.models import TeamMembership
from kickslot.teams.service import select_team_ids


def select_roster_entries(
    side: MatchSide, team_id_column: InstrumentedAttribute[UUID | None]
) -> Select[UUID, UUID, Any, Any, datetime]:
    return select(
        Match.id,
        TeamMembership.user_id,
        literal(side, MatchPlayer.side.type),
        literal(PlayerOrigin.ROSTER, MatchPlayer.origin.type),
        TeamMembership.created_at,
    ).where(
        TeamMembership.team_id == team_id_column,
        or_(Match.start.is_(None), TeamMembership.created_at < Match.start),
        or_(TeamMembership.left_at.is_(None), TeamMembership.left_at >= Match.start),
    )


# One row for each way in which a user belongs to a match.
ENTRIES = union_all(
    select(
        MatchPlayer.match_id,
        MatchPlayer.user_id,
        MatchPlayer.side,
        MatchPlayer.origin,
        MatchPlayer.created_at,
    ).where(MatchPlayer.origin != PlayerOrigin.ROSTER),
    select_roster_entries(MatchSide.HOME, Match.home_team_id),
    select_roster_entries(MatchSide.AWAY, Match.away_team_id),
).subquery("entries")

# One row per match and user: `match_id`, `user_id`, `side`, `origin`, `reply`, `is_participant`.
# A player on both rosters takes the side of their `MatchPlayer` row, or of the team joined first.
LINE_UPS = (
    select(
        ENTRIES.c.match_id,
        ENTRIES.c.user_id,
        ENTRIES.c.side,
        ENTRIES.c.origin,
        MatchPlayer.reply,
        or_(
            ENTRIES.c.origin == PlayerOrigin.BOOKER,
            MatchPlayer.reply.is_not_distinct_from(AttendanceReply.IN),
            and_(MatchPlayer.reply.is_(None), ENTRIES.c.origin != PlayerOrigin.INVITEE),
        ).label("is_participant"),
    )
    .outerjoin_from(
        ENTRIES,
        MatchPlayer,
        and_(MatchPlayer.match_id == ENTRIES.c.match_id, MatchPlayer.user_id == ENTRIES.c.user_id),
    )
    .ext(distinct_on(ENTRIES.c.match_id, ENTRIES.c.user_id))
    .order_by(
        ENTRIES.c.match_id,
        ENTRIES.c.user_id,
        ENTRIES.c.origin == PlayerOrigin.ROSTER,
        MatchPlayer.side.is_distinct_from(ENTRIES.c.side),
        ENTRIES.c.created_at,
        ENTRIES.c.side.desc(),
    )
    .subquery("line_ups")
)
LINE_UP_STATEMENT = (
    select(User, *LINE_UPS.c["side", "origin", "reply", "is_participant"])
    .join(LINE_UPS, LINE_UPS.c.user_id == User.id)
    .where(LINE_UPS.c.match_id == bindparam("match_id"))
    .order_by(collate_name(User.nickname), User.id)
)


@dataclass(frozen=True)
class LineUpPlayer:
    user: User
    side: MatchSide
    origin: PlayerOrigin
    reply: AttendanceReply | None
    # False for whoever replied "out", the booker aside, and for an invitee who has not replied.
    is_participant: bool


def list_line_up(transaction: Transaction, match_id: UUID) -> list[LineUpPlayer]:
    """Return both sides by nickname, including the players who are not participants."""
    rows = transaction.session.execute(LINE_UP_STATEMENT, {"match_id": match_id})
    return [LineUpPlayer(*row) for row in rows]


def list_line_up_ids(transaction: Transaction, match_id: UUID) -> set[UUID]:
    statement = select(ENTRIES.c.user_id).where(ENTRIES.c.match_id == match_id)
    return set(transaction.session.scalars(statement))


def select_line_up_match_ids(user_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    return select(ENTRIES.c.match_id).where(ENTRIES.c.user_id == user_id)


def build_line_up_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Whether `user_id` is in the line-up of a `Match`, whatever their reply."""
    return Match.id.in_(select_line_up_match_ids(user_id))


def build_visibility_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """A `Match` is visible to its line-up and its teams' members. A fixture is public."""
    return or_(
        Match.tournament_id.is_not(None),
        Match.home_team_id.in_(select_team_ids(user_id)),
        Match.away_team_id.in_(select_team_ids(user_id)),
        build_line_up_condition(user_id),
    )
