"""Notifies the users whose slot is free. It reads the current schedule, not what changed it."""

from urllib.parse import urlencode

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import contains_eager

from kickslot.bookings.models import Booking
from kickslot.bookings.occupancy import build_active_condition, build_overlap_condition
from kickslot.core.clock import format_local_time
from kickslot.core.runtime import Transaction
from kickslot.notifications.models import NotificationKind
from kickslot.notifications.service import notify_users
from kickslot.realtime.service import publish_change
from kickslot.slot_alerts.models import SlotAlert
from kickslot.venues.models import IS_FIELD_LISTED, Block, Complex, Field
from kickslot.venues.slots import Slot, find_slots


def lock_unoccupied_alerts(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> list[SlotAlert]:
    """Skips the alerts that another worker has locked, so that each is sent once."""
    period = (SlotAlert.field_id, SlotAlert.start, SlotAlert.end)
    is_booked = exists().where(
        build_overlap_condition(Booking, *period), build_active_condition(transaction.now)
    )
    is_blocked = exists().where(build_overlap_condition(Block, *period))
    statement = (
        select(SlotAlert)
        .join(Field)
        .join(Complex)
        .options(contains_eager(SlotAlert.field).contains_eager(Field.complex))
        .where(SlotAlert.start > transaction.now, IS_FIELD_LISTED, ~is_booked, ~is_blocked)
        .where(*conditions)
        .with_for_update(of=SlotAlert, skip_locked=True)
    )
    return list(transaction.session.scalars(statement))


def send_alert(transaction: Transaction, alert: SlotAlert, slot: Slot) -> None:
    field = alert.field
    start_text = format_local_time(slot.start, field.complex.time_zone)
    link = f"/checkout/{field.id}?{urlencode({'start': slot.local_start, 'end': slot.local_end})}"
    notify_users(
        transaction,
        [alert.user_id],
        NotificationKind.BOOKING,
        title="A slot you wanted is free",
        body=f"{field.name} at {field.complex.name}, {start_text}. Tap to book it.",
        link=link,
        collapse_key=link,
    )
    publish_change(transaction, [alert.user_id], "slot_alerts")
    transaction.session.delete(alert)


def send_due_alerts(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """`conditions` may refer to `SlotAlert`, `Field` and `Complex`."""
    for alert in lock_unoccupied_alerts(transaction, *conditions):
        complex_ = alert.field.complex
        # The opening hours may have been shortened since the alert was created.
        if slots := find_slots(complex_.opening_hours, complex_.time_zone, alert.start, alert.end):
            send_alert(transaction, alert, slots[0])
