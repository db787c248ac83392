"""Adds teammates' shares to the money machine. One confirmed booking is split."""

from dataclasses import dataclass

from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, rule

from tests.money_machine import model
from tests.money_machine.machine import CAPTAIN_COUNT, SLOT_STARTS, MoneyMachine
from tests.support.client import read_json
from tests.support.match_day import (
    get_share,
    get_split_path,
    invite_players,
    request_cash_settlement,
    request_share_payment,
    send_reply,
)

teammate_indexes = st.integers(1, CAPTAIN_COUNT - 1)


@dataclass(eq=False)
class Share:
    booking: model.Booking
    amount: int = 0
    paid_amount: int = 0
    cash_amount: int = 0

    @property
    def outstanding_amount(self):
        if self.booking.state != "confirmed":
            return -self.cash_amount
        return self.amount - self.paid_amount - self.cash_amount

    @property
    def payable_amount(self):
        balance = model.TOTAL - self.booking.kept_amount if self.booking.state == "confirmed" else 0
        return max(0, min(self.outstanding_amount, balance))

    def apply_approval(self, payment, now):
        if self.booking.state == "confirmed":
            kept_amount = min(payment.amount, model.TOTAL - self.booking.kept_amount)
            self.paid_amount += kept_amount
            self.booking.kept_amount += kept_amount

    def apply_rejection(self, payment, now):
        """A rejected share changes nothing."""


class ShareMachine(MoneyMachine):
    @initialize(has_simultaneous_payments=st.booleans())
    def start_payments(self, has_simultaneous_payments):
        """Replaces the base start. The two teammates' shares together exceed the balance."""
        self.start_checkout(len(SLOT_STARTS) - 1, 0, "deposit")
        self.approve_payment(self.payments[0])
        self.booking = self.payments[0].target
        self.booker, *teammates = [captain.client for captain in self.captains]
        self.match = read_json(self.booker.get(f"/bookings/{self.booking.id}/match"))["match"]
        invite_players(self.booker, self.match, *teammates)
        self.shares = {index: Share(self.booking) for index in range(1, CAPTAIN_COUNT)}
        self.in_indexes = set(self.shares)
        self.split_again(1, "in")
        if has_simultaneous_payments:
            self.pay_shares_simultaneously([2, 1])

    def approve_payment(self, payment):
        self.decide_payment(payment, "approved")
        self.deliver_webhook(payment)

    def request_share_checkout(self, index):
        share = self.shares[index]
        response = request_share_payment(self.captains[index].client, self.match)
        assert response.is_success == (share.payable_amount > 0)
        if not response.is_success:
            return None
        assert response.json()["amount"] == share.payable_amount
        return self.track_payment(share, response.json())

    @rule(index=teammate_indexes)
    def open_share_checkout(self, index):
        self.request_share_checkout(index)

    @rule(indexes=st.permutations(range(1, CAPTAIN_COUNT)))
    def pay_shares_simultaneously(self, indexes):
        """Every checkout opens against the same balance before any is approved."""
        payments = [self.request_share_checkout(index) for index in indexes]
        for payment in filter(None, payments):
            self.approve_payment(payment)

    @rule(index=teammate_indexes, reply=st.sampled_from(["out", "in"]))
    def split_again(self, index, reply):
        if send_reply(self.captains[index].client, self.match, reply).is_success:
            self.in_indexes = (self.in_indexes - {index}) | ({index} if reply == "in" else set())
        response = self.booker.put(get_split_path(self.match), {})
        assert response.is_success == (self.booking.state == "confirmed")
        if not response.is_success:
            return
        amounts = [get_share(captain.client, self.match)["amount"] for captain in self.captains]
        equal_amount = model.TOTAL // (len(self.in_indexes) + 1)
        assert sum(amounts) == model.TOTAL
        for share_index, share in self.shares.items():
            share.amount = amounts[share_index]
            is_in = share_index in self.in_indexes
            assert share.amount in ((equal_amount, equal_amount + 1) if is_in else (0,))

    @rule(index=teammate_indexes)
    def settle_in_cash(self, index):
        share, client = self.shares[index], self.captains[index].client
        amount = share.outstanding_amount
        read_json(request_cash_settlement(self.booker, self.match, client, amount))
        share.cash_amount += amount

    @invariant()
    def check_shares(self):
        amounts = [
            get_share(captain.client, self.match)["outstandingAmount"] for captain in self.captains
        ]
        assert amounts[1:] == [share.outstanding_amount for share in self.shares.values()]
        if self.booking.state == "confirmed":
            assert sum(amounts) == model.TOTAL - self.booking.kept_amount
