"""One challenge, from its posting to the decisions on both halves of each acceptance."""

from collections.abc import Sequence
from random import Random

from dev import factories
from dev.team_factories import add_padded_team
from faults.traffic import JsonObject, Player, Traffic
from kickslot.core.gateway import ProcessorStatus
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region

TEAM_SIZE = 7
# The processor's answer to a charge of the mandate. With None, the poster authorises no mandate.
CHARGE_STATUSES = [None, None, ProcessorStatus.APPROVED, *ProcessorStatus]
SCENARIO_WEIGHTS = {
    "pay": 40,
    "reject": 20,
    "pay_after_withdrawing": 20,
    "pay_after_poster_cancels": 10,
    "abandon": 10,
}


class Captain(Player):
    def __init__(self, traffic: Traffic, token: str, random: Random, team_id: str) -> None:
        super().__init__(traffic, token, random)
        self.team_id = team_id


def add_captain(
    transaction: Transaction, region: Region, traffic: Traffic, random: Random
) -> Captain:
    user = factories.add_user(transaction, region)
    team = add_padded_team(transaction, [user], TEAM_SIZE)
    return Captain(traffic, factories.issue_fixed_token(transaction, user), random, str(team.id))


def post_challenge(poster: Captain, slot_index: int) -> JsonObject:
    values = {"teamId": poster.team_id, "level": "pro", "ageMin": 20, "ageMax": 40}
    for slot_range in poster.iterate_slot_ranges(slot_index):
        if challenge := poster.call_api("/challenges", slot_range | values):
            return challenge
    raise RuntimeError(f"no challenge could be posted: slot_index={slot_index}")


def authorize_mandate(poster: Captain, path: str, charge_status: ProcessorStatus) -> None:
    if page := poster.call_api(f"{path}/mandate"):
        poster.traffic.gateway.update_resource(
            page["url"].rsplit("/", 1)[1],
            status=ProcessorStatus.APPROVED,
            charge_status=charge_status,
        )


def run_acceptance(poster: Captain, opponent: Captain, path: str) -> None:
    """The poster pays first, so that a failed acceptance has a half to refund."""
    scenario = opponent.choose_scenario(SCENARIO_WEIGHTS)
    half = opponent.call_api(f"{path}/accept", {"teamId": opponent.team_id})
    if half is None:
        return
    # This request races with the worker, which charges the mandate or opens the checkout too.
    if poster_half := poster.call_api(f"{path}/payment"):
        poster.decide_payment(poster_half, ProcessorStatus.APPROVED)
    opponent.wait_randomly()
    if scenario == "abandon":
        return
    if scenario == "pay_after_withdrawing":
        opponent.call_api(f"{path}/cancel")
    if scenario == "pay_after_poster_cancels":
        poster.call_api(f"{path}/cancel")
    status = ProcessorStatus.REJECTED if scenario == "reject" else ProcessorStatus.APPROVED
    opponent.decide_payment(half, status)


def run_challenge(captains: Sequence[Captain], slot_index: int) -> None:
    """The first of `captains` posts. The others try to accept in turn."""
    poster, *opponents = captains
    path = f"/challenges/{post_challenge(poster, slot_index)['id']}"
    if charge_status := poster.random.choice(CHARGE_STATUSES):
        authorize_mandate(poster, path, charge_status)
    for opponent in opponents:
        opponent.wait_randomly()
        run_acceptance(poster, opponent, path)
