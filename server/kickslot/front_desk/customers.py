"""Who a booking is for, as SQL expressions for a statement that selects from `Booking`."""

from typing import Any

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import InstrumentedAttribute

from kickslot.accounts.models import User
from kickslot.accounts.service import DELETED_USER_NAME
from kickslot.bookings.models import Booking, BookingSource
from kickslot.front_desk.models import Reservation, reservation_bookings
from kickslot.teams.models import Team


def select_reservation_column(column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    return (
        select(column)
        .join(reservation_bookings, reservation_bookings.c.reservation_id == Reservation.id)
        .where(reservation_bookings.c.booking_id == Booking.id)
        .correlate(Booking)
        .scalar_subquery()
    )


TEAM_NAME = (
    select(Team.name)
    .where(Team.id == Booking.team_id, Team.hidden_at.is_(None))
    .correlate(Booking)
    .scalar_subquery()
)
BOOKER_NICKNAME = (
    select(User.nickname)
    .where(User.id == Booking.booker_id, User.deleted_at.is_(None))
    .correlate(Booking)
    .scalar_subquery()
)
CUSTOMER_NAME: ColumnElement[str] = func.coalesce(
    select_reservation_column(Reservation.customer_name),
    TEAM_NAME,
    BOOKER_NICKNAME,
    case((Booking.source == BookingSource.FIXTURE, "Tournament match"), else_=DELETED_USER_NAME),
)
IS_WEEKLY: ColumnElement[bool] = func.coalesce(
    select_reservation_column(Reservation.is_weekly), False
)
