from datetime import datetime, timedelta
from itertools import chain
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, select
from sqlalchemy.ext.asyncio import AsyncConnection

from kickslot.availability.occupied_slots import OCCUPIED_PERIODS_COLUMN, OccupancyMap
from kickslot.availability.schemas import GridResponse, SlotResponse
from kickslot.bookings.events import SlotStatus
from kickslot.core.errors import require_found
from kickslot.venues.models import IS_FIELD_LISTED, Complex, Field
from kickslot.venues.pricing import Price, compute_price, map_multipliers
from kickslot.venues.slots import GRID_DAY_COUNT, Slot, iterate_grid_days

# Covers the last day's slots after midnight.
GRID_SPAN = timedelta(days=GRID_DAY_COUNT + 2)
GRID_STATEMENT = (
    select(
        Field.base_price,
        cast(Field.price_rules, Text),
        Complex.opening_hours,
        Complex.time_zone,
        OCCUPIED_PERIODS_COLUMN,
    )
    .join_from(Field, Complex)
    .where(Field.id == bindparam("field_id"), IS_FIELD_LISTED)
)


def build_slot_response(slot: Slot, status: SlotStatus, price: Price) -> SlotResponse:
    return {
        "start": slot.local_start,
        "end": slot.local_end,
        "status": status,
        "price": price.price,
        "fee": price.fee,
    }


async def build_grid(connection: AsyncConnection, now: datetime, field_id: UUID) -> GridResponse:
    parameters = {
        "field_id": field_id,
        "now": now,
        "range_start": now,
        "range_end": now + GRID_SPAN,
    }
    row = (await connection.execute(GRID_STATEMENT, parameters)).first()
    base_price, rules_json, opening_hours, time_zone, periods = require_found(row, "field")
    occupancy = OccupancyMap(periods)
    multipliers = map_multipliers(rules_json)
    prices = {pct: compute_price(base_price, pct) for pct in set(chain(*multipliers.values()))}
    return {
        "days": [
            {
                "date": day,
                "slots": [
                    build_slot_response(
                        slot,
                        occupancy.get_status(slot),
                        prices[multipliers[slot.weekday][slot.hour]],
                    )
                    for slot in slots
                ],
            }
            for day, slots in iterate_grid_days(opening_hours, time_zone, now)
        ]
    }
