"""The test login's favourite fields, and an alert on another player's booking."""

from random import Random

from dev.demo.bookings import add_paid_booking
from dev.demo.lookups import get_region, get_user, list_fields, list_players
from dev.demo.schedule import find_free_slot
from dev.demo.steps.busy_evenings import TEST_LOGIN_USERNAMES
from kickslot.availability.favourites import add_favourite
from kickslot.core.runtime import Transaction
from kickslot.slot_alerts.schemas import SlotAlertRequest
from kickslot.slot_alerts.service import get_or_create_alert

ORDER = 85


def add_demo_data(transaction: Transaction, random: Random) -> None:
    region = get_region(transaction, "Madrid North")
    fields = list_fields(transaction, region)
    player = get_user(transaction, "dani")
    for field in (fields[0], fields[4]):
        add_favourite(transaction, player.id, field.id)
    booker = next(
        user
        for user in list_players(transaction, region)
        if user.username not in TEST_LOGIN_USERNAMES
    )
    slot = find_free_slot(transaction, fields[0], day_offset=3, hour=21)
    add_paid_booking(transaction, fields[0], [slot], booker.id)
    request = SlotAlertRequest(field_id=fields[0].id, start=slot.start)
    get_or_create_alert(transaction, player.id, request)
