from sqlalchemy import exists, select

from kickslot.backoffice.audit import list_recent_rows
from kickslot.backoffice.routing import RequestContext, Section, TemplateContext, handle_page
from kickslot.backoffice.sections.matches import select_disputed_matches
from kickslot.core.models import OutboxMessage
from kickslot.core.pagination import count_rows
from kickslot.matches.models import Match
from kickslot.moderation.refunds import select_stuck_messages
from kickslot.payments.tasks import REFUND_TOPIC, TRANSFER_TOPIC
from kickslot.regions.models import Region
from kickslot.safety.models import Report, ReportStatus

PREVIEW_ROW_COUNT = 5


class OverviewSection(Section):
    menu_label = "Overview"
    icon = "fa-solid fa-gauge-high"
    route_name = "index"

    @handle_page("", "overview.html")
    def index(self, context: RequestContext) -> TemplateContext:
        session = context.session
        disputes = select_disputed_matches().order_by(Match.end)
        reports = select(Report).filter_by(status=ReportStatus.OPEN).order_by(Report.created_at)
        stuck_messages = select_stuck_messages(context.transaction.now)
        refunds = stuck_messages.where(OutboxMessage.topic == REFUND_TOPIC)
        transfers = stuck_messages.where(OutboxMessage.topic == TRANSFER_TOPIC)
        return {
            "has_region": session.scalar(select(exists(Region))),
            "dispute_count": count_rows(session, disputes),
            "report_count": count_rows(session, reports),
            "refund_count": count_rows(session, refunds),
            "transfer_count": count_rows(session, transfers),
            "disputes": session.scalars(disputes.limit(PREVIEW_ROW_COUNT)).all(),
            "reports": session.scalars(reports.limit(PREVIEW_ROW_COUNT)).all(),
            "audit_rows": list_recent_rows(session),
        }
