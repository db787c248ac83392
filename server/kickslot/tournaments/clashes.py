"""Keeps a fixture from overlapping another match of either team."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select

from kickslot.bookings.models import Booking
from kickslot.challenges.models import Acceptance, Challenge
from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.matches.booking_matches import synchronize_match
from kickslot.matches.events import describe_match
from kickslot.matches.models import Match
from kickslot.matches.team_schedules import (
    find_fixture_conflict,
    lock_team_schedules,
    select_overlapping_matches,
)


def list_team_ids(matches: Iterable[Match]) -> list[UUID | None]:
    return [team_id for match in matches for team_id in (match.home_team_id, match.away_team_id)]


def list_clashes(
    transaction: Transaction, match: Match, start: datetime, end: datetime
) -> list[Match | Booking]:
    """Return the other matches and the unpaid holds of the teams of `match` during the period."""
    team_ids = list_team_ids([match])
    matches = select_overlapping_matches(team_ids, start, end).where(Match.id != match.id)
    accepted_booking_ids = (
        select(Challenge.booking_id)
        .join(Challenge.acceptances)
        .where(Acceptance.team_id.in_(team_ids), Acceptance.ended_at.is_(None))
    )
    holds = select(Booking).where(
        or_(Booking.team_id.in_(team_ids), Booking.id.in_(accepted_booking_ids)),
        Booking.hold_expires_at > transaction.now,
        Booking.start < end,
        Booking.end > start,
    )
    return [*transaction.session.scalars(matches), *transaction.session.scalars(holds)]


def describe_clash(clash: Match | Booking) -> str:
    if isinstance(clash, Booking):
        return "One of these teams is arranging another match for that time."
    # A friendly match is private to its teams, so only a fixture is described.
    detail = f": {describe_match(clash)}" if clash.tournament_id else ""
    return f"One of these teams already plays then{detail}."


def require_no_clash(
    transaction: Transaction, match: Match, start: datetime, end: datetime
) -> None:
    if clashes := list_clashes(transaction, match, start, end):
        raise ConflictError("team_busy", describe_clash(clashes[0]))


@contextmanager
def guard_booking_move(transaction: Transaction, booking_id: UUID) -> Iterator[None]:
    """Wrap the locking and moving of a booking, and raise if a fixture then has a clash."""
    match = transaction.session.scalar(select(Match).where(Match.booking_id == booking_id))
    team_ids = list_team_ids([match] if match else [])
    lock_team_schedules(transaction, team_ids)
    yield
    if match is None or match.booking is None:
        return
    start, end = match.booking.start, match.booking.end
    if match.tournament_id:
        require_no_clash(transaction, match, start, end)
        synchronize_match(transaction, booking_id)
    elif conflict := find_fixture_conflict(transaction, team_ids, start, end):
        raise conflict
