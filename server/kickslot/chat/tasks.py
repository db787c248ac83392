from datetime import timedelta

from sqlalchemy import delete

from kickslot.chat.models import ChatPresence
from kickslot.core.jobs import run_periodically
from kickslot.core.runtime import Runtime

# A late heartbeat can still renew a presence during this period.
PRESENCE_RETENTION_PERIOD = timedelta(hours=1)


@run_periodically(interval_seconds=3600)
def purge_expired_presences(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        cutoff = transaction.now - PRESENCE_RETENTION_PERIOD
        transaction.session.execute(delete(ChatPresence).where(ChatPresence.expires_at < cutoff))
