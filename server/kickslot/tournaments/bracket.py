"""Derives the teams of each knockout tie from the ties before it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete

from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.matches.events import MatchChange, get_match_title
from kickslot.matches.models import Match, MatchPlayer, MatchSide, ResultStatus
from kickslot.matches.results import get_teams_by_side, get_winning_side
from kickslot.teams.models import Team
from kickslot.tournaments.access import list_admitted_entries
from kickslot.tournaments.fixtures import clear_schedule, list_fixtures, unschedule_unfinished_match
from kickslot.tournaments.models import Absence, Fixture, Tournament
from kickslot.tournaments.walkovers import store_walkover

# The key is (the home team has withdrawn, the away team has withdrawn).
ABSENCES = {(True, False): Absence.HOME, (False, True): Absence.AWAY, (True, True): Absence.BOTH}


def is_decided(match: Match) -> bool:
    return match.cancelled_at is not None or match.result_status == ResultStatus.CONFIRMED


def get_winner(match: Match) -> Team | None:
    """Return who goes through. Nobody does from an undecided tie or a double walkover."""
    if match.cancelled_at:
        return match.home_team or match.away_team
    side = get_winning_side(match)
    return get_teams_by_side(match)[side] if side else None


def set_teams(
    transaction: Transaction, match: Match, home_team: Team | None, away_team: Team | None
) -> None:
    """A replaced side loses its replies and guests. `guests.models` deletes its vacancy."""
    changes = {
        MatchSide.HOME: match.home_team != home_team,
        MatchSide.AWAY: match.away_team != away_team,
    }
    replaced_sides = [side for side, is_changed in changes.items() if is_changed]
    if not replaced_sides:
        return
    if match.result_status != ResultStatus.NONE:
        raise ConflictError(
            "next_round_played",
            f"{get_match_title(match)} already has a result, so the winner can't change.",
        )
    unschedule_unfinished_match(transaction, match, MatchChange.CANCELLED)
    clear_schedule(transaction, match)
    match.home_team, match.away_team = home_team, away_team
    match.cancelled_at = None
    # The flush locks the match, so the deletion also sees a concurrently accepted guest.
    transaction.session.flush()
    transaction.session.execute(
        delete(MatchPlayer).filter_by(match_id=match.id).where(MatchPlayer.side.in_(replaced_sides))
    )


def settle_unplayable_tie(
    transaction: Transaction, fixture: Fixture, active_team_ids: Collection[UUID]
) -> None:
    """A tie that lacks a team is a bye, and one with a withdrawn team is a walkover."""
    match = fixture.match
    if match.home_team is None or match.away_team is None:
        match.cancelled_at = transaction.now
        return
    key = (match.home_team.id not in active_team_ids, match.away_team.id not in active_team_ids)
    if key in ABSENCES:
        store_walkover(transaction, fixture, ABSENCES[key])


def advance_bracket(transaction: Transaction, tournament: Tournament) -> None:
    """Move each winner to the next round. Idempotent."""
    active_team_ids = {entry.team_id for entry in list_admitted_entries(tournament)}
    fixtures = list_fixtures(transaction, tournament)
    matches = {(item.round_number, item.pairing_index): item.match for item in fixtures}
    for fixture in fixtures:
        previous_round, index = fixture.round_number - 1, fixture.pairing_index
        previous_matches = [
            matches[previous_round, 2 * index + side] for side in (0, 1) if previous_round
        ]
        if previous_matches:
            set_teams(transaction, fixture.match, *map(get_winner, previous_matches))
        if not all(map(is_decided, previous_matches)):
            fixture.match.cancelled_at = None
        elif not is_decided(fixture.match):
            settle_unplayable_tie(transaction, fixture, active_team_ids)
