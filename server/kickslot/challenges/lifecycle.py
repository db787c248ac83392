"""Makes a challenge's rows follow its halves, its deadlines, its captains and its booking."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from kickslot.bookings.events import publish_booking_change
from kickslot.bookings.ledger import refund_payment
from kickslot.bookings.locking import lock_booking, lock_fields
from kickslot.bookings.models import Booking, BookingStatus, ReleaseReason
from kickslot.bookings.transitions import confirm_booking, release_booking
from kickslot.challenges import events
from kickslot.challenges.models import Acceptance, Challenge, ClosureReason
from kickslot.challenges.state import (
    get_closure_reason,
    get_hold_end,
    is_half_paid,
    is_in_progress,
    list_failed_halves,
)
from kickslot.core.errors import ConflictError, require_found
from kickslot.core.runtime import Transaction
from kickslot.matches.booking_matches import get_or_create_match
from kickslot.payments.models import Payment, RefundReason

RELEASE_BY_CLOSURE_REASON = {
    ClosureReason.EXPIRED: ReleaseReason.HOLD_EXPIRED,
    ClosureReason.PAYMENT_FAILED: ReleaseReason.PAYMENT_REJECTED,
}


def end_acceptance(
    transaction: Transaction,
    challenge: Challenge,
    acceptance: Acceptance,
    failed_halves: Collection[Payment],
) -> None:
    """Refund the halves of an unconfirmed `acceptance`."""
    acceptance.ended_at = transaction.now
    acceptance.has_poster_failed = acceptance.poster_payment in failed_halves
    acceptance.has_opponent_failed = acceptance.opponent_payment in failed_halves
    for half in acceptance.halves:
        half.due_at = min(acceptance.expires_at, transaction.now)
        if half.net_amount:
            reason = RefundReason.ACCEPTANCE_ENDED
            refund_payment(transaction, challenge.booking, half, half.net_amount, reason)
    publish_booking_change(transaction, challenge.booking)


def close_challenge(transaction: Transaction, challenge: Challenge, reason: ClosureReason) -> None:
    booking, acceptance = challenge.booking, challenge.acceptance
    challenge.closure_reason = reason
    if acceptance and not acceptance.confirmed_at:
        failed_halves = list_failed_halves(acceptance, transaction.now)
        has_failed = reason in (ClosureReason.EXPIRED, ClosureReason.PAYMENT_FAILED)
        end_acceptance(transaction, challenge, acceptance, failed_halves if has_failed else ())
    if booking.status != BookingStatus.CANCELLED:
        release_reason = RELEASE_BY_CLOSURE_REASON.get(reason, ReleaseReason.CANCELLED_BY_PLAYER)
        release_booking(transaction, booking, release_reason)
    events.announce_closure(transaction, challenge, acceptance, reason)


def revoke_acceptance(
    transaction: Transaction,
    challenge: Challenge,
    acceptance: Acceptance,
    failed_halves: Collection[Payment],
) -> None:
    """End `acceptance`, then reopen the challenge, or expire it if its hold has ended."""
    end_acceptance(transaction, challenge, acceptance, failed_halves)
    if challenge.expires_at <= transaction.now:
        challenge.closure_reason = ClosureReason.EXPIRED
        release_booking(transaction, challenge.booking, ReleaseReason.HOLD_EXPIRED)
        events.announce_closure(transaction, challenge, acceptance, ClosureReason.EXPIRED)
        return
    challenge.booking.status = BookingStatus.HELD
    challenge.booking.hold_expires_at = challenge.expires_at
    events.announce_reopening(transaction, challenge, acceptance)


def confirm_challenge(
    transaction: Transaction, challenge: Challenge, acceptance: Acceptance
) -> None:
    acceptance.confirmed_at = transaction.now
    challenge.booking.co_booker_id = acceptance.captain_id
    challenge.booking.co_team = acceptance.team
    confirm_booking(transaction, challenge.booking)
    get_or_create_match(transaction, challenge.booking, acceptance.team)
    events.announce_confirmation(transaction, challenge, acceptance)


def synchronize_challenge(transaction: Transaction, challenge: Challenge) -> None:
    """Idempotent. The caller holds the field's lock."""
    if challenge.closure_reason:
        return
    now, acceptance = transaction.now, challenge.acceptance
    if closure_reason := get_closure_reason(challenge, now):
        close_challenge(transaction, challenge, closure_reason)
    elif acceptance is None or acceptance.confirmed_at:
        return
    elif not is_in_progress(acceptance, now):
        revoke_acceptance(transaction, challenge, acceptance, list_failed_halves(acceptance, now))
    elif all(is_half_paid(acceptance, half) for half in acceptance.halves):
        confirm_challenge(transaction, challenge, acceptance)
    else:
        challenge.booking.hold_expires_at = get_hold_end(challenge, now)


