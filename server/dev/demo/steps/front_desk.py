"""The demo owner's phone and weekly customers, from today on."""

from random import Random

from dev.demo.lookups import get_region, list_fields
from dev.demo.schedule import list_slots
from dev.demo.steps.venues import DEMO_OWNER_COMPLEX
from dev.factories import add_entity
from kickslot.bookings.models import Booking, BookingSource
from kickslot.bookings.owner_entries import create_owner_booking, find_conflict
from kickslot.core.runtime import Transaction
from kickslot.front_desk.models import Reservation
from kickslot.venues.models import Field

ORDER = 70

SERIES_WEEK_COUNT = 10
# Name, index of the field, days from today, hour, number of weeks, and the agreed price.
CUSTOMERS = [
    ("Old Boots", 1, 0, 22, SERIES_WEEK_COUNT, 5500),
    ("Sergio Marín", 2, 0, 23, 1, None),
    ("Canal United", 0, 0, 17, 1, None),
    ("Los Pinos FC", 0, 1, 20, SERIES_WEEK_COUNT, 11000),
    ("Lucía Herrero", 2, 1, 17, 1, None),
    ("Colegio San Agustín", 1, 1, 10, SERIES_WEEK_COUNT, 4000),
    ("Peña Atlética", 2, 2, 21, SERIES_WEEK_COUNT, None),
    ("Andrés Pardo", 1, 3, 19, 1, None),
    ("Oficina Castellana", 0, 4, 14, SERIES_WEEK_COUNT, 9000),
    ("Nuria Campos", 2, 5, 18, 1, None),
    ("Las Leonas", 1, 6, 20, SERIES_WEEK_COUNT, None),
]


def add_weekly_bookings(
    transaction: Transaction, field: Field, day_offsets: range, hour: int, price: int | None
) -> list[Booking]:
    """Skips the dates that have ended or are taken."""
    return [
        create_owner_booking(
            transaction, field, slot.start, slot.end, BookingSource.FRONT_DESK, price
        )
        for day_offset in day_offsets
        for slot in list_slots(transaction, field, day_offset)
        if slot.hour == hour and not find_conflict(transaction, field, slot.start, slot.end)
    ]


def add_demo_data(transaction: Transaction, random: Random) -> None:
    region_fields = list_fields(transaction, get_region(transaction, "Madrid North"))
    fields = [field for field in region_fields if field.complex.name == DEMO_OWNER_COMPLEX]
    for name, field_index, day_offset, hour, week_count, price in CUSTOMERS:
        field = fields[field_index]
        day_offsets = range(day_offset, day_offset + 7 * week_count, 7)
        values = {
            "complex_id": field.complex_id,
            "customer_name": name,
            "customer_phone": f"+34 600 000 {random.randrange(100, 1000)}",
            "is_weekly": week_count > 1,
            "bookings": add_weekly_bookings(transaction, field, day_offsets, hour, price),
        }
        add_entity(transaction, Reservation, values)
