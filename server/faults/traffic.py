"""Players who call the API with retries, and a processor with unreliable webhooks."""

import time
from collections.abc import Iterator, Mapping, Sequence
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
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region

RETRY_TIMEOUT_SECONDS = 180
MAX_DELAY_SECONDS = 2
# The slots start days ahead, so that a cancellation refunds everything.
SLOT_HOURS = range(4 * 24, 8 * 24)

Slot = tuple[UUID, datetime]
JsonObject = dict[str, Any]


def add_slots(transaction: Transaction, region: Region, slot_count: int) -> list[Slot]:
    """Return at least `slot_count` slots, neighbouring hours in order."""
    owner = factories.add_user(transaction, region, role=Role.OWNER)
    current_hour = transaction.now.replace(minute=0, second=0, microsecond=0)
    slots: list[Slot] = []
    while len(slots) < slot_count:
        complex_ = factories.add_complex(
            transaction, owner, region, opening_hours=factories.build_opening_hours(0, 24)
        )
        # An odd price exercises rounding.
        field = factories.add_field(transaction, complex_, base_price=5005 + len(slots))
        slots += [(field.id, current_hour + timedelta(hours=hour)) for hour in SLOT_HOURS]
    return slots


class Traffic:
    """What all players share."""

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


class Player:
    """One user of the app, and their decisions on the processor's page."""

    def __init__(self, traffic: Traffic, token: str, random: Random) -> None:
        self.traffic = traffic
        self.headers = {"Authorization": f"Bearer {token}"}
        self.random = random

    def call_api(self, path: str, body: object = None) -> JsonObject | None:
        """Retry as the app does. Return None if the API refuses."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            url = self.random.choice(self.traffic.api_urls) + path
            response = self.traffic.post(url, self.headers, json=body)
            if response is not None and not response.is_server_error:
                return response.json() if response.is_success and response.content else None
            time.sleep(0.3)
        raise TimeoutError(f"API did not recover: path={path}, seconds={RETRY_TIMEOUT_SECONDS}")

    def iterate_slot_ranges(self, slot_index: int) -> Iterator[JsonObject]:
        """Concurrent players have close values of `slot_index`, so they compete."""
        slots = self.traffic.slots
        for attempt_index in range(len(slots)):
            offset = self.random.randint(-8, 8) + attempt_index
            field_id, start = slots[(slot_index + offset) % len(slots)]
            end = start + timedelta(hours=self.random.choice([1, 1, 2]))
            yield {"fieldId": str(field_id), "start": start.isoformat(), "end": end.isoformat()}

    def decide_payment(self, payment: JsonObject, status: ProcessorStatus) -> None:
        self.traffic.gateway.decide_resource(payment["providerRef"], status)
        self.traffic.schedule_webhooks(payment["providerRef"], self.random)

    def choose_scenario(self, weights: Mapping[str, int]) -> str:
        return self.random.choices(list(weights), list(weights.values()))[0]

    def wait_randomly(self) -> None:
        time.sleep(self.random.uniform(0, MAX_DELAY_SECONDS))
