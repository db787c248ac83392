"""The entry points of the API and the worker under test."""

import random
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path
from uuid import UUID

from celery import Celery
from fastapi import FastAPI
from sqlalchemy import Engine

from dev.adapters import DevAdapters, create_dev_adapters
from dev.processor.gateway import FakeGateway
from dev.settings import DevSettings
from kickslot.app import create_app
from kickslot.core.gateway import (
    ChargeRequest,
    GatewayError,
    HostedPage,
    ProcessorPayment,
    ProcessorStatus,
)
from kickslot.core.logs import configure_logging
from kickslot.core.runtime import Adapters
from kickslot.worker import create_worker

TIMEOUT_PROBABILITY = 0.05
TIMEOUT_SECONDS = 0.2


class FaultSettings(DevSettings):
    # The processor, the clock and the inbox live on a PostgreSQL server that no fault touches.
    stand_in_database_url: str
    # The processor times out while this file exists.
    timeout_flag_path: Path


class UnreliableGateway(FakeGateway):
    def __init__(self, engine: Engine, settings: FaultSettings) -> None:
        super().__init__(engine, settings.public_url)
        self.timeout_flag_path = settings.timeout_flag_path

    def time_out_randomly(self) -> None:
        if random.random() < TIMEOUT_PROBABILITY and self.timeout_flag_path.exists():
            time.sleep(TIMEOUT_SECONDS)
            raise GatewayError(f"injected timeout: timeout_seconds={TIMEOUT_SECONDS}")

    @contextmanager
    def inject_timeouts(self) -> Iterator[None]:
        """Lose either the request, or the response after the call has taken effect."""
        self.time_out_randomly()
        yield
        self.time_out_randomly()

    def create_checkout(self, charge: ChargeRequest) -> HostedPage:
        with self.inject_timeouts():
            return super().create_checkout(charge)

    def get_payment(self, provider_ref: str) -> ProcessorPayment:
        with self.inject_timeouts():
            return super().get_payment(provider_ref)

    def create_refund(self, refund_id: UUID | None, provider_ref: str, amount: int) -> str:
        with self.inject_timeouts():
            return super().create_refund(refund_id, provider_ref, amount)

    def create_transfer(
        self, transfer_id: UUID, payout_account_id: str, amount: int, currency: str
    ) -> None:
        with self.inject_timeouts():
            super().create_transfer(transfer_id, payout_account_id, amount, currency)

    def find_checkout(self, payment_id: UUID) -> HostedPage | None:
        with self.inject_timeouts():
            return super().find_checkout(payment_id)

    def create_mandate(
        self, mandate_id: UUID, amount: int, currency: str, return_url: str
    ) -> HostedPage:
        with self.inject_timeouts():
            return super().create_mandate(mandate_id, amount, currency, return_url)

    def get_mandate(self, mandate_ref: str) -> ProcessorStatus:
        with self.inject_timeouts():
            return super().get_mandate(mandate_ref)

    def charge_mandate(self, mandate_ref: str, charge: ChargeRequest) -> HostedPage:
        with self.inject_timeouts():
            return super().charge_mandate(mandate_ref, charge)


def create_stand_ins(settings: FaultSettings) -> DevAdapters:
    return create_dev_adapters(
        settings.model_copy(update={"database_url": settings.stand_in_database_url})
    )


def create_unreliable_adapters(settings: FaultSettings) -> Adapters:
    stand_ins = create_stand_ins(settings)
    gateway = UnreliableGateway(stand_ins.inbox.engine, settings)
    return replace(stand_ins, gateway=gateway).build_adapters()


def create_fault_app() -> FastAPI:
    configure_logging()
    settings = FaultSettings()
    return create_app(settings, create_unreliable_adapters(settings))


def create_fault_worker() -> Celery:
    configure_logging()
    settings = FaultSettings()
    return create_worker(settings, create_unreliable_adapters(settings))


if __name__ == "__main__":
    create_fault_worker().start(sys.argv[1:])
