from datetime import timedelta
from uuid import uuid4

from tests.support.bookings import SATURDAY_EVENING, build_slot_range
from tests.support.client import read_json

ONE_HOUR = timedelta(hours=1)
ONE_WEEK = timedelta(weeks=1)


def get_complex_path(field):
    return f"/owner/complexes/{field.complex_id}"


def build_slot(field, start=SATURDAY_EVENING):
    return {"fieldId": str(field.id), "start": start.isoformat()}


def request_block(owner, field, starts=(SATURDAY_EVENING,), reason="Net repair"):
    body = {"slots": [build_slot(field, start) for start in starts], "reason": reason}
    return owner.post(f"{get_complex_path(field)}/block", body)


def request_unblock(owner, field, start=SATURDAY_EVENING):
    return owner.post(f"{get_complex_path(field)}/unblock", {"slots": [build_slot(field, start)]})


def build_reservation(field, start=SATURDAY_EVENING, hour_count=1, **overrides):
    return {
        "idempotencyKey": uuid4().hex,
        "customerName": "Old Boots",
        "customerPhone": "+34 600 111 222",
        "periods": [build_slot_range(field, start, hour_count)],
    } | overrides


def request_reservation(owner, field, start=SATURDAY_EVENING, **overrides):
    body = build_reservation(field, start, **overrides)
    return owner.post(f"{get_complex_path(field)}/reservations", body)


def get_owner_booking(owner, booking_id):
    return read_json(owner.get(f"/owner/bookings/{booking_id}"))


def enter_bookings(owner, field, start=SATURDAY_EVENING, **overrides):
    reservation = read_json(request_reservation(owner, field, start, **overrides))
    return [get_owner_booking(owner, booking_id) for booking_id in reservation["bookingIds"]]


def request_venue_payment(owner, booking, amount):
    body = {"amount": amount, "expectedBalance": booking["balance"]}
    return owner.post(f"/owner/bookings/{booking['id']}/payments", body)


def build_closure(field, **overrides):
    day = SATURDAY_EVENING.date().isoformat()
    period = {"startDate": day, "startHour": 18, "endDate": day, "endHour": 22}
    return {"fieldIds": [str(field.id)], "reason": "Rain"} | period | overrides


def get_schedule(owner, field, day="2027-01-16"):
    return read_json(owner.get(f"{get_complex_path(field)}/schedule", date=day))


def get_cell(owner, field, start=SATURDAY_EVENING):
    rows = get_schedule(owner, field, start.date().isoformat())["rows"]
    cells = next(row["cells"] for row in rows if row["start"] == start.isoformat())
    return next(cell for cell in cells if cell["fieldId"] == str(field.id))
