"""Keeps a fixture from overlapping another match of either team."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select

from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.matches.booking_matches import synchronize_match
from kickslot.matches.events import describe_match
from kickslot.matches.models import Match
from kickslot.matches.service import IS_MATCH_ACTIVE, select_matches


def lock_team_schedules(transaction: Transaction, matches: Iterable[Match]) -> None:
    """Keep two tournaments from scheduling a team at once. Call this before locking a field."""
    team_ids = {str(id_) for match in matches for id_ in (match.home_team_id, match.away_team_id)}
    for team_id in sorted(team_ids):
        transaction.acquire_lock(f"team-schedule:{team_id}")


def find_clash(
    transaction: Transaction, match: Match, start: datetime, end: datetime
) -> Match | None:
    """Return another match, of any kind, that a team of `match` plays during the period."""
    team_ids = [match.home_team_id, match.away_team_id]
    statement = select_matches().where(
        or_(Match.home_team_id.in_(team_ids), Match.away_team_id.in_(team_ids)),
        Match.id != match.id,
        Match.start < end,
        Match.end > start,
        IS_MATCH_ACTIVE,
    )
    return transaction.session.scalar(statement.limit(1))


def require_no_clash(
    transaction: Transaction, match: Match, start: datetime, end: datetime
) -> None:
    if clash := find_clash(transaction, match, start, end):
        # A friendly match is private to its teams, so only a fixture is described.
        detail = f": {describe_match(clash)}" if clash.tournament_id else ""
        raise ConflictError("team_busy", f"One of these teams already plays then{detail}.")


@contextmanager
def guard_booking_move(transaction: Transaction, booking_id: UUID) -> Iterator[None]:
    """Wrap the locking and moving of a booking. A fixture follows it, unless that is a clash."""
    match = transaction.session.scalar(
        select(Match).where(Match.booking_id == booking_id, Match.tournament_id.is_not(None))
    )
    lock_team_schedules(transaction, [match] if match else [])
    yield
    if match and match.booking:
        require_no_clash(transaction, match, match.booking.start, match.booking.end)
        synchronize_match(transaction, booking_id)
