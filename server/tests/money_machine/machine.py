"""Drives the API and the model with the same steps. The worker runs only as a step of its own."""

from datetime import datetime, timedelta
from uuid import UUID

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule
from sqlalchemy import select

from dev.models import FakeResource
from kickslot.bookings.models import Booking
from kickslot.bookings.service import get_current_status, select_bookings
from kickslot.bookings.tasks import release_expired_holds
from kickslot.challenges.tasks import end_overdue_acceptances
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.outbox import process_due_messages
from tests.money_machine import model
from tests.support.bookings import request_hold, start_payment
from tests.support.challenges import Captain, request_block
from tests.support.client import read_json
from tests.support.clock import START_TIME

# 3, 26 and 57 hours after START_TIME.
SLOT_STARTS = [
    datetime.fromisoformat(f"2027-01-{text}:00+01:00") for text in ("11T13", "12T12", "13T19")
]
CAPTAIN_COUNT = 3
MAX_CHALLENGE_COUNT = 7
STATE_BY_STATUS = {"held": "held", "pending_payment": "held", "cancelled": "released"}

slot_indexes = st.integers(0, len(SLOT_STARTS) - 1)
captain_indexes = st.integers(0, CAPTAIN_COUNT - 1)


class MoneyMachine(RuleBasedStateMachine):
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

    @rule(slot_index=slot_indexes, index=captain_indexes, kind=st.sampled_from(["deposit", "full"]))
    def start_checkout(self, slot_index, index, kind):
        slot, user = self.slots[slot_index], self.captains[index]
        holds = self.list_bookings("held", model.CheckoutBooking)
        hold = next((item for item in holds if item.booker is user), None)
        is_repeated = hold is not None and hold.slot is slot
        response = request_hold(user.client, self.field, slot.start)
        assert response.is_success == (is_repeated or slot.is_free(self.now))
        if not response.is_success:
            return
        if not is_repeated:
            if hold:
                hold.release("expired")
            hold_end = min(self.now + timedelta(minutes=10), slot.start)
            hold = model.CheckoutBooking(response.json()["id"], slot, user, hold_end)
            slot.bookings.append(hold)
        self.track_payment(hold, start_payment(user.client, response.json(), kind))

    @initialize(slot_index=slot_indexes, has_mandate=st.booleans())
    def post_first_challenge(self, slot_index, has_mandate):
        self.post_challenge(slot_index, 0, has_mandate)

    @precondition(
        lambda self: len(self.list_bookings(kind=model.ChallengeBooking)) < MAX_CHALLENGE_COUNT
    )
    @rule(slot_index=slot_indexes, index=captain_indexes, has_mandate=st.booleans())
    def post_challenge(self, slot_index, index, has_mandate):
        slot, user = self.slots[slot_index], self.captains[index]
        is_repeated = any(
            item.slot is slot and item.booker is user for item in self.list_held_challenges()
        )
        hold_end = min(self.now + model.DAY, slot.start - model.HALF_HOUR)
        response = user.request_posting(self.field, slot.start)
        assert response.is_success == (
            is_repeated or (slot.is_free(self.now) and self.now < hold_end)
        )
        if response.is_success and not is_repeated:
            challenge = response.json()
            slot.bookings.append(
                model.ChallengeBooking(
                    challenge["bookingId"],
                    slot,
                    user,
                    hold_end,
                    challenge=challenge,
                    has_mandate=has_mandate,
                )
            )
            if has_mandate:
                user.authorize_mandate(challenge, self.processor)

    @precondition(list_held_challenges)
    @rule(data=st.data(), offset=st.sampled_from([1, 2, 0]), paid_half_count=st.integers(0, 2))
    def accept_challenge(self, data, offset, paid_half_count):
        booking = data.draw(st.sampled_from(self.list_held_challenges()))
        poster = booking.booker
        user = self.captains[(self.captains.index(poster) + offset) % CAPTAIN_COUNT]
        is_repeated = user is not poster and user in booking.halves
        response = user.request_acceptance(booking.challenge)
        assert response.is_success == (is_repeated or booking.can_accept(user))
        if not response.is_success:
            return
        if not is_repeated:
            known_refs = {payment.provider_ref for payment in self.payments}
            [poster_half] = [
                payment
                for payment in poster.get_booking(booking.challenge)["payments"]
                if f"pay_{UUID(payment['id']).hex}" not in known_refs
            ]
            booking.payment_deadline = self.now + model.HALF_HOUR
            booking.halves = {
                user: self.track_payment(booking, response.json()),
                poster: self.track_payment(booking, poster_half, processor_status="unsent"),
            }
            amounts = [half.amount for half in booking.halves.values()]
            assert amounts == [model.OPPONENT_HALF, model.POSTER_HALF]
            self.queued_halves.append(booking.halves[poster])
        for payer, half in list(booking.halves.items())[:paid_half_count]:
            payer.open_half(booking.challenge)
            self.mark_sent(half)
            self.decide_payment(half, "approved")
            self.deliver_webhook(half)

    def mark_sent(self, half):
        if half.processor_status == "unsent":
            half.processor_status = "approved" if half.target.has_mandate else "pending"

    @precondition(list_sent_payments)
    @rule(
        data=st.data(),
        status=st.sampled_from(["approved", "rejected"]),
        webhook_count=st.sampled_from([1, 0, 2]),
    )
    def decide_at_processor(self, data, status, webhook_count):
        payment = data.draw(st.sampled_from(self.list_sent_payments()))
        self.decide_payment(payment, status)
        for _ in range(webhook_count):
            self.deliver_webhook(payment)

    @precondition(list_sent_payments)
    @rule(data=st.data())
    def deliver_late_webhook(self, data):
        self.deliver_webhook(data.draw(st.sampled_from(self.list_sent_payments())))

    @precondition(lambda self: self.list_bookings("confirmed"))
    @rule(data=st.data())
    def cancel_booking(self, data):
        booking = data.draw(st.sampled_from(self.list_bookings("confirmed")))
        user = data.draw(st.sampled_from(list(booking.map_forfeitable_amounts())))
        response = user.client.post(f"/bookings/{booking.id}/cancel")
        assert response.is_success == (self.now < booking.slot.start)
        if response.is_success:
            booking.cancel(user, self.now)

    @precondition(lambda self: any(booking.halves for booking in self.list_held_challenges()))
    @rule(data=st.data())
    def cancel_accepted_challenge(self, data):
        booking = data.draw(
            st.sampled_from([item for item in self.list_held_challenges() if item.halves])
        )
        user = data.draw(st.sampled_from(list(booking.halves)))
        read_json(user.request_cancellation(booking.challenge))
        if user is booking.booker:
            booking.release("cancelled")
        else:
            booking.fail_halves([user], self.now)

    @rule(slot_index=slot_indexes)
    def toggle_block(self, slot_index):
        slot = self.slots[slot_index]
        occupant = slot.find_occupant()
        has_ended = slot.start + timedelta(hours=1) <= self.now
        action = "unblock" if slot.is_blocked else "block"
        response = request_block(self.owner, self.field, slot.start, action)
        assert response.is_success != (
            has_ended or bool(occupant and occupant.state == "confirmed")
        )
        if response.is_success:
            slot.is_blocked = not slot.is_blocked
            if occupant:
                occupant.release("cancelled")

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

    def teardown(self):
        for payment in self.list_sent_payments():
            self.deliver_webhook(payment)
        self.run_worker()