def apply_half_change(transaction: Transaction, half: Payment) -> bool:
    """Apply an approval, rejection or refund of `half`. Return whether the half still counts.

    The caller holds the field's lock.
    """
    statement = select(Challenge).where(Challenge.booking_id == half.booking_id)
    challenge = transaction.session.scalars(statement).one()
    synchronize_challenge(transaction, challenge)
    events.publish_challenge_change(transaction, challenge)
    return challenge.acceptance is not None and half in challenge.acceptance.halves


def lock_challenge(transaction: Transaction, challenge_id: UUID) -> Challenge:
    """Return the synchronized state of a challenge, under its field's lock."""
    challenge = require_found(transaction.session.get(Challenge, challenge_id), "challenge")
    lock_booking(transaction, challenge.booking_id)
    synchronize_challenge(transaction, challenge)
    return challenge


def cancel_participation(transaction: Transaction, challenge: Challenge, user_id: UUID) -> None:
    """The poster cancels, or the opponent withdraws, which counts as a failed half.

    A repeated request changes nothing.
    """
    captain_ids = {challenge.captain_id, *(item.captain_id for item in challenge.acceptances)}
    require_found(challenge if user_id in captain_ids else None, "challenge")
    acceptance = challenge.acceptance
    is_opponent = acceptance is not None and acceptance.captain_id == user_id
    if challenge.closure_reason or not (is_opponent or user_id == challenge.captain_id):
        return
    if challenge.booking.confirmed_at:
        message = "Both teams have paid. Cancel the booking instead, which shows your refund first."
        raise ConflictError("already_confirmed", message)
    if acceptance and is_opponent:
        revoke_acceptance(transaction, challenge, acceptance, [acceptance.opponent_payment])
    else:
        close_challenge(transaction, challenge, ClosureReason.CANCELLED_BY_CAPTAIN)


def lock_unconfirmed_challenges(
    transaction: Transaction, posted_by: ColumnElement[bool], accepted_by: ColumnElement[bool]
) -> list[Challenge]:
    """Lock and synchronize the held challenges that match either condition."""
    is_accepted = Challenge.acceptances.any(accepted_by & Acceptance.ended_at.is_(None))
    statement = (
        select(Challenge, Booking.field_id)
        .join(Challenge.booking)
        .where(Booking.hold_expires_at.is_not(None), or_(posted_by, is_accepted))
    )
    rows = transaction.session.execute(statement).all()
    lock_fields(transaction, [field_id for _, field_id in rows])
    for challenge, _ in rows:
        synchronize_challenge(transaction, challenge)
    return [challenge for challenge, _ in rows if challenge.booking.hold_expires_at]


def cancel_user_challenges(transaction: Transaction, user_id: UUID) -> None:
    """For suspension and deletion: cancel the unconfirmed challenges that `user_id` posted, and
    reopen those that they accepted. A closed challenge's mandate is never charged.

    This locks fields, so the caller must not hold a field's lock already.
    """
    for challenge in lock_unconfirmed_challenges(
        transaction, Challenge.captain_id == user_id, Acceptance.captain_id == user_id
    ):
        acceptance = challenge.acceptance
        if challenge.captain_id == user_id:
            close_challenge(transaction, challenge, ClosureReason.CAPTAIN_UNAVAILABLE)
        elif acceptance and acceptance.captain_id == user_id:
            revoke_acceptance(transaction, challenge, acceptance, ())
