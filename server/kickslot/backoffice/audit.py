"""Reading the audit log. A target's name is looked up when it is shown."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from kickslot.accounts.models import User
from kickslot.backoffice.models import AuditEntry, AuditTarget
from kickslot.bookings.models import Booking
from kickslot.campaigns.models import Campaign
from kickslot.regions.models import Region
from kickslot.teams.models import Team
from kickslot.tournaments.models import Tournament
from kickslot.venues.models import Complex

RECENT_ENTRY_COUNT = 8
NAME_STATEMENTS: dict[AuditTarget, Select[UUID, Any]] = {
    AuditTarget.USER: select(User.id, func.coalesce(User.nickname, User.email)).where(
        User.deleted_at.is_(None)
    ),
    AuditTarget.COMPLEX: select(Complex.id, Complex.name),
    AuditTarget.TEAM: select(Team.id, Team.name),
    AuditTarget.REGION: select(Region.id, Region.name),
    AuditTarget.BOOKING: select(Booking.id, Booking.reference),
    AuditTarget.TOURNAMENT: select(Tournament.id, Tournament.name),
    AuditTarget.CAMPAIGN: select(Campaign.id, Campaign.headline),
}
TARGET_PATHS = {
    AuditTarget.USER: "users",
    AuditTarget.COMPLEX: "complexes",
    AuditTarget.TEAM: "teams",
    AuditTarget.BOOKING: "payments",
    AuditTarget.TOURNAMENT: "tournaments",
    AuditTarget.MATCH: "matches",
    AuditTarget.REPORT: "reports",
}


@dataclass(frozen=True)
class AuditRow:
    entry: AuditEntry
    target_name: str
    target_url: str | None
    related_name: str | None


def build_audit_rows(session: Session, entries: Sequence[AuditEntry]) -> list[AuditRow]:
    ids_by_kind: defaultdict[AuditTarget, set[UUID]] = defaultdict(set)
    for entry in entries:
        ids_by_kind[entry.target_kind].add(entry.target_id)
        if entry.related_id:
            ids_by_kind[AuditTarget.TEAM].add(entry.related_id)
            ids_by_kind[AuditTarget.USER].add(entry.related_id)
    names: dict[UUID | None, str] = {}
    for kind in ids_by_kind.keys() & NAME_STATEMENTS.keys():
        statement = NAME_STATEMENTS[kind]
        rows = session.execute(
            statement.where(statement.selected_columns[0].in_(ids_by_kind[kind]))
        )
        names.update(rows.all())
    return [
        AuditRow(
            entry,
            names.get(entry.target_id, entry.target_kind.capitalize()),
            get_target_url(entry),
            names.get(entry.related_id),
        )
        for entry in entries
    ]


def get_target_url(entry: AuditEntry) -> str | None:
    path = TARGET_PATHS.get(entry.target_kind)
    return path and f"/admin/{path}/{entry.target_id}"


def list_recent_rows(session: Session, target_id: UUID | None = None) -> list[AuditRow]:
    statement = select(AuditEntry).order_by(AuditEntry.created_at.desc()).limit(RECENT_ENTRY_COUNT)
    if target_id:
        statement = statement.where(AuditEntry.target_id == target_id)
    return build_audit_rows(session, session.scalars(statement).all())
