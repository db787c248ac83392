from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kickslot.accounts.authentication import CurrentUser
from kickslot.bookings.schemas import SlotRangeRequest
from kickslot.challenges import lifecycle, mandates, posting, service
from kickslot.challenges.acceptances import start_acceptance
from kickslot.challenges.halves import submit_half
from kickslot.challenges.models import Challenge
from kickslot.challenges.responses import build_challenge_response, build_challenge_summaries
from kickslot.challenges.schemas import (
    AcceptanceRequest,
    ChallengeQuote,
    ChallengeRequest,
    ChallengeResponse,
    ChallengeSummary,
    MandateResponse,
    MandateState,
    NearbyChallengeQuery,
)
from kickslot.challenges.state import find_own_half
from kickslot.core.errors import ConflictError
from kickslot.core.pagination import Page, PageQuery, fetch_page
from kickslot.core.runtime import AppRuntime, Runtime
from kickslot.payments.models import Payment
from kickslot.payments.schemas import PaymentResponse
from kickslot.payments.service import build_payment_response

NOTHING_TO_PAY = ("nothing_to_pay", "There's nothing for you to pay on this challenge.")

router = APIRouter(prefix="/challenges")


@router.post("", status_code=201, tags=["challenges", "bookings"])
def create_challenge(
    request: ChallengeRequest, user: CurrentUser, runtime: AppRuntime
) -> ChallengeResponse:
    with runtime.begin_transaction() as transaction:
        challenge = posting.post_challenge(transaction, user.id, request)
        return build_challenge_response(transaction, challenge, user.id)


@router.get("", tags=["challenges", "account"])
def list_nearby_challenges(
    query: Annotated[NearbyChallengeQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[ChallengeSummary]:
    """The open challenges of the caller's region, earliest kick-off first."""
    with runtime.begin_read() as transaction:
        challenges, next_cursor = fetch_page(
            transaction.session,
            service.select_nearby_challenges(user.id, user.region_id, query, transaction.now),
            query,
            [Challenge.posted_start, Challenge.id],
        )
        items = build_challenge_summaries(transaction, challenges, user.id)
    return Page(items=items, next_cursor=next_cursor)


@router.get("/mine", tags=["challenges", "bookings"])
def list_my_challenges(
    query: Annotated[PageQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> Page[ChallengeSummary]:
    """The challenges of the caller's teams, newest first."""
    with runtime.begin_read() as transaction:
        challenges, next_cursor = fetch_page(
            transaction.session,
            service.select_challenges().where(service.build_own_condition(user.id)),
            query,
            [Challenge.created_at, Challenge.id],
            is_descending=True,
        )
        items = build_challenge_summaries(transaction, challenges, user.id)
    return Page(items=items, next_cursor=next_cursor)


@router.get("/quote", tags=["fields"])
def get_challenge_quote(
    query: Annotated[SlotRangeRequest, Query()], user: CurrentUser, runtime: AppRuntime
) -> ChallengeQuote:
    """The amounts of a challenge at the field's current prices. It holds nothing."""
    with runtime.begin_read() as transaction:
        return posting.quote_challenge(transaction, query)


@router.get("/{challenge_id}", tags=["challenges", "bookings", "teams"])
def get_challenge(challenge_id: UUID, user: CurrentUser, runtime: AppRuntime) -> ChallengeResponse:
    with runtime.begin_read() as transaction:
        challenge = service.get_visible_challenge(transaction, user.id, challenge_id)
        return build_challenge_response(transaction, challenge, user.id)


def open_half(runtime: Runtime, challenge_id: UUID, payment_id: UUID) -> PaymentResponse:
    if submit_half(runtime, challenge_id, payment_id) is None:
        raise ConflictError(*NOTHING_TO_PAY)
    with runtime.begin_read() as transaction:
        booking = transaction.session.get_one(Challenge, challenge_id).booking
        half = transaction.session.get_one(Payment, payment_id)
        return build_payment_response(half, booking.time_zone)


@router.post("/{challenge_id}/accept", tags=["challenges", "bookings"])
def accept_challenge(
    challenge_id: UUID, request: AcceptanceRequest, user: CurrentUser, runtime: AppRuntime
) -> PaymentResponse:
    """Returns the checkout of the accepting team's half."""
    with runtime.begin_transaction() as transaction:
        acceptance = start_acceptance(transaction, challenge_id, user.id, request.team_id)
        payment_id = acceptance.opponent_payment_id
    return open_half(runtime, challenge_id, payment_id)


@router.post("/{challenge_id}/payment", tags=["challenges", "bookings"])
def pay_challenge_half(
    challenge_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> PaymentResponse:
    """Returns the caller's half of the current acceptance, with its checkout."""
    with runtime.begin_read() as transaction:
        challenge = service.get_visible_challenge(transaction, user.id, challenge_id)
        half = find_own_half(challenge, user.id, transaction.now)
    if half is None:
        raise ConflictError(*NOTHING_TO_PAY)
    return open_half(runtime, challenge_id, half.id)


@router.post("/{challenge_id}/cancel", tags=["challenges", "bookings"])
def cancel_challenge(
    challenge_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> ChallengeResponse:
    """Before confirmation, the poster cancels and the accepting captain withdraws."""
    with runtime.begin_transaction() as transaction:
        challenge = lifecycle.lock_challenge(transaction, challenge_id)
        lifecycle.cancel_participation(transaction, challenge, user.id)
        return build_challenge_response(transaction, challenge, user.id)


@router.post("/{challenge_id}/mandate")
def create_challenge_mandate(
    challenge_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> MandateResponse:
    return MandateResponse(url=mandates.open_mandate_page(runtime, user.id, challenge_id))


@router.post("/{challenge_id}/mandate/refresh")
def refresh_challenge_mandate(
    challenge_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> MandateState:
    """Ask the processor whether the poster has authorised the charge."""
    return MandateState(status=mandates.reconcile_mandate(runtime, user.id, challenge_id))
