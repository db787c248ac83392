from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from kickslot.challenges import state
from kickslot.challenges.acceptances import list_refusals
from kickslot.challenges.models import Acceptance, Challenge
from kickslot.challenges.schemas import (
    AcceptanceOption,
    ChallengeHalf,
    ChallengeResponse,
    ChallengeStatus,
    ChallengeSummary,
    HalfStatus,
)
from kickslot.core.clock import convert_to_local, count_seconds_until
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.money import split_amount
from kickslot.core.runtime import Transaction
from kickslot.payments.models import Payment
from kickslot.reputation.schemas import MatchOutcome
from kickslot.reputation.team_records import list_recent_forms
from kickslot.teams.models import Team
from kickslot.teams.service import build_team_summary
from kickslot.venues.service import build_field_response


def get_half_status(acceptance: Acceptance, half: Payment) -> HalfStatus:
    if half.refunded_amount:
        return HalfStatus.PARTLY_REFUNDED if half.net_amount else HalfStatus.REFUNDED
    if half.approved_at:
        return HalfStatus.PAID
    is_charging = (
        half is acceptance.poster_payment
        and acceptance.mandate_ref is not None
        and acceptance.payment_requested_at is None
    )
    return HalfStatus.CHARGING if is_charging else HalfStatus.DUE


def build_halves(
    challenge: Challenge, status: ChallengeStatus, acceptance: Acceptance | None
) -> list[ChallengeHalf]:
    """Return the poster's half, then the opponent's."""
    if acceptance:
        statuses = [get_half_status(acceptance, half) for half in acceptance.halves]
    elif status == ChallengeStatus.OPEN and challenge.mandate_status == ProcessorStatus.APPROVED:
        statuses = [HalfStatus.AUTHORIZED, HalfStatus.NOT_DUE]
    else:
        statuses = [HalfStatus.NOT_DUE, HalfStatus.NOT_DUE]
    amounts = split_amount(challenge.booking.total, 2)
    return [
        ChallengeHalf(amount=amount, status=half_status)
        for amount, half_status in zip(amounts, statuses, strict=True)
    ]


def build_challenge_summary(
    challenge: Challenge, team_form: list[MatchOutcome], user_id: UUID, now: datetime
) -> ChallengeSummary:
    booking = challenge.booking
    status = state.get_challenge_status(challenge, now)
    closure_reason = state.get_closure_reason(challenge, now)
    acceptance = state.get_active_acceptance(challenge, now)
    poster_half, opponent_half = build_halves(challenge, status, acceptance)
    own_half = state.find_own_half(challenge, user_id, now)
    deadline = acceptance.expires_at if acceptance else challenge.expires_at
    has_deadline = not closure_reason and not booking.confirmed_at
    return ChallengeSummary(
        id=challenge.id,
        booking_id=booking.id,
        status=status,
        is_confirmed=booking.confirmed_at is not None,
        is_finished=booking.end <= now,
        closure_reason=closure_reason,
        team=build_team_summary(challenge.team),
        team_form=team_form,
        opponent_team=build_team_summary(acceptance.team) if acceptance else None,
        level=challenge.level,
        age_min=challenge.age_min,
        age_max=challenge.age_max,
        field=build_field_response(booking.field),
        start=convert_to_local(booking.start, booking.time_zone),
        end=convert_to_local(booking.end, booking.time_zone),
        currency=booking.currency,
        base_price=booking.base_price,
        price=booking.price,
        fee=booking.fee,
        total=booking.total,
        poster_half=poster_half,
        opponent_half=opponent_half,
        expires_at=convert_to_local(challenge.expires_at, booking.time_zone),
        seconds_left=count_seconds_until(deadline, now) if has_deadline else None,
        own_side=state.get_own_side(challenge, user_id, now),
        can_pay=own_half is not None and own_half.approved_at is None,
    )


def build_challenge_summaries(
    transaction: Transaction, challenges: list[Challenge], user_id: UUID
) -> list[ChallengeSummary]:
    forms = list_recent_forms(transaction, {challenge.team_id for challenge in challenges})
    return [
        build_challenge_summary(challenge, forms[challenge.team_id], user_id, transaction.now)
        for challenge in challenges
    ]


def list_acceptance_options(
    transaction: Transaction, challenge: Challenge, user_id: UUID
) -> list[AcceptanceOption]:
    statement = select(Team).where(Team.captain_id == user_id).order_by(Team.name, Team.id)
    teams = transaction.session.scalars(statement).all()
    refusals = list_refusals(transaction, challenge, teams, user_id) if teams else []
    return [
        AcceptanceOption(
            team=build_team_summary(team), refusal_message=refusal.message if refusal else None
        )
        for team, refusal in zip(teams, refusals, strict=True)
    ]


def get_own_half_failure(challenge: Challenge, user_id: UUID, now: datetime) -> bool | None:
    """Return None unless the latest acceptance has ended and `user_id` had a half in it."""
    if not challenge.acceptances or state.get_active_acceptance(challenge, now):
        return None
    acceptance = challenge.acceptances[-1]
    if user_id not in (challenge.captain_id, acceptance.captain_id):
        return None
    return any(half.payer_id == user_id for half in state.list_failed_halves(acceptance, now))


def build_challenge_response(
    transaction: Transaction, challenge: Challenge, user_id: UUID
) -> ChallengeResponse:
    [summary] = build_challenge_summaries(transaction, [challenge], user_id)
    is_poster = user_id == challenge.captain_id
    can_accept = summary.status == ChallengeStatus.OPEN and not is_poster
    options = list_acceptance_options(transaction, challenge, user_id) if can_accept else []
    return ChallengeResponse(
        **vars(summary),
        note=challenge.note,
        acceptance_options=options,
        has_own_half_failed=get_own_half_failure(challenge, user_id, transaction.now),
        mandate_status=challenge.mandate_status if is_poster else None,
    )
