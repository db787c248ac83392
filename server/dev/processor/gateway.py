"""A fake payment processor behind the `PaymentGateway` interface."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from dev.models import FakeRefund, FakeResource, FakeTransfer
from dev.processor.webhooks import read_webhook
from kickslot.core.gateway import (
    ChargeRequest,
    GatewayError,
    HostedPage,
    ProcessorPayment,
    ProcessorRefund,
    ProcessorStatus,
)

PAGE_PATH = "/dev/processor"


def get_resource(session: Session, ref: str) -> FakeResource:
    resource = session.get(FakeResource, ref, with_for_update=True)
    if resource is None:
        raise GatewayError(f"unknown processor reference: ref={ref}")
    return resource


def build_ref(prefix: str, client_id: UUID) -> str:
    return f"{prefix}_{client_id.hex}"


class FakeGateway:
    def __init__(self, engine: Engine, public_url: str) -> None:
        self.sessions = sessionmaker(engine, expire_on_commit=False)
        self.public_url = public_url

    def build_page(self, ref: str) -> HostedPage:
        return HostedPage(f"{self.public_url}{PAGE_PATH}/{ref}", ref)

    def create_resource(self, prefix: str, client_id: UUID, **values: object) -> HostedPage:
        ref = build_ref(prefix, client_id)
        with self.sessions.begin() as session:
            session.execute(
                insert(FakeResource)
                .values(ref=ref, client_id=client_id, **values)
                .on_conflict_do_nothing()
            )
        return self.build_page(ref)

    def load_resource(self, ref: str) -> FakeResource:
        with self.sessions.begin() as session:
            return get_resource(session, ref)

    def update_resource(self, ref: str, **values: object) -> None:
        with self.sessions.begin() as session:
            resource = get_resource(session, ref)
            for name, value in values.items():
                setattr(resource, name, value)

    def decide_resource(self, ref: str, status: ProcessorStatus) -> None:
        """Approve or reject, as the page's buttons do. An approval is final."""
        with self.sessions.begin() as session:
            resource = get_resource(session, ref)
            if resource.status != ProcessorStatus.APPROVED:
                resource.status = status

    def create_payment(self, charge: ChargeRequest, status: ProcessorStatus) -> HostedPage:
        return self.create_resource(
            "pay",
            charge.payment_id,
            status=status,
            amount=charge.amount,
            currency=charge.currency,
            description=charge.description,
            return_url=charge.return_url,
        )

    def create_checkout(self, charge: ChargeRequest) -> HostedPage:
        return self.create_payment(charge, ProcessorStatus.PENDING)

    def verify_webhook(self, headers: Mapping[str, str], body: bytes) -> str | None:
        ref = read_webhook(headers, body)
        return ref if ref.startswith("pay_") else None

    def get_payment(self, provider_ref: str) -> ProcessorPayment:
        with self.sessions.begin() as session:
            payment = get_resource(session, provider_ref)
            return ProcessorPayment(
                payment_id=payment.client_id,
                provider_ref=payment.ref,
                status=payment.status,
                amount=payment.amount,
                currency=payment.currency,
                refunds=tuple(
                    ProcessorRefund(refund.ref, refund.amount, refund.client_id)
                    for refund in payment.refunds
                ),
            )

    def find_checkout(self, payment_id: UUID) -> HostedPage | None:
        with self.sessions() as session:
            payment = session.get(FakeResource, build_ref("pay", payment_id))
        return self.build_page(payment.ref) if payment else None

    def create_refund(self, refund_id: UUID | None, provider_ref: str, amount: int) -> str:
        """A `refund_id` of None simulates a refund made in the processor's dashboard."""
        ref = f"refund_{(refund_id or uuid4()).hex}"
        with self.sessions.begin() as session:
            payment = get_resource(session, provider_ref)
            if any(refund.ref == ref for refund in payment.refunds):
                return ref
            unrefunded_amount = payment.amount - sum(refund.amount for refund in payment.refunds)
            if payment.status != ProcessorStatus.APPROVED or not 0 < amount <= unrefunded_amount:
                raise GatewayError(
                    f"refund refused: amount={amount}, unrefunded_amount={unrefunded_amount}, "
                    f"status={payment.status}"
                )
            payment.refunds.append(FakeRefund(ref=ref, client_id=refund_id, amount=amount))
        return ref

    def create_transfer(
        self, transfer_id: UUID, payout_account_id: str, amount: int, currency: str
    ) -> None:
        with self.sessions.begin() as session:
            session.execute(
                insert(FakeTransfer)
                .values(
                    client_id=transfer_id,
                    payout_account_id=payout_account_id,
                    amount=amount,
                    currency=currency,
                )
                .on_conflict_do_nothing()
            )

    def create_payout_account(self, complex_id: UUID, return_url: str) -> HostedPage:
        return self.create_resource("account", complex_id, return_url=return_url)

    def get_payout_account(self, payout_account_id: str) -> ProcessorStatus:
        return self.load_resource(payout_account_id).status

    def create_mandate(
        self, mandate_id: UUID, amount: int, currency: str, return_url: str
    ) -> HostedPage:
        return self.create_resource(
            "mandate", mandate_id, amount=amount, currency=currency, return_url=return_url
        )

    def get_mandate(self, mandate_ref: str) -> ProcessorStatus:
        return self.load_resource(mandate_ref).status

    def charge_mandate(self, mandate_ref: str, charge: ChargeRequest) -> HostedPage:
        mandate = self.load_resource(mandate_ref)
        is_authorized = mandate.status == ProcessorStatus.APPROVED
        return self.create_payment(
            charge, mandate.charge_status if is_authorized else ProcessorStatus.PENDING
        )
