"""A challenge's state at `now`, whether or not the worker has processed its deadlines."""

from datetime import datetime
from uuid import UUID

from kickslot.bookings.models import BookingStatus, ReleaseReason
from kickslot.bookings.service import get_current_status, get_principal_id
from kickslot.challenges.models import Acceptance, Challenge, ClosureReason
from kickslot.challenges.schemas import ChallengeSide, ChallengeStatus
from kickslot.payments.models import Payment, PaymentStatus

MAX_FAILURE_COUNT = 2

CLOSURE_BY_RELEASE_REASON: dict[ReleaseReason | None, ClosureReason] = {
    ReleaseReason.CANCELLED_BY_PLAYER: ClosureReason.CANCELLED_BY_CAPTAIN,
    ReleaseReason.CANCELLED_BY_OWNER: ClosureReason.CANCELLED_BY_VENUE,
    ReleaseReason.REFUNDED_AT_PROCESSOR: ClosureReason.PAYMENT_FAILED,
}


def is_half_paid(acceptance: Acceptance, half: Payment) -> bool:
    """A half that was approved late, or is being refunded, confirms nothing."""
    is_on_time = half.approved_at is not None and half.approved_at < acceptance.expires_at
    return is_on_time and not half.refunded_amount


def list_failed_halves(acceptance: Acceptance, now: datetime) -> list[Payment]:
    if acceptance.confirmed_at:
        return []
    if acceptance.ended_at:
        failures = (acceptance.has_poster_failed, acceptance.has_opponent_failed)
        return [half for half, failed in zip(acceptance.halves, failures, strict=True) if failed]
    if acceptance.expires_at <= now:
        # The release of the booking may already have refunded a half that was paid on time.
        return [
            half
            for half in acceptance.halves
            if half.approved_at is None or half.approved_at >= acceptance.expires_at
        ]
    return [
        half
        for half in acceptance.halves
        if half.status == PaymentStatus.REJECTED or half.refunded_amount
    ]


def count_failures(challenge: Challenge, user_id: UUID, now: datetime) -> int:
    return sum(
        half.payer_id == user_id
        for acceptance in challenge.acceptances
        for half in list_failed_halves(acceptance, now)
    )


def get_closure_reason(challenge: Challenge, now: datetime) -> ClosureReason | None:
    booking = challenge.booking
    if challenge.closure_reason:
        return challenge.closure_reason
    if booking.release_reason in CLOSURE_BY_RELEASE_REASON:
        return CLOSURE_BY_RELEASE_REASON[booking.release_reason]
    if booking.confirmed_at:
        return None
    if count_failures(challenge, challenge.captain_id, now) >= MAX_FAILURE_COUNT:
        return ClosureReason.PAYMENT_FAILED
    if get_current_status(booking, now) == BookingStatus.CANCELLED:
        return ClosureReason.EXPIRED
    if challenge.team.captain_id != challenge.captain_id:
        return ClosureReason.CAPTAIN_UNAVAILABLE
    if challenge.expires_at <= now and not is_in_progress(challenge.acceptance, now):
        return ClosureReason.EXPIRED
    return None


def is_in_progress(acceptance: Acceptance | None, now: datetime) -> bool:
    """Whether the halves of `acceptance` can still confirm the booking."""
    return (
        acceptance is not None
        and now < acceptance.expires_at
        and acceptance.team.captain_id == acceptance.captain_id
        and not list_failed_halves(acceptance, now)
    )


def get_active_acceptance(challenge: Challenge, now: datetime) -> Acceptance | None:
    """Return the acceptance that is confirmed, or that is waiting for its halves."""
    acceptance = challenge.acceptance
    if acceptance and acceptance.confirmed_at:
        return acceptance
    is_active = is_in_progress(acceptance, now) and not get_closure_reason(challenge, now)
    return acceptance if is_active else None


def get_challenge_status(challenge: Challenge, now: datetime) -> ChallengeStatus:
    closure_reason = get_closure_reason(challenge, now)
    if closure_reason == ClosureReason.EXPIRED:
        return ChallengeStatus.EXPIRED
    if closure_reason:
        return ChallengeStatus.CANCELLED
    if get_active_acceptance(challenge, now):
        return ChallengeStatus.ACCEPTED
    return ChallengeStatus.OPEN


def get_own_side(challenge: Challenge, user_id: UUID, now: datetime) -> ChallengeSide | None:
    principal_id = get_principal_id(challenge.booking, user_id)
    if principal_id == challenge.captain_id:
        return ChallengeSide.POSTER
    acceptance = get_active_acceptance(challenge, now)
    return ChallengeSide.OPPONENT if acceptance and acceptance.captain_id == principal_id else None


def find_own_half(challenge: Challenge, user_id: UUID, now: datetime) -> Payment | None:
    acceptance = get_active_acceptance(challenge, now)
    halves = acceptance.halves if acceptance else ()
    return next((half for half in halves if half.payer_id == user_id), None)


def get_hold_end(challenge: Challenge, now: datetime) -> datetime:
    """Return when the slots become free if nobody acts, so that no read waits for the worker.

    An overdue acceptance reopens the challenge, so the hold outlasts it, unless the overdue half
    would be the poster's last permitted failure.
    """
    acceptance = challenge.acceptance
    if acceptance is None:
        return challenge.expires_at
    failure_count = count_failures(challenge, challenge.captain_id, now)
    if failure_count == MAX_FAILURE_COUNT - 1 and not acceptance.poster_payment.approved_at:
        return acceptance.expires_at
    return max(challenge.expires_at, acceptance.expires_at)
