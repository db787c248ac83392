"""Reading fixtures, and taking one off the schedule."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import contains_eager, joinedload

from kickslot.bookings.locking import lock_booking
from kickslot.bookings.owner_changes import cancel_as_owner, is_changeable
from kickslot.core.errors import ConflictError, require_found
from kickslot.core.runtime import Transaction
from kickslot.matches.booking_matches import lock_booking_match, unset_schedule
from kickslot.matches.events import MatchChange, announce_match_change
from kickslot.matches.models import Match, ResultStatus
from kickslot.tournaments.access import Actor, lock_organised_tournament
from kickslot.tournaments.models import Fixture, Tournament, TournamentStatus

HAS_CONFIRMED_RESULT = and_(
    Match.cancelled_at.is_(None), Match.result_status == ResultStatus.CONFIRMED
)
NEEDS_RESULT = and_(Match.cancelled_at.is_(None), Match.result_status != ResultStatus.CONFIRMED)


def select_fixtures(*conditions: ColumnElement[bool]) -> Select[Fixture]:
    """Select fixtures with all that `build_match_summary` reads."""
    match_options = contains_eager(Fixture.match).options(
        joinedload(Match.home_team), joinedload(Match.away_team), joinedload(Match.booking)
    )
    return select(Fixture).join(Fixture.match).options(match_options).where(*conditions)


def list_fixtures(
    transaction: Transaction, tournament: Tournament, *conditions: ColumnElement[bool]
) -> list[Fixture]:
    statement = select_fixtures(Fixture.tournament_id == tournament.id, *conditions)
    ordered_statement = statement.order_by(Fixture.round_number, Fixture.pairing_index)
    return list(transaction.session.scalars(ordered_statement))


def get_fixture(transaction: Transaction, match_id: UUID) -> Fixture:
    statement = select_fixtures(Fixture.match_id == match_id)
    return require_found(transaction.session.scalar(statement), "fixture")


def lock_organised_fixture(
    transaction: Transaction, actor: Actor, match_id: UUID
) -> tuple[Tournament, Fixture]:
    """Return a fixture of a running tournament, under that tournament's lock."""
    fixture = get_fixture(transaction, match_id)
    tournament = lock_organised_tournament(
        transaction, actor, fixture.tournament_id, TournamentStatus.RUNNING
    )
    return tournament, fixture


def require_playable(match: Match) -> None:
    if match.cancelled_at:
        raise ConflictError("fixture_cancelled", "This match won't be played.")
    if match.home_team_id is None or match.away_team_id is None:
        raise ConflictError("teams_undecided", "Wait until both teams of this match are known.")


def clear_schedule(transaction: Transaction, match: Match) -> None:
    """Remove the time and the venue, and free the reserved slot unless it has ended."""
    if match.booking_id:
        booking = lock_booking(transaction, match.booking_id)
        lock_booking_match(transaction, booking.id)
        if is_changeable(booking, transaction.now):
            cancel_as_owner(transaction, booking)
    unset_schedule(match)


def unschedule_unfinished_match(
    transaction: Transaction, match: Match, change: MatchChange
) -> None:
    """If `match` has not ended, tell its players of `change` and clear its schedule."""
    if match.end and match.end > transaction.now:
        announce_match_change(transaction, match, change)
        clear_schedule(transaction, match)
