from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import select

from dev.factories import issue_fixed_token
from kickslot.accounts.models import Role
from kickslot.accounts.schemas import EmailAddress, OnboardingRequest, SignInResponse
from kickslot.accounts.service import build_account_response, get_or_create_user, onboard_user
from kickslot.core.errors import require_found
from kickslot.core.runtime import AppRuntime
from kickslot.core.schemas import RequestModel
from kickslot.regions.models import Region

router = APIRouter()


class DevSignInRequest(RequestModel):
    email: EmailAddress
    onboarded: bool = False
    # These apply with `onboarded`, to an account that is not onboarded yet.
    role: Literal[Role.PLAYER, Role.OWNER] = Role.PLAYER
    username: str | None = None
    nickname: str | None = None
    region_id: UUID | None = None


@router.post("/dev/sign-in")
def sign_in_without_code(request: DevSignInRequest, runtime: AppRuntime) -> SignInResponse:
    with runtime.begin_transaction() as transaction:
        user = get_or_create_user(transaction, request.email)
        if request.onboarded:
            region_id = request.region_id or transaction.session.scalar(
                select(Region.id).order_by(Region.created_at, Region.name).limit(1)
            )
            onboarding = OnboardingRequest(
                username=request.username or f"user_{uuid4().hex[:8]}",
                nickname=request.nickname or request.email.partition("@")[0][:40].title(),
                role=request.role,
                region_id=require_found(region_id, "region"),
                accepts_terms=True,
                confirms_age=True,
            )
            onboard_user(transaction, user, onboarding)
        token = issue_fixed_token(transaction, user)
        return SignInResponse(token=token, user=build_account_response(user))
