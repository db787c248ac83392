"""What Kickslot needs from a `PaymentGateway`. To test an adapter, add its driver to DRIVERS."""

from dataclasses import replace
from uuid import uuid4

import pytest

from dev.processor.webhooks import sign_webhook
from kickslot.core.gateway import ChargeRequest, GatewayError, InvalidWebhookError, ProcessorStatus

RETURN_URL = "https://kickslot.test/processor/return"


class FakeDriver:
    """Does what the payer and the processor's dashboard do, which `PaymentGateway` cannot."""

    def __init__(self, request):
        self.processor = request.getfixturevalue("processor")
        self.gateway = self.processor.gateway

    def approve_page(self, page):
        self.gateway.decide_resource(page.provider_ref, ProcessorStatus.APPROVED)

    def reject_page(self, page):
        self.gateway.decide_resource(page.provider_ref, ProcessorStatus.REJECTED)

    def refund_from_dashboard(self, page, amount):
        self.gateway.create_refund(None, page.provider_ref, amount)

    def get_webhook(self, page):
        """Return the headers and the body of the latest webhook about `page`."""
        return sign_webhook(page.provider_ref)

    def get_transferred_amount(self):
        return self.processor.get_transferred_amount()


DRIVERS = [FakeDriver]


@pytest.fixture(params=DRIVERS)
def driver(request):
    return request.param(request)


@pytest.fixture
def gateway(driver):
    return driver.gateway


@pytest.fixture
def charge():
    return ChargeRequest(uuid4(), uuid4(), 4860, "EUR", "deposit", "Field 1", RETURN_URL)


@pytest.fixture
def checkout(gateway, charge):
    return gateway.create_checkout(charge)


@pytest.fixture
def paid_checkout(driver, checkout):
    driver.approve_page(checkout)
    return checkout


@pytest.fixture
def mandate(gateway, charge):
    return gateway.create_mandate(uuid4(), charge.amount, charge.currency, RETURN_URL)


def get_status(gateway, page):
    return gateway.get_payment(page.provider_ref).status


def list_refunds(gateway, page):
    refunds = gateway.get_payment(page.provider_ref).refunds
    return [(refund.refund_id, refund.amount) for refund in refunds]


def test_new_checkout_is_pending_and_echoes_the_charge(gateway, charge, checkout):
    state = gateway.get_payment(checkout.provider_ref)

    assert (state.status, state.payment_id) == ("pending", charge.payment_id)
    assert (state.amount, state.currency) == (4860, "EUR")


def test_checkout_is_idempotent_on_payment_id(gateway, charge, checkout):
    assert gateway.create_checkout(charge) == checkout
    assert gateway.create_checkout(replace(charge, payment_id=uuid4())) != checkout


def test_approval_is_readable_without_a_webhook(gateway, paid_checkout):
    assert get_status(gateway, paid_checkout) == "approved"


def test_rejection_is_readable_without_a_webhook(driver, gateway, checkout):
    driver.reject_page(checkout)

    assert get_status(gateway, checkout) == "rejected"


def test_unknown_reference_raises_gateway_error(gateway):
    with pytest.raises(GatewayError):
        gateway.get_payment("unknown")


def test_repeated_webhook_names_the_same_payment(driver, gateway, paid_checkout):
    webhook = driver.get_webhook(paid_checkout)

    provider_refs = {gateway.verify_webhook(*webhook) for _ in range(2)}

    assert provider_refs == {paid_checkout.provider_ref}


def test_delayed_rejection_webhook_leads_to_the_current_state(driver, gateway, checkout):
    driver.reject_page(checkout)
    delayed_webhook = driver.get_webhook(checkout)
    driver.approve_page(checkout)

    state = gateway.get_payment(gateway.verify_webhook(*delayed_webhook))

    assert state.status == "approved"


def test_webhook_without_headers_is_invalid(driver, gateway, paid_checkout):
    _, body = driver.get_webhook(paid_checkout)

    with pytest.raises(InvalidWebhookError):
        gateway.verify_webhook({}, body)


def test_webhook_about_a_mandate_names_no_payment(driver, gateway, mandate):
    driver.approve_page(mandate)

    assert gateway.verify_webhook(*driver.get_webhook(mandate)) is None


def test_refund_is_idempotent_on_refund_id(gateway, paid_checkout):
    refund_id = uuid4()

    refs = {gateway.create_refund(refund_id, paid_checkout.provider_ref, 4860) for _ in range(2)}

    assert len(refs) == 1
    assert list_refunds(gateway, paid_checkout) == [(refund_id, 4860)]


def test_refunded_payment_stays_approved(gateway, paid_checkout):
    gateway.create_refund(uuid4(), paid_checkout.provider_ref, 4860)

    assert get_status(gateway, paid_checkout) == "approved"


def test_refund_above_the_unrefunded_amount_is_refused(gateway, paid_checkout):
    gateway.create_refund(uuid4(), paid_checkout.provider_ref, 4000)

    with pytest.raises(GatewayError):
        gateway.create_refund(uuid4(), paid_checkout.provider_ref, 861)


def test_refund_of_an_unpaid_checkout_is_refused(gateway, checkout):
    with pytest.raises(GatewayError):
        gateway.create_refund(uuid4(), checkout.provider_ref, 1)


def test_dashboard_refund_has_no_refund_id(driver, gateway, paid_checkout):
    driver.refund_from_dashboard(paid_checkout, 1000)

    assert list_refunds(gateway, paid_checkout) == [(None, 1000)]


def test_payout_account_is_pending_until_verified(driver, gateway):
    account = gateway.create_payout_account(uuid4(), RETURN_URL)
    initial_status = gateway.get_payout_account(account.provider_ref)

    driver.approve_page(account)

    assert initial_status == "pending"
    assert gateway.get_payout_account(account.provider_ref) == "approved"


@pytest.mark.usefixtures("paid_checkout")
def test_transfer_is_idempotent_and_reversible(driver, gateway):
    account = gateway.create_payout_account(uuid4(), RETURN_URL)
    driver.approve_page(account)

    for transfer_id, amount in [(uuid4(), 3660)] * 2 + [(uuid4(), -1000)] * 2:
        gateway.create_transfer(transfer_id, account.provider_ref, amount, "EUR")

    assert driver.get_transferred_amount() == 2660


def test_authorized_mandate_is_charged_once(driver, gateway, mandate, charge):
    driver.approve_page(mandate)

    (payment,) = {gateway.charge_mandate(mandate.provider_ref, charge) for _ in range(2)}

    assert gateway.get_mandate(mandate.provider_ref) == "approved"
    assert get_status(gateway, payment) == "approved"


def test_mandate_charge_is_found_by_payment_id(gateway, mandate, charge):
    payment = gateway.charge_mandate(mandate.provider_ref, charge)

    assert gateway.find_checkout(charge.payment_id) == payment


def test_unsent_payment_has_no_checkout(gateway):
    assert gateway.find_checkout(uuid4()) is None


def test_unauthorized_mandate_leaves_the_payment_pending(gateway, mandate, charge):
    payment = gateway.charge_mandate(mandate.provider_ref, charge)

    assert get_status(gateway, payment) == "pending"
