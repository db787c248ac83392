from sqlalchemy import select

from kickslot.backoffice.audit import build_audit_rows
from kickslot.backoffice.models import AuditEntry
from kickslot.backoffice.routing import RequestContext, Section, TemplateContext, handle_page


class AuditLogSection(Section):
    menu_label = "Audit log"
    icon = "fa-solid fa-clock-rotate-left"
    path = "/audit-log"

    @handle_page("", "audit_log.html")
    def index(self, context: RequestContext) -> TemplateContext:
        page = context.fetch_rows(
            select(AuditEntry), [AuditEntry.created_at, AuditEntry.id], is_descending=True
        )
        return page | {"rows": build_audit_rows(context.session, page["rows"])}
