from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.models import Role, User
from kickslot.accounts.schemas import (
    AccountResponse,
    AccountUpdateRequest,
    OnboardingRequest,
    SignInResponse,
    UserSummary,
)
from kickslot.accounts.sessions import start_session
from kickslot.core.errors import InvalidFieldError
from kickslot.core.runtime import Transaction
from kickslot.media.service import build_optional_image_response, require_own_image
from kickslot.regions.service import build_region_response, get_chosen_region

DELETED_USER_NAME = "Former player"


def get_or_create_user(transaction: Transaction, email: str) -> User:
    """`email` must be normalized and verified."""
    transaction.session.execute(
        insert(User).values(created_at=transaction.now, email=email).on_conflict_do_nothing()
    )
    return transaction.session.scalars(select(User).where(User.email == email)).one()


def sign_in_user(transaction: Transaction, user: User) -> SignInResponse:
    return SignInResponse(token=start_session(transaction, user), user=build_account_response(user))


def onboard_user(transaction: Transaction, user: User, request: OnboardingRequest) -> None:
    """A repeated request changes nothing, so that a retry is safe and the role is chosen once."""
    if user.onboarded_at:
        return
    transaction.acquire_lock(f"username:{request.username}")
    if transaction.session.scalar(select(exists().where(User.username == request.username))):
        raise InvalidFieldError("username", "That username is taken. Try another.")
    user.region = get_chosen_region(transaction, request.region_id)
    user.username = request.username
    user.nickname = request.nickname
    user.onboarded_at = transaction.now
    if user.role != Role.ADMIN:
        user.role = request.role


def apply_account_update(
    transaction: Transaction, user: User, request: AccountUpdateRequest
) -> None:
    if request.nickname:
        user.nickname = request.nickname
    if request.region_id:
        user.region = get_chosen_region(transaction, request.region_id)
    if request.photo_id:
        require_own_image(transaction, user.id, request.photo_id, "photoId")
    for name in request.model_fields_set & {"photo_id", "position", "foot", "bio"}:
        setattr(user, name, getattr(request, name) or None)


def build_account_response(user: User) -> AccountResponse:
    return AccountResponse(
        id=user.id,
        email=user.email,
        username=user.username,
        nickname=user.nickname,
        role=user.role,
        photo=build_optional_image_response(user.photo_id),
        position=user.position,
        foot=user.foot,
        bio=user.bio,
        region=build_region_response(user.region) if user.region else None,
        is_onboarded=user.onboarded_at is not None,
    )


def lock_undeleted_user_ids(transaction: Transaction, user_ids: Iterable[UUID]) -> list[UUID]:
    """Return `user_ids` in order, less deleted accounts. FOR KEY SHARE makes a deletion wait."""
    statement = (
        select(User.id)
        .where(User.id.in_(user_ids), User.deleted_at.is_(None))
        .order_by(User.id)
        .with_for_update(read=True, key_share=True)
    )
    return list(transaction.session.scalars(statement))


def get_display_name(user: User) -> str:
    return user.nickname or DELETED_USER_NAME


def build_user_summary(user: User) -> UserSummary:
    return UserSummary(
        id=user.id,
        username=user.username,
        nickname=get_display_name(user),
        photo=build_optional_image_response(user.photo_id),
    )
