"""Accepting a challenge, which creates both halves."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from kickslot.bookings.checkouts import add_payment
from kickslot.bookings.models import BookingStatus
from kickslot.challenges.events import CHALLENGE_ACCEPTED_TOPIC, announce_acceptance
from kickslot.challenges.lifecycle import lock_challenge
from kickslot.challenges.models import Acceptance, Challenge
from kickslot.challenges.service import get_visible_challenge
from kickslot.challenges.state import MAX_FAILURE_COUNT, count_failures, get_hold_end
from kickslot.core.errors import ApiError, ConflictError, InvalidRequestError
from kickslot.core.money import split_amount
from kickslot.core.outbox import add_outbox_message
from kickslot.core.runtime import Transaction
from kickslot.matches.team_schedules import lock_team_schedules, map_fixture_conflicts
from kickslot.payments.models import PaymentKind
from kickslot.teams.models import Team
from kickslot.teams.service import lock_captained_team

ACCEPTANCE_DURATION = timedelta(minutes=30)


def find_eligibility_error(
    transaction: Transaction, challenge: Challenge, team: Team, captain_id: UUID
) -> ApiError | None:
    if team.id == challenge.team_id or captain_id == challenge.captain_id:
        return InvalidRequestError("own_challenge", "You can't accept your own challenge.")
    if count_failures(challenge, captain_id, transaction.now) >= MAX_FAILURE_COUNT:
        message = "Your half went unpaid twice, so you can't accept this challenge again."
        return ConflictError("too_many_failures", message)
    player_count = challenge.booking.field.format
    if team.member_count < player_count:
        return InvalidRequestError(
            "roster_too_small",
            f"A {player_count}-a-side match needs {player_count} players, and {team.name} has "
            f"{team.member_count}. Invite {player_count - team.member_count} more to accept.",
        )
    return None


def list_refusals(
    transaction: Transaction, challenge: Challenge, teams: Sequence[Team], captain_id: UUID
) -> list[ApiError | None]:
    """Return, for each team, why `captain_id` cannot accept an open challenge with it, or None."""
    booking, team_ids = challenge.booking, [team.id for team in teams]
    conflicts = map_fixture_conflicts(transaction, team_ids, booking.start, booking.end)
    return [
        find_eligibility_error(transaction, challenge, team, captain_id) or conflicts.get(team.id)
        for team in teams
    ]


def add_acceptance(
    transaction: Transaction, challenge: Challenge, team: Team, captain_id: UUID
) -> Acceptance:
    booking, expires_at = challenge.booking, transaction.now + ACCEPTANCE_DURATION
    payer_ids = (challenge.captain_id, captain_id)
    poster_half, opponent_half = (
        add_payment(transaction, booking, payer_id, PaymentKind.HALF, amount)
        for payer_id, amount in zip(payer_ids, split_amount(booking.total, 2), strict=True)
    )
    poster_half.due_at = opponent_half.due_at = expires_at
    acceptance = Acceptance(
        created_at=transaction.now,
        sequence_number=len(challenge.acceptances),
        team=team,
        captain_id=captain_id,
        poster_payment=poster_half,
        opponent_payment=opponent_half,
        mandate_ref=challenge.mandate_ref,
        expires_at=expires_at,
    )
    challenge.acceptances.append(acceptance)
    transaction.session.flush()
    booking.status = BookingStatus.PENDING_PAYMENT
    booking.hold_expires_at = get_hold_end(challenge, transaction.now)
    return acceptance


def start_acceptance(
    transaction: Transaction, challenge_id: UUID, captain_id: UUID, team_id: UUID
) -> Acceptance:
    """A repeated request returns the same acceptance without extending it."""
    get_visible_challenge(transaction, captain_id, challenge_id)
    team = lock_captained_team(transaction, captain_id, team_id)
    lock_team_schedules(transaction, [team.id])
    challenge = lock_challenge(transaction, challenge_id)
    if challenge.closure_reason:
        raise ConflictError("challenge_closed", "This challenge is no longer open.")
    if acceptance := challenge.acceptance:
        if (acceptance.team_id, acceptance.captain_id) == (team_id, captain_id):
            return acceptance
        raise ConflictError("challenge_taken", "Another team has just accepted this challenge.")
    [refusal] = list_refusals(transaction, challenge, [team], captain_id)
    if refusal:
        raise refusal
    acceptance = add_acceptance(transaction, challenge, team, captain_id)
    add_outbox_message(
        transaction,
        CHALLENGE_ACCEPTED_TOPIC,
        challenge_id=challenge.id,
        payment_id=acceptance.poster_payment_id,
    )
    announce_acceptance(transaction, challenge, acceptance)
    return acceptance
