from uuid import UUID

from fastapi import APIRouter

from dev.team_factories import add_padded_team
from kickslot.accounts.authentication import CurrentUser
from kickslot.accounts.models import User
from kickslot.core.runtime import AppRuntime
from kickslot.teams.schemas import TeamRequest, TeamSummary
from kickslot.teams.service import build_team_summary

router = APIRouter()


class DevTeamRequest(TeamRequest):
    member_ids: list[UUID]
    member_count: int


@router.post("/dev/teams")
def create_dev_team(request: DevTeamRequest, user: CurrentUser, runtime: AppRuntime) -> TeamSummary:
    with runtime.begin_transaction() as transaction:
        member_ids = [user.id, *request.member_ids]
        members = [transaction.session.get_one(User, member_id) for member_id in member_ids]
        team = add_padded_team(
            transaction, members, request.member_count, name=request.name, color=request.color
        )
        return build_team_summary(team)
