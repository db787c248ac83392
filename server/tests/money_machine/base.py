"""The state machine's state, clock, worker and checks. The worker runs only as its own step."""

from datetime import datetime, timedelta
from uuid import UUID

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule
from sqlalchemy import select

from dev.models import FakeResource
from kickslot.bookings.models import Booking
from kickslot.bookings.service import get_current_status, select_bookings
from kickslot.bookings.tasks import release_expired_holds
from kickslot.challenges.tasks import end_overdue_acceptances
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.outbox import process_due_messages
from tests.money_machine import model
from tests.support.challenges import Captain
from tests.support.clock import START_TIME

# 3, 26 and 57 hours after START_TIME.
SLOT_STARTS = [
    datetime.fromisoformat(f"2027-01-{text}:00+01:00") for text in ("11T13", "12T12", "13T19")
]
CAPTAIN_COUNT = 3
STATE_BY_STATUS = {"held": "held", "pending_payment": "held", "cancelled": "released"}


class CheckedMachine(RuleBasedStateMachine):
    def __init__(self, runtime, processor, owner, create_client, create_field):
        super().__init__()
        self.runtime, self.processor, self.owner = runtime, processor, owner
        self.clock = runtime.adapters.clock
        self.clock.set_time(START_TIME)
        self.field = create_field({"deposit_pct": 50}, base_price=5005, format=5)
        self.captains = [Captain(runtime, create_client(), "Team", 5) for _ in range(CAPTAIN_COUNT)]
        self.slots = [model.Slot(start) for start in SLOT_STARTS]
        self.payments = []
        # Posters' halves that the worker has yet to collect.
        self.queued_halves = []

    @property
    def now(self):
        return self.clock.get_time()

    def list_bookings(self, state=None, kind=model.Booking):
        bookings = [item for slot in self.slots for item in slot.bookings if isinstance(item, kind)]
        return [booking for booking in bookings if state in (None, booking.state)]

    def list_held_challenges(self):
        return self.list_bookings("held", model.ChallengeBooking)

    def list_accepted_challenges(self):
        return [booking for booking in self.list_held_challenges() if booking.halves]

    def list_sent_payments(self):
        """Newest first, since Hypothesis favours the start of a list."""
        return [item for item in reversed(self.payments) if item.processor_status != "unsent"]

    def track_payment(self, target, payment, **values):
        provider_ref = f"pay_{UUID(payment['id']).hex}"
        if all(item.provider_ref != provider_ref for item in self.payments):
            self.payments.append(model.Payment(target, payment["amount"], provider_ref, **values))
        return next(item for item in self.payments if item.provider_ref == provider_ref)

    def deliver_webhook(self, payment):
        self.processor.deliver_webhook({"providerRef": payment.provider_ref})
        payment.deliver_status(self.now)

    def decide_payment(self, payment, status):
        self.processor.gateway.decide_resource(payment.provider_ref, ProcessorStatus(status))
        if payment.processor_status != "approved":
            payment.processor_status = status

    def mark_sent(self, half):
        if half.processor_status == "unsent":
            half.processor_status = "approved" if half.target.has_mandate else "pending"

    @rule(minutes=st.sampled_from([10, 30, 5, 20, 140, 1430]))
    def advance_clock(self, minutes):
        self.clock.advance_time(timedelta(minutes=minutes))
        for booking in self.list_bookings():
            booking.apply_deadlines(self.now)

    @rule()
    def run_worker(self):
        """Runs every job but payment polling, whose effect the late webhooks have."""
        for job in (release_expired_holds, end_overdue_acceptances, process_due_messages):
            job(self.runtime)
        for half in self.queued_halves:
            if half.target.is_collecting(half):
                self.mark_sent(half)
            half.deliver_status(self.now)
        self.queued_halves = []
        self.check_money()

    def load_rows(self):
        statement = select_bookings().where(Booking.field_id == self.field.id)
        with self.runtime.begin_read() as transaction:
            return {str(row.id): row for row in transaction.session.scalars(statement)}

    def check_money(self):
        rows = self.load_rows()
        ledger = {
            payment.provider_ref: payment.net_amount
            for row in rows.values()
            for payment in row.payments
            if payment.approved_at
        }
        with self.processor.gateway.sessions() as session:
            resources = session.scalars(select(FakeResource).where(FakeResource.ref.in_(ledger)))
            processor_ledger = {
                item.ref: item.amount - sum(refund.amount for refund in item.refunds)
                for item in resources
                if item.status == ProcessorStatus.APPROVED
            }
        assert {key: row.paid_amount for key, row in rows.items()} == {
            booking.id: booking.kept_amount for booking in self.list_bookings()
        }
        assert ledger == processor_ledger
        assert set(ledger) == {
            item.provider_ref for item in self.payments if item.known_status == "approved"
        }

    @invariant()
    def check_statuses(self):
        rows = self.load_rows()
        for slot in self.slots:
            statuses = [get_current_status(rows[item.id], self.now) for item in slot.bookings]
            states = [STATE_BY_STATUS.get(status, "confirmed") for status in statuses]
            assert states.count("confirmed") <= 1
            assert states == [
                item.state if item.state in ("held", "confirmed") else "released"
                for item in slot.bookings
            ]

    @invariant()
    def check_money_of_active_bookings(self):
        """No refund of these bookings can be waiting for the worker."""
        rows = self.load_rows()
        for booking in self.list_bookings("confirmed") + self.list_accepted_challenges():
            assert rows[booking.id].paid_amount == booking.kept_amount

    def teardown(self):
        for payment in self.list_sent_payments():
            self.deliver_webhook(payment)
        self.run_worker()
