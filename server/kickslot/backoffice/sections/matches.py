"""Disputes, and a match's page: its result, and for a fixture its time and walkover."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import Select

from kickslot.backoffice.audit import list_recent_rows
from kickslot.backoffice.formatting import format_score
from kickslot.backoffice.models import AuditTarget
from kickslot.backoffice.routing import (
    Outcome,
    RequestContext,
    Section,
    TemplateContext,
    handle_action,
    handle_page,
)
from kickslot.backoffice.sections.users import map_users
from kickslot.matches.line_ups import list_line_up
from kickslot.matches.models import Match, ResultStatus
from kickslot.matches.result_schemas import ResultRequest
from kickslot.matches.results import get_confirmed_result, get_duration_minutes
from kickslot.matches.service import get_match_status, select_matches
from kickslot.results.confirmation import decide_dispute
from kickslot.results.reports import list_pending_reports
from kickslot.tournaments import organiser_results, scheduling
from kickslot.tournaments.models import Tournament
from kickslot.tournaments.result_rules import get_result_rules
from kickslot.tournaments.schemas import FixtureScheduleRequest, WalkoverRequest


def select_disputed_matches() -> Select[Match]:
    return select_matches().where(
        Match.result_status == ResultStatus.DISPUTED, Match.cancelled_at.is_(None)
    )


def parse_result(context: RequestContext) -> ResultRequest:
    """Inputs named `player.<user id>.<statistic>` become `players`. A blank row is left out."""
    statistics: defaultdict[str, dict[str, object]] = defaultdict(dict)
    for name, value in context.values.items():
        if name.startswith("player.") and value != "":
            user_id, _, statistic = name.removeprefix("player.").partition(".")
            statistics[user_id][statistic] = value
    players = [{**values, "userId": user_id} for user_id, values in statistics.items()]
    return context.parse_values(ResultRequest, players=players)


class MatchSection(Section):
    menu_label = "Disputes"
    icon = "fa-solid fa-scale-balanced"
    path = "/matches"

    @handle_page("", "matches/list.html")
    def index(self, context: RequestContext) -> TemplateContext:
        return context.fetch_rows(select_disputed_matches(), [Match.created_at, Match.id])

    @handle_page("/{match_id:uuid}", "matches/detail.html")
    def show_match(self, context: RequestContext, match_id: UUID) -> TemplateContext:
        transaction = context.transaction
        match = context.get_entity(Match, match_id)
        reports = list_pending_reports(transaction, match)
        line_up = list_line_up(transaction, match_id)
        return {
            "match": match,
            "status": get_match_status(match, transaction.now),
            "tournament": match.tournament_id
            and context.get_entity(Tournament, match.tournament_id),
            "rules": get_result_rules(transaction, match),
            "duration_minutes": get_duration_minutes(match),
            "reports": reports,
            "users": map_users(context, [report.reporter_id for report in reports]),
            "players": [player for player in line_up if player.is_participant],
            "result": reports[0].result if reports else get_confirmed_result(transaction, match),
            "audit_rows": list_recent_rows(context.session, match_id),
        }

    @handle_action("/{match_id:uuid}/decision")
    def decide_dispute(self, context: RequestContext, match_id: UUID) -> Outcome:
        result = parse_result(context)
        decide_dispute(context.transaction, match_id, result)
        return Outcome(f"Dispute decided: {format_score(result)}", AuditTarget.MATCH, match_id)

    @handle_action("/{match_id:uuid}/result")
    def set_result(self, context: RequestContext, match_id: UUID) -> Outcome:
        result = parse_result(context)
        organiser_results.decide_result(context.transaction, context.admin, match_id, result)
        return Outcome(f"Result saved: {format_score(result)}", AuditTarget.MATCH, match_id)

    @handle_action("/{match_id:uuid}/walkover")
    def award_walkover(self, context: RequestContext, match_id: UUID) -> Outcome:
        absence = context.parse_values(WalkoverRequest).absence
        organiser_results.decide_walkover(context.transaction, context.admin, match_id, absence)
        return Outcome(f"Walkover awarded: {absence} absent", AuditTarget.MATCH, match_id)

    @handle_action("/{match_id:uuid}/schedule")
    def schedule_fixture(self, context: RequestContext, match_id: UUID) -> Outcome:
        request = context.parse_values(FixtureScheduleRequest)
        scheduling.set_schedule(context.transaction, context.admin, match_id, request)
        return Outcome("Time and venue set", AuditTarget.MATCH, match_id)

    @handle_action("/{match_id:uuid}/postpone")
    def postpone_fixture(self, context: RequestContext, match_id: UUID) -> Outcome:
        scheduling.postpone_match(context.transaction, context.admin, match_id)
        return Outcome("Match postponed", AuditTarget.MATCH, match_id)
