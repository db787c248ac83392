"""The booking rules as plain objects, independent of the `kickslot` package.

A new kind of payment is a `Payment` whose `target` implements `apply_approval` and
`apply_rejection`, and adds what it keeps to its booking's `kept_amount`.
"""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

# Base price 50.05, and a 50% deposit.
TOTAL, DEPOSIT, POSTER_HALF, OPPONENT_HALF = 5405, 2703, 2703, 2702
HALF_HOUR, DAY = timedelta(minutes=30), timedelta(hours=24)


@dataclass(eq=False)
class Slot:
    start: datetime
    is_blocked: bool = False
    bookings: list["Booking"] = field(default_factory=list)

    def find_occupant(self):
        return next((item for item in self.bookings if item.state in ("held", "confirmed")), None)

    def is_bookable(self, now):
        return now < self.start and not self.is_blocked

    def is_free(self, now):
        return self.is_bookable(now) and self.find_occupant() is None


@dataclass(eq=False)
class Payment:
    target: Any
    amount: int
    provider_ref: str
    # "unsent" until the processor knows of it, then "pending", "rejected" or "approved".
    processor_status: str = "pending"
    # What Kickslot has learned from the processor.
    known_status: str = "pending"

    def deliver_status(self, now):
        if self.processor_status == "approved" and self.known_status != "approved":
            self.known_status = "approved"
            self.target.apply_approval(self, now)
        elif self.processor_status == "rejected" and self.known_status == "pending":
            self.known_status = "rejected"
            self.target.apply_rejection(self, now)


@dataclass(eq=False)
class Booking:
    id: str
    slot: Slot
    booker: Any
    hold_end: datetime
    # "held", "confirmed", "expired" or "cancelled".
    state: str = "held"
    # Approved minus refunded, once the worker has caught up.
    kept_amount: int = 0

    def release(self, state):
        self.state, self.kept_amount = state, 0

    def apply_deadlines(self, now):
        if self.state == "held" and self.hold_end <= now:
            self.release("expired")

    def map_forfeitable_amounts(self):
        """Map each user who may cancel to the amount that the deposit can be kept from."""
        return {self.booker: self.kept_amount}

    def cancel(self, user, now):
        is_late = now >= self.slot.start - DAY
        forfeitable_amount = self.map_forfeitable_amounts()[user]
        self.release("cancelled")
        self.kept_amount = min(DEPOSIT, forfeitable_amount) if is_late else 0


class CheckoutBooking(Booking):
    def apply_approval(self, payment, now):
        occupant = self.slot.find_occupant()
        is_unpaid_checkout = isinstance(occupant, CheckoutBooking) and occupant.state == "held"
        can_revive = self.slot.is_bookable(now) and (occupant is None or is_unpaid_checkout)
        if self.state == "expired" and can_revive:
            if occupant:
                occupant.release("expired")
            self.state = "held"
        if self.state in ("held", "confirmed"):
            self.state = "confirmed"
            self.kept_amount = min(TOTAL, self.kept_amount + payment.amount)

    def apply_rejection(self, payment, now):
        if self.state == "held":
            self.release("expired")


@dataclass(eq=False)
class ChallengeBooking(Booking):
    challenge: dict = field(default_factory=dict)
    has_mandate: bool = False
    # The current acceptance's payments, by payer.
    halves: dict[Any, Payment] = field(default_factory=dict)
    payment_deadline: datetime | None = None
    failed_users: list = field(default_factory=list)

    def can_accept(self, user):
        is_open = self.state == "held" and not self.halves
        return is_open and user is not self.booker and self.failed_users.count(user) < 2

    def is_collecting(self, payment):
        return self.state == "held" and payment in self.halves.values()

    def fail_halves(self, users, now):
        self.failed_users += users
        self.halves, self.kept_amount = {}, 0
        if self.failed_users.count(self.booker) == 2:
            self.release("cancelled")
        elif self.hold_end <= now:
            self.release("expired")

    def apply_deadlines(self, now):
        if self.state == "held" and self.halves and self.payment_deadline <= now:
            halves = self.halves.items()
            self.fail_halves(
                [user for user, half in halves if half.known_status != "approved"], now
            )
        if not self.halves:
            super().apply_deadlines(now)

    def apply_approval(self, payment, now):
        if self.is_collecting(payment):
            self.kept_amount += payment.amount
            self.state = "confirmed" if self.kept_amount == TOTAL else "held"

    def apply_rejection(self, payment, now):
        if self.is_collecting(payment):
            self.fail_halves([user for user, half in self.halves.items() if half is payment], now)

    def map_forfeitable_amounts(self):
        return {user: half.amount for user, half in self.halves.items()}
