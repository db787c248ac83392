"""The organiser's operations, through the services that the API calls."""

from typing import Literal
from uuid import UUID

from pydantic import Field as SchemaField
from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload
from starlette.datastructures import UploadFile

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
from kickslot.core.errors import InvalidFieldError
from kickslot.core.schemas import RequestModel
from kickslot.media.renditions import create_renditions
from kickslot.media.service import store_image
from kickslot.players.service import build_name_condition
from kickslot.regions.service import get_chosen_region
from kickslot.tournaments import (
    access,
    entries,
    finishing,
    fixtures,
    responses,
    sanctions,
    scheduling,
    schemas,
    service,
)
from kickslot.tournaments.models import IS_TOURNAMENT_LISTED, MAX_TEAM_COUNT, Fixture, Tournament
from kickslot.venues.models import Field

TOURNAMENT_PATH = "/{tournament_id:uuid}"
ENTRY_PATH = f"{TOURNAMENT_PATH}/entries/{{team_id:uuid}}"


class RegionChoice(RequestModel):
    region_id: UUID


class RoundChoice(RequestModel):
    round: int | None = SchemaField(default=None, ge=1, le=2 * MAX_TEAM_COUNT)


class RoundScheduleForm(schemas.RoundScheduleRequest):
    round: int = SchemaField(ge=1, le=2 * MAX_TEAM_COUNT)


class ImageForm(RequestModel):
    column: Literal["cover_id", "banner_id"]


def build_outcome(summary: str, tournament_id: UUID, team_id: UUID | None = None) -> Outcome:
    return Outcome(summary, AuditTarget.TOURNAMENT, tournament_id, team_id)


def edit_columns(context: RequestContext, tournament_id: UUID, columns: dict[str, object]) -> None:
    """Change only `columns`, since `edit_tournament` replaces every column."""
    transaction = context.transaction
    tournament = access.lock_organised_tournament(transaction, context.admin, tournament_id)
    request = schemas.TournamentRequest.model_validate(tournament, from_attributes=True)
    service.edit_tournament(
        transaction, context.admin, tournament_id, request.model_copy(update=columns)
    )


