from datetime import timedelta

from sqlalchemy import delete

from kickslot.accounts.models import AuthSession, EmailCode, SocialSignInCode
from kickslot.accounts.sessions import revoke_sessions
from kickslot.core.jobs import run_periodically
from kickslot.core.runtime import Runtime


@run_periodically(interval_seconds=600)
def purge_expired_credentials(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        # An expired code counts toward its address's limit for one hour.
        purge_time = transaction.now - timedelta(hours=1)
        transaction.session.execute(delete(EmailCode).where(EmailCode.created_at < purge_time))
        transaction.session.execute(
            delete(SocialSignInCode).where(SocialSignInCode.expires_at <= transaction.now)
        )
        revoke_sessions(transaction, AuthSession.expires_at <= transaction.now)
