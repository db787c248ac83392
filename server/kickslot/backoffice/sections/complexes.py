from uuid import UUID

from sqlalchemy import select

from kickslot.accounts.models import User
from kickslot.backoffice.audit import list_recent_rows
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
from kickslot.backoffice.sections.payments import select_bookings
from kickslot.backoffice.sections.users import SuspensionCause, map_users, parse_suspension_cause
from kickslot.bookings.models import Booking, BookingStatus
from kickslot.core.pagination import collate_name
from kickslot.moderation import suspensions
from kickslot.players.service import build_name_condition
from kickslot.venues.models import Complex, Field


class ComplexSection(Section):
    menu_label = "Complexes"
    icon = "fa-solid fa-building"
    path = "/complexes"

    @handle_page("", "complexes/list.html")
    def index(self, context: RequestContext) -> TemplateContext:
        query = context.parse_values(ListQuery)
        statement = select(Complex).where(build_name_condition(Complex.name, query.search))
        if query.tab == "suspended":
            statement = statement.where(Complex.suspended_at.is_not(None))
        page = context.fetch_rows(statement, [collate_name(Complex.name), Complex.id])
        return page | {"users": map_users(context, [row.owner_id for row in page["rows"]])}

    @handle_page("/{complex_id:uuid}", "complexes/detail.html")
    def show_complex(self, context: RequestContext, complex_id: UUID) -> TemplateContext:
        complex_ = context.get_entity(Complex, complex_id)
        statement = select(Field).filter_by(complex_id=complex_id).order_by(Field.name)
        fields = context.session.scalars(statement).all()
        bookings = select_bookings(Booking.field_id.in_([field.id for field in fields])).where(
            Booking.status == BookingStatus.CONFIRMED, Booking.end > context.transaction.now
        )
        page = context.fetch_rows(bookings, [Booking.start, Booking.id])
        return page | {
            "complex": complex_,
            "owner": context.get_entity(User, complex_.owner_id),
            "fields": fields,
            "users": map_users(context, [booking.booker_id for booking in page["rows"]]),
            "suspension_causes": list(SuspensionCause),
            "audit_rows": list_recent_rows(context.session, complex_id),
        }

    @handle_action("/{complex_id:uuid}/suspend")
    def suspend_complex(self, context: RequestContext, complex_id: UUID) -> Outcome:
        cause = parse_suspension_cause(context)
        suspensions.suspend_complex(context.transaction, complex_id)
        return Outcome(f"Complex suspended: {cause}", AuditTarget.COMPLEX, complex_id)

    @handle_action("/{complex_id:uuid}/restore")
    def restore_complex(self, context: RequestContext, complex_id: UUID) -> Outcome:
        suspensions.restore_complex(context.transaction, complex_id)
        return Outcome("Complex restored", AuditTarget.COMPLEX, complex_id)
