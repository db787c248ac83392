from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.matches.events import MatchChange
from kickslot.matches.result_schemas import ResultRequest
from kickslot.matches.results import clear_score, store_confirmed_result
from kickslot.tournaments.access import list_admitted_entries
from kickslot.tournaments.fixtures import unschedule_unfinished_match
from kickslot.tournaments.models import Absence, Fixture, Tournament

WALKOVER_RESULTS = {
    Absence.HOME: ResultRequest(home_score=0, away_score=3),
    Absence.AWAY: ResultRequest(home_score=3, away_score=0),
    Absence.BOTH: ResultRequest(home_score=0, away_score=0),
}


def store_walkover(transaction: Transaction, fixture: Fixture, absence: Absence) -> None:
    """Confirm a result that credits no scorer, and free the slot if the match has not ended."""
    unschedule_unfinished_match(transaction, fixture.match, MatchChange.CANCELLED)
    store_confirmed_result(transaction, fixture.match, WALKOVER_RESULTS[absence])
    fixture.absence = absence


def revoke_walkover(tournament: Tournament, fixture: Fixture) -> None:
    match = fixture.match
    active_team_ids = {entry.team_id for entry in list_admitted_entries(tournament)}
    if not {match.home_team_id, match.away_team_id} <= active_team_ids:
        raise ConflictError("team_withdrawn", "One of these teams has withdrawn.")
    clear_score(match)
    fixture.absence = None
