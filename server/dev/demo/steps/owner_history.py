"""A year of past bookings at the demo owner's complex."""

from datetime import timedelta
from random import Random
from uuid import UUID

from dev.demo.bookings import add_approved_payment, add_paid_booking
from dev.demo.lookups import get_region, list_fields, list_players
from dev.demo.schedule import sample_free_slots
from dev.demo.steps.busy_evenings import PAYMENT_KINDS, TEST_LOGIN_USERNAMES
from dev.demo.steps.venues import DEMO_OWNER_COMPLEX
from kickslot.bookings.holds import build_priced_booking
from kickslot.bookings.models import BookingSource, BookingStatus, ReleaseReason
from kickslot.core.runtime import Transaction
from kickslot.front_desk.models import Reservation
from kickslot.payments.models import PaymentKind, PaymentStatus, Refund, RefundReason
from kickslot.venues.models import Field
from kickslot.venues.slots import Slot

ORDER = 89

HISTORY_DAY_COUNT = 397
PHONE_BOOKING_PROBABILITY = 0.35
CANCELLATION_PROBABILITY = 0.05
PHONE_CUSTOMERS = ['Peña "Sur", FC', "Old Boots", "Canal United", "Colegio San Ramón", "Los Pinos"]
# Demand by calendar month: Madrid empties in summer.
SEASONAL_FACTORS = [0.95, 0.95, 1, 1, 1, 0.9, 0.7, 0.5, 0.95, 1, 1, 1]


def compute_past_demand(day_offset: int, slot: Slot) -> float:
    if 18 <= slot.hour <= 21:
        demand = 0.95 if slot.weekday <= 5 else 0.55
    elif slot.weekday >= 6:
        demand = 0.7 if 10 <= slot.hour <= 13 else 0.2
    else:
        demand = 0.35 if slot.hour in (17, 22) else 0.08
    growth_factor = 1 + 0.55 * day_offset / HISTORY_DAY_COUNT
    return demand * growth_factor * SEASONAL_FACTORS[slot.start.month - 1]


def add_phone_booking(
    transaction: Transaction, field: Field, slot: Slot, reservation: Reservation
) -> None:
    booking = build_priced_booking(
        field, [slot], field.complex.owner_id, BookingSource.FRONT_DESK, slot.start
    )
    booking.booker_id, booking.total = None, booking.price
    booking.fee = booking.deposit_due = booking.deposit_pct = 0
    booking.status, booking.confirmed_at = BookingStatus.COMPLETED, booking.created_at
    reservation.bookings.append(booking)
    transaction.session.add(reservation)
    add_approved_payment(
        transaction, booking, None, PaymentKind.PAID_AT_VENUE, booking.total, slot.start
    )


def add_refunded_booking(
    transaction: Transaction, field: Field, slot: Slot, booker_id: UUID
) -> None:
    booking = add_paid_booking(transaction, field, [slot], booker_id, PaymentKind.FULL)
    booking.status = BookingStatus.CANCELLED
    booking.release_reason = ReleaseReason.CANCELLED_BY_PLAYER
    booking.released_at = slot.start - timedelta(days=2)
    payment = booking.payments[0]
    payment.status, payment.refunded_amount = PaymentStatus.REFUNDED, payment.amount
    payment.refunds.append(
        Refund(
            created_at=booking.released_at,
            completed_at=booking.released_at,
            complex_id=payment.complex_id,
            reason=RefundReason.BOOKING_RELEASED,
            amount=payment.amount,
            platform_amount=-payment.platform_amount,
            complex_amount=-payment.complex_amount,
        )
    )


def add_demo_data(transaction: Transaction, random: Random) -> None:
    region = get_region(transaction, "Madrid North")
    players = list_players(transaction, region)
    booker_ids = [player.id for player in players if player.username not in TEST_LOGIN_USERNAMES]
    for field in list_fields(transaction, region):
        if field.complex.name != DEMO_OWNER_COMPLEX:
            continue
        field.created_at -= timedelta(days=HISTORY_DAY_COUNT + 1)
        day_offsets = range(-HISTORY_DAY_COUNT, 0)
        slots = sample_free_slots(transaction, field, day_offsets, compute_past_demand, random)
        for slot in slots:
            booker_id = random.choice(booker_ids)
            if random.random() < PHONE_BOOKING_PROBABILITY:
                reservation = Reservation(
                    created_at=slot.start,
                    complex_id=field.complex_id,
                    customer_name=random.choice(PHONE_CUSTOMERS),
                )
                add_phone_booking(transaction, field, slot, reservation)
            elif random.random() < CANCELLATION_PROBABILITY:
                add_refunded_booking(transaction, field, slot, booker_id)
            else:
                add_paid_booking(
                    transaction, field, [slot], booker_id, random.choice(PAYMENT_KINDS)
                )
