"""The mix of checkouts and challenges of one run."""

from collections.abc import Callable
from functools import partial
from random import Random

from dev import factories
from faults.challenges import add_captain, run_challenge
from faults.checkouts import run_checkout
from faults.traffic import Player, Traffic
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region

CHECKOUTS_PER_CHALLENGE = 8
CAPTAINS_PER_CHALLENGE = 3

Scenario = Callable[[], None]


def add_scenarios(
    transaction: Transaction, region: Region, traffic: Traffic, checkout_count: int, seed: int
) -> list[Scenario]:
    """Add the users of each scenario. A challenge asks for the same slots as its neighbours."""
    scenarios: list[Scenario] = []
    for index in range(checkout_count):
        token = factories.issue_fixed_token(transaction, factories.add_user(transaction, region))
        player = Player(traffic, token, Random(f"{seed}:checkout:{index}"))
        scenarios.append(partial(run_checkout, player, index))
        if index % CHECKOUTS_PER_CHALLENGE == 0:
            random = Random(f"{seed}:challenge:{index}")
            captains = [
                add_captain(transaction, region, traffic, random)
                for _ in range(CAPTAINS_PER_CHALLENGE)
            ]
            scenarios.append(partial(run_challenge, captains, index))
    return scenarios
