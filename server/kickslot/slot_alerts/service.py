"""Creating, listing and deleting a user's slot alerts."""

from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import joinedload

from kickslot.bookings.holds import get_bookable_slots
from kickslot.bookings.occupancy import list_overlapping_bookings
from kickslot.core.clock import convert_to_local
from kickslot.core.errors import ConflictError, InvalidRequestError
from kickslot.core.runtime import Transaction
from kickslot.slot_alerts.models import SlotAlert
from kickslot.slot_alerts.schemas import SlotAlertRequest, SlotAlertResponse
from kickslot.venues.slots import SLOT_DURATION

MAX_ALERTS_PER_USER = 30


def build_alert_response(alert: SlotAlert) -> SlotAlertResponse:
    time_zone = alert.field.complex.time_zone
    return SlotAlertResponse(
        id=alert.id,
        start=convert_to_local(alert.start, time_zone),
        end=convert_to_local(alert.end, time_zone),
    )


def select_pending_alerts(transaction: Transaction, user_id: UUID) -> Select[SlotAlert]:
    return (
        select(SlotAlert)
        .options(joinedload(SlotAlert.field))
        .where(SlotAlert.user_id == user_id, SlotAlert.start > transaction.now)
        .order_by(SlotAlert.start)
    )


def list_field_alerts(transaction: Transaction, user_id: UUID, field_id: UUID) -> list[SlotAlert]:
    statement = select_pending_alerts(transaction, user_id).where(SlotAlert.field_id == field_id)
    return list(transaction.session.scalars(statement))


def get_or_create_alert(
    transaction: Transaction, user_id: UUID, request: SlotAlertRequest
) -> SlotAlert:
    """Takes no field lock: the periodic sweep covers a release that commits concurrently."""
    transaction.acquire_lock(f"slot-alerts:{user_id}")
    field_id, start, end = request.field_id, request.start, request.start + SLOT_DURATION
    alerts = transaction.session.scalars(select_pending_alerts(transaction, user_id)).all()
    for alert in alerts:
        if (alert.field_id, alert.start) == (field_id, start):
            return alert
    field, _ = get_bookable_slots(transaction, field_id, start, end)
    bookings = list_overlapping_bookings(transaction, field_id, start, end)
    if not bookings:
        raise ConflictError("slot_free", "Good news: this slot is free, so you can book it now.")
    if any(user_id in (booking.booker_id, booking.co_booker_id) for booking in bookings):
        raise ConflictError("own_booking", "This slot is already yours.")
    if len(alerts) >= MAX_ALERTS_PER_USER:
        raise InvalidRequestError(
            "too_many_alerts",
            f"You can have {MAX_ALERTS_PER_USER} alerts at a time. Turn one off first.",
        )
    alert = SlotAlert(
        created_at=transaction.now, user_id=user_id, field=field, start=start, end=end
    )
    transaction.session.add(alert)
    transaction.session.flush()
    return alert


def delete_own_alert(transaction: Transaction, user_id: UUID, alert_id: UUID) -> None:
    transaction.session.execute(
        delete(SlotAlert).where(SlotAlert.id == alert_id, SlotAlert.user_id == user_id)
    )
