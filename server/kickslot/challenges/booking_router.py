from uuid import UUID

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentUser
from kickslot.challenges.responses import build_challenge_summaries
from kickslot.challenges.schemas import ChallengeSummary
from kickslot.challenges.service import get_booking_challenge
from kickslot.core.runtime import AppRuntime

router = APIRouter(tags=["challenges", "bookings"])


@router.get("/bookings/{booking_id}/challenge")
def get_challenge_of_booking(
    booking_id: UUID, user: CurrentUser, runtime: AppRuntime
) -> ChallengeSummary:
    with runtime.begin_read() as transaction:
        challenge = get_booking_challenge(transaction, user.id, booking_id)
        return build_challenge_summaries(transaction, [challenge], user.id)[0]
