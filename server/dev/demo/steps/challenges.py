"""Open challenges in Madrid North, and two of the test login's team."""

from random import Random
from uuid import uuid4

from dev.demo.bookings import add_approved_resource
from dev.demo.lookups import get_region, get_team, list_fields
from dev.demo.schedule import find_free_slot
from kickslot.challenges.acceptances import start_acceptance
from kickslot.challenges.models import Challenge, ChallengeLevel
from kickslot.challenges.posting import post_challenge
from kickslot.challenges.schemas import ChallengeRequest
from kickslot.checkout.reconciliation import apply_processor_state
from kickslot.core.gateway import ProcessorPayment, ProcessorStatus
from kickslot.core.money import split_amount
from kickslot.core.runtime import Transaction

ORDER = 75

# Team, index of the field, days from today, hour, level, ages and note. The last one is confirmed.
CHALLENGES = [
    (
        "Atlético Tetuán",
        0,
        2,
        20,
        "intermediate",
        25,
        35,
        "Friendly but competitive. We bring bibs.",
    ),
    ("Los Pinos FC", 2, 3, 21, "beginner", 30, 45, "Back after a long break, so go easy on us."),
    ("Sporting Barrio", 4, 4, 21, "pro", 20, 28, "Warm-up for the league. Referee welcome."),
    ("Canal United", 5, 5, 11, "intermediate", 35, 50, ""),
    ("Real Ventilla", 7, 6, 18, "beginner", 18, 24, "Losers buy the first round."),
    ("North Wolves", 1, 6, 20, "intermediate", 25, 35, "Looking for a regular opponent."),
    ("Old Boots", 3, 10, 19, "intermediate", 40, 55, "Slow legs, quick passes."),
]


def authorize_mandate(transaction: Transaction, challenge: Challenge) -> None:
    booking = challenge.booking
    challenge.mandate_id, challenge.mandate_status = uuid4(), ProcessorStatus.APPROVED
    amount = split_amount(booking.total, 2)[0]
    challenge.mandate_ref = add_approved_resource(
        transaction, "mandate", challenge.mandate_id, amount, booking.currency
    )


def accept_and_pay(transaction: Transaction, challenge: Challenge, team_name: str) -> None:
    team = get_team(transaction, team_name)
    assert team.captain_id, f"team has no captain: team_name={team_name}"
    for half in start_acceptance(transaction, challenge.id, team.captain_id, team.id).halves:
        ref = add_approved_resource(transaction, "pay", half.id, half.amount, half.currency)
        state = ProcessorPayment(half.id, ref, ProcessorStatus.APPROVED, half.amount, half.currency)
        apply_processor_state(transaction, state)


def add_demo_data(transaction: Transaction, random: Random) -> None:
    fields = list_fields(transaction, get_region(transaction, "Madrid North"))
    for team_name, field_index, day_offset, hour, level, age_min, age_max, note in CHALLENGES:
        team, field = get_team(transaction, team_name), fields[field_index]
        assert team.captain_id, f"team has no captain: team_name={team_name}"
        slot = find_free_slot(transaction, field, day_offset, hour)
        request = ChallengeRequest(
            team_id=team.id,
            field_id=field.id,
            start=slot.start,
            end=slot.end,
            level=ChallengeLevel(level),
            age_min=age_min,
            age_max=age_max,
            note=note,
        )
        challenge = post_challenge(transaction, team.captain_id, request)
        authorize_mandate(transaction, challenge)
    accept_and_pay(transaction, challenge, "North Wolves")
