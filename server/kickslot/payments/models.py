from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.core.database import Entity


class PaymentKind(StrEnum):
    FULL = "full"
    DEPOSIT = "deposit"
    HALF = "half"
    BALANCE = "balance"
    TEAMMATE_SHARE = "teammate_share"
    # Recorded by the owner, and never sent to the processor.
    PAID_AT_VENUE = "paid_at_venue"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    # Approved, then refunded in full.
    REFUNDED = "refunded"


class RefundReason(StrEnum):
    BOOKING_RELEASED = "booking_released"
    SLOT_UNAVAILABLE = "slot_unavailable"
    # A half whose acceptance of a challenge ended without a confirmation.
    ACCEPTANCE_ENDED = "acceptance_ended"
    OVERPAYMENT = "overpayment"
    # The processor captured another amount or currency. The booking's ledger ignores both.
    AMOUNT_MISMATCH = "amount_mismatch"
    MADE_AT_PROCESSOR = "made_at_processor"
    MADE_BY_ADMIN = "made_by_admin"


class Payment(Entity):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint("refunded_amount BETWEEN 0 AND amount", name="refunded_amount"),
        Index(None, "next_poll_at", postgresql_where=text("next_poll_at IS NOT NULL")),
        # Covers the revenue queries, which then read no table rows.
        Index(
            None,
            "complex_id",
            "approved_at",
            postgresql_include=["id", "kind", "amount", "platform_amount", "complex_amount"],
            postgresql_where=text("approved_at IS NOT NULL"),
        ),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    # A copy of the booking's complex, which never changes: a booking moves only within it.
    complex_id: Mapped[UUID]
    payer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[PaymentKind]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    amount: Mapped[int]
    currency: Mapped[str]
    # Includes the refunds that the processor has not accepted yet.
    refunded_amount: Mapped[int] = mapped_column(default=0)
    provider_ref: Mapped[str | None] = mapped_column(unique=True)
    checkout_url: Mapped[str | None]
    receipt_url: Mapped[str | None]
    approved_at: Mapped[datetime | None]
    # For a half: an approval from this instant on is refunded.
    due_at: Mapped[datetime | None]
    next_poll_at: Mapped[datetime | None]
    # What the approval added to the platform's and the complex's shares.
    platform_amount: Mapped[int] = mapped_column(default=0)
    complex_amount: Mapped[int] = mapped_column(default=0)

    refunds: Mapped[list["Refund"]] = relationship(
        back_populates="payment", order_by="Refund.created_at"
    )

    @property
    def net_amount(self) -> int:
        return self.amount - self.refunded_amount if self.approved_at else 0

    @property
    def is_online(self) -> bool:
        return self.kind != PaymentKind.PAID_AT_VENUE


class Refund(Entity):
    """A refund is pending until `completed_at` is set. Its id is the idempotency key."""

    __tablename__ = "refunds"
    __table_args__ = (
        CheckConstraint("covered_amount BETWEEN 0 AND amount", name="amount"),
        UniqueConstraint("provider_ref"),
        Index(None, "complex_id", "created_at"),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    # A copy of `Payment.complex_id`.
    complex_id: Mapped[UUID]
    reason: Mapped[RefundReason]
    amount: Mapped[int]
    # The part of `amount` that a refund made at the processor returned while this one was pending.
    covered_amount: Mapped[int] = mapped_column(default=0)
    provider_ref: Mapped[str | None]
    completed_at: Mapped[datetime | None]
    # What the refund added to the platform's and the complex's shares: zero or negative.
    platform_amount: Mapped[int] = mapped_column(default=0)
    complex_amount: Mapped[int] = mapped_column(default=0)

    payment: Mapped[Payment] = relationship(back_populates="refunds")
