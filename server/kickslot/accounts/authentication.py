"""Dependencies that identify the caller."""

from dataclasses import dataclass
from datetime import datetime
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from kickslot.accounts.models import AuthSession, Role, User
from kickslot.accounts.sessions import decode_token
from kickslot.core.errors import ForbiddenError, UnauthorizedError
from kickslot.core.runtime import Runtime

CALLER_STATEMENT = (
    select(User.id, User.role, User.region_id, AuthSession.expires_at)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
    # A sign-in that raced with the suspension can leave a session behind.
    .where(User.suspended_at.is_(None))
)


@dataclass(frozen=True)
class Caller:
    """A signed-in user, who may not have finished onboarding."""

    id: UUID
    session_id: UUID
    session_expires_at: datetime
    role: Role
    region_id: UUID | None


@dataclass(frozen=True)
class OnboardedCaller(Caller):
    region_id: UUID


async def authenticate_token(runtime: Runtime, token: str) -> Caller:
    session_id = decode_token(runtime.settings, token)
    parameters = {"session_id": session_id, "now": runtime.adapters.clock.get_time()}
    async with runtime.async_read_pool.connect() as connection:
        row = (await connection.execute(CALLER_STATEMENT, parameters)).first()
    if row is None:
        raise UnauthorizedError
    user_id, role, region_id, expires_at = row
    return Caller(user_id, session_id, expires_at, role, region_id)


async def get_caller(
    request: Request,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Caller:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(request.app.state.runtime, credentials.credentials)


SignedInUser = Annotated[Caller, Depends(get_caller)]


async def get_onboarded_caller(caller: SignedInUser) -> OnboardedCaller:
    if caller.region_id is None:
        raise ForbiddenError("onboarding_required", "Finish signing up first.")
    return OnboardedCaller(**vars(caller))


CurrentUser = Annotated[OnboardedCaller, Depends(get_onboarded_caller)]


async def get_owner_caller(caller: CurrentUser) -> OnboardedCaller:
    if caller.role != Role.OWNER:
        raise ForbiddenError("owner_required", "Only field owners can do that.")
    return caller


CurrentOwner = Annotated[OnboardedCaller, Depends(get_owner_caller)]


async def get_client_address(request: Request) -> str:
    """Return the key of per-client rate limits. An IPv6 client controls a whole /64 network."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]
