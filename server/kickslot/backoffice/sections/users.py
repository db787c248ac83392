from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, true
from sqlalchemy.orm import joinedload

from kickslot.accounts.models import Role, User
from kickslot.backoffice.audit import list_recent_rows
from kickslot.backoffice.formatting import format_label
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
from kickslot.campaigns.models import Campaign
from kickslot.core.errors import ConflictError
from kickslot.core.schemas import RequestModel
from kickslot.moderation import suspensions
from kickslot.players.service import build_name_condition
from kickslot.safety.models import Report
from kickslot.teams.models import Team
from kickslot.teams.service import select_team_ids
from kickslot.venues.models import Complex

RECENT_ROW_COUNT = 20
TAB_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "owners": User.role == Role.OWNER,
    "admins": User.role == Role.ADMIN,
    "suspended": User.suspended_at.is_not(None),
}


class SuspensionCause(StrEnum):
    ABUSIVE_BEHAVIOUR = "abusive_behaviour"
    SPAM = "spam"
    IMPERSONATION = "impersonation"
    SUSPECTED_FRAUD = "suspected_fraud"
    SAFETY_CONCERN = "safety_concern"
    ACCESS_NO_LONGER_NEEDED = "access_no_longer_needed"


class SuspensionForm(RequestModel):
    reason: SuspensionCause


def parse_suspension_cause(context: RequestContext) -> str:
    return format_label(context.parse_values(SuspensionForm).reason).lower()


def map_users(context: RequestContext, user_ids: Iterable[UUID | None]) -> dict[UUID, User]:
    users = context.session.scalars(select(User).where(User.id.in_(set(user_ids))))
    return {user.id: user for user in users}


class UserSection(Section):
    menu_label = "Users"
    icon = "fa-solid fa-user"
    path = "/users"

    @handle_page("", "users/list.html")
    def index(self, context: RequestContext) -> TemplateContext:
        query = context.parse_values(ListQuery)
        statement = select(User).options(joinedload(User.region))
        statement = statement.where(
            User.deleted_at.is_(None), TAB_CONDITIONS.get(query.tab, true())
        )
        if search := query.search.removeprefix("@"):
            columns = (User.nickname, User.username, User.email)
            statement = statement.where(or_(*(build_name_condition(c, search) for c in columns)))
        return context.fetch_rows(statement, [User.email])

    @handle_page("/{user_id:uuid}", "users/detail.html")
    def show_user(self, context: RequestContext, user_id: UUID) -> TemplateContext:
        session = context.session
        reports = select(Report).filter_by(reported_user_id=user_id)
        campaigns = select(Campaign).filter_by(owner_id=user_id)
        return {
            "user": context.get_entity(User, user_id),
            "teams": session.scalars(
                select(Team).where(Team.id.in_(select_team_ids(user_id)))
            ).all(),
            "complexes": session.scalars(select(Complex).filter_by(owner_id=user_id)).all(),
            "campaigns": session.scalars(
                campaigns.order_by(Campaign.created_at.desc()).limit(RECENT_ROW_COUNT)
            ).all(),
            "reports": session.scalars(
                reports.order_by(Report.created_at.desc()).limit(RECENT_ROW_COUNT)
            ).all(),
            "suspension_causes": list(SuspensionCause),
            "audit_rows": list_recent_rows(session, user_id),
        }

    @handle_action("/{user_id:uuid}/suspend")
    def suspend_user(self, context: RequestContext, user_id: UUID) -> Outcome:
        cause = parse_suspension_cause(context)
        if user_id == context.admin.id:
            raise ConflictError("own_account", "You can't suspend yourself.")
        suspensions.suspend_user(context.transaction, user_id)
        return Outcome(f"User suspended: {cause}", AuditTarget.USER, user_id)

    @handle_action("/{user_id:uuid}/restore")
    def restore_user(self, context: RequestContext, user_id: UUID) -> Outcome:
        suspensions.restore_user(context.transaction, user_id)
        return Outcome("User restored", AuditTarget.USER, user_id)
