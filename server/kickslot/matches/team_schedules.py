"""Keeps a team from booking, posting or accepting a match over one of its fixtures."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, or_

from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.matches.events import describe_match
from kickslot.matches.models import Match
from kickslot.matches.service import IS_MATCH_ACTIVE, select_matches


def lock_team_schedules(transaction: Transaction, team_ids: Iterable[UUID | None]) -> None:
    """Call this before locking a field."""
    for team_id in sorted(set(filter(None, team_ids))):
        transaction.acquire_lock(f"team-schedule:{team_id}")


def select_overlapping_matches(
    team_ids: Collection[UUID | None], start: datetime, end: datetime
) -> Select[Match]:
    return select_matches().where(
        or_(Match.home_team_id.in_(team_ids), Match.away_team_id.in_(team_ids)),
        Match.start < end,
        Match.end > start,
        IS_MATCH_ACTIVE,
    )


def map_fixture_conflicts(
    transaction: Transaction, team_ids: Collection[UUID | None], start: datetime, end: datetime
) -> dict[UUID | None, ConflictError]:
    """Map each of `team_ids` that has a fixture during the period to its error."""
    statement = select_overlapping_matches(team_ids, start, end)
    return {
        team_id: ConflictError("team_busy", f"This overlaps a fixture: {describe_match(fixture)}.")
        for fixture in transaction.session.scalars(
            statement.where(Match.tournament_id.is_not(None))
        )
        for team_id in (fixture.home_team_id, fixture.away_team_id)
        if team_id in team_ids
    }


def find_fixture_conflict(
    transaction: Transaction, team_ids: Collection[UUID | None], start: datetime, end: datetime
) -> ConflictError | None:
    return next(iter(map_fixture_conflicts(transaction, team_ids, start, end).values()), None)


def require_no_fixture(
    transaction: Transaction, team_id: UUID, start: datetime, end: datetime
) -> None:
    """Lock the schedule of `team_id`, and raise if it has a fixture during the period."""
    lock_team_schedules(transaction, [team_id])
    if conflict := find_fixture_conflict(transaction, [team_id], start, end):
        raise conflict
