"""The organiser's decision on a result, which needs no captain's agreement."""

from uuid import UUID

from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.matches.result_schemas import ResultRequest
from kickslot.matches.results import store_confirmed_result
from kickslot.matches.schemas import MatchStatus
from kickslot.matches.service import get_match_status
from kickslot.tournaments.access import Actor
from kickslot.tournaments.fixtures import lock_organised_fixture, require_playable
from kickslot.tournaments.models import Absence
from kickslot.tournaments.result_rules import apply_result, get_result_rules
from kickslot.tournaments.walkovers import store_walkover


def decide_result(
    transaction: Transaction, actor: Actor, match_id: UUID, result: ResultRequest
) -> None:
    """Enter or correct a result, confirm a report, or settle a dispute."""
    _, fixture = lock_organised_fixture(transaction, actor, match_id)
    match = fixture.match
    require_playable(match)
    if get_match_status(match, transaction.now) != MatchStatus.FINISHED:
        message = "Enter the result after the match ends. If it was played, set its time first."
        raise ConflictError("match_not_finished", message)
    rules = get_result_rules(transaction, match)
    store_confirmed_result(transaction, match, result, rules.needs_shootout_on_draw)
    apply_result(transaction, match)


def decide_walkover(
    transaction: Transaction, actor: Actor, match_id: UUID, absence: Absence
) -> None:
    _, fixture = lock_organised_fixture(transaction, actor, match_id)
    require_playable(fixture.match)
    store_walkover(transaction, fixture, absence)
    apply_result(transaction, fixture.match, absence)
