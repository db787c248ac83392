"""Deletes an account in one transaction. The `users` row stays, without an identity."""

from uuid import UUID

from sqlalchemy import delete, select, update

from kickslot.accounts.email_codes import redeem_email_code
from kickslot.accounts.models import AuthSession, EmailCode, EmailCodePurpose, Role, User
from kickslot.accounts.sessions import revoke_sessions
from kickslot.challenges.lifecycle import cancel_user_challenges
from kickslot.core.runtime import Runtime, Transaction
from kickslot.guests.publishing import leave_vacancies
from kickslot.privacy import withdrawal
from kickslot.privacy.preview import require_no_blockers
from kickslot.privacy.redaction import redact_identifiers, redact_names
from kickslot.privacy.user_data import USER_DATA, Treatment

KEPT_USER_COLUMNS = ("onboarded_at", "suspended_at")


def apply_treatments(transaction: Transaction, user_id: UUID) -> None:
    for data in USER_DATA:
        model, is_user_row = data.column.class_, data.column == user_id
        if data.treatment == Treatment.DELETE:
            transaction.session.execute(delete(model).where(is_user_row))
        elif data.overwritten:
            transaction.session.execute(update(model).where(is_user_row).values(**data.overwritten))


def anonymise_user(transaction: Transaction, user: User) -> None:
    """Nullable columns are cleared by default, which covers profile columns added later."""
    for column in User.__table__.c:
        if column.nullable and column.name not in KEPT_USER_COLUMNS:
            setattr(user, column.name, None)
    # The .invalid domain is reserved, so this address can never sign in or receive mail.
    user.email = f"{user.id}@deleted.invalid"
    if user.role == Role.ADMIN:
        user.role = Role.PLAYER
    user.deleted_at = transaction.now


def erase_account(transaction: Transaction, user: User) -> None:
    redact_identifiers(transaction, user)
    # Under these locks no payment can confirm a booking between the check and the commit.
    withdrawal.lock_affected_fields(transaction, user.id)
    require_no_blockers(transaction, user)
    cancel_user_challenges(transaction, user.id)
    withdrawal.delete_draft_tournaments(transaction, user)
    withdrawal.cancel_own_holds(transaction, user.id)
    withdrawal.close_owned_fields(transaction, user.id)
    # Redaction finds its rows through the captaincies and line-ups, so it precedes their end.
    redact_names(transaction, user)
    withdrawal.leave_teams(transaction, user.id)
    leave_vacancies(transaction, user.id)
    withdrawal.leave_upcoming_matches(transaction, user.id)
    revoke_sessions(transaction, AuthSession.user_id == user.id)
    # Waits for the transactions that are inserting rows for `user`, so that those are treated too.
    transaction.session.execute(select(User.id).filter_by(id=user.id).with_for_update())
    apply_treatments(transaction, user.id)
    anonymise_user(transaction, user)


def delete_account_with_code(runtime: Runtime, email: str, code: str) -> None:
    """An `email` without an account is not an error, and its codes are erased too."""
    redeem_email_code(runtime, email, EmailCodePurpose.ACCOUNT_DELETION, code)
    with runtime.begin_transaction() as transaction:
        transaction.acquire_lock(f"account_deletion:{email}")
        if user := transaction.session.scalar(select(User).where(User.email == email)):
            erase_account(transaction, user)
        transaction.session.execute(delete(EmailCode).where(EmailCode.email == email))
