"""Turns a provider's claims into a single-use code, which only the requesting app can redeem."""

import hashlib
import hmac
import secrets
from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, select

from kickslot.accounts.models import SocialIdentity, SocialSignInCode, User
from kickslot.accounts.schemas import normalize_email
from kickslot.accounts.service import get_or_create_user
from kickslot.core.errors import InvalidRequestError
from kickslot.core.runtime import Runtime, Transaction

CODE_LIFETIME = timedelta(minutes=2)

Claims = Mapping[str, Any]


class UnverifiedEmailError(Exception):
    """The claims of a new identity have no valid `email` with a true `email_verified`."""


def get_verified_email(claims: Claims) -> str:
    # Some providers send the claim as a string.
    if claims.get("email_verified") not in (True, "true"):
        raise UnverifiedEmailError
    try:
        return normalize_email(str(claims.get("email")))
    except ValueError as error:
        raise UnverifiedEmailError from error


def get_or_create_identity(transaction: Transaction, claims: Claims) -> SocialIdentity:
    issuer, subject = claims["iss"], claims["sub"]
    transaction.acquire_lock(f"social_identity:{issuer}:{subject}")
    identity = transaction.session.scalar(
        select(SocialIdentity).filter_by(issuer=issuer, subject=subject)
    )
    if identity is None:
        user = get_or_create_user(transaction, get_verified_email(claims))
        identity = SocialIdentity(
            created_at=transaction.now, user_id=user.id, issuer=issuer, subject=subject
        )
        transaction.session.add(identity)
    return identity


def hash_sign_in_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def issue_sign_in_code(runtime: Runtime, claims: Claims, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    with runtime.begin_transaction() as transaction:
        transaction.session.add(
            SocialSignInCode(
                created_at=transaction.now,
                user_id=get_or_create_identity(transaction, claims).user_id,
                code_hash=hash_sign_in_code(code),
                code_challenge=code_challenge,
                expires_at=transaction.now + CODE_LIFETIME,
            )
        )
    return code


def redeem_sign_in_code(transaction: Transaction, code: str, code_verifier: str) -> User:
    """A wrong `code_verifier` rolls the deletion back, so an interceptor cannot spoil the code."""
    row = transaction.session.execute(
        delete(SocialSignInCode)
        .where(
            SocialSignInCode.code_hash == hash_sign_in_code(code),
            SocialSignInCode.expires_at > transaction.now,
        )
        .returning(SocialSignInCode.user_id, SocialSignInCode.code_challenge)
    ).first()
    code_challenge = create_s256_code_challenge(code_verifier)
    if row is None or not hmac.compare_digest(row.code_challenge, code_challenge):
        raise InvalidRequestError("sign_in_expired", "That sign-in has expired. Try again.")
    return transaction.session.get_one(User, row.user_id)
