"""Players who compete for the same slots, and a processor with unreliable webhooks."""

import time
from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from random import Random
from threading import Timer
from typing import Any
from uuid import UUID

import httpx2

from dev import factories
from dev.processor.gateway import FakeGateway
from dev.processor.webhooks import sign_webhook
from kickslot.accounts.models import Role
from kickslot.checkout.router import WEBHOOK_PATH
from kickslot.core.gateway import GatewayError, ProcessorStatus
from kickslot.core.runtime import Transaction

RETRY_TIMEOUT_SECONDS = 180
MAX_DELAY_SECONDS = 2
# The slots start days ahead, so that a cancellation refunds everything.
SLOT_HOURS = range(4 * 24, 8 * 24)
SCENARIO_WEIGHTS = {
    "pay": 35,
    "pay_after_leaving": 25,
    "pay_twice": 7,
    "pay_after_rejection": 8,
    "cancel": 10,
    "refund_at_processor": 5,
    "reject": 5,
    "abandon": 5,
}

Slot = tuple[UUID, datetime]


def add_slots_and_players(
    transaction: Transaction, checkout_count: int
) -> tuple[list[Slot], list[str]]:
    """Return the slots, neighbouring hours in order, and one player's token per checkout."""
    region = factories.add_region(transaction)
    owner = factories.add_user(transaction, region, role=Role.OWNER)
    current_hour = transaction.now.replace(minute=0, second=0, microsecond=0)
    slots: list[Slot] = []
    while len(slots) < 2 * checkout_count:
        complex_ = factories.add_complex(
            transaction, owner, region, opening_hours=factories.build_opening_hours(0, 24)
        )
        # An odd price exercises rounding.
        field = factories.add_field(transaction, complex_, base_price=5005 + len(slots))
        slots += [(field.id, current_hour + timedelta(hours=hour)) for hour in SLOT_HOURS]
    players = [factories.add_user(transaction, region) for _ in range(checkout_count)]
    return slots, [factories.issue_fixed_token(transaction, player) for player in players]


class Traffic:
    """What all checkouts share."""

    def __init__(self, api_urls: Sequence[str], gateway: FakeGateway, slots: list[Slot]) -> None:
        self.api_urls = api_urls
        self.gateway = gateway
        self.slots = slots
        self.client = httpx2.Client(timeout=30, trust_env=False)
        # One entry per request. 0 stands for a connection error.
        self.status_codes: list[int] = []
        self.webhook_counts: list[int] = []
        self.webhook_timers: list[Timer] = []

    def post(self, url: str, headers: dict[str, str], **options: Any) -> httpx2.Response | None:  # noqa: ANN401
        try:
            response = self.client.post(url, headers=headers, **options)
        except httpx2.TransportError:
            self.status_codes.append(0)
            return None
        self.status_codes.append(response.status_code)
        return response

    def schedule_webhooks(self, provider_ref: str, random: Random) -> None:
        """Send none, one or several, each after its own delay. A failed one is never retried."""
        webhook_count = random.choice([0, 1, 1, 2, 3])
        self.webhook_counts.append(webhook_count)
        for _ in range(webhook_count):
            headers, body = sign_webhook(provider_ref)
            url = random.choice(self.api_urls) + WEBHOOK_PATH
            delay_seconds = random.uniform(0, MAX_DELAY_SECONDS)
            timer = Timer(delay_seconds, self.post, [url, headers], {"content": body})
            timer.start()
            self.webhook_timers.append(timer)

    def wait_for_webhooks(self) -> None:
        for timer in self.webhook_timers:
            timer.join()


class Checkout:
    """One player's attempt to book, from the hold to the processor's decision."""

    def __init__(self, traffic: Traffic, index: int, token: str, seed: int) -> None:
        self.traffic = traffic
        self.headers = {"Authorization": f"Bearer {token}"}
        self.random = Random(f"{seed}:{index}")
        # Concurrent checkouts have close indexes, so they ask for the same few slots.
        self.slot_index = index

    def call_api(self, path: str, body: object = None) -> dict[str, Any] | None:
        """Retry as the app does. Return None if the API refuses."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            url = self.random.choice(self.traffic.api_urls) + path
            response = self.traffic.post(url, self.headers, json=body)
            if response is not None and not response.is_server_error:
                return response.json() if response.is_success and response.content else None
            time.sleep(0.3)
        raise TimeoutError(f"API did not recover: path={path}, seconds={RETRY_TIMEOUT_SECONDS}")

    def open_payment(self, booking_id: str, kind: str) -> dict[str, Any] | None:
        return self.call_api("/payments", {"bookingId": booking_id, "kind": kind})

    def hold_and_open_payment(self) -> dict[str, Any]:
        """Try nearby slots until one is held and its checkout is open."""
        slots = self.traffic.slots
        for attempt_index in range(len(slots)):
            offset = self.random.randint(-8, 8) + attempt_index
            field_id, start = slots[(self.slot_index + offset) % len(slots)]
            end = start + timedelta(hours=self.random.choice([1, 1, 2]))
            body = {"fieldId": str(field_id), "start": start.isoformat(), "end": end.isoformat()}
            booking = self.call_api("/bookings", body)
            kind = self.random.choice(["deposit", "full"])
            if booking and (payment := self.open_payment(booking["id"], kind)):
                return payment
        raise RuntimeError(f"no slot could be held: slot_index={self.slot_index}")

    def decide_payment(self, payment: dict[str, Any], status: ProcessorStatus) -> None:
        self.traffic.gateway.decide_resource(payment["providerRef"], status)
        self.traffic.schedule_webhooks(payment["providerRef"], self.random)

    def refund_at_processor(self, payment: dict[str, Any]) -> None:
        amount = payment["amount"] // self.random.choice([1, 3])
        # The processor refuses if Kickslot has already refunded the payment.
        with suppress(GatewayError):
            self.traffic.gateway.create_refund(None, payment["providerRef"], amount)
        self.traffic.schedule_webhooks(payment["providerRef"], self.random)

    def wait_randomly(self) -> None:
        time.sleep(self.random.uniform(0, MAX_DELAY_SECONDS))

    def run_scenario(self) -> None:
        (scenario,) = self.random.choices(list(SCENARIO_WEIGHTS), list(SCENARIO_WEIGHTS.values()))
        payment = self.hold_and_open_payment()
        booking_id = payment["bookingId"]
        if scenario in ("reject", "pay_after_rejection"):
            self.decide_payment(payment, ProcessorStatus.REJECTED)
            self.wait_randomly()
        if scenario in ("reject", "abandon"):
            return
        if scenario == "pay_after_leaving":
            self.call_api(f"/bookings/{booking_id}/release")
            self.wait_randomly()
        if scenario == "pay_twice":
            other_kind = "full" if payment["kind"] == "deposit" else "deposit"
            if other_payment := self.open_payment(booking_id, other_kind):
                self.decide_payment(other_payment, ProcessorStatus.APPROVED)
        self.decide_payment(payment, ProcessorStatus.APPROVED)
        if scenario == "cancel":
            self.wait_randomly()
            self.call_api(f"/bookings/{booking_id}/cancel")
        if scenario == "refund_at_processor":
            self.wait_randomly()
            self.refund_at_processor(payment)
