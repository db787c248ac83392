from fastapi import APIRouter

from kickslot.accounts import service
from kickslot.accounts.authentication import ClientAddress, CurrentUser, SignedInUser
from kickslot.accounts.email_codes import redeem_email_code, send_email_code
from kickslot.accounts.models import AuthSession, EmailCodePurpose, User
from kickslot.accounts.schemas import (
    AccountResponse,
    AccountUpdateRequest,
    AppConfigResponse,
    EmailCodeRequest,
    EmailSignInRequest,
    OnboardingRequest,
    SignInProvider,
    SignInResponse,
    SocialSignInRequest,
)
from kickslot.accounts.sessions import revoke_sessions
from kickslot.accounts.social_sign_in import redeem_sign_in_code
from kickslot.core.runtime import AppRuntime

router = APIRouter()


@router.get("/config", tags=["config"])
def get_app_config(runtime: AppRuntime) -> AppConfigResponse:
    settings = runtime.settings
    return AppConfigResponse(
        sign_in_providers=[
            SignInProvider(id=provider_id, name=provider.display_name)
            for provider_id, provider in settings.oidc_providers.items()
        ],
        terms_url=settings.terms_url,
        privacy_url=settings.privacy_url,
        support_url=settings.support_url,
    )


@router.post("/auth/email-codes", status_code=204)
def request_email_code(
    request: EmailCodeRequest, client_address: ClientAddress, runtime: AppRuntime
) -> None:
    send_email_code(runtime, request.email, EmailCodePurpose.SIGN_IN, client_address)


@router.post("/auth/email-sign-in")
def sign_in_with_email(request: EmailSignInRequest, runtime: AppRuntime) -> SignInResponse:
    redeem_email_code(runtime, request.email, EmailCodePurpose.SIGN_IN, request.code)
    with runtime.begin_transaction() as transaction:
        user = service.get_or_create_user(transaction, request.email)
        return service.sign_in_user(transaction, user)


@router.post("/auth/social-sign-in")
def sign_in_with_social_code(request: SocialSignInRequest, runtime: AppRuntime) -> SignInResponse:
    with runtime.begin_transaction() as transaction:
        user = redeem_sign_in_code(transaction, request.code, request.code_verifier)
        return service.sign_in_user(transaction, user)


@router.post("/auth/sign-out", status_code=204)
def sign_out(caller: SignedInUser, runtime: AppRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        revoke_sessions(transaction, AuthSession.id == caller.session_id)


@router.get("/me", tags=["account"])
def get_account(caller: SignedInUser, runtime: AppRuntime) -> AccountResponse:
    with runtime.begin_read() as transaction:
        return service.build_account_response(transaction.session.get_one(User, caller.id))


@router.post("/me/onboarding", tags=["account"])
def complete_onboarding(
    request: OnboardingRequest, caller: SignedInUser, runtime: AppRuntime
) -> AccountResponse:
    with runtime.begin_transaction() as transaction:
        user = transaction.session.get_one(User, caller.id, with_for_update={"key_share": True})
        service.onboard_user(transaction, user, request)
        return service.build_account_response(user)


# Whatever depends on the caller's region also has the "account" tag.
@router.patch("/me", tags=["account"])
def update_account(
    request: AccountUpdateRequest, caller: CurrentUser, runtime: AppRuntime
) -> AccountResponse:
    with runtime.begin_transaction() as transaction:
        user = transaction.session.get_one(User, caller.id)
        service.apply_account_update(transaction, user, request)
        return service.build_account_response(user)
