"""Holding slots for a player while they pay."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select

from kickslot.bookings.events import publish_status_change
from kickslot.bookings.locking import lock_fields
from kickslot.bookings.models import Booking, BookingSource, BookingStatus, ReleaseReason
from kickslot.bookings.occupancy import is_blocked, list_overlapping_bookings
from kickslot.bookings.schemas import SlotRangeRequest
from kickslot.bookings.transitions import release_booking
from kickslot.core.codes import generate_code
from kickslot.core.errors import ConflictError, InvalidRequestError, RateLimitError
from kickslot.core.money import apply_percentage
from kickslot.core.runtime import Transaction
from kickslot.venues.models import Field
from kickslot.venues.pricing import compute_total_price
from kickslot.venues.service import find_listed_field
from kickslot.venues.slots import Slot, find_slots, iterate_grid_days

CHECKOUT_HOLD_DURATION = timedelta(minutes=10)
MAX_CHECKOUTS_PER_DAY = 30
IS_OWN_CHECKOUT = (Booking.booker_id == bindparam("booker_id")) & (
    Booking.source == BookingSource.CHECKOUT
)
CHECKOUT_HOLD_STATEMENT = select(Booking).where(
    IS_OWN_CHECKOUT, Booking.hold_expires_at > bindparam("now")
)
UNPAID_CHECKOUT_COUNT_STATEMENT = select(func.count()).where(
    IS_OWN_CHECKOUT, Booking.confirmed_at.is_(None), Booking.created_at > bindparam("since")
)


def generate_reference() -> str:
    return f"{generate_code(5)}-{generate_code(5)}"


def get_bookable_slots(
    transaction: Transaction, field_id: UUID, start: datetime, end: datetime
) -> tuple[Field, list[Slot]]:
    """Raise unless a player could book the period, other bookings aside."""
    field = find_listed_field(transaction, field_id)
    if field is None:
        raise ConflictError("field_unavailable", "This field isn't taking bookings right now.")
    opening_hours, time_zone = field.complex.opening_hours, field.complex.time_zone
    slots = find_slots(opening_hours, time_zone, start, end)
    if not slots:
        raise InvalidRequestError("invalid_slot", "The field isn't open then. Pick another time.")
    if start <= transaction.now:
        raise InvalidRequestError("slot_started", "That slot has started. Pick a later one.")
    grid_days = iterate_grid_days(opening_hours, time_zone, transaction.now)
    if not any(slots[0] in day_slots for _, day_slots in grid_days):
        raise InvalidRequestError("slot_too_far", "You can book up to 14 days ahead.")
    if is_blocked(transaction, field_id, start, end):
        raise ConflictError("slot_blocked", "The venue has closed this slot. Pick another time.")
    return field, slots


def build_priced_booking(
    field: Field, slots: Sequence[Slot], booker_id: UUID, source: BookingSource, now: datetime
) -> Booking:
    """Return a player's booking at the field's current prices, without a status."""
    price, fee = compute_total_price(field.base_price, field.price_rules, slots)
    return Booking(
        id=uuid4(),
        created_at=now,
        reference=generate_reference(),
        field=field,
        booker_id=booker_id,
        source=source,
        start=slots[0].start,
        end=slots[-1].end,
        currency=field.complex.currency,
        base_price=field.base_price * len(slots),
        price=price,
        fee=fee,
        total=price + fee,
        deposit_pct=field.complex.deposit_pct,
        deposit_due=max(1, apply_percentage(price + fee, field.complex.deposit_pct)),
        payments=[],
    )


def create_hold(
    transaction: Transaction,
    booker_id: UUID,
    request: SlotRangeRequest,
    source: BookingSource,
    expires_at: datetime,
) -> Booking:
    """Hold the slots until `expires_at`. The caller holds the field's lock."""
    if list_overlapping_bookings(transaction, request.field_id, request.start, request.end):
        raise ConflictError("slot_taken", "Someone just took this slot. Pick another time.")
    field, slots = get_bookable_slots(transaction, request.field_id, request.start, request.end)
    booking = build_priced_booking(field, slots, booker_id, source, transaction.now)
    booking.status = BookingStatus.HELD
    booking.hold_expires_at = expires_at
    transaction.session.add(booking)
    transaction.session.flush()
    publish_status_change(transaction, booking)
    return booking


def find_checkout_hold(transaction: Transaction, booker_id: UUID) -> Booking | None:
    parameters = {"booker_id": booker_id, "now": transaction.now}
    return transaction.session.scalar(CHECKOUT_HOLD_STATEMENT, parameters)


def enforce_checkout_limit(transaction: Transaction, booker_id: UUID) -> None:
    parameters = {"booker_id": booker_id, "since": transaction.now - timedelta(days=1)}
    unpaid_count = transaction.session.scalars(UNPAID_CHECKOUT_COUNT_STATEMENT, parameters).one()
    if unpaid_count >= MAX_CHECKOUTS_PER_DAY:
        raise RateLimitError("You can hold 30 slots a day without paying. Try again tomorrow.")


def hold_for_checkout(
    transaction: Transaction, booker_id: UUID, request: SlotRangeRequest
) -> Booking:
    """Replace the booker's checkout hold. A repeated request returns it without extending it."""
    transaction.acquire_lock(f"checkout:{booker_id}")
    hold = find_checkout_hold(transaction, booker_id)
    lock_fields(transaction, [request.field_id, hold.field_id] if hold else [request.field_id])
    # A payment may have confirmed the hold during the wait for the lock.
    if hold and hold.hold_expires_at:
        if (hold.field_id, hold.start, hold.end) == (request.field_id, request.start, request.end):
            return hold
        release_booking(transaction, hold, ReleaseReason.CHECKOUT_LEFT)
    enforce_checkout_limit(transaction, booker_id)
    expires_at = min(transaction.now + CHECKOUT_HOLD_DURATION, request.start)
    return create_hold(transaction, booker_id, request, BookingSource.CHECKOUT, expires_at)


def release_checkout_hold(
    transaction: Transaction, booking: Booking, reason: ReleaseReason
) -> None:
    """Does nothing unless `booking` is an unpaid checkout hold."""
    if booking.source == BookingSource.CHECKOUT and booking.hold_expires_at:
        release_booking(transaction, booking, reason)
