from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, or_, select, true
from sqlalchemy.orm import joinedload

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
from kickslot.backoffice.sections.regions import list_regions
from kickslot.backoffice.sections.users import map_users
from kickslot.core.schemas import RequestModel
from kickslot.matches.models import Match
from kickslot.matches.service import IS_MATCH_ACTIVE, select_matches
from kickslot.moderation import ghost_teams, suspensions
from kickslot.players.service import build_name_condition
from kickslot.teams.models import Team, TeamColor
from kickslot.teams.service import TEAM_SORT_COLUMNS, list_member_ids
from kickslot.tournaments.models import IS_TOURNAMENT_LISTED, Tournament, TournamentStatus

MAX_MATCH_COUNT = 70
TAB_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "all": true(),
    "hidden": Team.hidden_at.is_not(None),
}


class EntryForm(RequestModel):
    tournament_id: UUID


class HandOverForm(RequestModel):
    captain: str = Field(max_length=254)


def load_form_options(context: RequestContext) -> TemplateContext:
    return {"regions": list_regions(context), "colors": list(TeamColor)}


class TeamSection(Section):
    menu_label = "Teams"
    icon = "fa-solid fa-shield-halved"
    path = "/teams"

    @handle_page("", "teams/list.html")
    def index(self, context: RequestContext) -> TemplateContext:
        query = context.parse_values(ListQuery)
        statement = select(Team).where(
            Team.disbanded_at.is_(None),
            TAB_CONDITIONS.get(query.tab, Team.is_ghost),
            build_name_condition(Team.name, query.search),
        )
        page = context.fetch_rows(statement.options(joinedload(Team.region)), TEAM_SORT_COLUMNS)
        return page | load_form_options(context)

    @handle_page("/{team_id:uuid}", "teams/detail.html")
    def show_team(self, context: RequestContext, team_id: UUID) -> TemplateContext:
        session = context.session
        tournaments = select(Tournament).where(IS_TOURNAMENT_LISTED).order_by(Tournament.name)
        is_entered = Tournament.entries.any(team_id=team_id)
        matches = select_matches().where(
            or_(Match.home_team_id == team_id, Match.away_team_id == team_id),
            Match.away_team_id.is_not(None),
            IS_MATCH_ACTIVE,
        )
        return load_form_options(context) | {
            "team": context.get_entity(Team, team_id),
            "members": map_users(context, list_member_ids(context.transaction, team_id)).values(),
            "tournaments": session.scalars(tournaments.where(is_entered)).all(),
            "open_tournaments": session.scalars(
                tournaments.where(Tournament.status == TournamentStatus.DRAFT, ~is_entered)
            ).all(),
            "matches": session.scalars(
                matches.order_by(Match.start.desc().nulls_last()).limit(MAX_MATCH_COUNT)
            ).all(),
            "audit_rows": list_recent_rows(session, team_id),
        }

    @handle_action("/create")
    def create_ghost_team(self, context: RequestContext) -> Outcome:
        form = context.parse_values(ghost_teams.GhostTeamForm)
        team = ghost_teams.create_ghost_team(context.transaction, form)
        location = f"/admin/teams/{team.id}"
        return Outcome("Ghost team created", AuditTarget.TEAM, team.id, location=location)

    @handle_action("/{team_id:uuid}/edit")
    def edit_ghost_team(self, context: RequestContext, team_id: UUID) -> Outcome:
        form = context.parse_values(ghost_teams.GhostTeamForm)
        ghost_teams.edit_ghost_team(context.transaction, team_id, form)
        return Outcome("Ghost team edited", AuditTarget.TEAM, team_id)

    @handle_action("/{team_id:uuid}/enter")
    def enter_ghost_team(self, context: RequestContext, team_id: UUID) -> Outcome:
        tournament_id = context.parse_values(EntryForm).tournament_id
        ghost_teams.enter_ghost_team(context.transaction, context.admin, team_id, tournament_id)
        return Outcome("Ghost team entered", AuditTarget.TOURNAMENT, tournament_id, team_id)

    @handle_action("/{team_id:uuid}/replace-captain")
    def replace_captain(self, context: RequestContext, team_id: UUID) -> Outcome:
        captain_id = suspensions.replace_suspended_captain(context.transaction, team_id)
        return Outcome("Suspended captain replaced", AuditTarget.TEAM, team_id, captain_id)

    @handle_action("/{team_id:uuid}/hand-over")
    def hand_over_ghost_team(self, context: RequestContext, team_id: UUID) -> Outcome:
        form = context.parse_values(HandOverForm)
        ghost_teams.hand_over_ghost_team(context.transaction, team_id, form.captain)
        captain_id = context.get_entity(Team, team_id).captain_id
        return Outcome("Ghost team handed over", AuditTarget.TEAM, team_id, captain_id)
