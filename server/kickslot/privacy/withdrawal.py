"""Ends what a user still has in progress, before their data is erased."""

from uuid import UUID

from sqlalchemy import delete, or_, select, union, update

from kickslot.accounts.models import User
from kickslot.bookings.locking import lock_fields
from kickslot.bookings.models import EXPIRY_REASONS, Booking, ReleaseReason
from kickslot.bookings.owner_changes import cancel_as_owner
from kickslot.bookings.transitions import release_booking
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match, MatchPlayer
from kickslot.payments.models import Payment
from kickslot.privacy.preview import select_organised_tournaments, select_owned_field_ids
from kickslot.teams.models import IS_MEMBERSHIP_CURRENT, Team, TeamMembership
from kickslot.teams.roster import end_membership, transfer_captaincy
from kickslot.teams.service import lock_team, select_team_ids
from kickslot.tournaments.models import TournamentStatus
from kickslot.tournaments.service import delete_draft
from kickslot.venues.models import Field


def lock_affected_fields(transaction: Transaction, user_id: UUID) -> None:
    """Lock the fields that `user_id` owns, or on which they have or pay an unfinished booking."""
    unfinished = select(Booking.field_id).where(Booking.end > transaction.now)
    statement = union(
        select_owned_field_ids(user_id),
        unfinished.where(Booking.booker_id == user_id),
        unfinished.join(Payment).where(Payment.payer_id == user_id),
    )
    lock_fields(transaction, transaction.session.scalars(statement).all())


def cancel_own_holds(transaction: Transaction, user_id: UUID) -> None:
    """Expired holds are marked as cancelled too, so that a late approval is refunded."""
    bookings = transaction.session.scalars(
        select(Booking).where(
            Booking.booker_id == user_id,
            Booking.end > transaction.now,
            or_(Booking.hold_expires_at.is_not(None), Booking.release_reason.in_(EXPIRY_REASONS)),
        )
    )
    for booking in bookings.all():
        if booking.hold_expires_at:
            release_booking(transaction, booking, ReleaseReason.CANCELLED_BY_PLAYER)
        else:
            booking.release_reason = ReleaseReason.CANCELLED_BY_PLAYER


def close_owned_fields(transaction: Transaction, owner_id: UUID) -> None:
    field_ids = select_owned_field_ids(owner_id)
    holds = transaction.session.scalars(
        select(Booking).where(Booking.field_id.in_(field_ids), Booking.hold_expires_at.is_not(None))
    )
    for hold in holds.all():
        cancel_as_owner(transaction, hold)
    transaction.session.execute(
        update(Field).where(Field.id.in_(field_ids)).values(is_active=False, photo_ids=[])
    )


def delete_draft_tournaments(transaction: Transaction, user: User) -> None:
    statement = select_organised_tournaments(user.id, TournamentStatus.DRAFT)
    for draft in transaction.session.scalars(statement).all():
        delete_draft(transaction, user, draft.id)


def find_successor_id(transaction: Transaction, team: Team) -> UUID | None:
    """Return the longest-serving other member, preferring one who is not suspended."""
    return transaction.session.scalar(
        select(User.id)
        .join(TeamMembership)
        .where(TeamMembership.team_id == team.id, IS_MEMBERSHIP_CURRENT, User.id != team.captain_id)
        .order_by(User.suspended_at.is_not(None), TeamMembership.created_at, User.id)
        .limit(1)
    )


def leave_teams(transaction: Transaction, user_id: UUID) -> None:
    for team_id in sorted(transaction.session.scalars(select_team_ids(user_id))):
        team = lock_team(transaction, team_id)
        if team.captain_id == user_id and (successor_id := find_successor_id(transaction, team)):
            transfer_captaincy(transaction, team, successor_id)
        end_membership(transaction, team, user_id, was_removed=False)


def leave_upcoming_matches(transaction: Transaction, user_id: UUID) -> None:
    transaction.session.execute(
        delete(MatchPlayer).where(
            MatchPlayer.user_id == user_id,
            MatchPlayer.match_id == Match.id,
            or_(Match.start.is_(None), Match.start > transaction.now),
        )
    )
