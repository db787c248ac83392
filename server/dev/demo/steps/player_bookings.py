"""The test login's own bookings, and a block."""

from random import Random

from dev.demo.bookings import add_paid_booking
from dev.demo.lookups import get_region, get_user, list_fields
from dev.demo.schedule import find_free_slot
from dev.factories import add_entity
from kickslot.core.runtime import Transaction
from kickslot.payments.models import PaymentKind
from kickslot.venues.models import Block

ORDER = 30

# Index of the field, days from today, hour, and how it was paid.
BOOKINGS = [
    (0, 3, 19, PaymentKind.DEPOSIT),
    (7, 8, 20, PaymentKind.FULL),
    (0, -4, 19, PaymentKind.DEPOSIT),
    (4, -11, 21, PaymentKind.FULL),
]


def add_demo_data(transaction: Transaction, random: Random) -> None:
    fields = list_fields(transaction, get_region(transaction, "Madrid North"))
    player = get_user(transaction, "dani")
    for field_index, day_offset, hour, kind in BOOKINGS:
        slot = find_free_slot(transaction, fields[field_index], day_offset, hour)
        add_paid_booking(transaction, fields[field_index], [slot], player.id, kind)
    slot = find_free_slot(transaction, fields[0], day_offset=1, hour=22)
    block = {"field_id": fields[0].id, "start": slot.start, "end": slot.end, "reason": "Net repair"}
    add_entity(transaction, Block, block)
