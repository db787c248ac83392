"""Entering phone, walk-in and weekly bookings."""

from datetime import datetime
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select

from kickslot.bookings.locking import lock_complex_fields
from kickslot.bookings.models import BookingSource
from kickslot.bookings.owner_entries import (
    SlotConflict,
    create_owner_booking,
    find_conflict,
    require_no_conflict,
)
from kickslot.core.clock import convert_to_local, format_local_time
from kickslot.core.errors import ConflictError
from kickslot.core.money import parse_amount_input
from kickslot.core.runtime import Transaction
from kickslot.front_desk.access import get_complex_fields
from kickslot.front_desk.invitations import find_invitee, set_invitee
from kickslot.front_desk.models import Reservation
from kickslot.front_desk.recurrence import add_local_weeks, has_same_wall_time
from kickslot.front_desk.schemas import (
    CustomerRequest,
    ReservationConflict,
    ReservationPreview,
    ReservationRequest,
)
from kickslot.venues.models import Complex, Field


class Occurrence(NamedTuple):
    field: Field
    start: datetime
    end: datetime
    conflict: SlotConflict | None


def list_occurrences(
    transaction: Transaction, complex_: Complex, request: ReservationRequest
) -> list[Occurrence]:
    field_ids = {period.field_id for period in request.periods}
    fields = get_complex_fields(transaction, complex_.id, field_ids)
    occurrences = []
    for week_index in range(request.week_count):
        for period in request.periods:
            field = fields[period.field_id]
            start = add_local_weeks(period.start, week_index, complex_.time_zone)
            end = start + (period.end - period.start)
            if has_same_wall_time(start, period.start, complex_.time_zone):
                conflict = find_conflict(transaction, field, start, end)
            else:
                conflict = SlotConflict.CLOSED
            occurrences.append(Occurrence(field, start, end, conflict))
    return occurrences


def parse_agreed_price(request: ReservationRequest, currency: str) -> int | None:
    if not request.agreed_price:
        return None
    return parse_amount_input("agreedPrice", request.agreed_price, currency)


def build_preview(
    transaction: Transaction, complex_: Complex, request: ReservationRequest
) -> ReservationPreview:
    """Also raises the input errors that saving would."""
    parse_agreed_price(request, complex_.currency)
    find_invitee(transaction, request.username)
    occurrences = list_occurrences(transaction, complex_, request)
    conflicts = [
        ReservationConflict(
            field_id=field.id,
            field_name=field.name,
            start=convert_to_local(start, complex_.time_zone),
            end=convert_to_local(end, complex_.time_zone),
            conflict=conflict,
        )
        for field, start, end, conflict in occurrences
        if conflict
    ]
    return ReservationPreview(booking_count=len(occurrences) - len(conflicts), conflicts=conflicts)


def list_bookable_occurrences(
    transaction: Transaction, complex_: Complex, request: ReservationRequest
) -> list[Occurrence]:
    """Drop the skipped occurrences, and raise if another one has a conflict."""
    skipped_slots = {(slot.field_id, slot.start) for slot in request.skipped_slots}
    occurrences = [
        occurrence
        for occurrence in list_occurrences(transaction, complex_, request)
        if (occurrence.field.id, occurrence.start) not in skipped_slots
    ]
    if not occurrences:
        raise ConflictError("no_free_dates", "None of these dates is free. Pick another time.")
    for field, start, _, conflict in occurrences:
        if conflict and request.week_count > 1:
            start_text = format_local_time(start, complex_.time_zone)
            raise ConflictError(
                "series_conflict",
                f"{field.name} isn't free on {start_text}. Try again.",
            )
        require_no_conflict(conflict)
    return occurrences


def set_customer(
    transaction: Transaction, reservation: Reservation, request: CustomerRequest
) -> None:
    reservation.customer_name = request.customer_name
    reservation.customer_phone = request.customer_phone
    set_invitee(transaction, reservation, request.username)


def enter_reservation(
    transaction: Transaction, complex_: Complex, request: ReservationRequest
) -> Reservation:
    """A repeated `idempotency_key` returns the reservation that it created."""
    lock_complex_fields(transaction, complex_.id)
    key_columns = {"complex_id": complex_.id, "idempotency_key": request.idempotency_key}
    if reservation := transaction.session.scalar(select(Reservation).filter_by(**key_columns)):
        return reservation
    price = parse_agreed_price(request, complex_.currency)
    bookings = [
        create_owner_booking(transaction, field, start, end, BookingSource.FRONT_DESK, price)
        for field, start, end, _ in list_bookable_occurrences(transaction, complex_, request)
    ]
    reservation = Reservation(
        id=uuid4(),
        created_at=transaction.now,
        is_weekly=request.week_count > 1,
        bookings=bookings,
        **key_columns,
    )
    transaction.session.add(reservation)
    set_customer(transaction, reservation, request)
    return reservation
