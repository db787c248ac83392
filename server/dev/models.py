"""The stand-ins' state, in the `dev` schema so that every process sees the same."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, MetaData
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, relationship

from kickslot.core.database import Base
from kickslot.core.gateway import ProcessorStatus

SCHEMA_NAME = "dev"


class DevBase(DeclarativeBase):
    metadata = MetaData(schema=SCHEMA_NAME)
    type_annotation_map = Base.type_annotation_map


class ClockStep(DevBase):
    __tablename__ = "clock_steps"

    id: Mapped[int] = mapped_column(primary_key=True)
    duration: Mapped[timedelta]


class SentMessage(DevBase):
    __tablename__ = "sent_messages"

    id: Mapped[int] = mapped_column(primary_key=True)
    medium: Mapped[str]
    recipient: Mapped[str] = mapped_column(index=True)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)


class FakeResource(DevBase):
    """A payment, a mandate or a payout account; the prefix of `ref` tells which."""

    __tablename__ = "processor_resources"

    ref: Mapped[str] = mapped_column(primary_key=True)
    client_id: Mapped[UUID]
    status: Mapped[ProcessorStatus] = mapped_column(default=ProcessorStatus.PENDING)
    amount: Mapped[int] = mapped_column(default=0)
    currency: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    return_url: Mapped[str]
    # For a mandate: the status of the payments that are charged to it.
    charge_status: Mapped[ProcessorStatus] = mapped_column(default=ProcessorStatus.APPROVED)

    refunds: Mapped[list["FakeRefund"]] = relationship()


class FakeRefund(DevBase):
    __tablename__ = "processor_refunds"

    ref: Mapped[str] = mapped_column(primary_key=True)
    payment_ref: Mapped[str] = mapped_column(ForeignKey(FakeResource.ref), index=True)
    client_id: Mapped[UUID | None]
    amount: Mapped[int]


class FakeTransfer(DevBase):
    __tablename__ = "processor_transfers"

    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    payout_account_id: Mapped[str]
    amount: Mapped[int]
    currency: Mapped[str]
