from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, delete

from kickslot.accounts.models import AuthSession, User
from kickslot.core.errors import ForbiddenError, UnauthorizedError
from kickslot.core.runtime import Transaction
from kickslot.core.settings import Settings
from kickslot.realtime.service import SESSION_REVOKED_EVENT, get_session_channel, publish_event

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


def load_token_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, TOKEN_ALGORITHM)


def encode_token(settings: Settings, session_id: UUID) -> str:
    """The token has no `exp` claim: its session row holds the expiry."""
    key = load_token_key(settings.token_secret.get_secret_value())
    return jwt.encode({"sid": str(session_id)}, key, TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    return verify_token(settings.token_secret.get_secret_value(), token)


@lru_cache(maxsize=10_000)
def verify_token(secret: str, token: str) -> UUID:
    """Caches valid signatures only. Every request still reads the session row."""
    key = load_token_key(secret)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sid"])


def start_session(
    transaction: Transaction, user: User, lifetime: timedelta = SESSION_LIFETIME
) -> str:
    """Return the bearer token of a new session."""
    if user.suspended_at:
        raise ForbiddenError("suspended", "This account is suspended. Contact support.")
    auth_session = AuthSession(
        created_at=transaction.now, user_id=user.id, expires_at=transaction.now + lifetime
    )
    transaction.session.add(auth_session)
    transaction.session.flush()
    return encode_token(transaction.settings, auth_session.id)


def revoke_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, and close their sockets."""
    session_ids = transaction.session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.id)
    )
    publish_event(transaction, map(get_session_channel, session_ids), SESSION_REVOKED_EVENT)
