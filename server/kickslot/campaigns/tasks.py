from datetime import timedelta

from sqlalchemy import delete

from kickslot.campaigns.models import BannerEvent
from kickslot.core.jobs import run_periodically
from kickslot.core.runtime import Runtime


@run_periodically(interval_seconds=3600)
def purge_banner_events(runtime: Runtime) -> None:
    """Delete who saw which banner once that day has ended in every time zone. The counts stay."""
    with runtime.begin_transaction() as transaction:
        earliest_open_day = transaction.now.date() - timedelta(days=1)
        transaction.session.execute(delete(BannerEvent).where(BannerEvent.day < earliest_open_day))
