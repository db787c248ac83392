"""Posting a challenge, which holds its slots unpaid."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from kickslot.bookings.holds import create_hold, get_bookable_slots
from kickslot.bookings.locking import lock_fields
from kickslot.bookings.models import Booking, BookingSource
from kickslot.bookings.schemas import SlotRangeRequest
from kickslot.challenges.events import CHALLENGE_POSTED_TOPIC, publish_challenge_change
from kickslot.challenges.models import Challenge
from kickslot.challenges.schemas import ChallengeQuote, ChallengeRequest
from kickslot.challenges.state import get_closure_reason
from kickslot.core.errors import ConflictError, InvalidRequestError, RateLimitError
from kickslot.core.money import split_amount
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.matches.team_schedules import require_no_fixture
from kickslot.teams.service import lock_captained_team
from kickslot.venues.pricing import compute_total_price

HOLD_DURATION = timedelta(hours=24)
MIN_NOTICE = timedelta(minutes=30)
MAX_OPEN_COUNT = 3
MAX_UNPAID_COUNT_PER_WEEK = 7
# Each half is at least one minor unit.
MIN_TOTAL = 2


def quote_challenge(transaction: Transaction, request: SlotRangeRequest) -> ChallengeQuote:
    field, slots = get_bookable_slots(transaction, request.field_id, request.start, request.end)
    price, fee = compute_total_price(field.base_price, field.price_rules, slots)
    return ChallengeQuote(
        currency=field.complex.currency,
        price=price,
        fee=fee,
        poster_half_amount=split_amount(price + fee, 2)[0],
    )


def list_unpaid_challenges(transaction: Transaction, captain_id: UUID) -> list[Challenge]:
    """Return the challenges that `captain_id` posted in the last week and were never confirmed."""
    statement = (
        select(Challenge)
        .join(Challenge.booking)
        .where(
            Challenge.captain_id == captain_id,
            Challenge.created_at > transaction.now - timedelta(weeks=1),
            Booking.confirmed_at.is_(None),
        )
    )
    return list(transaction.session.scalars(statement))


def is_same_posting(challenge: Challenge, request: ChallengeRequest) -> bool:
    booking = challenge.booking
    return (challenge.team_id, booking.field_id, booking.start, booking.end) == (
        request.team_id,
        request.field_id,
        request.start,
        request.end,
    )


def enforce_posting_limits(open_count: int, unpaid_count: int) -> None:
    if open_count >= MAX_OPEN_COUNT:
        raise RateLimitError(
            f"You can have {MAX_OPEN_COUNT} open challenges at once. Cancel one to post another."
        )
    if unpaid_count >= MAX_UNPAID_COUNT_PER_WEEK:
        raise RateLimitError(
            f"You can post {MAX_UNPAID_COUNT_PER_WEEK} challenges a week that nobody takes up. "
            "Try again in a few days."
        )


def post_challenge(
    transaction: Transaction, captain_id: UUID, request: ChallengeRequest
) -> Challenge:
    """A repeated request returns the challenge without extending its hold."""
    now = transaction.now
    transaction.acquire_lock(f"challenges:{captain_id}")
    team = lock_captained_team(transaction, captain_id, request.team_id)
    if team.hidden_at:
        raise ConflictError("team_hidden", "This team is hidden, so it can't post challenges.")
    require_no_fixture(transaction, team.id, request.start, request.end)
    lock_fields(transaction, [request.field_id])
    unpaid_challenges = list_unpaid_challenges(transaction, captain_id)
    open_challenges = [item for item in unpaid_challenges if not get_closure_reason(item, now)]
    for challenge in open_challenges:
        if is_same_posting(challenge, request):
            return challenge
    expires_at = min(now + HOLD_DURATION, request.start - MIN_NOTICE)
    if expires_at <= now:
        message = "Post a challenge more than 30 minutes before kick-off. Pick a later time."
        raise InvalidRequestError("slot_too_soon", message)
    enforce_posting_limits(len(open_challenges), len(unpaid_challenges))
    booking = create_hold(transaction, captain_id, request, BookingSource.CHALLENGE, expires_at)
    if booking.total < MIN_TOTAL:
        raise InvalidRequestError("price_too_low", "This slot's price is too low to split.")
    booking.team_id = team.id
    challenge = Challenge(
        created_at=now,
        booking=booking,
        team=team,
        captain_id=captain_id,
        region_id=booking.field.complex.region_id,
        posted_start=booking.start,
        expires_at=expires_at,
        **request.model_dump(include={"level", "age_min", "age_max", "note"}),
    )
    transaction.session.add(challenge)
    transaction.session.flush()
    add_outbox_message(transaction, CHALLENGE_POSTED_TOPIC, challenge_id=challenge.id)
    publish_challenge_change(transaction, challenge)
    return challenge
