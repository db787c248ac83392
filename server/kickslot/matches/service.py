"""Reading matches."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, or_, select
from sqlalchemy.orm import joinedload

from kickslot.accounts.service import build_user_summary
from kickslot.bookings.models import Booking, BookingStatus
from kickslot.bookings.service import can_view_booking
from kickslot.core.clock import convert_to_local
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.matches.events import get_match_title
from kickslot.matches.line_ups import (
    build_line_up_condition,
    build_visibility_condition,
    list_line_up,
)
from kickslot.matches.models import Match
from kickslot.matches.schemas import (
    LineUpPlayerResponse,
    MatchGroup,
    MatchListQuery,
    MatchResponse,
    MatchStatus,
    MatchSummary,
)
from kickslot.teams.service import build_optional_team_summary
from kickslot.venues.service import build_field_response

# Also reads the booking, whose release the worker may not have processed yet.
IS_MATCH_ACTIVE = and_(
    Match.cancelled_at.is_(None), ~Match.booking.has(Booking.status == BookingStatus.CANCELLED)
)


def select_matches() -> Select[Match]:
    """Select matches with all that `build_match_summary` reads."""
    return select(Match).options(
        joinedload(Match.home_team), joinedload(Match.away_team), joinedload(Match.booking)
    )


VISIBLE_MATCH_STATEMENT = select_matches().where(
    Match.id == bindparam("match_id"), build_visibility_condition(bindparam("user_id"))
)


def get_visible_match(transaction: Transaction, user_id: UUID, match_id: UUID) -> Match:
    parameters = {"match_id": match_id, "user_id": user_id}
    return require_found(transaction.session.scalar(VISIBLE_MATCH_STATEMENT, parameters), "match")


def lock_match(transaction: Transaction, match_id: UUID) -> Match:
    """Return the current state of a match, under a FOR NO KEY UPDATE lock."""
    match = transaction.session.get(
        Match, match_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return require_found(match, "match")


def lock_visible_match(transaction: Transaction, user_id: UUID, match_id: UUID) -> Match:
    get_visible_match(transaction, user_id, match_id)
    return lock_match(transaction, match_id)


def select_listed_matches(user_id: UUID, query: MatchListQuery, now: datetime) -> Select[Match]:
    is_in_group = Match.end > now if query.group == MatchGroup.UPCOMING else Match.end <= now
    statement = select_matches().where(IS_MATCH_ACTIVE, is_in_group)
    if query.team_id is None:
        return statement.where(build_line_up_condition(user_id))
    has_team = or_(Match.home_team_id == query.team_id, Match.away_team_id == query.team_id)
    return statement.where(has_team, build_visibility_condition(user_id))


def get_match_status(match: Match, now: datetime) -> MatchStatus:
    is_released = match.booking is not None and match.booking.status == BookingStatus.CANCELLED
    if match.cancelled_at or (is_released and match.tournament_id is None):
        return MatchStatus.CANCELLED
    if is_released or match.start is None or match.end is None:
        return MatchStatus.UNSCHEDULED
    if now < match.start:
        return MatchStatus.SCHEDULED
    return MatchStatus.IN_PROGRESS if now < match.end else MatchStatus.FINISHED


def build_match_summary(match: Match, now: datetime) -> MatchSummary:
    return MatchSummary(
        id=match.id,
        title=get_match_title(match),
        status=get_match_status(match, now),
        booking_id=match.booking_id,
        tournament_id=match.tournament_id,
        home_team=build_optional_team_summary(match.home_team),
        away_team=build_optional_team_summary(match.away_team),
        start=match.start and convert_to_local(match.start, match.time_zone),
        end=match.end and convert_to_local(match.end, match.time_zone),
        venue_name=match.venue_name,
        home_score=match.home_score,
        away_score=match.away_score,
        home_shootout_score=match.home_shootout_score,
        away_shootout_score=match.away_shootout_score,
        result_status=match.result_status,
    )


def build_match_response(transaction: Transaction, match: Match, user_id: UUID) -> MatchResponse:
    booking = match.booking
    return MatchResponse(
        **dict(build_match_summary(match, transaction.now)),
        field=build_field_response(booking.field) if booking else None,
        can_view_booking=booking is not None and can_view_booking(booking, user_id),
        line_up=[
            LineUpPlayerResponse(
                user=build_user_summary(player.user),
                side=player.side,
                origin=player.origin,
                reply=player.reply,
                is_participant=player.is_participant,
            )
            for player in list_line_up(transaction, match.id)
        ],
    )
