from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, selectinload

from kickslot.bookings.models import SECURED_STATUSES, Booking
from kickslot.campaigns.banners import count_owner_events
from kickslot.campaigns.models import BannerEventKind
from kickslot.core.clock import convert_to_local
from kickslot.core.runtime import Transaction
from kickslot.dashboard.months import add_months, get_day_start
from kickslot.dashboard.occupancy import compute_occupancy
from kickslot.dashboard.schemas import MonthStatistics, TodayBooking
from kickslot.front_desk.customers import CUSTOMER_NAME, IS_WEEKLY
from kickslot.venues.models import Complex, Field
from kickslot.venues.service import compute_average_rating
from kickslot.venues.slots import ONE_DAY, get_local_date, list_day_slots


def compute_month_statistics(
    transaction: Transaction, complex_: Complex, month: date
) -> MonthStatistics:
    fields = transaction.session.scalars(select(Field).filter_by(complex_id=complex_.id)).all()
    event_counts = count_owner_events(transaction, complex_.owner_id, month, add_months(month, 1))
    return MonthStatistics(
        occupancy=compute_occupancy(transaction, complex_, fields, month),
        rating=compute_average_rating(
            sum(field.rating_total for field in fields), sum(field.rating_count for field in fields)
        ),
        impressions=event_counts[BannerEventKind.IMPRESSION],
        taps=event_counts[BannerEventKind.TAP],
    )


def list_today_bookings(transaction: Transaction, complex_: Complex) -> list[TodayBooking]:
    """Today runs from local midnight to the next, or to closing time if that is later."""
    time_zone = complex_.time_zone
    today = get_local_date(transaction.now, time_zone)
    slot_ends = [slot.end for slot in list_day_slots(complex_.opening_hours, time_zone, today)]
    rows = transaction.session.execute(
        select(Booking, CUSTOMER_NAME, IS_WEEKLY)
        .join(Field)
        .options(contains_eager(Booking.field), selectinload(Booking.payments))
        .where(
            Field.complex_id == complex_.id,
            Booking.status.in_(SECURED_STATUSES),
            Booking.end > get_day_start(today, time_zone),
            Booking.start < max([get_day_start(today + ONE_DAY, time_zone), *slot_ends]),
        )
        .order_by(Booking.start, Field.name)
    )
    return [
        TodayBooking(
            id=booking.id,
            start=convert_to_local(booking.start, time_zone),
            customer_name=customer_name,
            field_name=booking.field.name,
            is_weekly=is_weekly,
            is_finished=booking.end <= transaction.now,
            balance=booking.balance,
        )
        for booking, customer_name, is_weekly in rows
    ]
