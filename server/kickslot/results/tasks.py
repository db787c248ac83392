from sqlalchemy import select

from kickslot.core.errors import ApiError
from kickslot.core.jobs import run_periodically
from kickslot.core.runtime import Runtime
from kickslot.results.confirmation import process_report_deadline
from kickslot.results.models import ResultReport


@run_periodically(interval_seconds=30)
def confirm_unanswered_reports(runtime: Runtime) -> None:
    with runtime.begin_read() as transaction:
        match_ids = transaction.session.scalars(
            select(ResultReport.match_id).where(ResultReport.confirms_at <= transaction.now)
        ).all()
    for match_id in match_ids:
        try:
            with runtime.begin_transaction() as transaction:
                process_report_deadline(transaction, match_id)
        except ApiError as error:
            # The tournament or the fixture has changed since the report.
            with runtime.begin_transaction() as transaction:
                process_report_deadline(transaction, match_id, failure_message=error.message)
