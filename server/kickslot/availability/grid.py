from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from kickslot.availability.occupied_slots import OCCUPIED_PERIODS_COLUMN, OccupancyMap
from kickslot.availability.schemas import GridResponse, SlotResponse
from kickslot.bookings.events import SlotStatus
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.venues.models import IS_FIELD_LISTED, Complex, Field
from kickslot.venues.pricing import PriceRule, compute_slot_price
from kickslot.venues.slots import GRID_DAY_COUNT, Slot, iterate_grid_days

# Covers the last day's slots after midnight.
GRID_SPAN = timedelta(days=GRID_DAY_COUNT + 2)
GRID_STATEMENT = (
    select(
        Field.base_price,
        Field.price_rules,
        Complex.opening_hours,
        Complex.time_zone,
        OCCUPIED_PERIODS_COLUMN,
    )
    .join_from(Field, Complex)
    .where(Field.id == bindparam("field_id"), IS_FIELD_LISTED)
)


def build_slot_response(
    slot: Slot, status: SlotStatus, base_price: int, price_rules: Sequence[PriceRule]
) -> SlotResponse:
    price, fee = compute_slot_price(base_price, price_rules, slot.weekday, slot.hour)
    return {
        "start": slot.local_start,
        "end": slot.local_end,
        "status": status,
        "price": price,
        "fee": fee,
    }


def build_grid(transaction: Transaction, field_id: UUID) -> GridResponse:
    now = transaction.now
    parameters = {
        "field_id": field_id,
        "now": now,
        "range_start": now,
        "range_end": now + GRID_SPAN,
    }
    row = transaction.session.connection().execute(GRID_STATEMENT, parameters).first()
    base_price, price_rules, opening_hours, time_zone, periods = require_found(row, "field")
    occupancy = OccupancyMap(periods)
    return {
        "days": [
            {
                "date": day,
                "slots": [
                    build_slot_response(slot, occupancy.get_status(slot), base_price, price_rules)
                    for slot in slots
                ],
            }
            for day, slots in iterate_grid_days(opening_hours, time_zone, now)
        ]
    }
