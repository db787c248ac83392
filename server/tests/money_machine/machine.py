"""Drives the API and the model with the same steps."""

from datetime import timedelta
from uuid import UUID

from hypothesis import strategies as st
from hypothesis.stateful import initialize, precondition, rule

from tests.money_machine import model
from tests.money_machine.base import CAPTAIN_COUNT, SLOT_STARTS, CheckedMachine
from tests.support.bookings import request_hold, start_payment
from tests.support.client import read_json
from tests.support.schedule import request_block, request_unblock

# Keeps every sequence within the weekly limit of one captain.
MAX_CHALLENGE_COUNT = 7

slot_indexes = st.integers(0, len(SLOT_STARTS) - 1)
captain_indexes = st.integers(0, CAPTAIN_COUNT - 1)
captain_offsets = st.sampled_from([1, 2, 0])
paid_half_counts = st.sampled_from([1, 2, 0])


class MoneyMachine(CheckedMachine):
    @initialize(
        order=st.permutations([1, 2, 0]),
        has_mandate=st.booleans(),
        paid_half_count=paid_half_counts,
        has_failed_half=st.booleans(),
    )
    def start_payments(self, order, has_mandate, paid_half_count, has_failed_half):
        """Starts every sequence with money at stake: a lapsed checkout and an acceptance."""
        self.start_checkout(order[1], 2, "deposit")
        self.advance_clock(10)
        self.start_checkout(order[1], 1, "full")
        self.post_challenge(order[0], 0, has_mandate)
        [booking] = self.list_held_challenges()
        self.accept_and_pay(booking, 1, paid_half_count)
        if has_failed_half and booking.state == "held":
            self.fail_half(booking, booking.halves[booking.booker], False, True)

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

    @precondition(CheckedMachine.list_held_challenges)
    @rule(data=st.data(), offset=captain_offsets, paid_half_count=paid_half_counts)
    def accept_challenge(self, data, offset, paid_half_count):
        booking = data.draw(st.sampled_from(self.list_held_challenges()))
        self.accept_and_pay(booking, offset, paid_half_count)

    def accept_and_pay(self, booking, offset, paid_half_count):
        """`offset` is the distance from the poster to the accepting user in `captains`."""
        poster = booking.booker
        user = self.captains[(self.captains.index(poster) + offset) % CAPTAIN_COUNT]
        is_active = booking.state in ("held", "confirmed")
        is_repeated = is_active and user is not poster and user in booking.halves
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
        for half in list(booking.halves.values())[:paid_half_count]:
            self.open_half(booking, half)
            self.decide_payment(half, "approved")
            self.deliver_webhook(half)

    @precondition(CheckedMachine.list_accepted_challenges)
    @rule(data=st.data(), is_overdue=st.booleans(), is_approved_late=st.booleans())
    def fail_half_and_accept_again(self, data, is_overdue, is_approved_late):
        booking = data.draw(st.sampled_from(self.list_accepted_challenges()))
        halves = list(booking.halves.values())
        half = data.draw(
            st.sampled_from([item for item in halves if item.known_status == "pending"])
        )
        self.fail_half(booking, half, is_overdue, is_approved_late)

    def fail_half(self, booking, half, is_overdue, is_approved_late):
        self.open_half(booking, half)
        if is_overdue:
            self.advance_clock(30)
        else:
            self.decide_payment(half, "rejected")
            self.deliver_webhook(half)
        self.accept_and_pay(booking, 1, 0)
        if is_approved_late:
            self.decide_payment(half, "approved")
            self.deliver_webhook(half)

    def open_half(self, booking, half):
        [payer] = [user for user, item in booking.halves.items() if item is half]
        payer.open_half(booking.challenge)
        self.mark_sent(half)

    @precondition(CheckedMachine.list_sent_payments)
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

    @precondition(CheckedMachine.list_sent_payments)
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

    @precondition(CheckedMachine.list_accepted_challenges)
    @rule(data=st.data())
    def cancel_accepted_challenge(self, data):
        booking = data.draw(st.sampled_from(self.list_accepted_challenges()))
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
        if slot.is_blocked:
            response = request_unblock(self.owner, self.field, slot.start)
        else:
            response = request_block(self.owner, self.field, [slot.start])
        assert response.is_success != (
            has_ended or bool(occupant and occupant.state == "confirmed")
        )
        if response.is_success:
            slot.is_blocked = not slot.is_blocked
            if occupant:
                occupant.release("cancelled")
