from datetime import datetime, timedelta

from tests.support.client import read_json

# With the `field` fixture, this slot costs 150.00 plus a 12.00 fee, and its deposit is 48.60.
SATURDAY_EVENING = datetime.fromisoformat("2027-01-16T19:00:00+01:00")


def build_slot_range(field, start=SATURDAY_EVENING, hour_count=1):
    end = start + timedelta(hours=hour_count)
    return {"fieldId": str(field.id), "start": start.isoformat(), "end": end.isoformat()}


def request_hold(client, field, start=SATURDAY_EVENING, hour_count=1):
    return client.post("/bookings", build_slot_range(field, start, hour_count))


def hold_slot(client, field, start=SATURDAY_EVENING, hour_count=1):
    return read_json(request_hold(client, field, start, hour_count))


def start_payment(client, booking, kind="deposit"):
    return read_json(client.post("/payments", {"bookingId": booking["id"], "kind": kind}))


def get_booking(client, booking):
    return read_json(client.get(f"/bookings/{booking['id']}"))


def create_paid_booking(client, processor, field, start=SATURDAY_EVENING, kind="deposit"):
    booking = hold_slot(client, field, start)
    processor.approve(start_payment(client, booking, kind))
    return get_booking(client, booking)


def get_slot_status(client, field, start=SATURDAY_EVENING):
    days = read_json(client.get(f"/fields/{field.id}/slots"))["days"]
    slots = [slot for day in days for slot in day["slots"]]
    return next(slot["status"] for slot in slots if datetime.fromisoformat(slot["start"]) == start)
