from hypothesis import settings
from hypothesis.stateful import run_state_machine_as_test

from tests.money_machine.share_machine import ShareMachine
from tests.money_machine.test_money_machine import MACHINE_SETTINGS


def test_shares_follow_model(runtime, processor, owner, create_client, create_field):
    run_state_machine_as_test(
        lambda: ShareMachine(runtime, processor, owner, create_client, create_field),
        settings=settings(MACHINE_SETTINGS, max_examples=12),
    )
