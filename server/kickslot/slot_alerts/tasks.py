from uuid import UUID

from sqlalchemy import delete

from kickslot.bookings.events import BOOKING_MOVED_TOPIC, BOOKING_RELEASED_TOPIC
from kickslot.bookings.models import Booking
from kickslot.core.jobs import run_periodically
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.runtime import Runtime
from kickslot.slot_alerts.delivery import send_due_alerts
from kickslot.slot_alerts.models import SlotAlert
from kickslot.venues.models import Field


@handle_topic(BOOKING_MOVED_TOPIC)
@handle_topic(BOOKING_RELEASED_TOPIC)
def send_complex_alerts(runtime: Runtime, payload: Payload) -> None:
    """Checks the whole complex, because a moved booking does not record its previous field."""
    with runtime.begin_transaction() as transaction:
        booking = transaction.session.get_one(Booking, UUID(payload["booking_id"]))
        send_due_alerts(transaction, Field.complex_id == booking.field.complex_id)


@run_periodically(interval_seconds=60)
def sweep_slot_alerts(runtime: Runtime) -> None:
    """Covers the changes that have no outbox topic, such as a removed block."""
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(delete(SlotAlert).where(SlotAlert.start <= transaction.now))
        send_due_alerts(transaction)
