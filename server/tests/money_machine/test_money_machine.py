from hypothesis import HealthCheck, Phase, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.money_machine.machine import MoneyMachine

# Shrinking would exceed the test's timeout. A failure still prints its steps.
MACHINE_SETTINGS = settings(
    max_examples=20,
    stateful_step_count=20,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.too_slow],
)


def test_bookings_and_money_follow_model(runtime, processor, owner, create_client, create_field):
    run_state_machine_as_test(
        lambda: MoneyMachine(runtime, processor, owner, create_client, create_field),
        settings=MACHINE_SETTINGS,
    )