class TournamentSection(Section):
    menu_label = "Tournaments"
    icon = "fa-solid fa-trophy"
    path = "/tournaments"

    @handle_page("", "tournaments/list.html")
    def index(self, context: RequestContext) -> TemplateContext:
        search = context.parse_values(ListQuery).search
        statement = (
            select(Tournament)
            .where(IS_TOURNAMENT_LISTED, build_name_condition(Tournament.name, search))
            .options(joinedload(Tournament.region), selectinload(Tournament.entries))
        )
        sort_columns = [Tournament.list_priority, Tournament.created_at, Tournament.id]
        page = context.fetch_rows(statement, sort_columns, is_descending=True)
        summaries = responses.build_summaries(context.transaction, context.admin, page["rows"])
        return page | {"rows": summaries, "regions": list_regions(context)}

    @handle_page(TOURNAMENT_PATH, "tournaments/detail.html")
    def show_tournament(self, context: RequestContext, tournament_id: UUID) -> TemplateContext:
        transaction = context.transaction
        tournament = access.get_tournament(transaction, tournament_id)
        response = responses.build_tournament_response(transaction, context.admin, tournament)
        round_number = (
            context.parse_values(RoundChoice).round
            or response.current_round_number
            or tournament.round_count
        )
        is_in_round = Fixture.round_number == round_number
        fields = select(Field).where(
            Field.is_active, Field.complex.has(owner_id=tournament.organiser_id)
        )
        return {
            "tournament": response,
            "organiser": tournament.organiser,
            "round_number": round_number,
            "fixtures": fixtures.list_fixtures(transaction, tournament, is_in_round),
            "fields": context.session.scalars(fields.order_by(Field.complex_id, Field.name)).all(),
            "audit_rows": list_recent_rows(context.session, tournament_id),
        }

    @handle_action("/create")
    def create_tournament(self, context: RequestContext) -> Outcome:
        request = context.parse_values(schemas.TournamentRequest)
        region = get_chosen_region(
            context.transaction, context.parse_values(RegionChoice).region_id
        )
        tournament = service.add_tournament(context.transaction, context.admin, region.id, request)
        location = f"/admin/tournaments/{tournament.id}"
        return Outcome("Tournament created", AuditTarget.TOURNAMENT, tournament.id, None, location)

    @handle_action(f"{TOURNAMENT_PATH}/edit")
    def edit_tournament(self, context: RequestContext, tournament_id: UUID) -> Outcome:
        request = context.parse_values(schemas.TournamentRequest)
        columns = request.model_dump(exclude_unset=True) | {"description": request.description}
        edit_columns(context, tournament_id, columns)
        return build_outcome("Tournament edited", tournament_id)

    @handle_action(f"{TOURNAMENT_PATH}/images")
    def upload_image(self, context: RequestContext, tournament_id: UUID) -> Outcome:
        column, file = context.parse_values(ImageForm).column, context.values.get("file")
        if not isinstance(file, UploadFile) or not file.size:
            raise InvalidFieldError("file", "Choose a picture.")
        image = store_image(context.transaction, context.admin.id, create_renditions(file.file))
        edit_columns(context, tournament_id, {column: image.id})
        return build_outcome("Picture changed", tournament_id)

    @handle_action(f"{TOURNAMENT_PATH}/delete")
    def delete_tournament(self, context: RequestContext, tournament_id: UUID) -> Outcome:
        service.delete_draft(context.transaction, context.admin, tournament_id)
        location = "/admin/tournaments"
        return Outcome("Draft deleted", AuditTarget.TOURNAMENT, tournament_id, None, location)

    @handle_action(f"{TOURNAMENT_PATH}/start")
    def start_tournament(self, context: RequestContext, tournament_id: UUID) -> Outcome:
        service.start_tournament(context.transaction, context.admin, tournament_id)
        return build_outcome("Fixtures generated", tournament_id)

    @handle_action(f"{TOURNAMENT_PATH}/finish")
    def finish_tournament(self, context: RequestContext, tournament_id: UUID) -> Outcome:
        finishing.close_tournament(context.transaction, context.admin, tournament_id)
        return build_outcome("Tournament finished", tournament_id)

    @handle_action(f"{TOURNAMENT_PATH}/ghost-teams")
    def add_ghost_team(self, context: RequestContext, tournament_id: UUID) -> Outcome:
        request = context.parse_values(schemas.GhostTeamRequest)
        entries.add_ghost_entry(context.transaction, context.admin, tournament_id, request)
        return build_outcome("Ghost team added", tournament_id)

    @handle_action(f"{ENTRY_PATH}/admit")
    def admit_team(self, context: RequestContext, tournament_id: UUID, team_id: UUID) -> Outcome:
        entries.admit_team(context.transaction, context.admin, tournament_id, team_id)
        return build_outcome("Team admitted", tournament_id, team_id)

    @handle_action(f"{ENTRY_PATH}/remove")
    def remove_team(self, context: RequestContext, tournament_id: UUID, team_id: UUID) -> Outcome:
        entries.remove_team(context.transaction, context.admin, tournament_id, team_id)
        return build_outcome("Team removed", tournament_id, team_id)

    @handle_action(f"{ENTRY_PATH}/seed")
    def change_seed(self, context: RequestContext, tournament_id: UUID, team_id: UUID) -> Outcome:
        seed = context.parse_values(schemas.SeedRequest).seed
        entries.change_seed(context.transaction, context.admin, tournament_id, team_id, seed)
        return build_outcome(f"Team moved to seed {seed}", tournament_id, team_id)

    @handle_action(f"{ENTRY_PATH}/withdraw")
    def withdraw_team(self, context: RequestContext, tournament_id: UUID, team_id: UUID) -> Outcome:
        sanctions.withdraw_entry(context.transaction, context.admin, tournament_id, team_id)
        return build_outcome("Team withdrawn", tournament_id, team_id)

    @handle_action(f"{TOURNAMENT_PATH}/deductions")
    def deduct_points(self, context: RequestContext, tournament_id: UUID) -> Outcome:
        request = context.parse_values(schemas.PointDeductionRequest)
        sanctions.add_deduction(context.transaction, context.admin, tournament_id, request)
        return build_outcome(f"Points deducted: {request.points}", tournament_id, request.team_id)

    @handle_action(f"{TOURNAMENT_PATH}/deductions/{{deduction_id:uuid}}/delete")
    def restore_points(
        self, context: RequestContext, tournament_id: UUID, deduction_id: UUID
    ) -> Outcome:
        sanctions.delete_deduction(context.transaction, context.admin, tournament_id, deduction_id)
        return build_outcome("Points restored", tournament_id)

    @handle_action(f"{TOURNAMENT_PATH}/schedule-round")
    def schedule_round(self, context: RequestContext, tournament_id: UUID) -> Outcome:
        form = context.parse_values(RoundScheduleForm, fieldIds=context.values.getlist("fieldIds"))
        scheduling.reserve_round(
            context.transaction, context.admin, tournament_id, form.round, form
        )
        return build_outcome(f"Round {form.round} scheduled", tournament_id)
