"""What occupies a field during a period."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    and_,
    bindparam,
    exists,
    or_,
    select,
)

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


PERIOD_PARAMETERS: tuple[BindParameter[Any], ...] = (
    bindparam("field_id"),
    bindparam("start"),
    bindparam("end"),
)
OVERLAPPING_BOOKINGS_STATEMENT = (
    select(Booking)
    .where(build_overlap_condition(Booking, *PERIOD_PARAMETERS))
    .where(build_active_condition(bindparam("now")))
    .order_by(Booking.start)
)
IS_BLOCKED_STATEMENT = select(exists().where(build_overlap_condition(Block, *PERIOD_PARAMETERS)))


def list_overlapping_bookings(
    transaction: Transaction, field_id: UUID, start: datetime, end: datetime
) -> list[Booking]:
    parameters = {"field_id": field_id, "start": start, "end": end, "now": transaction.now}
    return list(transaction.session.scalars(OVERLAPPING_BOOKINGS_STATEMENT, parameters))


def is_blocked(transaction: Transaction, field_id: UUID, start: datetime, end: datetime) -> bool:
    parameters = {"field_id": field_id, "start": start, "end": end}
    return transaction.session.scalars(IS_BLOCKED_STATEMENT, parameters).one()
