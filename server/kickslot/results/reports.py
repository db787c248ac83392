"""Finding reports, and what a captain may do with them."""

from uuid import UUID

from sqlalchemy import select

from kickslot.core.errors import ApiError, ConflictError, ForbiddenError
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match, MatchSide, ResultStatus
from kickslot.matches.schemas import MatchStatus
from kickslot.matches.service import get_match_status
from kickslot.results.models import ResultReport
from kickslot.tournaments.result_rules import ResultRules


def list_reports(transaction: Transaction, match_id: UUID) -> list[ResultReport]:
    """Return the first report, then the one that disputes it."""
    statement = select(ResultReport).where(ResultReport.match_id == match_id)
    return list(transaction.session.scalars(statement.order_by(ResultReport.reason.is_not(None))))


def list_pending_reports(transaction: Transaction, match: Match) -> list[ResultReport]:
    is_pending = match.result_status in (ResultStatus.REPORTED, ResultStatus.DISPUTED)
    return list_reports(transaction, match.id) if is_pending else []


def get_captain_side(match: Match, user_id: UUID) -> MatchSide | None:
    teams = {MatchSide.HOME: match.home_team, MatchSide.AWAY: match.away_team}
    return next((side for side, team in teams.items() if team and team.captain_id == user_id), None)


def find_captain_error(
    transaction: Transaction,
    match: Match,
    rules: ResultRules,
    reports: list[ResultReport],
    user_id: UUID,
) -> ApiError | None:
    """Return the cause if `user_id` can neither report a result nor answer a report."""
    if match.home_team_id is None or match.away_team_id is None:
        return ConflictError("two_teams_required", "A result needs two teams.")
    if get_captain_side(match, user_id) is None:
        return ForbiddenError("captain_required", "Only the two captains can do that.")
    is_overdue = match.result_status == ResultStatus.REPORTED and any(
        report.confirms_at and report.confirms_at <= transaction.now for report in reports
    )
    if match.result_status == ResultStatus.CONFIRMED or is_overdue:
        return ConflictError("result_confirmed", "This result is already confirmed.")
    if get_match_status(match, transaction.now) != MatchStatus.FINISHED:
        return ConflictError("match_not_finished", "Report the result after the final whistle.")
    if not rules.can_change:
        return ConflictError("result_closed", "This tournament no longer takes this result.")
    return None
