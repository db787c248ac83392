from typing import Any, Literal
from uuid import UUID

from sqlalchemy import select

from kickslot.accounts.models import User
from kickslot.backoffice.models import AuditTarget
from kickslot.backoffice.routing import (
    ListQuery,
    Outcome,
    RequestContext,
    Section,
    TemplateContext,
    handle_action,
    handle_page,
)
from kickslot.backoffice.sections.users import SuspensionCause, map_users
from kickslot.campaigns.models import Campaign
from kickslot.chat.conversations import get_conversation_title
from kickslot.chat.models import ChatMessage
from kickslot.core.schemas import RequestModel
from kickslot.moderation import content
from kickslot.moderation.reports import close_reports
from kickslot.safety.models import Report, ReportStatus, ReportTargetKind
from kickslot.teams.models import Team

PRECEDING_MESSAGE_COUNT = 4
MAX_RELATED_REPORT_COUNT = 20
TARGET_MODELS: dict[ReportTargetKind, Any] = {
    ReportTargetKind.MESSAGE: ChatMessage,
    ReportTargetKind.PLAYER: User,
    ReportTargetKind.TEAM: Team,
    ReportTargetKind.BANNER: Campaign,
}


class DecisionForm(RequestModel):
    status: Literal[ReportStatus.UPHELD, ReportStatus.DISMISSED]


class VisibilityForm(RequestModel):
    is_hidden: bool

    def describe_change(self, subject: str) -> str:
        return f"{subject} {'hidden' if self.is_hidden else 'shown again'}"


def map_targets(context: RequestContext, reports: list[Report]) -> dict[UUID, Any]:
    """A target that no longer exists has no key."""
    target_ids = [report.target_id for report in reports]
    return {
        target.id: target
        for model in {TARGET_MODELS[report.target_kind] for report in reports}
        for target in context.session.scalars(select(model).where(model.id.in_(target_ids)))
    }


def load_chat_excerpt(context: RequestContext, message: ChatMessage) -> TemplateContext:
    """An admin reads only the reported message and the few before it."""
    statement = select(ChatMessage).where(
        ChatMessage.conversation_id == message.conversation_id,
        ChatMessage.sequence.between(message.sequence - PRECEDING_MESSAGE_COUNT, message.sequence),
    )
    subject = content.get_message_subject(context.transaction, message)
    return {
        "chat_title": get_conversation_title(subject),
        "messages": context.session.scalars(statement.order_by(ChatMessage.sequence)).all(),
    }


class ReportSection(Section):
    menu_label = "Reports"
    icon = "fa-solid fa-flag"
    path = "/reports"

    @handle_page("", "reports/list.html")
    def index(self, context: RequestContext) -> TemplateContext:
        tab = context.parse_values(ListQuery).tab
        status = next((status for status in ReportStatus if status == tab), ReportStatus.OPEN)
        page = context.fetch_rows(
            select(Report).filter_by(status=status),
            [Report.created_at, Report.id],
            is_descending=status != ReportStatus.OPEN,
        )
        return page | {
            "targets": map_targets(context, page["rows"]),
            "users": map_users(context, [report.reported_user_id for report in page["rows"]]),
        }

    @handle_page("/{report_id:uuid}", "reports/detail.html")
    def show_report(self, context: RequestContext, report_id: UUID) -> TemplateContext:
        report = context.get_entity(Report, report_id)
        target = map_targets(context, [report]).get(report.target_id)
        statement = select(Report).filter_by(target_id=report.target_id, status=report.status)
        statement = statement.where(Report.id != report_id).order_by(Report.created_at.desc())
        reports = [report, *context.session.scalars(statement.limit(MAX_RELATED_REPORT_COUNT))]
        reporter_ids = [item.reporter_id for item in reports]
        return {
            "report": report,
            "reports": reports,
            "target": target,
            "users": map_users(context, [report.reported_user_id, *reporter_ids]),
            "suspension_causes": list(SuspensionCause),
            **(load_chat_excerpt(context, target) if isinstance(target, ChatMessage) else {}),
        }

    @handle_action("/{report_id:uuid}/close")
    def close_report(self, context: RequestContext, report_id: UUID) -> Outcome:
        status = context.parse_values(DecisionForm).status
        close_reports(context.transaction, context.get_entity(Report, report_id).target_id, status)
        return Outcome(f"Report {status}", AuditTarget.REPORT, report_id, location="/admin/reports")

    @handle_action("/messages/{message_id:uuid}/visibility")
    def set_message_visibility(self, context: RequestContext, message_id: UUID) -> Outcome:
        form = context.parse_values(VisibilityForm)
        content.set_message_hidden(context.transaction, message_id, form.is_hidden)
        return Outcome(form.describe_change("Message"), AuditTarget.MESSAGE, message_id)

    @handle_action("/teams/{team_id:uuid}/visibility")
    def set_team_visibility(self, context: RequestContext, team_id: UUID) -> Outcome:
        form = context.parse_values(VisibilityForm)
        content.set_team_hidden(context.transaction, team_id, form.is_hidden)
        return Outcome(form.describe_change("Team"), AuditTarget.TEAM, team_id)

    @handle_action("/campaigns/{campaign_id:uuid}/visibility")
    def set_campaign_visibility(self, context: RequestContext, campaign_id: UUID) -> Outcome:
        form = context.parse_values(VisibilityForm)
        content.set_campaign_hidden(context.transaction, campaign_id, form.is_hidden)
        return Outcome(form.describe_change("Campaign"), AuditTarget.CAMPAIGN, campaign_id)

    @handle_action("/images/{image_id:uuid}/remove")
    def remove_image(self, context: RequestContext, image_id: UUID) -> Outcome:
        content.remove_image(context.transaction, image_id)
        return Outcome("Image removed", AuditTarget.IMAGE, image_id)
