"""The interface that a payment processor's adapter implements.

Every `create_*` and `charge_*` call is idempotent on the Kickslot id that it receives.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class GatewayError(Exception):
    """The processor was unreachable or refused the call. The call may be repeated."""


class InvalidWebhookError(Exception):
    """The webhook's signature or body is invalid."""


class ProcessorStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


@dataclass(frozen=True)
class ChargeRequest:
    payment_id: UUID
    booking_id: UUID
    amount: int
    currency: str
    kind: str
    description: str
    return_url: str


@dataclass(frozen=True)
class HostedPage:
    """A page on the processor's site, and the processor's reference for its subject."""

    url: str
    provider_ref: str


@dataclass(frozen=True)
class ProcessorRefund:
    provider_ref: str
    amount: int
    # None for a refund that was made at the processor.
    refund_id: UUID | None


@dataclass(frozen=True)
class ProcessorPayment:
    payment_id: UUID
    provider_ref: str
    # A refunded payment stays APPROVED and lists its refunds.
    status: ProcessorStatus
    amount: int
    currency: str
    refunds: tuple[ProcessorRefund, ...] = ()
    receipt_url: str | None = None


class PaymentGateway(Protocol):
    def create_checkout(self, charge: ChargeRequest) -> HostedPage: ...

    def verify_webhook(self, headers: Mapping[str, str], body: bytes) -> str | None:
        """Return the `provider_ref` of the payment that the webhook names, or None."""

    def get_payment(self, provider_ref: str) -> ProcessorPayment: ...

    def find_checkout(self, payment_id: UUID) -> HostedPage | None:
        """Return what `create_checkout` or `charge_mandate` returned for `payment_id`, if any."""

    def create_refund(self, refund_id: UUID, provider_ref: str, amount: int) -> str:
        """Refund `amount` of the payment `provider_ref`, and return the refund's reference."""

    def create_transfer(
        self, transfer_id: UUID, payout_account_id: str, amount: int, currency: str
    ) -> None:
        """Move `amount` to a payout account. A negative `amount` reverses earlier transfers."""

    def create_payout_account(self, complex_id: UUID, return_url: str) -> HostedPage: ...

    def get_payout_account(self, payout_account_id: str) -> ProcessorStatus: ...

    def create_mandate(
        self, mandate_id: UUID, amount: int, currency: str, return_url: str
    ) -> HostedPage: ...

    def get_mandate(self, mandate_ref: str) -> ProcessorStatus: ...

    def charge_mandate(self, mandate_ref: str, charge: ChargeRequest) -> HostedPage:
        """Charge without the payer. If the payment stays pending, the payer must open `url`."""
