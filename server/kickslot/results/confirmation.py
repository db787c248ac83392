"""Confirming a result by agreement, by deadline or by an admin's decision."""

from uuid import UUID

from kickslot.core.errors import ConflictError
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match, ResultStatus
from kickslot.matches.result_schemas import ResultRequest
from kickslot.matches.results import clear_score, store_confirmed_result
from kickslot.matches.service import lock_match
from kickslot.results.events import announce_discarded_report
from kickslot.results.reports import list_reports
from kickslot.tournaments.result_rules import apply_result, get_result_rules, lock_match_tournament


def lock_result(transaction: Transaction, match_id: UUID) -> Match:
    lock_match_tournament(transaction, match_id)
    return lock_match(transaction, match_id)


def confirm_result(transaction: Transaction, match: Match, result: ResultRequest) -> None:
    """`match` comes from `lock_result`."""
    rules = get_result_rules(transaction, match)
    if not rules.can_change:
        raise ConflictError("result_closed", "This tournament no longer takes this result.")
    store_confirmed_result(transaction, match, result, rules.needs_shootout_on_draw)
    apply_result(transaction, match)


def decide_dispute(transaction: Transaction, match_id: UUID, result: ResultRequest) -> None:
    """Confirm `result`: either report's, or a third one. The caller authorises the admin."""
    match = lock_result(transaction, match_id)
    if match.result_status != ResultStatus.DISPUTED:
        raise ConflictError("not_disputed", "This result is no longer in dispute.")
    confirm_result(transaction, match, result)


def process_report_deadline(
    transaction: Transaction, match_id: UUID, failure_message: str | None = None
) -> None:
    """Confirm an unanswered report that is due. With `failure_message`, discard it instead."""
    match = lock_result(transaction, match_id)
    for report in list_reports(transaction, match_id):
        if report.confirms_at is None or report.confirms_at > transaction.now:
            continue
        report.confirms_at = None
        if match.result_status != ResultStatus.REPORTED:
            continue
        if failure_message is None:
            confirm_result(transaction, match, report.result)
            continue
        clear_score(match)
        announce_discarded_report(transaction, match, report, failure_message)
