from sqlalchemy import func, select

from dev.jobs import run_due_jobs
from dev.models import FakeRefund, FakeTransfer
from dev.processor.webhooks import sign_webhook
from kickslot.checkout.router import WEBHOOK_PATH
from kickslot.core.gateway import ProcessorStatus
from tests.support.client import read_json


class Processor:
    """Acts as the payment processor: decides payments and delivers their webhooks."""

    def __init__(self, gateway, test_client, runtime):
        self.gateway = gateway
        self.test_client = test_client
        self.runtime = runtime

    def deliver_webhook(self, payment):
        headers, body = sign_webhook(payment["providerRef"])
        read_json(self.test_client.post(WEBHOOK_PATH, headers=headers, content=body))

    def approve(self, payment):
        self.gateway.decide_resource(payment["providerRef"], ProcessorStatus.APPROVED)
        self.deliver_webhook(payment)

    def reject(self, payment):
        self.gateway.decide_resource(payment["providerRef"], ProcessorStatus.REJECTED)
        self.deliver_webhook(payment)

    def list_refunded_amounts(self):
        """Run the worker's jobs, then return the processor's refunds in ascending order."""
        run_due_jobs(self.runtime)
        with self.gateway.sessions() as session:
            return sorted(session.scalars(select(FakeRefund.amount)))

    def get_transferred_amount(self):
        """Run the worker's jobs, then return the net amount sent to payout accounts."""
        run_due_jobs(self.runtime)
        with self.gateway.sessions() as session:
            return session.scalar(select(func.coalesce(func.sum(FakeTransfer.amount), 0)))
