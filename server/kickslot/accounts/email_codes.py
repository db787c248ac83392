import hmac
import secrets
from datetime import timedelta

from limits import RateLimitItemPerHour
from sqlalchemy import func, select, update

from kickslot.accounts.models import EmailCode, EmailCodePurpose
from kickslot.core.email import Email
from kickslot.core.errors import InvalidFieldError, RateLimitError
from kickslot.core.rate_limits import enforce_rate_limit
from kickslot.core.runtime import Runtime, Transaction
from kickslot.core.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_CODES_PER_HOUR = 5
CODE_INSTRUCTIONS = {
    EmailCodePurpose.SIGN_IN: "Enter this code in Kickslot to sign in",
    EmailCodePurpose.ACCOUNT_DELETION: "Enter this code to delete your Kickslot account for good",
}


def hash_code(settings: Settings, email: str, code: str) -> str:
    key = settings.token_secret.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def create_email_code(transaction: Transaction, email: str, purpose: EmailCodePurpose) -> str:
    """Create a code, and expire the earlier ones of `email` for `purpose`."""
    session, now = transaction.session, transaction.now
    transaction.acquire_lock(f"email_codes:{email}")
    recent_code_count = session.execute(
        select(func.count()).where(
            EmailCode.email == email, EmailCode.created_at > now - timedelta(hours=1)
        )
    ).scalar_one()
    if recent_code_count >= MAX_CODES_PER_HOUR:
        raise RateLimitError("You can ask for 5 codes an hour. Try again later.")
    session.execute(
        update(EmailCode)
        .where(EmailCode.email == email, EmailCode.purpose == purpose, EmailCode.expires_at > now)
        .values(expires_at=now)
    )
    code = f"{secrets.randbelow(10**6):06}"
    session.add(
        EmailCode(
            created_at=now,
            email=email,
            purpose=purpose,
            code_hash=hash_code(transaction.settings, email, code),
            expires_at=now + CODE_LIFETIME,
        )
    )
    return code


def send_email_code(
    runtime: Runtime, email: str, purpose: EmailCodePurpose, client_address: str
) -> None:
    """Sends the email directly, because an outbox row would store the code in plain text."""
    limit = RateLimitItemPerHour(runtime.settings.email_codes_per_client_hour)
    enforce_rate_limit(
        runtime,
        limit,
        f"email_codes:{client_address}",
        f"This network can ask for {limit.amount} codes an hour. Try again later.",
    )
    with runtime.begin_transaction() as transaction:
        code = create_email_code(transaction, email, purpose)
    text = (
        f"{CODE_INSTRUCTIONS[purpose]}: {code}\n"
        "It works once, for 10 minutes. If you didn't ask for it, ignore this email."
    )
    runtime.adapters.email_sender.send_email(Email(email, f"{code} is your Kickslot code", text))


def redeem_email_code(runtime: Runtime, email: str, purpose: EmailCodePurpose, code: str) -> None:
    """Uses a transaction of its own, so that a wrong attempt is committed before the error."""
    with runtime.begin_transaction() as transaction:
        email_code = transaction.session.scalar(
            select(EmailCode)
            .where(
                EmailCode.email == email,
                EmailCode.purpose == purpose,
                EmailCode.expires_at > transaction.now,
                EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
            )
            .with_for_update()
        )
        if email_code is None:
            raise InvalidFieldError("code", "That code has expired. Ask for a new one.")
        is_correct = hmac.compare_digest(
            email_code.code_hash, hash_code(runtime.settings, email, code)
        )
        # A used code has no attempts left, which no concurrent transaction's clock can misread.
        email_code.attempt_count = MAX_ATTEMPT_COUNT if is_correct else email_code.attempt_count + 1
    if not is_correct:
        raise InvalidFieldError("code", "That code isn't right. Check the latest email.")
