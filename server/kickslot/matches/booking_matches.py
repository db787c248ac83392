"""Keeps a booking's match equal to the booking. Every function is idempotent.

The booker is not notified here, because the booking's own notifications cover each change.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kickslot.bookings.models import SECURED_STATUSES, Booking, BookingSource, BookingStatus
from kickslot.bookings.owner_changes import list_customer_ids
from kickslot.core.runtime import Transaction
from kickslot.matches.events import MatchChange, announce_match_change
from kickslot.matches.line_ups import list_line_up_ids
from kickslot.matches.models import AttendanceReply, Match, MatchPlayer, MatchSide, PlayerOrigin
from kickslot.teams.models import Team


def get_venue_name(booking: Booking) -> str:
    return f"{booking.field.name} at {booking.field.complex.name}"


def copy_booking_schedule(match: Match, booking: Booking) -> None:
    match.start, match.end = booking.start, booking.end
    match.venue_name = get_venue_name(booking)
    match.time_zone = booking.time_zone


def unset_schedule(match: Match) -> None:
    match.booking = None
    match.start = match.end = match.venue_name = None


def lock_booking_match(transaction: Transaction, booking_id: UUID) -> Match | None:
    """The lock is advisory, because the match may not exist yet."""
    transaction.acquire_lock(f"booking-match:{booking_id}")
    statement = select(Match).where(Match.booking_id == booking_id)
    return transaction.session.scalar(statement.execution_options(populate_existing=True))


def add_match_player(
    transaction: Transaction,
    match: Match,
    user_id: UUID,
    side: MatchSide,
    origin: PlayerOrigin,
    reply: AttendanceReply | None = None,
) -> None:
    """Does nothing if `user_id` already has a row in `match`."""
    transaction.session.execute(
        insert(MatchPlayer)
        .values(
            created_at=transaction.now,
            match_id=match.id,
            user_id=user_id,
            side=side,
            origin=origin,
            reply=reply,
        )
        .on_conflict_do_nothing()
    )


def set_away_team(transaction: Transaction, match: Match, team: Team) -> None:
    match.away_team = team
    # The away captain plays for the away side even if they are on both rosters.
    if team.captain_id:
        has_paid = match.booking is not None and match.booking.co_booker_id == team.captain_id
        reply = AttendanceReply.IN if has_paid else None
        add_match_player(
            transaction, match, team.captain_id, MatchSide.AWAY, PlayerOrigin.ROSTER, reply
        )


def get_or_create_match(
    transaction: Transaction, booking: Booking, away_team: Team | None = None
) -> Match:
    """Return the match of a player's confirmed `booking`. Its home team is `booking.team_id`."""
    if booking.booker_id is None:
        raise ValueError(f"booking must have a booker: booking_id={booking.id}")
    match = lock_booking_match(transaction, booking.id)
    if match and (away_team is None or match.away_team_id):
        return match
    if match:
        informed_user_ids = list_line_up_ids(transaction, match.id)
    else:
        match = Match(created_at=transaction.now, booking=booking, home_team_id=booking.team_id)
        copy_booking_schedule(match, booking)
        transaction.session.add(match)
        transaction.session.flush()
        add_match_player(
            transaction,
            match,
            booking.booker_id,
            MatchSide.HOME,
            PlayerOrigin.BOOKER,
            AttendanceReply.IN,
        )
        informed_user_ids = {booking.booker_id}
    if away_team:
        set_away_team(transaction, match, away_team)
    if booking.end > transaction.now:
        announce_match_change(transaction, match, MatchChange.CREATED, informed_user_ids)
    return match


def release_match(transaction: Transaction, match: Match, booking: Booking) -> None:
    """A fixture is postponed, and any other match is cancelled."""
    if match.tournament_id:
        announce_match_change(transaction, match, MatchChange.POSTPONED)
        unset_schedule(match)
    elif match.cancelled_at is None:
        match.cancelled_at = booking.released_at
        announce_match_change(transaction, match, MatchChange.CANCELLED, [booking.booker_id])


def synchronize_match(transaction: Transaction, booking_id: UUID) -> Match | None:
    """Create, move or release the match of `booking_id`, according to its current state."""
    match = lock_booking_match(transaction, booking_id)
    booking = transaction.session.get_one(Booking, booking_id, populate_existing=True)
    if match is None:
        needs_match = (
            booking.status in SECURED_STATUSES
            and booking.booker_id is not None
            and booking.source != BookingSource.FIXTURE
        )
        return get_or_create_match(transaction, booking) if needs_match else None
    if booking.status == BookingStatus.CANCELLED:
        release_match(transaction, match, booking)
        return match
    previous_schedule = (match.start, match.end, match.venue_name)
    copy_booking_schedule(match, booking)
    # Without `moved_at`, the only possible difference is a renamed field or complex.
    if booking.moved_at and previous_schedule != (match.start, match.end, match.venue_name):
        announce_match_change(transaction, match, MatchChange.MOVED, list_customer_ids(booking))
    return match
