"""Closing users' reports."""

from uuid import UUID

from sqlalchemy import update

from kickslot.core.runtime import Transaction
from kickslot.safety.models import Report, ReportStatus


def close_reports(transaction: Transaction, target_id: UUID, status: ReportStatus) -> None:
    """Give every open report about `target_id` the same decision."""
    transaction.session.execute(
        update(Report)
        .where(Report.target_id == target_id, Report.status == ReportStatus.OPEN)
        .values(status=status, decided_at=transaction.now)
    )
