"""What occupies a field during a period."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_, select

from kickslot.bookings.models import SECURED_STATUSES, Booking
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Block

Time = datetime | SQLColumnExpression[datetime]


def build_overlap_condition(
    model: type[Booking] | type[Block],
    field_id: UUID | SQLColumnExpression[UUID],
    start: Time,
    end: Time,
) -> ColumnElement[bool]:
    return and_(model.field_id == field_id, model.end > start, model.start < end)


def build_active_condition(now: Time) -> ColumnElement[bool]:
    """An overdue hold reads as free, whether or not a job has released it."""
    # Unlike `in_`, this is not expanded again at each execution.
    secured_conditions = [Booking.status == status for status in SECURED_STATUSES]
    return or_(*secured_conditions, Booking.hold_expires_at > now)


def list_overlapping_bookings(
    transaction: Transaction, field_id: UUID, start: datetime, end: datetime
) -> list[Booking]:
    statement = select(Booking).where(
        build_overlap_condition(Booking, field_id, start, end),
        build_active_condition(transaction.now),
    )
    return list(transaction.session.scalars(statement.order_by(Booking.start)))


def is_blocked(transaction: Transaction, field_id: UUID, start: datetime, end: datetime) -> bool:
    statement = select(exists().where(build_overlap_condition(Block, field_id, start, end)))
    return transaction.session.scalars(statement).one()
