from datetime import datetime
from uuid import UUID

from dev.demo.bookings import add_approved_payment
from kickslot.bookings.models import Booking
from kickslot.payments.models import PaymentKind
from tests.support.client import read_json

JANUARY = "2027-01-01"
MONDAY_EVENING = datetime.fromisoformat("2027-01-11T19:00:00+01:00")


def get_report(owner, field, path, month=JANUARY, **params):
    return read_json(
        owner.get(f"/owner/complexes/{field.complex_id}/{path}", month=month, **params)
    )


def add_venue_payment(runtime, booking, amount):
    with runtime.begin_transaction() as transaction:
        row = transaction.session.get_one(Booking, UUID(booking["id"]))
        kind = PaymentKind.PAID_AT_VENUE
        add_approved_payment(transaction, row, None, kind, amount, transaction.now)
