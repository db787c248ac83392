"""The team screen's response, and the invitations and requests that await a user."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import joinedload

from kickslot.accounts.authentication import Caller
from kickslot.accounts.models import Role, User
from kickslot.accounts.service import build_user_summary
from kickslot.core.clock import convert_to_local
from kickslot.core.pagination import collate_name
from kickslot.core.runtime import Transaction
from kickslot.media.service import build_optional_image_response
from kickslot.teams.invitations import find_pending, is_open_to
from kickslot.teams.invite_links import build_invite_link
from kickslot.teams.models import (
    IS_MEMBERSHIP_CURRENT,
    IS_TEAM_LISTED,
    MAX_ROSTER_SIZE,
    PendingKind,
    PendingMembership,
    Team,
    TeamMembership,
)
from kickslot.teams.schemas import (
    PendingMembershipResponse,
    TeamInboxItem,
    TeamRelation,
    TeamResponse,
)
from kickslot.teams.service import build_team_summary, is_team_member

MAX_INBOX_SIZE = 100


def list_members(transaction: Transaction, team: Team) -> list[User]:
    """Return the captain, then the other members by nickname."""
    statement = (
        select(User)
        .join(TeamMembership)
        .where(TeamMembership.team_id == team.id, IS_MEMBERSHIP_CURRENT)
        .order_by(User.id != team.captain_id, collate_name(User.nickname), User.id)
    )
    return list(transaction.session.scalars(statement))


def list_pending(transaction: Transaction, team: Team) -> list[PendingMembershipResponse]:
    statement = (
        select(PendingMembership)
        .options(joinedload(PendingMembership.user))
        .filter_by(team_id=team.id)
        .order_by(PendingMembership.created_at, PendingMembership.id)
    )
    return [
        PendingMembershipResponse(user=build_user_summary(pending.user), kind=pending.kind)
        for pending in transaction.session.scalars(statement)
    ]


def get_relation(transaction: Transaction, team: Team, user_id: UUID) -> TeamRelation:
    if team.captain_id == user_id:
        return TeamRelation.CAPTAIN
    if is_team_member(transaction, team.id, user_id):
        return TeamRelation.MEMBER
    pending = find_pending(transaction, team, user_id)
    if pending is None:
        return TeamRelation.NONE
    is_invited = pending.kind == PendingKind.INVITATION
    return TeamRelation.INVITED if is_invited else TeamRelation.REQUESTED


def build_team_response(transaction: Transaction, team: Team, viewer: Caller) -> TeamResponse:
    relation = get_relation(transaction, team, viewer.id)
    is_captain = relation == TeamRelation.CAPTAIN
    # Only members can open a hidden team, and they see its own name and crest.
    identity = {"name": team.name, "crest": build_optional_image_response(team.crest_id)}
    return TeamResponse(
        **dict(build_team_summary(team)) | identity,
        is_hidden=team.hidden_at is not None,
        region_name=team.region.name,
        created_at=convert_to_local(team.created_at, team.region.time_zone),
        max_member_count=MAX_ROSTER_SIZE,
        is_disbanded=team.disbanded_at is not None,
        members=[build_user_summary(user) for user in list_members(transaction, team)],
        relation=relation,
        can_request_to_join=relation == TeamRelation.NONE
        and viewer.role == Role.PLAYER
        and team.member_count < MAX_ROSTER_SIZE
        and is_open_to(transaction, team, viewer.id),
        pending_memberships=list_pending(transaction, team) if is_captain else [],
        invite_link=build_invite_link(transaction.settings, team) if is_captain else None,
    )


def list_inbox_items(transaction: Transaction, user_id: UUID) -> list[TeamInboxItem]:
    pending_ids = union_all(
        select(PendingMembership.id).filter_by(user_id=user_id, kind=PendingKind.INVITATION),
        select(PendingMembership.id)
        .join(Team)
        .where(Team.captain_id == user_id, PendingMembership.kind == PendingKind.REQUEST),
    )
    rows = transaction.session.execute(
        select(PendingMembership.kind, Team, User)
        .join(Team, Team.id == PendingMembership.team_id)
        .join(User, User.id == PendingMembership.user_id)
        .where(PendingMembership.id.in_(pending_ids), IS_TEAM_LISTED)
        .order_by(PendingMembership.created_at.desc(), PendingMembership.id)
        .limit(MAX_INBOX_SIZE)
    )
    return [
        TeamInboxItem(kind=kind, team=build_team_summary(team), user=build_user_summary(user))
        for kind, team, user in rows
    ]
