"""Browsing a region's players and teams."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, exists, func, or_, select

from kickslot.accounts.authentication import OnboardedCaller
from kickslot.accounts.models import User
from kickslot.accounts.service import build_user_summary
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.players.schemas import InvitableTeam, PlayerListItem, PlayerResponse
from kickslot.safety.service import build_block_condition, has_block_between
from kickslot.teams.models import (
    IS_MEMBERSHIP_CURRENT,
    IS_TEAM_LISTED,
    PendingKind,
    PendingMembership,
    Team,
    TeamMembership,
)
from kickslot.teams.schemas import TeamSummary
from kickslot.teams.service import IS_ACTIVE_PLAYER, build_team_summary, select_team_ids


def build_name_condition(column: SQLColumnExpression[Any], search: str) -> ColumnElement[bool]:
    """Whether `column` contains `search`, ignoring case and accents. There are no wildcards."""
    substring = func.lower(func.unaccent(" ".join(search.split())))
    return func.strpos(func.lower(func.unaccent(column)), substring) > 0


def select_nearby_players(viewer: OnboardedCaller, search: str) -> Select[User]:
    return select(User).where(
        User.region_id == viewer.region_id,
        User.id != viewer.id,
        IS_ACTIVE_PLAYER,
        ~build_block_condition(viewer.id, User.id),
        or_(
            build_name_condition(User.nickname, search),
            build_name_condition(User.username, search.removeprefix("@")),
        ),
    )


def select_nearby_teams(region_id: UUID, search: str) -> Select[Team]:
    return select(Team).where(
        Team.region_id == region_id, IS_TEAM_LISTED, build_name_condition(Team.name, search)
    )


def build_player_items(transaction: Transaction, users: Sequence[User]) -> list[PlayerListItem]:
    rows = transaction.session.execute(
        select(TeamMembership.user_id, Team)
        .join(Team)
        .where(TeamMembership.user_id.in_([user.id for user in users]))
        .where(IS_MEMBERSHIP_CURRENT, IS_TEAM_LISTED)
        .order_by(Team.name)
    )
    teams_by_user_id: defaultdict[UUID, list[TeamSummary]] = defaultdict(list)
    for user_id, team in rows:
        teams_by_user_id[user_id].append(build_team_summary(team))
    return [
        PlayerListItem(**dict(build_user_summary(user)), teams=teams_by_user_id[user.id])
        for user in users
    ]


def list_invitable_teams(
    transaction: Transaction, captain_id: UUID, user_id: UUID
) -> list[InvitableTeam]:
    if has_block_between(transaction, captain_id, user_id):
        return []
    is_invited = exists().where(
        PendingMembership.team_id == Team.id,
        PendingMembership.user_id == user_id,
        PendingMembership.kind == PendingKind.INVITATION,
    )
    rows = transaction.session.execute(
        select(Team, is_invited)
        .where(Team.captain_id == captain_id, IS_TEAM_LISTED)
        .where(Team.id.not_in(select_team_ids(user_id)))
        .order_by(Team.name)
    )
    return [
        InvitableTeam(team=build_team_summary(team), is_invited=has_invitation)
        for team, has_invitation in rows
    ]


def get_active_player(transaction: Transaction, user_id: UUID) -> User:
    statement = select(User).where(User.id == user_id, IS_ACTIVE_PLAYER)
    return require_found(transaction.session.scalar(statement), "player")


def build_player_response(transaction: Transaction, user: User, viewer_id: UUID) -> PlayerResponse:
    [item] = build_player_items(transaction, [user])
    return PlayerResponse(
        **dict(item),
        region_name=require_found(user.region, "player").name,
        invitable_teams=list_invitable_teams(transaction, viewer_id, user.id),
    )
