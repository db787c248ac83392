from datetime import timedelta

import pytest

from kickslot.core.gateway import ProcessorStatus
from tests.support.client import list_notification_titles, read_json
from tests.support.venues import create_draft_complex, get_first_complex


@pytest.fixture
def account_path(owner, region):
    return f"/owner/complexes/{create_draft_complex(owner, region)['id']}/payout-account"


@pytest.fixture
def decide_account(owner, processor, account_path):
    account_ref = read_json(owner.post(account_path))["url"].rpartition("/")[2]
    return lambda status: processor.gateway.decide_resource(account_ref, status)


def refresh_status(owner, account_path):
    return read_json(owner.post(f"{account_path}/refresh"))["payoutStatus"]


def test_opening_page_verifies_nothing(owner, account_path):
    read_json(owner.post(account_path))

    assert refresh_status(owner, account_path) == "pending"


def test_refresh_before_connecting_changes_nothing(owner, account_path):
    assert refresh_status(owner, account_path) == "not_connected"


def test_approval_notifies_once(owner, account_path, decide_account):
    decide_account(ProcessorStatus.APPROVED)

    statuses = [refresh_status(owner, account_path) for _ in range(2)]

    assert statuses == ["verified", "verified"]
    assert list_notification_titles(owner) == ["Bank connected"]


def test_rejection_is_reported(owner, account_path, decide_account):
    decide_account(ProcessorStatus.REJECTED)

    assert refresh_status(owner, account_path) == "rejected"


def test_approval_can_follow_rejection(owner, account_path, decide_account):
    decide_account(ProcessorStatus.REJECTED)
    refresh_status(owner, account_path)

    decide_account(ProcessorStatus.APPROVED)

    assert refresh_status(owner, account_path) == "verified"


def test_late_approval_is_polled(owner, clock, run_jobs, decide_account):
    clock.set_time(clock.get_time() + timedelta(days=3))
    run_jobs()
    decide_account(ProcessorStatus.APPROVED)
    clock.set_time(clock.get_time() + timedelta(hours=6))

    run_jobs()

    assert get_first_complex(owner)["payoutStatus"] == "verified"


def test_verified_account_cannot_be_replaced(owner, field):
    assert owner.post(f"/owner/complexes/{field.complex_id}/payout-account").status_code == 409
