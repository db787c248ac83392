"""Fills the remaining slots last, so that the other steps get the times they ask for."""

from random import Random

from sqlalchemy import select

from dev.demo.bookings import add_paid_booking
from dev.demo.lookups import list_fields, list_players
from dev.demo.schedule import sample_free_slots
from kickslot.core.runtime import Transaction
from kickslot.payments.models import PaymentKind
from kickslot.regions.models import Region
from kickslot.venues.slots import GRID_DAY_COUNT, Slot

ORDER = 90

TEST_LOGIN_USERNAMES = ("dani", "marta")
PAYMENT_KINDS = (PaymentKind.DEPOSIT, PaymentKind.DEPOSIT, PaymentKind.FULL)


def compute_booking_probability(day_offset: int, slot: Slot) -> float:
    return (0.6 if 18 <= slot.hour <= 21 else 0.08) * (1 - day_offset / (GRID_DAY_COUNT + 2))


def add_demo_data(transaction: Transaction, random: Random) -> None:
    session = transaction.session
    for region in session.scalars(select(Region).order_by(Region.name)).all():
        players = list_players(transaction, region)
        booker_ids = [
            player.id for player in players if player.username not in TEST_LOGIN_USERNAMES
        ]
        for field in list_fields(transaction, region):
            for slot in sample_free_slots(
                transaction, field, range(GRID_DAY_COUNT), compute_booking_probability, random
            ):
                booker_id, kind = random.choice(booker_ids), random.choice(PAYMENT_KINDS)
                add_paid_booking(transaction, field, [slot], booker_id, kind)
