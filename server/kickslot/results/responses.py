from sqlalchemy import select

from kickslot.accounts.authentication import Caller
from kickslot.accounts.models import Role
from kickslot.core.clock import count_seconds_until
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.matches.results import get_confirmed_result, get_duration_minutes
from kickslot.results.reports import find_captain_error, get_captain_side, list_pending_reports
from kickslot.results.schemas import MatchResultResponse, ResultReportResponse, ResultResponse
from kickslot.tournaments.models import Fixture
from kickslot.tournaments.result_rules import get_result_rules


def build_result_response(
    transaction: Transaction, match: Match, viewer: Caller
) -> MatchResultResponse:
    rules = get_result_rules(transaction, match)
    reports = list_pending_reports(transaction, match)
    result = reports[0].result if reports else get_confirmed_result(transaction, match)
    confirms_at = reports[0].confirms_at if reports else None
    side = get_captain_side(match, viewer.id)
    can_act = find_captain_error(transaction, match, rules, reports, viewer.id) is None
    can_see_reports = side or viewer.id == rules.organiser_id or viewer.role == Role.ADMIN
    opposing_report_id = next((report.id for report in reports if report.side != side), None)
    return MatchResultResponse(
        status=match.result_status,
        result=ResultResponse.model_validate(result) if result else None,
        absence=transaction.session.scalar(select(Fixture.absence).filter_by(match_id=match.id)),
        reports=list(map(ResultReportResponse.model_validate, reports)) if can_see_reports else [],
        seconds_until_confirmation=(
            count_seconds_until(confirms_at, transaction.now) if confirms_at else None
        ),
        needs_shootout_on_draw=rules.needs_shootout_on_draw,
        duration_minutes=get_duration_minutes(match),
        captain_side=side,
        can_report=can_act and opposing_report_id is None,
        answerable_report_id=opposing_report_id if can_act else None,
    )
