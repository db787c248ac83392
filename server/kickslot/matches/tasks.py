from uuid import UUID

from kickslot.bookings.events import (
    BOOKING_CONFIRMED_TOPIC,
    BOOKING_MOVED_TOPIC,
    BOOKING_RELEASED_TOPIC,
)
from kickslot.core.outbox import Payload, handle_topic
from kickslot.core.runtime import Runtime
from kickslot.matches.booking_matches import synchronize_match


@handle_topic(BOOKING_CONFIRMED_TOPIC)
@handle_topic(BOOKING_MOVED_TOPIC)
@handle_topic(BOOKING_RELEASED_TOPIC)
def synchronize_booking_match(runtime: Runtime, payload: Payload) -> None:
    with runtime.begin_transaction() as transaction:
        synchronize_match(transaction, UUID(payload["booking_id"]))
