"""What captains do with a result."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete

from kickslot.core.errors import ConflictError, ForbiddenError
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match, MatchSide, ResultStatus
from kickslot.matches.result_schemas import PlayerStatRequest, ResultRequest
from kickslot.matches.result_validation import validate_result
from kickslot.matches.results import get_result_constraints, set_score
from kickslot.matches.service import get_visible_match
from kickslot.results.confirmation import confirm_result, lock_result
from kickslot.results.events import announce_dispute, announce_report
from kickslot.results.models import ResultReport
from kickslot.results.reports import (
    find_captain_error,
    get_captain_side,
    list_pending_reports,
    list_reports,
)
from kickslot.results.schemas import AgreementRequest, DisputeRequest
from kickslot.tournaments.result_rules import ResultRules, get_result_rules

OBJECTION_PERIOD = timedelta(hours=48)
DISPUTED_MESSAGE = "This result is in dispute, and will be decided for you."


def lock_visible_result(transaction: Transaction, user_id: UUID, match_id: UUID) -> Match:
    get_visible_match(transaction, user_id, match_id)
    return lock_result(transaction, match_id)


def require_captain_side(
    transaction: Transaction,
    match: Match,
    rules: ResultRules,
    reports: list[ResultReport],
    user_id: UUID,
) -> MatchSide:
    if error := find_captain_error(transaction, match, rules, reports, user_id):
        raise error
    side = get_captain_side(match, user_id)
    assert side is not None
    return side


def get_opposing_report(
    reports: list[ResultReport], side: MatchSide, report_id: UUID
) -> ResultReport:
    report = next((report for report in reports if report.id == report_id), None)
    if report is None:
        raise ConflictError("report_changed", "The other captain has changed the result. Check it.")
    if report.side == side:
        raise ForbiddenError("own_report", "The other captain has to answer your report.")
    return report


def add_report(
    transaction: Transaction,
    match: Match,
    rules: ResultRules,
    reporter_id: UUID,
    result: ResultRequest,
    reason: str | None = None,
) -> ResultReport:
    constraints = get_result_constraints(transaction, match, rules.needs_shootout_on_draw)
    validate_result(result, constraints)
    report = ResultReport(
        id=uuid4(),
        created_at=transaction.now,
        match_id=match.id,
        side=get_captain_side(match, reporter_id),
        reporter_id=reporter_id,
        result_json=result.model_dump(mode="json"),
        reason=reason,
        confirms_at=None if reason else transaction.now + OBJECTION_PERIOD,
    )
    transaction.session.add(report)
    return report


def report_result(
    transaction: Transaction, match: Match, user_id: UUID, result: ResultRequest
) -> None:
    """Report or edit the result of a locked `match`. An identical repeat keeps its deadline."""
    rules = get_result_rules(transaction, match)
    reports = list_pending_reports(transaction, match)
    side = require_captain_side(transaction, match, rules, reports, user_id)
    if match.result_status == ResultStatus.DISPUTED:
        raise ConflictError("result_disputed", DISPUTED_MESSAGE)
    if reports and reports[0].side != side:
        raise ConflictError(
            "already_reported", "The other captain has just reported a result. Go back to check it."
        )
    if reports and reports[0].result.model_dump() == result.model_dump():
        return
    transaction.session.execute(delete(ResultReport).where(ResultReport.match_id == match.id))
    report = add_report(transaction, match, rules, user_id, result)
    set_score(match, result, ResultStatus.REPORTED)
    announce_report(transaction, match, rules, report, is_edit=bool(reports))


def amend_side(
    transaction: Transaction,
    match: Match,
    result: ResultRequest,
    side: MatchSide,
    players: list[PlayerStatRequest],
) -> ResultRequest:
    sides = get_result_constraints(transaction, match, False).sides_by_user_id
    if any(sides.get(player.user_id, side) != side for player in players):
        raise ForbiddenError("own_side_only", "You can only change your own team's players.")
    other_players = [player for player in result.players if sides.get(player.user_id) != side]
    return result.model_copy(update={"players": [*other_players, *players]})


def is_repeated_agreement(
    transaction: Transaction, match: Match, user_id: UUID, report_id: UUID
) -> bool:
    side = get_captain_side(match, user_id)
    return match.result_status == ResultStatus.CONFIRMED and any(
        report.id == report_id and side not in (None, report.side)
        for report in list_reports(transaction, match.id)
    )


def agree_with_report(
    transaction: Transaction, match: Match, user_id: UUID, request: AgreementRequest
) -> None:
    """Also ends a dispute, when either captain accepts the other's version."""
    if is_repeated_agreement(transaction, match, user_id, request.report_id):
        return
    rules = get_result_rules(transaction, match)
    reports = list_pending_reports(transaction, match)
    side = require_captain_side(transaction, match, rules, reports, user_id)
    result = get_opposing_report(reports, side, request.report_id).result
    if request.players is not None:
        result = amend_side(transaction, match, result, side, request.players)
    confirm_result(transaction, match, result)


def dispute_report(
    transaction: Transaction, match: Match, user_id: UUID, request: DisputeRequest
) -> None:
    """A repeated request changes nothing."""
    rules = get_result_rules(transaction, match)
    reports = list_pending_reports(transaction, match)
    side = require_captain_side(transaction, match, rules, reports, user_id)
    report = get_opposing_report(reports, side, request.report_id)
    if report.reason:
        raise ConflictError("result_disputed", DISPUTED_MESSAGE)
    if match.result_status == ResultStatus.DISPUTED:
        return
    dispute = add_report(transaction, match, rules, user_id, request.result, request.reason)
    report.confirms_at = None
    match.result_status = ResultStatus.DISPUTED
    announce_dispute(transaction, match, rules, [report, dispute])
