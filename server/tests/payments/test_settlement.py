from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from kickslot.payments.models import Payment, PaymentKind
from kickslot.payments.settlement import allocate_refund, compute_settlement_change
from tests.support.clock import START_TIME

amounts = st.integers(1, 100_000)


def build_payments(payment_amounts):
    """Return approved online payments, oldest first."""
    return [
        Payment(
            kind=PaymentKind.BALANCE,
            amount=amount,
            refunded_amount=0,
            created_at=START_TIME,
            approved_at=START_TIME + timedelta(minutes=index),
        )
        for index, amount in enumerate(payment_amounts)
    ]


def test_platform_takes_its_fee_from_the_deposit():
    assert compute_settlement_change(fee=1200, online_amount=0, change=4860) == (1200, 3660)


def test_refund_reverses_both_shares():
    assert compute_settlement_change(fee=1200, online_amount=4860, change=-4860) == (-1200, -3660)


@given(amounts, st.lists(st.integers(0, 100_000), min_size=1))
def test_shares_depend_only_on_the_final_online_amount(fee, online_amounts):
    changes = [
        compute_settlement_change(fee, before, after - before)
        for before, after in zip([0, *online_amounts], online_amounts, strict=False)
    ]

    platform_amount, complex_amount = map(sum, zip(*changes, strict=True))

    assert platform_amount == min(fee, online_amounts[-1])
    assert platform_amount + complex_amount == online_amounts[-1]


def test_newest_payment_is_refunded_first():
    oldest, middle, newest = build_payments([3000, 4000, 5000])

    refund_amounts = allocate_refund([newest, oldest, middle], kept_amount=4860)

    assert refund_amounts == {newest: 5000, middle: 2140}


@given(st.lists(amounts), st.integers(0, 300_000))
def test_refunds_return_all_but_the_kept_amount(payment_amounts, kept_amount):
    refund_amounts = allocate_refund(build_payments(payment_amounts), kept_amount)

    assert sum(refund_amounts.values()) == max(0, sum(payment_amounts) - kept_amount)
    assert all(0 < amount <= payment.amount for payment, amount in refund_amounts.items())
